import { paperProblem } from "./advice.js";
import { expiryProblem, shorteningOf } from "./expiry.js";
import { FIELD_LABELS, documentProblem } from "./submissions.js";
import { formatDate } from "../time.js";

const finding = (tone, text, more) => ({ tone, text, ...more });

const VALUE_NAMES = { reraNumber: "RERA number", reraExpiry: "Expiry date", holderName: "Name" };
const BY_EYE = "Compare it by eye.";

const whatItSays = (value, { read, latestDate }) => {
  if (value === "holderName") return read.holderName && `It is granted to ${read.holderName}.`;
  if (value === "reraNumber") return read.reraNumber && `It reads ${read.reraNumber}.`;
  if (read.reraExpiry) return `It reads ${formatDate(read.reraExpiry)}.`;
  return latestDate && `The latest date in it is ${formatDate(latestDate)}.`;
};

const valueFinding = (value, check) => {
  const name = VALUE_NAMES[value];
  if (check[value] === "no_text")
    return finding("info", `${name} could not be read`, { note: BY_EYE });
  const more = { value, note: whatItSays(value, check) };
  if (check[value] === "found") return finding("success", `${name} found in the certificate`, more);
  const isAnothers = value === "holderName" && check.read.holderName;
  const text = isAnothers
    ? "The certificate is in another name"
    : `${name} not found in the certificate`;
  return finding("warning", text, more);
};

const certificateFindings = (check) => {
  const values = Object.keys(VALUE_NAMES);
  const problem = paperProblem(check);
  // Whatever stands on another paper, or on a page that cannot be read, proves nothing.
  if (problem) return [finding("warning", problem.title, { note: BY_EYE })];
  if (check.state === "reading" && values.every((value) => check[value] === "no_text")) {
    return [finding("info", "The certificate is still being read", { note: BY_EYE })];
  }
  return values.map((value) => valueFinding(value, check));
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

const changeFindings = ({ since, before }, submission) => {
  const base = SINCE[since] ?? "the last submission";
  const names = Object.keys(before).map((field) => FIELD_LABELS[field]);
  if (names.length === 0) return [finding("warning", `Nothing has changed since ${base}`)];
  const isApproved = since === "approved";
  const shortening = isApproved && shorteningOf(before.reraExpiry, submission.reraExpiry);
  return [
    shortening && finding("warning", shortening.title, { note: shortening.note }),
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

/**
 * The server's checks on a firm as `{tone, text, note?, partnerId?, value?}`, gravest first.
 * `value` names the certificate's value that a finding is about.
 */
export const findingsOn = (firm, now) => {
  const { submission, checks } = firm;
  const waits = submission.status === "pending";
  const expired = waits && expiryProblem(submission.reraExpiry, now);
  return [
    ...(expired ? [finding("danger", expired)] : []),
    ...(waits && documentProblem(firm, submission) ? [finding("danger", OLD_CERTIFICATE)] : []),
    ...certificateFindings(checks.certificate),
    ...duplicateFindings(checks.duplicates),
    ...(waits && checks.changes ? changeFindings(checks.changes, submission) : []),
  ].sort((a, b) => GRAVITY.indexOf(a.tone) - GRAVITY.indexOf(b.tone));
};
