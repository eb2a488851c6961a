export const up = async ({ createTable, createIndex }) => {
  await createTable("collaterals", {
    id: "text primary",
    projectId: "text -> projects",
    title: "text",
    kind: "text",
    url: "text",
    publishedAt: "text",
  });
  await createIndex("collaterals", ["projectId", "id"]);

  await createTable("projectUpdates", {
    id: "text primary",
    projectId: "text -> projects",
    title: "text",
    body: "text",
    publishedAt: "text",
  });
  await createIndex("projectUpdates", ["projectId", "id"]);

  await createTable("offers", {
    id: "text primary",
    projectId: "text? -> projects",
    title: "text",
    body: "text",
    validUntil: "text",
    publishedAt: "text",
  });
  await createIndex("offers", ["validUntil"]);
};
