import { countOf } from "#rules/text";
import { towerSpeller, unitKey } from "#rules/units";
import { insertRows } from "../../db/rows.js";
import { invalid } from "../../refusals.js";
import { readUnitRows } from "./csv.js";
import { duplicateMessage, lockUnitNames, refuseOverflow, unitColumns } from "./service.js";

const findBadRows = (rows, present) => {
  const inProject = new Map(present.map((unit) => [unitKey(unit), unit]));
  const firstRowOf = new Map();
  return rows.flatMap(({ row, unit, causes }) => {
    if (causes) return { row, causes };
    const key = unitKey(unit);
    if (inProject.has(key)) return { row, causes: [duplicateMessage(inProject.get(key))] };
    if (firstRowOf.has(key)) {
      return { row, causes: [`This is the same unit as row ${firstRowOf.get(key)}.`] };
    }
    firstRowOf.set(key, row);
    return [];
  });
};

/** Adds every unit of a CSV file, or none. */
export const importUnits = async (ctx, projectId, { csv }) => {
  const rows = readUnitRows(csv);
  const present = await lockUnitNames(ctx, projectId);
  const badRows = findBadRows(rows, present);
  if (badRows.length > 0) {
    const message = `No units were added. Fix ${countOf(badRows.length, "row")} and import the file again.`;
    throw invalid({ csv: message }, { code: "bad_rows", badRows });
  }
  refuseOverflow(present.length, rows.length);

  const spell = towerSpeller(present);
  const units = rows.map(({ unit }) => ({
    ...unitColumns({ ...unit, tower: spell(unit.tower) }),
    projectId,
    state: "available",
  }));
  await insertRows(ctx.db, "units", units);
  return { imported: units.length };
};
