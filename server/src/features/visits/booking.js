// Requesting, moving and cancelling a visit.
import { lockInReach } from "../../access/reach.js";
import { readRow } from "../../db/rows.js";
import { record } from "../events/record.js";
import { advanceLead } from "../leads/status.js";
import {
  beginAction,
  isStaff,
  refuseClash,
  refuseLostLead,
  refuseSlot,
  requireReasonOfStaff,
} from "./checks.js";
import { presentVisit, readSite } from "./queries.js";
import { changeVisit, insertVisit } from "./store.js";

export const requestVisit = async (ctx, { leadId, projectId, scheduledAt, attendees, note }) => {
  const { db, caller } = ctx;
  const lead = await lockInReach(ctx, "leads", leadId);
  const project = await readSite(ctx, projectId);
  const wanted = { projectId, scheduledAt, attendees, note: note ?? null, status: "requested" };

  refuseLostLead(lead);
  await refuseSlot(ctx, project, scheduledAt);
  await refuseClash(ctx, leadId, wanted);
  const saved = await insertVisit(ctx, lead, wanted, {
    action: "request",
    checkRoom: (others) => refuseSlot(ctx, project, scheduledAt, others),
  });

  const agent =
    saved.memberId === caller.id ? caller : await readRow(db, "members", saved.memberId);
  const visit = presentVisit({
    ...saved,
    leadName: lead.name,
    leadPhone: lead.phone,
    projectName: project.name,
    projectAddress: project.address,
    deskPhone: project.deskPhone,
    memberName: agent.name,
  });
  await record(ctx, "visit.requested", visit);
  return visit;
};

const changeAttendees = async (ctx, visit, attendees, reason) => {
  if (attendees === visit.attendees) return;
  const changed = await changeVisit(ctx, visit, { attendees }, { action: "attendees", reason });
  await record(ctx, "visit.attendees_changed", { ...changed, reason, previous: visit });
};

export const rescheduleVisit = async (ctx, id, { scheduledAt, reason, version, ...input }) => {
  const { lead, visit } = await beginAction(ctx, "reschedule", id, version);
  const attendees = input.attendees ?? visit.attendees;
  if (scheduledAt === visit.scheduledAt) return changeAttendees(ctx, visit, attendees, reason);

  const project = await readSite(ctx, visit.projectId);
  const changes = { scheduledAt, attendees, status: isStaff(ctx) ? "confirmed" : "requested" };
  requireReasonOfStaff(ctx, reason);
  refuseLostLead(lead);
  await refuseSlot(ctx, project, scheduledAt);
  await refuseClash(ctx, lead.id, { ...visit, ...changes });
  const moved = await changeVisit(ctx, visit, changes, {
    action: "reschedule",
    reason,
    checkRoom: (others) => refuseSlot(ctx, project, scheduledAt, others),
  });
  if (moved.status === "confirmed") await advanceLead(ctx, lead, "visit_scheduled");
  await record(ctx, "visit.rescheduled", { ...moved, reason, previous: visit });
};

export const callOff = (ctx, visit, action, reason = null) =>
  changeVisit(ctx, visit, { status: "cancelled", cancelReason: reason }, { action, reason });

export const cancelVisit = async (ctx, id, { reason, version }) => {
  const { visit } = await beginAction(ctx, "cancel", id, version);
  requireReasonOfStaff(ctx, reason);
  const cancelled = await callOff(ctx, visit, "cancel", reason);
  await record(ctx, "visit.cancelled", { ...cancelled, reason });
};
