import { OPEN_LEAD_STATUSES, assignProblem } from "#rules/leads";
import { lockInReach, selectInReach } from "../../access/reach.js";
import { lockRow } from "../../db/rows.js";
import { invalid, notFound, refuseFor } from "../../refusals.js";
import { handOver, lockLeads } from "../leads/hand-over.js";
import { lockHolder } from "../leads/holder.js";
import { getMember } from "./queries.js";

/** Gives a member's open leads to another. */
export const reassignLeads = async (ctx, id, { toMemberId }) => {
  await lockRow(ctx.db, "partners", ctx.caller.partnerId);
  await lockInReach(ctx, "members", id);
  const to = await lockHolder(ctx, toMemberId);
  if (to.id === id) throw invalid({ toMemberId: "Choose another active member of your team." });

  const open = ctx.db
    .selectFrom("leads")
    .where("ownerMemberId", "=", id)
    .where("status", "in", OPEN_LEAD_STATUSES);
  const reassigned = await handOver(ctx, await lockLeads(open), to);
  return { ...(await getMember(ctx, id)), reassigned };
};

/** Gives the chosen leads to a member: all of them, or none. */
export const assignLeads = async (ctx, { leadIds, toMemberId }) => {
  await lockRow(ctx.db, "partners", ctx.caller.partnerId);
  const to = await lockHolder(ctx, toMemberId);
  const leads = await lockLeads(selectInReach(ctx, "leads").where("id", "in", leadIds));
  if (leads.length < new Set(leadIds).size) throw notFound("lead");
  for (const lead of leads) refuseFor(assignProblem(lead));
  return { assigned: await handOver(ctx, leads, to) };
};
