// Codes and their counts last an hour at most, so they are not carried over.
export const up = async ({ db, createTable, createIndex }) => {
  for (const table of ["signInCodes", "codeCounts"]) await db.schema.dropTable(table).execute();
  await createTable("signInRecords", {
    subject: "text primary",
    record: "text",
    expiresAt: "text",
  });
  await createIndex("signInRecords", ["expiresAt"]);
};
