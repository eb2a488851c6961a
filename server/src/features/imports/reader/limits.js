import { MAX_IMPORT_ROWS } from "#rules/imports";

export const HEADER_WITHIN = 30;
// Room for empty rows.
export const MAX_LINES = 4 * MAX_IMPORT_ROWS;
// As many as a spreadsheet has, since one can save them all, empty.
export const MAX_COLUMNS = 16_384;
// Empty cells to the left of a filled one count too.
export const MAX_CELLS = 5_000_000;
// 5,000 rows of 100 columns unpack to about this.
export const MAX_UNPACKED_BYTES = 25 * 1024 * 1024;

export const tooManyRows = (many, found) =>
  `A file may have at most ${MAX_IMPORT_ROWS} rows of ${many}, and this one has ${found}.`;
