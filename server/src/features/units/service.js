import { toPaise } from "#rules/money";
import { foldForSearch } from "#rules/text";
import { MOST_UNITS_IN_PROJECT, formatUnit, unitKey } from "#rules/units";
import { findInReach, lockInReach, oneOrNotFound, selectInReach } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { contains, insertRow, updateRow } from "../../db/rows.js";
import { conflict } from "../../refusals.js";
import { presentUnit } from "./present.js";

const selectUnits = (ctx) =>
  selectInReach(ctx, "units")
    .innerJoin("projects", "projects.id", "units.projectId")
    .selectAll("units")
    .select("projects.name as projectName");

export const getUnit = async (ctx, id) =>
  presentUnit(await oneOrNotFound(selectUnits(ctx), "units", id));

export const listUnits = (ctx, { projectId, state, search, ...page }) => {
  let units = selectUnits(ctx);
  if (projectId) units = units.where("units.projectId", "=", projectId);
  if (state) units = units.where("units.state", "=", state);
  if (search) units = units.where(contains("units.searchKey", foldForSearch(search)));
  return readPage(units, page, {
    keys: ["units.projectId", "units.tower", "units.floor", "units.label"],
    integerKeys: ["units.floor"],
    direction: "asc",
    present: presentUnit,
  });
};

export const unitColumns = ({ label, tower, floor, areaSqft, price }) => ({
  label,
  tower,
  floor,
  areaSqft,
  price: toPaise(price),
  searchKey: unitKey({ label, tower }),
});

/** Holds the project, so that its units cannot change in number or name, and gives their keys. */
export const lockUnitKeys = async (ctx, projectId) => {
  await lockInReach(ctx, "projects", projectId);
  const units = await ctx.db
    .selectFrom("units")
    .select(["searchKey", "id"])
    .where("projectId", "=", projectId)
    .execute();
  return new Map(units.map(({ searchKey, id }) => [searchKey, id]));
};

export const refuseOverflow = (present, added) => {
  if (present + added <= MOST_UNITS_IN_PROJECT) return;
  throw conflict(
    "project_full",
    `A project holds at most ${MOST_UNITS_IN_PROJECT} units, and this one has ${present}. Make the next phase a project of its own.`,
  );
};

export const duplicateMessage = (unit) => `This project already has ${formatUnit(unit)}.`;

const refuseDuplicate = (keys, unit) => {
  const holder = keys.get(unitKey(unit));
  if (!holder || holder === unit.id) return;
  const message = duplicateMessage(unit);
  throw conflict("duplicate_unit", message, { fields: { label: message } });
};

export const createUnit = async (ctx, projectId, input) => {
  const keys = await lockUnitKeys(ctx, projectId);
  refuseDuplicate(keys, input);
  refuseOverflow(keys.size, 1);
  const columns = { ...unitColumns(input), projectId, state: "available" };
  return getUnit(ctx, (await insertRow(ctx.db, "units", columns)).id);
};

export const editUnit = async (ctx, id, changes) => {
  const keys = await lockUnitKeys(ctx, (await findInReach(ctx, "units", id)).projectId);
  const edited = { ...(await getUnit(ctx, id)), ...changes };
  refuseDuplicate(keys, edited);
  await updateRow(ctx.db, "units", id, unitColumns(edited));
  return getUnit(ctx, id);
};
