import assert from "node:assert/strict";
import { test } from "node:test";
import { startOfIndiaDay } from "#rules/time";
import { insertOld, openOldStore } from "../support/old-store.js";

test("only a submission that 0.1.0 left waiting is watched for its expiry", async (t) => {
  const { old, upgrade } = await openOldStore(t);
  const reraExpiry = "2030-01-20";
  const { id: partnerId } = await insertOld(old, "partners", { reraExpiry });
  const send = (status) => insertOld(old, "submissions", { partnerId, status, reraExpiry });
  await send("rejected");
  const waiting = await send("pending");

  const db = await upgrade();
  const timers = await db
    .selectFrom("timers")
    .select(["targetId", "dueAt", "runAt"])
    .where("kind", "=", "submissionExpiry")
    .execute();
  const dueAt = startOfIndiaDay(reraExpiry);
  assert.deepEqual(timers, [{ targetId: waiting.id, dueAt, runAt: dueAt }]);
});
