import { sql } from "kysely";

export const up = async ({ db, isPostgres, createTable, createIndex }) => {
  // JSON: the latest answer of the buyer or the agent.
  await db.schema.alterTable("visits").addColumn("headsUp", "text").execute();
  await db.schema.alterTable("visits").addColumn("passKey", "text").execute();
  const random = isPostgres ? sql`gen_random_uuid()::text` : sql`hex(randomblob(16))`;
  await db.updateTable("visits").set({ passKey: random }).execute();

  // A stop holds for one firm, so that no firm can learn of another's buyer from it, or silence one.
  await createTable(
    "stoppedBuyers",
    { partnerId: "text -> partners", phone: "text" },
    { primaryKey: ["partnerId", "phone"] },
  );

  // What the webhook is to be sent, and what became of it.
  await createTable("events", {
    id: "text primary",
    type: "text",
    timestamp: "text",
    data: "text",
    recordId: "text",
    // The record's own version orders its events even if two servers' clocks differ.
    version: "integer",
    state: "text",
    // The next try while it waits, and afterwards when it ended.
    dueAt: "text",
    tries: "integer",
    failingSince: "text?",
    lastError: "text?",
  });
  await createIndex("events", ["state", "dueAt", "id"]);
  await createIndex("events", ["recordId", "version", "id"], { where: `"state" = 'waiting'` });
};
