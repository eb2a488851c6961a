export const up = async ({ db, createIndex }) => {
  // In paise. An invoice holds the sums of its disbursements that are not void.
  for (const table of ["disbursements", "invoices"]) {
    for (const name of ["taxWithheld", "roundOff"]) {
      await db.schema
        .alterTable(table)
        .addColumn(name, "bigint", (column) => column.notNull().defaultTo(0))
        .execute();
    }
  }
  // These answer the totals alone.
  for (const keys of [
    ["status", "submittedAt", "id"],
    ["partnerId", "status"],
  ]) {
    const name = `invoices_${keys.join("_")}`;
    await db.schema.dropIndex(`${name}_total_paidAmount`).execute();
    const sums = ["total", "paidAmount", "taxWithheld", "roundOff"];
    await createIndex("invoices", [...keys, ...sums], { name });
  }

  await createIndex("leads", ["createdAt", "id"]);
  await createIndex("bookings", ["bookedAt", "id"]);
};
