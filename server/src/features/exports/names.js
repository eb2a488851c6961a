import { textCell } from "#rules/csv-cells";
import { isAmong } from "../../db/rows.js";

/**
 * Gives a function that replaces the id `at` a place in each row with its name, from a small table.
 * Each name is read once for a file, since joining it to every row would take longer than the rest.
 */
export const createNameWriter = (db, { table, column }, at) => {
  const cells = new Map([["", ""]]);
  return async (rows) => {
    const unnamed = [];
    for (const row of rows) {
      const cell = cells.get(row[at]);
      if (cell === undefined) unnamed.push(row);
      else row[at] = cell;
    }
    if (unnamed.length === 0) return;
    const ids = [...new Set(unnamed.map((row) => row[at]))];
    const named = db.selectFrom(table).select(["id", `${column} as name`]);
    for (const { id, name } of await named.where(isAmong("id", ids)).execute()) {
      cells.set(id, textCell(name ?? ""));
    }
    for (const row of unnamed) row[at] = cells.get(row[at]);
  };
};
