// How a visit sits with the other visits of its lead, and of its agent.
import { HOUR, formatMoment, millisecondsBetween, shiftInstant } from "../time.js";
import { isChangeable, isOpen } from "./actions.js";

/** How long a visit is taken to last, in a calendar and when looking for overlaps. */
export const VISIT_LENGTH = HOUR;

/** A visit that started at or before this instant has ended, whether or not the desk marked it. */
export const lastEndedStart = (now) => shiftInstant(now, -VISIT_LENGTH);

export const LOST_LEAD = {
  code: "lead_lost",
  message: "This lead is marked lost. Reopen it to book a visit.",
};

/** The lead's visit to this project that should be moved instead of booking another. */
export const movableVisitTo = (projectId, leadVisits, now) =>
  leadVisits.find((visit) => visit.projectId === projectId && isChangeable(visit, now));

export const visitInSlot = (startsAt, leadVisits) =>
  leadVisits.find((visit) => visit.scheduledAt === startsAt && visit.status !== "cancelled");

/**
 * Why the lead cannot have this visit beside its others: `{code, message, visitId}` or null.
 * A visit never clashes with itself.
 */
export const clashProblem = (wanted, leadVisits, now) => {
  const others = leadVisits.filter((visit) => visit.id !== wanted.id);
  const problem = (visit, message) => ({ code: "visit_exists", message, visitId: visit.id });

  const movable = isChangeable(wanted, now) && movableVisitTo(wanted.projectId, others, now);
  if (movable) {
    const when = formatMoment(movable.scheduledAt);
    return problem(movable, `This lead already has a visit here on ${when}. Reschedule that one.`);
  }
  const sameSlot = visitInSlot(wanted.scheduledAt, others);
  return sameSlot
    ? problem(sameSlot, "This lead already has another visit at that time. Choose another slot.")
    : null;
};

/** The agent's open visits that would overlap one at this time. They warn, and never refuse. */
export const overlapping = (startsAt, agentVisits, now) =>
  agentVisits.filter(
    (visit) =>
      Math.abs(millisecondsBetween(startsAt, visit.scheduledAt)) < VISIT_LENGTH &&
      isOpen(visit, now),
  );
