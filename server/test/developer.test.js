import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";
import sharp from "sharp";
import { withMessages } from "../src/features/webhook/messages.js";
import { multipartOf, uploadImage, uploadPdf } from "./support/files.js";
import { hire } from "./support/staff.js";
import { at } from "./support/visits.js";
import { worldFor } from "./support/world.js";

const SMALL = { width: 300, height: 100 };

// Noise is what compresses worst.
const uploadNoise = async (client) => {
  const raw = { width: 400, height: 112, channels: 3 };
  const png = await sharp(randomBytes(400 * 112 * 3), { raw })
    .png()
    .toBuffer();
  const { payload, headers } = await multipartOf(png);
  return (await client.send("POST", "/uploads", payload, headers)).body.url;
};

test("the name and logo reach Sign in, the buyer's page and messages, and stay small", async (t) => {
  const world = await worldFor(t);
  const { staff, anonymous } = world;
  const brand = async () => (await anonymous.ok.get("/config")).developer;
  assert.equal(await brand(), undefined);

  const name = "Rao & <Sons>";
  await staff.ok.patch("/developer", { name, logoUrl: await uploadNoise(staff) });
  const { logo } = await brand();
  const owner = await world.firm();
  const visit = await staff.ok.post("/visits", {
    leadId: (await world.lead(owner)).id,
    projectId: (await world.project()).id,
    scheduledAt: at("11:00", 1),
    attendees: 2,
  });
  const page = (await anonymous.get(visit.passUrl)).bytes;
  assert.ok(page.includes(`src="${logo.uri}"`) && page.includes("Rao &amp; &lt;Sons&gt;"));
  assert.ok(page.length < 30_000, `The page is ${page.length} bytes`);

  const ctx = world.app.createContext();
  const event = { type: "visit.confirmed", timestamp: ctx.now, data: visit };
  const { messages } = await withMessages(ctx, event);
  assert.match(messages.find(({ audience }) => audience === "buyer").text, /^Rao & <Sons>: Your/);

  const refused = await staff.patch("/developer", { logoUrl: await uploadPdf(staff) });
  assert.match(refused.body.fields.logoUrl, /Attach a picture/);
  await staff.ok.patch("/developer", { logoUrl: null });
  assert.deepEqual(await brand(), { name, logo: null });
});

test("a cover is open to partners for as long as anything shows it", async (t) => {
  const world = await worldFor(t);
  const { staff } = world;
  const [owner, colleague] = [await world.firm(), await hire(world, ["sales"])];
  const opens = async (url) => (await owner.get(url)).status === 200;
  const coverUrl = await uploadImage(staff, SMALL);
  const { id: projectId } = await world.project({ coverUrl });
  assert.equal((await owner.ok.get(`/projects/${projectId}`)).coverUrl, coverUrl);

  const picture = { projectId, title: "Front", kind: "image", url: coverUrl };
  const collateral = await staff.ok.post("/collaterals", picture);
  await staff.ok.post(`/collaterals/${collateral.id}/take-down`);
  await colleague.ok.patch(`/projects/${projectId}`, { name: "Renamed", coverUrl });
  assert.equal(await opens(coverUrl), true);

  const stolen = { coverUrl: owner.sent.reraDocUrl };
  assert.equal((await colleague.patch(`/projects/${projectId}`, stolen)).status, 422);
  const newer = await uploadImage(colleague, SMALL);
  await colleague.ok.patch(`/projects/${projectId}`, { coverUrl: newer });
  assert.deepEqual([await opens(coverUrl), await opens(newer)], [false, true]);
});

test("Home leads an admin through setting up, until there is a name, a project and a firm", async (t) => {
  const world = await worldFor(t);
  const setupOf = async (client) => (await client.ok.get("/home")).setup;
  const nothing = { name: false, project: false, staff: false, firms: false };
  assert.deepEqual(await setupOf(world.staff), nothing);

  assert.equal(await setupOf(await hire(world, ["desk"])), undefined);
  await world.staff.ok.patch("/developer", { name: "Rao Homes" });
  await world.project();
  assert.deepEqual(await setupOf(world.staff), {
    name: true,
    project: true,
    staff: true,
    firms: false,
  });
  await world.applicant();
  assert.equal(await setupOf(world.staff), undefined);
});
