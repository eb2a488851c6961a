import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "./support/client.js";
import { makeBlock, makeUnit } from "./support/inventory.js";
import { makeManyLeads } from "./support/leads.js";
import { at, openSite, sharedWorld } from "./support/visits.js";

const theWorld = sharedWorld();

const reassign = (owner, from, to) =>
  owner.post(`/members/${from.id}/reassign-leads`, { toMemberId: to.id });
const idsIn = async (client, path) => (await client.ok.get(path)).items.map(({ id }) => id);
const noticeTexts = async (client) =>
  (await client.ok.get("/notices")).items
    .filter(({ type }) => type === "leads_reassigned")
    .map(({ text }) => text);

test("open leads move with their visits and blocks, and closed ones stay", async () => {
  const world = theWorld();
  const { owner, agent, project, book } = await openSite(world);
  const heir = await world.member(owner);
  const [open, lost] = [await world.lead(agent), await world.lead(agent)];
  const visit = await book(at("11:00", 1), { lead: open });
  const lostVisit = await book(at("15:00", 1), { lead: lost });
  const block = await makeBlock(agent, await makeUnit(world, project), open);
  await agent.ok.post(`/leads/${lost.id}/status`, { status: "lost", lostReason: "Budget" });

  const { body } = await reassign(owner, agent, heir);
  assert.deepEqual([body.reassigned, body.openLeads], [1, 0]);
  assert.deepEqual(await idsIn(heir, "/leads"), [open.id]);
  assert.deepEqual(await idsIn(heir, "/visits?segment=upcoming"), [visit.id]);
  assert.deepEqual(await idsIn(heir, "/blocks"), [block.id]);
  assert.deepEqual(await idsIn(agent, "/leads"), [lost.id]);
  assert.deepEqual(await idsIn(agent, "/visits?segment=past"), [lostVisit.id]);
  assertRefused(await agent.get(`/visits/${visit.id}`), 404);
  assertRefused(await agent.post(`/blocks/${block.id}/release`), 404);

  const { timeline } = await heir.ok.get(`/leads/${open.id}`);
  assert.equal(timeline.at(-1).note, `Reassigned from ${agent.name} to ${heir.name}`);
  assert.deepEqual(await noticeTexts(heir), [
    `${owner.name} gave you 1 open lead from ${agent.name}.`,
  ]);
  assert.equal((await noticeTexts(agent)).length, 1);
});

test("the new owner hears of a visit, and undoing a check-in still puts the lead back", async () => {
  const { owner, agent, staff, book, insist, leadStatus, noticesOf } = await openSite(theWorld());
  const visit = await book(at("15:00"));
  await insist(staff, visit, "complete");
  await reassign(owner, agent, owner);
  await insist(staff, visit, "undo");
  assert.equal(await leadStatus(visit), "new");
  assert.equal((await noticesOf(owner, visit)).length, 1);
});

test("leads go only to another active member of the same firm", async () => {
  const world = theWorld();
  const [owner, rival] = [await world.firm(), await world.firm()];
  const [agent, former] = [await world.member(owner), await world.member(owner)];
  await owner.ok.post(`/members/${former.id}/deactivate`);
  const lead = await world.lead(agent);

  for (const to of [agent, former]) {
    assert.ok(assertRefused(await reassign(owner, agent, to), 422).fields.toMemberId);
  }
  for (const to of [rival, world.staff, { id: "nobody" }]) {
    assertRefused(await reassign(owner, agent, to), 404);
  }
  assertRefused(await reassign(rival, agent, rival), 404);
  assertRefused(await reassign(agent, agent, owner), 403);
  assert.deepEqual(await idsIn(agent, "/leads"), [lead.id]);

  assert.equal((await reassign(owner, former, agent)).body.reassigned, 0);
  assert.deepEqual(await noticeTexts(agent), []);
});

test("a visit asked for during a reassignment ends with the lead's owner", async () => {
  const world = theWorld();
  const { owner, agent, ask } = await openSite(world, { slotCapacity: 20 });
  const heir = await world.member(owner);
  const leads = await Promise.all(Array.from({ length: 8 }, () => world.lead(agent)));
  const request = (lead) => ask(at("11:00", 1), { lead, by: owner });
  await Promise.all([
    ...leads.slice(0, 4).map(request),
    reassign(owner, agent, heir),
    ...leads.slice(4).map(request),
  ]);
  assert.equal((await idsIn(heir, "/visits?segment=upcoming")).length, 8);
});

test("more leads than one insert takes are all moved, with one notice", async () => {
  const world = theWorld();
  const owner = await world.firm();
  const [agent, heir] = [await world.member(owner), await world.member(owner)];
  await makeManyLeads(world, agent, 1001);

  assert.equal((await reassign(owner, agent, heir)).body.reassigned, 1001);
  const notes = await world.db
    .selectFrom("leadEvents")
    .select("leadId")
    .where("byMemberId", "=", owner.id)
    .execute();
  assert.equal(new Set(notes.map(({ leadId }) => leadId)).size, 1001);
  assert.equal((await noticeTexts(heir)).length, 1);
});

test("until a deactivated member's leads are reassigned, the owner hears of them", async () => {
  const world = theWorld();
  const site = await openSite(world);
  const { owner, agent, staff } = site;
  const visit = await site.bookConfirmed(at("12:00", 1));
  const block = await makeBlock(agent, await makeUnit(world), { id: visit.leadId });
  await owner.ok.post(`/members/${agent.id}/deactivate`);

  site.travelTo(at("09:00", 1));
  await site.insist(staff, visit, "cancel", { reason: "The site is flooded" });
  const typesOf = async (record) => (await site.noticesOf(owner, record)).map(({ type }) => type);
  assert.deepEqual(await typesOf(visit), ["visit_reminder", "visit_cancelled"]);
  assert.deepEqual(await typesOf(block), ["block_expired"]);
});
