// How the site desk sees a day: what is still to do, and what can be put out of the way.
import { matchesSearch } from "../search.js";
import {
  HOUR,
  MINUTE,
  atIndiaTime,
  formatMoment,
  indiaDate,
  millisecondsBetween,
  shiftDate,
  shiftInstant,
  startOfIndiaDay,
} from "../time.js";
import { AWAITED_STATUSES, actionProblem, allowedActions, isCalledOff, isOpen } from "./actions.js";
import { arrivalTimeProblem, isOnSite } from "./arrivals.js";
import { visitCodeIn } from "./code.js";
import { doubtsOf } from "./flags.js";
import { slotHolding } from "./slots.js";
import { parseTypedTime } from "./typed-time.js";
import { describeChange } from "./wording.js";

const LATE_AFTER = 15 * MINUTE;
const KEPT_IN_SIGHT = HOUR;
const FEW_EARLIER = 2;
const ARRIVAL_DAYS_OFFERED = 8;

/** The buyer of a cancelled visit, or of a later day's, can be received only as a walk-in. */
const needsWalkIn = (visit, now) =>
  isCalledOff(visit) || (isOpen(visit, now) && indiaDate(visit.scheduledAt) > indiaDate(now));

/** All that staff can do to a visit: what changes its state, `feedback`, and `here-now`. */
export const deskActions = (visit, now) => [
  ...allowedActions(visit, { role: "staff", now }),
  ...(visit.status === "completed" ? ["feedback"] : []),
  ...(needsWalkIn(visit, now) ? ["here-now"] : []),
];

const callsOff = (action) => action === "reject" || action === "cancel";

/**
 * The desk's actions on a visit: the first `room` of the `preferred` ones that are allowed, and
 * the rest. Cancelling a request is the same as rejecting it, so only one of the two is offered.
 */
export const arrangeActions = (visit, now, preferred, room = preferred.length) => {
  const allowed = deskActions(visit, now);
  const first = preferred.filter((action) => allowed.includes(action)).slice(0, room);
  const twin = first.includes("cancel") ? "reject" : allowed.includes("reject") && "cancel";
  const rest = allowed.filter((action) => action !== twin && !first.includes(action));
  return { first, rest: rest.sort((a, b) => callsOff(a) - callsOff(b)) };
};

/** `[{action, allowed}]`: each of these bulk actions that any of the visits allow, with those. */
export const arrangeBulkActions = (visits, now, actions) =>
  actions
    .map((action) => {
      const single = action === "move" ? "reschedule" : action;
      const allows = (visit) => !actionProblem(single, visit, { role: "staff", now });
      return { action, allowed: visits.filter(allows) };
    })
    .filter(({ allowed }) => allowed.length > 0);

/** Whether to ask before confirming. A lost lead's request is refused, whatever the answer. */
export const isDoubtful = (visit) => {
  const doubts = visit.status === "requested" ? doubtsOf(visit) : [];
  return doubts.length > 0 && !doubts.some(({ code }) => code === "lead_lost");
};

/** Names each of the `visits` that a bulk action refused, on a line of its own, with the cause. */
export const describeRefused = (refused, visits, now) => {
  const sent = new Map(visits.map((visit) => [visit.id, visit]));
  const lineOf = ({ id, message, current }) => {
    const { leadName, scheduledAt } = sent.get(id);
    if (current) return describeChange(current, now);
    return `${leadName}, ${formatMoment(scheduledAt)}: ${message}`;
  };
  return refused.map((one) => `• ${lineOf(one)}`).join("\n");
};

/** A confirmed party that should be here by now. */
export const isLate = (visit, now) =>
  visit.status === "confirmed" &&
  isOpen(visit, now) &&
  millisecondsBetween(visit.scheduledAt, now) >= LATE_AFTER;

const DAY_FILTERS = {
  all: (visit) => visit.status !== "cancelled" || visit.lapsed,
  expected: (visit) => AWAITED_STATUSES.includes(visit.status),
  late: isLate,
  on_site: isOnSite,
  completed: (visit) => visit.status === "completed",
  no_show: (visit) => visit.status === "no_show",
  cancelled: (visit) => visit.status === "cancelled",
};

/** All of a day's visits that a filter shows, folded away or not. */
export const visitsUnder = (filter, slots, now) =>
  slots.flatMap((slot) => slot.visits).filter((visit) => DAY_FILTERS[filter](visit, now));

export const countByFilter = (slots, now) =>
  Object.fromEntries(
    Object.keys(DAY_FILTERS).map((filter) => [filter, visitsUnder(filter, slots, now).length]),
  );

const asVisit = (buyer) => ({
  ...buyer,
  leadName: buyer.name,
  leadPhone: buyer.phone,
  recordPhone: buyer.phone,
  scheduledAt: buyer.arrivedAt,
  firmName: "Came directly",
  flags: [],
});

/** The day with each buyer who came directly listed as a visit, in the slot of their arrival. */
export const withDirectBuyers = ({ direct = [], ...day }) => {
  const slots = new Map(day.slots.map((slot) => [slot.startsAt, slot]));
  for (const buyer of direct.filter(({ status }) => status === "completed")) {
    const startsAt = slotHolding(buyer.arrivedAt);
    const slot = slots.get(startsAt) ?? { startsAt, offered: false, taken: 0, visits: [] };
    slots.set(startsAt, { ...slot, visits: [...slot.visits, asVisit(buyer)] });
  }
  return { ...day, slots: [...slots.keys()].sort().map((startsAt) => slots.get(startsAt)) };
};

/** Those who have shown a buyer round that day. */
export const hostsIn = ({ slots }) =>
  [
    ...new Set(
      slots.flatMap((slot) => slot.visits).flatMap(({ feedback }) => feedback?.host ?? []),
    ),
  ].sort();

/** Whoever the desk looks for is most likely still to come. */
export const expectedFirst = (a, b) => DAY_FILTERS.expected(b) - DAY_FILTERS.expected(a);

/** Searches a day that is already at hand, for when the server cannot be asked. */
export const findInDay = ({ slots }, search) =>
  slots
    .flatMap((slot) => slot.visits)
    .filter(({ leadName, memberName, firmName, leadPhone, code }) =>
      matchesSearch(search, {
        names: [leadName, memberName, firmName].filter(Boolean),
        phones: [leadPhone],
        codes: code ? [code] : [],
      }),
    )
    .sort(expectedFirst);

/** The visit that Enter checks in: the one with this code, or the only one `found`, if it is today's. */
export const visitToReceive = (search, found, now) => {
  const coded = found.find(({ code }) => code === visitCodeIn(search));
  const [only] = found.length === 1 ? found : [];
  const meant = coded ?? (only && indiaDate(only.scheduledAt) === indiaDate(now) ? only : null);
  const receives = (action) => action === "complete" || action === "here-now";
  return meant && deskActions(meant, now).some(receives) ? meant : null;
};

/** The days on which the buyer of this visit, or of a walk-in, can have come, latest first. */
export const arrivalDays = ({ now, visit }) => {
  const recent = Array.from({ length: ARRIVAL_DAYS_OFFERED }, (_, back) =>
    shiftDate(indiaDate(now), -back),
  );
  return [...new Set([...recent, indiaDate(visit?.scheduledAt ?? now)])].filter(
    (date) => !arrivalTimeProblem(startOfIndiaDay(date), { now, visit }),
  );
};

/** A form's answer to when the buyer came: `{arrivedAt}`, `{}` for now, or `{error: {field, message}}`. */
export const readArrivalTime = ({ came, date, time }, { now, visit }) => {
  if (!came) return { error: { field: "came", message: "Say when the buyer came." } };
  if (came === "now") return {};
  const { clock, error } = parseTypedTime(time);
  const arrivedAt = clock && atIndiaTime(date, clock);
  const message = error ?? arrivalTimeProblem(arrivedAt, { now, visit });
  return message ? { error: { field: "time", message } } : { arrivedAt };
};

// What was marked a moment ago stays, so that a mistake can be seen and undone.
const isBehindUs = (visit, now) =>
  visit.markedAt != null &&
  shiftInstant(visit.markedAt, KEPT_IN_SIGHT) <= now &&
  shiftInstant(visit.scheduledAt, KEPT_IN_SIGHT) <= now;

/** Today's visits that are out of the way, so that the list starts at the present slot. */
const foldedIn = (visits, now) => {
  const before = visits.filter((visit) => visit.scheduledAt < slotHolding(now));
  const done = before.filter((visit) => isBehindUs(visit, now));
  const wouldHideThePresent =
    before.length - done.length > FEW_EARLIER && before.length < visits.length;
  return wouldHideThePresent ? before : done;
};

const joinFreeSlots = (slots) =>
  slots.reduce((rows, slot) => {
    const last = rows.at(-1);
    const joins = last?.visits.length === 0 && slot.visits.length === 0;
    return joins ? [...rows.slice(0, -1), { ...last, until: slot.startsAt }] : [...rows, slot];
  }, []);

/**
 * A day's slots as the desk lists them: `{rows, earlier, overdue}`. A run of free slots is one row,
 * with `until`. Today, the `earlier` visits are left out unless `showEarlier`: those that are over
 * and done, or on a busy day all before the present slot, of which `overdue` have yet to come.
 */
export const arrangeDay = ({ date, slots }, now, { filter = "all", showEarlier = false } = {}) => {
  const present = slotHolding(now);
  const tidies = filter === "all" && date === indiaDate(now);
  const folded = new Set(tidies ? foldedIn(visitsUnder(filter, slots, now), now) : []);
  const isShown = (visit) => DAY_FILTERS[filter](visit, now) && (showEarlier || !folded.has(visit));
  const showsAsFree = ({ taken, startsAt }) =>
    filter === "all" && taken === 0 && startsAt >= present;

  const shown = slots
    .map((slot) => ({
      ...slot,
      isNow: slot.startsAt === present,
      visits: slot.visits.filter(isShown),
    }))
    .filter((slot) => slot.visits.length > 0 || (slot.offered && showsAsFree(slot)));
  return {
    rows: joinFreeSlots(shown),
    earlier: folded.size,
    overdue: [...folded].filter(DAY_FILTERS.expected).length,
  };
};
