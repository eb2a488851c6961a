// Account numbers leave here masked. Only the reviewer's view in review.js has them whole.
import { maskAccount } from "#rules/partners/identifiers";
import { may } from "#rules/permissions";
import { firmAt } from "#rules/standing";

// A member, and staff with other duties, get no bank details and no document.
const partnerSeenBy = (caller, row) => ({
  id: row.id,
  firmName: row.firmName,
  contactName: row.contactName,
  phone: row.phone,
  email: row.email,
  reraNumber: row.reraNumber,
  reraExpiry: row.reraExpiry,
  status: row.status,
  reraExpired: row.reraExpired,
  createdAt: row.createdAt,
  ...(may(caller, "seeFirmPapers") && {
    reraDocUrl: row.reraDocUrl,
    taxId: row.taxId,
    bankAccount: maskAccount(row.bankAccount),
    bankCode: row.bankCode,
    rejectionReason: row.rejectionReason,
    suspensionReason: row.suspensionReason,
  }),
});

export const presentPartner = (row, { caller, now }) => partnerSeenBy(caller, firmAt(row, now));

export const presentSubmission = ({ reraKey, pan, comparedWithId, decidedById, ...row }) => ({
  ...row,
  bankAccount: maskAccount(row.bankAccount),
  changedFields: JSON.parse(row.changedFields),
  supportingFiles: JSON.parse(row.supportingFiles ?? "[]"),
});
