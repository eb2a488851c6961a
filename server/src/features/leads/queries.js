import { toRupees } from "#rules/money";
import { phoneDigitsIn } from "#rules/phone";
import { foldForSearch } from "#rules/text";
import { selectInReach } from "../../access/reach.js";
import { contains } from "../../db/rows.js";

export const selectLeads = (ctx) =>
  selectInReach(ctx, "leads")
    .innerJoin("members", "members.id", "leads.ownerMemberId")
    .leftJoin("projects", "projects.id", "leads.projectId")
    .selectAll("leads")
    .select(["members.name as ownerName", "projects.name as projectName"]);

export const presentLead = ({ statusEventId, searchName, clientId, ...lead }) => ({
  ...lead,
  budget: lead.budget === null ? null : toRupees(lead.budget),
});

/** A condition on `leads`: part of the phone when the search is digits, else part of the name. */
export const leadMatches = (search) => {
  const digits = phoneDigitsIn(search);
  return digits
    ? contains("leads.phone", digits)
    : contains("leads.searchName", foldForSearch(search));
};

const findFirmLead = (db, partnerId, column, value) =>
  db
    .selectFrom("leads")
    .innerJoin("members", "members.id", "leads.ownerMemberId")
    .select(["leads.id", "leads.name", "members.name as ownerName"])
    .where(`leads.${column}`, "=", value)
    .where("leads.partnerId", "=", partnerId)
    .executeTakeFirst();

export const findLeadWithPhone = (db, partnerId, phone) =>
  findFirmLead(db, partnerId, "phone", phone);

export const findLeadWithClientId = (db, partnerId, clientId) =>
  findFirmLead(db, partnerId, "clientId", clientId);

export const readTimeline = (db, leadId) =>
  db
    .selectFrom("leadEvents")
    .leftJoin("members", "members.id", "leadEvents.byMemberId")
    .select(["leadEvents.id", "fromStatus", "status", "note", "at", "members.name as byName"])
    .where("leadId", "=", leadId)
    .orderBy("leadEvents.id")
    .execute();
