// Moving a visit, or changing the size of its party.
import { indiaDate } from "#rules/time";
import { sameTimeOn } from "#rules/visits/slots";
import { conflict } from "../../refusals.js";
import { actOnMany, actOnOne } from "./acts.js";
import {
  askedByOwner,
  isStaff,
  refuseClash,
  refuseLostLead,
  requireReasonOfStaff,
  slotChecker,
} from "./checks.js";
import { CONFIRMATION, confirmByRule } from "./decisions.js";
import { readSite, readVisitsOfLeads } from "./queries.js";

/** Gives a function that decides one move, in the light of those decided before it. */
const prepareMoves = async (ctx, reason, begun) => {
  requireReasonOfStaff(ctx, reason);
  const sites = new Map();
  for (const projectId of new Set(begun.map(({ visit }) => visit.projectId))) {
    const site = await readSite(ctx, projectId);
    sites.set(projectId, {
      ...site,
      refuseSlot: slotChecker(ctx, site, { overbook: isStaff(ctx) }),
    });
  }
  const visitsOf = await readVisitsOfLeads(
    ctx,
    begun.map(({ lead }) => lead.id),
  );

  return async ({ lead, visit }, wanted) => {
    const { visitRules, refuseSlot } = sites.get(visit.projectId);
    const set = { ...wanted, status: isStaff(ctx) ? "confirmed" : "requested" };
    const leadVisits = visitsOf.get(lead.id);
    refuseLostLead(lead);
    await refuseSlot(set.scheduledAt);
    refuseClash(ctx, { ...visit, ...set }, leadVisits);
    Object.assign(
      leadVisits.find(({ id }) => id === visit.id),
      set,
    );
    return {
      set: { ...set, ...askedByOwner(ctx, lead) },
      action: "reschedule",
      reason,
      event: "visit.rescheduled",
      facts: { autoConfirmed: !isStaff(ctx) && visitRules.autoConfirm },
      checkRoom: (others) => refuseSlot(set.scheduledAt, others),
    };
  };
};

// Whatever staff agree to is confirmed, even if the time stays.
const keepingTheTime =
  (ctx, { attendees, reason }) =>
  ({ lead, visit }) => {
    const party = { attendees: attendees ?? visit.attendees };
    if (isStaff(ctx) && visit.status === "requested") {
      refuseLostLead(lead);
      return { ...CONFIRMATION, set: { ...CONFIRMATION.set, ...party }, reason };
    }
    if (party.attendees === visit.attendees) return null;
    return { set: party, action: "attendees", reason, event: "visit.attendees_changed" };
  };

const rescheduling = {
  action: "reschedule",
  prepare: async (ctx, input, begun) => {
    const [{ visit }] = begun;
    if (input.scheduledAt === visit.scheduledAt) return keepingTheTime(ctx, input);
    const move = await prepareMoves(ctx, input.reason, begun);
    const { scheduledAt, attendees = visit.attendees } = input;
    return (one) => move(one, { scheduledAt, attendees });
  },
};

export const rescheduleVisit = async (ctx, id, input) => {
  const done = await actOnOne(rescheduling)(ctx, id, input);
  if (done?.facts?.autoConfirmed) await confirmByRule(ctx, done.lead, done.visit);
};

/** Each keeps its time of day. */
export const moveVisits = actOnMany({
  action: "reschedule",
  prepare: async (ctx, { date, reason }, begun) => {
    const move = await prepareMoves(ctx, reason, begun);
    return (one) => {
      const { scheduledAt } = one.visit;
      if (indiaDate(scheduledAt) === date) throw conflict("same_day", "It is already on that day.");
      return move(one, { scheduledAt: sameTimeOn(date, scheduledAt) });
    };
  },
});
