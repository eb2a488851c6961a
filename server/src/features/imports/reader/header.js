// Finds the row that names the columns, and the place of each.
import { plainText } from "#rules/text";
import { HEADER_WITHIN } from "./limits.js";
import { Unreadable } from "./unreadable.js";

export const tidy = (cell) => cell.replace(/\s+/g, " ").trim();

/** Headings are matched on their letters, the Latin ones if they have any. "Mobile 2" is a spare. */
const lettersOf = (cell) => {
  const heading = plainText(cell);
  if (/\D[2-9]$/.test(heading)) return "";
  return heading.replace(/[^a-z]/g, "") || heading.replace(/[^\p{L}\p{M}]/gu, "");
};

/** Each column's `{place, rank}`s, the best heading first. A cell serves one column at most. */
const placeColumns = (cells, columns) => {
  const fields = Object.keys(columns);
  const found = Object.fromEntries(fields.map((field) => [field, []]));
  const open = new Map();
  cells.forEach((cell, place) => cell && open.set(place, lettersOf(cell)));
  const ranks = Math.max(...fields.map((field) => columns[field].headings.length));
  for (let rank = 0; rank < ranks; rank += 1) {
    for (const [place, letters] of open) {
      const fitting = fields.filter((field) => columns[field].headings[rank]?.test(letters));
      // "Name" is the firm's, unless the firm has a column of its own.
      const field = fitting.find((one) => found[one].length === 0) ?? fitting[0];
      if (!field) continue;
      found[field].push({ place, rank });
      open.delete(place);
    }
  }
  return { found, unread: [...open.keys()].map((place) => tidy(cells[place])).filter(Boolean) };
};

const namesOf = (list, joiner) => list.map(({ name }) => name).join(joiner);

const refuseMissing = (header, columns) => {
  const required = Object.values(columns).filter(({ optional }) => !optional);
  if (!header || header.missing.length === required.length) {
    throw new Unreadable(
      `No row names the columns ${namesOf(required.slice(0, -1), ", ")} and ${required.at(-1).name}. Add that row above the others.`,
    );
  }
  const { index, missing } = header;
  if (missing.length === 0) return;
  const advice = missing.map((column) => column.advice).filter(Boolean);
  throw new Unreadable(
    [`Row ${index + 1} has no column named ${namesOf(missing, " or ")}.`, ...advice].join(" "),
  );
};

const refuseRivals = ({ cells, found }, columns) => {
  for (const [field, { name, isProse }] of Object.entries(columns)) {
    const at = found[field].findIndex(({ rank }, next) => found[field][next + 1]?.rank === rank);
    if (at < 0 || isProse) continue;
    const rivals = found[field].slice(at, at + 2).map(({ place }) => tidy(cells[place]));
    throw new Unreadable(
      `Both "${rivals.join('" and "')}" could be the ${name} column. Remove or rename one.`,
    );
  }
};

const headersOf = (top, columns) =>
  top.slice(0, HEADER_WITHIN).flatMap((cells, index) => {
    const { found, unread } = placeColumns(cells, columns);
    const lacking = Object.keys(columns).filter((field) => found[field].length === 0);
    const missing = lacking.map((field) => columns[field]).filter(({ optional }) => !optional);
    return { index, cells, found, unread, missing, lacks: lacking.length };
  });

export const hasHeader = (top, columns) =>
  headersOf(top, columns).some(({ missing }) => missing.length === 0);

/** The row that names the most columns, among the `top` rows of any of these tables. */
export const findHeader = (tables, columns) => {
  const [best] = tables
    .flatMap((table) => headersOf(table.top, columns).map((header) => ({ table, header })))
    .sort(
      ({ header: a }, { header: b }) => a.missing.length - b.missing.length || a.lacks - b.lacks,
    );
  refuseMissing(best?.header, columns);
  refuseRivals(best.header, columns);
  return best;
};
