import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, shiftInstant } from "#rules/time";
import { inTransaction } from "../src/db/transaction.js";
import { loadCaller } from "../src/access/caller.js";
import { takeUnitForBooking } from "../src/features/blocks/service.js";
import { assertRefused, countStatuses } from "./support/client.js";
import { makeBlock, makeUnit, makeUnits, tryBlock } from "./support/inventory.js";
import { START, worldFor } from "./support/world.js";

const setUp = async (t, unitCount = 1) => {
  const world = await worldFor(t);
  const owner = await world.firm();
  const agent = await world.member(owner);
  const lead = await world.lead(agent, { name: "Asha" });
  const units = await makeUnits(world, unitCount);
  const stateOf = async ({ id }) => (await owner.ok.get(`/units/${id}`)).state;
  const statusOf = async ({ id }) => (await owner.ok.get(`/blocks/${id}`)).status;
  return { world, owner, agent, lead, units, unit: units[0], stateOf, statusOf };
};

const blockNotices = async (client) =>
  (await client.ok.get("/notices")).items.filter(({ targetType }) => targetType === "block");

test("a block holds the unit for 24 hours, and shows on its lead", async (t) => {
  const { agent, lead, unit, stateOf } = await setUp(t);
  const { status, body: block } = await tryBlock(agent, unit, lead);
  assert.equal(status, 201);
  assert.equal(block.status, "active");
  assert.equal(block.memberId, agent.id);
  assert.equal(block.expiresAt, shiftInstant(START, 24 * HOUR));
  assert.equal(await stateOf(unit), "blocked");
  assert.deepEqual((await agent.ok.get(`/leads/${lead.id}`)).blocks, [block]);
});

test("fifty blocks of one unit at once give one", async (t) => {
  const { world, unit } = await setUp(t);
  const bidders = [];
  for (let count = 0; count < 10; count += 1) {
    const firm = await world.firm();
    bidders.push(...Array(5).fill([firm, await world.lead(firm)]));
  }
  const replies = await Promise.all(bidders.map(([firm, lead]) => tryBlock(firm, unit, lead)));
  assert.deepEqual(countStatuses(replies), { 201: 1, 409: 49 });
  for (const { status, body } of replies) {
    if (status === 409) assert.equal(body.message, "Unit just taken");
  }
  assert.equal((await world.staff.ok.get("/blocks")).items.length, 1);
});

test("ten blocks of ten units by one firm at once give three", async (t) => {
  const { world, owner, agent, units } = await setUp(t, 10);
  const tries = await Promise.all(
    units.map(async (unit, index) => {
      const client = index % 2 ? owner : agent;
      return [client, unit, await world.lead(client)];
    }),
  );
  const replies = await Promise.all(tries.map((attempt) => tryBlock(...attempt)));
  assert.deepEqual(countStatuses(replies), { 201: 3, 422: 7 });
  assert.equal((await owner.ok.get("/units?state=blocked")).items.length, 3);
});

test("the limit counts the whole firm, and a release makes room", async (t) => {
  const { world, owner, agent, lead, units } = await setUp(t, 5);
  const ownersLead = await world.lead(owner);
  const first = await makeBlock(owner, units[0], ownersLead);
  await makeBlock(owner, units[1], ownersLead);
  await makeBlock(agent, units[2], lead);
  const refusal = assertRefused(await tryBlock(agent, units[3], lead), 422, "block_limit");
  assert.match(refusal.message, /limit of 3 active blocks/);
  const seen = await agent.ok.get("/blocks?status=active");
  assert.deepEqual([seen.items.length, seen.heldByFirm], [1, 3]);

  const rival = await world.firm();
  await makeBlock(rival, units[4], await world.lead(rival));
  await owner.ok.post(`/blocks/${first.id}/release`);
  await makeBlock(agent, units[3], lead);
});

test("a block has expired for the first request after 24 hours, and its member is told once", async (t) => {
  const { world, agent, lead, unit, stateOf, statusOf } = await setUp(t);
  const block = await makeBlock(agent, unit, lead);
  world.travelTo(shiftInstant(block.expiresAt, -1));
  assert.equal(await stateOf(unit), "blocked");
  world.travelTo(block.expiresAt);
  assert.equal(await stateOf(unit), "available");
  assert.equal(await statusOf(block), "expired");
  await world.runDue();
  const notices = await blockNotices(agent);
  assert.deepEqual(
    notices.map(({ type, targetId }) => [type, targetId]),
    [["block_expired", block.id]],
  );
  assertRefused(await agent.post(`/blocks/${block.id}/release`), 409, "block_ended");
});

test("a released block's deadline leaves the unit's next block alone", async (t) => {
  const { world, agent, lead, unit, stateOf, statusOf } = await setUp(t);
  const first = await makeBlock(agent, unit, lead);
  assert.equal((await agent.ok.post(`/blocks/${first.id}/release`)).status, "released");
  world.travelTo(shiftInstant(START, HOUR));
  const second = await makeBlock(agent, unit, lead);
  assertRefused(await agent.post(`/blocks/${first.id}/release`), 409, "block_ended");
  world.travelTo(first.expiresAt);
  assert.deepEqual([await stateOf(unit), await statusOf(second)], ["blocked", "active"]);
  assert.deepEqual(await blockNotices(agent), []);
});

test("another firm or a teammate sees only that the unit is blocked", async (t) => {
  const { world, owner, agent, lead, unit } = await setUp(t);
  const block = await makeBlock(agent, unit, lead);
  for (const outsider of [await world.firm(), await world.member(owner)]) {
    assert.deepEqual(await outsider.ok.get(`/units/${unit.id}`), { ...unit, state: "blocked" });
    assert.deepEqual((await outsider.ok.get("/blocks")).items, []);
    assertRefused(await outsider.get(`/blocks/${block.id}`), 404);
    assertRefused(await outsider.post(`/blocks/${block.id}/release`), 404);
    assertRefused(await tryBlock(outsider, await makeUnit(world), lead), 404);
  }
});

test("what an owner does with an agent's block is told to the agent", async (t) => {
  const { owner, agent, lead, unit } = await setUp(t);
  const block = await makeBlock(owner, unit, lead);
  assert.equal(block.memberId, agent.id);
  await owner.ok.post(`/blocks/${block.id}/release`);
  const types = (await blockNotices(agent)).map(({ type }) => type);
  assert.deepEqual(types, ["block_released", "block_created"]);
});

test("losing a lead releases its blocks, and it gets no more", async (t) => {
  const { agent, lead, units, stateOf } = await setUp(t, 2);
  for (const unit of units) await makeBlock(agent, unit, lead);
  const lost = await agent.ok.post(`/leads/${lead.id}/status`, {
    status: "lost",
    lostReason: "Bought elsewhere",
  });
  assert.deepEqual(
    lost.blocks.map(({ status }) => status),
    ["released", "released"],
  );
  assert.deepEqual(await Promise.all(units.map(stateOf)), ["available", "available"]);
  assertRefused(await tryBlock(agent, units[0], lead), 409, "lead_closed");
});

test("a booking converts its own lead's block, and no other's", async (t) => {
  const { world, agent, lead, unit, stateOf, statusOf } = await setUp(t);
  const block = await makeBlock(agent, unit, lead);
  const caller = await loadCaller(world.app.createContext(), agent.id);
  const take = (buyer) =>
    inTransaction({ ...world.app.createContext(), caller }, (ctx) =>
      takeUnitForBooking(ctx, { unitId: unit.id, lead: buyer }),
    );
  await assert.rejects(take(await world.lead(agent)), { code: "unit_taken" });
  await take(lead);
  await assert.rejects(take(lead), { code: "unit_taken" });
  world.travelTo(block.expiresAt);
  assert.deepEqual([await stateOf(unit), await statusOf(block)], ["booked", "converted"]);
  assertRefused(await tryBlock(agent, unit, lead), 409, "unit_taken");
});

test("a retry after a lost reply gets the same block, not 'Unit just taken'", async (t) => {
  const { agent, lead, unit } = await setUp(t);
  const send = () =>
    agent.ok.post(
      `/units/${unit.id}/block`,
      { leadId: lead.id },
      { "idempotency-key": "once-only" },
    );
  assert.deepEqual(await send(), await send());
});
