// Files that a disk, a copy or a person has damaged, in a backup and in the store itself.
import assert from "node:assert/strict";
import * as fs from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { assertRefused } from "../server/test/support/client.js";
import { createInstallation } from "./support/installation.js";
import { assertRefusal } from "./support/processes.js";

const RELEASED = fileURLToPath(new URL("./released-stores/0.1.0", import.meta.url));
const SERVE = ["serve", "--port", "0"];
const DATABASE = "channel-partner.sqlite";

const rewrite = (change) => (path) => fs.writeFileSync(path, change(fs.readFileSync(path)));
const DAMAGE = {
  gone: fs.rmSync,
  empty: rewrite(() => ""),
  halved: rewrite((bytes) => bytes.subarray(0, bytes.length >> 1)),
  nearlyWhole: rewrite((bytes) => bytes.subarray(0, -2)),
  oneBitOff: rewrite((bytes) => bytes.map((byte, at) => (at === 30 ? byte ^ 1 : byte))),
  holed: rewrite((bytes) => bytes.fill(0, bytes.length >> 2, bytes.length >> 1)),
};

const inBusiness = async (t) => {
  const installation = await createInstallation(t);
  const server = await installation.serve();
  const owner = await (await installation.businessOn(server)).firm();
  const folder = join(installation.environment.DATA_DIR, "../backup");
  await installation.insist(["backup", folder]);
  await server.stop();
  return { installation, owner, folder };
};

const anUploadIn = (folder) => join("uploads", fs.readdirSync(join(folder, "uploads"))[0]);

const assertEachRefused = async (t, whole, cases) => {
  const target = await createInstallation(t);
  const { DATA_DIR } = target.environment;
  for (const [file, kinds] of Object.entries(cases)) {
    const tryOne = async (kind) => {
      const folder = fs.mkdtempSync(join(DATA_DIR, `../${kind}-`));
      fs.cpSync(whole, folder, { recursive: true });
      DAMAGE[kind](join(folder, file));
      await assertRefusal(target.run(["restore", folder]), new RegExp(file));
    };
    await Promise.all(kinds.map(tryOne));
  }
  assert.ok(!fs.existsSync(DATA_DIR));
};

test("a damaged backup is refused, naming the file, before anything is changed", async (t) => {
  const { folder } = await inBusiness(t);
  await assertEachRefused(t, folder, {
    [DATABASE]: ["empty", "halved", "oneBitOff"],
    secret: ["gone", "nearlyWhole", "oneBitOff"],
    [anUploadIn(folder)]: ["gone", "empty", "oneBitOff"],
    "backup.json": ["empty", "halved"],
  });
});

test("a backup with no checksums is checked as far as it can be", async (t) => {
  const installation = await createInstallation(t);
  assert.match(await installation.insist(["backup", "--verify", RELEASED]), /no checksums/);
  const folder = join(installation.environment.DATA_DIR, "../old");
  fs.cpSync(RELEASED, folder, { recursive: true });
  fs.writeFileSync(join(folder, "secret"), "0123456789abcdef".repeat(4));
  await assertEachRefused(t, folder, {
    [DATABASE]: ["empty", "halved", "nearlyWhole", "holed"],
    secret: ["empty", "nearlyWhole", "holed"],
    [anUploadIn(folder)]: ["empty", "nearlyWhole"],
  });
});

test("verifying a backup needs no store, changes nothing, and names every bad file", async (t) => {
  const { folder } = await inBusiness(t);
  const elsewhere = await createInstallation(t);
  const before = fs.readdirSync(folder, { recursive: true });
  for (let round = 0; round < 2; round += 1) {
    assert.match(await elsewhere.insist(["backup", "--verify", folder]), /can be restored/);
  }
  assert.deepEqual(fs.readdirSync(folder, { recursive: true }), before);
  assert.ok(!fs.existsSync(elsewhere.environment.DATA_DIR));

  for (const file of [DATABASE, "secret"]) DAMAGE.holed(join(folder, file));
  await assertRefusal(elsewhere.run(["backup", "--verify", folder]), /sqlite has.*\n.*secret has/);
});

test("a lost secret is told of, a cut one is refused, and putting it back undoes both", async (t) => {
  const { installation, owner, folder } = await inBusiness(t);
  const { secret } = installation.layout;
  DAMAGE.halved(secret);
  for (const args of [SERVE, ["backup", `${folder}-2`]]) {
    await assertRefusal(installation.run(args), /secret is empty or cut short/);
  }

  DAMAGE.gone(secret);
  const server = await installation.serve();
  assertRefused(await server.as(owner).get("/me"), 401);
  assert.match((await server.as(owner).ok.get("/health")).problems.join(), /secret was missing/);
  assert.match((await server.stop()).stderr, /secret was missing.*sign in again/);

  fs.copyFileSync(join(folder, "secret"), secret);
  const mended = await installation.serve();
  await mended.as(owner).ok.get("/me");
  assert.equal(mended.printed.stderr, "");
});

test("a lost database is not begun again in silence, and restores in place", async (t) => {
  const { installation, owner, folder } = await inBusiness(t);
  for (const damage of [DAMAGE.empty, DAMAGE.gone]) {
    damage(installation.layout.database);
    await assertRefusal(installation.run(SERVE), /sqlite is missing or empty.*restore a backup/);
  }
  DAMAGE.halved(installation.layout.secret);
  await installation.insist(["restore", folder]);
  await (await installation.serve()).as(owner).ok.get(owner.sent.reraDocUrl);
});
