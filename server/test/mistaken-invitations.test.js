import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "./support/client.js";
import { worldFor } from "./support/world.js";

const setUp = async (t) => {
  const world = await worldFor(t);
  const owner = await world.firm();
  const invited = await world.member(owner, "Ashs");
  const team = async () => (await owner.ok.get("/members")).items.map(({ id }) => id);
  const firmOf = async ({ phone }) => (await world.signIn(phone)).partnerId;
  return { world, owner, invited, path: `/members/${invited.id}`, team, firmOf };
};

test("a corrected number takes the place and its leads, and the wrong one is free", async (t) => {
  const { world, owner, invited, path, firmOf } = await setUp(t);
  const lead = await world.lead(owner, { toMemberId: invited.id });
  const meant = await world.signIn();
  assertRefused(await owner.patch(path, { phone: world.staff.phone }), 409, "number_taken");
  await owner.ok.patch(path, { name: "Asha", phone: meant.phone });

  assertRefused(await invited.get("/leads"), 401);
  assert.equal(await firmOf(invited), null);
  const asha = await world.signIn(meant.phone);
  assert.equal((await asha.ok.get(`/leads/${lead.id}`)).ownerName, "Asha");
});

test("a withdrawn invitation leaves the team, and frees its number", async (t) => {
  const { owner, invited, path, team, firmOf } = await setUp(t);
  await owner.ok.post(`${path}/withdraw`);
  assert.deepEqual(await team(), [owner.id]);
  assertRefused(await invited.get("/me"), 401);
  assert.equal(await firmOf(invited), null);
});

test("someone who has done no work can leave, and the owner keeps their leads", async (t) => {
  const { world, owner, invited, path, firmOf } = await setUp(t);
  await world.lead(owner, { toMemberId: invited.id });
  await invited.ok.post(`${path}/withdraw`);
  assert.equal(await firmOf(invited), null);
  const { active, openLeads } = await owner.ok.get(path);
  assert.deepEqual([active, openLeads], [false, 1]);
  assert.match((await owner.ok.get("/notices")).items[0].text, /invited as Ashs has left/);
});

test("after work only the name can be corrected, and an owner never leaves", async (t) => {
  const { world, owner, invited, path } = await setUp(t);
  await world.lead(invited);
  for (const caller of [owner, invited]) {
    assertRefused(await caller.post(`${path}/withdraw`), 409, "has_worked");
  }
  assertRefused(await owner.patch(path, { phone: world.newPhone() }), 409, "has_worked");
  assert.equal((await owner.ok.patch(path, { name: "Asha" })).name, "Asha");
  assertRefused(await owner.post(`/members/${owner.id}/withdraw`), 409, "owns_firm");
});
