import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as tick } from "node:timers/promises";
import fc from "fast-check";
import { createTurns } from "../src/turns.js";

test("an account with many jobs delays another by one", async () => {
  const inTurn = createTurns();
  const started = [];
  const job = (name) => inTurn(name[0], () => tick(started.push(name)));
  await Promise.all(["a1", "a2", "a3", "b1", "b2", "c1"].map(job));
  assert.deepEqual(started, ["a1", "b1", "c1", "a2", "b2", "a3"]);
});

test("every job gets its own result or failure, and no place or account is used twice", () => {
  const jobs = fc.array(fc.record({ account: fc.nat(4), ticks: fc.nat(3), fails: fc.boolean() }), {
    maxLength: 20,
  });
  const holds = async (places, planned) => {
    const inTurn = createTurns({ places });
    const served = new Set();
    const run = async ({ account, ticks, fails }, index) => {
      assert.ok(!served.has(account) && served.size < places);
      served.add(account);
      for (let passed = 0; passed < ticks; passed += 1) await tick();
      served.delete(account);
      return fails ? Promise.reject(index) : index;
    };
    assert.deepEqual(
      await Promise.allSettled(
        planned.map((job, index) => inTurn(job.account, () => run(job, index))),
      ),
      planned.map(({ fails }, index) =>
        fails ? { status: "rejected", reason: index } : { status: "fulfilled", value: index },
      ),
    );
  };
  return fc.assert(fc.asyncProperty(fc.integer({ min: 1, max: 3 }), jobs, holds), { seed: 7 });
});
