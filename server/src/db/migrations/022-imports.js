import { sql } from "kysely";

// Results stay with whom they were earned by, when a lead is handed on.
const keepCredit = async ({ db, addColumn, createIndex }) => {
  await addColumn("leads", "addedForId", "text? -> members");
  await sql`update leads set "addedForId" = "ownerMemberId"`.execute(db);
  await db.schema.dropIndex("leads_ownerMemberId_createdAt").execute();
  await createIndex("leads", ["addedForId", "createdAt"]);

  await addColumn("visits", "heldById", "text? -> members");
  await sql`update visits set "heldById" = "memberId"`.execute(db);
  await createIndex("visits", ["heldById", "awaited", "scheduledAt", "status"]);
};

export const up = async (tools) => {
  const { createTable, addColumn, createIndex } = tools;
  await keepCredit(tools);
  // Set when what it is about has gone to another member.
  await addColumn("notices", "moved", "flag?");
  await createIndex("leadEvents", ["byMemberId"]);

  await createTable("invitations", {
    id: "text primary",
    phone: "text",
    firmName: "text",
    contactName: "text?",
    email: "text?",
    reraNumber: "text?",
    reraExpiry: "text?",
    taxId: "text?",
    searchText: "text",
    byMemberId: "text -> members",
    createdAt: "text",
  });
  await createIndex("invitations", ["phone"], { unique: true });
};
