import { sql } from "kysely";
import { toRupees } from "#rules/money";
import { may } from "#rules/permissions";
import { visitStatusAt } from "../../db/deadlines.js";
import { selectFirmLeads } from "./duplicates.js";

// A status never goes back by itself, so Visit scheduled can outlast its visit.
const lacksVisit = (now) => sql`case when leads.status <> 'visit_scheduled' or exists (
  select 1 from visits where visits."leadId" = leads.id
    and ${visitStatusAt(now)} in ('requested', 'confirmed')) then 0 else 1 end`;

export const selectAnyLeads = ({ db, now }) =>
  db
    .selectFrom("leads")
    .leftJoin("members", "members.id", "leads.ownerMemberId")
    .leftJoin("projects", "projects.id", "leads.projectId")
    .selectAll("leads")
    .select([
      "members.name as ownerName",
      "members.active as ownerIsActive",
      "projects.name as projectName",
    ])
    .select(lacksVisit(now).as("lacksVisit"));

export const presentLead = ({ statusEventId, searchName, clientId, addedForId, ...lead }) => ({
  ...lead,
  lacksVisit: lead.lacksVisit === 1,
  ownerIsActive: lead.ownerIsActive === 1,
  budget: lead.budget === null ? null : toRupees(lead.budget),
});

const findFirmLead = (db, partnerId, column, value) =>
  selectFirmLeads(db, partnerId).where(`leads.${column}`, "=", value).executeTakeFirst();

export const findLeadWithPhone = (db, partnerId, phone) =>
  findFirmLead(db, partnerId, "phone", phone);

export const findLeadWithClientId = (db, partnerId, clientId) =>
  findFirmLead(db, partnerId, "clientId", clientId);

/** The note on entering or leaving Booked tells of the booking, which a desk may not see. */
export const readTimeline = async ({ db, caller }, leadId) => {
  const events = await db
    .selectFrom("leadEvents")
    .leftJoin("members", "members.id", "leadEvents.byMemberId")
    .select(["leadEvents.id", "fromStatus", "status", "note", "at", "members.name as byName"])
    .where("leadId", "=", leadId)
    .orderBy("leadEvents.id")
    .execute();
  if (may(caller, "seeBookings")) return events;
  return events.map((event) =>
    [event.fromStatus, event.status].includes("booked") ? { ...event, note: null } : event,
  );
};
