export const up = async ({ db, createTable, addColumn }) => {
  // `[{name, url}]` as JSON.
  await addColumn("submissions", "supportingFiles", "text?");
  // The submission that this one was cut from, when only some of it was approved or withdrawn.
  await addColumn("submissions", "partOfId", "text?");
  await addColumn("submissions", "dismissedAt", "text?");

  // For staff alone. `checked` and `warnings` are lists, as JSON.
  await createTable("approvals", {
    id: "text primary -> submissions",
    checked: "text",
    warnings: "text",
    note: "text?",
    attachmentUrl: "text?",
  });

  const waiting = db.selectFrom("submissions").selectAll().where("status", "=", "pending");
  for (const { id, reraExpiry } of await waiting.execute()) {
    const dueAt = new Date(`${reraExpiry}T00:00:00+05:30`).toISOString();
    const timer = { targetId: id, kind: "submissionExpiry", dueAt, runAt: dueAt };
    await db.insertInto("timers").values(timer).execute();
  }
};
