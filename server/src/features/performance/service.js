import { toRupees } from "#rules/money";
import { conversionOf, periodAt } from "#rules/performance";
import { findInReach, selectInReach } from "../../access/reach.js";
import { countByMember, countInReach, sumDisbursed } from "./queries.js";

const figuresFrom = (counts) => {
  const sum = (name) => counts.reduce((total, row) => total + (row[name] ?? 0), 0);
  const figures = { leads: sum("leads"), visits: sum("visits"), bookings: sum("bookings") };
  return { ...figures, conversion: conversionOf(figures), commission: toRupees(sum("commission")) };
};

const countPeriod = async (ctx, kind, count) => {
  const period = periodAt(kind, ctx.now);
  const seesPayments = ctx.caller.role !== "member";
  const [counts, disbursed] = await Promise.all([
    count(ctx, period),
    seesPayments && sumDisbursed(ctx, period),
  ]);
  const whole = { ...figuresFrom(counts), ...(seesPayments && { disbursed: toRupees(disbursed) }) };
  return { period, counts, whole };
};

/**
 * `{period, leads, visits, bookings, conversion, commission, disbursed}` for all that the caller
 * reaches. A member gets no `disbursed`.
 */
export const periodFigures = async (ctx, kind = "month") => {
  const { period, whole } = await countPeriod(ctx, kind, countInReach);
  return { period, ...whole };
};

const byResults = (a, b) =>
  b.commission - a.commission || b.bookings - a.bookings || a.name.localeCompare(b.name);

/** The same figures, or one member's, with a row for each member who is active or has any. */
export const getPerformance = async (ctx, { period: kind, memberId }) => {
  if (memberId) await findInReach(ctx, "members", memberId);
  const [{ period, counts, whole }, team] = await Promise.all([
    countPeriod(ctx, kind, countByMember),
    selectInReach(ctx, "members").select(["id", "name", "active"]).execute(),
  ]);
  const rowsByMember = new Map(team.map(({ id }) => [id, []]));
  for (const row of counts) rowsByMember.get(row.memberId)?.push(row);
  const figuresOf = (id) => figuresFrom(rowsByMember.get(id));
  const members = team
    .map(({ id, name, active }) => ({ id, name, active: active === 1, ...figuresOf(id) }))
    .filter(({ active, leads, visits, bookings }) => active || leads + visits + bookings > 0)
    .sort(byResults);
  return { period, ...(memberId ? figuresOf(memberId) : whole), members };
};
