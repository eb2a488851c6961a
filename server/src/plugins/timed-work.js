import { Cron } from "croner";
import fp from "fastify-plugin";
import { timerHandlers } from "../features/index.js";
import { createTimerRunner } from "../features/timers/runner.js";
import { sweepAbandonedUploads } from "../features/uploads/service.js";

const deleteExpired = async (db, clock) => {
  const expired = (table, now) => db.deleteFrom(table).where("expiresAt", "<=", now).execute();
  await expired("sessions", clock.real());
  for (const table of ["signInCodes", "codeCounts", "rememberedReplies"]) {
    await expired(table, clock.now());
  }
};

/** Runs what falls due while nobody is asking. Requests do not depend on it. */
export default fp(async (app, { db, clock }) => {
  const runner = createTimerRunner(timerHandlers, app.createContext, app.log);
  app.decorate("runDueTimers", runner.runDue);

  const jobs = [];
  const every = (pattern, work) => {
    const report = (err) => app.log.error({ err }, "timed work failed");
    jobs.push(new Cron(pattern, { protect: true, unref: true, catch: report }, work));
  };

  app.addHook("onListen", async () => {
    every("*/15 * * * * *", () => runner.runDue(clock.now()));
    every("*/10 * * * *", () => deleteExpired(db, clock));
    every("*/5 * * * *", () => sweepAbandonedUploads(app.createContext()));
  });
  app.addHook("onClose", async () => {
    jobs.forEach((job) => job.stop());
    await runner.whenIdle();
  });
});
