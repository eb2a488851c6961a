import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { DAY, indiaDate, shiftDate, shiftInstant } from "#rules/time";
import { assertRefused, countStatuses } from "../support/client.js";
import { noticesAbout, openSales } from "../support/earnings.js";
import { startWorld, worldFor } from "../support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const stateOf = async ({ id }) => {
  const { status, paidAmount, balance } = await world.staff.ok.get(`/invoices/${id}`);
  return [status, paidAmount, balance];
};
const tryVoid = ({ id }) => world.staff.post(`/disbursements/${id}/void`, { reason: "Mistake" });

test("payments that reach the total make the invoice paid, and one more is refused", async () => {
  const { owner, agent, approved, pay, tryPay } = await openSales(world);
  const invoice = await approved();
  await pay(invoice, 100_000);
  assert.deepEqual(await stateOf(invoice), ["approved", 100_000, 136_000]);
  const { fields } = assertRefused(await tryPay(invoice, 136_000.01), 422, "over_total");
  assert.match(fields.amount, /₹1,36,000.00 is left/);
  await pay(invoice, "₹1,36,000");
  assert.deepEqual(await stateOf(invoice), ["paid", 236_000, 0]);
  assertRefused(await tryPay(invoice, 1), 422, "over_total");

  const { items, total, due } = await owner.ok.get("/disbursements");
  assert.deepEqual(
    [items.map(({ amount }) => amount), total, due],
    [[136_000, 100_000], 236_000, 0],
  );
  assert.deepEqual((await noticesAbout(owner, invoice)).slice(1), [
    "₹1,00,000.00 was paid on invoice INV-1. ₹1,36,000.00 is still due.",
    "₹1,36,000.00 was paid on invoice INV-1. It is paid in full.",
  ]);
  assert.deepEqual(await noticesAbout(agent, invoice), []);
});

test("paise add up exactly", async () => {
  const { approved, pay } = await openSales(world);
  const invoice = await approved();
  for (const amount of [0.1, 0.2, 78_666.57, 78_666.57, 78_666.56]) await pay(invoice, amount);
  assert.deepEqual(await stateOf(invoice), ["paid", 236_000, 0]);
});

test("a payment needs an approved invoice, an amount and a new reference", async () => {
  const { staff, submitted, pay, tryPay } = await openSales(world);
  const invoice = await submitted();
  assertRefused(await tryPay(invoice, 5), 409, "invoice_not_approved");
  await staff.ok.post(`/invoices/${invoice.id}/approve`);
  for (const amount of [0, -5, 0.001, "12,50"]) {
    assert.ok(assertRefused(await tryPay(invoice, amount), 422).fields.amount);
  }
  await pay(invoice, 5, { reference: "utr9" });
  assertRefused(await tryPay(invoice, 6, { reference: " UTR9 " }), 422, "duplicate_reference");
  assert.deepEqual(await stateOf(invoice), ["approved", 5, 235_995]);
});

test("tomorrow's date is refused until midnight in India", async (t) => {
  const own = await worldFor(t);
  const { approved, tryPay } = await openSales(own);
  const invoice = await approved();
  own.travelTo("2030-01-07T23:59:59.999+05:30");
  assertRefused(await tryPay(invoice, 1, { paidOn: "2030-01-08" }), 422, "future_date");
  own.travelTo("2030-01-08T00:00:00+05:30");
  assert.equal((await tryPay(invoice, 1, { paidOn: "2030-01-08" })).status, 201);
});

test("simultaneous payments never pass the total, nor share a reference", async () => {
  const { approved, tryPay } = await openSales(world);
  const invoice = await approved();
  const atOnce = async (...payment) =>
    countStatuses(await Promise.all(Array.from({ length: 10 }, () => tryPay(invoice, ...payment))));
  assert.deepEqual(await atOnce(100_000), { 201: 2, 422: 8 });
  assert.deepEqual(await atOnce(1000, { reference: "SAME" }), { 201: 1, 422: 9 });
  assert.deepEqual(await stateOf(invoice), ["approved", 201_000, 35_000]);
});

test("a retry gets the first payment again, even after it settled the invoice", async () => {
  const { staff, approved, paymentOf } = await openSales(world);
  const invoice = await approved();
  const payment = paymentOf(invoice, 236_000);
  const send = () => staff.ok.post("/disbursements", payment, { "idempotency-key": "once" });
  const replies = [...(await Promise.all([send(), send()])), await send()];
  assert.equal(new Set(replies.map(({ id }) => id)).size, 1);
  assert.deepEqual(await stateOf(invoice), ["paid", 236_000, 0]);
});

test("a void payment stays in sight, counts no more, and frees its reference", async () => {
  const { owner, approved, pay } = await openSales(world);
  const invoice = await approved();
  const mistake = await pay(invoice, 236_000, { reference: "UTR7" });
  const voids = await Promise.all([tryVoid(mistake), tryVoid(mistake)]);
  assert.deepEqual(countStatuses(voids), { 200: 1, 409: 1 });
  assert.deepEqual(await stateOf(invoice), ["approved", 0, 236_000]);
  assert.match((await noticesAbout(owner, invoice)).at(-1), /was voided.*Reason: Mistake$/);

  await pay(invoice, 23_600, { reference: "UTR7" });
  const { items, total, due } = await owner.ok.get("/disbursements");
  assert.deepEqual(
    [items.map(({ voidReason }) => voidReason), total, due],
    [[null, "Mistake"], 23_600, 212_400],
  );
  assert.equal((await owner.ok.get("/performance")).disbursed, 23_600);
});

test("the total covers every page, and only the caller's firm", async () => {
  const { owner, agent, approved, pay, paymentOf } = await openSales(world);
  const [invoice, other] = [await approved(), await approved()];
  const today = indiaDate(world.clock.now());
  world.travelTo(shiftInstant(world.clock.now(), 2 * DAY));
  await pay(other, 1, { paidOn: today });
  await pay(invoice, 2);
  const payment = await pay(invoice, 4, { paidOn: shiftDate(today, 1) });
  const first = await owner.ok.get("/disbursements?limit=2");
  const second = await owner.ok.get(`/disbursements?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ amount }) => amount),
    [2, 4, 1],
  );
  assert.equal(first.total, 7);
  assert.equal((await owner.ok.get(`/disbursements?invoiceId=${invoice.id}`)).total, 6);

  const rival = await world.firm();
  const seen = await rival.ok.get(`/disbursements?invoiceId=${invoice.id}`);
  assert.deepEqual(seen, {
    items: [],
    nextCursor: null,
    total: 0,
    taxWithheld: 0,
    roundOff: 0,
    due: 0,
  });
  assertRefused(await rival.get(`/disbursements/${payment.id}`), 404);
  assertRefused(await agent.get("/disbursements"), 403);
  assertRefused(await owner.post("/disbursements", paymentOf(invoice, 1)), 403);
});
