import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { worldFor } from "./support/world.js";

const SCRIPT = `index-${"a".repeat(32)}.js`;
const FILES = {
  "index.html": "<html>",
  [SCRIPT]: "start()",
  "service-worker.js": "work()",
  "manifest.webmanifest": JSON.stringify({
    name: "Channel Partner",
    short_name: "Channel Partner",
  }),
};

const serve = async (t, environment) => {
  const webBuild = await mkdtemp(join(tmpdir(), "channel-partner-web-"));
  t.after(() => rm(webBuild, { recursive: true }));
  const write = (name, text) => writeFile(join(webBuild, name), text);
  for (const file of Object.entries(FILES)) await write(...file);
  const { app, staff } = await worldFor(t, { webBuild, environment });
  return { staff, write, get: (path, headers) => app.inject({ url: `/app/${path}`, headers }) };
};

test("only a hashed file that is there may be kept without asking again", async (t) => {
  const { get } = await serve(t);
  const keepingOf = async (path) => (await get(path)).headers["cache-control"];
  assert.match(await keepingOf(SCRIPT), /immutable/);
  assert.equal(await keepingOf(SCRIPT.replaceAll("a", "b")), "no-store");
  for (const path of ["", "visits/1", "service-worker.js", "manifest.webmanifest"]) {
    assert.equal(await keepingOf(path), "no-cache");
  }
});

test("the worker is sent again when the build or the page's policy changes, and not otherwise", async (t) => {
  const [plain, reporting] = [
    await serve(t),
    await serve(t, { SENTRY_DSN: "http://key@127.0.0.1:9/1" }),
  ];
  const { etag } = (await plain.get("service-worker.js")).headers;
  const statusAt = async ({ get }, tag = etag) =>
    (await get("service-worker.js", { "if-none-match": tag })).statusCode;

  assert.deepEqual([await statusAt(plain), await statusAt(plain, `W/${etag}`)], [304, 304]);
  assert.equal(await statusAt(reporting), 200);
  await plain.write("service-worker.js", "rest()");
  assert.equal(await statusAt(plain), 200);
});

test("the installed app takes the developer's name once there is one", async (t) => {
  const { get, staff } = await serve(t);
  const names = async () => Object.values((await get("manifest.webmanifest")).json());
  assert.deepEqual(await names(), ["Channel Partner", "Channel Partner"]);
  await staff.ok.patch("/developer", { name: 'Rao & "Sons"' });
  assert.deepEqual(await names(), ['Rao & "Sons" Channel Partner', 'Rao & "Sons"']);
});
