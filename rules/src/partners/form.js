// The owner's form, step by step. Its values are the API's fields, and the account typed again.
import { expiryProblem } from "./expiry.js";
import { withoutGaps } from "./identifiers.js";
import { partnerSchema } from "./schemas.js";
import { documentProblem, wasApproved } from "./submissions.js";

export const STEP_FIELDS = {
  firm: ["firmName", "contactName", "email", "photoUrl"],
  rera: ["reraNumber", "reraExpiry", "reraDocUrl"],
  bank: ["taxId", "bankAccount", "bankAccountAgain", "bankCode"],
  summary: [],
};
export const STEPS = Object.keys(STEP_FIELDS);

/** The first step that holds one of these fields. */
export const firstStepWith = (fields) =>
  STEPS.find((step) => STEP_FIELDS[step].some((field) => fields.includes(field)));

const repeatProblem = ({ bankAccount, bankAccountAgain }) => {
  if (withoutGaps(bankAccountAgain) === "") return "Type the account number again.";
  return withoutGaps(bankAccountAgain) === withoutGaps(bankAccount)
    ? null
    : "The two account numbers differ. Check both against your passbook.";
};

/**
 * Gives the clean `details` to send, and a message in `problems` for each field that is wrong.
 * With `keepsAccount` the account number is left out, so the server keeps the one that it has.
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
  const further = {
    reraExpiry: details.reraExpiry && expiryProblem(details.reraExpiry, now),
    reraDocUrl: documentProblem(partner, details),
    bankAccountAgain: details.bankAccount && repeatProblem(values),
  };
  for (const [field, problem] of Object.entries(further)) if (problem) problems[field] = problem;
  return { details, problems };
};

/**
 * What the form holds when it opens to `apply`, `resubmit`, `renew` or `change`. `heldAccount`
 * is the masked account that the server keeps if none is typed, where that is the one meant.
 */
export const openingDetails = (purpose, { member, partner }) => {
  if (!partner) return { details: {}, heldAccount: null };
  const { submission } = partner;
  const held =
    submission.status === "pending" ? submission : { ...partner, photoUrl: member.photoUrl };
  if (purpose !== "resubmit") {
    const renewed = purpose === "renew" && { reraExpiry: null, reraDocUrl: null };
    return { details: { ...held, ...renewed }, heldAccount: held.bankAccount };
  }
  const lostItsAccount =
    submission.status === "rejected" &&
    wasApproved(partner) &&
    submission.changedFields.includes("bankAccount");
  return { details: submission, heldAccount: lostItsAccount ? null : held.bankAccount };
};

/** What the form opened with, for each field that the owner has since changed. */
export const earlierValues = (opening, details) => {
  const isChanged = (field) =>
    field === "bankAccount" ? opening.heldAccount : opening.details[field] !== details[field];
  const wasKnown = (field) =>
    field === "photoUrl" ? field in opening.details : opening.details[field];
  const changed = Object.keys(details).filter((field) => wasKnown(field) && isChanged(field));
  return Object.fromEntries(changed.map((field) => [field, opening.details[field]]));
};

/** `checked` is from checkForm. What was rejected may go again as it was: the cause may lie elsewhere. */
export const hasNothingToSend = (purpose, opening, { details, problems }) => {
  const mustChange =
    purpose === "change" || (purpose === "resubmit" && opening.details.status !== "rejected");
  return (
    mustChange && Object.keys({ ...earlierValues(opening, details), ...problems }).length === 0
  );
};

/** What the form opens for. Only a firm that was approved may ask to `renew` or `change`. */
export const purposeOf = (partner, asked) => {
  if (!partner) return "apply";
  return wasApproved(partner) && ["renew", "change"].includes(asked) ? asked : "resubmit";
};
