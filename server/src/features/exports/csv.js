import { setImmediate as letOthersRun } from "node:timers/promises";
import { textCell } from "#rules/csv-cells";

// Without it Excel reads the file in the computer's old code page.
const UTF8_MARK = "\ufeff";
const ROWS_AT_ONCE = 500;

/**
 * The pieces of a CSV file. `read({limit, cursor})` gives a page, and a column is
 * `[heading, field, cellOf]`. A slow reader holds no connection, and only a page of memory. The
 * first page is read at once, so that its failure is an ordinary refusal.
 */
export const writeCsv = async ({ columns, read }) => {
  const lineOf = (row) =>
    `${columns.map(([, field, cellOf = textCell]) => cellOf(row[field])).join(",")}\r\n`;
  let page = await read({ limit: ROWS_AT_ONCE });

  return (async function* () {
    yield `${UTF8_MARK}${columns.map(([heading]) => textCell(heading)).join(",")}\r\n`;
    for (;;) {
      yield page.items.map(lineOf).join("");
      if (!page.nextCursor) return;
      await letOthersRun();
      page = await read({ limit: ROWS_AT_ONCE, cursor: page.nextCursor });
    }
  })();
};
