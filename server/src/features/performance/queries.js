// Each query here is answered from an index alone, with no visit to its table.
import { sql } from "kysely";
import { endOfIndiaDay, startOfIndiaDay } from "#rules/time";
import { selectInReach } from "../../access/reach.js";
import { sumOf } from "../../db/rows.js";

const COUNT = sql`count(*)`;

const onDates = (column, { from, to }) => sql`${sql.ref(column)} between ${from} and ${to}`;

const atInstants = (column, { from, to }) =>
  sql`${sql.ref(column)} >= ${startOfIndiaDay(from)} and ${sql.ref(column)} < ${endOfIndiaDay(to)}`;

/** Leads, visits and bookings, each as rows of `{memberId, …counts}` for the members in reach. */
export const countByMember = (ctx, period) => {
  const grouped = (table, memberColumn) =>
    ctx.db
      .selectFrom(table)
      .select([`${memberColumn} as memberId`, COUNT.as(table)])
      .where(memberColumn, "in", selectInReach(ctx, "members").select("members.id"))
      .groupBy(memberColumn);
  const confirmedCommission = sql`case when status = 'confirmed' then commission end`;
  return Promise.all([
    grouped("leads", "ownerMemberId").where(atInstants("createdAt", period)).execute(),
    grouped("visits", "memberId")
      .where(sql`${sql.ref("open")} in (0, 1)`)
      .where(atInstants("scheduledAt", period))
      .where("status", "<>", "cancelled")
      .execute(),
    grouped("bookings", "memberId")
      .select(sumOf(confirmedCommission).as("commission"))
      .where(onDates("bookedAt", period))
      .where("status", "<>", "cancelled")
      .execute(),
  ]);
};

export const sumDisbursed = async (ctx, period) => {
  const { paise } = await selectInReach(ctx, "disbursements")
    .select(sumOf("amount").as("paise"))
    .where(onDates("paidOn", period))
    .where("voidedAt", "is", null)
    .executeTakeFirstOrThrow();
  return paise;
};

export const countWithStatus = async (ctx, table, status) => {
  const { count } = await selectInReach(ctx, table)
    .select(COUNT.as("count"))
    .where("status", "=", status)
    .executeTakeFirstOrThrow();
  return count;
};
