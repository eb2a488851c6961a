export const up = async ({ createTable, createIndex }) => {
  await createTable("notices", {
    id: "text primary",
    memberId: "text -> members",
    type: "text",
    targetType: "text",
    targetId: "text",
    text: "text",
    read: "flag",
    createdAt: "text",
  });
  await createIndex("notices", ["memberId", "id"]);
  await createIndex("notices", ["memberId"], { where: '"read" = 0', name: "notices_unread" });

  await createTable(
    "timers",
    { targetId: "text", kind: "text", dueAt: "text" },
    { primaryKey: ["targetId", "kind"] },
  );
  await createIndex("timers", ["dueAt"]);

  await createTable("rememberedReplies", {
    keyHash: "text primary",
    bodyHash: "text",
    reply: "text?",
    expiresAt: "text",
  });
  await createIndex("rememberedReplies", ["expiresAt"]);
};
