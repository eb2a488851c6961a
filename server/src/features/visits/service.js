// What the features above visits use.
import { lastEndedStart } from "#rules/visits/clashes";
import { formatMoment } from "#rules/time";
import { isChangeable } from "#rules/visits/actions";
import { notify, toStaff } from "../notices/notify.js";
import { callOff } from "./booking.js";
import {
  IS_REQUESTED,
  countVisits,
  presentVisit,
  selectAnyVisits,
  selectVisits,
  soonestFirst,
} from "./queries.js";

const LOST_REASON = "The lead was marked lost";

/** Cancels those of a locked lead's visits that can still be cancelled, and tells the desk. */
export const cancelVisitsOfLostLead = async (ctx, lead) => {
  const visits = await soonestFirst(
    selectAnyVisits(ctx.db).where("leadId", "=", lead.id),
  ).execute();
  const cancellable = visits.filter((visit) => isChangeable(visit, ctx.now));
  if (cancellable.length === 0) return;
  for (const visit of cancellable) await callOff(ctx, visit, "cancel", LOST_REASON);

  const cancelled = cancellable.map(
    (visit) => `${visit.projectName} on ${formatMoment(visit.scheduledAt)}`,
  );
  await notify(ctx, toStaff, {
    type: "visit_cancelled",
    targetType: "visit",
    targetId: cancellable[0].id,
    text: `${lead.name} is no longer coming to ${cancelled.join(" or ")}.`,
  });
};

/** The caller's next open visits. One that has ended unmarked gives way to those still ahead. */
export const nextOpenVisits = async (ctx, count) => {
  const open = selectVisits(ctx)
    .where("visits.open", "=", 1)
    .where("visits.scheduledAt", ">", lastEndedStart(ctx.now));
  return (await soonestFirst(open).limit(count).execute()).map(presentVisit);
};

/** Latest first. */
export const visitsOfLead = async (ctx, leadId) => {
  const visits = selectAnyVisits(ctx.db).where("visits.leadId", "=", leadId);
  return (await soonestFirst(visits).execute()).map(presentVisit).reverse();
};

export const countWaitingRequests = ({ db }) => countVisits(db, IS_REQUESTED);
