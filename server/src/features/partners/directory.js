import { REMINDER_DAYS } from "#rules/partners/expiry";
import { phoneDigitsIn } from "#rules/phone";
import { foldForSearch } from "#rules/text";
import { indiaDate, shiftDate } from "#rules/time";
import { findInReach, selectInReach } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { contains, readRow } from "../../db/rows.js";
import { presentPartner, presentSubmission } from "./present.js";
import { findLatestSubmission, selectSubmissionsOf } from "./queries.js";
import { reviewOf } from "./review.js";

/** The caller's firm. Its owner also gets the latest `submission`, however that ended. */
export const getOwnFirm = async ({ db, caller }) => {
  const [partner, latest] = await Promise.all([
    readRow(db, "partners", caller.partnerId),
    caller.role === "owner" && findLatestSubmission(db, caller.partnerId),
  ]);
  return {
    ...presentPartner(partner, caller),
    ...(latest && { submission: presentSubmission(latest) }),
  };
};

export const getPartner = async (ctx, id) => {
  const partner = await findInReach(ctx, "partners", id);
  if (ctx.caller.role !== "staff") return getOwnFirm(ctx);
  return { ...presentPartner(partner, ctx.caller), ...(await reviewOf(ctx, partner)) };
};

const matches = (search) => (eb) => {
  const writings = [foldForSearch(search), phoneDigitsIn(search)].filter((one) => one !== null);
  return eb.or(writings.map((writing) => contains("searchText", writing)));
};

export const listPartners = (ctx, { search, status, ...page }) => {
  let firms = selectInReach(ctx, "partners").selectAll();
  if (search) firms = firms.where(matches(search));
  if (status === "expiring") {
    const horizon = shiftDate(indiaDate(ctx.now), REMINDER_DAYS[0]);
    firms = firms.where("status", "=", "approved").where("reraExpiry", "<=", horizon);
  } else if (status) firms = firms.where("status", "=", status);
  return readPage(firms, page, {
    keys: [status === "expiring" ? "reraExpiry" : "sortName", "id"],
    direction: "asc",
    present: (row) => presentPartner(row, ctx.caller),
  });
};

export const listSubmissionsOf = async (ctx, partnerId, page) => {
  await findInReach(ctx, "partners", partnerId);
  return readPage(selectSubmissionsOf(ctx.db, partnerId), page, {
    keys: ["submissions.id"],
    present: presentSubmission,
  });
};
