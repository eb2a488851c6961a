import { sql } from "kysely";
import { hasVisitStatus } from "../../db/deadlines.js";
import { atInstants } from "../../db/periods.js";

/** What lists, reports and exports narrow visits by, so that all three agree. `ids` are columns. */
export const visitConditions = (now, { status, from, to, ...ids }) => [
  ...Object.entries(ids)
    .filter(([, value]) => value != null)
    .map(([column, value]) => sql`${sql.ref(`visits.${column}`)} = ${value}`),
  ...(status ? [hasVisitStatus(status, now)] : []),
  ...(from || to ? [atInstants("visits.scheduledAt", { from, to })] : []),
];
