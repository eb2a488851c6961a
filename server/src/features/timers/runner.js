import { MINUTE, shiftInstant } from "#rules/time";
import { inTransaction } from "../../db/transaction.js";

const RETRY_AFTER = MINUTE;

const nextDue = ({ db, now }) =>
  db
    .selectFrom("timers")
    .selectAll()
    .where("dueAt", "<=", now)
    .orderBy("dueAt")
    .limit(1)
    .executeTakeFirst();

const isTimer =
  ({ targetId, kind, dueAt }) =>
  (eb) =>
    eb.and({ targetId, kind, dueAt });

// Deleting the row claims it, so of several servers one does the work and the others wait for it.
const claim = ({ db }, timer) =>
  db.deleteFrom("timers").where(isTimer(timer)).returning("kind").executeTakeFirst();

// One that has meanwhile been moved, cleared or done is left as it is.
const postpone = ({ db, now }, timer) =>
  db
    .updateTable("timers")
    .set({ dueAt: shiftInstant(now, RETRY_AFTER) })
    .where(isTimer(timer))
    .execute();

export const createTimerRunner = (handlers, createContext, log) => {
  const fire = async (outer, timer) => {
    try {
      await inTransaction(outer, async (ctx) => {
        if (await claim(ctx, timer)) await handlers[timer.kind](ctx, timer);
      });
    } catch (err) {
      // One faulty timer must not hold up every request. If storage is at fault, this throws too.
      log.error({ err, kind: timer.kind, targetId: timer.targetId }, "a timer failed");
      await postpone(outer, timer);
    }
  };

  const fireAllDue = async (ctx) => {
    for (let timer = await nextDue(ctx); timer; timer = await nextDue(ctx)) await fire(ctx, timer);
  };

  let idle = Promise.resolve();
  return {
    /** Does all that is due at `now`, oldest first. */
    runDue: (now) => {
      const run = idle.then(() => fireAllDue(createContext(now)));
      idle = Promise.allSettled([run]).then(() => undefined);
      return run;
    },
    whenIdle: () => idle,
  };
};
