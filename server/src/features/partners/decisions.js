// What staff decide about a firm.
import { expiryProblem } from "#rules/partners/expiry";
import {
  canReinstate,
  canSuspend,
  documentProblem,
  fieldsOfParts,
  refusedPartsProblems,
  wasApproved,
} from "#rules/partners/submissions";
import { updateRow } from "../../db/rows.js";
import { conflict, invalid } from "../../refusals.js";
import { stale } from "../../stale.js";
import { record } from "../events/record.js";
import { hasOwner } from "../members/accounts.js";
import { recordApproval } from "./approvals.js";
import { getPartner } from "./directory.js";
import { watchExpiry } from "./expiry.js";
import { alreadyDecided, endSubmission, startRemainder, startSubmission } from "./lifecycle.js";
import { presentPartner, presentSubmission } from "./present.js";
import { adoptDetails, findLatestSubmission, lockFirm } from "./queries.js";
import { recordReinstatement, recordSuspension } from "./suspensions.js";

/** The waiting submission, provided that it is the one that the reviewer saw. */
const submissionSeen = async (ctx, partnerId, submissionId) => {
  const latest = await findLatestSubmission(ctx.db, partnerId);
  if (submissionId && submissionId !== latest.id) {
    if (latest.partOfId === submissionId && latest.status === "rejected") {
      throw alreadyDecided({ ...latest, status: "split" });
    }
    const message = "The firm has sent newer details. Review those instead.";
    throw stale(message, await getPartner(ctx, partnerId), ["submission"]);
  }
  if (latest.status !== "pending") throw alreadyDecided(latest);
  if (!submissionId && latest.comparedWithId) {
    throw invalid({
      submissionId: "This firm has sent several submissions. Name the one you saw.",
    });
  }
  return latest;
};

// What is stored of an approved firm. Expiry is not, since it follows from the date.
const statusUnder = (suspensionReason) => (suspensionReason ? "suspended" : "approved");

const approve = async (ctx, before, submission, review) => {
  const problem = expiryProblem(submission.reraExpiry, ctx.now);
  if (problem) throw conflict("rera_expired", `${problem} Reject it, so the firm sends a new one.`);
  if (documentProblem(before, submission)) {
    throw conflict(
      "rera_expired",
      "This came with the certificate that has since expired. Reject it, so the firm sends a new one.",
    );
  }

  await recordApproval(ctx, before, submission, review);
  await endSubmission(ctx, submission, { status: "approved" });
  const status = statusUnder(before.suspensionReason);
  const partner = await adoptDetails(ctx.db, before, submission, { status });
  await watchExpiry(ctx, partner);
  const statusChanged = before.status !== status;
  await record(ctx, "partner.approved", { ...partner, kind: submission.kind, statusChanged });
  return partner;
};

const reject = async (ctx, partner, submission, reason) => {
  await endSubmission(ctx, submission, { status: "rejected", reason });
  await record(ctx, "partner.rejected", { ...partner, kind: submission.kind, reason });
  if (wasApproved(partner)) return partner;
  return updateRow(ctx.db, "partners", partner.id, { status: "rejected", rejectionReason: reason });
};

/** What was sent stays on record as it was, and two submissions follow it, each with its decision. */
const approveInPart = async (ctx, before, whole, review) => {
  await endSubmission(ctx, whole, { status: "split" });
  const taken = await startRemainder(ctx, before, whole, fieldsOfParts(review.refusedParts));
  const partner = await approve(ctx, before, taken, review);
  const refused = await startSubmission(ctx, partner, whole, {
    comparedWith: taken,
    partOf: whole,
  });
  return reject(ctx, partner, refused, review.reason);
};

export const approvePartner = async (ctx, id, { submissionId, ...review }) => {
  const partner = await lockFirm(ctx, id);
  const submission = await submissionSeen(ctx, id, submissionId);
  const problems = refusedPartsProblems(presentSubmission(submission), review);
  if (problems) throw invalid(problems);
  const decide = review.refusedParts?.length > 0 ? approveInPart : approve;
  return presentPartner(await decide(ctx, partner, submission, review), ctx);
};

export const rejectPartner = async (ctx, id, { submissionId, reason }) => {
  const partner = await lockFirm(ctx, id);
  const submission = await submissionSeen(ctx, id, submissionId);
  return presentPartner(await reject(ctx, partner, submission, reason), ctx);
};

const setSuspension = async (ctx, partner, suspensionReason) => {
  const status = statusUnder(suspensionReason);
  const row = await updateRow(ctx.db, "partners", partner.id, { status, suspensionReason });
  return presentPartner(row, ctx);
};

export const suspendPartner = async (ctx, id, { reason }) => {
  const partner = await lockFirm(ctx, id);
  if (!canSuspend(partner)) {
    throw wasApproved(partner)
      ? conflict("already_suspended", "This firm is already suspended.")
      : conflict("not_approved", "Only an approved firm can be suspended.");
  }
  await record(ctx, "partner.suspended", { ...partner, reason });
  await recordSuspension(ctx, id, reason);
  return setSuspension(ctx, partner, reason);
};

export const reinstatePartner = async (ctx, id) => {
  const partner = await lockFirm(ctx, id);
  if (!canReinstate(partner)) {
    const message = partner.reraExpired
      ? "This firm's RERA registration has expired. Only an approved renewal lifts that."
      : "This firm is not suspended.";
    throw conflict("not_suspended", message);
  }
  if (!(await hasOwner(ctx.db, id))) {
    throw conflict("no_owner", "The owner's number was released, so this firm cannot work again.");
  }
  await record(ctx, "partner.reinstated", partner);
  await recordReinstatement(ctx, id);
  return setSuspension(ctx, partner, null);
};
