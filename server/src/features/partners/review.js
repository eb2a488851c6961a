// The queue, and the checks that are done for whoever reviews it.
import { firmStatusAt } from "../../db/deadlines.js";
import { readPage } from "../../db/paging.js";
import { readRow } from "../../db/rows.js";
import { checkCertificate, findReading } from "../certificates/service.js";
import { presentSubmission } from "./present.js";
import { findSubmission, readSubmission, selectSubmissions } from "./queries.js";
import { readSuspensions } from "./suspensions.js";

const DUPLICATE_KEYS = { reraNumber: "reraKey", taxId: "pan", bankAccount: "bankAccount" };
const MAX_DUPLICATES_SHOWN = 10;

export const countWaitingSubmissions = async ({ db }) => {
  const { count } = await db
    .selectFrom("submissions")
    .select((eb) => eb.fn.countAll().as("count"))
    .where("status", "=", "pending")
    .executeTakeFirstOrThrow();
  return count;
};

export const listWaitingSubmissions = async (ctx, query) => {
  const waiting = selectSubmissions(ctx.db).where("submissions.status", "=", "pending");
  const [page, total] = await Promise.all([
    readPage(waiting, query, {
      keys: ["submissions.id"],
      direction: "asc",
      present: presentSubmission,
    }),
    countWaitingSubmissions(ctx),
  ]);
  return { ...page, total };
};

/** Other firms that hold, or have asked for, this submission's value of a field. */
const findDuplicates = async ({ db, now }, submission, field) => {
  const key = DUPLICATE_KEYS[field];
  const firms = await db
    .selectFrom("submissions")
    .innerJoin("partners", "partners.id", "submissions.partnerId")
    .select(["partners.id as partnerId", "partners.firmName", firmStatusAt(now).as("status")])
    .distinct()
    .where(`submissions.${key}`, "=", submission[key])
    .where("partners.id", "<>", submission.partnerId)
    .where((eb) =>
      eb("submissions.status", "=", "pending").or(
        "submissions.id",
        "=",
        eb.ref("partners.submissionId"),
      ),
    )
    .orderBy("partners.id")
    .limit(MAX_DUPLICATES_SHOWN)
    .execute();
  return firms.map((firm) => ({ field, ...firm }));
};

const findChanges = async (db, submission) => {
  if (!submission.comparedWithId) return null;
  const before = await readRow(db, "submissions", submission.comparedWithId);
  const fields = JSON.parse(submission.changedFields);
  return {
    since: before.status,
    before: Object.fromEntries(fields.map((one) => [one, before[one]])),
  };
};

export const checksOf = async (ctx, submission) => {
  const [certificate, changes, ...duplicates] = await Promise.all([
    checkCertificate(ctx, submission.reraDocUrl, submission),
    findChanges(ctx.db, submission),
    ...Object.keys(DUPLICATE_KEYS).map((field) => findDuplicates(ctx, submission, field)),
  ]);
  return { certificate, changes, duplicates: duplicates.flat() };
};

/** The firm that waits behind this submission, or after the last the first. */
const findNextWaiting = async (db, { id }) => {
  const first = (side) =>
    db
      .selectFrom("submissions")
      .select("partnerId")
      .where("status", "=", "pending")
      .where("id", side, id)
      .orderBy("id")
      .limit(1)
      .executeTakeFirst();
  return ((await first(">")) ?? (await first("<")))?.partnerId ?? null;
};

/**
 * What staff see of a firm besides: whole account numbers, its suspensions, and the checks on the
 * submission that waits, or else on the details that it holds. For a GET only, since other replies
 * are stored.
 */
export const reviewOf = async (ctx, partner) => {
  const waiting = await findSubmission(ctx.db, partner.id, "pending");
  const shown = waiting ?? (await readSubmission(ctx.db, partner.submissionId));
  return {
    bankAccount: partner.bankAccount,
    submission: { ...presentSubmission(shown), bankAccount: shown.bankAccount },
    checks: await checksOf(ctx, shown),
    reading: await findReading(ctx, shown.reraDocUrl),
    suspensions: await readSuspensions(ctx.db, partner.id),
    nextPartnerId: waiting ? await findNextWaiting(ctx.db, waiting) : null,
  };
};
