import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "./support/client.js";
import { makeUnit } from "./support/inventory.js";
import { at, openSite } from "./support/visits.js";
import { worldFor } from "./support/world.js";

const setUp = async (t) => {
  const world = await worldFor(t);
  const site = await openSite(world);
  const assign = (leads, to) =>
    site.owner.post("/leads/assign", { leadIds: leads.map(({ id }) => id), toMemberId: to.id });
  const sell = async (lead) => {
    const { id: unitId } = await makeUnit(world, site.project);
    await site.agent.ok.post("/bookings", { leadId: lead.id, unitId, agreementValue: 9_000_000 });
  };
  return { ...site, world, heir: await world.member(site.owner), assign, sell };
};

test("chosen leads of several members move together, or not at all", async (t) => {
  const { world, owner, agent, heir, assign, sell } = await setUp(t);
  const chosen = [await world.lead(agent), await world.lead(owner), await world.lead(heir)];
  const [booked, foreign] = [await world.lead(agent), await world.lead(await world.firm())];
  await sell(booked);
  assertRefused(await assign([...chosen, booked], heir), 409, "lead_closed");
  assertRefused(await assign([...chosen, foreign], heir), 404);
  assert.equal((await heir.ok.get("/leads")).items.length, 1);

  assert.deepEqual((await assign(chosen, heir)).body, { assigned: 2 });
  assert.equal((await heir.ok.get("/leads")).items.length, 3);
  assert.deepEqual((await assign(chosen, heir)).body, { assigned: 0 });
});

test("a lead counts for whom it was added, and a past visit for who held it", async (t) => {
  const { world, owner, agent, heir, staff, book, insist, sell } = await setUp(t);
  const leads = [];
  for (let count = 0; count < 4; count += 1) leads.push(await world.lead(agent));
  await insist(staff, await book(at("15:00"), { lead: leads[0] }), "complete");
  await book(at("11:00", 1), { lead: leads[1] });
  await sell(leads[3]);
  await owner.ok.post(`/members/${agent.id}/reassign-leads`, { toMemberId: heir.id });

  const { members } = await owner.ok.get("/performance");
  const figures = ({ leads, visits, conversion }) => ({ leads, visits, conversion });
  for (const [member, expected] of [
    [agent, { leads: 4, visits: 1, conversion: 25 }],
    [heir, { leads: 0, visits: 1, conversion: null }],
  ]) {
    assert.deepEqual(figures(members.find(({ id }) => id === member.id)), expected);
    assert.deepEqual(figures(await member.ok.get("/performance")), expected);
    assert.deepEqual(figures((await member.ok.get("/home")).month), expected);
  }
});

test("a departed member's lost buyer leads to the owner, who reopens and assigns", async (t) => {
  const { world, owner, agent, heir } = await setUp(t);
  const { id, phone } = await world.lead(agent);
  await agent.ok.post(`/leads/${id}/status`, { status: "lost", lostReason: "Budget" });
  await owner.ok.post(`/members/${agent.id}/deactivate`);

  const refusal = assertRefused(await heir.post("/leads", { name: "Back", phone }), 409);
  assert.match(
    refusal.message,
    /has left.*Ask your firm's owner to reopen it and assign it to you/,
  );
  assert.equal((await owner.ok.get(`/leads/${id}`)).ownerIsActive, false);
  await owner.ok.post(`/leads/${id}/reopen`, { toMemberId: heir.id });
  assert.equal((await heir.ok.get(`/leads/${id}`)).status, "contacted");
});

test("a former agent's notices say that their lead has moved, until it comes back", async (t) => {
  const { world, agent, heir, staff, book, insist, assign } = await setUp(t);
  const [lead, kept] = [await world.lead(agent), await world.lead(agent)];
  const visit = await book(at("11:00", 1), { lead });
  await insist(staff, visit, "confirm");
  await insist(staff, await book(at("15:00", 1), { lead: kept }), "confirm");
  const moved = async () =>
    (await agent.ok.get("/notices")).items.filter((one) => one.moved).map((one) => one.targetId);

  await assign([lead], heir);
  assert.deepEqual(await moved(), [visit.id]);
  await assign([lead], agent);
  assert.deepEqual(await moved(), []);
});
