import { sql } from "kysely";
import { v7 } from "uuid";

/** Ids rise with time, so ordering by id is the order of writing even when the clock is stopped. */
export const newId = () => v7();

export const insertRow = async (db, table, values) => {
  const row = { id: newId(), ...values };
  await db.insertInto(table).values(row).execute();
  return row;
};

export const updateRow = (db, table, id, changes) =>
  db.updateTable(table).set(changes).where("id", "=", id).returningAll().executeTakeFirstOrThrow();

export const readRow = (db, table, id) =>
  db.selectFrom(table).selectAll().where("id", "=", id).executeTakeFirst();

/**
 * Reads a row and holds it until the transaction ends. Whatever is counted and then inserted
 * locks its parent first, in this order: partner, member, lead, visit, slot, unit, booking, invoice.
 */
export const lockRow = (db, table, id) =>
  db.selectFrom(table).selectAll().where("id", "=", id).forNoKeyUpdate().executeTakeFirst();

/** A condition on a column that was stored through `foldForSearch`. */
export const contains = (column, folded) =>
  sql`${sql.ref(column)} like ${`%${folded.replace(/[!%_]/g, "!$&")}%`} escape '!'`;
