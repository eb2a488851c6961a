export const up = async ({ createTable, createIndex }) => {
  await createTable("blocks", {
    id: "text primary",
    unitId: "text -> units",
    leadId: "text -> leads",
    memberId: "text -> members",
    partnerId: "text -> partners",
    status: "text",
    createdAt: "text",
    expiresAt: "text",
    endedAt: "text?",
  });
  await createIndex("blocks", ["unitId"], {
    unique: true,
    where: `"status" = 'active'`,
    name: "blocks_one_active_per_unit",
  });
  await createIndex("blocks", ["status", "id"]);
  await createIndex("blocks", ["leadId", "id"]);
  for (const holder of ["partnerId", "memberId"]) {
    await createIndex("blocks", [holder, "id"]);
    await createIndex("blocks", [holder, "status", "id"]);
  }
};
