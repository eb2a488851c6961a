// The clock no longer writes a status: each deadline is worked out from its date when it is read.
import { sql } from "kysely";

const rederive = ({ db }) => [
  sql`update partners set status = 'approved' where status = 'suspended' and "suspensionReason" is null`,
  db.schema.alterTable("partners").dropColumn("reraExpired"),

  db.schema.dropIndex("visits_outcome_due"),
  // Requested or confirmed, whatever the date.
  db.schema.alterTable("visits").renameColumn("open", "awaited"),
  sql`update visits set awaited = 1 where status = 'confirmed' and awaited = 0`,

  // A unit's state is now available or booked, and it reads as blocked until this instant.
  db.schema.dropIndex("units_projectId_state"),
  sql`update units set state = 'available', "blockedUntil" = (
    select "expiresAt" from blocks where "unitId" = units.id and status = 'active'
  ) where state = 'blocked'`,

  db.schema.dropIndex("timers_dueAt"),
  sql`update timers set "runAt" = "dueAt"`,
  // Only a request has news at the end of its day.
  sql`delete from timers where kind = 'visitDayEnd'
    and "targetId" in (select id from visits where status = 'confirmed')`,
];

export const up = async (tools) => {
  const { db, addColumn, createIndex } = tools;
  await addColumn("units", "blockedUntil", "text?");
  // When it is next tried, or null once it has run.
  await addColumn("timers", "runAt", "text?");
  await addColumn("timers", "failures", "integer?");
  for (const statement of rederive(tools)) await statement.execute(db);

  await createIndex("visits", ["projectId", "scheduledAt"], {
    name: "visits_confirmed",
    where: `"status" = 'confirmed'`,
  });
  await createIndex("units", ["projectId", "state", "blockedUntil"]);
  await createIndex("blocks", ["partnerId", "status", "expiresAt"]);
  await createIndex("timers", ["runAt", "dueAt"]);
  await createIndex("timers", ["kind"], {
    name: "timers_failing",
    where: `"failures" is not null`,
  });
};
