export const up = async ({ createTable, createIndex }) => {
  await createTable("partners", {
    id: "text primary",
    firmName: "text",
    contactName: "text",
    phone: "text",
    email: "text",
    reraNumber: "text",
    reraExpiry: "text",
    reraDocUrl: "text",
    taxId: "text",
    bankAccount: "text",
    bankCode: "text",
    status: "text",
    rejectionReason: "text?",
    // The two causes of a suspension are lifted separately.
    reraExpired: "flag",
    suspensionReason: "text?",
    // The submission whose details these are: the one approved, or else the latest.
    submissionId: "text",
    sortName: "text",
    searchText: "text",
    createdAt: "text",
  });
  await createIndex("partners", ["sortName", "id"]);
  await createIndex("partners", ["status", "sortName", "id"]);
  await createIndex("partners", ["status", "reraExpiry", "id"]);

  await createTable("members", {
    id: "text primary",
    partnerId: "text? -> partners",
    name: "text",
    searchName: "text",
    phone: "text",
    role: "text",
    active: "flag",
    photoUrl: "text?",
    mutedTopics: "text",
    // A released member keeps its records, and its number is free for a new account.
    releasedAt: "text?",
    createdAt: "text",
  });
  await createIndex("members", ["phone"], { unique: true, where: '"releasedAt" is null' });
  await createIndex("members", ["partnerId", "id"]);
  await createIndex("members", ["role"]);

  await createTable("sessions", {
    id: "text primary",
    memberId: "text -> members",
    expiresAt: "text",
  });
  await createIndex("sessions", ["expiresAt"]);

  await createTable("signInCodes", {
    phone: "text primary",
    codeHash: "text",
    wrongTries: "integer",
    expiresAt: "text",
  });
  await createTable("codeCounts", { subject: "text primary", sentAt: "text", expiresAt: "text" });
};
