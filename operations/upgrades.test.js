import assert from "node:assert/strict";
import { cpSync, readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { gunzipSync } from "node:zlib";
import { createInstallation, sharedPostgres, stoppedAt } from "./support/installation.js";
import { readEverything } from "./support/reading.js";

const STORES = fileURLToPath(new URL("./released-stores", import.meta.url));
const postgres = sharedPostgres();

// A later version may add fields, and must keep all that there were.
const withKeysOf = (expected, actual) => {
  if (Array.isArray(actual)) return actual.map((item, at) => withKeysOf(expected?.[at], item));
  if (!expected || !actual || typeof expected !== "object") return actual;
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, withKeysOf(expected[key], actual[key])]),
  );
};

// What the changelog says is now answered differently. The kept store's project has 18% tax.
const asAnsweredNow = (key, value) => (key === "taxRate" && value === null ? 18 : value);

const assertOpensWhole = async (installation, folder) => {
  const { now, phones, replies } = JSON.parse(
    gunzipSync(readFileSync(join(folder, "expected.json.gz"))),
    asAnsweredNow,
  );
  const server = await installation.serve(stoppedAt(now));
  const business = await installation.businessOn(server, { addStaff: () => undefined });
  const people = { owner: await business.signIn(phones.owner), staff: business.staff };
  assert.deepEqual(withKeysOf(replies, await readEverything(people)), replies);

  const { items: visits } = await people.owner.ok.get("/visits?segment=upcoming");
  assert.ok(visits.length > 0);
  for (const { passUrl, projectName } of visits) {
    assert.ok((await business.anonymous.ok.get(passUrl)).includes(projectName));
  }
  const keys = await installation.withDatabase((db) =>
    db.selectFrom("visits").select("passKey").execute(),
  );
  assert.equal(new Set(keys.map(({ passKey }) => passKey).filter(Boolean)).size, keys.length);
};

for (const version of readdirSync(STORES)) {
  const folder = join(STORES, version);

  test(`a store written by ${version} opens whole where it lies`, async (t) => {
    const installation = await createInstallation(t);
    cpSync(folder, installation.environment.DATA_DIR, { recursive: true });
    await assertOpensWhole(installation, folder);
  });

  test(`a backup made by ${version} restores whole into PostgreSQL`, async (t) => {
    const installation = await createInstallation(t, { postgres: postgres() });
    await installation.insist(["restore", folder]);
    await assertOpensWhole(installation, folder);
  });
}

test("a store newer than the program is refused untouched", async (t) => {
  const installation = await createInstallation(t);
  await installation.insist(["staff", "list"]);
  await installation.withDatabase((db) =>
    db
      .insertInto("kysely_migration")
      .values({ name: "999-from-the-future", timestamp: "2099-01-01T00:00:00.000Z" })
      .execute(),
  );
  const before = readFileSync(installation.layout.database);
  const backup = join(installation.environment.DATA_DIR, "../backup");

  for (const args of [
    ["serve", "--port", "0"],
    ["staff", "list"],
    ["backup", backup],
  ]) {
    const { status, stderr } = await installation.run(args);
    assert.equal(status, 1);
    assert.match(stderr, /written by a newer version/);
  }
  assert.ok(readFileSync(installation.layout.database).equals(before));
});
