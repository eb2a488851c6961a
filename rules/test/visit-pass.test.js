import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  DAY,
  HOUR,
  atIndiaTime,
  indiaClock,
  millisecondsBetween,
  shiftInstant,
} from "../src/time.js";
import { canSharePass, messageToShare, quietUntil } from "../src/visits/pass.js";

const MIDNIGHT = atIndiaTime("2030-01-07", "00:00");
const visit = {
  leadName: "Asha",
  projectName: "Lakeview",
  memberName: "Ravi",
  scheduledAt: atIndiaTime("2030-01-07", "11:00"),
};

test("the quiet hours run from nine at night, and end at the next eight in the morning", () => {
  const anyMoment = fc.integer({ min: 0, max: 400 * DAY });
  const edges = [8 * HOUR - 1, 8 * HOUR, 21 * HOUR - 1, 21 * HOUR].map((edge) => [edge]);
  const holds = (elapsed) => {
    const now = shiftInstant(MIDNIGHT, elapsed);
    const end = quietUntil(now);
    if (elapsed % DAY >= 8 * HOUR && elapsed % DAY < 21 * HOUR) return end === null;
    return indiaClock(end) === "08:00" && end > now && millisecondsBetween(now, end) <= 11 * HOUR;
  };
  fc.assert(fc.property(anyMoment, holds), { seed: 1, examples: edges });
});

test("an open visit can be shared, and a cancelled one for as long as its link lasts", () => {
  const canShare = (status, days) =>
    canSharePass({ ...visit, status }, shiftInstant(visit.scheduledAt, days * DAY));
  assert.deepEqual(
    [canShare("requested", 0), canShare("confirmed", 0), canShare("cancelled", 6)],
    [true, true, true],
  );
  assert.deepEqual(
    [canShare("confirmed", 1), canShare("completed", 0), canShare("cancelled", 7)],
    [false, false, false],
  );
});

test("the shared message names the buyer and the agent, and ends with the link", () => {
  assert.deepEqual(
    ["confirmed", "cancelled"].map((status) => messageToShare({ ...visit, status }, "LINK")),
    [
      "Hello Asha, your visit to Lakeview is confirmed for Mon 7 Jan, 11:00 am. Your agent is Ravi. Directions and your gate code: LINK",
      "Hello Asha, your visit to Lakeview is cancelled. It was for Mon 7 Jan, 11:00 am. Your agent is Ravi. Details: LINK",
    ],
  );
});
