// What happened at the gate: check-in, no-show, walk-in, and undoing them.
import { formatTime, indiaDate } from "#rules/time";
import { isChangeable, isOpen } from "#rules/visits/actions";
import { PARTY_SIZE } from "#rules/visits/schemas";
import { slotHolding } from "#rules/visits/slots";
import { lockInReach } from "../../access/reach.js";
import { insertRow } from "../../db/rows.js";
import { conflict } from "../../refusals.js";
import { record } from "../events/record.js";
import { advanceLead, restoreLead } from "../leads/status.js";
import { beginAction, refuseClash, refuseLostLead } from "./checks.js";
import { readLeadVisits, readSite, readVisit } from "./queries.js";
import { changeVisit, insertVisit, lockVisit } from "./store.js";

const RESTORED_BY_UNDO = [
  "status",
  "scheduledAt",
  "attendees",
  "lapsed",
  "cancelReason",
  "outcomeNote",
  "markedAt",
  "undo",
];
const UNDONE_WALK_IN = {
  status: "cancelled",
  cancelReason: "Walk-in recorded by mistake",
  outcomeNote: null,
  markedAt: null,
  undo: null,
};

const stateOf = (visit) => Object.fromEntries(RESTORED_BY_UNDO.map((key) => [key, visit[key]]));

const marking = ({ now }, status, before, leadEventId = null) => ({
  status,
  lapsed: 0,
  cancelReason: null,
  markedAt: now,
  undo: JSON.stringify({ before, leadEventId }),
});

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

const checkingIn = async (ctx, lead, before, { attendees, outcomeNote = null }) => ({
  ...marking(ctx, "completed", before, await markLeadVisited(ctx, lead)),
  attendees: attendees ?? before.attendees ?? PARTY_SIZE.least,
  outcomeNote,
});

const recordArrival = async (ctx, lead, visit) => {
  // A visit that is recorded on a later day took place when it was booked for.
  const isToday = indiaDate(visit.scheduledAt) === indiaDate(ctx.now);
  await insertRow(ctx.db, "arrivals", {
    visitId: visit.id,
    projectId: visit.projectId,
    partnerId: visit.partnerId,
    phone: lead.phone,
    at: isToday ? ctx.now : visit.scheduledAt,
  });
  await record(ctx, "visit.completed", visit);
};

export const completeVisit = async (ctx, id, input) => {
  const { lead, visit } = await beginAction(ctx, "complete", id, input.version);
  const changes = await checkingIn(ctx, lead, stateOf(visit), input);
  const event = { action: "complete", reason: input.outcomeNote };
  await recordArrival(ctx, lead, await changeVisit(ctx, visit, changes, event));
};

export const markNoShow = async (ctx, id, { version }) => {
  const { visit } = await beginAction(ctx, "no-show", id, version);
  const changes = marking(ctx, "no_show", stateOf(visit));
  await record(ctx, "visit.no_show", await changeVisit(ctx, visit, changes, { action: "no-show" }));
};

/** Gives the visit's id. */
export const recordWalkIn = async (ctx, { leadId, projectId, ...input }) => {
  const { now } = ctx;
  const lead = await lockInReach(ctx, "leads", leadId);
  await readSite(ctx, projectId);
  refuseLostLead(lead);

  const here = (await readLeadVisits(ctx, leadId)).filter((visit) => visit.projectId === projectId);
  const repeat = here.find(
    (visit) => visit.status === "completed" && slotHolding(visit.scheduledAt) === slotHolding(now),
  );
  if (repeat) {
    const message = `${lead.name} is already checked in for ${formatTime(repeat.scheduledAt)}.`;
    throw conflict("visit_exists", message, { visitId: repeat.id });
  }

  const expected = here.find((visit) => isOpen(visit, now));
  const before = expected && (await lockVisit(ctx, expected.id)).visit;
  const changes = await checkingIn(ctx, lead, before ? stateOf(before) : UNDONE_WALK_IN, input);
  const event = { action: "walk-in", reason: input.outcomeNote };
  const { id } = before
    ? await changeVisit(ctx, before, { ...changes, scheduledAt: now }, event)
    : await insertVisit(ctx, lead, { ...changes, scheduledAt: now, projectId }, event);
  await recordArrival(ctx, lead, await readVisit(ctx, id));
  return id;
};

const refuseUndoThatBreaksRule = async (ctx, lead, restored) => {
  if (!isOpen(restored, ctx.now)) return;
  if (isChangeable(restored, ctx.now)) refuseLostLead(lead);
  await refuseClash(ctx, lead.id, restored);
};

export const undoOutcome = async (ctx, id, { version }) => {
  const { db, now } = ctx;
  const { lead, visit } = await beginAction(ctx, "undo", id, version);
  const { before, leadEventId } = JSON.parse(visit.undo);
  await refuseUndoThatBreaksRule(ctx, lead, { ...visit, ...before });

  const { visitRules } = await readSite(ctx, visit.projectId);
  const checkRoom = (others) => {
    if (before.scheduledAt <= now || others < visitRules.slotCapacity) return;
    throw conflict("slot_full", "This cannot be undone: the visit's old slot has since filled.");
  };
  await changeVisit(ctx, visit, before, { action: "undo", checkRoom });
  await db.deleteFrom("arrivals").where("visitId", "=", id).execute();

  if (leadEventId) await unmarkLeadVisited(ctx, lead, leadEventId);
  await record(ctx, "visit.undone", await readVisit(ctx, id));
};
