import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { sql } from "kysely";
import { indiaDate } from "#rules/time";
import { assertRefused } from "../server/test/support/client.js";
import { makeBlock, makeUnit } from "../server/test/support/inventory.js";
import { noticesOfType } from "../server/test/support/partners.js";
import { addBacklog } from "./support/backlog.js";
import { eventually } from "./support/eventually.js";
import {
  createInstallation,
  inDays,
  preloading,
  sharedPostgres,
  stoppedAt,
} from "./support/installation.js";
import { problemsOf, startSite } from "./support/site.js";

const BACKLOG = 2000;
const postgres = sharedPostgres();
const expiringIn = (days) => ({ reraExpiry: indiaDate(inDays(days, "12:00")) });

for (const database of ["SQLite", "PostgreSQL"]) {
  const install = (t) =>
    createInstallation(t, { postgres: database === "PostgreSQL" ? postgres() : undefined });

  describe(`on ${database}`, { timeout: 300_000 }, () => {
    test("a backlog of timers holds up no request or stop, and each is then run once", async (t) => {
      const installation = await install(t);
      const { business, owner, book, restart } = await startSite(installation);
      const visit = await book(inDays(2, "11:00"));
      await installation.withDatabase((db) => addBacklog(db, visit, BACKLOG));

      const later = stoppedAt(inDays(4, "11:00"));
      const server = await restart(later);
      assert.deepEqual((await owner.ok.get("/visits?segment=upcoming")).items, []);
      assert.equal((await business.staff.ok.get("/home")).waiting.visits, 0);
      assert.match(await problemsOf(server), /running late/);

      const servers = await Promise.all([restart(later), installation.serve(later)]);
      await eventually(t, async () => assert.equal(await problemsOf(servers[0]), ""));
      const { rows } = await installation.withDatabase((db) =>
        sql`select count(*) as told, count(distinct "targetId") as visits
          from notices where type = 'visit_lapsed'`.execute(db),
      );
      assert.deepEqual(rows, [{ told: BACKLOG + 1, visits: BACKLOG + 1 }]);
    });

    test("deadlines hold while their notices cannot be written, which follow once they can", async (t) => {
      const installation = await install(t);
      const { business, owner, project, restart } = await startSite(installation);
      const expiring = await business.firm(expiringIn(2));
      const unit = await makeUnit(business, project);
      const block = await makeBlock(owner, unit, await business.lead(owner));
      const rename = (from, to) =>
        installation.withDatabase((db) => db.schema.alterTable(from).renameTo(to).execute());

      await rename("notices", "mislaid");
      const server = await restart(stoppedAt(inDays(20, "11:00")));
      await eventually(t, async () => assert.match(await problemsOf(server), /keep failing/));
      assertRefused(await expiring.get("/leads"), 403, "partner_suspended");
      assert.equal((await owner.ok.get(`/blocks/${block.id}`)).status, "expired");
      assert.equal((await owner.ok.get(`/units/${unit.id}`)).state, "available");
      assert.match(server.printed.stderr, /a timer failed/);

      await rename("mislaid", "notices");
      const mended = await restart(stoppedAt(inDays(20, "12:00")));
      await eventually(t, async () => assert.equal(await problemsOf(mended), ""));
      assert.equal((await noticesOfType(owner, "block_expired")).length, 1);
    });

    test("a clock that leaps 29 days and is put back is logged, and does no lasting harm", async (t) => {
      const installation = await install(t);
      const site = await startSite(installation, preloading("leaping-clock.js"));
      const { server, business, owner } = site;
      const expiring = await business.firm(expiringIn(10));
      const visit = await site.book(inDays(5, "11:00"));
      await business.staff.ok.post(`/visits/${visit.id}/confirm`);
      const logs = (pattern) => eventually(t, () => assert.match(server.printed.stderr, pattern));

      process.kill(server.pid, "SIGUSR2");
      await logs(/"minutes":41760,"msg":"the clock leapt"/);
      await eventually(t, async () =>
        assert.ok((await noticesOfType(expiring, "rera_expired"))[0]),
      );
      assertRefused(await expiring.get("/leads"), 403, "partner_suspended");
      assert.match(await problemsOf(server), /clock/);
      const publish = (title) =>
        business.staff.ok.post("/offers", { title, body: "Offer", validUntil: "2099-01-01" });
      await publish("Early");

      process.kill(server.pid, "SIGUSR2");
      await logs(/"minutes":-41760/);
      await logs(/timers are set again/);
      await expiring.ok.get("/leads");
      assert.deepEqual(await noticesOfType(expiring, "rera_expired"), []);
      assert.equal((await owner.ok.get("/visits?segment=upcoming")).items[0].id, visit.id);

      // What was written meanwhile does not stay ahead of later news, even after a restart.
      await eventually(t, async () => {
        assert.ok((await owner.ok.get("/notices")).items[0].createdAt < inDays(1, "23:00"));
      });
      await site.restart();
      await publish("New");
      assert.match((await owner.ok.get("/notices")).items[0].text, /New$/);
    });
  });
}
