// What an owner may do with a submission once it is sent.
import { fieldsOfParts, partsProblem, wasApproved } from "#rules/partners/submissions";
import { findInReach } from "../../access/reach.js";
import { updateRow } from "../../db/rows.js";
import { conflict, invalid } from "../../refusals.js";
import { record } from "../events/record.js";
import { getOwnFirm } from "./directory.js";
import { alreadyDecided, endSubmission, startRemainder } from "./lifecycle.js";
import { presentSubmission } from "./present.js";
import { lockFirm, readSubmission } from "./queries.js";

/** With `parts`, the rest goes on waiting as a submission of its own. */
export const withdrawSubmission = async (ctx, id, { parts = [] }) => {
  const partner = await lockFirm(ctx, (await findInReach(ctx, "submissions", id)).partnerId);
  const submission = await readSubmission(ctx.db, id);
  if (submission.status !== "pending") throw alreadyDecided(submission);
  const problem = partsProblem(presentSubmission(submission), parts);
  if (problem) throw invalid({ parts: problem });

  await endSubmission(ctx, submission, { status: "withdrawn" });
  if (parts.length > 0) await startRemainder(ctx, partner, submission, fieldsOfParts(parts));
  // The firm then stands as a rejected one does: it may apply again, or have its number released.
  if (!wasApproved(partner)) {
    const rejectionReason = "The owner withdrew the application.";
    await updateRow(ctx.db, "partners", partner.id, { status: "rejected", rejectionReason });
  }
  await record(ctx, "partner.withdrew", { ...partner, kind: submission.kind, parts });
  return getOwnFirm(ctx);
};

/** Notes that the owner has read a rejection, and will let it stand. */
export const dismissRejection = async (ctx, id) => {
  const { status, dismissedAt } = await findInReach(ctx, "submissions", id);
  if (status !== "rejected") throw conflict("not_rejected", "This was not rejected.");
  await updateRow(ctx.db, "submissions", id, { dismissedAt: dismissedAt ?? ctx.now });
  return getOwnFirm(ctx);
};
