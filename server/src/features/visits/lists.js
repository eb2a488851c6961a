// Reading visits, as a firm or as staff.
import { sql } from "kysely";
import { normalisePhone } from "#rules/phone";
import { visitCodeIn } from "#rules/visits/code";
import { reachOf } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { leadMatches } from "../leads/queries.js";
import { isStaff } from "./checks.js";
import { withDeskFacts } from "./flags.js";
import { presentVisit, readHistory, readVisit, selectAnyVisits, unindexed } from "./queries.js";

const BY_TIME = ["visits.scheduledAt", "visits.id"];
const SEGMENTS = {
  upcoming: { open: 1, order: { keys: BY_TIME, direction: "asc" } },
  past: { open: 0, order: { keys: BY_TIME } },
  all: { order: { keys: ["visits.open", ...BY_TIME], integerKeys: ["visits.open"] } },
};

const forCaller = (ctx, visits) => (isStaff(ctx) ? withDeskFacts(ctx, visits) : visits);

export const readVisitPage = async (ctx, visits, page, segment) => {
  const order = { ...SEGMENTS[segment].order, present: presentVisit };
  const { items, nextCursor } = await readPage(visits, page, order);
  return { items: await forCaller(ctx, items), nextCursor };
};

/** By gate code, or by the buyer's phone or name. It finds the leads first, then their visits. */
const matching = (ctx, search) => {
  const [code, phone] = [visitCodeIn(search), normalisePhone(search)];
  const leads = ctx.db.selectFrom("leads").select("leads.id");
  const inReach = reachOf(ctx.caller, "leads");
  const buyers = phone
    ? leads.where("leads.phone", "=", phone)
    : leads.where(inReach).where(leadMatches(search));
  if (!code) return sql`visits."leadId" in ${buyers}`;
  const coded = ctx.db.selectFrom("visits").select("leadId").where("code", "=", code);
  return sql`visits."leadId" in ${buyers.union(coded)}
    and (visits.code = ${code} or ${leadMatches(search)})`;
};

export const listVisits = (ctx, { segment, search, limit, cursor, ...filters }) => {
  const listed = segment ?? "all";
  const conditions = Object.entries({ ...filters, open: SEGMENTS[listed].open })
    .filter(([, value]) => value != null)
    .map(([column, value]) => sql`${sql.ref(`visits.${column}`)} = ${value}`);
  const reach = reachOf(ctx.caller, "visits");
  conditions.push(filters.memberId || filters.leadId ? unindexed(reach) : reach);

  const all = sql.join(conditions, sql` and `);
  const visits = search
    ? selectAnyVisits(ctx.db).where(matching(ctx, search)).where(unindexed(all))
    : selectAnyVisits(ctx.db).where(all);
  return readVisitPage(ctx, visits, { limit, cursor }, listed);
};

export const getVisit = async (ctx, id) => {
  const [visit] = await forCaller(ctx, [presentVisit(await readVisit(ctx, id))]);
  return { ...visit, history: await readHistory(ctx.db, id) };
};
