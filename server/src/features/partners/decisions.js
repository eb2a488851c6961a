// What staff decide about a firm.
import { expiryProblem } from "#rules/partners/expiry";
import {
  canReinstate,
  canSuspend,
  documentProblem,
  wasApproved,
} from "#rules/partners/submissions";
import { updateRow } from "../../db/rows.js";
import { conflict, invalid } from "../../refusals.js";
import { stale } from "../../stale.js";
import { record } from "../events/record.js";
import { hasOwner } from "../members/accounts.js";
import { getPartner } from "./directory.js";
import { watchExpiry } from "./expiry.js";
import { presentPartner } from "./present.js";
import { adoptDetails, findLatestSubmission, lockFirm } from "./queries.js";
import { recordReinstatement, recordSuspension } from "./suspensions.js";

/** The waiting submission, provided that it is the one that the reviewer saw. */
const submissionSeen = async (ctx, partnerId, submissionId) => {
  const latest = await findLatestSubmission(ctx.db, partnerId);
  if (submissionId && submissionId !== latest.id) {
    const message = "The firm has sent newer details. Review those instead.";
    throw stale(message, await getPartner(ctx, partnerId), ["submission"]);
  }
  if (latest.status !== "pending") {
    throw conflict("already_decided", `${latest.decidedByName} has already ${latest.status} this.`);
  }
  if (!submissionId && latest.comparedWithId) {
    throw invalid({
      submissionId: "This firm has sent several submissions. Name the one you saw.",
    });
  }
  return latest;
};

// What is stored of an approved firm. Expiry is not, since it follows from the date.
const statusUnder = (suspensionReason) => (suspensionReason ? "suspended" : "approved");

const decide = ({ db, now, caller }, submission, outcome) =>
  updateRow(db, "submissions", submission.id, {
    ...outcome,
    decidedAt: now,
    decidedById: caller.id,
  });

export const approvePartner = async (ctx, id, { submissionId }) => {
  const before = await lockFirm(ctx, id);
  const submission = await submissionSeen(ctx, id, submissionId);
  const problem = expiryProblem(submission.reraExpiry, ctx.now);
  if (problem) throw conflict("rera_expired", `${problem} Reject it, so the firm sends a new one.`);
  if (documentProblem(before, submission)) {
    throw conflict(
      "rera_expired",
      "This came with the certificate that has since expired. Reject it, so the firm sends a new one.",
    );
  }

  await decide(ctx, submission, { status: "approved" });
  const status = statusUnder(before.suspensionReason);
  const partner = await adoptDetails(ctx.db, before, submission, { status });
  await watchExpiry(ctx, partner);
  const statusChanged = before.status !== status;
  await record(ctx, "partner.approved", { ...partner, kind: submission.kind, statusChanged });
  return presentPartner(partner, ctx);
};

export const rejectPartner = async (ctx, id, { submissionId, reason }) => {
  let partner = await lockFirm(ctx, id);
  const submission = await submissionSeen(ctx, id, submissionId);
  await decide(ctx, submission, { status: "rejected", reason });
  if (!wasApproved(partner)) {
    partner = await updateRow(ctx.db, "partners", id, {
      status: "rejected",
      rejectionReason: reason,
    });
  }
  await record(ctx, "partner.rejected", { ...partner, kind: submission.kind, reason });
  return presentPartner(partner, ctx);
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
