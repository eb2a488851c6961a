// The slots as one lead's visit form shows them. A `plan` is what GET /visits/planner gives.
import { overlapping, visitInSlot } from "./clashes.js";
import { listDays, nearestFree, slotRefusal } from "./slots.js";

const LEAD_BUSY = { code: "lead_busy", message: "This lead has another visit at that time." };

const leadIsBusy = ({ leadVisits, visit }, startsAt) =>
  visitInSlot(
    startsAt,
    leadVisits.filter((other) => other.id !== visit?.id),
  );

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
export const planRefusal = (plan, startsAt, asked) => {
  if (startsAt === plan.visit?.scheduledAt) return null;
  const refusal =
    slotRefusal(plan.project, startsAt, asked) ?? (leadIsBusy(plan, startsAt) ? LEAD_BUSY : null);
  return refusal && { ...refusal, nearest: nearestFree(planDays(plan, asked), startsAt).sort() };
};
