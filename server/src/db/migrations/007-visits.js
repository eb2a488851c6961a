export const up = async ({ createTable, createIndex }) => {
  await createTable("visits", {
    id: "text primary",
    leadId: "text -> leads",
    projectId: "text -> projects",
    // Copied from the lead, so that a list is one index scan.
    partnerId: "text -> partners",
    memberId: "text -> members",
    scheduledAt: "text",
    attendees: "integer",
    status: "text",
    // Upcoming or Past. A timer clears it when the visit's day ends.
    open: "flag",
    lapsed: "flag",
    version: "integer",
    code: "text",
    note: "text?",
    cancelReason: "text?",
    outcomeNote: "text?",
    markedAt: "text?",
    // JSON: what undoing the last check-in or no-show puts back.
    undo: "text?",
    createdAt: "text",
  });
  // A query by time alone uses these if it also says `open in (0, 1)`.
  await createIndex("visits", ["partnerId", "open", "scheduledAt", "id", "status"]);
  await createIndex("visits", ["memberId", "open", "scheduledAt", "id", "status"]);
  await createIndex("visits", ["open", "scheduledAt", "id"]);
  await createIndex("visits", ["projectId", "scheduledAt"]);
  await createIndex("visits", ["leadId"]);
  await createIndex("visits", ["code"]);
  await createIndex("visits", ["scheduledAt", "id"], {
    name: "visits_requested",
    where: `"status" = 'requested'`,
  });
  await createIndex("visits", ["projectId", "scheduledAt"], {
    name: "visits_outcome_due",
    where: `"status" = 'confirmed' and "open" = 0`,
  });

  // The history. Each row holds the visit's state after the change.
  await createTable(
    "visitEvents",
    {
      visitId: "text -> visits",
      version: "integer",
      action: "text",
      status: "text",
      scheduledAt: "text",
      attendees: "integer",
      reason: "text?",
      byMemberId: "text? -> members",
      at: "text",
    },
    { primaryKey: ["visitId", "version"] },
  );

  // How many visits that are not cancelled each slot holds. Bookings queue on its row.
  await createTable(
    "visitSlots",
    { projectId: "text -> projects", startsAt: "text", taken: "integer" },
    { primaryKey: ["projectId", "startsAt"] },
  );

  // Who brought which buyer, and when, as it stood at check-in.
  await createTable("arrivals", {
    id: "text primary",
    visitId: "text -> visits",
    projectId: "text -> projects",
    partnerId: "text -> partners",
    phone: "text",
    at: "text",
  });
  await createIndex("arrivals", ["phone", "projectId"]);
  await createIndex("arrivals", ["visitId"], { unique: true });
};
