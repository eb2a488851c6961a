// Reading visits, as a firm or as staff.
import { sql } from "kysely";
import { reachOf } from "../../access/reach.js";
import { IS_SETTLED, isLeftOpen, isOpenVisit, visitStatusAt } from "../../db/deadlines.js";
import { readPage, readSectionedPage } from "../../db/paging.js";
import { allOf, unindexed } from "../../db/rows.js";
import { withDeskFacts } from "./flags.js";
import { presentVisit, readHistory, readVisit, selectAnyVisits } from "./queries.js";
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

export const listVisits = async (ctx, { segment, status, search, limit, cursor, ...filters }) => {
  const { db, now } = ctx;
  const conditions = Object.entries(filters)
    .filter(([, value]) => value != null)
    .map(([column, value]) => sql`${sql.ref(`visits.${column}`)} = ${value}`);
  if (status) conditions.push(sql`${visitStatusAt(now)} = ${status}`);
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

export const getVisit = async (ctx, id) => {
  const [visit] = await forCaller(ctx, [presentVisit(await readVisit(ctx, id))]);
  return { ...visit, history: await readHistory(ctx.db, visit) };
};
