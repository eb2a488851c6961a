export const up = async ({ createTable, createIndex }) => {
  await createTable("uploads", {
    id: "text primary",
    memberId: "text -> members",
    kind: "text",
    createdAt: "text",
  });
  await createIndex("uploads", ["memberId", "createdAt"]);
};
