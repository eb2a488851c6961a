// What only the desk sees of a visit: its firm, its slot's load, and its flags.
import { groupBy } from "#rules/lists";
import { indiaDate } from "#rules/time";
import { claimsIn } from "#rules/visits/claims";
import { visitFlags } from "#rules/visits/flags";
import { rulesOn, slotHolding } from "#rules/visits/slots";
import { firmStatusAt, isOpenVisit } from "../../db/deadlines.js";
import { unindexed } from "../../db/rows.js";
import { readRecords } from "../claims/record.js";
import { selectSlots } from "./places.js";

const distinct = (rows, key) => [...new Set(rows.map((row) => row[key]))];
const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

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
    .innerJoin("leads", "leads.id", "visits.leadId")
    .select(["visits.id", "firmName", firmStatusAt(now).as("firmStatus")])
    .select(["members.phone as memberPhone", "arrivalPhone", "leads.status as leadStatus"])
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

/** Adds `firmName`, `memberPhone`, `recordPhone`, `slot: {taken, capacity}` and `flags`. */
export const withDeskFacts = async (ctx, visits) => {
  const { db, now } = ctx;
  if (visits.length === 0) return [];
  const facts = byId(await readFacts(ctx, visits));
  const phoneOf = (visit) => facts.get(visit.id).arrivalPhone ?? visit.leadPhone;
  const phones = [...new Set(visits.map(phoneOf))];
  const [projects, loads, recordOf, expected] = await Promise.all([
    readRules(db, visits),
    readLoads(ctx, visits),
    readRecords(db, phones),
    readExpected(ctx, phones),
  ]);
  const rules = new Map(projects.map(({ id, visitRules }) => [id, JSON.parse(visitRules)]));
  const taken = new Map(loads.map((slot) => [slot.projectId + slot.startsAt, slot.taken]));
  const expectedOf = groupBy(expected, (row) => row.projectId + row.phone);

  return visits.map((visit) => {
    const { firmName, firmStatus, leadStatus, memberPhone } = facts.get(visit.id);
    const visitRules = rules.get(visit.projectId);
    const phone = phoneOf(visit);
    return {
      ...visit,
      firmName,
      memberPhone,
      recordPhone: phone,
      slot: {
        taken: taken.get(visit.projectId + slotHolding(visit.scheduledAt)) ?? 0,
        capacity: rulesOn(visitRules, indiaDate(visit.scheduledAt)).slotCapacity,
      },
      flags: visitFlags(visit, {
        now,
        visitRules,
        firmStatus,
        leadStatus,
        claims: claimsIn(recordOf(visit.projectId, phone), visitRules.claimDays),
        expected: expectedOf.get(visit.projectId + phone) ?? [],
      }),
    };
  });
};
