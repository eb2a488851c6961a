// The slots as one lead's visit form shows them. A `plan` is what GET /visits/planner gives.
import { MINUTE, indiaDate, shiftInstant } from "../time.js";
import { VISIT_LENGTH, overlapping, visitInSlot } from "./clashes.js";
import { listDays, nearestFree, slotProblem } from "./slots.js";

const TRAVEL_TIME = 30 * MINUTE;
const LEAD_BUSY = { code: "lead_busy", message: "This lead has another visit at that time." };

const leadIsBusy = ({ leadVisits, visit }, startsAt) =>
  visitInSlot(
    startsAt,
    leadVisits.filter((other) => other.id !== visit?.id),
  );

/** Staff may move a visit into a full slot, and book a new one only where there is room. */
export const mayOverbook = (plan, isStaff) => isStaff && Boolean(plan.visit);

/** The agent's other visits that would overlap this one, if it were at this time. */
export const planOverlaps = ({ agentVisits, visit }, startsAt, now) =>
  overlapping(startsAt, agentVisits, now).filter(({ id }) => id !== visit?.id);

/** As `listDays`. A visit that is being moved may always stay where it is, as its `current` slot. */
export const planDays = (plan, asked) => {
  const adjust = (slot) => {
    if (slot.startsAt === plan.visit?.scheduledAt) {
      return { ...slot, bookable: false, reason: "current" };
    }
    if (slot.bookable && leadIsBusy(plan, slot.startsAt)) {
      return { ...slot, bookable: false, reason: LEAD_BUSY.code };
    }
    return slot;
  };
  return listDays(plan.project, asked).map((day) => ({ ...day, slots: day.slots.map(adjust) }));
};

/** Why this time cannot be had, with the nearest that can: `{code, message, nearest}` or null. */
export const planProblem = (plan, startsAt, asked) => {
  if (startsAt === plan.visit?.scheduledAt) return null;
  const problem =
    slotProblem(plan.project, startsAt, asked) ?? (leadIsBusy(plan, startsAt) ? LEAD_BUSY : null);
  return problem && { ...problem, nearest: nearestFree(planDays(plan, asked), startsAt).sort() };
};

/** The first slot that day that leaves time for a visit and the road, and suits the agent; or null. */
export const slotAfter = (plan, { scheduledAt }, { now }) => {
  const earliest = shiftInstant(scheduledAt, VISIT_LENGTH + TRAVEL_TIME);
  const [{ slots }] = planDays(plan, { now, from: indiaDate(scheduledAt), days: 1 });
  const later = slots.filter((slot) => slot.bookable && slot.startsAt >= earliest);
  const clear = later.find((slot) => planOverlaps(plan, slot.startsAt, now).length === 0);
  return (clear ?? later[0])?.startsAt ?? null;
};
