// What only the desk sees of a visit: its firm, its slot's load, and its flags.
import { visitFlags } from "#rules/visits/flags";
import { slotHolding } from "#rules/visits/slots";
import { firmStatusAt, isOpenVisit } from "../../db/deadlines.js";
import { unindexed } from "../../db/rows.js";
import { selectSlots } from "./places.js";

const distinct = (rows, key) => [...new Set(rows.map((row) => row[key]))];
const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

export const readArrivals = (db, phones) =>
  db
    .selectFrom("arrivals")
    .innerJoin("partners", "partners.id", "arrivals.partnerId")
    .select(["visitId", "projectId", "partnerId", "arrivals.phone", "at", "firmName"])
    .where("arrivals.phone", "in", phones)
    .orderBy("at")
    .orderBy("arrivals.id")
    .execute();

export const readExpected = ({ db, now }, phones) =>
  db
    .selectFrom("leads")
    .innerJoin("visits", "visits.leadId", "leads.id")
    .innerJoin("partners", "partners.id", "leads.partnerId")
    .select(["visits.id", "leadId", "visits.projectId", "visits.partnerId", "leads.phone"])
    .select(["scheduledAt", "attendees", "firmName"])
    .where("leads.phone", "in", phones)
    .where(unindexed(isOpenVisit(now)))
    .orderBy("scheduledAt")
    .execute();

const readFacts = ({ db, now }, visits) =>
  db
    .selectFrom("visits")
    .innerJoin("partners", "partners.id", "visits.partnerId")
    .innerJoin("members", "members.id", "visits.memberId")
    .leftJoin("arrivals", "arrivals.visitId", "visits.id")
    .select(["visits.id", "firmName", firmStatusAt(now).as("firmStatus")])
    .select(["members.phone as memberPhone", "arrivals.phone as arrivalPhone"])
    .where("visits.id", "in", distinct(visits, "id"))
    .execute();

const readRules = (db, visits) =>
  db
    .selectFrom("projects")
    .select(["id", "visitRules"])
    .where("id", "in", distinct(visits, "projectId"))
    .execute();

const readLoads = (ctx, visits) =>
  selectSlots(ctx)
    .where("projectId", "in", distinct(visits, "projectId"))
    .where("startsAt", "in", distinct(visits, "scheduledAt").map(slotHolding))
    .execute();

/** Adds `firmName`, `memberPhone`, `slot: {taken, capacity}` and `flags: [{code, tone, message}]`. */
export const withDeskFacts = async (ctx, visits) => {
  const { db, now } = ctx;
  if (visits.length === 0) return [];
  const facts = byId(await readFacts(ctx, visits));
  const phoneOf = (visit) => facts.get(visit.id).arrivalPhone ?? visit.leadPhone;
  const phones = [...new Set(visits.map(phoneOf))];
  const [projects, loads, arrivals, expected] = await Promise.all([
    readRules(db, visits),
    readLoads(ctx, visits),
    readArrivals(db, phones),
    readExpected(ctx, phones),
  ]);
  const rules = new Map(projects.map(({ id, visitRules }) => [id, JSON.parse(visitRules)]));
  const taken = new Map(loads.map((slot) => [slot.projectId + slot.startsAt, slot.taken]));

  return visits.map((visit) => {
    const { firmName, firmStatus, memberPhone } = facts.get(visit.id);
    const visitRules = rules.get(visit.projectId);
    const phone = phoneOf(visit);
    const ofBuyer = (row) => row.phone === phone && row.projectId === visit.projectId;
    return {
      ...visit,
      firmName,
      memberPhone,
      slot: {
        taken: taken.get(visit.projectId + slotHolding(visit.scheduledAt)) ?? 0,
        capacity: visitRules.slotCapacity,
      },
      flags: visitFlags(visit, {
        now,
        visitRules,
        firmStatus,
        arrivals: arrivals.filter(ofBuyer),
        expected: expected.filter(ofBuyer),
      }),
    };
  });
};
