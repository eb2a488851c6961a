import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MINUTE, atIndiaTime, indiaClock, shiftInstant } from "../src/time.js";
import { AWAITED_STATUSES, VISIT_STATUSES } from "../src/visits/actions.js";
import {
  arrangeActions,
  arrangeDay,
  countByFilter,
  arrivalDays,
  deskActions,
  findInDay,
  isLate,
  readArrivalTime,
  visitToReceive,
  withDirectBuyers,
} from "../src/visits/desk.js";
import { SLOT_CLOCKS } from "../src/visits/slots.js";

const DATE = "2030-01-12";
const SEEDED = { seed: 12, numRuns: 200 };
const at = (clock) => atIndiaTime(DATE, clock);

const visitAt = (clock, status, markedAt = null) => {
  const isMarked = status === "completed" || status === "no_show";
  const marked = isMarked ? at(markedAt ?? clock) : null;
  const arrivedAt = status === "completed" ? marked : null;
  return { scheduledAt: at(clock), status, markedAt: marked, arrivedAt };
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

test("each filter shows what it counts, and a visit with no outcome is shown or counted", () => {
  const shownIn = ({ rows }) => rows.flatMap((row) => row.visits);
  const holds = (visits, now) => {
    const day = dayOf(visits);
    for (const [filter, count] of Object.entries(countByFilter(day.slots, now))) {
      const folded = arrangeDay(day, now, { filter });
      assert.equal(shownIn(folded).length + folded.earlier, count);
      assert.equal(shownIn(arrangeDay(day, now, { filter, showEarlier: true })).length, count);
    }
    const { overdue, ...arranged } = arrangeDay(day, now);
    const awaited = (some) => some.filter(({ status }) => AWAITED_STATUSES.includes(status));
    assert.equal(awaited(shownIn(arranged)).length + overdue, awaited(visits).length);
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
    const allowed = deskActions(visit, now);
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

test("a busy day starts at the present slot, unless nobody is left to come", () => {
  const morning = ["09:00", "10:00", "11:00"].map((clock) => visitAt(clock, "confirmed"));
  const busy = arrangeDay(dayOf([...morning, visitAt("13:00", "confirmed")]), at("13:10"));
  assert.deepEqual([busy.rows[0].isNow, busy.earlier, busy.overdue], [true, 3, 3]);
  assert.equal(arrangeDay(dayOf(morning), at("13:10")).earlier, 0);
});

test("a buyer who came directly is listed when they came, even outside the hours", () => {
  const buyer = { name: "Asha", phone: "+919812345678", status: "completed" };
  const direct = [
    { ...buyer, arrivedAt: at("08:10") },
    { ...buyer, arrivedAt: at("12:40"), status: "cancelled" },
  ];
  const day = withDirectBuyers({ ...dayOf([]), direct });
  assert.deepEqual([day.slots[0].startsAt, day.slots[0].offered], [at("08:00"), false]);
  assert.deepEqual(findInDay(day, "asha"), day.slots[0].visits);
});

test("Enter means the visit with that code, or today's only match, and never a guess", () => {
  const [one, other] = ["K7M43Q", "CHETAN"].map((code) => ({
    ...visitAt("12:00", "confirmed"),
    code,
  }));
  const meant = (search, found, now = at("11:00")) => visitToReceive(search, found, now);
  const dayBefore = shiftInstant(at("00:00"), -MINUTE);
  assert.equal(meant("k7m-43q", [other, one]), one);
  assert.equal(meant("k7m-43q", [one], dayBefore), one);
  assert.equal(meant("asha", [one]), one);
  assert.equal(meant("asha", [one], dayBefore), null);
  assert.equal(meant("asha", [one, other]), null);
  assert.equal(meant("k7m43q", [{ ...one, status: "completed" }]), null);
  assert.equal(meant("k7m43q", [{ ...one, status: "cancelled" }]).status, "cancelled");
});

test("an earlier arrival needs a time that has passed, on a day since the visit was booked", () => {
  const asked = {
    now: at("15:00"),
    visit: { scheduledAt: at("11:00"), createdAt: "2030-01-11T06:00:00.000Z" },
  };
  const read = (came, time) => readArrivalTime({ came, date: DATE, time }, asked);
  assert.deepEqual(arrivalDays(asked), [DATE, "2030-01-11"]);
  assert.deepEqual(read("now", "nonsense"), {});
  assert.deepEqual(read("earlier", "2.30"), { arrivedAt: at("14:30") });
  assert.equal(read(null, "").error.field, "came");
  assert.match(read("earlier", "4 pm").error.message, /still to come/);
  assert.match(read("earlier", "").error.message, /Type a time/);
});
