import { sql } from "kysely";
import { HOUR, MINUTE, shiftInstant } from "#rules/time";
import { CLOCK_LEAP } from "../../clock.js";
import { inTransaction } from "../../db/transaction.js";

// Together they share one sync on SQLite, and on PostgreSQL leave most of the pool to requests.
const AT_ONCE = 4;
const FIRST_RETRY = MINUTE;
const LONGEST_RETRY = HOUR;
const BEHIND_AFTER = MINUTE;

const selectDue = (db, now) => db.selectFrom("timers").selectAll().where("runAt", "<=", now);

// Finds nothing if the timer has meanwhile been moved, cleared or run.
const updateTimer = (db, { targetId, kind, runAt }, changes) =>
  db
    .updateTable("timers")
    .set(changes)
    .where((eb) => eb.and({ targetId, kind, runAt }))
    .returning("kind")
    .executeTakeFirst();

const postpone = ({ db, now }, timer) => {
  const failures = timer.failures ?? 0;
  const wait = Math.min(FIRST_RETRY * 2 ** failures, LONGEST_RETRY);
  return updateTimer(db, timer, { runAt: shiftInstant(now, wait), failures: failures + 1 });
};

/**
 * Timers that ran or failed while the clock was ahead will run again at their real time, and the
 * notices that they wrote are taken back until then.
 */
const rewind = async (outer, log) => {
  const ahead = shiftInstant(outer.now, CLOCK_LEAP);
  const ranEarly = sql`"ranFor" > ${ahead}`;
  const failedEarly = sql`failures is not null and "runAt" > ${shiftInstant(outer.now, LONGEST_RETRY)}`;
  const hasAny = (isEarly) =>
    outer.db.selectFrom("timers").select("kind").where(isEarly).limit(1).executeTakeFirst();
  // Read first, so that a server can start on a full disk.
  if (!(await hasAny(ranEarly)) && !(await hasAny(failedEarly))) return;

  await inTransaction(outer, async ({ db }) => {
    const [timers, dueAt, ranFor] = [db.updateTable("timers"), sql.ref("dueAt"), sql.ref("ranFor")];
    await timers.set({ runAt: dueAt, failures: null }).where(failedEarly).execute();
    await timers.set({ dueAt: ranFor, runAt: ranFor, ranFor: null }).where(ranEarly).execute();
    await db.deleteFrom("notices").where("dueAt", ">", ahead).execute();
  });
  log.warn("the clock was put back, so timers are set again");
};

export const findTimerProblem = async ({ db, now }) => {
  const [failing, late] = await Promise.all(
    [
      db.selectFrom("timers").select("kind").where("failures", "is not", null),
      selectDue(db, shiftInstant(now, -BEHIND_AFTER)),
    ].map((timers) => timers.limit(1).executeTakeFirst()),
  );
  if (failing) return "Some reminders or notices keep failing. The log has the cause.";
  return late ? "Reminders and notices are running late." : null;
};

export const createTimerRunner = (handlers, createContext, log) => {
  let isStopped = false;
  let lastRunAt = null;
  let idle = Promise.resolve();

  const fire = async (outer, timer) => {
    try {
      await inTransaction(outer, async (ctx) => {
        // Marking it done claims it, so of several servers one does the work.
        const done = { runAt: null, ranFor: timer.dueAt, failures: null };
        const claimed = await updateTimer(ctx.db, timer, done);
        if (claimed) await handlers[timer.kind]({ ...ctx, timer }, timer);
      });
    } catch (err) {
      log.error({ err, kind: timer.kind, targetId: timer.targetId }, "a timer failed");
      // If storage is at fault this throws too, which ends the run.
      await postpone(outer, timer);
    }
  };

  const fireAllDue = async (ctx) => {
    if (!lastRunAt || ctx.now < lastRunAt) await rewind(ctx, log);
    lastRunAt = ctx.now;
    while (!isStopped) {
      const due = await selectDue(ctx.db, ctx.now).orderBy("runAt").limit(AT_ONCE).execute();
      if (due.length === 0) return;
      const outcomes = await Promise.allSettled(due.map((timer) => fire(ctx, timer)));
      const failure = outcomes.find(({ status }) => status === "rejected");
      if (failure) throw failure.reason;
    }
  };

  return {
    /** Does all that is due at `now`, oldest first. */
    runDue: (now) => {
      const run = idle.then(() => fireAllDue(createContext(now)));
      idle = Promise.allSettled([run]).then(() => undefined);
      return run;
    },
    /** Ends after the timers in hand. The rest wait for the next start. */
    stop: () => {
      isStopped = true;
      return idle;
    },
  };
};
