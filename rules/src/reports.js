import * as z from "zod";
import { choice, date, optional, reference, typedDate } from "./fields.js";
import { groupBy } from "./lists.js";
import { periodAt } from "./performance.js";
import { daysBetween, formatDate, indiaDate, shiftDate, startOfIndiaDay } from "./time.js";

export const GROUPINGS = { firm: "By firm", project: "By project", day: "By day" };

/** The figures that count the visits of one status. */
export const OUTCOME_STATUSES = {
  completed: "completed",
  noShow: "no_show",
  cancelled: "cancelled",
};

export const NO_FIGURES = { visits: 0, completed: 0, noShow: 0, cancelled: 0, bookings: 0 };

export const sumFigures = (rows) =>
  Object.fromEntries(
    Object.keys(NO_FIGURES).map((name) => [name, rows.reduce((sum, row) => sum + row[name], 0)]),
  );

/** Of the buyers who were due and have an outcome, the percentage that came. Null if none has. */
export const turnUpOf = ({ completed, noShow }) =>
  completed + noShow === 0 ? null : Math.round((completed * 1000) / (completed + noShow)) / 10;

/** Still to come, or waiting for the desk to say what happened. */
export const awaitedOf = ({ visits, completed, noShow, cancelled }) =>
  visits - completed - noShow - cancelled;

const dayOfMonth = (date) => formatDate(date, "d MMM");

// The first whose `mostDays` holds a period is the one that it is drawn in.
const UNITS = [
  { unit: "day", mostDays: 31, startOf: (date) => date, nameOf: dayOfMonth },
  {
    unit: "week, from Monday",
    mostDays: 140,
    startOf: (date) => shiftDate(date, -((new Date(date).getUTCDay() + 6) % 7)),
    nameOf: dayOfMonth,
  },
  {
    unit: "month",
    mostDays: 731,
    startOf: (date) => `${date.slice(0, 7)}-01`,
    nameOf: (date) => formatDate(date, "MMM yyyy"),
  },
  {
    unit: "year",
    mostDays: Infinity,
    startOf: (date) => `${date.slice(0, 4)}-01-01`,
    nameOf: (date) => date.slice(0, 4),
  },
];

/** A report's days as few enough `bars` to draw, with the empty ones too. A row's `name` is its date. */
export const barsOverTime = (rows, { from, to }) => {
  const length = daysBetween(from, to) + 1;
  const { unit, startOf, nameOf } = UNITS.find(({ mostDays }) => length <= mostDays);
  const rowsOf = groupBy(rows, ({ name }) => startOf(name));
  const starts = new Set(Array.from({ length }, (_, day) => startOf(shiftDate(from, day))));
  const bars = [...starts].map((start) => ({
    name: nameOf(start),
    ...sumFigures(rowsOf.get(start) ?? []),
  }));
  return { unit, bars };
};

const before = (kind, now) =>
  periodAt(kind, startOfIndiaDay(shiftDate(periodAt(kind, now).from, -1)));

const lastDays = (days, now) => ({ from: shiftDate(indiaDate(now), 1 - days), to: indiaDate(now) });

/** The periods on offer, each with its `label`, `from` and `to`. */
export const usualPeriods = (now) =>
  [
    ["This month", periodAt("month", now)],
    ["Last month", before("month", now)],
    ["Last 7 days", lastDays(7, now)],
    ["This financial year", periodAt("year", now)],
    ["Last financial year", before("year", now)],
  ].map(([label, { from, to }]) => ({ label, from, to }));

export const formatPeriod = ({ from, to }) =>
  from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`;

/** India's days, both included. */
export const periodFields = { from: optional(date), to: optional(date) };

export const inDateOrder = (schema) =>
  schema.refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: "The last day cannot be before the first.",
  });

export const periodFormSchema = inDateOrder(
  z.object({ from: typedDate("the first day"), to: typedDate("the last day") }),
);

export const subjectFields = {
  projectId: optional(reference("a project")),
  partnerId: optional(reference("a firm")),
};

export const visitReportQuery = inDateOrder(
  z.object({
    from: date,
    to: date,
    by: choice(Object.keys(GROUPINGS), "what to count by").default("firm"),
    ...subjectFields,
  }),
);
