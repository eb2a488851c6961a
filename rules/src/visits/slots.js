// Which slots can be booked, and why not.
//
// A `site` is what these rules need to know of one project: `{visitRules, taken}`, where `taken`
// maps a slot's start to the number of parties that hold a place in it.
import {
  HOUR,
  MINUTE,
  atIndiaTime,
  formatClock,
  formatDay,
  formatMoment,
  indiaClock,
  indiaDate,
  millisecondsBetween,
  shiftDate,
  shiftInstant,
  startOfIndiaDay,
  weekdayOf,
} from "../time.js";
import { CLAIM_DAYS } from "./claims.js";

const SLOT_LENGTH = 30 * MINUTE;
const BOOKING_NOTICE = 2 * HOUR;
export const BOOKING_HORIZON_DAYS = 60;

export const DEFAULT_VISIT_RULES = {
  firstSlot: "09:00",
  lastSlot: "19:00",
  slotCapacity: 4,
  weeklyOff: [],
  closedDates: [],
  specialDates: [],
  autoConfirm: false,
  claimDays: CLAIM_DAYS.usual,
};

const ANY_DAY = "2000-01-01";
const opening = atIndiaTime(ANY_DAY, DEFAULT_VISIT_RULES.firstSlot);
const closing = atIndiaTime(ANY_DAY, DEFAULT_VISIT_RULES.lastSlot);

/** Every time of day at which a slot may start. A project can only narrow these. */
export const SLOT_CLOCKS = Array.from(
  { length: millisecondsBetween(opening, closing) / SLOT_LENGTH + 1 },
  (_, index) => indiaClock(shiftInstant(opening, index * SLOT_LENGTH)),
);

// Every slot has the same date in UTC as in India, so its instant is its date and one of these.
// That spares a phone some 1,300 conversions each time that it lists the slots.
const UTC_TIMES = Object.fromEntries(
  SLOT_CLOCKS.map((clock) => [clock, atIndiaTime(ANY_DAY, clock).slice(ANY_DAY.length)]),
);

export const lastBookableDate = (now) => shiftDate(indiaDate(now), BOOKING_HORIZON_DAYS);

/** The start of the half hour that holds this instant, such as a walk-in's. */
export const slotHolding = (instant) => {
  const sinceMidnight = millisecondsBetween(startOfIndiaDay(indiaDate(instant)), instant);
  return shiftInstant(instant, -(sinceMidnight % SLOT_LENGTH));
};

export const sameTimeOn = (date, instant) => atIndiaTime(date, indiaClock(instant));

// A phone may still hold rules that it was sent before there were special dates.
const specialDateOf = ({ specialDates = [] }, date) =>
  specialDates.find((special) => special.date === date);

/** A date's hours and capacity: its own where it has them, and otherwise the usual ones. */
export const rulesOn = (visitRules, date) => {
  const { firstSlot, lastSlot, slotCapacity } = {
    ...visitRules,
    ...specialDateOf(visitRules, date),
  };
  return { firstSlot, lastSlot, slotCapacity };
};

const withinHours = ({ firstSlot, lastSlot }, clock) => clock >= firstSlot && clock <= lastSlot;
const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

/** Why the site is shut on this date, or null. */
export const closureOn = (visitRules, date) => {
  if (visitRules.closedDates.includes(date)) return `The site is closed on ${formatDay(date)}.`;
  if (visitRules.weeklyOff.includes(weekdayOf(date)) && !specialDateOf(visitRules, date)) {
    return `The site is closed on ${capitalised(weekdayOf(date))}s.`;
  }
  return null;
};

/** Why the project has no slot at this instant, whenever one asks: `{code, message}` or null. */
export const timetableProblem = (visitRules, startsAt) => {
  const thatDay = rulesOn(visitRules, indiaDate(startsAt));
  if (!withinHours(thatDay, indiaClock(startsAt))) {
    const hours = `${formatClock(thatDay.firstSlot)} and ${formatClock(thatDay.lastSlot)}`;
    return { code: "outside_hours", message: `Visits start between ${hours}.` };
  }
  if (slotHolding(startsAt) !== startsAt) {
    return { code: "between_slots", message: "Visits start on the hour or the half hour." };
  }
  const closure = closureOn(visitRules, indiaDate(startsAt));
  return closure && { code: "closed", message: closure };
};

export const SLOT_MESSAGES = {
  past: "That time has passed.",
  too_soon: `Visits are booked at least ${BOOKING_NOTICE / HOUR} hours ahead.`,
  too_far: `Visits are booked at most ${BOOKING_HORIZON_DAYS} days ahead.`,
  full: "That slot is full.",
};

/** Makes the function that describes one slot. Staff may `overbook`. */
const slotDescriber = ({ taken }, now, overbook) => {
  const earliest = shiftInstant(now, BOOKING_NOTICE);
  const beyond = startOfIndiaDay(shiftDate(lastBookableDate(now), 1));
  const reasonAgainst = (startsAt, placesLeft) => {
    if (startsAt < now) return "past";
    if (startsAt < earliest) return "too_soon";
    if (startsAt >= beyond) return "too_far";
    return placesLeft === 0 && !overbook ? "full" : null;
  };
  return (startsAt, { slotCapacity }) => {
    const placesLeft = Math.max(0, slotCapacity - (taken[startsAt] ?? 0));
    const reason = reasonAgainst(startsAt, placesLeft);
    return { startsAt, placesLeft, bookable: reason === null, reason };
  };
};

/** Why a visit cannot be booked at this instant: `{code, message}` or null. */
export const slotProblem = (site, startsAt, { now, overbook = false }) => {
  const problem = timetableProblem(site.visitRules, startsAt);
  if (problem) return problem;
  const thatDay = rulesOn(site.visitRules, indiaDate(startsAt));
  const { reason } = slotDescriber(site, now, overbook)(startsAt, thatDay);
  return reason && { code: reason, message: SLOT_MESSAGES[reason] };
};

/** The starts of a date's slots; none on a closed day. */
export const slotStartsOn = (visitRules, date) => {
  if (closureOn(visitRules, date)) return [];
  const thatDay = rulesOn(visitRules, date);
  return SLOT_CLOCKS.filter((clock) => withinHours(thatDay, clock)).map(
    (clock) => date + UTC_TIMES[clock],
  );
};

/** `[{date, closure, slots}]`; by default, every day that can be booked. */
export const listDays = (
  site,
  { now, from = indiaDate(now), days = BOOKING_HORIZON_DAYS + 1, overbook = false },
) => {
  const describe = slotDescriber(site, now, overbook);
  return Array.from({ length: days }, (_, index) => {
    const date = shiftDate(from, index);
    const thatDay = rulesOn(site.visitRules, date);
    return {
      date,
      closure: closureOn(site.visitRules, date),
      slots: slotStartsOn(site.visitRules, date).map((startsAt) => describe(startsAt, thatDay)),
    };
  });
};

/** `open`, `closed`, `full`, or `over` when its slots are all too near or too far. */
export const dayState = ({ closure, slots }) => {
  if (closure) return "closed";
  if (slots.some((slot) => slot.bookable)) return "open";
  return slots.some((slot) => slot.reason === "full") ? "full" : "over";
};

/** The starts of the bookable slots nearest to a wanted time, nearest first and that day's first. */
export const nearestFree = (days, wanted, count = 3) => {
  const free = days.flatMap(({ slots }) => slots.filter((slot) => slot.bookable));
  const earlier = free.filter((slot) => slot.startsAt < wanted).length;
  return free
    .slice(Math.max(0, earlier - count), earlier + count)
    .map(({ startsAt }) => ({
      startsAt,
      otherDay: Number(indiaDate(startsAt) !== indiaDate(wanted)),
      distance: Math.abs(millisecondsBetween(wanted, startsAt)),
    }))
    .sort((a, b) => a.otherDay - b.otherDay || a.distance - b.distance)
    .slice(0, count)
    .map((slot) => slot.startsAt);
};

export const NO_FREE_SLOT = `No slot is free in the next ${BOOKING_HORIZON_DAYS} days. Look again tomorrow, when another day opens.`;

/** A problem's message with the way forward after it. */
export const withWayForward = (message, nearest) =>
  nearest.length === 0
    ? `${message} ${NO_FREE_SLOT}`
    : `${message} The nearest free slot is ${formatMoment(nearest[0])}.`;

export const partOfDay = (instant) => {
  const clock = indiaClock(instant);
  if (clock < "12:00") return "Morning";
  return clock < "16:30" ? "Afternoon" : "Evening";
};
