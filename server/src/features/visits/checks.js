// Asks the rules, and turns a "no" into the API's refusal.
import { indiaDate } from "#rules/time";
import { actionRefusal } from "#rules/visits/actions";
import { LOST_LEAD, clashRefusal } from "#rules/visits/clashes";
import {
  BOOKING_HORIZON_DAYS,
  listDays,
  nearestFree,
  slotRefusal,
  withWayForward,
} from "#rules/visits/slots";
import { oneOrNotFound, selectInReach } from "../../access/reach.js";
import { conflict, forbidden, invalid } from "../../refusals.js";
import { stale } from "../../stale.js";
import { getVisit } from "./lists.js";
import { readTaken } from "./places.js";
import { readLeadVisits } from "./queries.js";
import { lockVisit } from "./store.js";

export const isStaff = (ctx) => ctx.caller.role === "staff";

/** Locks a visit for an action that the caller may take now. Gives `{lead, visit}`. */
export const beginAction = async (ctx, action, id, version) => {
  await oneOrNotFound(selectInReach(ctx, "visits").select("id"), "visits", id);
  const { lead, visit } = await lockVisit(ctx, id);
  if (version !== undefined && version !== visit.version) {
    const message = "Someone has just changed this visit. Check it, then try again.";
    throw stale(message, await getVisit(ctx, id), ["version"]);
  }
  const refusal = actionRefusal(action, visit, { role: ctx.caller.role, now: ctx.now });
  if (!refusal) return { lead, visit };

  const { code, message } = refusal;
  if (code === "forbidden") throw forbidden("not_allowed", message);
  if (code === "wrong_status") throw conflict(code, message);
  throw invalid({ scheduledAt: message }, { code });
};

export const requireReasonOfStaff = (ctx, reason) => {
  if (isStaff(ctx) && !reason) throw invalid({ reason: "Give the agent a reason." });
};

export const refuseLostLead = (lead) => {
  if (lead.status === "lost") throw conflict(LOST_LEAD.code, LOST_LEAD.message);
};

export const refuseClash = async (ctx, leadId, wanted) => {
  const clash = clashRefusal(wanted, await readLeadVisits(ctx, leadId), ctx.now);
  if (clash) throw conflict(clash.code, clash.message, { visitId: clash.visitId });
};

/** Refuses a slot that breaks a rule, with the nearest free ones. `others` are the parties in it. */
export const refuseSlot = async (ctx, project, startsAt, others = 0) => {
  const { id, visitRules } = project;
  const asked = { now: ctx.now, overbook: isStaff(ctx) };
  const refusal = slotRefusal({ visitRules, taken: { [startsAt]: others } }, startsAt, asked);
  if (!refusal) return;

  const taken = await readTaken(ctx, id, indiaDate(ctx.now), BOOKING_HORIZON_DAYS + 1);
  const nearest = nearestFree(listDays({ visitRules, taken }, asked), startsAt);
  const message = withWayForward(refusal.message, nearest);
  if (refusal.code === "full") throw conflict("slot_full", message, { nearest });
  throw invalid({ scheduledAt: message }, { code: refusal.code, nearest });
};
