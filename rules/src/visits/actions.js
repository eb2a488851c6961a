// What a person may do to a visit now, and why not.
import {
  DAY,
  HOUR,
  endOfIndiaDay,
  formatDay,
  formatMoment,
  formatTime,
  indiaDate,
  shiftInstant,
} from "../time.js";

export const VISIT_STATUSES = ["requested", "confirmed", "completed", "cancelled", "no_show"];
export const AWAITED_STATUSES = ["requested", "confirmed"];
const CHANGE_CUT_OFF = HOUR;
const UNDO_WINDOW = DAY;
const REMINDER_OFFSETS = [24 * HOUR, 2 * HOUR];
export const LAPSE_REASON = "Not confirmed in time";

export const dayEndOf = (visit) => endOfIndiaDay(indiaDate(visit.scheduledAt));

/** Open visits are Upcoming, and all others Past. */
export const isOpen = (visit, now) =>
  AWAITED_STATUSES.includes(visit.status) && now < dayEndOf(visit);

/** The last instant at which a partner can move or cancel the visit. */
export const changeDeadline = (visit) => shiftInstant(visit.scheduledAt, -CHANGE_CUT_OFF);

/** Cancelled by someone, and not merely left to lapse. */
export const isCalledOff = (visit) => visit.status === "cancelled" && !visit.lapsed;

export const isChangeable = (visit, now) => isOpen(visit, now) && now <= changeDeadline(visit);

/** The first reminder of a visit that falls after this instant, or null. */
export const nextReminder = (visit, after) =>
  REMINDER_OFFSETS.map((lead) => shiftInstant(visit.scheduledAt, -lead)).find(
    (moment) => moment > after,
  ) ?? null;

const STATES = {
  requested: "This visit is not confirmed yet.",
  confirmed: "This visit is already confirmed.",
  completed: "This visit has already taken place.",
  cancelled: "This visit was cancelled.",
  no_show: "This visit was marked as a no-show.",
};

const wrongState = (visit, message = STATES[visit.status]) => ({ code: "wrong_status", message });

const unlessOpen = (visit, now) => {
  if (isOpen(visit, now)) return null;
  return AWAITED_STATUSES.includes(visit.status)
    ? wrongState(visit, "This visit's day has ended.")
    : wrongState(visit);
};

const unlessWaiting = (visit, now) =>
  visit.status === "requested" ? unlessOpen(visit, now) : wrongState(visit);

// The site may have been shut that day, which is no fault of the buyer's.
const unlessAwaited = (visit, now) =>
  visit.status === "confirmed" ? null : unlessOpen(visit, now);

const unlessChangeable = (visit, now) => {
  if (isChangeable(visit, now)) return null;
  const wayForward = visit.deskPhone
    ? "Call the site desk."
    : "Give the site desk a heads-up instead.";
  return (
    unlessOpen(visit, now) ?? {
      code: "too_late",
      message: `Changes closed at ${formatTime(changeDeadline(visit))}, ${CHANGE_CUT_OFF / HOUR} hour before the visit. ${wayForward}`,
    }
  );
};

const unlessCompletable = (visit, now) => {
  if (visit.status === "completed" || isCalledOff(visit)) return wrongState(visit);
  const date = indiaDate(visit.scheduledAt);
  if (indiaDate(now) >= date) return null;
  return {
    code: "too_early",
    message: `This visit is on ${formatDay(date)}. If the buyer is here now, record a walk-in.`,
  };
};

const unlessMissed = (visit, now) => {
  if (visit.status !== "confirmed") return wrongState(visit);
  if (now > visit.scheduledAt) return null;
  return {
    code: "too_early",
    message: `A no-show can be marked after the visit starts, on ${formatMoment(visit.scheduledAt)}.`,
  };
};

const unlessUndoable = (visit, now) => {
  if (visit.status !== "completed" && visit.status !== "no_show") {
    return wrongState(visit, "Only a check-in or a no-show can be undone.");
  }
  if (now <= shiftInstant(visit.markedAt, UNDO_WINDOW)) return null;
  return { code: "too_late", message: `This can be undone only for ${UNDO_WINDOW / HOUR} hours.` };
};

const PARTNER_ACTIONS = { reschedule: unlessChangeable, cancel: unlessChangeable };
const STAFF_ACTIONS = {
  confirm: unlessWaiting,
  reject: unlessWaiting,
  reschedule: unlessOpen,
  cancel: unlessAwaited,
  complete: unlessCompletable,
  "no-show": unlessMissed,
  undo: unlessUndoable,
};
const actionsOf = (role) => (role === "staff" ? STAFF_ACTIONS : PARTNER_ACTIONS);

/** Why this role cannot take this action now: `{code, message}` or null. */
export const actionProblem = (action, visit, { role, now }) => {
  const check = actionsOf(role)[action];
  return check
    ? check(visit, now)
    : { code: "forbidden", message: "Only the site desk does that." };
};

/** The actions that this role can take now, named as their routes are. */
export const allowedActions = (visit, { role, now }) =>
  Object.keys(actionsOf(role)).filter((action) => !actionProblem(action, visit, { role, now }));

/** The buyer never came. */
export const fellThrough = (visit) => visit.status === "cancelled" || visit.status === "no_show";

/** What an agent most likely wants next: `reschedule`, `book-again`, `call-desk` or null. */
export const agentNextStep = (visit, now) => {
  if (isChangeable(visit, now)) return "reschedule";
  if (fellThrough(visit)) return "book-again";
  return isOpen(visit, now) && visit.deskPhone ? "call-desk" : null;
};
