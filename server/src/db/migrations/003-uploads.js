export const up = async ({ createTable, createIndex }) => {
  await createTable("uploads", {
    id: "text primary",
    memberId: "text -> members",
    kind: "text",
    bytes: "integer",
    pages: "integer?",
    // Who may open it, once a record points at it.
    audience: "text?",
    partnerId: "text? -> partners",
    createdAt: "text",
    text: "text?",
  });
  await createIndex("uploads", ["memberId", "createdAt"]);
};
