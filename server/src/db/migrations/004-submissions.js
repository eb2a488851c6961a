export const up = async ({ createTable, createIndex }) => {
  await createTable("submissions", {
    id: "text primary",
    partnerId: "text -> partners",
    kind: "text",
    status: "text",
    firmName: "text",
    contactName: "text",
    email: "text",
    photoUrl: "text?",
    reraNumber: "text",
    reraExpiry: "text",
    reraDocUrl: "text",
    taxId: "text",
    bankAccount: "text",
    bankCode: "text",
    // What duplicates are found by.
    reraKey: "text",
    pan: "text",
    // The earlier submission that this one is a change to, and the fields that differ, as JSON.
    comparedWithId: "text?",
    changedFields: "text",
    submittedAt: "text",
    decidedAt: "text?",
    decidedById: "text? -> members",
    reason: "text?",
  });
  await createIndex("submissions", ["partnerId", "id"]);
  await createIndex("submissions", ["status", "id"]);
  await createIndex("submissions", ["partnerId"], {
    unique: true,
    where: "status = 'pending'",
    name: "submissions_one_waiting",
  });
  for (const key of ["reraKey", "pan", "bankAccount"]) await createIndex("submissions", [key]);
};
