// Each query here is answered from an index alone, with no visit to its table.
import { sql } from "kysely";
import { selectInReach } from "../../access/reach.js";
import { visitStatusAt } from "../../db/deadlines.js";
import { atInstants, onDates } from "../../db/periods.js";
import { sumOf } from "../../db/rows.js";

const COUNT = sql`count(*)`;

const confirmedCommission = sql`case when status = 'confirmed' then commission end`;

// `rowsOf(table, memberColumn)` starts each query. The rows of all three come back as one list.
const count = async ({ now }, period, rowsOf) => {
  const counting = (table, memberColumn) => rowsOf(table, memberColumn).select(COUNT.as(table));
  const counts = await Promise.all([
    counting("leads", "addedForId").where(atInstants("createdAt", period)).execute(),
    counting("visits", "heldById")
      .where(sql`${sql.ref("awaited")} in (0, 1)`)
      .where(atInstants("scheduledAt", period))
      .where(visitStatusAt(now), "<>", "cancelled")
      .execute(),
    counting("bookings", "memberId")
      .select(sumOf(confirmedCommission).as("commission"))
      .where(onDates("bookedAt", period))
      .where("status", "<>", "cancelled")
      .execute(),
  ]);
  return counts.flat();
};

/** Leads, visits and bookings in the caller's reach, or that count for a member, as rows of counts. */
export const countInReach = (ctx, period) =>
  count(ctx, period, (table, memberColumn) =>
    ctx.caller.role === "member"
      ? ctx.db.selectFrom(table).where(memberColumn, "=", ctx.caller.id)
      : selectInReach(ctx, table),
  );

/** The same, with a `memberId` on each row. */
export const countByMember = (ctx, period) =>
  count(ctx, period, (table, memberColumn) =>
    ctx.db
      .selectFrom(table)
      .select(`${memberColumn} as memberId`)
      .where(memberColumn, "in", selectInReach(ctx, "members").select("members.id"))
      .groupBy(memberColumn),
  );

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
