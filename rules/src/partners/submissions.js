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

export const SUBMISSION_KINDS = {
  onboarding: "Application",
  renewal: "Renewal",
  change: "Change of details",
};

export const wasApproved = ({ status }) => status === "approved" || status === "suspended";

/** Either cause suspends a firm that was approved, and each is lifted by itself. */
export const statusOfApproved = ({ reraExpired, suspensionReason }) =>
  reraExpired || suspensionReason ? "suspended" : "approved";

export const changedFields = (before, after) =>
  SUBMISSION_FIELDS.filter((field) => before[field] !== after[field]);

export const kindOfSubmission = (partner, details) => {
  if (!wasApproved(partner)) return "onboarding";
  return details.reraExpiry === partner.reraExpiry ? "change" : "renewal";
};

/** Only a new document ends a suspension by expiry. */
export const documentProblem = (partner, details) =>
  partner?.reraExpired && details.reraDocUrl === partner.reraDocUrl
    ? "This is the certificate that expired. Attach the renewed one."
    : null;

/** What staff may do to a firm, besides deciding its submission. */
export const canSuspend = (partner) => wasApproved(partner) && !partner.suspensionReason;
export const canReinstate = (partner) => Boolean(partner.suspensionReason);

/** The firm's latest submission, if it is a renewal that has not been approved. */
export const openRenewalOf = ({ submission }) =>
  submission?.kind === "renewal" && submission.status !== "approved" ? submission : null;
