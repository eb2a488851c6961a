// A firm's history in words, for the screen and for paper.
import { labelsOf } from "#rules/partners/form";
import { maskAccount } from "#rules/partners/identifiers";
import { FIELD_LABELS, REVIEW_CHECKS, SUBMISSION_KINDS } from "#rules/partners/submissions";
import { formatPhone } from "#rules/phone";
import { formatDate } from "#rules/time";
import { formatStamp, statusChipOf } from "./firmStatus";

const TYPED_FIELDS = Object.keys(FIELD_LABELS).filter((field) => !field.endsWith("Url"));

export const titleOf = (submission) =>
  `${SUBMISSION_KINDS[submission.kind]} · ${statusChipOf(submission).label}`;

export const decisionOf = ({ decidedByName, decidedAt, ...submission }) =>
  decidedByName &&
  `${statusChipOf(submission).label} by ${decidedByName}, ${formatStamp(decidedAt)}`;

const checkedInWords = (checked) =>
  checked.map((one) => REVIEW_CHECKS[one]).join("; ") || "Nothing ticked";

/** `[label, text]` for what a submission changed and, for staff, how it was reviewed. */
export const remarksOn = ({ changedFields, approval }) =>
  [
    ["Changed", labelsOf(changedFields)],
    ["Checked", approval && checkedInWords(approval.checked)],
    ["Approved despite", approval?.warnings.join("; ")],
    ["Staff note", approval?.note],
  ].filter(([, text]) => text);

export const filesOf = ({ reraDocUrl, supportingFiles = [], approval }) => [
  { name: FIELD_LABELS.reraDocUrl, url: reraDocUrl },
  ...supportingFiles,
  ...(approval?.attachmentUrl ? [{ name: "Reviewer's file", url: approval.attachmentUrl }] : []),
];

const detailsOf = (record) => {
  const reraExpiry = formatDate(record.reraExpiry);
  const shown = { ...record, reraExpiry, bankAccount: maskAccount(record.bankAccount) };
  return TYPED_FIELDS.map((field) => [FIELD_LABELS[field], shown[field]]);
};

const submissionSection = (submission, index) => ({
  heading: `${index + 1}. ${titleOf(submission)}`,
  facts: [
    ["Sent", formatStamp(submission.submittedAt)],
    ["Decision", decisionOf(submission)],
    ["Reason", submission.reason],
    ...remarksOn(submission),
    ...detailsOf(submission),
    [
      "Files",
      filesOf(submission)
        .map(({ name, url }) => `${name}: ${url}`)
        .join("\n"),
    ],
  ],
});

const suspensionRow = (one) => [
  `${formatStamp(one.suspendedAt)}\n${one.suspendedByName}`,
  one.reason,
  one.reinstatedAt ? `${formatStamp(one.reinstatedAt)}\n${one.reinstatedByName}` : "Not yet",
];

/** The page to print, oldest first. `submissions` are all of the firm's, newest first. */
export const historyPage = ({ firm, submissions, printedBy, now }) => ({
  title: `${firm.firmName}: submissions and decisions`,
  subtitle: `Printed by ${printedBy}, ${formatStamp(now)}. Times are India time. For staff only.`,
  sections: [
    {
      heading: "The firm now",
      facts: [
        ["Status", statusChipOf(firm).label],
        ["Phone", formatPhone(firm.phone)],
        ...detailsOf(firm),
      ],
    },
    ...[...submissions].reverse().map(submissionSection),
    firm.suspensions.length > 0 && {
      heading: "Suspensions",
      table: {
        columns: ["Suspended", "Reason", "Reinstated"],
        rows: [...firm.suspensions].reverse().map(suspensionRow),
      },
    },
  ],
});
