// Reading visits, as a firm or as staff.
import { sql } from "kysely";
import { cameFirst } from "#rules/visits/claims";
import { reachOf } from "../../access/reach.js";
import { IS_SETTLED, isLeftOpen, isOpenVisit } from "../../db/deadlines.js";
import { compilePage, readPage, readSectionedPage } from "../../db/paging.js";
import { allOf, unindexed } from "../../db/rows.js";
import { notFound } from "../../refusals.js";
import { readRecords } from "../claims/record.js";
import { visitConditions } from "./filters.js";
import { withDeskFacts } from "./flags.js";
import { presentVisit, readHistories, selectAnyVisits } from "./queries.js";
import { searchByBuyer } from "./search.js";

const NEVER = sql`1 = 0`;
const BY_TIME = { keys: ["visits.scheduledAt", "visits.id"], present: presentVisit };
const SOONEST_FIRST = { ...BY_TIME, direction: "asc" };

const forCaller = (ctx, visits) =>
  ctx.caller.role === "staff" ? withDeskFacts(ctx, visits) : visits;

const pageForCaller = async (ctx, { items, nextCursor }) => ({
  items: await forCaller(ctx, items),
  nextCursor,
});

/** Soonest first. */
export const readVisitPage = async (ctx, visits, page) =>
  pageForCaller(ctx, await readPage(visits, page, SOONEST_FIRST));

const selectPart = (ctx, { ids, found }, filters, condition) => {
  const reach = reachOf(ctx.caller, "visits");
  const all = allOf([
    ...visitConditions(ctx.now, { ...filters, ...ids }),
    ids.memberId || ids.leadId ? unindexed(reach) : reach,
    ids.leadId ? unindexed(condition) : condition,
  ]);
  return selectAnyVisits(ctx).where(found ? found(all) : all);
};

// No upcoming visit is cancelled, which the database would learn only by reading them all.
const selectUpcoming = (ctx, values, filters) =>
  selectPart(ctx, values, filters, filters.status === "cancelled" ? NEVER : isOpenVisit(ctx.now));
const readUpcoming = compilePage(selectUpcoming, SOONEST_FIRST);

export const listVisits = async (ctx, query) => {
  const { db, now } = ctx;
  const { segment, search, limit, cursor, status, from, to, ...ids } = query;
  const found = search && (await searchByBuyer(db, search, ctx.caller.partnerId));
  const page = { limit, cursor };
  const sought = [
    { ids, found },
    { status, from, to },
  ];
  if (segment === "upcoming") return pageForCaller(ctx, await readUpcoming(ctx, page, ...sought));
  const past = [IS_SETTLED, isLeftOpen(now)].map((part) => selectPart(ctx, ...sought, part));
  const sections = segment === "past" ? [past] : [[selectUpcoming(ctx, ...sought)], past];
  return pageForCaller(ctx, await readSectionedPage(db, sections, page, BY_TIME));
};

/** A firm is told this only of a visit that was checked in, and is told nothing more. */
const readCameFirst = async (db, rows) => {
  const arrived = rows.filter((row) => row.arrivalPhone);
  const recordOf = await readRecords(
    db,
    arrived.map((row) => row.arrivalPhone),
  );
  return new Map(
    arrived.map((row) => [row.id, cameFirst(recordOf(row.projectId, row.arrivalPhone), row)]),
  );
};

/** A Map from the id of each of these that is in reach to the visit, with its history. */
export const getVisits = async (ctx, ids) => {
  if (ids.length === 0) return new Map();
  const rows = await selectAnyVisits(ctx)
    .where("visits.id", "in", ids)
    .where(unindexed(reachOf(ctx.caller, "visits")))
    .execute();
  const visits = await forCaller(ctx, rows.map(presentVisit));
  const historyOf = await readHistories(ctx.db, visits);
  const firsts = await readCameFirst(ctx.db, rows);
  return new Map(
    visits.map((visit) => [
      visit.id,
      { ...visit, cameFirst: firsts.get(visit.id) ?? null, history: historyOf(visit) },
    ]),
  );
};

export const getVisit = async (ctx, id) => {
  const visit = (await getVisits(ctx, [id])).get(id);
  if (!visit) throw notFound("visit");
  return visit;
};
