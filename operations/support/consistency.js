import assert from "node:assert/strict";
import { existsSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";

// Each finds the records that an act left half done.
const HALF_DONE = {
  "a visit whose history does not match its version": sql`
    select id from visits v
    where version <> (select count(*) from "visitEvents" e where e."visitId" = v.id)`,
  "a slot whose count is not its visits": sql`
    select "startsAt" from "visitSlots" s
    where taken <> (select count(*) from visits v where v."projectId" = s."projectId"
      and v."scheduledAt" = s."startsAt" and v.status <> 'cancelled')`,
  "a visit that nobody was told of": sql`
    select id from visits except select "targetId" from notices`,
  "a request or block whose end nobody will be told of": sql`
    select id from visits where status = 'requested'
    union select id from blocks where status = 'active' except select "targetId" from timers`,
  "a unit whose state is not its blocks' and bookings'": sql`
    select id from units
    where (state = 'booked') <> (id in (select "unitId" from bookings where status <> 'cancelled'))
    or ("blockedUntil" is not null) <> (id in (select "unitId" from blocks where status = 'active'))`,
  "a booking whose lead is not booked": sql`
    select b.id from bookings b join leads l on l.id = b."leadId"
    where b.status <> 'cancelled' and l.status <> 'booked'`,
  "a lead whose status is not in its timeline": sql`
    select l.id from leads l left join "leadEvents" e on e.id = l."statusEventId"
    where e.status is null or e.status <> l.status`,
};

export const assertNothingHalfDone = ({ withDatabase, layout }) =>
  withDatabase(async (db) => {
    for (const [fault, query] of Object.entries(HALF_DONE)) {
      assert.deepEqual((await query.execute(db)).rows, [], fault);
    }
    const uploads = await db.selectFrom("uploads").select(["id", "bytes"]).execute();
    for (const { id, bytes } of uploads)
      assert.equal(statSync(join(layout.uploads, id)).size, bytes);
    const known = new Set([".incoming", ...uploads.map(({ id }) => id)]);
    const willBeSwept = (name) => existsSync(join(layout.uploads, ".incoming", name));
    const strays = readdirSync(layout.uploads).filter(
      (name) => !known.has(name) && !willBeSwept(name),
    );
    assert.deepEqual(strays, [], "a file that no record points at");
  });
