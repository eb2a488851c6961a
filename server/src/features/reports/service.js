import { setImmediate as letOthersRun } from "node:timers/promises";
import { NO_FIGURES, sumFigures, turnUpOf } from "#rules/reports";
import { indiaDate, shiftDate } from "#rules/time";
import { findInReach } from "../../access/reach.js";
import { countBookingsBy, countDirectVisits, countVisitsBy, readNames } from "./queries.js";

// SQLite stops the process for as long as a query runs, so a long period's visits are counted in parts.
const DAYS_AT_ONCE = 21;

const busiestFirst = (a, b) =>
  b.visits - a.visits || b.bookings - a.bookings || a.name.localeCompare(b.name);

const GROUPS = {
  firm: {
    visits: "visits.partnerId",
    bookings: "bookings.partnerId",
    names: ["partners", "firmName"],
    order: busiestFirst,
  },
  project: {
    visits: "visits.projectId",
    bookings: "units.projectId",
    names: ["projects", "name"],
    order: busiestFirst,
  },
  day: {
    visits: "visits.scheduledAt",
    bookings: "bookings.bookedAt",
    idOfVisits: indiaDate,
    order: (a, b) => a.id.localeCompare(b.id),
  },
};

function* partsOf({ from, to }) {
  for (let first = from; first <= to; first = shiftDate(first, DAYS_AT_ONCE)) {
    const last = shiftDate(first, DAYS_AT_ONCE - 1);
    yield { from: first, to: last < to ? last : to };
  }
}

const withTurnUp = (figures) => ({ ...figures, turnUp: turnUpOf(figures) });

/** A firm, project or day with no visit and no booking has no row. */
export const reportVisits = async (ctx, { by, ...filters }) => {
  if (filters.projectId) await findInReach(ctx, "projects", filters.projectId);
  if (filters.partnerId) await findInReach(ctx, "partners", filters.partnerId);
  const { visits, bookings, names, order, idOfVisits = String } = GROUPS[by];

  const figures = new Map();
  const add = (id, counts) => {
    if (!figures.has(id)) figures.set(id, { ...NO_FIGURES });
    for (const name in counts) figures.get(id)[name] += counts[name];
  };
  for (const period of partsOf(filters)) {
    const part = { ...filters, ...period };
    for (const { key, ...counts } of await countVisitsBy(ctx, visits, part)) {
      add(idOfVisits(key), counts);
    }
    await letOthersRun();
  }
  for (const { key, ...counts } of await countBookingsBy(ctx, bookings, filters)) add(key, counts);

  const nameOf = names && (await readNames(ctx, ...names));
  const rows = [...figures]
    .map(([id, counts]) => ({ id, name: nameOf?.get(id) ?? id, ...withTurnUp(counts) }))
    .sort(order);
  return {
    rows,
    total: withTurnUp(sumFigures(rows)),
    direct: await countDirectVisits(ctx, filters),
  };
};
