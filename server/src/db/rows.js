import { randomInt } from "node:crypto";
import { setImmediate as letOthersRun } from "node:timers/promises";
import { sql } from "kysely";
import { v7 } from "uuid";
import { CLOCK_LEAP } from "../clock.js";
import { compileOnce } from "./compile-once.js";

let last = { msecs: 0, seq: 0 };

/**
 * Ids rise with time, so ordering by id is the order of writing even when the clock is stopped.
 * The library's own count would stay in the future after a wrong clock was put back.
 */
export const newId = () => {
  const msecs = Date.now();
  const hasMoved = msecs > last.msecs || msecs < last.msecs - CLOCK_LEAP;
  last = hasMoved ? { msecs, seq: randomInt(2 ** 30) } : { ...last, seq: last.seq + 1 };
  return v7(last);
};

const insert = compileOnce(({ db }, rows, table) => db.insertInto(table).values(rows));

export const insertRow = async (db, table, values) => {
  const row = { id: newId(), ...values };
  await insert({ db }, row, table);
  return row;
};

const ROWS_PER_INSERT = 1000;

/** Any number of rows, in batches that stay under both databases' limits on bound values. */
export const insertAll = async (db, table, rows) => {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    if (start > 0) await letOthersRun();
    await insert({ db }, rows.slice(start, start + ROWS_PER_INSERT), table);
  }
};

/** As `insertAll`, giving each row an id. */
export const insertRows = (db, table, rows) =>
  insertAll(
    db,
    table,
    rows.map((row) => ({ id: newId(), ...row })),
  );

export const updateRow = (db, table, id, changes) =>
  db.updateTable(table).set(changes).where("id", "=", id).returningAll().executeTakeFirstOrThrow();

const selectById = ({ db }, id, table) => db.selectFrom(table).selectAll().where("id", "=", id);
const readById = compileOnce(selectById);
const lockById = compileOnce((...given) => selectById(...given).forNoKeyUpdate());

export const readRow = async (db, table, id) => (await readById({ db }, id, table))[0];

/**
 * Reads a row and holds it until the transaction ends. Whatever is counted and then inserted
 * locks its parent first, in this order: partner, member, lead, visit, project, slot, unit,
 * booking, invoice. Several rows of one table are locked in the order of their ids.
 */
export const lockRow = async (db, table, id) => (await lockById({ db }, id, table))[0];

/** A condition that also takes an empty list, which PostgreSQL's IN does not. */
export const isAmong = (column, values) =>
  values.length === 0 ? sql`1 = 0` : sql`${sql.ref(column)} in (${sql.join(values)})`;

export const allOf = (conditions) => sql.join(conditions, sql` and `);

export const anyOf = (conditions) =>
  conditions.length === 0 ? sql`1 = 0` : sql`(${sql.join(conditions, sql` or `)})`;

/** The same condition, hidden from the planner so that it takes a narrower one's index. */
export const unindexed = (condition) => sql`coalesce(${condition}, false)`;

/** The sum of a column or an expression, which is 0 over no rows. */
export const sumOf = (value) =>
  sql`coalesce(sum(${typeof value === "string" ? sql.ref(value) : value}), 0)`;
