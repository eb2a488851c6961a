import { CsvError, parse } from "csv-parse/sync";
import { findHeader } from "./header.js";
import { HEADER_WITHIN, MAX_COLUMNS, MAX_LINES, tooManyRows } from "./limits.js";
import { Unreadable } from "./unreadable.js";

const SEPARATORS = [",", ";", "\t", "|"];

const refuseTooWide = (cells) => {
  if (cells.length <= MAX_COLUMNS) return cells;
  throw new Unreadable(`A row may have at most ${MAX_COLUMNS} columns.`);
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

const readWhole = (text, separator) => {
  try {
    return readRecords(text, separator);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Unreadable(
      `Row ${error.records + 1} has a quote that is out of place or never closed. Remove it.`,
    );
  }
};

/** The text's `{header, records}`, under whichever separator names the most columns. */
export const readCsv = (text, { many, columns }) => {
  // Counting lines first keeps the refusal of a huge file quick.
  if (text.split(/\r\n?|\n/, MAX_LINES + 1).length > MAX_LINES) {
    throw new Unreadable(tooManyRows(many, `over ${MAX_LINES} lines`));
  }
  if (text.includes("\0")) {
    throw new Unreadable("This is not a CSV file in UTF-8. Save the sheet as .xlsx or CSV UTF-8.");
  }
  const tops = SEPARATORS.map((separator) => ({
    separator,
    top: readRecords(text, separator, { to: HEADER_WITHIN, skip_records_with_error: true }),
  }));
  const { header, table } = findHeader(tops, columns);
  return { header, records: readWhole(text, table.separator), canOverflow: true };
};
