import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE, shiftInstant } from "#rules/time";
import { createTimerRunner } from "../src/features/timers/runner.js";
import { clearTimers, setTimers } from "../src/features/timers/service.js";
import { START, worldFor } from "./support/world.js";

const after = (minutes) => shiftInstant(START, minutes * MINUTE);

test("each due timer fires once, however many runners there are", async (t) => {
  const world = await worldFor(t);
  const fired = [];
  const handlers = { ring: async (_ctx, { targetId }) => fired.push(targetId) };
  for (const minutes of [2, 1, 3])
    await setTimers(world, `at-${minutes}`, { ring: after(minutes) });
  const runner = () => createTimerRunner(handlers, world.app.createContext, world.app.log);
  await Promise.all([runner(), runner(), runner()].map(({ runDue }) => runDue(after(2))));
  assert.deepEqual(fired.sort(), ["at-1", "at-2"]);
});

test("a timer that fails is logged, listed and tried ever later, and holds up no other", async (t) => {
  const world = await worldFor(t, { expectsErrors: true });
  const tries = { faulty: [], sound: [] };
  const ring = async (ctx, { targetId }) => {
    tries[targetId].push(ctx.now);
    if (targetId === "faulty" && ctx.now < after(16)) throw new Error("out of order");
  };
  const problems = async () => (await world.anonymous.ok.get("/health")).problems;
  await setTimers(world, "faulty", { ring: after(1) });
  await setTimers(world, "sound", { ring: after(2) });
  const { runDue } = createTimerRunner({ ring }, world.app.createContext, world.app.log);
  for (let minutes = 1; minutes <= 20; minutes += 1) {
    await runDue(after(minutes));
    assert.match((await problems()).join(), minutes < 16 ? /keep failing/ : /^$/);
  }
  assert.match(world.logLines.join(), /out of order/);
  assert.deepEqual(tries, { faulty: [1, 2, 4, 8, 16].map(after), sound: [after(2)] });
});

test("a timer that is moved or cleared just after it fails is not brought back", async (t) => {
  const world = await worldFor(t, { expectsErrors: true });
  await setTimers(world, "moved", { ring: after(1) });
  await setTimers(world, "cleared", { ring: after(2) });
  const changeOf = {
    moved: () => setTimers(world, "moved", { ring: after(60) }),
    cleared: () => clearTimers(world, "cleared"),
  };
  let failed;
  const ring = async (_ctx, { targetId }) => {
    failed = targetId;
    throw new Error("out of order");
  };
  // Each change lands between the failure's rollback and the runner's next write.
  const transaction = () => ({
    execute: (work) =>
      world.db
        .transaction()
        .execute(work)
        .finally(() => changeOf[failed]()),
  });
  const createContext = (now) => ({
    now,
    db: Object.assign(world.db.withoutPlugins(), { transaction }),
  });

  const { runDue } = createTimerRunner({ ring }, createContext, world.app.log);
  await runDue(after(1));
  await runDue(after(2));
  assert.deepEqual(await world.db.selectFrom("timers").select(["targetId", "runAt"]).execute(), [
    { targetId: "moved", runAt: after(60) },
  ]);
});

test("a timer that ran or failed while the clock was ahead runs at its real time", async (t) => {
  const world = await worldFor(t, { expectsErrors: true });
  const fired = [];
  const ring = async ({ now }, { targetId }) => {
    if (targetId === "faulty" && now === after(9000)) throw new Error("out of order");
    fired.push(`${targetId} ${now}`);
  };
  for (const id of ["faulty", "sound"]) await setTimers(world, id, { ring: after(60) });
  const { runDue } = createTimerRunner({ ring }, world.app.createContext, world.app.log);
  for (const minutes of [9000, 0, 60, 59, 61]) await runDue(after(minutes));
  assert.deepEqual(fired.sort(), [
    `faulty ${after(60)}`,
    `sound ${after(60)}`,
    `sound ${after(9000)}`,
  ]);
});

test("requests counted while the clock was ahead are not held against an account", async (t) => {
  const world = await worldFor(t, { environment: { REQUESTS_PER_MINUTE: "3" } });
  world.travelTo(after(9000));
  for (const status of [200, 200, 200, 429])
    assert.equal((await world.staff.get("/me")).status, status);
  world.travelTo(START);
  await world.staff.ok.get("/me");
});
