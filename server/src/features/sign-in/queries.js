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

export const deleteSession = (db, id) => db.deleteFrom("sessions").where("id", "=", id).execute();
