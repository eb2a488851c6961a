// What happened at the gate: check-in, walk-in, and undoing them or a no-show.
import { indiaDate } from "#rules/time";
import { isChangeable, isOpen } from "#rules/visits/actions";
import { arrivalTimeProblem, visitForWalkIn } from "#rules/visits/arrivals";
import { PARTY_SIZE } from "#rules/visits/schemas";
import { rulesOn } from "#rules/visits/slots";
import { conflict, invalid } from "../../refusals.js";
import { addEntry, admitArrival, alreadyHere, lockRecord, undoArrival } from "../claims/record.js";
import { record } from "../events/record.js";
import { advanceLead, restoreLead } from "../leads/status.js";
import { beginAction } from "./acts.js";
import { lockBuyer } from "./buyer.js";
import { refuseClash, refuseLostLead } from "./checks.js";
import { marking } from "./decisions.js";
import { recordDirectVisit } from "./direct.js";
import { getVisit } from "./lists.js";
import { readLeadVisits, readSite, readVisit } from "./queries.js";
import { NOT_ARRIVED, changeVisit, insertVisit, lockVisit } from "./store.js";

// A suspended firm's buyer is at the gate all the same, and the desk is shown a flag.
const MAY_WALK_IN = ["approved", "suspended"];
const UNDONE_WALK_IN = {
  status: "cancelled",
  lapsed: 0,
  cancelReason: "Walk-in recorded by mistake",
};

/** Whether one of the lead's check-ins is what its present status rests on. */
const restsOnCheckIn = async (db, lead) => {
  const checkIns = await db
    .selectFrom("visits")
    .select("undo")
    .where("leadId", "=", lead.id)
    .where("undo", "is not", null)
    .execute();
  return checkIns.some(({ undo }) => JSON.parse(undo).leadEventId === lead.statusEventId);
};

// Check-ins share the event that made the lead visited, so it goes back with the last one undone.
const markLeadVisited = async (ctx, lead) =>
  (await advanceLead(ctx, lead, "visited")) ??
  ((await restsOnCheckIn(ctx.db, lead)) ? lead.statusEventId : null);

const unmarkLeadVisited = async (ctx, lead, leadEventId) => {
  if (await restsOnCheckIn(ctx.db, lead)) return;
  const restored = await restoreLead(ctx, lead, leadEventId, "Check-in undone");
  if (!restored) return;
  const visits = await readLeadVisits(ctx, lead.id);
  if (visits.some((visit) => visit.status === "confirmed" && isOpen(visit, ctx.now))) {
    await advanceLead(ctx, restored, "visit_scheduled");
  }
};

const refuseArrivalTime = ({ now }, { arrivedAt }, visit) => {
  const message = arrivedAt && arrivalTimeProblem(arrivedAt, { now, visit });
  if (message) throw invalid({ arrivedAt: message });
};

/** Gives the arrival's entry. The lead's own visits are asked too, since its phone can be edited. */
const admit = async (ctx, lead, { projectId, arrivedAt, reason }) => {
  const { name, phone, partnerId } = lead;
  const held = await lockRecord(ctx, { projectId, phone });
  const arrival = admitArrival(ctx, held, { name, partnerId, arrivedAt, reason });
  const came = await ctx.db
    .selectFrom("visits")
    .select(["id as visitId", "projectId", "arrivedAt as at"])
    .where("leadId", "=", lead.id)
    .execute();
  const repeated = came.find(
    (one) => one.at && one.projectId === projectId && indiaDate(one.at) === indiaDate(arrival.at),
  );
  if (repeated) throw alreadyHere(name, repeated);
  return arrival;
};

const checkingIn = async (
  ctx,
  lead,
  before,
  { arrival, scheduledAt, attendees, outcomeNote = null },
) => {
  const outcome = {
    ...{ status: "completed", scheduledAt, outcomeNote },
    ...{ arrivedAt: arrival.at, arrivalPhone: arrival.phone },
    attendees: attendees ?? before.attendees,
  };
  return marking(ctx, before, outcome, await markLeadVisited(ctx, lead));
};

const recordArrival = async (ctx, arrival, visit) => {
  await addEntry(ctx, { ...arrival, visitId: visit.id });
  await record(ctx, "visit.completed", visit);
};

export const completeVisit = async (ctx, id, input) => {
  const { lead, visit: before } = await beginAction(ctx, "complete", id, input.version);
  refuseArrivalTime(ctx, input, before);
  const arrival = await admit(ctx, lead, { ...input, projectId: before.projectId });
  // A visit belongs to the day on which the buyer came.
  const isOnItsDay = indiaDate(arrival.at) === indiaDate(before.scheduledAt);
  const scheduledAt = isOnItsDay ? before.scheduledAt : arrival.at;
  const set = await checkingIn(ctx, lead, before, { ...input, arrival, scheduledAt });
  const change = { before, set, action: "complete", reason: input.outcomeNote };
  await recordArrival(ctx, arrival, await changeVisit(ctx, change));
};

const walkInWithFirm = async (ctx, input) => {
  const { projectId, attendees = PARTY_SIZE.least } = input;
  const lead = await lockBuyer(ctx, input, MAY_WALK_IN);
  refuseLostLead(lead);
  const arrival = await admit(ctx, lead, input);
  const scheduledAt = arrival.at;

  const here = (await readLeadVisits(ctx, lead.id)).filter((one) => one.projectId === projectId);
  const expected = visitForWalkIn(here, arrival.at, ctx.now);
  const before = expected
    ? (await lockVisit(ctx, expected.id)).visit
    : { ...UNDONE_WALK_IN, scheduledAt, attendees };
  const set = await checkingIn(ctx, lead, before, { ...input, arrival, scheduledAt });
  const event = { action: "walk-in", reason: input.outcomeNote };
  const { id } = expected
    ? await changeVisit(ctx, { before, set, ...event })
    : await insertVisit(ctx, lead, { ...set, projectId }, event);
  await recordArrival(ctx, arrival, await readVisit(ctx, id));
  return getVisit(ctx, id);
};

/** Gives the visit, or the direct visit. */
export const recordWalkIn = (ctx, input) => {
  refuseArrivalTime(ctx, input);
  return input.direct ? recordDirectVisit(ctx, input) : walkInWithFirm(ctx, input);
};

const refuseUndoThatBreaksRule = async (ctx, lead, restored) => {
  if (!isOpen(restored, ctx.now)) return;
  if (isChangeable(restored, ctx.now)) refuseLostLead(lead);
  refuseClash(ctx, restored, await readLeadVisits(ctx, lead.id));
};

export const undoOutcome = async (ctx, id, { version }) => {
  const { lead, visit } = await beginAction(ctx, "undo", id, version);
  const { projectId, arrivalPhone: phone } = visit;
  const { before, leadEventId } = JSON.parse(visit.undo);
  const set = { ...NOT_ARRIVED, ...before };
  const restored = { ...visit, ...set };
  await refuseUndoThatBreaksRule(ctx, lead, restored);
  if (phone) await undoArrival(ctx, await lockRecord(ctx, { projectId, phone }), { visitId: id });

  const { visitRules } = await readSite(ctx, projectId);
  const { slotCapacity } = rulesOn(visitRules, indiaDate(restored.scheduledAt));
  const checkRoom = (others) => {
    if (restored.scheduledAt <= ctx.now || others < slotCapacity) return;
    throw conflict("slot_full", "This cannot be undone: the visit's old slot has since filled.");
  };
  await changeVisit(ctx, { before: visit, set, action: "undo", checkRoom });

  if (leadEventId) await unmarkLeadVisited(ctx, lead, leadEventId);
  await record(ctx, "visit.undone", await readVisit(ctx, id));
};
