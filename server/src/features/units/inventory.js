import { findTwins, packUnit, towerSpeller } from "#rules/units";
import { findInReach } from "../../access/reach.js";
import { unitStateAt } from "../../db/deadlines.js";
import { presentUnit } from "./present.js";

// Tower 2 before Tower 10, and 902 before 1001.
const { compare } = new Intl.Collator("en", { numeric: true });
const inGridOrder = (a, b) =>
  compare(a.tower, b.tower) || a.floor - b.floor || compare(a.label, b.label);

/**
 * Every unit of a project, by tower and floor. It says nothing of who holds a unit.
 * Staff also get the `twins`: flats that were entered twice, under two spellings.
 */
export const getInventory = async (ctx, projectId) => {
  await findInReach(ctx, "projects", projectId);
  const units = await ctx.db
    .selectFrom("units")
    .select(["id", "label", "tower", "floor", "areaSqft", "price"])
    .select(unitStateAt(ctx.now).as("state"))
    .where("projectId", "=", projectId)
    .orderBy("id")
    .execute();

  const spell = towerSpeller(units);
  const spelled = units.map((unit) => ({ ...unit, tower: spell(unit.tower) }));
  const floors = [];
  for (const unit of spelled.sort(inGridOrder)) {
    const { tower, floor } = unit;
    const last = floors.at(-1);
    if (last?.tower !== tower || last.floor !== floor) floors.push({ tower, floor, units: [] });
    floors.at(-1).units.push(packUnit(presentUnit(unit)));
  }
  if (ctx.caller.role !== "staff") return { floors };
  return { floors, twins: findTwins(units).map((twins) => twins.map(presentUnit)) };
};
