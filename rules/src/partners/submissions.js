export const FIELD_LABELS = {
  firmName: "Firm name",
  contactName: "Contact name",
  email: "E-mail",
  photoUrl: "Profile photo",
  reraNumber: "RERA number",
  reraExpiry: "RERA expiry date",
  reraDocUrl: "RERA certificate",
  taxId: "PAN or GSTIN",
  bankAccount: "Account number",
  bankCode: "IFSC",
};
export const SUBMISSION_FIELDS = Object.keys(FIELD_LABELS);

/** A submission's parts. The fields of one are sent, approved and refused together. */
export const PARTS = {
  rera: { label: "RERA registration", fields: ["reraNumber", "reraExpiry", "reraDocUrl"] },
  firm: { label: "Firm", fields: ["firmName", "contactName", "email", "photoUrl"] },
  bank: { label: "Tax and bank", fields: ["taxId", "bankAccount", "bankCode"] },
};

export const MAX_SUPPORTING_FILES = 4;

/** What a reviewer may say that they checked. */
export const REVIEW_CHECKS = {
  certificate: "The certificate",
  register: "The RERA authority's own register",
  bank: "The bank account",
};

export const SUBMISSION_KINDS = {
  onboarding: "Application",
  renewal: "Renewal",
  change: "Change of details",
};

export const wasApproved = ({ status }) => status === "approved" || status === "suspended";

export const changedFields = (before, after) =>
  SUBMISSION_FIELDS.filter((field) => before[field] !== after[field]);

export const fieldsOfParts = (parts) => parts.flatMap((part) => PARTS[part].fields);

/** The parts that can be decided or withdrawn one by one. An application stands or falls whole. */
export const separableParts = ({ kind, changedFields: fields }) => {
  const isChanged = (part) => PARTS[part].fields.some((field) => fields.includes(field));
  const parts = Object.keys(PARTS).filter(isChanged);
  return kind !== "onboarding" && parts.length > 1 ? parts : [];
};

/** Why these parts cannot be taken out of a submission, or null. */
export const partsProblem = (submission, parts) => {
  if (parts.length === 0) return null;
  const separable = separableParts(submission);
  if (separable.length === 0) return "This submission has no separate parts.";
  const stray = parts.find((part) => !separable.includes(part));
  if (stray) return `Nothing has changed under ${PARTS[stray].label}.`;
  return separable.every((part) => parts.includes(part)) ? "Leave at least one part." : null;
};

/** What is wrong with an approval that refuses some parts, by field, or null. */
export const refusedPartsProblems = (submission, { refusedParts = [], reason }) => {
  const problem = partsProblem(submission, refusedParts);
  if (problem) return { refusedParts: problem };
  return refusedParts.length > 0 && !reason ? { reason: "Say why that part is refused." } : null;
};

export const kindOfSubmission = (partner, details) => {
  if (!wasApproved(partner)) return "onboarding";
  return details.reraExpiry === partner.reraExpiry ? "change" : "renewal";
};

/** Only a new document ends a suspension by expiry. */
export const documentProblem = (partner, details) =>
  partner?.reraExpired && details.reraDocUrl === partner.reraDocUrl
    ? "This is the certificate that expired. Attach the renewed one."
    : null;

/**
 * For a sender who does not say which submission the account comes from. Half a change of bank
 * details may be meant for the `latest` submission's other half, though that one no longer waits.
 */
export const bankPairProblem = (input, base, latest) => {
  const changes = (field) => input[field] !== undefined && input[field] !== base[field];
  const isInDoubt = (field) => input[field] === undefined && latest[field] !== base[field];
  if (changes("bankCode") && isInDoubt("bankAccount")) {
    return { bankAccount: "Your last account was not approved. Enter the one for this IFSC." };
  }
  if (changes("bankAccount") && isInDoubt("bankCode")) {
    return { bankCode: "Your last IFSC was not approved. Enter the one for this account." };
  }
  return null;
};

/** What staff may do to a firm, besides deciding its submission. */
export const canSuspend = (partner) => wasApproved(partner) && !partner.suspensionReason;
export const canReinstate = (partner) => Boolean(partner.suspensionReason);

/** The firm's latest submission, if it waits, or was rejected and that has not been dismissed. */
export const openSubmissionOf = ({ submission }) =>
  ["pending", "rejected"].includes(submission?.status) && !submission.dismissedAt
    ? submission
    : null;

export const openRenewalOf = (partner) =>
  partner.submission?.kind === "renewal" ? openSubmissionOf(partner) : null;
