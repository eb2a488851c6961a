// What a reviewer checked before approving. It has a table of its own, which only staff read.
import { findingsOn } from "#rules/partners/findings";
import { insertRow, isAmong } from "../../db/rows.js";
import { attachUpload } from "../uploads/service.js";
import { checksOf } from "./review.js";

/** Call it while the submission still waits, since that is what the checks were made on. */
export const recordApproval = async (ctx, partner, submission, review) => {
  const { checked = [], note = null, attachmentUrl = null } = review;
  if (attachmentUrl) {
    await attachUpload(ctx, attachmentUrl, { field: "attachmentUrl", audience: "staff" });
  }
  const checks = await checksOf(ctx, submission);
  const warnings = findingsOn({ ...partner, submission, checks }, ctx.now)
    .filter(({ tone }) => tone === "warning")
    .map(({ text }) => text);
  await insertRow(ctx.db, "approvals", {
    id: submission.id,
    checked: JSON.stringify([...new Set(checked)]),
    warnings: JSON.stringify(warnings),
    note,
    attachmentUrl,
  });
};

const presentApproval = ({ checked, warnings, note, attachmentUrl }) => ({
  checked: JSON.parse(checked),
  warnings: JSON.parse(warnings),
  note,
  attachmentUrl,
});

/** Gives each submission its `approval`, or null. */
export const withApprovals = async (db, submissions) => {
  const ids = submissions.map(({ id }) => id);
  const rows = await db.selectFrom("approvals").selectAll().where(isAmong("id", ids)).execute();
  const approvals = new Map(rows.map((row) => [row.id, presentApproval(row)]));
  return submissions.map((one) => ({ ...one, approval: approvals.get(one.id) ?? null }));
};
