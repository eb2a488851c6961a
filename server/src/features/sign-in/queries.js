import { setImmediate as letOthersArrive } from "node:timers/promises";
import { selectCallers } from "../../access/caller.js";
import { compileOnce } from "../../db/compile-once.js";

const readSessions = compileOnce(({ db }, ids) =>
  selectCallers(db)
    .innerJoin("sessions", "sessions.memberId", "members.id")
    .select(["sessions.id as sessionId", "sessions.expiresAt"])
    .where("sessions.id", "in", ids),
);

/** Requests that arrive together share one query, which begins only after each has arrived. */
export const createSessionReader = (db) => {
  let next = null;
  const readNext = async () => {
    await letOthersArrive();
    const { ids } = next;
    next = null;
    return readSessions({ db }, [...ids]);
  };
  return async (id) => {
    next ??= { ids: new Set(), sessions: readNext() };
    next.ids.add(id);
    return (await next.sessions).find(({ sessionId }) => sessionId === id);
  };
};

export const deleteSession = (db, id) => db.deleteFrom("sessions").where("id", "=", id).execute();
