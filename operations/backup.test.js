import assert from "node:assert/strict";
import { existsSync, readdirSync, rmSync, truncateSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { makeEverything } from "../server/test/support/everything.js";
import { uploadPdf } from "../server/test/support/files.js";
import { readingOf } from "../server/test/support/readings.js";
import { assertNothingHalfDone } from "./support/consistency.js";
import { createInstallation, inDays, sharedPostgres } from "./support/installation.js";
import { assertRefusal } from "./support/processes.js";
import { readEverything } from "./support/reading.js";

const postgres = sharedPostgres();
const SERVE = ["serve", "--port", "0"];
const DATABASES = ["SQLite", "PostgreSQL"];

const installationOn = (t, database) =>
  createInstallation(t, { postgres: database === "PostgreSQL" ? postgres() : undefined });

const inBusiness = async (t, database) => {
  const installation = await installationOn(t, database);
  const business = await installation.businessOn(await installation.serve());
  const folder = join(installation.environment.DATA_DIR, "../backups/first");
  return { installation, business, folder };
};

for (const from of DATABASES) {
  test(`a backup of ${from} restores whole into either database, with its files and tokens`, async (t) => {
    const { installation, business, folder } = await inBusiness(t, from);
    const { owner } = await makeEverything(business, Date.now());
    // The certificate is read in the background, which would change the firm's replies.
    await readingOf(owner, owner.sent.reraDocUrl);
    const before = await readEverything({ owner, staff: business.staff });
    await installation.insist(["backup", folder]);

    for (const to of DATABASES) {
      const restored = await installationOn(t, to);
      await restored.insist(["restore", folder]);
      const { as } = await restored.serve();
      assert.deepEqual(
        await readEverything({ owner: as(owner), staff: as(business.staff) }),
        before,
      );
      await business.lead(as(owner));
    }
  });

  test(`a backup of ${from} made while the server works is consistent`, async (t) => {
    const { installation, business, folder } = await inBusiness(t, from);
    const [owner, project] = [await business.firm(), await business.project()];
    await business.staff.ok.patch(`/projects/${project.id}/visit-rules`, { slotCapacity: 50 });
    let booked = 0;
    const book = async () => {
      const scheduledAt = inDays(1 + ((booked += 1) % 59), `${10 + (booked % 9)}:00`);
      const leadId = (await business.lead(owner)).id;
      await owner.ok.post("/visits", { leadId, projectId: project.id, scheduledAt, attendees: 1 });
    };
    // More rows than are copied at once.
    while (booked < 520) await Promise.all([book(), book(), book(), book()]);

    let isBackingUp = true;
    const keepOn = async (work) => {
      while (isBackingUp) await work();
    };
    const backingUp = installation.insist(["backup", folder]).finally(() => (isBackingUp = false));
    await Promise.all([backingUp, keepOn(book), keepOn(book), keepOn(() => uploadPdf(owner))]);

    const restored = await installationOn(t, "SQLite");
    await restored.insist(["restore", folder]);
    await assertNothingHalfDone(restored);
    const visits = await restored.withDatabase((db) =>
      db.selectFrom("visits").select("id").execute(),
    );
    assert.ok(visits.length >= 520);
  });
}

test("after the move to PostgreSQL, no command falls back on the old SQLite file", async (t) => {
  const { installation, business, folder } = await inBusiness(t, "SQLite");
  const owner = await business.firm();
  await installation.insist(["backup", folder]);
  const { DATABASE_URL } = (await installationOn(t, "PostgreSQL")).environment;
  const onPostgres = { environment: { DATABASE_URL } };
  await assertRefusal(installation.run(SERVE, onPostgres), /names an empty database/);
  await assertRefusal(installation.run(["backup", `${folder}-0`], onPostgres), /an empty database/);
  await installation.insist(["staff", "list"]);

  await installation.insist(["restore", folder], onPostgres);
  for (const args of [SERVE, ["backup", `${folder}-2`], ["staff", "list"]]) {
    await assertRefusal(installation.run(args), /^DATABASE_URL is not set, but .* PostgreSQL/);
  }
  const moved = await installation.serve(onPostgres);
  assert.equal((await moved.as(owner).get(owner.sent.reraDocUrl)).status, 200);
});

test("a store that began on PostgreSQL is not begun again on SQLite, but can move there", async (t) => {
  const { installation, business, folder } = await inBusiness(t, "PostgreSQL");
  const onSqlite = { environment: { DATABASE_URL: "" } };
  await assertRefusal(installation.run(SERVE, onSqlite), /^DATABASE_URL is not set/);
  assert.ok(!existsSync(installation.layout.database));

  await installation.insist(["backup", folder]);
  await installation.insist(["restore", folder], onSqlite);
  await (await installation.serve(onSqlite)).as(business.staff).ok.get("/me");
});

test("neither command overwrites anything, or passes off a part as the whole", async (t) => {
  const { installation, business, folder } = await inBusiness(t, "SQLite");
  await Promise.all([business.firm(), business.firm(), business.firm()]);
  const empty = await installationOn(t, "SQLite");
  await assertRefusal(empty.run(["backup", folder]), /There is no store in/);
  await assertRefusal(empty.run(["restore", folder]), /not a finished backup/);

  await installation.insist(["backup", folder]);
  await assertRefusal(installation.run(["backup", folder]), /is not empty/);
  await assertRefusal(installation.run(["restore", folder]), /The store is not empty/);

  const [gone, cut] = readdirSync(join(folder, "uploads")).sort();
  rmSync(join(installation.layout.uploads, gone));
  truncateSync(join(installation.layout.uploads, cut), 100);
  const both = new RegExp(`${gone}, ${cut}\n`);
  await assertRefusal(installation.run(["backup", `${folder}-2`]), both);
  const { status, stderr } = await empty.run(["restore", `${folder}-2`]);
  assert.equal(status, 0);
  assert.match(stderr, both);
});
