// Reading visits, as a firm or as staff.
import { sql } from "kysely";
import { reachOf } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { allOf, unindexed } from "../../db/rows.js";
import { withDeskFacts } from "./flags.js";
import { presentVisit, readHistory, readVisit, selectAnyVisits } from "./queries.js";
import { searchByBuyer } from "./search.js";

const BY_TIME = ["visits.scheduledAt", "visits.id"];
const SEGMENTS = {
  upcoming: { open: 1, order: { keys: BY_TIME, direction: "asc" } },
  past: { open: 0, order: { keys: BY_TIME } },
  all: { order: { keys: ["visits.open", ...BY_TIME], integerKeys: ["visits.open"] } },
};

const forCaller = (ctx, visits) =>
  ctx.caller.role === "staff" ? withDeskFacts(ctx, visits) : visits;

export const readVisitPage = async (ctx, visits, page, segment) => {
  const order = { ...SEGMENTS[segment].order, present: presentVisit };
  const { items, nextCursor } = await readPage(visits, page, order);
  return { items: await forCaller(ctx, items), nextCursor };
};

export const listVisits = async (ctx, { segment, search, limit, cursor, ...filters }) => {
  const listed = segment ?? "all";
  const conditions = Object.entries({ ...filters, open: SEGMENTS[listed].open })
    .filter(([, value]) => value != null)
    .map(([column, value]) => sql`${sql.ref(`visits.${column}`)} = ${value}`);
  const reach = reachOf(ctx.caller, "visits");
  conditions.push(filters.memberId || filters.leadId ? unindexed(reach) : reach);

  const all = allOf(conditions);
  const found = search && (await searchByBuyer(ctx.db, search, ctx.caller.partnerId));
  const visits = selectAnyVisits(ctx.db).where(found ? found(all) : all);
  return readVisitPage(ctx, visits, { limit, cursor }, listed);
};

export const getVisit = async (ctx, id) => {
  const [visit] = await forCaller(ctx, [presentVisit(await readVisit(ctx, id))]);
  return { ...visit, history: await readHistory(ctx.db, id) };
};
