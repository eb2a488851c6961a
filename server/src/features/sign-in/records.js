// What sign-in remembers of each number and address, in the shapes of #rules/sign-in-limits.
// A number is locked before an address.
import { forgetAt } from "#rules/sign-in-limits";

/** Holds a record until the transaction ends. Stores nothing, and gives null, if there is none. */
export const lockRecord = async ({ db }, subject) => {
  const row = await db
    .selectFrom("signInRecords")
    .select("record")
    .where("subject", "=", subject)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row ? JSON.parse(row.record) : null;
};

export const lockOrAddRecord = async ({ db, now }, subject, blank) => {
  const { record } = await db
    .insertInto("signInRecords")
    .values({ subject, record: JSON.stringify(blank), expiresAt: forgetAt(blank, now) })
    .onConflict((existing) =>
      existing.column("subject").doUpdateSet((eb) => ({ record: eb.ref("signInRecords.record") })),
    )
    .returning("record")
    .executeTakeFirstOrThrow();
  return JSON.parse(record);
};

export const saveRecord = ({ db, now }, subject, record) =>
  db
    .updateTable("signInRecords")
    .set({ record: JSON.stringify(record), expiresAt: forgetAt(record, now) })
    .where("subject", "=", subject)
    .execute();
