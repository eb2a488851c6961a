// Reading visits, as a firm or as staff.
import { sql } from "kysely";
import { visitCodeIn } from "#rules/visits/code";
import { reachOf } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { allOf, isAmong, unindexed } from "../../db/rows.js";
import { findFewMatches, leadMatches } from "../leads/search.js";
import { withDeskFacts } from "./flags.js";
import { presentVisit, readHistory, readVisit, selectAnyVisits } from "./queries.js";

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

/** The visits that meet a condition, and have this gate code or part of the buyer's phone or name. */
const searchVisits = async (db, condition, search) => {
  const code = visitCodeIn(search);
  const visits = selectAnyVisits(db).where(
    code ? sql`(visits.code = ${code} or ${leadMatches(search)})` : leadMatches(search),
  );
  const leadIds = await findFewMatches(db, search);
  if (!leadIds) return visits.where(condition);
  const coded = code
    ? await db.selectFrom("visits").select("leadId").where("code", "=", code).execute()
    : [];
  const among = isAmong("visits.leadId", [...leadIds, ...coded.map(({ leadId }) => leadId)]);
  return visits.where(among).where(unindexed(condition));
};

export const listVisits = async (ctx, { segment, search, limit, cursor, ...filters }) => {
  const listed = segment ?? "all";
  const conditions = Object.entries({ ...filters, open: SEGMENTS[listed].open })
    .filter(([, value]) => value != null)
    .map(([column, value]) => sql`${sql.ref(`visits.${column}`)} = ${value}`);
  const reach = reachOf(ctx.caller, "visits");
  conditions.push(filters.memberId || filters.leadId ? unindexed(reach) : reach);

  const all = allOf(conditions);
  const visits = search
    ? await searchVisits(ctx.db, all, search)
    : selectAnyVisits(ctx.db).where(all);
  return readVisitPage(ctx, visits, { limit, cursor }, listed);
};

export const getVisit = async (ctx, id) => {
  const [visit] = await forCaller(ctx, [presentVisit(await readVisit(ctx, id))]);
  return { ...visit, history: await readHistory(ctx.db, id) };
};
