import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { assertRefused, countStatuses } from "./support/client.js";
import { startWorld } from "./support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const latestNotice = async (client) => (await client.ok.get("/notices")).items[0];
const invite = (owner, phone) => owner.post("/members", { name: "Priya", phone });

test("an invited number signs in as a member of the firm, and is told so", async () => {
  const owner = await world.firm({ firmName: "Skyline" });
  const { status, body } = await invite(owner, "091234-56789");
  assert.deepEqual([status, body.phone, body.openLeads], [201, "+919123456789", 0]);

  const { role, partnerStatus, token } = (await world.trySignIn(body.phone)).body;
  assert.deepEqual([role, partnerStatus], ["member", "approved"]);
  assert.equal(
    (await latestNotice(world.client(token))).text,
    `${owner.name} added you to Skyline.`,
  );
});

test("a number that has signed in but has no firm can be invited, and its token works", async () => {
  const [owner, newcomer] = [await world.firm(), await world.signIn()];
  assertRefused(await newcomer.get("/leads"), 403);
  await invite(owner, newcomer.phone);
  assert.equal((await newcomer.get("/leads")).status, 200);
});

test("a number in use is refused, in the same words whoever has it", async () => {
  const [owner, rival] = [await world.firm(), await world.firm()];
  const messages = new Set();
  for (const { phone } of [rival, await world.member(rival), world.staff]) {
    const { message } = assertRefused(await invite(owner, phone), 409, "number_taken");
    messages.add(message.replace(/[\d ]+/, ""));
  }
  assert.equal(messages.size, 1);
  assertRefused(await invite(owner, owner.phone), 409, "already_member");
  assert.ok(assertRefused(await invite(owner, "+971501234567"), 422).fields.phone);
});

test("of several firms that invite one number at once, one gets it", async () => {
  const owners = [await world.firm(), await world.firm(), await world.firm()];
  const phone = world.newPhone();
  const replies = await Promise.all(owners.map((owner) => invite(owner, phone)));
  assert.deepEqual(countStatuses(replies), { 201: 1, 409: 2 });
});

test("an owner sees the team, a member only themself, and staff any firm's", async () => {
  const [owner, rival] = [await world.firm(), await world.firm()];
  const agent = await world.member(owner);
  await world.lead(agent);
  const lost = await world.lead(agent);
  await agent.ok.post(`/leads/${lost.id}/status`, { status: "lost", lostReason: "Budget" });

  const listed = async (client) =>
    (await client.ok.get(`/members?partnerId=${owner.partnerId}`)).items.map(
      ({ id, openLeads }) => [id, openLeads],
    );
  const team = [
    [owner.id, 0],
    [agent.id, 1],
  ];
  assert.deepEqual(await listed(owner), team);
  assert.deepEqual(await listed(world.staff), team);
  assert.deepEqual(await listed(agent), [[agent.id, 1]]);
  assert.deepEqual(await listed(rival), []);
  assertRefused(await rival.get(`/members/${agent.id}`), 404);
  assertRefused(await rival.post(`/members/${agent.id}/deactivate`), 404);
});

test("deactivating shuts a member out at once, and reactivating lets them back", async () => {
  const owner = await world.firm();
  const agent = await world.member(owner);
  assert.equal((await owner.ok.post(`/members/${agent.id}/deactivate`)).active, false);
  assertRefused(await agent.get("/leads"), 403, "member_deactivated");
  assertRefused(await world.trySignIn(agent.phone), 403, "member_deactivated");
  assertRefused(await owner.post(`/members/${agent.id}/deactivate`), 409, "not_active");
  assert.match((await invite(owner, agent.phone)).body.message, /Reactivate them/);
  assert.equal((await owner.ok.get("/members?active=true")).items.length, 1);

  await owner.ok.post(`/members/${agent.id}/reactivate`);
  assert.equal((await agent.get("/leads")).status, 200);
  assertRefused(await owner.post(`/members/${agent.id}/reactivate`), 409, "already_active");
  assertRefused(await owner.post(`/members/${owner.id}/deactivate`), 409, "owns_firm");
});

test("a released number joins another firm afresh, and the old firm keeps its records", async () => {
  const [owner, rival] = [await world.firm(), await world.firm()];
  const agent = await world.member(owner, "Imran");
  const lead = await world.lead(agent);
  assertRefused(await owner.post(`/members/${agent.id}/release`), 403);

  await world.staff.ok.post(`/members/${agent.id}/release`);
  assertRefused(await agent.get("/leads"), 403, "member_deactivated");
  assert.match((await latestNotice(owner)).text, /released Imran's number.*Reassign/);
  assertRefused(await owner.post(`/members/${agent.id}/reactivate`), 409, "released");
  assertRefused(await world.staff.post(`/members/${agent.id}/release`), 409, "released");

  await invite(rival, agent.phone);
  const moved = await world.signIn(agent.phone);
  assert.equal(moved.partnerId, rival.partnerId);
  assertRefused(await moved.get(`/leads/${lead.id}`), 404);
  assert.equal((await owner.ok.get(`/leads/${lead.id}`)).ownerName, "Imran");
});

test("neither the owner of a working firm nor staff can be released", async () => {
  const owner = await world.firm();
  const reply = await world.staff.post(`/members/${owner.id}/release`);
  assert.match(assertRefused(reply, 409, "owns_firm").message, /Suspend the firm first/);
  assertRefused(await world.staff.post(`/members/${world.staff.id}/release`), 404);
});

test("an agent who applied as a firm by mistake is rejected, released, then invited", async () => {
  const [owner, agent] = [await world.firm(), await world.applicant()];
  const release = () => world.staff.post(`/members/${agent.id}/release`);
  assertRefused(await invite(owner, agent.phone), 409, "number_taken");
  assert.match(assertRefused(await release(), 409).message, /Reject its application first/);

  await world.staff.ok.post(`/partners/${agent.partnerId}/reject`, { reason: "Not a firm" });
  assert.equal((await release()).status, 200);
  assert.equal((await invite(owner, agent.phone)).status, 201);
});

test("a suspended firm's owner can start afresh, and that firm is never reinstated", async () => {
  const owner = await world.firm();
  const firm = `/partners/${owner.partnerId}`;
  await world.staff.ok.post(`${firm}/suspend`, { reason: "Closed down" });
  await world.staff.ok.post(`/members/${owner.id}/release`);

  assertRefused(await world.staff.post(`${firm}/reinstate`), 409, "no_owner");
  const { role, partnerStatus } = (await world.trySignIn(owner.phone)).body;
  assert.deepEqual([role, partnerStatus], ["owner", null]);
});

test("any of 300 members is found by part of their name or phone, and only by their firm", async () => {
  const owner = await world.firm({ contactName: "Zoya Khan" });
  for (let serial = 1; serial <= 300; serial += 1) {
    const name = serial === 300 ? "Élodie D'Souza" : `Agent ${serial}`;
    await owner.ok.post("/members", { name, phone: String(8123400000 + serial) });
  }
  const found = async (search, by = owner) =>
    (await by.ok.get(`/members?${new URLSearchParams({ search })}`)).items.map(({ name }) => name);

  for (const search of [" éLODIE  d'", "+91 81234 00300", "3400300"]) {
    assert.deepEqual(await found(search), ["Élodie D'Souza"]);
  }
  assert.deepEqual(await found("zoya"), ["Zoya Khan"]);
  assert.deepEqual(await found("%"), []);
  assert.deepEqual(await found("Agent", await world.firm()), []);
});
