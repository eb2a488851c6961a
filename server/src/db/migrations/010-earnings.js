export const up = async ({ createTable, createIndex }) => {
  await createTable("bookings", {
    id: "text primary",
    leadId: "text -> leads",
    unitId: "text -> units",
    partnerId: "text -> partners",
    memberId: "text -> members",
    agreementValue: "paise",
    bookedAt: "text",
    status: "text",
    // These three are fixed at confirmation.
    commissionRate: "real?",
    taxRate: "real?",
    commission: "paise?",
    // The latest invoice. Not a foreign key, since invoices point here.
    invoiceId: "text?",
    leadEventId: "text -> leadEvents",
    rejectionReason: "text?",
    decidedById: "text? -> members",
    decidedAt: "text?",
    createdAt: "text",
  });
  await createIndex("bookings", ["unitId"], { unique: true, where: `status <> 'cancelled'` });
  for (const holder of ["leadId", "partnerId", "memberId", "status"]) {
    await createIndex("bookings", [holder, "id"]);
  }
  await createIndex("bookings", ["partnerId", "status", "id"]);
  for (const holder of ["partnerId", "memberId"]) {
    await createIndex("bookings", [holder, "bookedAt", "status", "commission"]);
  }

  await createTable("invoices", {
    id: "text primary",
    bookingId: "text -> bookings",
    partnerId: "text -> partners",
    invoiceNumber: "text",
    numberKey: "text",
    baseAmount: "paise",
    taxAmount: "paise",
    total: "paise",
    // The sum of the disbursements that are not void.
    paidAmount: "paise",
    fileUrl: "text",
    status: "text",
    rejectionReason: "text?",
    decidedById: "text? -> members",
    decidedAt: "text?",
    submittedAt: "text",
  });
  await createIndex("invoices", ["partnerId", "numberKey"], { unique: true });
  await createIndex("invoices", ["bookingId"], { unique: true, where: `status <> 'rejected'` });
  await createIndex("invoices", ["submittedAt", "id"]);
  await createIndex("invoices", ["status", "submittedAt", "id", "total", "paidAmount"]);
  await createIndex("invoices", ["partnerId", "submittedAt", "id"]);
  await createIndex("invoices", ["partnerId", "status", "total", "paidAmount"]);

  await createTable("disbursements", {
    id: "text primary",
    invoiceId: "text -> invoices",
    partnerId: "text -> partners",
    amount: "paise",
    paidOn: "text",
    reference: "text",
    recordedById: "text -> members",
    voidReason: "text?",
    voidedById: "text? -> members",
    voidedAt: "text?",
    createdAt: "text",
  });
  await createIndex("disbursements", ["paidOn", "id"]);
  await createIndex("disbursements", ["invoiceId", "paidOn", "id"]);
  await createIndex("disbursements", ["partnerId", "paidOn", "id", "voidedAt", "amount"]);
};
