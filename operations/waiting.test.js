// Nothing waits for ever, and nobody waits for another's trouble. All run on default settings.
import assert from "node:assert/strict";
import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, test } from "node:test";
import { sql } from "kysely";
import { assertRefused, countStatuses } from "../server/test/support/client.js";
import { noticesOfType } from "../server/test/support/partners.js";
import { assertNothingHalfDone } from "./support/consistency.js";
import { eventually } from "./support/eventually.js";
import { createInstallation, inDays, preloading, sharedPostgres } from "./support/installation.js";
import { startRelay } from "./support/relay.js";
import { problemsOf, startSite } from "./support/site.js";

const postgres = sharedPostgres();

// Most of their time is spent waiting for deadlines, so they run side by side.
describe("waiting", { concurrency: true, timeout: 240_000 }, () => {
  const startBehindRelay = async (t) => {
    const installation = await createInstallation(t, { postgres: postgres() });
    const relay = await startRelay(t, installation.environment.DATABASE_URL);
    const site = await startSite(installation, { environment: { DATABASE_URL: relay.url } });
    return { ...site, installation, relay };
  };

  test("a server whose connections go silent mid-booking recovers, and frees the others", async (t) => {
    const { installation, relay, server, owner, business, ask } = await startBehindRelay(t);
    const other = (await installation.serve()).as(owner);
    const scheduledAt = inDays(3, "11:00");
    const [first, second] = [await business.lead(owner), await business.lead(owner)];
    await Promise.all(Array.from({ length: 20 }, () => owner.ok.get("/home")));

    const silent = relay.goSilentAfter(scheduledAt);
    const stuck = ask(owner, first, scheduledAt);
    await silent;
    await other.ok.get("/home");
    assertRefused(await stuck, 503, "storage_away");

    // By then the locks are gone, and so are the dead connections that lay idle.
    assert.equal((await ask(other, second, scheduledAt)).status, 201);
    assert.equal((await ask(owner, first, scheduledAt)).status, 201);
    assert.match(await problemsOf(server), /did not answer/);
    await assertNothingHalfDone(installation);
  });

  test("SIGTERM ends a server whose connections have gone silent", async (t) => {
    const { relay, server, owner, business } = await startBehindRelay(t);
    const silent = relay.goSilentAfter("Silent Buyer");
    const stuck = owner.post("/leads", { name: "Silent Buyer", phone: business.newPhone() });
    await silent;
    const ended = server.stop("SIGTERM");
    assertRefused(await stuck, 503, "storage_away");
    assert.equal((await ended).status, 0);
  });

  test("a name for PostgreSQL that stops resolving is a 503, until it resolves again", async (t) => {
    const installation = await createInstallation(t, { postgres: postgres() });
    const { DATABASE_URL, DATA_DIR } = installation.environment;
    const lost = join(DATA_DIR, "../name-lost");
    const named = DATABASE_URL.replace("127.0.0.1", "database.test");
    const { owner } = await startSite(
      installation,
      preloading("lost-name.js", { DATABASE_URL: named, NAME_LOST_FILE: lost }),
    );
    writeFileSync(lost, "");
    await installation.withDatabase((db) =>
      sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`.execute(db),
    );
    for (let tries = 0; tries < 12; tries += 1) {
      assertRefused(await owner.get("/me"), 503, "storage_away");
    }
    rmSync(lost);
    await owner.ok.get("/me");
  });

  test("a backup and a start outwait the deadlines of requests, or need no lock", async (t) => {
    const installation = await createInstallation(t, { postgres: postgres() });
    const { owner } = await startSite(installation);
    const folder = join(installation.environment.DATA_DIR, "../backup");
    const { backup } = await installation.withDatabase((db) =>
      db.transaction().execute(async (holder) => {
        await sql`lock table leads`.execute(holder);
        const backup = installation.insist(["backup", folder]);
        await installation.serve();
        assertRefused(await owner.get("/leads"), 503, "storage_away");
        await eventually(t, async () => {
          const { rows } = await sql`select 1 from pg_stat_activity
            where datname = current_database() and wait_event_type = 'Lock'
            and now() - query_start > interval '13 seconds'`.execute(db);
          assert.equal(rows.length, 1);
        });
        return { backup };
      }),
    );
    await backup;
  });
});

// These race a request against a deadline, so nothing else of this file runs beside them.
describe("going ahead of those who wait", { timeout: 240_000 }, () => {
  test("a locked lead holds up only its own saves, and not even its timer", async (t) => {
    const installation = await createInstallation(t, { postgres: postgres() });
    const { server, owner, business, book } = await startSite(installation);
    const visit = await book(inDays(3, "11:00"));
    await business.staff.ok.post(`/visits/${visit.id}/confirm`);

    await installation.withDatabase((db) =>
      db.transaction().execute(async (holder) => {
        await holder.selectFrom("leads").select("id").forUpdate().execute();
        await db
          .updateTable("timers")
          .set({ runAt: inDays(-1, "11:00") })
          .where("targetId", "=", visit.id)
          .execute();
        const cancelling = owner.post(`/visits/${visit.id}/cancel`);
        const others = Promise.all([owner.ok.get("/me"), book(inDays(3, "11:00"))]);
        assert.equal(await Promise.race([cancelling, others.then(() => "others")]), "others");
        await eventually(t, async () =>
          assert.ok((await noticesOfType(owner, "visit_reminder"))[0]),
        );
        assert.match(assertRefused(await cancelling, 503, "storage_away").message, /holding/);
      }),
    );
    assert.match(await problemsOf(server), /held a lock/);
    await owner.ok.post(`/visits/${visit.id}/cancel`);
  });

  test("more saves of a locked lead than there are connections hold up neither its firm nor others", async (t) => {
    const installation = await createInstallation(t, { postgres: postgres() });
    const { owner, business } = await startSite(installation);
    const lead = await business.lead(owner);
    await installation.withDatabase((db) =>
      db.transaction().execute(async (holder) => {
        await holder.selectFrom("leads").select("id").forUpdate().execute();
        const edits = Array.from({ length: 12 }, () =>
          owner.patch(`/leads/${lead.id}`, { name: "Asha" }),
        );
        await eventually(t, async () => {
          const { rows } = await sql`select 1 from pg_stat_activity
            where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
          assert.ok(rows.length >= 9);
        });
        const others = business.staff.ok.get("/me").then(() => business.lead(owner));
        assert.equal(await Promise.race([...edits, others.then(() => "others")]), "others");
        assert.deepEqual(countStatuses(await Promise.all(edits)), { 503: 12 });
      }),
    );
  });

  test("while another process holds SQLite's lock, reads and a start do not wait", async (t) => {
    const installation = await createInstallation(t);
    const { server, owner, business } = await startSite(installation);
    const add = () => owner.post("/leads", { name: "Buyer", phone: business.newPhone() });

    await installation.withDatabase((db) =>
      db.transaction().execute(async () => {
        const writes = [add(), add(), add(), add()];
        const reads = async () => {
          for (let count = 0; count < 5; count += 1) await owner.ok.get("/leads");
          return problemsOf(server);
        };
        assert.equal(await Promise.race([...writes, reads()]), "");
        await (await installation.serve()).as(owner).ok.get("/me");
        assert.deepEqual(countStatuses(await Promise.all(writes)), { 503: 4 });
      }),
    );
    assert.match(await problemsOf(server), /held a lock/);
    assert.equal((await add()).status, 201);
  });
});
