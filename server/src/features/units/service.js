import { toPaise } from "#rules/money";
import { searchTextOf } from "#rules/search";
import { MAX_UNITS_IN_PROJECT, formatUnit, towerSpeller, unitKey } from "#rules/units";
import { findInReach, lockInReach, oneOrNotFound, selectInReach } from "../../access/reach.js";
import { hasUnitState, unitStateAt } from "../../db/deadlines.js";
import { readPage } from "../../db/paging.js";
import { insertRow, updateRow } from "../../db/rows.js";
import { matching } from "../../db/search.js";
import { conflict } from "../../refusals.js";
import { presentUnit } from "./present.js";

const selectUnits = (ctx) =>
  selectInReach(ctx, "units")
    .innerJoin("projects", "projects.id", "units.projectId")
    .select(["units.id", "projectId", "label", "tower", "floor", "areaSqft", "price"])
    .select([unitStateAt(ctx.now).as("state"), "projects.name as projectName"]);

export const getUnit = async (ctx, id) =>
  presentUnit(await oneOrNotFound(selectUnits(ctx), "units", id));

export const listUnits = (ctx, { projectId, state, search, ...page }) => {
  let units = selectUnits(ctx);
  if (projectId) units = units.where("units.projectId", "=", projectId);
  if (state) units = units.where(hasUnitState(state, ctx.now));
  if (search) units = units.where(matching(search, { names: ["units.searchText"] }));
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
  searchText: searchTextOf([`Tower ${tower} ${label}`]),
});

/** Holds the project, so that its units cannot change in number or name, and gives them. */
export const lockUnitNames = async (ctx, projectId) => {
  await lockInReach(ctx, "projects", projectId);
  return ctx.db
    .selectFrom("units")
    .select(["id", "tower", "label"])
    .where("projectId", "=", projectId)
    .orderBy("id")
    .execute();
};

export const refuseOverflow = (present, added) => {
  if (present + added <= MAX_UNITS_IN_PROJECT) return;
  throw conflict(
    "project_full",
    `A project holds at most ${MAX_UNITS_IN_PROJECT} units, and this one has ${present}. Make the next phase a project of its own.`,
  );
};

export const duplicateMessage = (unit) => `This project already has ${formatUnit(unit)}.`;

/** The name that a unit takes among these others: its tower is spelled as they spell it. */
const nameAmong = (others, { tower, label }) => {
  const key = unitKey({ tower, label });
  const twin = others.find((other) => unitKey(other) === key);
  if (twin) {
    const message = duplicateMessage(twin);
    throw conflict("duplicate_unit", message, { fields: { label: message } });
  }
  return { tower: towerSpeller(others)(tower), label };
};

export const createUnit = async (ctx, projectId, input) => {
  const others = await lockUnitNames(ctx, projectId);
  const name = nameAmong(others, input);
  refuseOverflow(others.length, 1);
  const columns = { ...unitColumns({ ...input, ...name }), projectId, state: "available" };
  return getUnit(ctx, (await insertRow(ctx.db, "units", columns)).id);
};

export const editUnit = async (ctx, id, changes) => {
  const units = await lockUnitNames(ctx, (await findInReach(ctx, "units", id)).projectId);
  const unit = await getUnit(ctx, id);
  const edited = { ...unit, ...changes };
  // A stored twin can still be given a new price.
  const isRenamed = edited.tower !== unit.tower || edited.label !== unit.label;
  const others = units.filter((other) => other.id !== id);
  const name = isRenamed && nameAmong(others, edited);
  await updateRow(ctx.db, "units", id, unitColumns({ ...edited, ...name }));
  return getUnit(ctx, id);
};

export const removeUnit = async (ctx, id) => {
  const { db } = ctx;
  await lockInReach(ctx, "units", id);
  for (const table of ["blocks", "bookings"]) {
    if (await db.selectFrom(table).select("id").where("unitId", "=", id).executeTakeFirst()) {
      throw conflict(
        "unit_in_use",
        "This unit has been blocked or booked, so it stays on record. Change its label instead.",
      );
    }
  }
  const unit = await getUnit(ctx, id);
  await db.deleteFrom("units").where("id", "=", id).execute();
  return unit;
};
