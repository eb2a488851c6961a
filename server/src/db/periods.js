// A period is India's days `from` and `to`, both included. One that is left out is open.
import { sql } from "kysely";
import { endOfIndiaDay, startOfIndiaDay } from "#rules/time";
import { allOf } from "./rows.js";

const between = (column, first, upTo, last) =>
  allOf([
    first ? sql`${sql.ref(column)} >= ${first}` : sql`1 = 1`,
    last ? sql`${sql.ref(column)} ${upTo} ${last}` : sql`1 = 1`,
  ]);

export const onDates = (column, { from, to }) => between(column, from, sql`<=`, to);

export const atInstants = (column, { from, to }) =>
  between(column, from && startOfIndiaDay(from), sql`<`, to && endOfIndiaDay(to));
