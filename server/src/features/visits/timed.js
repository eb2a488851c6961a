// What the clock does to a visit.
import { LAPSE_REASON } from "#rules/visits/actions";
import { updateRow } from "../../db/rows.js";
import { record } from "../events/record.js";
import { callOff } from "./booking.js";
import { lockVisit, startTimers } from "./store.js";

export const lapse = (ctx, visit) => callOff(ctx, visit, "lapse", LAPSE_REASON);

export const endVisitDay = async (ctx, { targetId }) => {
  const { visit } = await lockVisit(ctx.db, targetId);
  if (visit.status === "requested") await record(ctx, "visit.lapsed", await lapse(ctx, visit));
  else await updateRow(ctx.db, "visits", visit.id, { open: 0 });
};

// After an outage, reminders that were missed become one, and none comes once the visit is due.
export const remindOfVisit = async (ctx, { targetId }) => {
  const { visit } = await lockVisit(ctx.db, targetId);
  if (ctx.now >= visit.scheduledAt) return;
  await record(ctx, "visit.reminder", visit);
  await startTimers(ctx, visit);
};
