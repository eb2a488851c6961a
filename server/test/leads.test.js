import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import fc from "fast-check";
import { matchesSearch } from "#rules/search";
import { assertRefused, countStatuses } from "./support/client.js";
import { startWorld } from "./support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const namesIn = async (client, query) =>
  (await client.ok.get(`/leads?${new URLSearchParams(query)}`)).items.map(({ name }) => name);

test("a number typed another way is a duplicate, and names the existing lead", async () => {
  const owner = await world.firm();
  const { id } = await world.lead(owner, { phone: "98765 43210" });
  const again = await owner.post("/leads", { name: "Again", phone: "0091 9876543210" });
  assert.equal(assertRefused(again, 409, "duplicate_lead").leadId, id);
});

test("a teammate's duplicate says whose it is and stays closed", async () => {
  const owner = await world.firm();
  const [priya, imran] = [await world.member(owner, "Priya"), await world.member(owner)];
  const lead = await world.lead(priya);
  const refusal = assertRefused(await imran.post("/leads", lead), 409, "duplicate_lead");
  assert.equal(refusal.leadId, undefined);
  assert.match(refusal.message, /^Priya already/);
  assertRefused(await imran.get(`/leads/${lead.id}`), 404);
});

test("another firm may have the same buyer", async () => {
  const lead = await world.lead(await world.firm());
  assert.equal((await (await world.firm()).post("/leads", lead)).status, 201);
});

test("simultaneous sendings of one number make one lead", async () => {
  const owner = await world.firm();
  const send = () => owner.post("/leads", { name: "Asha", phone: "9876500000" });
  assert.deepEqual(countStatuses(await Promise.all(Array.from({ length: 8 }, send))), {
    201: 1,
    409: 7,
  });
});

test("search finds a name in any case or part of a phone, and takes % as text", async () => {
  const owner = await world.firm();
  await world.lead(owner, { name: "Émile Rao", phone: "9123456780" });
  await world.lead(owner, { name: "100% Sure", phone: "9988776655" });
  assert.deepEqual(await namesIn(owner, { search: "éMILE" }), ["Émile Rao"]);
  assert.deepEqual(await namesIn(owner, { search: "345 678" }), ["Émile Rao"]);
  assert.deepEqual(await namesIn(owner, { search: "099887-76655" }), ["100% Sure"]);
  assert.deepEqual(await namesIn(owner, { search: "%" }), ["100% Sure"]);
});

test("pages give every lead once, newest first", async () => {
  const owner = await world.firm();
  for (const name of ["A", "B", "C"]) await world.lead(owner, { name });
  const { items, nextCursor } = await owner.ok.get("/leads?limit=2");
  assert.deepEqual(
    items.map(({ name }) => name),
    ["C", "B"],
  );
  assert.deepEqual(await namesIn(owner, { limit: 2, cursor: nextCursor }), ["A"]);
  assertRefused(await owner.get("/leads?cursor=nonsense"), 422);
});

test("a lead moves forward or is lost with a reason, and a lost one can be reopened", async () => {
  const owner = await world.firm();
  const { id } = await world.lead(owner);
  const move = (body) => owner.post(`/leads/${id}/status`, body);
  assert.equal((await move({ status: "negotiation" })).body.status, "negotiation");
  assertRefused(await move({ status: "contacted" }), 422, "not_forward");
  assertRefused(await move({ status: "booked" }), 422, "needs_booking");
  assert.ok(assertRefused(await move({ status: "lost" }), 422).fields.lostReason);
  assert.equal((await move({ status: "lost", lostReason: "Budget" })).body.lostReason, "Budget");
  assertRefused(await move({ status: "visited" }), 409, "lead_closed");

  const reopened = await owner.ok.post(`/leads/${id}/reopen`);
  assert.equal(reopened.lostReason, null);
  assert.deepEqual(
    reopened.timeline.map(({ status }) => status),
    ["new", "negotiation", "lost", "contacted"],
  );
});

test("an edit changes only what it names, and a blank clears a field", async () => {
  const owner = await world.firm();
  const lead = await world.lead(owner, { budget: "₹85,00,000", email: "A@Example.com" });
  const edited = await owner.ok.patch(`/leads/${lead.id}`, { email: "", status: "booked" });
  assert.deepEqual([edited.budget, edited.email, edited.status], [8_500_000, null, "new"]);
});

test("a lead sent again with its clientId is never added twice, whatever became of it", async () => {
  const owner = await world.firm();
  const agent = await world.member(owner);
  const queued = { name: "Asha", phone: "9876500000", clientId: "from-one-phone" };
  const { id, clientId } = await agent.ok.post("/leads", queued);
  assert.equal(clientId, undefined);

  await agent.ok.patch(`/leads/${id}`, { phone: "9876500001" });
  assert.equal(assertRefused(await agent.post("/leads", queued), 409, "already_added").leadId, id);

  await owner.ok.post(`/members/${agent.id}/reassign-leads`, { toMemberId: owner.id });
  const closed = assertRefused(await agent.post("/leads", queued), 409, "already_added");
  assert.equal(closed.leadId, undefined);
  assert.equal((await (await world.firm()).post("/leads", queued)).status, 201);
});

test("an edit cannot take another lead's number", async () => {
  const owner = await world.firm();
  const [first, second] = [await world.lead(owner), await world.lead(owner)];
  const reply = await owner.patch(`/leads/${second.id}`, { phone: first.phone });
  assert.equal(assertRefused(reply, 409, "duplicate_lead").leadId, first.id);
  assert.equal((await owner.patch(`/leads/${second.id}`, { phone: second.phone })).status, 200);
});

test("search gives just what holds the text, whether few leads match or many", async () => {
  const owner = await world.firm();
  const part = fc.constantFrom("ra", "o ", "देश", "मुख", "%", "_", "\\", '"', "*", "é", "OR", "😀");
  const words = (most) =>
    fc.array(part, { minLength: 1, maxLength: most }).map((all) => all.join(""));
  const names = fc.sample(words(5), { seed: 1, numRuns: 510 }).map((name) => `Many ${name}.`);
  const leads = await Promise.all(names.map((name) => world.lead(owner, { name })));
  await owner.ok.patch(`/leads/${leads[0].id}`, { name: (names[0] = "Many renamed") });

  for (const search of ["many", "renamed", ...fc.sample(words(3), { seed: 2, numRuns: 60 })]) {
    const holding = names.filter((name) => matchesSearch(search, { names: [name] }));
    const found = await namesIn(owner, { search, limit: 200 });
    assert.equal(found.length, Math.min(holding.length, 200), search);
    assert.ok(
      found.every((name) => holding.includes(name)),
      search,
    );
  }
});
