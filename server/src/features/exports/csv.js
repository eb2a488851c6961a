import { setImmediate as letOthersRun } from "node:timers/promises";
import { sql } from "kysely";
import { textCell } from "#rules/csv-cells";
import { readPage } from "../../db/paging.js";
import { createNameWriter } from "./names.js";

// Without it Excel reads the file in the computer's old code page.
const UTF8_MARK = "\ufeff";
const ROWS_AT_ONCE = 1000;

// A row crosses from the database as one text, which takes half the time of a dozen values. No
// field takes a control character, and `concat` gives null as nothing.
const BETWEEN_CELLS = "\x1f";

const selectionOf = ({ keys, columns }) => {
  const values = columns.map(([, source]) =>
    typeof source === "string" ? sql.ref(source) : source,
  );
  return sql`${sql.join(keys.map((key) => sql.ref(key)))},
    concat(${sql.join(values, sql`, ${sql.lit(BETWEEN_CELLS)}, `)}) as cells`;
};

const pageWriter = (db, { columns }) => {
  const writers = columns.map(([, , how = textCell], at) => {
    if (how.table) return createNameWriter(db, how, at);
    return (rows) => {
      for (const row of rows) if (row[at]) row[at] = how(row[at]);
    };
  });
  return async (items) => {
    const rows = items.map(({ cells }) => cells.split(BETWEEN_CELLS));
    for (const write of writers) await write(rows);
    return `${rows.map((row) => row.join(",")).join("\r\n")}\r\n`;
  };
};

/**
 * The pieces of a CSV file, from one of sheets.js. A slow reader holds no connection, and only two
 * pages of memory. The first page is read at once, so that its failure is an ordinary refusal.
 */
export const writeCsv = async (db, sheet, { from, to }) => {
  const { columns, keys, direction, rowsIn, pageOf = readPage } = sheet;
  const [selection, write] = [selectionOf(sheet), pageWriter(db, sheet)];
  // The cursor takes the last day's place. Given both, SQLite would start from that day each time.
  const read = (cursor) =>
    pageOf(
      rowsIn({ from, to: cursor ? null : to }).select(selection),
      { limit: ROWS_AT_ONCE, cursor },
      { keys, direction },
    );
  let page = await read();

  return (async function* () {
    yield `${UTF8_MARK}${columns.map(([heading]) => textCell(heading)).join(",")}\r\n`;
    while (page?.items.length > 0) {
      const { items, nextCursor } = page;
      // PostgreSQL reads the next page while this one is written.
      const [next, text] = await Promise.all([
        nextCursor && read(nextCursor),
        letOthersRun(items).then(write),
      ]);
      page = next;
      yield text;
    }
  })();
};
