// Reads the rows under a header. A column is described by:
//
// - `name`, and `headings`: patterns for its heading's letters, the best first
// - `advice` for when it is missing, or `optional`: then "NA" is empty too, unless it `isLiteral`
// - `schema`, which checks what `clean(cell, {row})` gives
// - `damage(cell)` and `doubt(cell, value, {row, survey})`, which say why it may not be as meant
// - `survey(cells)`: what the whole column shows
// - `isNumber`: it may come as a power of ten
// - `isProse`: it keeps its lines, and joins all the columns that fit
// - `show(value)`, for the preview
import { MAX_IMPORT_ROWS } from "#rules/imports";
import { damageTo, unguardCell, withoutPowerOfTen } from "#rules/spreadsheet";
import { plainText } from "#rules/text";
import { tidy } from "./header.js";
import { tooManyRows } from "./limits.js";
import { Unreadable } from "./unreadable.js";

const ROWS_PREVIEWED = 3;
const STANDS_FOR_NOTHING = /^(-+|[–—]|n\.?\/?a\.?|nil|none|null|nan|0)$/i;
const OVERFLOW = "There are more values than columns. Put quotes around one that has commas.";

const isFilled = (cell) => plainText(cell) !== "";
const tidyLines = (cell) => cell.replace(/\r\n?/g, "\n").trim();

const cellOf = (cells, places, { isProse, isLiteral, optional }) => {
  const filled = places
    .map(({ place }) => unguardCell((isProse ? tidyLines : tidy)(cells[place] ?? "")))
    .filter((cell) => isFilled(cell) && !(optional && !isLiteral && STANDS_FOR_NOTHING.test(cell)));
  return isProse ? filled.join("\n") : (filled[0] ?? "");
};

const readCell = (typed, column, around) => {
  const cell = column.isNumber ? withoutPowerOfTen(typed) : typed;
  const { name, optional, schema, clean, damage = damageTo, doubt } = column;
  if (cell === "") return optional ? {} : { cause: `${name} is empty.` };
  const { data: value, error } = schema?.safeParse(clean?.(cell, around) ?? cell) ?? {};
  const cause = damage(cell) ?? doubt?.(cell, value, around) ?? error?.issues[0].message;
  return cause ? { cause: `${name} "${tidy(cell).slice(0, 40)}": ${cause}` } : { value };
};

const previewOf = (record, columns) =>
  Object.entries(record).map(([field, value]) => {
    const { name, show = String } = columns[field];
    return { label: name, value: show(value) };
  });

/**
 * Gives the `rows`, each `{row, record}` or `{row, causes}` and numbered as a spreadsheet numbers
 * it, and a `preview` of how the first ones were understood.
 */
export const readRows = ({ sheet = null, header, records, canOverflow }, { many, columns }) => {
  const filled = records.flatMap((cells, index) =>
    index > header.index && cells.some(isFilled) ? { row: index + 1, cells } : [],
  );
  if (filled.length === 0) {
    throw new Unreadable(`There are no ${many} under the row of column names.`);
  }
  if (filled.length > MAX_IMPORT_ROWS) throw new Unreadable(tooManyRows(many, filled.length));

  const fields = Object.keys(columns);
  const byField = (valueOf) => Object.fromEntries(fields.map((field) => [field, valueOf(field)]));
  const typed = filled.map(({ cells }) =>
    byField((field) => cellOf(cells, header.found[field], columns[field])),
  );
  const surveys = byField((field) => columns[field].survey?.(typed.map((row) => row[field])));

  const rows = filled.map(({ row, cells }, index) => {
    if (canOverflow && cells.slice(header.cells.length).some(isFilled)) {
      return { row, causes: [OVERFLOW] };
    }
    const [record, causes] = [{}, []];
    for (const field of fields) {
      const around = { row: typed[index], survey: surveys[field] };
      const { value, cause } = readCell(typed[index][field], columns[field], around);
      if (cause) causes.push(cause);
      else if (value !== undefined) record[field] = value;
    }
    return causes.length > 0 ? { row, causes } : { row, record };
  });

  const first = rows.filter(({ record }) => record).slice(0, ROWS_PREVIEWED);
  const preview = {
    sheet,
    unreadColumns: header.unread,
    rows: first.map(({ row, record }) => ({ row, values: previewOf(record, columns) })),
  };
  return { rows, preview };
};
