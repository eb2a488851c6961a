export const up = async ({ createTable, createIndex }) => {
  await createTable("leads", {
    id: "text primary",
    partnerId: "text -> partners",
    ownerMemberId: "text -> members",
    name: "text",
    phone: "text",
    email: "text?",
    projectId: "text? -> projects",
    budget: "paise?",
    notes: "text",
    status: "text",
    lostReason: "text?",
    // The event that set the status, which tells whether anything has moved the lead since.
    statusEventId: "text",
    searchName: "text",
    clientId: "text?",
    createdAt: "text",
    updatedAt: "text",
  });
  await createIndex("leads", ["phone", "partnerId"], { unique: true });
  await createIndex("leads", ["clientId", "partnerId"], { unique: true });
  await createIndex("leads", ["updatedAt", "id"]);
  for (const holder of ["partnerId", "ownerMemberId"]) {
    await createIndex("leads", [holder, "updatedAt", "id"]);
    await createIndex("leads", [holder, "status", "updatedAt", "id"]);
    await createIndex("leads", [holder, "createdAt"]);
  }

  await createTable("leadEvents", {
    id: "text primary",
    leadId: "text -> leads",
    fromStatus: "text?",
    status: "text",
    note: "text?",
    byMemberId: "text? -> members",
    at: "text",
  });
  await createIndex("leadEvents", ["leadId", "id"]);
};
