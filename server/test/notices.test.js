import assert from "node:assert/strict";
import { test } from "node:test";
import { describeEvent } from "#rules/visits/wording";
import { at, openSite } from "./support/visits.js";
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

test("every notice since the last one seen can be read, however many came at once", async (t) => {
  const site = await openSite(await worldFor(t), { slotCapacity: 10 });
  const visits = [];
  for (let count = 0; count < 7; count += 1) visits.push(await site.book(at("11:00", 1)));
  const [seen] = (await site.agent.ok.get("/notices?limit=1")).items;
  await site.staff.ok.post("/visits/confirm", { visits: visits.map(({ id }) => ({ id })) });

  const path = `/notices?limit=5&after=${seen.id}`;
  const first = await site.agent.ok.get(path);
  const rest = await site.agent.ok.get(`${path}&cursor=${first.nextCursor}`);
  assert.equal(rest.nextCursor, null);
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ targetId }) => targetId).sort(),
    visits.map(({ id }) => id).sort(),
  );
});

test("a move that also changes the party says so, in its notices and the history", async (t) => {
  const site = await openSite(await worldFor(t));
  const visit = await site.book(at("11:00", 1));
  const move = (clock, attendees) =>
    site.insist(site.owner, visit, "reschedule", { scheduledAt: at(clock, 1), attendees });
  await move("12:00", 2);
  const { history } = await move("15:00", 5);

  assert.deepEqual(history.slice(1).map(describeEvent), [
    "Moved to Tue 8 Jan, 12:00 pm",
    "Moved to Tue 8 Jan, 3:00 pm, now for 5 people",
  ]);
  for (const reader of [site.agent, site.staff]) {
    const [same, larger] = (await site.noticesOf(reader, visit)).slice(-2);
    assert.match(same.text, /to Tue 8 Jan, 12:00 pm\.$/);
    assert.match(larger.text, /to Tue 8 Jan, 3:00 pm, now for 5 people\.$/);
  }
});

test("the notice of a collateral or an update names the item, and its project", async (t) => {
  const { agent, staff, project } = await openSite(await worldFor(t));
  const about = { projectId: project.id, title: "The tour" };
  const video = { ...about, kind: "video", url: "https://example.com/tour" };
  const collateral = await staff.ok.post("/collaterals", video);
  const update = await staff.ok.post("/project-updates", { ...about, body: "It is ready." });

  const { items } = await agent.ok.get("/notices?limit=2");
  assert.deepEqual(
    items.map(({ type, targetId, itemId }) => [type, targetId, itemId]),
    [
      ["project_update", project.id, update.id],
      ["collateral", project.id, collateral.id],
    ],
  );
});
