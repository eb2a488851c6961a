import assert from "node:assert/strict";
import { test } from "node:test";
import { worldFor } from "./support/world.js";

const agentWithNotices = async (t) => {
  const world = await worldFor(t);
  const owner = await world.firm();
  const agent = await world.member(owner);
  await agent.ok.post("/notices/read-all");
  const lead = await world.lead(agent, { name: "Asha" });
  const move = (client, status) => client.ok.post(`/leads/${lead.id}/status`, { status });
  return { owner, agent, lead, move };
};

test("a member hears of what others do to their lead, and not of their own acts", async (t) => {
  const { owner, agent, lead, move } = await agentWithNotices(t);
  await move(agent, "contacted");
  await move(owner, "visited");
  await move(owner, "negotiation");

  const { items, unreadCount } = await agent.ok.get("/notices");
  assert.equal(unreadCount, 2);
  assert.equal(items[0].text, `${owner.name} moved Asha to Negotiation.`);
  assert.deepEqual([items[0].targetType, items[0].targetId], ["lead", lead.id]);
  assert.deepEqual((await agent.ok.get(`/notices?after=${items[1].id}`)).items, [items[0]]);

  assert.equal((await agent.ok.post(`/notices/${items[0].id}/read`)).read, true);
  assert.equal((await agent.ok.get("/notices")).unreadCount, 1);
});

test("a notice on a muted topic is listed, already read", async (t) => {
  const { owner, agent, move } = await agentWithNotices(t);
  const { member } = await agent.ok.patch("/me", { mutedTopics: ["leads"] });
  assert.deepEqual(member.mutedTopics, ["leads"]);
  await move(owner, "contacted");
  const { items, unreadCount } = await agent.ok.get("/notices");
  assert.deepEqual([items[0].type, items[0].read, unreadCount], ["lead_status", true, 0]);
});
