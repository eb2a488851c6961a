import assert from "node:assert/strict";
import { test } from "node:test";
import { atIndiaTime } from "../src/time.js";
import { slotAfter } from "../src/visits/plan.js";
import { DEFAULT_VISIT_RULES } from "../src/visits/slots.js";
import { placeOf } from "../src/visits/wording.js";

const at = (clock) => atIndiaTime("2030-01-09", clock);

test("a second project's slot leaves time to travel, has room, and suits the agent's day", () => {
  const after = (clock, { taken = {}, agentVisits = [] } = {}) =>
    slotAfter(
      { project: { visitRules: DEFAULT_VISIT_RULES, taken }, leadVisits: [], agentVisits },
      { scheduledAt: at(clock) },
      { now: at("06:00") },
    );
  const busy = (clock) => ({
    agentVisits: [{ id: "other", status: "confirmed", scheduledAt: at(clock) }],
  });
  assert.equal(after("11:00"), at("12:30"));
  assert.equal(after("11:00", { taken: { [at("12:30")]: 4 } }), at("13:00"));
  assert.equal(after("11:00", busy("13:00")), at("14:00"));
  assert.equal(after("17:30", busy("19:00")), at("19:00"));
  assert.equal(after("18:00"), null);
});

test("a map is always given the city, once", () => {
  const place = (projectAddress) =>
    placeOf({ projectAddress, projectName: "Lakeside", projectCity: "Pune" });
  assert.deepEqual(
    [place(null), place("Baner Road"), place("Baner Road, PUNE 411045")],
    ["Lakeside, Pune", "Baner Road, Pune", "Baner Road, PUNE 411045"],
  );
});
