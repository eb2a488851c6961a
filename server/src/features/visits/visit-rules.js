// A project's hours, capacity and days off. Changing them cancels nothing.
import { sql } from "kysely";
import { indiaDate } from "#rules/time";
import { misfitUnder } from "#rules/visits/flags";
import { visitRulesSchema } from "#rules/visits/schemas";
import { BOOKING_HORIZON_DAYS } from "#rules/visits/slots";
import { lockInReach } from "../../access/reach.js";
import { isOpenVisit } from "../../db/deadlines.js";
import { updateRow } from "../../db/rows.js";
import { invalid } from "../../refusals.js";
import { getProject } from "../projects/service.js";
import { readAllForDesk } from "./desk.js";
import { readTaken } from "./places.js";
import { readSite } from "./queries.js";

const layOver = (visitRules, changes) => {
  const { data, error } = visitRulesSchema.safeParse({ ...visitRules, ...changes });
  if (error) throw invalid({ [error.issues[0].path[0]]: error.issues[0].message });
  return data;
};

/** The open visits that the rules do not fit: `{items, total}`, each item with its `misfit`. */
const readAffected = async (ctx, projectId, visitRules) => {
  const today = indiaDate(ctx.now);
  const taken = await readTaken(ctx, projectId, today, BOOKING_HORIZON_DAYS + 1);
  const misfitOf = (startsAt) => misfitUnder(visitRules, startsAt, taken[startsAt]);
  const slots = Object.keys(taken).filter(misfitOf);
  if (slots.length === 0) return { items: [], total: 0 };

  const isAffected = sql`visits."projectId" = ${projectId} and ${isOpenVisit(ctx.now)}
    and visits."scheduledAt" in (${sql.join(slots)})`;
  const { items, total } = await readAllForDesk(ctx, isAffected);
  return {
    items: items.map((visit) => ({ ...visit, misfit: misfitOf(visit.scheduledAt) })),
    total,
  };
};

/** `{visitRules, affected}`, as they would be. Nothing is saved. */
export const previewVisitRules = async (ctx, projectId, changes) => {
  const visitRules = layOver((await readSite(ctx, projectId)).visitRules, changes);
  return { visitRules, affected: await readAffected(ctx, projectId, visitRules) };
};

/** Gives the project, with `affected`. */
export const saveVisitRules = async (ctx, projectId, changes) => {
  await lockInReach(ctx, "projects", projectId);
  const { visitRules, affected } = await previewVisitRules(ctx, projectId, changes);
  await updateRow(ctx.db, "projects", projectId, { visitRules: JSON.stringify(visitRules) });
  return { ...(await getProject(ctx, projectId)), affected };
};
