import { sql } from "kysely";
import { AWAITED_STATUSES } from "#rules/visits/actions";
import { hasVisitStatus } from "../../db/deadlines.js";
import { atInstants } from "../../db/periods.js";

// It follows from the status, and tells the database which half of an index to pass over. A lapsed
// request is stored as awaited, and reads as cancelled.
const awaitedWith = (status) =>
  status === "cancelled"
    ? sql`1 = 1`
    : sql`visits.awaited = ${sql.lit(Number(AWAITED_STATUSES.includes(status)))}`;

/** What lists, reports and exports narrow visits by, so that all three agree. `ids` are columns. */
export const visitConditions = (now, { status, from, to, ...ids }) => [
  ...Object.entries(ids)
    .filter(([, value]) => value != null)
    .map(([column, value]) => sql`${sql.ref(`visits.${column}`)} = ${value}`),
  ...(status ? [hasVisitStatus(status, now), awaitedWith(status)] : []),
  ...(from || to ? [atInstants("visits.scheduledAt", { from, to })] : []),
];
