import { utils, write } from "@e965/xlsx";

/**
 * A workbook in base64, from `{name: rows}`. A cell is a value, or `{t, v, z, f}` for its type,
 * value, format and formula. `change(book)` may hide sheets or merge cells.
 */
export const workbookOf = (sheets, { change, sharedStrings = true } = {}) => {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  change?.(book);
  return write(book, { type: "base64", bookSST: sharedStrings, compression: true });
};

export const formatted = (value, format) => ({ t: "n", v: value, z: format });
