// Reading visits, as a firm or as staff.
import { cameFirst } from "#rules/visits/claims";
import { reachOf } from "../../access/reach.js";
import { IS_SETTLED, isLeftOpen, isOpenVisit } from "../../db/deadlines.js";
import { readPage, readSectionedPage } from "../../db/paging.js";
import { allOf, unindexed } from "../../db/rows.js";
import { notFound } from "../../refusals.js";
import { readRecords } from "../claims/record.js";
import { visitConditions } from "./filters.js";
import { withDeskFacts } from "./flags.js";
import { presentVisit, readHistories, selectAnyVisits } from "./queries.js";
import { searchByBuyer } from "./search.js";

const BY_TIME = { keys: ["visits.scheduledAt", "visits.id"], present: presentVisit };

const forCaller = (ctx, visits) =>
  ctx.caller.role === "staff" ? withDeskFacts(ctx, visits) : visits;

const pageForCaller = async (ctx, { items, nextCursor }) => ({
  items: await forCaller(ctx, items),
  nextCursor,
});

/** Soonest first. */
export const readVisitPage = async (ctx, visits, page) =>
  pageForCaller(ctx, await readPage(visits, page, { ...BY_TIME, direction: "asc" }));

export const listVisits = async (ctx, { segment, search, limit, cursor, ...filters }) => {
  const { db, now } = ctx;
  const conditions = visitConditions(now, filters);
  const reach = reachOf(ctx.caller, "visits");
  conditions.push(filters.memberId || filters.leadId ? unindexed(reach) : reach);

  const found = search && (await searchByBuyer(db, search, ctx.caller.partnerId));
  const part = (condition) => {
    const all = allOf([...conditions, filters.leadId ? unindexed(condition) : condition]);
    return selectAnyVisits(ctx).where(found ? found(all) : all);
  };
  const page = { limit, cursor };
  if (segment === "upcoming") return readVisitPage(ctx, part(isOpenVisit(now)), page);
  const past = [part(IS_SETTLED), part(isLeftOpen(now))];
  const sections = segment === "past" ? [past] : [[part(isOpenVisit(now))], past];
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
