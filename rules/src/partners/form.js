// The owner's form, step by step. Its values are the API's fields, and the account typed again.
import { expiryProblem } from "./expiry.js";
import { withoutGaps } from "./identifiers.js";
import { partnerSchema } from "./schemas.js";
import { documentProblem } from "./submissions.js";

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
