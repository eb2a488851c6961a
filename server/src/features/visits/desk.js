// What the site desk reads. Every visit here carries the facts that flags.js adds.
import { sql } from "kysely";
import { normalisePhone } from "#rules/phone";
import { daysBetween, endOfIndiaDay, indiaDate, shiftDate, startOfIndiaDay } from "#rules/time";
import { claimsIn, presentClaim } from "#rules/visits/claims";
import { LOST_LEAD } from "#rules/visits/clashes";
import { visitCodeIn } from "#rules/visits/code";
import { expectedFirst } from "#rules/visits/desk";
import { firmFlags } from "#rules/visits/flags";
import { MAX_AT_ONCE } from "#rules/visits/schemas";
import { closureOn, rulesOn, slotHolding, slotStartsOn } from "#rules/visits/slots";
import { atOwnProjects } from "../../access/reach.js";
import { firmStatusAt, isOutcomeDue, isWaitingRequest } from "../../db/deadlines.js";
import { allOf, unindexed } from "../../db/rows.js";
import { readRecords } from "../claims/record.js";
import { SELECTED_FIELDS } from "./desk-replies.js";
import { readDirectVisits } from "./direct.js";
import { readExpected, withDeskFacts } from "./flags.js";
import { readVisitPage } from "./lists.js";
import {
  countVisits,
  presentVisit,
  readProjectChoices,
  readSite,
  selectVisits,
  soonestFirst,
} from "./queries.js";
import { searchByAnyone } from "./search.js";

const MAX_SHOWN = 50;
const NAME_SEARCH_DAYS = { back: 7, ahead: 7 };

const atProject = (projectId) => (projectId ? sql`visits."projectId" = ${projectId}` : sql`1 = 1`);
const onDates = (first, last) =>
  sql`visits."scheduledAt" >= ${startOfIndiaDay(first)} and visits."scheduledAt" < ${endOfIndiaDay(last)}`;

const latestFirst = (visits) => visits.orderBy("visits.scheduledAt", "desc");

const readForDesk = async (ctx, visits) =>
  withDeskFacts(ctx, (await visits.execute()).map(presentVisit));

/** `{items, total}`, soonest first, with as many items as one bulk action takes. */
export const readAllForDesk = async (ctx, condition) => ({
  items: await readForDesk(
    ctx,
    soonestFirst(selectVisits(ctx).where(condition)).limit(MAX_AT_ONCE),
  ),
  total: await countVisits(ctx, condition),
});

const countByProject = ({ db, caller }, condition) =>
  db
    .selectFrom("visits")
    .leftJoin("projects", "projects.id", "visits.projectId")
    .select(["projects.id", "projects.name", (eb) => eb.fn.countAll().as("waiting")])
    .where(condition)
    .where(atOwnProjects(caller))
    .groupBy(["projects.id", "projects.name"])
    .orderBy("projects.name")
    .execute();

/** `{items, nextCursor, total, projects}`, soonest first. `projects` says how many wait at each. */
export const listRequests = async (ctx, { projectId, ...page }) => {
  const here = unindexed(atProject(projectId));
  const requests = selectVisits(ctx).where(isWaitingRequest(ctx.now)).where(here);
  const projects = await countByProject(ctx, isWaitingRequest(ctx.now));
  const total = projects
    .filter(({ id }) => !projectId || id === projectId)
    .reduce((sum, { waiting }) => sum + waiting, 0);
  return { ...(await readVisitPage(ctx, requests, page)), total, projects };
};

const SELECTIONS = { requests: isWaitingRequest, "outcome-due": isOutcomeDue };

/** All that a bulk action and its question need of every visit in a list: `{items, total}`. */
export const readSelection = async (ctx, { of, projectId }) => {
  const matches = allOf([SELECTIONS[of](ctx.now), unindexed(atProject(projectId))]);
  const { items, total } = await readAllForDesk(ctx, matches);
  const brief = (visit) => Object.fromEntries(SELECTED_FIELDS.map((name) => [name, visit[name]]));
  return { items: items.map(brief), total };
};

const layOutDay = (visitRules, date, visits) => {
  const offered = slotStartsOn(visitRules, date);
  const used = visits.map((visit) => slotHolding(visit.scheduledAt));
  return [...new Set([...offered, ...used])].sort().map((startsAt) => {
    const inSlot = visits.filter((_, index) => used[index] === startsAt);
    return {
      startsAt,
      offered: offered.includes(startsAt),
      taken: inSlot.filter((visit) => visit.status !== "cancelled").length,
      capacity: rulesOn(visitRules, date).slotCapacity,
      visits: inSlot,
    };
  });
};

const readDeskProjects = async (ctx) => {
  const due = await countByProject(ctx, isOutcomeDue(ctx.now));
  return (await readProjectChoices(ctx)).map((project) => ({
    ...project,
    outcomeDue: due.find(({ id }) => id === project.id)?.waiting ?? 0,
  }));
};

/**
 * One project's day, by default the oldest project's, so that adding one moves no desk. `project` is
 * null while there are none. A slot that the rules do not offer is listed if it holds a visit, and
 * `outcomeDue` has the confirmed visits of earlier days that nobody has marked.
 */
export const readDay = async (ctx, query) => {
  const projects = await readDeskProjects(ctx);
  const date = query.date ?? indiaDate(ctx.now);
  const projectId = query.projectId ?? projects.map(({ id }) => id).sort()[0];
  if (!projectId) {
    const outcomeDue = { items: [], total: 0 };
    return { projects, project: null, date, closure: null, slots: [], direct: [], outcomeDue };
  }

  const project = await readSite(ctx, projectId);
  const here = selectVisits(ctx).where(atProject(projectId));
  const [visits, items, direct] = await Promise.all([
    readForDesk(
      ctx,
      soonestFirst(here.where(sql`visits.awaited in (0, 1)`).where(onDates(date, date))),
    ),
    readForDesk(ctx, latestFirst(here.where(isOutcomeDue(ctx.now))).limit(MAX_SHOWN)),
    readDirectVisits(ctx, projectId, date),
  ]);
  return {
    projects,
    project,
    date,
    closure: closureOn(project.visitRules, date),
    slots: layOutDay(project.visitRules, date, visits),
    direct,
    outcomeDue: { items, total: projects.find(({ id }) => id === projectId)?.outcomeDue ?? 0 },
  };
};

/**
 * `{items}`, nearest to today first. A code or a whole phone number finds a visit of any date and
 * project; part of one, or the name of a buyer, agent or firm, finds those within a week of today.
 */
export const findAtDesk = async (ctx, { search, projectId }) => {
  const today = indiaDate(ctx.now);
  const [code, phone] = [visitCodeIn(search), normalisePhone(search)];
  const { back, ahead } = NAME_SEARCH_DAYS;
  const visits = selectVisits(ctx).limit(MAX_SHOWN);
  const latest = latestFirst(visits);
  const searched = !phone && (await searchByAnyone(ctx.db, search));
  // The indexes by time hold the awaited visits apart from the settled ones.
  const matchingOn = (first, last) =>
    [0, 1].map((flag) => {
      const nearby = [atProject(projectId), sql`visits.awaited = ${flag}`, onDates(first, last)];
      const withFirms = visits.leftJoin("partners", "partners.id", "visits.partnerId");
      return withFirms.where(searched(allOf(nearby)));
    });

  const searches = phone
    ? [latest.where("leads.phone", "=", phone)]
    : [
        ...(code ? [latest.where("visits.code", "=", code)] : []),
        ...matchingOn(today, shiftDate(today, ahead)).map(soonestFirst),
        ...matchingOn(shiftDate(today, -back), shiftDate(today, -1)).map(latestFirst),
      ];
  const rows = (await Promise.all(searches.map((query) => query.execute()))).flat();
  const found = [...new Map(rows.map((row) => [row.id, presentVisit(row)])).values()];
  const rank = (visit) =>
    visit.code === code ? -1 : Math.abs(daysBetween(today, indiaDate(visit.scheduledAt)));
  found.sort((a, b) => rank(a) - rank(b) || expectedFirst(a, b));
  return { items: await withDeskFacts(ctx, found.slice(0, MAX_SHOWN)) };
};

/**
 * The leads that firms hold for a buyer who has walked in: `{items}`, each with its `firmName`,
 * `memberName`, `flags`, the `openVisit` that a walk-in would move, and a `refusal` if it is lost.
 */
export const listWalkInLeads = async (ctx, { projectId, phone }) => {
  const { db } = ctx;
  const { visitRules } = await readSite(ctx, projectId);
  const recordOf = await readRecords(db, [phone]);
  const claim = presentClaim(claimsIn(recordOf(projectId, phone), visitRules.claimDays), ctx.now);
  const expected = (await readExpected(ctx, [phone])).filter((row) => row.projectId === projectId);
  const leads = await db
    .selectFrom("leads")
    .innerJoin("partners", "partners.id", "leads.partnerId")
    .innerJoin("members", "members.id", "leads.ownerMemberId")
    .select(["leads.id", "leads.name", "leads.phone", "leads.status", "leads.createdAt"])
    .select(["leads.partnerId", "firmName", firmStatusAt(ctx.now).as("firmStatus")])
    .select("members.name as memberName")
    .where("leads.phone", "=", phone)
    .orderBy("leads.id")
    .execute();

  const items = leads.map(({ firmStatus, ...lead }) => ({
    ...lead,
    openVisit: expected.find((visit) => visit.leadId === lead.id) ?? null,
    flags: firmFlags(lead.partnerId, { firmStatus, claim, expected }),
    refusal: lead.status === "lost" ? LOST_LEAD : null,
  }));
  return { items };
};
