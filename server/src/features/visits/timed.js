// What the clock tells people of a visit. Any change to a visit clears its timers.
import { quietUntil, reminderHoldsUntil } from "#rules/visits/pass";
import { record } from "../events/record.js";
import { setTimers } from "../timers/service.js";
import { readAnyVisit } from "./queries.js";
import { startTimers } from "./store.js";

export const endVisitDay = async (ctx, { targetId }) =>
  record(ctx, "visit.lapsed", await readAnyVisit(ctx, targetId));

// After an outage, reminders that were missed become one, and none comes once the visit is due.
export const remindOfVisit = async (ctx, { targetId }) => {
  const visit = await readAnyVisit(ctx, targetId);
  if (ctx.now >= visit.scheduledAt) return;
  await record(ctx, "visit.reminder", visit);
  await startTimers(ctx, visit);
  const morning = quietUntil(ctx.now);
  if (morning && morning < reminderHoldsUntil(visit, ctx.now)) {
    await setTimers(ctx, visit.id, { buyerReminder: morning });
  }
};

/** The buyer's share of a reminder that fell in the quiet hours. */
export const remindBuyer = async (ctx, { targetId }) =>
  record(ctx, "visit.reminder", { ...(await readAnyVisit(ctx, targetId)), onlyForBuyer: true });
