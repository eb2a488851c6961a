import { MINUTE, shiftInstant } from "#rules/time";
import { inTransaction } from "../../db/transaction.js";
import { setTimers } from "./service.js";

const RETRY_AFTER = MINUTE;

const nextDue = ({ db, now }) =>
  db
    .selectFrom("timers")
    .selectAll()
    .where("dueAt", "<=", now)
    .orderBy("dueAt")
    .limit(1)
    .executeTakeFirst();

// Deleting the row claims it, so of several servers one does the work and the others wait for it.
const claim = ({ db }, { targetId, kind, dueAt }) =>
  db
    .deleteFrom("timers")
    .where((eb) => eb.and({ targetId, kind, dueAt }))
    .returning("kind")
    .executeTakeFirst();

export const createTimerRunner = (handlers, createContext, log) => {
  const fire = async (outer, timer) => {
    try {
      await inTransaction(outer, async (ctx) => {
        if (await claim(ctx, timer)) await handlers[timer.kind](ctx, timer);
      });
    } catch (err) {
      // One faulty timer must not hold up every request. If storage is at fault, this throws too.
      log.error({ err, kind: timer.kind, targetId: timer.targetId }, "a timer failed");
      await setTimers(outer, timer.targetId, {
        [timer.kind]: shiftInstant(outer.now, RETRY_AFTER),
      });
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
