// How the site desk sees a day: what is still to do, and what can be put out of the way.
import { matchesSearch } from "../search.js";
import { HOUR, MINUTE, indiaDate, millisecondsBetween, shiftInstant } from "../time.js";
import { AWAITED_STATUSES, allowedActions, isOpen } from "./actions.js";
import { slotHolding } from "./slots.js";

const LATE_AFTER = 15 * MINUTE;
const KEPT_IN_SIGHT = HOUR;

const callsOff = (action) => action === "reject" || action === "cancel";

/**
 * The desk's actions on a visit: the first `room` of the `preferred` ones that are allowed, and
 * the rest. Cancelling a request is the same as rejecting it, so only one of the two is offered.
 */
export const arrangeActions = (visit, now, preferred, room = preferred.length) => {
  const allowed = allowedActions(visit, { role: "staff", now });
  const first = preferred.filter((action) => allowed.includes(action)).slice(0, room);
  const twin = first.includes("cancel") ? "reject" : allowed.includes("reject") && "cancel";
  const rest = allowed.filter((action) => action !== twin && !first.includes(action));
  return { first, rest: rest.sort((a, b) => callsOff(a) - callsOff(b)) };
};

/** A confirmed party that should be here by now. */
export const isLate = (visit, now) =>
  visit.status === "confirmed" &&
  isOpen(visit, now) &&
  millisecondsBetween(visit.scheduledAt, now) >= LATE_AFTER;

/** A visit of a later day can be received today only as a walk-in. */
export const isForLaterDay = (visit, now) =>
  isOpen(visit, now) && indiaDate(visit.scheduledAt) > indiaDate(now);

const DAY_FILTERS = {
  all: (visit) => visit.status !== "cancelled" || visit.lapsed,
  expected: (visit) => AWAITED_STATUSES.includes(visit.status),
  completed: (visit) => visit.status === "completed",
  no_show: (visit) => visit.status === "no_show",
  cancelled: (visit) => visit.status === "cancelled",
};

/** How many of a day's visits each filter shows. */
export const countByFilter = (slots) => {
  const visits = slots.flatMap((slot) => slot.visits);
  return Object.fromEntries(
    Object.entries(DAY_FILTERS).map(([name, shows]) => [name, visits.filter(shows).length]),
  );
};

/** Whoever the desk looks for is most likely still to come. */
export const expectedFirst = (a, b) => DAY_FILTERS.expected(b) - DAY_FILTERS.expected(a);

/** Searches a day that is already at hand, for when the server cannot be asked. */
export const findInDay = ({ slots }, search) =>
  slots
    .flatMap((slot) => slot.visits)
    .filter(({ leadName, memberName, firmName, leadPhone, code }) =>
      matchesSearch(search, {
        names: [leadName, memberName, firmName],
        phones: [leadPhone],
        codes: [code],
      }),
    )
    .sort(expectedFirst);

// What was marked a moment ago stays, so that a mistake can be seen and undone.
const isBehindUs = (visit, now) =>
  visit.markedAt != null &&
  shiftInstant(visit.markedAt, KEPT_IN_SIGHT) <= now &&
  shiftInstant(visit.scheduledAt, KEPT_IN_SIGHT) <= now;

const joinFreeSlots = (slots) =>
  slots.reduce((rows, slot) => {
    const last = rows.at(-1);
    const joins = last?.visits.length === 0 && slot.visits.length === 0;
    return joins ? [...rows.slice(0, -1), { ...last, until: slot.startsAt }] : [...rows, slot];
  }, []);

/**
 * A day's slots as the desk lists them: `{rows, earlier}`. A run of free slots is one row, with
 * `until`. Today, the `earlier` visits that are over and done are left out unless `showEarlier`.
 */
export const arrangeDay = ({ date, slots }, now, { filter = "all", showEarlier = false } = {}) => {
  const present = slotHolding(now);
  const tidies = filter === "all" && date === indiaDate(now);
  const isEarlier = (visit) => tidies && isBehindUs(visit, now);
  const isShown = (visit) => DAY_FILTERS[filter](visit) && (showEarlier || !isEarlier(visit));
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
    earlier: slots.flatMap((slot) => slot.visits).filter(isEarlier).length,
  };
};
