import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { blockExpiry, blockProblem, formatCountdown } from "../src/blocks.js";
import { LEAD_STATUSES } from "../src/leads.js";
import { DAY, shiftInstant } from "../src/time.js";
import { UNIT_STATES, formatFloor, formatUnit } from "../src/units.js";

const NOW = "2030-01-07T03:30:00.000Z";
const END = blockExpiry(NOW);

test("only an available unit is blocked, for an open lead, by a firm with fewer than three", () => {
  for (const unitState of UNIT_STATES) {
    for (const leadStatus of LEAD_STATUSES) {
      const codes = [0, 2, 3].map(
        (held) =>
          blockProblem({
            unitState,
            leadStatus,
            holders: Array(held).fill({
              memberName: "Asha",
              expiresAt: "2030-01-08T03:30:00.000Z",
            }),
          })?.code,
      );
      const closed = ["booked", "lost"].includes(leadStatus) ? "lead_closed" : undefined;
      const first = unitState === "available" ? closed : "unit_taken";
      assert.deepEqual(codes, [first, first, first ?? "block_limit"]);
    }
  }
});

test("the countdown runs from 24:00:00 to 00:00:00, and never outside them", () => {
  const after = (milliseconds) => formatCountdown(END, shiftInstant(NOW, milliseconds));
  assert.deepEqual([-5000, 0, 53_000, DAY - 1, DAY, 2 * DAY].map(after), [
    "24:00:00",
    "24:00:00",
    "23:59:07",
    "00:00:01",
    "00:00:00",
    "00:00:00",
  ]);
  fc.assert(
    fc.property(fc.nat(DAY - 1000), (elapsed) => after(elapsed + 1000) < after(elapsed)),
    { seed: 24 },
  );
});

test("towers and floors read as people say them", () => {
  const titles = ["A", "12", "Oak", "Wing B"].map((tower) => formatUnit({ label: "101", tower }));
  assert.deepEqual(titles, ["101, Tower A", "101, Tower 12", "101, Oak", "101, Wing B"]);
  assert.deepEqual([-2, 0, 14].map(formatFloor), ["Basement 2", "Ground floor", "Floor 14"]);
});
