import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { rmSync, writeFileSync } from "node:fs";
import { describe, test } from "node:test";
import { assertRefused } from "../server/test/support/client.js";
import { makePdf, sendFile, uploadPdf } from "../server/test/support/files.js";
import { eventually } from "./support/eventually.js";
import { createInstallation, inDays, stoppedAt } from "./support/installation.js";
import { PROGRAM } from "./support/processes.js";
import { problemsOf, startSite } from "./support/site.js";

// The server gets a small disk of its own, holding what DATA_DIR held, that no one else sees.
const IN_OWN_MOUNTS = ["unshare", "--map-root-user", "--mount"];
const MOUNT =
  'cd "$DATA_DIR" && mount -t tmpfs -o size=8m tmpfs "$DATA_DIR" && cp -a . "$DATA_DIR"';
const onSmallDisk = (start) => [
  ...IN_OWN_MOUNTS,
  "sh",
  "-c",
  `${MOUNT} && ${start}`,
  "sh",
  ...PROGRAM,
];
const canMount = spawnSync(IN_OWN_MOUNTS[0], [...IN_OWN_MOUNTS.slice(1), "true"]).status === 0;
const skip = !canMount && "needs Linux, with unshare and user namespaces";

const ballastOf = ({ environment }, { pid }) => `/proc/${pid}/root${environment.DATA_DIR}/ballast`;

describe("a full disk", { skip, timeout: 120_000 }, () => {
  test("gives a clear error, reading goes on, and writing resumes when there is room", async (t) => {
    const installation = await createInstallation(t);
    const { business, owner, restart } = await startSite(installation);
    const server = await restart({ program: onSmallDisk('exec "$@"') });

    const ballast = ballastOf(installation, server);
    assert.throws(() => writeFileSync(ballast, Buffer.alloc(8 << 20)), { code: "ENOSPC" });
    assert.match(await problemsOf(server), /disk is full/);
    const add = () => owner.post("/leads", { name: "Buyer", phone: business.newPhone() });
    for (const reply of [
      ...(await Promise.all([add(), add()])),
      await sendFile(owner, await makePdf()),
    ]) {
      assert.match(assertRefused(reply, 503, "storage_full").message, /disk is full/);
    }
    assert.deepEqual((await owner.ok.get("/leads")).items, []);

    rmSync(ballast);
    assert.equal((await add()).status, 201);
    await owner.ok.get(await uploadPdf(owner));
    assert.equal((await owner.ok.get("/leads")).items.length, 1);
    assert.doesNotMatch(await problemsOf(server), /disk is full/);
  });

  test("that also holds the log lets the server start and read, with timers due", async (t) => {
    const installation = await createInstallation(t);
    const { business, owner, book, restart } = await startSite(installation);
    const visit = await book(inDays(2, "11:00"));
    const server = await restart({
      ...stoppedAt(inDays(4, "11:00")),
      program: onSmallDisk('! cat /dev/zero > "$DATA_DIR/ballast" && exec "$@" 2> "$DATA_DIR/log"'),
    });

    const add = () => owner.post("/leads", { name: "Buyer", phone: business.newPhone() });
    assertRefused(await add(), 503, "storage_full");
    assert.equal((await owner.ok.get(`/visits/${visit.id}`)).lapsed, true);
    assert.match(await problemsOf(server), /disk is full.*running late/);

    rmSync(ballastOf(installation, server));
    assert.equal((await add()).status, 201);
    await eventually(t, async () => assert.doesNotMatch(await problemsOf(server), /late|is full/));
  });
});
