export const up = async ({ createTable, createIndex }) => {
  await createTable("readings", {
    id: "text primary -> uploads cascade",
    heldUntil: "text",
    failures: "integer",
    // JSON, once it is done.
    result: "text?",
  });
  await createIndex("readings", ["heldUntil"], { where: "result is null" });

  await createTable(
    "readingPictures",
    // A small JPEG, in base 64.
    { readingId: "text -> readings cascade", name: "text", jpeg: "text" },
    { primaryKey: ["readingId", "name"] },
  );
};
