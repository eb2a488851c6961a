// What the features above visits use.
import { lastEndedStart } from "#rules/visits/clashes";
import { isChangeable } from "#rules/visits/actions";
import { isOpenVisit, isWaitingRequest } from "../../db/deadlines.js";
import { record } from "../events/record.js";
import { callOff } from "./booking.js";
import {
  countVisits,
  presentVisit,
  selectAnyVisits,
  selectVisits,
  soonestFirst,
} from "./queries.js";

const LOST_REASON = "The lead was marked lost";

/** Cancels those of a locked lead's visits that can still be cancelled, and tells the desk. */
export const cancelVisitsOfLostLead = async (ctx, lead) => {
  const visits = await soonestFirst(selectAnyVisits(ctx).where("leadId", "=", lead.id)).execute();
  const cancellable = visits.filter((visit) => isChangeable(visit, ctx.now));
  for (const visit of cancellable) {
    const cancelled = await callOff(ctx, visit, "cancel", LOST_REASON);
    await record(ctx, "visit.cancelled", { ...cancelled, leadLost: true });
  }
};

/** The caller's next open visits. One that has ended unmarked gives way to those still ahead. */
export const nextOpenVisits = async (ctx, count) => {
  const open = selectVisits(ctx)
    .where(isOpenVisit(ctx.now))
    .where("visits.scheduledAt", ">", lastEndedStart(ctx.now));
  return (await soonestFirst(open).limit(count).execute()).map(presentVisit);
};

/** Latest first. */
export const visitsOfLead = async (ctx, leadId) => {
  const visits = selectAnyVisits(ctx).where("visits.leadId", "=", leadId);
  return (await soonestFirst(visits).execute()).map(presentVisit).reverse();
};

export const countWaitingRequests = ({ db, now }) => countVisits(db, isWaitingRequest(now));
