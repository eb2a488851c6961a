// All that is known of one buyer at one project, in order.
import { claimsIn, presentClaim } from "#rules/visits/claims";
import { isAmong, unindexed } from "../../db/rows.js";
import { readSite } from "../visits/queries.js";
import { selectEntries } from "./record.js";

const NO_DETAILS = {
  ...{ partnerId: null, firmName: null, buyerName: null, byName: null, reason: null },
  ...{ visitId: null, bookingId: null, scheduledAt: null, unitLabel: null },
  ...{ fromPhone: null, toPhone: null, isFirst: false, isUndone: false },
};

// The record's own entries say more of a check-in than the visit's history does.
const KIND_OF_ACTION = {
  request: "request",
  book: "request",
  reschedule: "reschedule",
  reject: "cancellation",
  cancel: "cancellation",
  "no-show": "no_show",
};

const readOwnEntries = (db, { projectId, phone }) =>
  selectEntries(db, [phone])
    .leftJoin("members", "members.id", "claimEntries.byMemberId")
    .leftJoin("visits", "visits.id", "claimEntries.visitId")
    .leftJoin("leads", "leads.id", "visits.leadId")
    .leftJoin("directVisits", "directVisits.id", "claimEntries.directVisitId")
    .select(["members.name as byName", "visits.leadId"])
    .select((eb) => eb.fn.coalesce("leads.name", "directVisits.name").as("buyerName"))
    .where("claimEntries.projectId", "=", projectId)
    .execute();

/** Also those that have another phone now, but once had this one. */
const findLeadIds = async (db, phone, entries) => {
  const rows = await db
    .selectFrom("leads")
    .select("id")
    .where("phone", "=", phone)
    .union(db.selectFrom("phoneChanges").select("leadId as id").where("fromPhone", "=", phone))
    .execute();
  return [...rows.map(({ id }) => id), ...entries.flatMap(({ leadId }) => leadId ?? [])];
};

const selectOfLeads = (db, leadIds) =>
  db
    .selectFrom("leads")
    .innerJoin("partners", "partners.id", "leads.partnerId")
    .select(["leads.partnerId", "partners.firmName", "leads.name as buyerName"])
    .where(isAmong("leads.id", leadIds));

const readLeads = async (leads) => {
  const rows = await leads
    .innerJoin("leadEvents", "leadEvents.leadId", "leads.id")
    .leftJoin("members", "members.id", "leadEvents.byMemberId")
    .select(["leads.createdAt as at", "members.name as byName"])
    .where("leadEvents.fromStatus", "is", null)
    .orderBy("leads.id")
    .execute();
  return rows.map((row) => ({ kind: "lead", ...row }));
};

const readPhoneChanges = async (leads) => {
  const rows = await leads
    .innerJoin("phoneChanges", "phoneChanges.leadId", "leads.id")
    .leftJoin("members", "members.id", "phoneChanges.byMemberId")
    .select(["fromPhone", "toPhone", "at", "members.name as byName"])
    .orderBy("phoneChanges.id")
    .execute();
  return rows.map((row) => ({ kind: "phone_change", ...row }));
};

const readRequests = async (leads, projectId) => {
  const rows = await leads
    .innerJoin("visits", "visits.leadId", "leads.id")
    .innerJoin("visitEvents", "visitEvents.visitId", "visits.id")
    .leftJoin("members", "members.id", "visitEvents.byMemberId")
    .select(["visitId", "action", "at", "reason", "visitEvents.scheduledAt"])
    .select("members.name as byName")
    .where(unindexed(isAmong("visits.projectId", [projectId])))
    .where("action", "in", Object.keys(KIND_OF_ACTION))
    .orderBy("visitId")
    .orderBy("visitEvents.version")
    .execute();
  return rows.map(({ action, ...row }) => ({ kind: KIND_OF_ACTION[action], ...row }));
};

const readBookings = async (leads, projectId, entries) => {
  const rows = await leads
    .innerJoin("bookings", "bookings.leadId", "leads.id")
    .innerJoin("units", "units.id", "bookings.unitId")
    .leftJoin("leadEvents", "leadEvents.id", "bookings.leadEventId")
    .leftJoin("members as sender", "sender.id", "leadEvents.byMemberId")
    .leftJoin("members as decider", "decider.id", "bookings.decidedById")
    .select(["bookings.id as bookingId", "bookings.status", "bookings.createdAt", "decidedAt"])
    .select(["bookings.rejectionReason", "units.label as unitLabel"])
    .select(["sender.name as sender", "decider.name as decider"])
    .where(unindexed(isAmong("units.projectId", [projectId])))
    .orderBy("bookings.id")
    .execute();
  return rows.flatMap((row) => {
    const { status, createdAt, decidedAt, rejectionReason, sender, decider, ...sale } = row;
    const override = entries.find((entry) => entry.bookingId === sale.bookingId);
    const decision = { ...sale, kind: `booking_${status}`, at: decidedAt, byName: decider };
    return [
      { ...sale, kind: "booking", at: createdAt, byName: sender },
      override && { ...sale, ...authorship(override), kind: "booking_confirmed" },
      status === "confirmed" && !override && decision,
      status === "cancelled" && { ...decision, reason: rejectionReason },
    ].filter(Boolean);
  });
};

const authorship = ({ at, enteredAt, byName, reason }) => ({ at, enteredAt, byName, reason });

const presentArrivals = (entries, claims) =>
  entries
    .filter(({ kind }) => kind !== "override")
    .map((entry) => ({
      ...authorship(entry),
      kind: entry.kind,
      partnerId: entry.partnerId,
      firmName: entry.firmName,
      buyerName: entry.buyerName,
      visitId: entry.visitId,
      isFirst: claims.some(({ first }) => first === entry),
      isUndone: entries.some(({ undoes }) => undoes === entry.position),
    }));

const presentFirst = ({ first: { partnerId, firmName, at }, until }) => ({
  partnerId,
  firmName,
  at,
  until,
});

export const readBuyerRecord = async (ctx, buyer) => {
  const { db, now } = ctx;
  const { projectId, phone } = buyer;
  const { name: projectName, visitRules } = await readSite(ctx, projectId);
  const own = await readOwnEntries(db, buyer);
  const leads = selectOfLeads(db, await findLeadIds(db, phone, own));
  const [added, edits, requests, bookings] = await Promise.all([
    readLeads(leads),
    readPhoneChanges(leads),
    readRequests(leads, projectId),
    readBookings(leads, projectId, own),
  ]);

  const claims = claimsIn(own, visitRules.claimDays);
  const claim = presentClaim(claims, now);
  const entries = [...added, ...edits, ...requests, ...presentArrivals(own, claims), ...bookings]
    .map((entry) => ({ ...NO_DETAILS, enteredAt: entry.at, ...entry }))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const first = claim && presentFirst(claim);
  return { projectId, projectName, phone, claimDays: visitRules.claimDays, first, entries };
};
