// Buyers who come with no firm. They have no lead, hold no slot, and only staff see them.
import { endOfIndiaDay, startOfIndiaDay } from "#rules/time";
import { PARTY_SIZE } from "#rules/visits/schemas";
import { lockInReach, findInReach, selectInReach } from "../../access/reach.js";
import { insertRow, updateRow } from "../../db/rows.js";
import { addEntry, admitArrival, lockRecord, undoArrival } from "../claims/record.js";
import { record } from "../events/record.js";
import { refusalOfAction } from "./checks.js";
import { feedbackColumns, feedbackOrBlank } from "./feedback.js";
import { feedbackOf } from "./queries.js";

export const presentDirectVisit = (row) => ({
  id: row.id,
  direct: true,
  projectId: row.projectId,
  name: row.name,
  phone: row.phone,
  attendees: row.attendees,
  status: row.status,
  arrivedAt: row.arrivedAt,
  markedAt: row.markedAt,
  feedback: feedbackOf(row),
  tourEndedAt: row.tourEndedAt ?? null,
});

export const readDirectVisits = async (ctx, projectId, date) => {
  const rows = await selectInReach(ctx, "directVisits")
    .selectAll()
    .where("projectId", "=", projectId)
    .where("arrivedAt", ">=", startOfIndiaDay(date))
    .where("arrivedAt", "<", endOfIndiaDay(date))
    .where("status", "=", "completed")
    .orderBy("arrivedAt")
    .execute();
  return rows.map(presentDirectVisit);
};

export const recordDirectVisit = async (ctx, input) => {
  const { projectId, name, phone, attendees = PARTY_SIZE.least, outcomeNote = null } = input;
  const held = await lockRecord(ctx, { projectId, phone });
  const arrival = admitArrival(ctx, held, { ...input, partnerId: null });
  const visit = await insertRow(ctx.db, "directVisits", {
    ...{ projectId, name, phone, attendees, outcomeNote },
    ...{ status: "completed", arrivedAt: arrival.at, markedAt: ctx.now },
  });
  await addEntry(ctx, { ...arrival, directVisitId: visit.id });
  await record(ctx, "direct_visit.completed", visit);
  return presentDirectVisit(visit);
};

export const lockDirectVisit = (ctx, id) => lockInReach(ctx, "directVisits", id);

const change = async ({ db }, id, columns) =>
  presentDirectVisit(await updateRow(db, "directVisits", id, columns));

export const saveDirectFeedback = async (ctx, id, input) => {
  const visit = await lockDirectVisit(ctx, id);
  const columns = feedbackColumns(ctx, visit, input);
  if (!columns) return presentDirectVisit(visit);
  await record(ctx, "direct_visit.feedback", { ...visit, feedback: feedbackOrBlank(columns) });
  return change(ctx, id, columns);
};

export const undoDirectVisit = async (ctx, id) => {
  const { projectId, phone } = await findInReach(ctx, "directVisits", id);
  const held = await lockRecord(ctx, { projectId, phone });
  const visit = await lockDirectVisit(ctx, id);
  const refusal = refusalOfAction(ctx, "undo", visit);
  if (refusal) throw refusal;
  await undoArrival(ctx, held, { directVisitId: id });
  await record(ctx, "direct_visit.undone", visit);
  return change(ctx, id, { status: "cancelled" });
};
