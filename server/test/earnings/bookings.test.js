import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { assertRefused, countStatuses } from "../support/client.js";
import { noticesAbout, openSales } from "../support/earnings.js";
import { makeBlock, makeUnit, makeUnits } from "../support/inventory.js";
import { startWorld } from "../support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const tryBook = (client, lead, unit, agreementValue = 9_000_000) =>
  client.post("/bookings", { leadId: lead.id, unitId: unit.id, agreementValue });
const read = (path) => world.staff.ok.get(path);
const reject = (booking) =>
  world.staff.post(`/bookings/${booking.id}/reject`, { reason: "The cheque bounced" });

test("marking booked takes the unit and the lead, and tells staff and the owner", async () => {
  const { owner, agent, book } = await openSales(world);
  const booking = await book({ agreementValue: "₹85,00,000.50" });
  assert.deepEqual(
    [booking.status, booking.agreementValue, booking.bookedAt],
    ["submitted", 8_500_000.5, "2030-01-07"],
  );
  assert.equal((await read(`/units/${booking.unitId}`)).state, "booked");
  const lead = await agent.ok.get(`/leads/${booking.leadId}`);
  assert.equal(lead.status, "booked");
  assert.deepEqual(lead.bookings, [booking]);
  assert.equal((await noticesAbout(world.staff, booking)).length, 1);
  assert.equal((await noticesAbout(owner, booking)).length, 1);
  assert.deepEqual(await noticesAbout(agent, booking), []);
});

test("a block converts for its own lead, and keeps every other out", async () => {
  const { agent, book } = await openSales(world);
  const [unit, lead] = [await makeUnit(world), await world.lead(agent)];
  const block = await makeBlock(agent, unit, lead);
  assertRefused(await tryBook(agent, await world.lead(agent), unit), 409, "unit_taken");
  await book({ lead, unit });
  assert.equal((await read(`/blocks/${block.id}`)).status, "converted");
  assert.equal((await read(`/units/${unit.id}`)).state, "booked");
});

test("a lost, booked or teammate's lead is refused, and the unit stays on sale", async () => {
  const { owner, agent, book } = await openSales(world);
  const [unit, lost] = [await makeUnit(world), await world.lead(agent)];
  await agent.ok.post(`/leads/${lost.id}/status`, { status: "lost", lostReason: "Gone" });
  assertRefused(await tryBook(agent, lost, unit), 409, "lead_closed");
  assertRefused(await tryBook(agent, { id: (await book()).leadId }, unit), 409, "lead_closed");
  assertRefused(await tryBook(agent, await world.lead(owner), unit), 404);
  const free = await tryBook(agent, await world.lead(agent), unit, 0);
  assert.match(assertRefused(free, 422).fields.agreementValue, /above zero/);
  assert.equal((await read(`/units/${unit.id}`)).state, "available");
});

test("simultaneous bookings of one unit, or for one lead, give one", async () => {
  const { agent } = await openSales(world);
  const [contested, ...units] = await makeUnits(world, 7);
  const leads = await Promise.all(units.map(() => world.lead(agent)));
  const forUnit = await Promise.all(leads.map((lead) => tryBook(agent, lead, contested)));
  assert.deepEqual(countStatuses(forUnit), { 201: 1, 409: 5 });

  const lead = await world.lead(agent);
  const forLead = await Promise.all(units.map((unit) => tryBook(agent, lead, unit)));
  assert.deepEqual(countStatuses(forLead), { 201: 1, 409: 5 });
  const booked = await read(`/units?projectId=${contested.projectId}&state=booked`);
  assert.equal(booked.items.length, 2);
});

test("confirming fixes the rates, happens once, and tells the agent and the owner", async () => {
  const { staff, owner, agent, project, book } = await openSales(world);
  const booking = await book();
  await staff.ok.patch(`/projects/${project.id}`, { commissionRate: 3 });
  const confirm = () => staff.post(`/bookings/${booking.id}/confirm`);
  assert.deepEqual(countStatuses(await Promise.all([confirm(), confirm()])), { 200: 1, 409: 1 });
  await staff.ok.patch(`/projects/${project.id}`, { commissionRate: 1, taxRate: 5 });

  const { amounts } = await owner.ok.get(`/bookings/${booking.id}`);
  assert.deepEqual(amounts, { baseAmount: 300_000, taxAmount: 54_000, total: 354_000 });
  for (const client of [agent, owner]) {
    const notices = await noticesAbout(client, booking);
    assert.equal(notices.filter((text) => text.endsWith("is confirmed.")).length, 1);
  }
});

test("rejecting frees the unit and puts the lead back, to be booked again", async () => {
  const { staff, agent, book } = await openSales(world);
  const [unit, lead] = [await makeUnit(world), await world.lead(agent)];
  await agent.ok.post(`/leads/${lead.id}/status`, { status: "negotiation" });
  const booking = await book({ lead, unit });
  assertRefused(await staff.post(`/bookings/${booking.id}/reject`, { reason: " " }), 422);
  assert.equal((await reject(booking)).body.status, "cancelled");
  assert.equal((await read(`/units/${unit.id}`)).state, "available");
  assert.equal((await read(`/leads/${lead.id}`)).status, "negotiation");
  assert.match((await noticesAbout(agent, booking))[0], /cancelled: The cheque bounced$/);

  await book({ lead, unit });
  assertRefused(await reject(booking), 409, "booking_cancelled");
  assertRefused(await staff.post(`/bookings/${booking.id}/confirm`), 409, "booking_cancelled");
  assert.equal((await read(`/units/${unit.id}`)).state, "booked");
});

test("a confirmed booking is cancelled only while nothing is paid, with its invoice", async () => {
  const { staff, owner, agent, approved, pay } = await openSales(world);
  const invoice = await approved();
  const booking = { id: invoice.bookingId };
  const payment = await pay(invoice, 1);
  assertRefused(await reject(booking), 409, "booking_paid");
  await staff.ok.post(`/disbursements/${payment.id}/void`, { reason: "Mistake" });
  assert.equal((await reject(booking)).status, 200);

  const { status, rejectionReason } = await read(`/invoices/${invoice.id}`);
  assert.deepEqual(
    [status, rejectionReason],
    ["rejected", "The booking was cancelled: The cheque bounced"],
  );
  assert.match((await noticesAbout(owner, booking)).at(-1), /^Invoice INV-1 is rejected/);
  assert.doesNotMatch(JSON.stringify(await agent.ok.get("/notices")), /invoice|paid|INV-/i);
});

test("a payment and a cancellation at one moment never both happen", async () => {
  const { approved, tryPay } = await openSales(world);
  for (let round = 0; round < 5; round += 1) {
    const invoice = await approved();
    const replies = await Promise.all([tryPay(invoice, 100), reject({ id: invoice.bookingId })]);
    assert.equal(countStatuses(replies)[409], 1);
    const { status, paidAmount } = await read(`/invoices/${invoice.id}`);
    assert.equal(paidAmount, status === "rejected" ? 0 : 100);
  }
});

test("a member sees their own bookings without invoices, and another firm sees none", async () => {
  const { owner, agent, book, submitted } = await openSales(world);
  const { bookingId } = await submitted();
  const owners = await book({ by: owner });
  const idsFor = async (client) => (await client.ok.get("/bookings")).items.map(({ id }) => id);
  assert.deepEqual(await idsFor(owner), [owners.id, bookingId]);
  assert.deepEqual(await idsFor(agent), [bookingId]);
  assert.doesNotMatch(JSON.stringify(await agent.ok.get("/bookings")), /invoice|INV-|amounts/i);
  assertRefused(await agent.get(`/bookings/${owners.id}`), 404);
  assertRefused(await (await world.firm()).get(`/bookings/${bookingId}`), 404);
  assertRefused(await owner.post(`/bookings/${owners.id}/confirm`), 403);
});

test("a cancelled booking follows its lead to another agent", async () => {
  const { owner, agent, book } = await openSales(world);
  const [cancelled, kept] = [await book(), await book()];
  await reject(cancelled);
  const heir = await world.member(owner);
  await owner.ok.post(`/members/${agent.id}/reassign-leads`, { toMemberId: heir.id });
  assert.equal((await heir.ok.get(`/leads/${cancelled.leadId}`)).bookings.length, 1);
  assertRefused(await agent.get(`/bookings/${cancelled.id}`), 404);
  assert.equal((await agent.ok.get(`/bookings/${kept.id}`)).memberId, agent.id);
});
