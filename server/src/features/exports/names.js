import { textCell } from "#rules/csv-cells";
import { isAmong } from "../../db/rows.js";

/**
 * Gives a function from ids of a small table to the cells that name them. Each name is read once
 * for a file, since joining it to every row would take longer than all the rest.
 */
export const createNameCells = (db, { table, column }) => {
  const cells = new Map([["", ""]]);
  return async (ids) => {
    const known = ids.map((id) => cells.get(id));
    const unknown = new Set(ids.filter((_, at) => known[at] === undefined));
    if (unknown.size === 0) return known;
    const named = db.selectFrom(table).select(["id", `${column} as name`]);
    for (const { id, name } of await named.where(isAmong("id", [...unknown])).execute()) {
      cells.set(id, textCell(name ?? ""));
    }
    return known.map((cell, at) => cell ?? cells.get(ids[at]));
  };
};
