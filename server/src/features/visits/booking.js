// Booking a visit: a firm's request, or the desk's own entry for a firm that phones.
import { readRow } from "../../db/rows.js";
import { invalid } from "../../refusals.js";
import { record } from "../events/record.js";
import { advanceLead } from "../leads/status.js";
import { lockBuyer, requireFirm } from "./buyer.js";
import { askedByOwner, isStaff, refuseClash, refuseLostLead, slotChecker } from "./checks.js";
import { confirmByRule } from "./decisions.js";
import { presentVisit, readLeadVisits, readSite } from "./queries.js";
import { insertVisit } from "./store.js";

const MAY_BOOK = ["approved"];

const book = async (ctx, lead, input, { status, action }) => {
  const { db, caller } = ctx;
  const { projectId, scheduledAt, attendees, note = null } = input;
  const site = await readSite(ctx, projectId);
  const refuseSlot = slotChecker(ctx, site, { overbook: false });
  const wanted = { projectId, scheduledAt, attendees, note, status, ...askedByOwner(ctx, lead) };

  refuseLostLead(lead);
  await refuseSlot(scheduledAt);
  refuseClash(ctx, wanted, await readLeadVisits(ctx, lead.id));
  const saved = await insertVisit(ctx, lead, wanted, {
    action,
    checkRoom: (others) => refuseSlot(scheduledAt, others),
  });

  const agent =
    saved.memberId === caller.id ? caller : await readRow(db, "members", saved.memberId);
  const visit = {
    leadName: lead.name,
    leadPhone: lead.phone,
    projectName: site.name,
    projectCity: site.city,
    projectAddress: site.address,
    deskPhone: site.deskPhone,
    memberName: agent.name,
    ...saved,
  };
  return { site, visit };
};

const bookForFirm = async (ctx, input) => {
  const lead = await lockBuyer(ctx, input, MAY_BOOK);
  await requireFirm(ctx, lead.partnerId, MAY_BOOK);
  const { visit } = await book(ctx, lead, input, { status: "confirmed", action: "book" });
  await advanceLead(ctx, lead, "visit_scheduled");
  await record(ctx, "visit.confirmed", { ...visit, bookedByDesk: true });
  return visit;
};

const request = async (ctx, input) => {
  if (!input.leadId) throw invalid({ leadId: "Choose a lead." });
  const lead = await lockBuyer(ctx, input);
  const { site, visit } = await book(ctx, lead, input, { status: "requested", action: "request" });
  const { autoConfirm } = site.visitRules;
  await record(ctx, "visit.requested", { autoConfirmed: autoConfirm, ...visit });
  return autoConfirm ? confirmByRule(ctx, lead, visit) : visit;
};

export const requestVisit = async (ctx, input) =>
  presentVisit(await (isStaff(ctx) ? bookForFirm : request)(ctx, input));
