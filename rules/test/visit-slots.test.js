import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MINUTE, atIndiaTime, indiaClock, shiftDate, shiftInstant, WEEKDAYS } from "../src/time.js";
import { visitRulesChangeSchema, visitRulesSchema } from "../src/visits/schemas.js";
import {
  DEFAULT_VISIT_RULES,
  SLOT_CLOCKS,
  dayState,
  listDays,
  nearestFree,
  slotHolding,
  slotProblem,
  withWayForward,
} from "../src/visits/slots.js";
import { parseTypedTime } from "../src/visits/typed-time.js";

const WEDNESDAY = "2030-01-09";
const at = (clock, date = WEDNESDAY) => atIndiaTime(date, clock);
const siteWith = (rules = {}, taken = {}) => ({
  visitRules: { ...DEFAULT_VISIT_RULES, ...rules },
  taken,
});
const codeFor = (site, startsAt, now, overbook) =>
  slotProblem(site, startsAt, { now, overbook })?.code ?? null;

test("a day has 21 slots, from 09:00 to 19:00 in India", () => {
  const [{ slots }] = listDays(siteWith(), { now: at("00:00"), days: 1 });
  assert.equal(slots.length, 21);
  assert.equal(slots[0].startsAt, "2030-01-09T03:30:00.000Z");
  assert.equal(slots[20].startsAt, "2030-01-09T13:30:00.000Z");
});

test("each broken rule is named", () => {
  const site = siteWith(
    { weeklyOff: ["friday"], closedDates: ["2030-01-26"] },
    { [at("15:00")]: 4 },
  );
  const now = at("09:30");
  for (const [startsAt, message] of [
    [at("08:30", "2030-01-10"), "Visits start between 9:00 am and 7:00 pm."],
    [at("20:00"), "Visits start between 9:00 am and 7:00 pm."],
    [at("12:15"), "Visits start on the hour or the half hour."],
    [shiftInstant(at("12:00"), 1), "Visits start on the hour or the half hour."],
    [at("12:00", "2030-01-11"), "The site is closed on Fridays."],
    [at("12:00", "2030-01-26"), "The site is closed on Sat 26 Jan."],
    [at("09:00"), "That time has passed."],
    [at("11:00"), "Visits are booked at least 2 hours ahead."],
    [at("09:00", shiftDate(WEDNESDAY, 61)), "Visits are booked at most 60 days ahead."],
    [at("15:00"), "That slot is full."],
  ]) {
    assert.equal(slotProblem(site, startsAt, { now }).message, message);
  }
});

test("the two hours and the sixty days are inclusive", () => {
  assert.equal(codeFor(siteWith(), at("11:00"), at("09:00")), null);
  assert.equal(codeFor(siteWith(), at("11:00"), shiftInstant(at("09:00"), 1)), "too_soon");
  assert.equal(codeFor(siteWith(), at("19:00", shiftDate(WEDNESDAY, 60)), at("00:00")), null);
});

test("overbooking lifts capacity and nothing else", () => {
  const site = siteWith({}, { [at("10:00")]: 4, [at("15:00")]: 4 });
  assert.equal(codeFor(site, at("15:00"), at("09:00"), true), null);
  assert.equal(codeFor(site, at("10:00"), at("09:00"), true), "too_soon");
});

test("a day is open, closed, full or over", () => {
  const site = siteWith(
    { firstSlot: "10:00", lastSlot: "10:00", slotCapacity: 1, weeklyOff: ["friday"] },
    { [at("10:00", "2030-01-10")]: 1 },
  );
  const days = listDays(site, { now: at("09:00"), days: 4 });
  assert.deepEqual(days.map(dayState), ["over", "full", "closed", "open"]);
});

test("the nearest free slots keep to the wanted day while it has any", () => {
  const days = listDays(siteWith({}, { [at("18:30")]: 4 }), { now: at("09:00") });
  assert.deepEqual(nearestFree(days, at("23:30")).map(indiaClock), ["19:00", "18:00", "17:30"]);

  const late = listDays(siteWith(), { now: at("18:00") });
  assert.deepEqual(nearestFree(late, at("19:00"), 1), [at("09:00", "2030-01-10")]);
});

test("a site that never opens says when to look again", () => {
  const days = listDays(siteWith({ weeklyOff: WEEKDAYS }), { now: at("09:00") });
  assert.match(withWayForward("Closed.", nearestFree(days, at("12:00"))), /Look again tomorrow/);
});

test("an instant belongs to the half hour that holds it", () => {
  assert.equal(slotHolding(shiftInstant(at("11:59"), 59_999)), at("11:30"));
  assert.equal(slotHolding(at("00:00")), at("00:00"));
});

test("every listed bookable slot can be booked, and no other time", () => {
  const dates = Array.from({ length: 4 }, (_, index) => shiftDate(WEDNESDAY, index));
  const slot = fc.tuple(fc.constantFrom(...SLOT_CLOCKS), fc.constantFrom(...dates));
  const sites = fc
    .record({
      hours: fc.subarray(SLOT_CLOCKS, { minLength: 2, maxLength: 2 }),
      slotCapacity: fc.integer({ min: 1, max: 3 }),
      weeklyOff: fc.subarray(WEEKDAYS, { maxLength: 2 }),
      closedDates: fc.subarray(dates, { maxLength: 1 }),
      loads: fc.array(fc.tuple(slot, fc.nat(4)), { maxLength: 40, size: "max" }),
    })
    .map(({ hours: [firstSlot, lastSlot], loads, ...rules }) =>
      siteWith(
        { firstSlot, lastSlot, ...rules },
        Object.fromEntries(loads.map(([where, count]) => [at(...where), count])),
      ),
    );
  const quarterHours = Array.from({ length: 4 * 96 }, (_, index) =>
    shiftInstant(at("00:00"), index * 15 * MINUTE),
  );
  const clocks = fc
    .tuple(
      fc.constantFrom(...quarterHours),
      fc.constantFrom(-1, 0, 1),
      fc.constantFrom(0, -60 * 24 * 60 * MINUTE),
    )
    .map(([instant, nudge, monthsBefore]) => shiftInstant(instant, nudge + monthsBefore));

  fc.assert(
    fc.property(sites, clocks, (site, now) => {
      const listed = listDays(site, { now, from: WEDNESDAY, days: 4 })
        .flatMap((day) => day.slots)
        .filter((each) => each.bookable)
        .map((each) => each.startsAt);
      const accepted = quarterHours.filter((time) => codeFor(site, time, now) === null);
      assert.deepEqual(accepted, listed);
    }),
    { seed: 1109, numRuns: 40 },
  );
});

test("times are read as people type them", () => {
  for (const [clock, ...spellings] of [
    ["20:00", "8 pm", "8PM", "20:00", "8.00 p.m.", "2000", "20.00 hrs", " 8\u202fpm\u200e", "8p"],
    ["16:30", "4:30", "4.30pm", "430", "16 30", "४:३०", "4:30 baje", "at 4:30 pm IST"],
    ["11:00", "11", "11 am", "11 o'clock", "1100", "１１:００"],
    ["12:00", "12", "noon", "12 noon", "12 pm"],
    ["00:30", "12:30 am", "00:30"],
    ["04:30", "04:30", "4:30 am"],
  ]) {
    for (const typed of spellings) assert.deepEqual(parseTypedTime(typed), { clock }, typed);
  }
});

test("an unclear time gets its cause", () => {
  assert.equal(parseTypedTime("8").error, "Add am or pm to 8:00.");
  for (const typed of ["24:00", "10:60", "15 am", "0 pm"]) {
    assert.match(parseTypedTime(typed).error, /no such time/, typed);
  }
  for (const typed of ["", "evening", "4:3", "4-5 pm", "9".repeat(5000)]) {
    assert.match(parseTypedTime(typed).error, /^Type a time/, typed);
  }
});

test("visit rules only narrow the hours, and are stored in order", () => {
  for (const firstSlot of ["08:30", "19:30", "10:15"]) {
    assert.equal(visitRulesChangeSchema.safeParse({ firstSlot }).success, false);
  }
  const backwards = { ...DEFAULT_VISIT_RULES, firstSlot: "15:00", lastSlot: "14:00" };
  assert.deepEqual(visitRulesSchema.safeParse(backwards).error.issues[0].path, ["lastSlot"]);
  assert.deepEqual(
    visitRulesChangeSchema.parse({ closedDates: ["2030-02-01", "2030-01-26", "2030-02-01"] }),
    { closedDates: ["2030-01-26", "2030-02-01"] },
  );
});
