// Reads a list of units as spreadsheets save it.
import { CsvError, parse } from "csv-parse/sync";
import { LEAST_USUAL } from "#rules/amount-doubts";
import { formatRupeesShort, hasAtMostTwoDecimals } from "#rules/money";
import { DAY_COUNT, damageTo, damageToName, isDayCount, unguardCell } from "#rules/spreadsheet";
import { plainText } from "#rules/text";
import { MOST_UNITS_IN_PROJECT, unitSchema } from "#rules/units";
import { invalid } from "../../refusals.js";

const SEPARATORS = [",", ";", "\t", "|"];
const HEADER_WITHIN = 30;
// Room for empty rows. Counting lines first keeps the refusal of a huge file quick.
const MOST_LINES = 4 * MOST_UNITS_IN_PROJECT;
// As many as a spreadsheet has, since one can save them all, empty.
const MOST_COLUMNS = 16_384;

// Headings are matched on their letters alone. One in another unit, like "Price (lakh)", fits none.
const COLUMNS = {
  label: { name: "Label", heading: /^(label|(unit|flat|apartment)(label|no|number)?)$/ },
  tower: { name: "Tower", heading: /^(tower|wing|block|building)(name|no)?$/ },
  floor: { name: "Floor", heading: /^floor(no|number)?$/ },
  areaSqft: { name: "Area", heading: /^(carpet|saleable)?area(in)?(sqft|sft|squarefeet)?$/ },
  price: { name: "Price", heading: /^(unit|total)?price(in)?(inr|rs|rupees)?$/ },
  state: { name: "Status", heading: /^(state|status|availability)$/, optional: true },
};
const NUMBERS = ["floor", "areaSqft", "price"];
const REQUIRED = Object.keys(COLUMNS).filter((field) => !COLUMNS[field].optional);

const refuse = (message) => invalid({ csv: message });
const tidy = (cell) => cell.replace(/\s+/g, " ").trim();
const isFilled = (cell) => plainText(cell) !== "";

const refuseTooWide = (cells) => {
  if (cells.length > MOST_COLUMNS) throw refuse(`A row may have at most ${MOST_COLUMNS} columns.`);
  return cells;
};

const readRecords = (text, delimiter, more) =>
  parse(text, {
    on_record: refuseTooWide,
    delimiter,
    bom: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    ...more,
  });

const fieldOf = (cell) => {
  const letters = plainText(cell).replace(/[^a-z]/g, "");
  return Object.keys(COLUMNS).find((field) => COLUMNS[field].heading.test(letters));
};

/** The row near the top, under whichever separator, that names the most columns. */
const findHeader = (text) =>
  SEPARATORS.flatMap((separator) =>
    readRecords(text, separator, { to: HEADER_WITHIN, skip_records_with_error: true }).map(
      (cells, index) => {
        const fields = cells.map(fieldOf);
        const missing = REQUIRED.filter((field) => !fields.includes(field));
        const places = Object.fromEntries(
          Object.keys(COLUMNS).map((field) => [field, fields.indexOf(field)]),
        );
        return { separator, index, cells, fields, places, missing };
      },
    ),
  ).sort((a, b) => a.missing.length - b.missing.length)[0];

const checkHeader = (header) => {
  if (!header || header.missing.length === REQUIRED.length) {
    throw refuse(
      "No row names the columns Label, Tower, Floor, Area and Price. Add that row, and save the sheet as CSV UTF-8.",
    );
  }
  const { index, cells, fields, missing } = header;
  if (missing.length > 0) {
    const names = missing.map((field) => COLUMNS[field].name).join(" or ");
    throw refuse(
      `Row ${index + 1} has no column named ${names}. Area must be in square feet, and Price in rupees.`,
    );
  }
  const repeated = fields.find((field, place) => field && fields.indexOf(field) !== place);
  if (repeated) {
    const rivals = cells.filter((_, place) => fields[place] === repeated).slice(0, 2);
    throw refuse(
      `Both "${rivals.map(tidy).join('" and "')}" could be the ${COLUMNS[repeated].name} column. Remove or rename one.`,
    );
  }
};

const asTyped = ({ floor, areaSqft, ...rest }) => ({
  ...rest,
  floor: floor.replace(/^(g|gf|ground)( floor)?$/i, "0").replace(/(st|nd|rd|th)( floor)?$/i, ""),
  areaSqft: areaSqft.replace(/ ?(sq\.? ?ft|sft)\.?$/i, ""),
});

/** Why a cell may not say what was meant. `value` is what it reads as, if anything. */
const doubtAbout = (field, cell, value, floor) => {
  const isName = !NUMBERS.includes(field);
  const damage = isName ? damageToName(cell) : damageTo(cell);
  if (damage) return damage;
  // On the 46th floor, 46023 is a flat.
  if (isName && isDayCount(cell) && floor !== cell.slice(0, 2)) return DAY_COUNT;
  if (field === "state" && !/^(available|unsold|)$/i.test(cell)) {
    return "Every unit is loaded as available. Remove this row.";
  }
  if (NUMBERS.includes(field) && /\d,\d\d?$/.test(cell)) {
    return "The last comma could mark thousands or decimals. Write decimals after a dot.";
  }
  // Price sheets often count in lakhs or crores, and 85.5 must not become ₹85.50.
  if (field === "price" && value < LEAST_USUAL.property) {
    return `This is under ${formatRupeesShort(LEAST_USUAL.property)}. Write the whole price in rupees, such as 8550000, or as 85.5 L.`;
  }
  if (field === "areaSqft" && (/\.\d{3}\b/.test(cell) || (value && !hasAtMostTwoDecimals(value)))) {
    return "The dot could mark thousands or decimals. Use at most two decimals.";
  }
  return null;
};

const readUnit = (cells, header) => {
  if (cells.slice(header.cells.length).some(isFilled)) {
    return {
      causes: ["There are more values than columns. Put quotes around one that has commas."],
    };
  }
  const cellOf = (field) => unguardCell(cells[header.places[field]] ?? "");
  const typed = asTyped(Object.fromEntries(REQUIRED.map((field) => [field, cellOf(field)])));
  const unit = {};
  const causes = [];
  for (const [field, { name }] of Object.entries(COLUMNS)) {
    const cell = cellOf(field);
    const { data, error } = unitSchema.shape[field]?.safeParse(typed[field]) ?? {};
    const cause = doubtAbout(field, cell, data, typed.floor) ?? error?.issues[0].message;
    if (cause) causes.push(cell ? `${name} "${cell.slice(0, 40)}": ${cause}` : `${name} is empty.`);
    else if (data !== undefined) unit[field] = data;
  }
  return causes.length > 0 ? { causes } : { unit };
};

const readBelow = (text, header) => {
  try {
    return readRecords(text, header.separator)
      .map((cells, index) => ({ row: index + 1, cells: cells.map(tidy) }))
      .slice(header.index + 1);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw refuse(
      `Row ${error.records + 1} has a quote that is out of place or never closed. Remove it.`,
    );
  }
};

/** Each row as `{row, unit}` or `{row, causes}`, numbered as a spreadsheet numbers it. */
export const readUnitRows = (text) => {
  const tooMany = `A file may have at most ${MOST_UNITS_IN_PROJECT} rows of units`;
  if (text.split(/\r\n?|\n/, MOST_LINES + 1).length > MOST_LINES) {
    throw refuse(`${tooMany}, and this one has over ${MOST_LINES} lines.`);
  }
  if (text.includes("\0")) throw refuse("This is not a CSV file. Save the sheet as CSV UTF-8.");
  const header = findHeader(text);
  checkHeader(header);

  const rows = readBelow(text, header).filter(({ cells }) => cells.some(isFilled));
  if (rows.length === 0) throw refuse("There are no units under the row of column names.");
  if (rows.length > MOST_UNITS_IN_PROJECT) {
    throw refuse(`${tooMany}, and this one has ${rows.length}.`);
  }
  return rows.map(({ row, cells }) => ({ row, ...readUnit(cells, header) }));
};
