// The search rule in SQL. `matching` decides which rows match; an index only tells where to look.
import { PostgresIntrospector, sql } from "kysely";
import { searchCondition } from "#rules/search";
import { allOf, anyOf, unindexed } from "./rows.js";

// A search that matches more fills its page soonest by reading a list in its order. The longer the
// list, the further apart those matches lie.
const FEW_IN_FIRM = 500;
const FEW = 2000;
// As migration 014 makes the terms.
const LONGEST_RUN = 3;
const TAG_LENGTH = 6;
// A number's end tells it from others. Its start is that of a great many.
const TELLING_DIGITS = 7;

const holdsPart = (column, part) => sql`${sql.ref(column)} like ${`%${part}%`}`;

/** A condition on the columns that hold a row's `names`, `phones` and `codes`. */
export const matching = (search, columns) =>
  searchCondition(search, {
    all: allOf,
    any: anyOf,
    has: (field, part) => {
      const stored = field === "codes" ? part.toUpperCase() : part;
      return anyOf((columns[field] ?? []).map((column) => holdsPart(column, stored)));
    },
  });

const SQLITE = {
  all: " AND ",
  any: " OR ",
  quote: '"',
  select: (index, query) => sql`select id from ${index}(${query})`,
  among: (ids) => sql`in (select value from json_each(${JSON.stringify(ids)}))`,
};

const POSTGRES = {
  all: " & ",
  any: " | ",
  quote: "'",
  // Planned apart from its limit, which would tempt the planner to read the whole table.
  select: (index, query) => sql`
    with found as materialized (select id from ${index} where terms @@ cast(${query} as tsquery))
    select id from found`,
  among: (ids) => sql`= any(${ids})`,
};

const syntaxOf = (db) => (db.introspection instanceof PostgresIntrospector ? POSTGRES : SQLITE);

/** Builds an index's query. Each piece is text, or true or false where that is known already. */
const queryBuilder = (syntax) => {
  const join = (operator, neutral) => (pieces) => {
    const open = [...new Set(pieces)].filter((piece) => piece !== neutral);
    if (open.includes(!neutral)) return !neutral;
    return open.length === 0 ? neutral : `(${open.join(operator)})`;
  };
  const [all, any] = [join(syntax.all, true), join(syntax.any, false)];
  const term = (text) => `${syntax.quote}${text}${syntax.quote}`;
  const plain = (id) => id.replace(/\W|_/g, "");
  const heldBy = (id) => !id || term(`id${plain(id)}`);
  const holds = (part, partnerId) => {
    const letters = [...(/^\+?\d+$/.test(part) ? part.slice(-TELLING_DIGITS) : part)];
    if (letters.length < LONGEST_RUN) return all([term(part), heldBy(partnerId)]);
    const tag = partnerId ? plain(partnerId).slice(-TAG_LENGTH) : "";
    const runAt = (start) => term(tag + letters.slice(start, start + LONGEST_RUN).join(""));
    return all(letters.slice(LONGEST_RUN - 1).map((_, start) => runAt(start)));
  };
  return { all, any, holds, heldBy };
};

/**
 * The ids of the rows of `table` that may meet the query which `build` makes of `all`, `any`,
 * `holds(part, partnerId?)` and `heldBy(id)`, or null if there are more than `most`.
 */
const lookUp = async (db, table, build, most) => {
  const syntax = syntaxOf(db);
  const query = build(queryBuilder(syntax));
  if (query === true) return null;
  if (query === false) return [];
  const found = syntax.select(sql.table(`${table}Search`), query);
  const { rows } = await sql`${found} limit ${sql.lit(most + 1)}`.execute(db);
  return rows.length > most ? null : rows.map(({ id }) => id);
};

/**
 * All the conditions, read from these few ids if there are any, and not from their own indexes.
 * The ids are bound as one value, so that the statement is prepared once however many they are.
 */
export const narrowedTo = (db, column, few, conditions) => {
  if (!few) return allOf(conditions);
  return allOf([sql`${sql.ref(column)} ${syntaxOf(db).among(few)}`, ...conditions.map(unindexed)]);
};

/**
 * The ids of the rows whose names and phone may match, or null if they are many. They are those of
 * the firm and the member, if given. `excused` are words that they may lack.
 */
export const findFewMatches = (db, table, search, { partnerId, memberId, excused = [] } = {}) => {
  const build = ({ all, any, holds, heldBy }) => {
    const has = (field, part) => {
      // One or two digits are in too many phones to be worth their terms.
      if (field === "phones") return part.length < LONGEST_RUN || holds(part, partnerId);
      return field === "names" && (excused.includes(part) || holds(part, partnerId));
    };
    return all([searchCondition(search, { all, any, has }), heldBy(memberId)]);
  };
  return lookUp(db, table, build, partnerId ? FEW_IN_FIRM : FEW);
};

/** Whether any row's names hold this folded word. Where a great many may, that counts as a yes. */
export const isInAnyName = async (db, table, word) => {
  const few = await lookUp(db, table, ({ holds }) => holds(word), FEW_IN_FIRM);
  if (!few?.length) return few === null;
  const named = narrowedTo(db, "id", few, [holdsPart("searchName", word)]);
  return Boolean(await db.selectFrom(table).select("id").where(named).limit(1).executeTakeFirst());
};

/** The condition of a list of an indexed table: those `conditions` that are set, and its search. */
export const withSearch = async (db, table, conditions, options) => {
  const { search, names = "searchName", ...holders } = options;
  const columns = { names: [`${table}.${names}`], phones: [`${table}.phone`] };
  const wanted = [...conditions, search && matching(search, columns)].filter(Boolean);
  const few = search && (await findFewMatches(db, table, search, holders));
  return narrowedTo(db, `${table}.id`, few, wanted);
};
