// Gives every filter of a long list an index, so that one which finds little reads little.
import { sql } from "kysely";

// A firm's or a member's list is narrowed to a project within its own index. That costs a write
// less than more indexes would.
const WITH_PROJECT = [
  ["leads", ["partnerId", "updatedAt", "id"]],
  ["leads", ["partnerId", "status", "updatedAt", "id"]],
  ["leads", ["ownerMemberId", "updatedAt", "id"]],
  ["leads", ["ownerMemberId", "status", "updatedAt", "id"]],
  ["visits", ["partnerId", "awaited", "scheduledAt", "id", "status"]],
  ["visits", ["memberId", "awaited", "scheduledAt", "id", "status"]],
];

// Without statistics SQLite expects ten rows for any value of an index's first column. These fixed
// ones name the indexes where that is far out, so that it takes a firm's or a member's first. Each
// has the table's rows, and then the rows for one value of its first column, of its first two...
const BROAD_INDEXES = [
  ["visits", "visits_open_scheduledAt_id", "1000000 500000 10 1"],
  ["visits", "visits_projectId_awaited_scheduledAt_id", "1000000 20000 10000 5 1"],
  ["leads", "leads_status_updatedAt_id", "1000000 150000 1 1"],
  ["leads", "leads_projectId_updatedAt_id", "1000000 20000 1 1"],
];

const tellSqliteOfBroadIndexes = async (db) => {
  // This makes the table of statistics, or reads it again, and counts nothing.
  const reload = sql`analyze sqlite_schema`;
  await reload.execute(db);
  for (const [table, index, rows] of BROAD_INDEXES) {
    await sql`insert into sqlite_stat1 values (${table}, ${index}, ${`${rows} noskipscan`})`.execute(
      db,
    );
  }
  await reload.execute(db);
};

export const up = async ({ db, isPostgres, createIndex }) => {
  const dropIndex = (name) => db.schema.dropIndex(name).execute();
  for (const [table, columns] of WITH_PROJECT) {
    // Those of visits were named when `awaited` was `open`.
    await dropIndex([table, ...columns].join("_").replace("awaited", "open"));
    await createIndex(table, [...columns, "projectId"]);
  }
  await dropIndex("visits_projectId_scheduledAt");
  await createIndex("visits", ["projectId", "awaited", "scheduledAt", "id"]);
  await dropIndex("visits_requested");
  await createIndex("visits", ["scheduledAt", "id", "projectId"], {
    name: "visits_requested",
    where: `"status" = 'requested'`,
  });

  await createIndex("leads", ["status", "updatedAt", "id"]);
  await createIndex("leads", ["projectId", "updatedAt", "id"], {
    where: `"projectId" is not null`,
  });
  await createIndex("blocks", ["unitId", "id"]);
  await createIndex("members", ["id"], { name: "members_inactive", where: "active = 0" });
  if (!isPostgres) await tellSqliteOfBroadIndexes(db);
};
