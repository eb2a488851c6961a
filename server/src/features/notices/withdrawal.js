import { sql } from "kysely";
import { may } from "#rules/permissions";
import { selectInReach } from "../../access/reach.js";

const TABLE_OF_TARGET = { visit: "visits", booking: "bookings", invoice: "invoices" };

/** Takes back the notices of what a member of staff, the `caller` here, may no longer see. */
export const withdrawNoticesOutOfReach = (ctx) => {
  const isHidden = (eb, table) =>
    eb.not(
      eb.exists(
        selectInReach(ctx, table)
          .select(`${table}.id`)
          .where(`${table}.id`, "=", sql.ref("notices.targetId")),
      ),
    );
  return ctx.db
    .deleteFrom("notices")
    .where("notices.memberId", "=", ctx.caller.id)
    .where((eb) =>
      eb.or([
        ...Object.entries(TABLE_OF_TARGET).map(([type, table]) =>
          eb("targetType", "=", type).and(isHidden(eb, table)),
        ),
        ...(may(ctx.caller, "seeFirmPapers") ? [] : [eb("targetType", "=", "partner")]),
      ]),
    )
    .execute();
};
