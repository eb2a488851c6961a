// What is done to a lead and reaches the visits, blocks and bookings that hang from it.
import { REOPENED_STATUS, reopenProblem, statusChangeProblem } from "#rules/leads";
import { lockInReach } from "../../access/reach.js";
import { lockRow } from "../../db/rows.js";
import { refuseFor } from "../../refusals.js";
import { readBlocksOfLead } from "../blocks/queries.js";
import { releaseBlocksOfLead } from "../blocks/service.js";
import { bookingsOfLead } from "../bookings/queries.js";
import { record } from "../events/record.js";
import { handOver } from "../leads/hand-over.js";
import { lockHolder } from "../leads/holder.js";
import { readTimeline } from "../leads/queries.js";
import { getLead } from "../leads/service.js";
import { moveLead } from "../leads/status.js";
import { cancelVisitsOfLostLead, visitsOfLead } from "../visits/service.js";

export const getLeadDetail = async (ctx, id) => {
  const lead = await getLead(ctx, id);
  const [timeline, visits, blocks, bookings] = await Promise.all([
    readTimeline(ctx, id),
    visitsOfLead(ctx, id),
    readBlocksOfLead(ctx, id),
    bookingsOfLead(ctx, id),
  ]);
  return { ...lead, timeline, visits, blocks, bookings };
};

const moveAndTell = async (ctx, lead, status, note) => {
  await moveLead(ctx, lead, status, note);
  await record(ctx, "lead.status_changed", { ...lead, status });
};

export const changeLeadStatus = async (ctx, id, { status, lostReason }) => {
  const lead = await lockInReach(ctx, "leads", id);
  refuseFor(statusChangeProblem(lead.status, status));
  await moveAndTell(ctx, lead, status, status === "lost" ? lostReason : null);
  if (status === "lost") {
    await cancelVisitsOfLostLead(ctx, lead);
    await releaseBlocksOfLead(ctx, id);
  }
  return getLeadDetail(ctx, id);
};

export const reopenLead = async (ctx, id, { toMemberId } = {}) => {
  await lockRow(ctx.db, "partners", ctx.caller.partnerId);
  const to = toMemberId && (await lockHolder(ctx, toMemberId));
  const lead = await lockInReach(ctx, "leads", id);
  refuseFor(reopenProblem(lead.status));
  await moveAndTell(ctx, lead, REOPENED_STATUS, "Reopened");
  if (to) await handOver(ctx, [{ ...lead, status: REOPENED_STATUS }], to);
  return getLeadDetail(ctx, id);
};
