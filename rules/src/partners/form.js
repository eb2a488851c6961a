// The owner's form, step by step. Its values are the API's fields, the account typed again, and two
// for each supporting file.
import { sameValue } from "../changes.js";
import { expiryProblem } from "./expiry.js";
import { withoutGaps } from "./identifiers.js";
import { partnerSchema, supportingFileSchema } from "./schemas.js";
import {
  FIELD_LABELS,
  MAX_SUPPORTING_FILES,
  PARTS,
  SUBMISSION_FIELDS,
  documentProblem,
  wasApproved,
} from "./submissions.js";

export const FILE_SLOTS = Array.from({ length: MAX_SUPPORTING_FILES }, (_, index) => ({
  file: `file${index + 1}`,
  name: `fileName${index + 1}`,
}));

export const STEP_FIELDS = {
  rera: PARTS.rera.fields,
  firm: PARTS.firm.fields,
  bank: [...PARTS.bank.fields, "bankAccountAgain"],
  files: ["supportingFiles", ...FILE_SLOTS.flatMap(Object.values)],
  summary: [],
};
const STEPS = Object.keys(STEP_FIELDS);

/** The first step that holds one of these fields. */
export const firstStepWith = (fields) =>
  STEPS.find((step) => STEP_FIELDS[step].some((field) => fields.includes(field)));

const ENTRY_LABELS = { ...FIELD_LABELS, keepsAccount: FIELD_LABELS.bankAccount };

/** `IFSC, E-mail`, for some of the form's values. */
export const labelsOf = (fields) =>
  [...new Set(fields.map((field) => ENTRY_LABELS[field] ?? "Supporting files"))].join(", ");

const repeatProblem = ({ bankAccount, bankAccountAgain }) => {
  if (withoutGaps(bankAccountAgain) === "") return "Type the account number again.";
  return withoutGaps(bankAccountAgain) === withoutGaps(bankAccount)
    ? null
    : "The two account numbers differ. Check both against your passbook.";
};

/**
 * Gives the clean `details` to send, and a message in `problems` for each field that is wrong.
 * With `keepsAccount` the account number is left out, so the server takes the one that it has.
 */
export const checkForm = (values, { rule, now, partner, keepsAccount }) => {
  const details = {};
  const problems = {};
  for (const [field, schema] of Object.entries(partnerSchema(rule).shape)) {
    if (field === "bankAccount" && keepsAccount) continue;
    const { data, error } = schema.safeParse(values[field]);
    if (error) problems[field] = error.issues[0].message;
    else details[field] = data;
  }
  details.supportingFiles = [];
  for (const { file, name } of FILE_SLOTS.filter((slot) => values[slot.file])) {
    const { data, error } = supportingFileSchema.safeParse({
      name: values[name],
      url: values[file],
    });
    if (error) problems[name] = error.issues[0].message;
    else details.supportingFiles.push(data);
  }
  const further = {
    reraExpiry: details.reraExpiry && expiryProblem(details.reraExpiry, now),
    reraDocUrl: documentProblem(partner, details),
    bankAccountAgain: details.bankAccount && repeatProblem(values),
  };
  for (const [field, problem] of Object.entries(further)) if (problem) problems[field] = problem;
  return { details, problems };
};

/**
 * What the form holds when it opens to `apply`, `resubmit`, `renew` or `change`:
 *
 * - `details`, whose account is masked, or what staff filled in when they invited the firm
 * - `source`, which is sent with them, so that the server takes the account from the same place
 * - `current`, which changes are shown against
 * - `carried`, the fields in which `details` already differ from an approved firm's
 */
export const openingDetails = (purpose, { member, partner, invitation }) => {
  if (!partner) return { details: { ...invitation }, current: {}, carried: [] };
  const { submission } = partner;
  const held = { ...partner, photoUrl: member.photoUrl };
  const continues =
    submission.status === "pending" || (purpose === "resubmit" && submission.status !== "approved");
  const base = continues ? submission : held;
  return {
    details: { ...base, ...(purpose === "renew" && { reraExpiry: null, reraDocUrl: null }) },
    source: { after: submission.id, basedOn: continues ? submission.id : null },
    current: wasApproved(partner) ? held : base,
    carried: continues && wasApproved(partner) ? submission.changedFields : [],
  };
};

const differing = (before, details) =>
  SUBMISSION_FIELDS.filter(
    (field) => field in before && field in details && before[field] !== details[field],
  );

/** The present value of each field that sending these details would change. */
export const earlierValues = ({ current, carried }, details) => {
  // Two accounts may look the same when masked.
  const account = carried.filter((field) => field === "bankAccount");
  const fields = [...differing(current, details), ...account];
  return Object.fromEntries(fields.map((field) => [field, current[field]]));
};

/** `checked` is from checkForm. What was rejected may go again as it was: the cause may lie elsewhere. */
export const hasNothingToSend = (opening, { details, problems }) =>
  ["approved", "pending"].includes(opening.details.status) &&
  sameValue(opening.details.supportingFiles ?? [], details.supportingFiles) &&
  differing(opening.details, details).length + Object.keys(problems).length === 0;

/** What the form opens for. Only a firm that was approved may ask to `renew` or `change`. */
export const purposeOf = (partner, asked) => {
  if (!partner) return "apply";
  return wasApproved(partner) && ["renew", "change"].includes(asked) ? asked : "resubmit";
};
