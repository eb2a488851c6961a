import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { test } from "node:test";
import { uploadIdOf } from "#rules/files";
import { DAY, shiftInstant } from "#rules/time";
import { loadCaller } from "../../src/access/caller.js";
import { inTransaction } from "../../src/db/transaction.js";
import { attachUpload } from "../../src/features/uploads/service.js";
import { assertRefused, countStatuses } from "../support/client.js";
import { makeImage, sendFile, upload, uploadImage, uploadPdf } from "../support/files.js";
import { START, worldFor } from "../support/world.js";

const attach = async (world, author, url, audience, more) => {
  const outer = {
    ...world.app.createContext(),
    caller: await loadCaller(world.app.createContext(), author.id),
  };
  const options = { field: "fileUrl", audience, partnerId: author.partnerId, ...more };
  return inTransaction(outer, (ctx) => attachUpload(ctx, url, options));
};

const startCast = async (t) => {
  const world = await worldFor(t);
  const owner = await world.firm();
  const cast = {
    owner,
    agent: await world.member(owner),
    rival: await world.firm(),
    applicant: await world.signIn(),
    staff: world.staff,
  };
  const whoOpens = async (url) => {
    assertRefused(await world.anonymous.get(url), 401);
    const names = [];
    for (const [name, client] of Object.entries(cast)) {
      const reply = await client.get(url);
      if (reply.status === 200) names.push(name);
      else assertRefused(reply, 404);
    }
    return names;
  };
  return { world, whoOpens, ...cast };
};

test("each audience opens a file, and nobody else", async (t) => {
  const { world, whoOpens, owner, staff } = await startCast(t);
  const [certificate, photo, brochure] = [
    await uploadPdf(owner),
    await uploadImage(owner),
    await uploadPdf(staff),
  ];
  assert.deepEqual(await whoOpens(certificate), ["owner"]);
  assert.deepEqual(await whoOpens(brochure), ["staff"]);

  await attach(world, owner, certificate, "owner");
  await attach(world, owner, photo, "firm");
  await attach(world, staff, brochure, "partners");
  assert.deepEqual(await whoOpens(certificate), ["owner", "staff"]);
  assert.deepEqual(await whoOpens(photo), ["owner", "agent", "staff"]);
  assert.deepEqual(await whoOpens(brochure), ["owner", "agent", "rival", "staff"]);
});

test("a certificate that is also used as a photo stays closed, in either order", async (t) => {
  const { world, whoOpens, owner } = await startCast(t);
  for (const audiences of [
    ["owner", "firm"],
    ["firm", "owner"],
  ]) {
    const url = await uploadImage(owner);
    for (const audience of audiences) await attach(world, owner, url, audience);
    assert.deepEqual(await whoOpens(url), ["owner", "staff"]);
  }
});

test("a record may point only at its author's own upload, of a kind that it takes", async (t) => {
  const { world, owner, rival, staff } = await startCast(t);
  const url = await uploadPdf(owner);
  const refusedOnField = (pattern) => (refusal) =>
    refusal.status === 422 && pattern.test(refusal.details.fields.fileUrl);
  const strays = [
    [rival, url],
    [staff, url],
    [owner, "/uploads/none"],
    [owner, `https://example.com${url}`],
  ];
  for (const [author, pointer] of strays) {
    await assert.rejects(attach(world, author, pointer, "owner"), refusedOnField(/your uploads/));
  }
  await assert.rejects(
    attach(world, owner, url, "firm", { kinds: ["image"] }),
    refusedOnField(/This is a PDF\. Attach a picture/),
  );
});

test("until it is approved, an account uploads 50 files in India's day", async (t) => {
  const { world, applicant, owner } = await startCast(t);
  const image = await makeImage({ width: 8, height: 8 });
  for (let count = 0; count < 47; count += 1) {
    await Promise.all([upload(applicant, image), upload(owner, image)]);
  }
  const sixAtOnce = (client) =>
    Promise.all(Array.from({ length: 6 }, () => sendFile(client, image)));
  assert.deepEqual(countStatuses(await sixAtOnce(applicant)), { 201: 3, 429: 3 });
  assert.deepEqual(countStatuses(await sixAtOnce(owner)), { 201: 6 });

  world.travelTo("2030-01-07T23:59:00+05:30");
  assert.equal((await sendFile(applicant, image)).headers["retry-after"], "60");
  world.travelTo("2030-01-08T00:00:00+05:30");
  assert.equal((await sendFile(applicant, image)).status, 201);
});

test("an upload that nothing points at is deleted after 30 days", async (t) => {
  const { world, owner } = await startCast(t);
  const [forgotten, used] = [await uploadPdf(owner), await uploadPdf(owner)];
  await attach(world, owner, used, "owner");

  world.travelTo(shiftInstant(START, 30 * DAY - 1));
  assert.equal((await owner.get(forgotten)).status, 200);
  world.travelTo(shiftInstant(START, 30 * DAY));
  assertRefused(await owner.get(forgotten), 404);
  await assert.rejects(attach(world, owner, forgotten, "owner"), /Attach it again/);
  world.travelTo(shiftInstant(START, 37 * DAY));
  assert.equal((await owner.get(used)).status, 200);
  assert.equal(existsSync(world.files.pathOf(uploadIdOf(forgotten))), false);
});

test("a clock that leaps a year and is put back loses no upload that a draft holds", async (t) => {
  const { world, owner } = await startCast(t);
  const [drafted, forgotten] = [await uploadPdf(owner), await uploadPdf(owner)];
  for (const days of [365, 371, 1]) {
    world.travelTo(shiftInstant(START, days * DAY));
    await world.runDue();
  }
  await attach(world, owner, drafted, "owner");

  for (const days of [30, 37, 400]) {
    world.travelTo(shiftInstant(START, days * DAY));
    await world.runDue();
    assert.equal(existsSync(world.files.pathOf(uploadIdOf(forgotten))), days === 30);
    assert.ok(existsSync(world.files.pathOf(uploadIdOf(drafted))));
  }
});
