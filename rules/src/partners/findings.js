import { expiryProblem } from "./expiry.js";
import { FIELD_LABELS, documentProblem } from "./submissions.js";
import { formatDate } from "../time.js";

const finding = (tone, text, more) => ({ tone, text, ...more });

const certificateFindings = ({ reraNumber, reraExpiry, latestDate }) => {
  if (reraNumber === "no_text") {
    return [finding("info", "The certificate has no text to check. Compare it by eye.")];
  }
  const inText = (name, result, note) =>
    result === "found"
      ? finding("success", `${name} found in the certificate`)
      : finding("warning", `${name} not found in the certificate`, { note });
  return [
    inText("RERA number", reraNumber),
    inText(
      "Expiry date",
      reraExpiry,
      latestDate && `The latest date in it is ${formatDate(latestDate)}.`,
    ),
  ];
};

const duplicateFindings = (duplicates) =>
  duplicates.length === 0
    ? [finding("success", "No other firm has this RERA number, tax ID or account")]
    : duplicates.map(({ field, firmName, status, partnerId }) =>
        finding("warning", `${FIELD_LABELS[field]} is also used by ${firmName}`, {
          note: `That firm is ${status}.`,
          partnerId,
        }),
      );

const SINCE = { approved: "the approved details", rejected: "the rejected submission" };

const changeFindings = ({ since, before }) => {
  const base = SINCE[since] ?? "the last submission";
  const names = Object.keys(before).map((field) => FIELD_LABELS[field]);
  if (names.length === 0) return [finding("warning", `Nothing has changed since ${base}`)];
  const isApproved = since === "approved";
  return [
    finding("info", `Changed since ${base}`, { note: names.join(", ") }),
    isApproved &&
      (before.bankAccount || before.bankCode) &&
      finding("warning", "Payments would go to other bank details", {
        note: "Confirm this with the owner before you approve.",
      }),
    isApproved &&
      (before.reraNumber || before.reraExpiry) &&
      !before.reraDocUrl &&
      finding("warning", "The registration changed, but the certificate is the old one"),
  ].filter(Boolean);
};

const OLD_CERTIFICATE = "This came with the certificate that has since expired.";
const GRAVITY = ["danger", "warning", "info", "success"];

/** The server's checks on a firm as `{tone, text, note?, partnerId?}`, gravest first. */
export const findingsOn = (firm, now) => {
  const { submission, checks } = firm;
  const waits = submission.status === "pending";
  const expired = waits && expiryProblem(submission.reraExpiry, now);
  return [
    ...(expired ? [finding("danger", expired)] : []),
    ...(waits && documentProblem(firm, submission) ? [finding("danger", OLD_CERTIFICATE)] : []),
    ...certificateFindings(checks.certificate),
    ...duplicateFindings(checks.duplicates),
    ...(waits && checks.changes ? changeFindings(checks.changes) : []),
  ].sort((a, b) => GRAVITY.indexOf(a.tone) - GRAVITY.indexOf(b.tone));
};
