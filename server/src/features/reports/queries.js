import { sql } from "kysely";
import { OUTCOME_STATUSES } from "#rules/reports";
import { selectInReach } from "../../access/reach.js";
import { hasVisitStatus } from "../../db/deadlines.js";
import { atInstants, onDates } from "../../db/periods.js";
import { allOf } from "../../db/rows.js";
import { visitConditions } from "../visits/filters.js";

const COUNT = sql`count(*)`;

/** Rows of `{key, visits, completed, noShow, cancelled}`. */
export const countVisitsBy = (ctx, column, filters) =>
  selectInReach(ctx, "visits")
    .select([`${column} as key`, COUNT.as("visits")])
    .select(
      Object.entries(OUTCOME_STATUSES).map(([figure, status]) =>
        sql`${COUNT} filter (where ${hasVisitStatus(status, ctx.now)})`.as(figure),
      ),
    )
    .where(sql`visits.awaited in (0, 1)`)
    .where(allOf(visitConditions(ctx.now, filters)))
    .groupBy(column)
    .execute();

/** Rows of `{key, bookings}`. */
export const countBookingsBy = (ctx, column, { projectId, partnerId, ...period }) =>
  selectInReach(ctx, "bookings")
    .leftJoin("units", "units.id", "bookings.unitId")
    .select([`${column} as key`, COUNT.as("bookings")])
    .where(onDates("bookedAt", period))
    .where("bookings.status", "<>", "cancelled")
    .$if(Boolean(projectId), (all) => all.where("units.projectId", "=", projectId))
    .$if(Boolean(partnerId), (all) => all.where("bookings.partnerId", "=", partnerId))
    .groupBy(column)
    .execute();

export const countDirectVisits = async (ctx, { projectId, partnerId, ...period }) => {
  if (partnerId) return 0;
  const projects = projectId ? [projectId] : ctx.db.selectFrom("projects").select("id");
  const { count } = await selectInReach(ctx, "directVisits")
    .select(COUNT.as("count"))
    .where("projectId", "in", projects)
    .where(atInstants("arrivedAt", period))
    .where("status", "=", "completed")
    .executeTakeFirstOrThrow();
  return count;
};

export const readNames = async ({ db }, table, column) => {
  const rows = await db
    .selectFrom(table)
    .select(["id", `${column} as name`])
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
};
