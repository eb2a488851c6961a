import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "./support/client.js";
import { noticesAbout, openSales } from "./support/earnings.js";
import { makeBlock, makeUnit } from "./support/inventory.js";
import { sharedWorld } from "./support/visits.js";

const world = sharedWorld();

const open = async () => {
  const sales = await openSales(world());
  const unit = () => makeUnit(world(), sales.project);
  const block = async (lead) =>
    makeBlock(sales.agent, await unit(), lead ?? (await world().lead(sales.agent)));
  return { ...sales, unit, block };
};

test("booking a unit releases the lead's other blocks, and nobody else's", async () => {
  const { owner, agent, book, block } = await open();
  const lead = await world().lead(agent);
  const [other, chosen] = [await block(lead), await block(lead)];
  await block();
  await book({ by: owner, lead, unit: { id: chosen.unitId } });

  const { items, heldByFirm } = await agent.ok.get("/blocks");
  assert.deepEqual(
    items.map(({ status }) => status),
    ["active", "converted", "released"],
  );
  assert.equal(heldByFirm, 1);
  assert.equal((await agent.ok.get(`/units/${other.unitId}`)).state, "available");
  assert.match((await noticesAbout(agent, other)).at(-1), /booked another unit/);
});

test("a teammate at the firm's limit learns whom to ask and when one ends, but no buyer", async () => {
  const { owner, agent, unit, block } = await open();
  const { leadName, expiresAt } = await block();
  await block();
  await block();
  const teammate = await world().member(owner);
  const leadId = (await world().lead(teammate)).id;

  const refused = await teammate.post(`/units/${(await unit()).id}/block`, { leadId });
  const { message } = assertRefused(refused, 422, "block_limit");
  assert.ok(message.endsWith(`Held by ${agent.name}. The first ends Tue 8 Jan, 9:00 am.`), message);
  const listed = await teammate.ok.get("/blocks?status=active");
  assert.deepEqual(listed.holders, Array(3).fill({ memberName: agent.name, expiresAt }));
  assert.ok(!JSON.stringify(listed).includes(leadName));
});

test("staff find a unit's holder, and release it with a reason that the agent reads", async () => {
  const { staff, agent, block } = await open();
  const held = await block();
  await block();
  const { items } = await staff.ok.get(`/blocks?status=active&unitId=${held.unitId}`);
  assert.deepEqual(items, [held]);

  assert.ok(assertRefused(await staff.post(`/blocks/${held.id}/release`), 422).fields.reason);
  await staff.ok.post(`/blocks/${held.id}/release`, { reason: "Kept for the landowner" });
  assert.equal((await agent.ok.get(`/units/${held.unitId}`)).state, "available");
  assert.match((await noticesAbout(agent, held)).at(-1), /Kept for the landowner/);
});
