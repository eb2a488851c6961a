import { sql } from "kysely";
import { newId } from "../../db/rows.js";
import { nameColumns } from "./name.js";

/** The account that a number signs in to, held until the transaction ends. */
export const lockAccount = (db, phone) =>
  db
    .selectFrom("members")
    .selectAll()
    .where("phone", "=", phone)
    .where("releasedAt", "is", sql.lit(null))
    .forNoKeyUpdate()
    .executeTakeFirst();

/** False once staff have released the owner's number. */
export const hasOwner = async (db, partnerId) =>
  Boolean(
    await db
      .selectFrom("members")
      .select("id")
      .where("partnerId", "=", partnerId)
      .where("role", "=", "owner")
      .where("active", "=", 1)
      .executeTakeFirst(),
  );

/** A new number is an owner with no firm yet. */
export const findOrCreateAccount = async ({ db, now }, phone) => {
  await db
    .insertInto("members")
    .values({
      id: newId(),
      ...nameColumns(""),
      phone,
      role: "owner",
      active: 1,
      mutedTopics: "[]",
      createdAt: now,
    })
    .onConflict((existing) => existing.doNothing())
    .execute();
  return lockAccount(db, phone);
};
