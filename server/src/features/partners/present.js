/** A firm as its own people see it. A member gets no bank details and no document. */
export const presentPartner = (row, caller) => ({
  id: row.id,
  firmName: row.firmName,
  contactName: row.contactName,
  phone: row.phone,
  email: row.email,
  reraNumber: row.reraNumber,
  reraExpiry: row.reraExpiry,
  status: row.status,
  reraExpired: row.reraExpired === 1,
  createdAt: row.createdAt,
  ...(caller.role !== "member" && {
    reraDocUrl: row.reraDocUrl,
    taxId: row.taxId,
    bankAccount: `••••${row.bankAccount.slice(-4)}`,
    bankCode: row.bankCode,
    rejectionReason: row.rejectionReason,
    suspensionReason: row.suspensionReason,
  }),
});
