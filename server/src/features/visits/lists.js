// Reading visits, as a firm or as staff.
import { readPage } from "../../db/paging.js";
import { isStaff } from "./checks.js";
import { withDeskFacts } from "./flags.js";
import { presentVisit, readHistory, readVisit, selectVisits, visitMatches } from "./queries.js";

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

export const listVisits = (ctx, { segment, search, limit, cursor, ...filters }) => {
  const listed = segment ?? "all";
  let visits = selectVisits(ctx);
  for (const [column, value] of Object.entries({ ...filters, open: SEGMENTS[listed].open })) {
    if (value != null) visits = visits.where(`visits.${column}`, "=", value);
  }
  if (search) visits = visits.where(visitMatches(search));
  return readVisitPage(ctx, visits, { limit, cursor }, listed);
};

export const getVisit = async (ctx, id) => {
  const [visit] = await forCaller(ctx, [presentVisit(await readVisit(ctx, id))]);
  return { ...visit, history: await readHistory(ctx.db, id) };
};
