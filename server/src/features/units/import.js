import { countOf } from "#rules/text";
import { unitKey } from "#rules/units";
import { insertRows } from "../../db/rows.js";
import { invalid } from "../../refusals.js";
import { readUnitRows } from "./csv.js";
import { duplicateMessage, lockUnitKeys, refuseOverflow, unitColumns } from "./service.js";

const findBadRows = (rows, keysInProject) => {
  const firstRowOf = new Map();
  return rows.flatMap(({ row, unit, causes }) => {
    if (causes) return { row, causes };
    const key = unitKey(unit);
    if (keysInProject.has(key)) return { row, causes: [duplicateMessage(unit)] };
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
  const keys = await lockUnitKeys(ctx, projectId);
  const badRows = findBadRows(rows, keys);
  if (badRows.length > 0) {
    const message = `No units were added. Fix ${countOf(badRows.length, "row")} and import the file again.`;
    throw invalid({ csv: message }, { code: "bad_rows", badRows });
  }
  refuseOverflow(keys.size, rows.length);

  const units = rows.map(({ unit }) => ({ projectId, state: "available", ...unitColumns(unit) }));
  await insertRows(ctx.db, "units", units);
  return { imported: units.length };
};
