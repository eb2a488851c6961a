import { sql } from "kysely";
import * as z from "zod";
import { invalid } from "../refusals.js";

const keyText = z.string().regex(/^[^\0]*$/);

const readCursor = (cursor, keys, integerKeys) => {
  const shape = z.tuple(keys.map((key) => (integerKeys.includes(key) ? z.int32() : keyText)));
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalid({ cursor: "This cursor is not from this list. Start from the first page." });
  }
};

const writeCursor = (row, keys) =>
  Buffer.from(JSON.stringify(keys.map((key) => row[key.split(".").pop()]))).toString("base64url");

/**
 * One page of a query, as `{items, nextCursor}`. `keys` are selected columns that are never
 * null and end in a unique one; an index in that order makes every page cost the same.
 */
export const readPage = async (
  query,
  { limit, cursor },
  { keys, direction = "desc", integerKeys = [], present = (row) => row },
) => {
  let paged = keys.reduce((sorted, key) => sorted.orderBy(key, direction), query);
  if (cursor) {
    const columns = sql.join(keys.map((key) => sql.ref(key)));
    const values = sql.join(readCursor(cursor, keys, integerKeys));
    paged = paged.where(sql`(${columns})`, direction === "asc" ? ">" : "<", sql`(${values})`);
  }
  const rows = await paged.limit(limit + 1).execute();
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    nextCursor: rows.length > limit ? writeCursor(rows[limit - 1], keys) : null,
  };
};
