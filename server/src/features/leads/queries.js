import { toRupees } from "#rules/money";

export const selectAnyLeads = (db) =>
  db
    .selectFrom("leads")
    .leftJoin("members", "members.id", "leads.ownerMemberId")
    .leftJoin("projects", "projects.id", "leads.projectId")
    .selectAll("leads")
    .select(["members.name as ownerName", "projects.name as projectName"]);

export const presentLead = ({ statusEventId, searchName, clientId, ...lead }) => ({
  ...lead,
  budget: lead.budget === null ? null : toRupees(lead.budget),
});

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
