import assert from "node:assert/strict";
import { test } from "node:test";
import { endOfIndiaDay, shiftInstant } from "#rules/time";
import { latestOffer } from "../src/features/publishing/service.js";
import { assertRefused } from "./support/client.js";
import { uploadImage, uploadPdf } from "./support/files.js";
import { worldFor } from "./support/world.js";

const OFFER = { title: "No floor rise", body: "On every home.", validUntil: "2030-01-20" };

const noticesOf = async (client, type) =>
  (await client.ok.get("/notices")).items.filter((notice) => notice.type === type);
const idsAt = async (client, url) => (await client.ok.get(url)).items.map(({ id }) => id);

test("an offer reaches every active member of every approved firm, and nobody else", async (t) => {
  const world = await worldFor(t);
  const [owner, rival, suspended] = [await world.firm(), await world.firm(), await world.firm()];
  const [agent, former] = [await world.member(owner), await world.member(owner)];
  await owner.ok.post(`/members/${former.id}/deactivate`);
  await world.staff.ok.post(`/partners/${suspended.partnerId}/suspend`, { reason: "A complaint." });
  await world.signIn();

  const offer = await world.staff.ok.post("/offers", OFFER);
  const told = await world.db
    .selectFrom("notices")
    .select("memberId")
    .where("targetId", "=", offer.id)
    .execute();
  assert.deepEqual(
    told.map(({ memberId }) => memberId).sort(),
    [owner.id, rival.id, agent.id].sort(),
  );
  const [notice] = await noticesOf(agent, "offer");
  assert.equal(notice.text, "New offer until 20 Jan 2030: No floor rise");
});

test("an offer holds through its last day in India, and cannot start out expired", async (t) => {
  const world = await worldFor(t);
  const { staff } = world;
  const refusal = await staff.post("/offers", { ...OFFER, validUntil: "2030-01-06" });
  assert.match(assertRefused(refusal, 422).fields.validUntil, /has passed/);
  const lasting = await staff.ok.post("/offers", OFFER);
  const brief = await staff.ok.post("/offers", { ...OFFER, validUntil: "2030-01-07" });
  const latest = () => latestOffer({ ...world.app.createContext(), caller: { role: "member" } });

  world.travelTo(shiftInstant(endOfIndiaDay("2030-01-07"), -1));
  assert.deepEqual(await latest(), brief);
  world.travelTo(endOfIndiaDay("2030-01-07"));
  assert.deepEqual(await idsAt(staff, "/offers"), [lasting.id]);
  assert.deepEqual(await staff.ok.get(`/offers/${brief.id}`), brief);

  await staff.ok.post(`/offers/${lasting.id}/take-down`);
  assert.equal(await latest(), null);
  assertRefused(await staff.get(`/offers/${lasting.id}`), 404);
});

test("a project's offers are its own and those for every project", async (t) => {
  const { staff, project } = await worldFor(t);
  const [here, there] = [await project(), await project()];
  const publish = (projectId) => staff.ok.post("/offers", { ...OFFER, projectId });
  const [general, own] = [await publish(null), await publish(here.id), await publish(there.id)];
  assert.deepEqual(await idsAt(staff, `/offers?projectId=${here.id}`), [own.id, general.id]);
  assertRefused(await staff.post("/offers", { ...OFFER, projectId: "none" }), 404);
});

test("a collateral's file opens for firms while it is published", async (t) => {
  const world = await worldFor(t);
  const { staff } = world;
  const [owner, project, url] = [await world.firm(), await world.project(), await uploadPdf(staff)];
  const publish = () =>
    staff.ok.post("/collaterals", { projectId: project.id, title: "Brochure", kind: "pdf", url });
  const opens = async () => (await owner.get(url)).status === 200;

  assert.equal(await opens(), false);
  const [first, second] = [await publish(), await publish()];
  assert.equal((await noticesOf(owner, "collateral"))[0].targetId, project.id);
  await staff.ok.post(`/collaterals/${first.id}/take-down`);
  assert.deepEqual(await idsAt(owner, `/collaterals?projectId=${project.id}`), [second.id]);
  assert.equal(await opens(), true);
  await staff.ok.post(`/collaterals/${second.id}/take-down`);
  assert.equal(await opens(), false);
});

test("a collateral is the publisher's own file of its kind, or an HTTPS link", async (t) => {
  const world = await worldFor(t);
  const { staff } = world;
  const project = await world.project();
  const publish = (kind, url) =>
    staff.post("/collaterals", { projectId: project.id, title: "Tour", kind, url });
  const picture = await uploadImage(staff);
  const refused = [
    ["pdf", picture],
    ["pdf", await uploadPdf(await world.firm())],
    ["pdf", "https://example.com/a.pdf"],
    ["image", undefined],
    ["video", picture],
    ["video", "http://example.com/tour"],
  ];
  for (const attempt of refused)
    assert.ok(assertRefused(await publish(...attempt), 422).fields.url);
  assert.equal((await publish("image", picture)).status, 201);
  assert.equal((await publish("video", " https://example.com/tour?v=1 ")).status, 201);
});

test("an update is listed under its project and announced, until taken down", async (t) => {
  const world = await worldFor(t);
  const [owner, project] = [await world.firm(), await world.project({ name: "Palm Grove" })];
  const update = await world.staff.ok.post("/project-updates", {
    projectId: project.id,
    title: "Slab cast",
    body: "Floor 9.",
  });
  const list = `/project-updates?projectId=${project.id}`;
  assert.deepEqual((await owner.ok.get(list)).items, [update]);
  assert.deepEqual(
    await idsAt(owner, `/project-updates?projectId=${(await world.project()).id}`),
    [],
  );
  assert.equal((await noticesOf(owner, "project_update"))[0].text, "Palm Grove: Slab cast");
  assertRefused(await owner.post(`/project-updates/${update.id}/take-down`), 403);
  await world.staff.ok.post(`/project-updates/${update.id}/take-down`);
  assert.deepEqual(await idsAt(owner, list), []);
});
