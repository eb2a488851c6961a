import assert from "node:assert/strict";
import { once } from "node:events";
import { readdir, rm, truncate, utimes } from "node:fs/promises";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { FILE_PROBLEMS, uploadIdOf } from "#rules/files";
import { sweepAbandonedUploads } from "../../src/features/uploads/service.js";
import { assertRefused } from "../support/client.js";
import { makePdf, multipartOf, sendFile, uploadPdf } from "../support/files.js";
import {
  incomingOf,
  listening,
  startSending,
  untilIncoming,
  untilRead,
} from "../support/sending.js";
import { worldFor } from "../support/world.js";

const LONG = { timeout: 60_000 };
const everythingIn = (world) => readdir(world.files.directory, { recursive: true });

test("a connection cut halfway leaves nothing, and the next try works", LONG, async (t) => {
  const { world, origin } = await listening(t);
  const body = await multipartOf(await makePdf({ bytes: 3_000_000 }));
  const sending = startSending(origin, world.staff.token, body, 1_500_000);
  await untilIncoming(world, 1);
  await sending.cut();
  await untilIncoming(world, 0);
  assert.deepEqual(await everythingIn(world), [".incoming"]);
  assert.deepEqual(world.logLines, []);
  assert.equal((await world.staff.post("/uploads", body.payload, body.headers)).status, 201);
});

test("a 9 MB PDF with a dead token is read to its end before the 401", LONG, async (t) => {
  const { world, origin } = await listening(t);
  const body = await multipartOf(await makePdf({ bytes: 9_000_000 }));
  const sending = startSending(origin, "expired", body, 8_000_000);
  const [{ socket }, answer] = await once(world.app.server, "request");
  await untilRead(socket, 8_000_000);
  assert.equal(answer.headersSent, false);
  await sending.finish();
  const response = await sending.response;
  assert.deepEqual([response.statusCode, (await json(response)).code], [401, "unauthorised"]);
});

test("a PDF far over the limit is refused without waiting for the rest", LONG, async (t) => {
  const { world, origin } = await listening(t);
  const { payload, headers } = await multipartOf(await makePdf({ bytes: 12_000_000 }));
  const body = { payload, headers: { ...headers, "content-length": 2_000_000_000 } };
  const sending = startSending(origin, world.staff.token, body, 11_900_000);
  assert.equal((await json(await sending.response)).fields.file, FILE_PROBLEMS.pdfTooLarge);
  sending.close();
  assert.deepEqual(await everythingIn(world), [".incoming"]);
});

test("a request that holds no whole file gets 422", async (t) => {
  const { staff, files } = await worldFor(t);
  const pdf = await makePdf();
  const { payload, headers } = await multipartOf(pdf);
  const replies = [
    await staff.post("/uploads", {}),
    await staff.post("/uploads", pdf, { "content-type": "application/pdf" }),
    await staff.post("/uploads", payload, { "content-type": "multipart/form-data" }),
    await staff.post("/uploads", "", headers),
    await staff.post("/uploads", payload.subarray(0, 600), headers),
    await sendFile(staff, pdf, { field: "document" }),
  ];
  for (const reply of replies) assertRefused(reply, 422);
  assert.deepEqual(await everythingIn({ files }), [".incoming"]);
});

test("a full disk is named as the cause, and leaves nothing", async (t) => {
  const world = await worldFor(t, { expectsErrors: true });
  const full = Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
  t.mock.method(world.files, "keep", () => Promise.reject(full));
  assertRefused(await sendFile(world.staff, await makePdf()), 503, "storage_full");
  assert.deepEqual(await everythingIn(world), [".incoming"]);
});

test("a file that the disk has lost or cut is named as the cause, and logged", async (t) => {
  const { staff, files, logLines } = await worldFor(t, { expectsErrors: true });
  for (const damage of [rm, (path) => truncate(path, 100)]) {
    const url = await uploadPdf(staff);
    await damage(files.pathOf(uploadIdOf(url)));
    assert.equal(assertRefused(await staff.get(url), 410, "file_lost").message, FILE_PROBLEMS.lost);
    assert.ok(logLines.at(-1).includes(uploadIdOf(url)));
  }
  assert.match((await staff.ok.get("/health")).problems.join(), /uploaded file is missing/);
});

test("what a killed server left is swept, but not a saved file or a live upload", async (t) => {
  const world = await worldFor(t);
  const { files } = world;
  const saved = uploadIdOf(await uploadPdf(world.staff));
  for (const id of ["half-received", "never-recorded", saved, "live"])
    await files.receive(id, ["%PDF"]);
  await files.keep("never-recorded");
  const anHourAgo = new Date(Date.now() - 3_600_000);
  for (const path of await readdir(incomingOf(world), { recursive: true })) {
    if (path !== join("live", "received"))
      await utimes(join(incomingOf(world), path), anHourAgo, anHourAgo);
  }

  await sweepAbandonedUploads(world.app.createContext());
  assert.deepEqual((await readdir(files.directory)).sort(), [".incoming", saved]);
  assert.deepEqual(await readdir(incomingOf(world)), ["live"]);
});
