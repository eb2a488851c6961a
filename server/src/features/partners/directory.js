import { sql } from "kysely";
import { REMINDER_DAYS } from "#rules/partners/expiry";
import { wasApproved } from "#rules/partners/submissions";
import { may } from "#rules/permissions";
import { indiaDate, shiftDate } from "#rules/time";
import { findInReach, reachOf } from "../../access/reach.js";
import { firmStatusAt } from "../../db/deadlines.js";
import { readPage } from "../../db/paging.js";
import { readRow } from "../../db/rows.js";
import { withSearch } from "../../db/search.js";
import { withApprovals } from "./approvals.js";
import { presentPartner, presentSubmission } from "./present.js";
import { findLatestSubmission, selectSubmissionsOf } from "./queries.js";
import { reviewOf } from "./review.js";

/** The caller's firm. Its owner also gets the latest `submission`, however that ended. */
export const getOwnFirm = async (ctx) => {
  const { db, caller } = ctx;
  const [partner, latest] = await Promise.all([
    readRow(db, "partners", caller.partnerId),
    caller.role === "owner" && findLatestSubmission(db, caller.partnerId),
  ]);
  return {
    ...presentPartner(partner, ctx),
    ...(latest && { submission: presentSubmission(latest) }),
  };
};

export const getPartner = async (ctx, id) => {
  const partner = await findInReach(ctx, "partners", id);
  if (ctx.caller.role !== "staff") return getOwnFirm(ctx);
  if (!may(ctx.caller, "seeWholeAccounts")) return presentPartner(partner, ctx);
  return { ...presentPartner(partner, ctx), ...(await reviewOf(ctx, partner)) };
};

const hasStatus = (status, now) => {
  if (wasApproved({ status })) return sql`${firmStatusAt(now)} = ${status}`;
  if (status !== "expiring") return sql`status = ${status}`;
  const horizon = shiftDate(indiaDate(now), REMINDER_DAYS[0]);
  return sql`status = 'approved' and "reraExpiry" between ${indiaDate(now)} and ${horizon}`;
};

export const listPartners = async (ctx, { search, status, ...page }) => {
  const conditions = [reachOf(ctx.caller, "partners"), status && hasStatus(status, ctx.now)];
  const wanted = await withSearch(ctx.db, "partners", conditions, { search, names: "searchText" });
  const firms = ctx.db.selectFrom("partners").selectAll().where(wanted);
  return readPage(firms, page, {
    keys: [status === "expiring" ? "reraExpiry" : "sortName", "id"],
    direction: "asc",
    present: (row) => presentPartner(row, ctx),
  });
};

export const listSubmissionsOf = async (ctx, partnerId, page) => {
  await findInReach(ctx, "partners", partnerId);
  const { items, nextCursor } = await readPage(selectSubmissionsOf(ctx.db, partnerId), page, {
    keys: ["submissions.id"],
    present: presentSubmission,
  });
  const isStaff = ctx.caller.role === "staff";
  return { items: isStaff ? await withApprovals(ctx.db, items) : items, nextCursor };
};
