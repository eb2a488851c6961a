import { toPaise } from "#rules/money";
import { DEFAULT_VISIT_RULES } from "#rules/visits/slots";
import { findInReach, selectInReach } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { insertRow } from "../../db/rows.js";
import { presentProject } from "./present.js";

export const createProject = async ({ db, now }, input) =>
  presentProject(
    await insertRow(db, "projects", {
      ...input,
      startingPrice: toPaise(input.startingPrice),
      address: input.address ?? null,
      deskPhone: input.deskPhone ?? null,
      visitRules: JSON.stringify(DEFAULT_VISIT_RULES),
      createdAt: now,
    }),
  );

export const listProjects = (ctx, page) =>
  readPage(selectInReach(ctx, "projects").selectAll(), page, {
    keys: ["name", "id"],
    direction: "asc",
    present: presentProject,
  });

export const getProject = async (ctx, id) => presentProject(await findInReach(ctx, "projects", id));
