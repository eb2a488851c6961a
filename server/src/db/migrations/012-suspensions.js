export const up = async ({ createTable, createIndex }) => {
  // Each suspension by staff, kept after it is lifted.
  await createTable("suspensions", {
    id: "text primary",
    partnerId: "text -> partners",
    reason: "text",
    suspendedById: "text -> members",
    suspendedAt: "text",
    reinstatedById: "text? -> members",
    reinstatedAt: "text?",
  });
  await createIndex("suspensions", ["partnerId", "id"]);
};
