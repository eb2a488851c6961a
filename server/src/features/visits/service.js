// What the features above visits use.
import { lastEndedStart } from "#rules/visits/clashes";
import { isChangeable } from "#rules/visits/actions";
import { atOwnProjects } from "../../access/reach.js";
import { compileOnce } from "../../db/compile-once.js";
import { isOpenVisit, isOutcomeDue, isWaitingRequest } from "../../db/deadlines.js";
import { applyChanges } from "./acts.js";
import { callingOff } from "./decisions.js";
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
  const changes = visits
    .filter((visit) => isChangeable(visit, ctx.now))
    .map((before) => ({
      ...callingOff("cancel", LOST_REASON),
      before,
      facts: { leadLost: true, reason: null },
    }));
  await applyChanges(ctx, changes);
};

const readOpenVisits = compileOnce((ctx, after, count) =>
  soonestFirst(selectVisits(ctx))
    .where(isOpenVisit(ctx.now))
    .where("visits.scheduledAt", ">", after)
    .limit(count),
);

/** The caller's next open visits. One that has ended unmarked gives way to those still ahead. */
export const nextOpenVisits = async (ctx, count) =>
  (await readOpenVisits(ctx, lastEndedStart(ctx.now), count)).map(presentVisit);

/** Latest first. */
export const visitsOfLead = async (ctx, leadId) => {
  const visits = selectAnyVisits(ctx)
    .where("visits.leadId", "=", leadId)
    .where(atOwnProjects(ctx.caller));
  return (await soonestFirst(visits).execute()).map(presentVisit).reverse();
};

export const countWaitingRequests = (ctx) => countVisits(ctx, isWaitingRequest(ctx.now));

export const countOutcomesDue = (ctx) => countVisits(ctx, isOutcomeDue(ctx.now));
