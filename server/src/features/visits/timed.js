// What the clock tells people of a visit. Any change to a visit clears its timers.
import { oneOrNotFound } from "../../access/reach.js";
import { record } from "../events/record.js";
import { selectAnyVisits } from "./queries.js";
import { startTimers } from "./store.js";

const readAnyVisit = (ctx, id) => oneOrNotFound(selectAnyVisits(ctx), "visits", id);

export const endVisitDay = async (ctx, { targetId }) =>
  record(ctx, "visit.lapsed", await readAnyVisit(ctx, targetId));

// After an outage, reminders that were missed become one, and none comes once the visit is due.
export const remindOfVisit = async (ctx, { targetId }) => {
  const visit = await readAnyVisit(ctx, targetId);
  if (ctx.now >= visit.scheduledAt) return;
  await record(ctx, "visit.reminder", visit);
  await startTimers(ctx, visit);
};
