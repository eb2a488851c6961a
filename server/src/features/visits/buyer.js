// The lead that staff mean, when they act for a firm.
import { lockInReach } from "../../access/reach.js";
import { firmStatusAt } from "../../db/deadlines.js";
import { conflict } from "../../refusals.js";
import { record } from "../events/record.js";
import { findLeadWithPhone } from "../leads/queries.js";
import { insertLead } from "../leads/service.js";

/** Refuses a firm whose status is none of these. Gives `{ownerId}`. */
export const requireFirm = async ({ db, now }, partnerId, statuses) => {
  const firm = await db
    .selectFrom("partners")
    .innerJoin("members", "members.partnerId", "partners.id")
    .select(["firmName", firmStatusAt(now).as("status"), "members.id as ownerId"])
    .where("partners.id", "=", partnerId)
    .where("members.role", "=", "owner")
    .executeTakeFirstOrThrow();
  if (statuses.includes(firm.status)) return firm;
  throw conflict(
    "firm_not_approved",
    `${firm.firmName} is ${firm.status}, so it cannot bring a buyer.`,
  );
};

/** Any firm's buyer may turn to a desk's project, whichever one their lead was entered for. */
export const forAnyBuyer = (ctx) => ({
  ...ctx,
  caller: { ...ctx.caller, projectIds: null, confinedTo: null },
});

/** Locks the lead. A buyer whom the firm has not entered becomes its owner's lead. */
export const lockBuyer = async (
  ctx,
  { leadId, name, phone, partnerId, projectId },
  firmStatuses,
) => {
  if (leadId) return lockInReach(forAnyBuyer(ctx), "leads", leadId);
  await lockInReach(ctx, "partners", partnerId);
  const existing = await findLeadWithPhone(ctx.db, partnerId, phone);
  if (existing) return lockInReach(forAnyBuyer(ctx), "leads", existing.id);

  const { ownerId } = await requireFirm(ctx, partnerId, firmStatuses);
  const lead = await insertLead(ctx, { name, phone, projectId, partnerId, ownerMemberId: ownerId });
  await record(ctx, "lead.added_by_desk", lead);
  return lead;
};
