import * as z from "zod";
import { REVIEW_CHECKS, SUBMISSION_FIELDS, SUBMISSION_KINDS } from "#rules/partners/submissions";
import {
  count,
  date,
  flag,
  id,
  instant,
  listOf,
  named,
  oneOf,
  onlyFor,
  pageOf,
  shape,
  text,
} from "../../replies/shapes.js";
import { certificateCheck, reading } from "../certificates/replies.js";

export const firmStatus = oneOf(["pending", "approved", "rejected", "suspended"]);
const submissionStatus = oneOf([
  "pending",
  "approved",
  "rejected",
  "replaced",
  "withdrawn",
  "split",
]);
const submissionField = oneOf(SUBMISSION_FIELDS);

const registration = {
  firmName: text,
  contactName: text,
  email: text,
  reraNumber: text,
  reraExpiry: date,
};
const papers = {
  reraDocUrl: text,
  taxId: text,
  bankAccount: text.describe("Masked, except where staff read one firm"),
  bankCode: text,
};

export const firm = named("Firm", {
  id,
  ...registration,
  phone: text,
  status: firmStatus,
  reraExpired: flag,
  createdAt: instant,
  ...onlyFor("the owner and staff", {
    ...papers,
    rejectionReason: text.nullable(),
    suspensionReason: text.nullable(),
  }),
});
export const firmPage = pageOf(firm);

export const submission = named("Submission", {
  id,
  partnerId: id,
  kind: oneOf(SUBMISSION_KINDS),
  status: submissionStatus,
  ...registration,
  ...papers,
  photoUrl: text.nullable(),
  changedFields: listOf(submissionField),
  submittedAt: instant,
  decidedAt: instant.nullable(),
  decidedByName: text.nullable(),
  reason: text.nullable(),
  supportingFiles: listOf(shape({ name: text, url: text })),
  partOfId: id.nullable().describe("The submission that this one was cut from"),
  dismissedAt: instant.nullable(),
});

const approval = shape({
  checked: listOf(oneOf(REVIEW_CHECKS)),
  warnings: listOf(text).describe("What the server's own checks warned of at the time"),
  note: text.nullable(),
  attachmentUrl: text.nullable(),
});
export const submissionPage = pageOf(
  submission.extend(onlyFor("staff", { approval: approval.nullable() })),
);
export const submissionQueue = pageOf(submission, { total: count });

const checks = shape({
  certificate: certificateCheck,
  changes: shape({
    since: submissionStatus,
    before: z.partialRecord(submissionField, text.nullable()),
  }).nullable(),
  duplicates: listOf(
    shape({ field: submissionField, partnerId: id, firmName: text, status: firmStatus }),
  ),
});

const suspension = shape({
  id,
  reason: text,
  suspendedAt: instant,
  suspendedByName: text,
  reinstatedAt: instant.nullable(),
  reinstatedByName: text.nullable(),
});

export const ownFirm = firm.extend(onlyFor("the owner and staff", { submission }));
export const firmDetail = named("FirmDetail", {
  ...ownFirm.shape,
  ...onlyFor("staff", {
    checks,
    reading,
    suspensions: listOf(suspension),
    nextPartnerId: id.nullable(),
  }),
});
