import { sql } from "kysely";
import { toPaise } from "#rules/money";
import { searchTextOf } from "#rules/search";
import { plainText } from "#rules/text";
import { DEFAULT_VISIT_RULES } from "#rules/visits/slots";
import { lockInReach, oneOrNotFound, selectInReach } from "../../access/reach.js";
import { hasUnitState } from "../../db/deadlines.js";
import { readPage } from "../../db/paging.js";
import { insertRow, updateRow } from "../../db/rows.js";
import { matching } from "../../db/search.js";
import { replacePicture } from "../uploads/published.js";
import { presentProject } from "./present.js";

const countUnits = (eb) =>
  eb
    .selectFrom("units")
    .select(sql`cast(count(*) as integer)`.as("count"))
    .whereRef("units.projectId", "=", "projects.id");

const selectProjects = (ctx) =>
  selectInReach(ctx, "projects")
    .selectAll()
    .select((eb) => [
      countUnits(eb).as("unitCount"),
      countUnits(eb).where(hasUnitState("available", ctx.now)).as("availableCount"),
    ]);

export const getProject = async (ctx, id) =>
  presentProject(await oneOrNotFound(selectProjects(ctx), "projects", id));

export const listProjects = (ctx, { search, ...page }) => {
  let projects = selectProjects(ctx);
  if (search) projects = projects.where(matching(search, { names: ["searchText"] }));
  return readPage(projects, page, {
    keys: ["searchKey", "id"],
    direction: "asc",
    present: presentProject,
  });
};

const toColumns = ({ startingPrice, ...rest }, { name, city }) => ({
  ...rest,
  ...(startingPrice !== undefined && { startingPrice: toPaise(startingPrice) }),
  searchKey: plainText(`${name} ${city}`),
  searchText: searchTextOf([name, city]),
});

export const createProject = async (ctx, input) => {
  const { id } = await insertRow(ctx.db, "projects", {
    ...toColumns(input, input),
    visitRules: JSON.stringify(DEFAULT_VISIT_RULES),
    createdAt: ctx.now,
  });
  await replacePicture(ctx, "coverUrl", {}, input);
  return getProject(ctx, id);
};

export const editProject = async (ctx, id, changes) => {
  const project = await lockInReach(ctx, "projects", id);
  const edited = { ...project, ...changes };
  await updateRow(ctx.db, "projects", id, toColumns(changes, edited));
  await replacePicture(ctx, "coverUrl", project, edited);
  return getProject(ctx, id);
};
