// A row of `readings` is made when a reading is first wanted, and gains its `result` once.
// Meanwhile one server at a time holds it, until `heldUntil` on the real clock.
import { sql } from "kysely";
import { uploadUrlOf } from "#rules/files";
import { inTransaction } from "../../db/transaction.js";

const LONG_AGO = new Date(0).toISOString();

const unfinished = (db, id) =>
  db.updateTable("readings").where("id", "=", id).where("result", "is", null);

export const findResult = async (db, id) => {
  const row = await db
    .selectFrom("readings")
    .select("result")
    .where("id", "=", id)
    .executeTakeFirst();
  return row?.result ? JSON.parse(row.result) : null;
};

/** Does nothing for an upload that has just been deleted. */
export const wantReading = (db, id) =>
  db
    .insertInto("readings")
    .columns(["id", "failures", "heldUntil"])
    .expression(
      db
        .selectFrom("uploads")
        .select(["id", sql.lit(0).as("failures"), sql.lit(LONG_AGO).as("heldUntil")])
        .where("id", "=", id),
    )
    .onConflict((existing) => existing.doNothing())
    .execute();

/** Gives the row, unless it is finished or another server holds it. */
export const takeReading = (db, id, now, heldUntil) =>
  unfinished(db, id)
    .where("heldUntil", "<=", now)
    .set({ heldUntil })
    .returning("failures")
    .executeTakeFirst();

export const holdReading = (db, id, heldUntil) => unfinished(db, id).set({ heldUntil }).execute();

export const releaseReading = (db, id, failures) =>
  unfinished(db, id).set({ heldUntil: LONG_AGO, failures }).execute();

export const saveReading = (ctx, id, { reading, pictures }) =>
  inTransaction(ctx, async ({ db }) => {
    const saved = await unfinished(db, id)
      .set({ result: JSON.stringify(reading) })
      .returning("id")
      .executeTakeFirst();
    const rows = Object.entries(pictures).map(([name, jpeg]) => ({ readingId: id, name, jpeg }));
    if (saved && rows.length > 0) await db.insertInto("readingPictures").values(rows).execute();
  });

export const findPicture = (db, readingId, name) =>
  db
    .selectFrom("readingPictures")
    .select("jpeg")
    .where((eb) => eb.and({ readingId, name }))
    .executeTakeFirst();

const UPLOAD = ["uploads.id", "uploads.memberId", "uploads.bytes"];

/** An upload whose reading a server left unfinished. */
export const findAbandoned = (db, now) =>
  db
    .selectFrom("readings")
    .innerJoin("uploads", "uploads.id", "readings.id")
    .select(UPLOAD)
    .where("result", "is", null)
    .where("heldUntil", "<=", now)
    .limit(1)
    .executeTakeFirst();

const CERTIFICATE_ID = sql`substr(${sql.ref("reraDocUrl")}, ${sql.lit(uploadUrlOf("").length + 1)})`;

/** The certificate of the longest-waiting submission that nobody has asked to have read. */
export const findUnasked = (db) =>
  db
    .selectFrom("submissions")
    .innerJoin("uploads", (join) => join.on("uploads.id", "=", CERTIFICATE_ID))
    .leftJoin("readings", "readings.id", "uploads.id")
    .select(UPLOAD)
    .where("submissions.status", "=", "pending")
    .where("readings.id", "is", null)
    .orderBy("submissions.id")
    .limit(1)
    .executeTakeFirst();
