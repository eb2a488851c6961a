import { sql } from "kysely";
import * as z from "zod";
import { invalid } from "../refusals.js";
import { compileOnce } from "./compile-once.js";

const keyText = z.string().regex(/^[^\0]*$/);

const nameOf = (key) => key.split(".").pop();
const foreignCursor = () =>
  invalid({ cursor: "This cursor is not from this list. Start from the first page." });

const readCursor = (cursor, { keys, integerKeys = [] }) => {
  const shape = z.tuple(keys.map((key) => (integerKeys.includes(key) ? z.int32() : keyText)));
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw foreignCursor();
  }
};

const writeCursor = (row, keys) =>
  Buffer.from(JSON.stringify(keys.map((key) => row[nameOf(key)]))).toString("base64url");

const inOrder = (query, after, limit, { keys, direction = "desc" }) => {
  const sorted = keys.reduce((so, key) => so.orderBy(key, direction), query).limit(limit + 1);
  if (!after) return sorted;
  const columns = sql.join(keys.map((key) => sql.ref(key)));
  return sorted.where(
    sql`(${columns})`,
    direction === "asc" ? ">" : "<",
    sql`(${sql.join(after)})`,
  );
};

const toPage = (rows, limit, { keys, present = (row) => row }) => ({
  items: rows.slice(0, limit).map((row) => present(row)),
  nextCursor: rows.length > limit ? writeCursor(rows[limit - 1], keys) : null,
});

/**
 * One page of a query, as `{items, nextCursor}`. `order` is `{keys, direction, integerKeys,
 * present}`. `keys` are selected columns that are never null and end in a unique one; an index in
 * that order makes every page cost the same.
 */
export const readPage = async (query, { limit, cursor }, order) => {
  const after = cursor && readCursor(cursor, order);
  return toPage(await inOrder(query, after, limit, order).execute(), limit, order);
};

/** As `readPage`, for a `build` that `compileOnce` takes. Gives `(ctx, page, values, fixed)`. */
export const compilePage = (build, order) => {
  const read = compileOnce((ctx, [after, values], [limit, fixed]) =>
    inOrder(build(ctx, values, fixed), after, limit, order),
  );
  return async (ctx, { limit, cursor }, values, fixed) => {
    const after = cursor && readCursor(cursor, order);
    return toPage(await read(ctx, [after, values], [limit, fixed]), limit, order);
  };
};

/**
 * As `readPage`, for a list that no one index holds in order, latest first. Its `sections`
 * follow one another, and each merges several queries.
 */
export const readSectionedPage = async (db, sections, { limit, cursor }, order) => {
  const keys = ["section", ...order.keys];
  const [first, ...after] = cursor ? readCursor(cursor, { keys, integerKeys: ["section"] }) : [-1];
  const parts = sections.flatMap((queries, section) =>
    (section < first ? [] : queries).map((query) => {
      const part = inOrder(query, section === first && after, limit, order);
      return sql`select ${sql.lit(section)} as section, part.* from ${part} as part`;
    }),
  );
  if (parts.length === 0) throw foreignCursor();
  const latestFirst = sql.join(order.keys.map((key) => sql`${sql.ref(nameOf(key))} desc`));
  const { rows } = await sql`${sql.join(parts, sql` union all `)}
    order by section, ${latestFirst} limit ${sql.lit(limit + 1)}`.execute(db);
  return toPage(rows, limit, { ...order, keys });
};
