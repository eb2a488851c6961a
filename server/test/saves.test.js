import assert from "node:assert/strict";
import { test } from "node:test";
import { SAVE_REMEMBERED_FOR } from "#rules/changes";
import { shiftInstant } from "#rules/time";
import { assertRefused, countStatuses } from "./support/client.js";
import { openSales } from "./support/earnings.js";
import { uploadPdf } from "./support/files.js";
import { makeUnit } from "./support/inventory.js";
import { at, openSite, sharedWorld } from "./support/visits.js";
import { START, worldFor } from "./support/world.js";

const world = sharedWorld();
const KEY = { "idempotency-key": "attempt-1" };
const BUYER = { name: "Asha", phone: "9876543210" };

/** Asserts that a reply is `stale` over these fields, and gives the record that it carries. */
const staleOver = (reply, ...fields) => {
  const { current, changed } = assertRefused(reply, 409, "stale");
  assert.deepEqual(changed, fields);
  return current;
};

// Each gives a client, a path, the record as seen, two values for one field and one for another.
const EDITS = {
  lead: async () => {
    const owner = await world().firm();
    const lead = await world().lead(owner, { budget: 5e6, email: "a@example.com" });
    return [owner, `/leads/${lead.id}`, lead, ["budget", 6e6, 7e6], ["notes", "Two beds"]];
  },
  project: async () => {
    const project = await world().project({ address: "Baner Road" });
    const path = `/projects/${project.id}`;
    return [world().staff, path, project, ["commissionRate", 3, 4], ["city", "Thane"]];
  },
  unit: async () => {
    const unit = await makeUnit(world());
    return [world().staff, `/units/${unit.id}`, unit, ["price", 9e6, 9.5e6], ["floor", 7]];
  },
};

for (const [name, setUp] of Object.entries(EDITS)) {
  test(`edits of a ${name}'s different fields both stand, and one field's second edit is refused`, async () => {
    const [client, path, seen, [field, first, second], [other, value]] = await setUp();
    const edit = (one, to) => client.patch(path, { [one]: to, was: { [one]: seen[one] } });
    assert.equal((await edit(field, first)).status, 200);
    const { body } = await edit(other, value);
    assert.deepEqual(body, { ...seen, [field]: first, [other]: value });

    assert.deepEqual(staleOver(await edit(field, second), field), await client.ok.get(path));
    assert.equal((await edit(field, first)).status, 200, "wanting the same is no conflict");
    assert.deepEqual(await client.ok.patch(path, {}), body);
  });

  test(`of simultaneous edits of a ${name}'s field, one stands`, async () => {
    const [client, path, seen, [field, ...values]] = await setUp();
    const was = { [field]: seen[field] };
    const replies = await Promise.all(values.map((to) => client.patch(path, { [field]: to, was })));
    assert.deepEqual(countStatuses(replies), { 200: 1, 409: 1 });
  });
}

test("a date closed by a colleague is not opened again", async () => {
  const { staff } = world();
  const path = `/projects/${(await world().project()).id}/visit-rules`;
  const close = (closedDates, seen) =>
    staff.patch(path, { closedDates, was: { closedDates: seen } });
  await close(["2030-01-26"], []);
  const { closedDates } = staleOver(await close(["2030-02-14"], []), "closedDates");
  const { body } = await close([...closedDates, "2030-02-14"], closedDates);
  assert.deepEqual(body.visitRules.closedDates, ["2030-01-26", "2030-02-14"]);
});

test("hours are checked with the colleague's change in place", async () => {
  const { staff } = world();
  const { id, visitRules } = await world().project();
  const set = (field, clock) =>
    staff.patch(`/projects/${id}/visit-rules`, {
      [field]: clock,
      was: { [field]: visitRules[field] },
    });
  await set("firstSlot", "15:00");
  assert.ok(assertRefused(await set("lastSlot", "12:00"), 422).fields.lastSlot);
});

test("topics muted on another phone are not unmuted", async () => {
  const owner = await world().firm();
  const mute = (topic) => owner.patch("/me", { mutedTopics: [topic], was: { mutedTopics: [] } });
  await mute("offers");
  assert.deepEqual(staleOver(await mute("leads"), "mutedTopics").mutedTopics, ["offers"]);
  assert.deepEqual((await owner.ok.patch("/me", {})).member.mutedTopics, ["offers"]);
});

test("a booking is confirmed only at the rates that were shown", async () => {
  const { staff, project, book } = await openSales(world());
  const seen = await book();
  const decide = (action, { commissionRate, taxRate, status }) =>
    staff.post(`/bookings/${seen.id}/${action}`, {
      reason: "Withdrawn",
      was: { commissionRate, taxRate, status },
    });
  await staff.ok.patch(`/projects/${project.id}`, { commissionRate: 3, taxRate: 12 });
  const current = staleOver(await decide("confirm", seen), "commissionRate", "taxRate");
  assert.deepEqual([current.status, current.commissionRate, current.taxRate], ["submitted", 3, 12]);
  assert.equal((await decide("confirm", current)).body.commission, 300_000);
  staleOver(await decide("reject", current), "status");
});

test("an invoice that was sent again with another file is not decided unseen", async () => {
  const { staff, owner, submitted } = await openSales(world());
  const { id, bookingId, invoiceNumber, fileUrl } = await submitted();
  const decide = (action, was) =>
    staff.post(`/invoices/${id}/${action}`, { reason: "Blurred", was });
  await decide("reject");
  const resent = { bookingId, invoiceNumber, fileUrl: await uploadPdf(owner, { title: "Other" }) };
  await owner.ok.post("/invoices", resent);
  for (const action of ["approve", "reject"]) {
    const current = staleOver(await decide(action, { fileUrl }), "fileUrl");
    assert.deepEqual([current.status, current.fileUrl], ["submitted", resent.fileUrl]);
  }
  assert.equal((await decide("approve", { fileUrl: resent.fileUrl })).status, 200);
});

test("a payment is recorded only against the account and balance that were shown", async () => {
  const { staff, approved, pay, tryPay } = await openSales(world());
  const invoice = await staff.ok.get(`/invoices/${(await approved()).id}`);
  const { payee, balance } = invoice;
  await pay(invoice, 100, { was: { payee, balance } });
  staleOver(await tryPay(invoice, 100, { was: { payee, balance } }), "balance");
  staleOver(
    await tryPay(invoice, 100, { was: { payee: { ...payee, bankAccount: "1" } } }),
    "payee",
  );
});

test("a unit is blocked only at the price shown, and a lead moved only from the status shown", async () => {
  const owner = await world().firm();
  const [lead, unit] = [await world().lead(owner), await makeUnit(world())];
  await world().staff.ok.patch(`/units/${unit.id}`, { price: 9e6 });
  const block = { leadId: lead.id, was: { price: unit.price } };
  assert.equal(staleOver(await owner.post(`/units/${unit.id}/block`, block), "price").price, 9e6);

  const path = `/leads/${lead.id}/status`;
  await owner.ok.post(path, { status: "negotiation" });
  const lose = { status: "lost", lostReason: "Silent", was: { status: "new" } };
  staleOver(await owner.post(path, lose), "status");
});

test("a stale visit or firm comes back with the refusal", async () => {
  const { staff, book, act, read } = await openSite(world());
  const visit = await book(at("15:00"));
  const refused = await act(staff, visit, "confirm", { version: 0 });
  assert.deepEqual(staleOver(refused, "version"), await read(visit));

  const path = `/partners/${(await world().applicant()).partnerId}`;
  const approval = await staff.post(`${path}/approve`, { submissionId: "older" });
  assert.deepEqual(staleOver(approval, "submission"), await staff.ok.get(path));
});

test("`was` names real fields, and shows nothing of another firm's record", async () => {
  const [owner, path] = await EDITS.lead();
  assert.match(assertRefused(await owner.patch(path, { was: { budgt: 1 } }), 422).message, /budgt/);
  const rival = await world().firm();
  assertRefused(await rival.patch(path, { was: { budget: 1 } }), 404);
});

const check = (client, path) =>
  client.ok.post("/saves/check", { method: "POST", path, key: KEY["idempotency-key"] });

test("a save that arrived is found by its key, for its sender only, days later", async (t) => {
  const own = await worldFor(t);
  const [owner, other] = [await own.firm(), await own.firm()];
  const reply = await owner.ok.post("/leads", BUYER, KEY);
  own.travelTo(shiftInstant(START, SAVE_REMEMBERED_FOR - 1));
  assert.deepEqual(await check(owner, "/leads"), { outcome: "done", reply });
  assert.deepEqual(await check(other, "/leads"), { outcome: "not_done" });
});

test("a save that had not arrived when it was asked about never happens", async () => {
  const owner = await world().firm();
  assert.deepEqual(await check(owner, "/leads"), { outcome: "not_done" });
  assertRefused(await owner.post("/leads", BUYER, KEY), 409, "abandoned");
  assert.deepEqual(await check(owner, "/leads"), { outcome: "not_done" });
  assert.deepEqual((await owner.ok.get("/leads")).items, []);
});

test("a save and a question about it that cross agree", async () => {
  for (let round = 0; round < 8; round += 1) {
    const owner = await world().firm();
    const both = [() => owner.post("/leads", BUYER, KEY), () => check(owner, "/leads")];
    const started = round % 2 ? [both[1](), both[0]()].reverse() : both.map((start) => start());
    const [{ status }, { outcome }] = await Promise.all(started);
    assert.equal(status, outcome === "done" ? 201 : 409);
    assert.equal((await owner.ok.get("/leads")).items.length, outcome === "done" ? 1 : 0);
  }
});

test("an application can be asked about after the firm's standing has changed", async () => {
  const owner = await world().signIn();
  const reply = await owner.ok.post("/partners", await world().application(owner), KEY);
  await world().staff.ok.post(`/partners/${reply.id}/approve`);
  assert.deepEqual(await check(owner, "/partners"), { outcome: "done", reply });
});

test("a remembered reply is withheld from a sender who may no longer see its record", async () => {
  const withheld = { outcome: "done", reply: null };
  const owner = await world().firm();
  const [agent, leaver] = [await world().member(owner), await world().member(owner)];
  await agent.ok.post("/leads", BUYER, KEY);
  await owner.ok.post(`/members/${agent.id}/reassign-leads`, { toMemberId: owner.id });
  assert.deepEqual(await check(agent, "/leads"), withheld);
  assertRefused(await agent.post("/leads", BUYER, KEY), 409, "already_done");

  await leaver.ok.post("/leads", { ...BUYER, phone: "9876543211" }, KEY);
  await owner.ok.post(`/members/${leaver.id}/deactivate`);
  assert.deepEqual(await check(leaver, "/leads"), withheld);
});

test("a route that keeps no keys is not reported as not done", async () => {
  const asked = { method: "POST", path: "/uploads", key: "any" };
  assertRefused(await world().staff.post("/saves/check", asked), 422);
});
