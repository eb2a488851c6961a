// Each query here is answered from an index alone, with no visit to its table.
import { sql } from "kysely";
import { selectInReach } from "../../access/reach.js";
import { compileOnce } from "../../db/compile-once.js";
import { visitStatusAt } from "../../db/deadlines.js";
import { atInstants, onDates } from "../../db/periods.js";
import { sumOf } from "../../db/rows.js";

const COUNT = sql`count(*)`;

const confirmedCommission = sql`case when status = 'confirmed' then commission end`;

// `rowsOf(ctx, table, memberColumn)` starts each query. The rows of all three come back as one list.
const compileCounts = (rowsOf) => {
  const counting = (table, memberColumn, narrow) =>
    compileOnce((ctx, _values, period) =>
      narrow(rowsOf(ctx, table, memberColumn).select(COUNT.as(table)), period, ctx.now),
    );
  const counts = [
    counting("leads", "addedForId", (leads, period) =>
      leads.where(atInstants("createdAt", period)),
    ),
    counting("visits", "heldById", (visits, period, now) =>
      visits
        .where(sql`${sql.ref("awaited")} in (0, 1)`)
        .where(atInstants("scheduledAt", period))
        .where(visitStatusAt(now), "<>", "cancelled"),
    ),
    counting("bookings", "memberId", (bookings, period) =>
      bookings
        .select(sumOf(confirmedCommission).as("commission"))
        .where(onDates("bookedAt", period))
        .where("status", "<>", "cancelled"),
    ),
  ];
  return async (ctx, period) =>
    (await Promise.all(counts.map((count) => count(ctx, null, period)))).flat();
};

/** Leads, visits and bookings in the caller's reach, or that count for a member, as rows of counts. */
export const countInReach = compileCounts((ctx, table, memberColumn) =>
  ctx.caller.role === "member"
    ? ctx.db.selectFrom(table).where(memberColumn, "=", ctx.caller.id)
    : selectInReach(ctx, table),
);

/** The same, with a `memberId` on each row. */
export const countByMember = compileCounts((ctx, table, memberColumn) =>
  ctx.db
    .selectFrom(table)
    .select(`${memberColumn} as memberId`)
    .where(memberColumn, "in", selectInReach(ctx, "members").select("members.id"))
    .groupBy(memberColumn),
);

const sumPayments = compileOnce((ctx, _values, period) =>
  selectInReach(ctx, "disbursements")
    .select(sumOf("amount").as("paise"))
    .where(onDates("paidOn", period))
    .where("voidedAt", "is", null),
);

export const sumDisbursed = async (ctx, period) => (await sumPayments(ctx, null, period))[0].paise;

export const countWithStatus = async (ctx, table, status) => {
  const { count } = await selectInReach(ctx, table)
    .select(COUNT.as("count"))
    .where("status", "=", status)
    .executeTakeFirstOrThrow();
  return count;
};
