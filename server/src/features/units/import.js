import { countOf } from "#rules/text";
import { towerSpeller, unitKey } from "#rules/units";
import { insertRows } from "../../db/rows.js";
import { invalid } from "../../refusals.js";
import { outcomeOf, siftRows } from "../imports/sift.js";
import { duplicateMessage, lockUnitNames, refuseOverflow, unitColumns } from "./service.js";

/** Adds every unit of a file, or none. */
export const importUnits = async (ctx, file, projectId) => {
  const present = await lockUnitNames(ctx, projectId);
  const causes = new Map(present.map((unit) => [unitKey(unit), duplicateMessage(unit)]));
  const { records, skipped } = siftRows(file.rows, {
    keyOf: unitKey,
    same: "unit",
    causeOf: (unit) => causes.get(unitKey(unit)),
  });
  if (skipped.length > 0) {
    if (file.dryRun) return outcomeOf({ records: [], skipped }, file);
    const message = `No units were added. Fix ${countOf(skipped.length, "row")} and import the file again.`;
    throw invalid({ [file.field]: message }, { code: "bad_rows", badRows: skipped });
  }
  refuseOverflow(present.length, records.length);
  if (file.dryRun) return outcomeOf({ records, skipped }, file);

  const spell = towerSpeller(present);
  const units = records.map((unit) => ({
    ...unitColumns({ ...unit, tower: spell(unit.tower) }),
    projectId,
    state: "available",
  }));
  await insertRows(ctx.db, "units", units);
  return { imported: units.length };
};
