// Receiving a buyer at the gate, and what the desk records after the tour.
import { formatDay, indiaDate, shiftDate, startOfIndiaDay } from "../time.js";
import { isCalledOff, isOpen } from "./actions.js";

const WALK_IN_DAYS_BACK = 7;

export const INTEREST_LABELS = { hot: "Hot", warm: "Warm", cold: "Cold" };

/** What the desk of `projectId` must raise: `which_site`, `cancelled`, `later_day`, `when` or null. */
export const checkInQuestion = (visit, { projectId, now }) => {
  if (projectId && projectId !== visit.projectId) return "which_site";
  if (isCalledOff(visit)) return "cancelled";
  const [date, today] = [indiaDate(visit.scheduledAt), indiaDate(now)];
  if (date === today) return null;
  return date > today ? "later_day" : "when";
};

/** Why the buyer of this visit, or of a walk-in without one, cannot have come then; or null. */
export const arrivalTimeProblem = (arrivedAt, { now, visit }) => {
  if (arrivedAt > now) return "That time is still to come. Give the time that the buyer came.";
  const earliest = visit
    ? indiaDate(visit.createdAt)
    : shiftDate(indiaDate(now), -WALK_IN_DAYS_BACK);
  if (arrivedAt >= startOfIndiaDay(earliest)) return null;
  return visit
    ? `This visit was booked on ${formatDay(earliest)}, so the buyer cannot have come before.`
    : `A walk-in can be entered up to ${WALK_IN_DAYS_BACK} days late.`;
};

export const isEnteredLate = ({ arrivedAt, markedAt }) => arrivedAt < markedAt;

/** Came today, and the desk has yet to record how the tour went. */
export const isOnSite = (visit, now) =>
  visit.status === "completed" &&
  Boolean(visit.arrivedAt) &&
  !visit.tourEndedAt &&
  indiaDate(visit.arrivedAt) === indiaDate(now);

/** Which of a lead's visits to the project a walk-in turns out to be, if any. */
export const visitForWalkIn = (visits, arrivedAt, now) => {
  const onItsDay = (instant) => indiaDate(instant) === indiaDate(arrivedAt);
  const thatDay = visits.filter((visit) => onItsDay(visit.scheduledAt));
  return (
    thatDay.find((visit) => visit.status === "confirmed" || visit.status === "requested") ??
    thatDay.find((visit) => visit.status === "no_show") ??
    visits.find((visit) => onItsDay(now) && isOpen(visit, now))
  );
};

/** `Hot. Wants a high floor. Shown round by Meera.` */
export const describeFeedback = ({ interest, note, host }) =>
  [interest && INTEREST_LABELS[interest], note, host && `Shown round by ${host}`]
    .filter(Boolean)
    .map((part) => (/[.!?]$/.test(part) ? part : `${part}.`))
    .join(" ");
