import { selectCallers } from "../../access/caller.js";

/** Every signed-in request runs this, so it is compiled once. */
export const createSessionReader = (db) => {
  const compiled = selectCallers(db)
    .innerJoin("sessions", "sessions.memberId", "members.id")
    .select("sessions.expiresAt")
    .where("sessions.id", "=", "")
    .compile();
  return async (sessionId) =>
    (await db.executeQuery({ ...compiled, parameters: [sessionId] })).rows[0];
};

/** When codes were sent to a number or for an address, held until the transaction ends. */
export const lockSendings = async (db, subject, expiresAt) => {
  const { sentAt } = await db
    .insertInto("codeCounts")
    .values({ subject, sentAt: "[]", expiresAt })
    .onConflict((existing) => existing.column("subject").doUpdateSet({ expiresAt }))
    .returning("sentAt")
    .executeTakeFirstOrThrow();
  return JSON.parse(sentAt);
};

/** Takes the same lock, but stores nothing for a number that was sent no code. */
export const holdSendings = (db, subject) =>
  db
    .selectFrom("codeCounts")
    .select("subject")
    .where("subject", "=", subject)
    .forNoKeyUpdate()
    .execute();

export const saveSendings = (db, subject, sentAt) =>
  db
    .updateTable("codeCounts")
    .set({ sentAt: JSON.stringify(sentAt) })
    .where("subject", "=", subject)
    .execute();

export const saveCode = (db, { phone, ...code }) =>
  db
    .insertInto("signInCodes")
    .values({ phone, ...code })
    .onConflict((existing) => existing.column("phone").doUpdateSet(code))
    .execute();

export const lockCode = (db, phone) =>
  db
    .selectFrom("signInCodes")
    .selectAll()
    .where("phone", "=", phone)
    .forNoKeyUpdate()
    .executeTakeFirst();

export const deleteCode = (db, phone) =>
  db.deleteFrom("signInCodes").where("phone", "=", phone).execute();

export const deleteSession = (db, id) => db.deleteFrom("sessions").where("id", "=", id).execute();
