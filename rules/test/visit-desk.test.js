import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MINUTE, atIndiaTime, indiaClock, shiftInstant } from "../src/time.js";
import { VISIT_STATUSES, allowedActions } from "../src/visits/actions.js";
import {
  arrangeActions,
  arrangeDay,
  countByFilter,
  findInDay,
  isLate,
} from "../src/visits/desk.js";
import { SLOT_CLOCKS } from "../src/visits/slots.js";

const DATE = "2030-01-12";
const SEEDED = { seed: 12, numRuns: 200 };
const at = (clock) => atIndiaTime(DATE, clock);

const visitAt = (clock, status, markedAt = null) => {
  const isMarked = status === "completed" || status === "no_show";
  return { scheduledAt: at(clock), status, markedAt: isMarked ? at(markedAt ?? clock) : null };
};

const dayOf = (visits) => ({
  date: DATE,
  slots: SLOT_CLOCKS.map((clock) => {
    const held = visits.filter((visit) => visit.scheduledAt === at(clock));
    const taken = held.filter((visit) => visit.status !== "cancelled").length;
    return { startsAt: at(clock), offered: true, taken, visits: held };
  }),
});

const anyVisit = fc
  .tuple(fc.constantFrom(...SLOT_CLOCKS), fc.constantFrom(...VISIT_STATUSES))
  .map(([clock, status]) => visitAt(clock, status));
const anyNow = fc
  .integer({ min: -24 * 60, max: 48 * 60 })
  .map((minutes) => shiftInstant(at("00:00"), minutes * MINUTE));

test("today folds away what is over, and joins the free slots that are left", () => {
  const day = dayOf([
    visitAt("09:00", "completed"),
    visitAt("09:30", "confirmed"),
    visitAt("10:00", "no_show", "12:01"),
    visitAt("14:30", "requested"),
    visitAt("15:00", "cancelled"),
  ]);
  const { rows, earlier } = arrangeDay(day, at("13:00"));
  const outline = rows.map(({ startsAt, until, visits, isNow }) => [
    indiaClock(startsAt),
    until ? indiaClock(until) : visits[0].status,
    isNow,
  ]);
  assert.equal(earlier, 1);
  assert.deepEqual(outline, [
    ["09:30", "confirmed", false],
    ["10:00", "no_show", false],
    ["13:00", "14:00", true],
    ["14:30", "requested", false],
    ["15:00", "19:00", false],
  ]);
});

test("each filter shows what it counts, and a visit with no outcome is never folded away", () => {
  const shownIn = ({ rows }) => rows.flatMap((row) => row.visits);
  const holds = (visits, now) => {
    const day = dayOf(visits);
    for (const [filter, count] of Object.entries(countByFilter(day.slots))) {
      const folded = arrangeDay(day, now, { filter });
      assert.equal(shownIn(folded).length + folded.earlier, count);
      assert.equal(shownIn(arrangeDay(day, now, { filter, showEarlier: true })).length, count);
    }
    const shown = shownIn(arrangeDay(day, now));
    for (const visit of visits) {
      if (["requested", "confirmed"].includes(visit.status)) assert.ok(shown.includes(visit));
    }
  };
  fc.assert(fc.property(fc.array(anyVisit, { maxLength: 30 }), anyNow, holds), SEEDED);
});

test("buttons and menu offer every allowed action once, with one way to call a visit off", () => {
  const anyPreferred = fc.constantFrom(
    ["confirm", "reschedule", "reject"],
    ["complete", "confirm", "no-show", "undo"],
    ["reschedule", "cancel"],
  );
  const asOne = (action) => (action === "reject" ? "cancel" : action);
  const holds = (visit, now, preferred) => {
    const { first, rest } = arrangeActions(visit, now, preferred, 2);
    const allowed = allowedActions(visit, { role: "staff", now });
    assert.ok(first.length <= 2);
    assert.deepEqual(
      [...first, ...rest].map(asOne).sort(),
      [...new Set(allowed.map(asOne))].sort(),
    );
  };
  fc.assert(fc.property(anyVisit, anyNow, anyPreferred, holds), SEEDED);
});

test("a day at hand is searched by code, phone or name, as people type them", () => {
  const buyer = (leadName, leadPhone, code) => ({
    ...visitAt("11:00", "confirmed"),
    leadName,
    leadPhone,
    code,
  });
  const wanted = buyer("Lata Pillai", "+919812345678", "K7M43Q");
  const day = dayOf([buyer("Karan Bose", "+919000011111", "XYA996"), wanted]);
  for (const search of ["k7m-43q", "098123 45678", "5678", "lata  PILL"]) {
    assert.deepEqual(findInDay(day, search), [wanted], search);
  }
  assert.deepEqual(findInDay(day, "Meera"), []);
});

test("a confirmed party is late from a quarter of an hour after its start", () => {
  const confirmed = visitAt("11:00", "confirmed");
  assert.equal(isLate(confirmed, at("11:14")), false);
  assert.equal(isLate(confirmed, at("11:15")), true);
  assert.equal(isLate(visitAt("11:00", "requested"), at("12:00")), false);
});
