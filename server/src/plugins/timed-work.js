import { setTimeout as pause } from "node:timers/promises";
import fp from "fastify-plugin";
import { sql } from "kysely";
import { DAY, MINUTE, SECOND, shiftInstant } from "#rules/time";
import { CLOCK_LEAP } from "../clock.js";
import { timerHandlers } from "../features/index.js";
import { redateFutureNotices } from "../features/notices/redate.js";
import { createTimerRunner, findTimerProblem } from "../features/timers/runner.js";
import { sweepAbandonedUploads } from "../features/uploads/service.js";

// So that a clock which was ahead for a while has signed nobody out, and lost no reminder.
const KEPT_AFTER_END = 400 * DAY;
const ROWS_AT_ONCE = 1000;

// In batches, so that a long outage's leavings hold no lock for long and meet no deadline.
const deleteEnded = async (db, table, column, hasEnded) => {
  const batch = db.selectFrom(table).select(column).where(hasEnded).limit(ROWS_AT_ONCE);
  while (await batch.executeTakeFirst()) {
    await db.deleteFrom(table).where(hasEnded).where(column, "in", batch).execute();
  }
};

const deleteExpired = async (db, clock) => {
  const expiredBy = (table, at) => deleteEnded(db, table, "expiresAt", sql`"expiresAt" <= ${at}`);
  const longAgo = shiftInstant(clock.real(), -KEPT_AFTER_END);
  await expiredBy("sessions", longAgo);
  await deleteEnded(db, "timers", "dueAt", sql`"runAt" is null and "dueAt" <= ${longAgo}`);
  for (const table of ["signInRecords", "rememberedReplies"]) await expiredBy(table, clock.now());
};

/** Gives a check that the date keeps pace with passing time, which says if it has for a day. */
const watchClock = (app, clock) => {
  const read = () => Date.parse(clock.real()) - performance.now();
  let offset = read();
  let leaptAt = -Infinity;
  return () => {
    const leap = read() - offset;
    offset += leap;
    if (Math.abs(leap) < CLOCK_LEAP) return performance.now() - leaptAt > DAY;
    leaptAt = performance.now();
    app.log.warn({ minutes: Math.round(leap / MINUTE) }, "the clock leapt");
    app.noteProblem("The server's clock has leapt. Check that it is right.");
    return false;
  };
};

/**
 * Background work, on which no request waits. `app.repeat(milliseconds, work)` runs from when the
 * server listens, and rests for that long between runs, whatever is done to the date.
 */
export default fp(async (app, { db, clock }) => {
  const runner = createTimerRunner(timerHandlers, app.createContext, app.log);
  app.decorate("runDueTimers", runner.runDue);
  app.watchFor(findTimerProblem);

  const closing = new AbortController();
  const jobs = [];
  let running = [];
  const keepRunning = async ({ rest, work }) => {
    while (!closing.signal.aborted) {
      try {
        await work();
      } catch (err) {
        app.log.error({ err }, "timed work failed");
      }
      // It rejects only to say that the server is closing.
      await Promise.allSettled([pause(rest, null, { signal: closing.signal, ref: false })]);
    }
  };
  app.decorate("repeat", (rest, work) => void jobs.push({ rest, work }));

  app.repeat(5 * SECOND, () => runner.runDue(clock.now()));
  const isClockSteady = watchClock(app, clock);
  app.repeat(SECOND, isClockSteady);
  app.repeat(5 * SECOND, () => redateFutureNotices(app.createContext()));
  // A clock that is ahead would forget which saves were made, and a repeat would then save twice.
  app.repeat(10 * MINUTE, () => isClockSteady() && deleteExpired(db, clock));
  app.repeat(5 * MINUTE, () => sweepAbandonedUploads(app.createContext()));

  app.addHook("onListen", async () => {
    running = jobs.map(keepRunning);
  });
  app.addHook("onClose", async () => {
    closing.abort();
    await Promise.all([runner.stop(), ...running]);
  });
});
