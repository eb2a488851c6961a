// Asks the rules, and turns a "no" into the API's refusal.
import { indiaDate } from "#rules/time";
import { actionProblem } from "#rules/visits/actions";
import { LOST_LEAD, clashProblem } from "#rules/visits/clashes";
import {
  BOOKING_HORIZON_DAYS,
  listDays,
  nearestFree,
  slotProblem,
  withWayForward,
} from "#rules/visits/slots";
import { conflict, forbidden, invalid } from "../../refusals.js";
import { readTaken } from "./places.js";

export const isStaff = (ctx) => ctx.caller.role === "staff";

/** Why the caller may not take this action on a visit now, or null. */
export const refusalOfAction = ({ caller, now }, action, visit) => {
  const problem = actionProblem(action, visit, { role: caller.role, now });
  if (!problem) return null;
  const { code, message } = problem;
  if (code === "forbidden") return forbidden("not_allowed", message);
  if (code === "wrong_status") return conflict(code, message);
  return invalid({ scheduledAt: message }, { code });
};

/** An owner who asks on behalf of the lead's member hears the desk's answer too. */
export const askedByOwner = ({ caller }, lead) =>
  caller.role === "owner" && caller.id !== lead.ownerMemberId && { askedByOwner: 1 };

export const requireReasonOfStaff = (ctx, reason) => {
  if (isStaff(ctx) && !reason) throw invalid({ reason: "Give the agent a reason." });
};

export const refuseLostLead = (lead) => {
  if (lead.status === "lost") throw conflict(LOST_LEAD.code, LOST_LEAD.message);
};

export const refuseClash = ({ now }, wanted, leadVisits) => {
  const clash = clashProblem(wanted, leadVisits, now);
  if (clash) throw conflict(clash.code, clash.message, { visitId: clash.visitId });
};

/**
 * Gives `refuseSlot(startsAt, others)`, which refuses a slot that breaks a rule, with the nearest
 * free ones. `others` are the parties in it.
 */
export const slotChecker = (ctx, { id, visitRules }, { overbook }) => {
  const asked = { now: ctx.now, overbook };
  let days;
  const readDays = async () => {
    const taken = await readTaken(ctx, id, indiaDate(ctx.now), BOOKING_HORIZON_DAYS + 1);
    return listDays({ visitRules, taken }, asked);
  };
  return async (startsAt, others = 0) => {
    const problem = slotProblem({ visitRules, taken: { [startsAt]: others } }, startsAt, asked);
    if (!problem) return;
    days ??= await readDays();
    const nearest = nearestFree(days, startsAt);
    const message = withWayForward(problem.message, nearest);
    if (problem.code === "full") throw conflict("slot_full", message, { nearest });
    throw invalid({ scheduledAt: message }, { code: problem.code, nearest });
  };
};
