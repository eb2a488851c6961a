// How a submission begins and ends. The caller has locked its firm.
import { panOf, reraKeyOf } from "#rules/partners/identifiers";
import { changedFields, kindOfSubmission } from "#rules/partners/submissions";
import { startOfIndiaDay } from "#rules/time";
import { insertRow, newId, readRow, updateRow } from "../../db/rows.js";
import { conflict } from "../../refusals.js";
import { record } from "../events/record.js";
import { clearTimers, setTimers } from "../timers/service.js";
import { detailsOf } from "./queries.js";

/** Stores a waiting submission. `sent` has its details and its `supportingFiles` as stored. */
export const startSubmission = async (ctx, partner, sent, options = {}) => {
  const { id = newId(), comparedWith, partOf } = options;
  const details = detailsOf(sent);
  await setTimers(ctx, id, { submissionExpiry: startOfIndiaDay(details.reraExpiry) });
  return insertRow(ctx.db, "submissions", {
    id,
    partnerId: partner.id,
    kind: kindOfSubmission(partner, details),
    status: "pending",
    ...details,
    supportingFiles: sent.supportingFiles,
    reraKey: reraKeyOf(details.reraNumber),
    pan: panOf(details.taxId),
    comparedWithId: comparedWith?.id ?? null,
    changedFields: JSON.stringify(comparedWith ? changedFields(comparedWith, details) : []),
    partOfId: partOf?.id ?? null,
    submittedAt: partOf?.submittedAt ?? ctx.now,
    decidedAt: null,
    reason: null,
    dismissedAt: null,
  });
};

export const endSubmission = async (ctx, { id }, outcome) => {
  await clearTimers(ctx, id);
  const ending = { decidedAt: ctx.now, decidedById: ctx.caller.id, ...outcome };
  return updateRow(ctx.db, "submissions", id, ending);
};

/** What is left of a submission when some `fields` go back to the firm's approved details. */
export const startRemainder = async (ctx, partner, whole, fields) => {
  const held = await readRow(ctx.db, "submissions", partner.submissionId);
  const left = { ...whole, ...Object.fromEntries(fields.map((field) => [field, held[field]])) };
  return startSubmission(ctx, partner, left, { comparedWith: held, partOf: whole });
};

export const alreadyDecided = ({ status, decidedByName }) => {
  const message = {
    replaced: "Newer details have replaced these.",
    split: `${decidedByName} has already decided this.`,
  }[status];
  return conflict("already_decided", message ?? `${decidedByName} has already ${status} this.`);
};

/** From its expiry date a submission cannot be approved, and only its owner can mend that. */
export const warnOfExpiredSubmission = async (ctx, { targetId }) => {
  const submission = await readRow(ctx.db, "submissions", targetId);
  await record(ctx, "partner.submission_expired", { ...submission, id: submission.partnerId });
};
