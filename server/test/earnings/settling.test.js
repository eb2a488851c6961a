import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../support/client.js";
import { noticesAbout, openSales } from "../support/earnings.js";
import { sharedWorld } from "../support/visits.js";
import { worldFor } from "../support/world.js";

const world = sharedWorld();
const reason = "By mistake";

const standingOf = async (client, { id }) => {
  const { status, paidAmount, taxWithheld, roundOff, balance } = await client.ok.get(
    `/invoices/${id}`,
  );
  return [status, paidAmount, taxWithheld, roundOff, balance];
};

/** An approved invoice for ₹2,01,620.23. */
const withPaise = async ({ staff, owner, confirmed, invoiceFor }) => {
  const booking = await confirmed({ agreementValue: 8_543_230 });
  const { id } = await owner.ok.post("/invoices", await invoiceFor(booking));
  return staff.ok.post(`/invoices/${id}/approve`);
};

test("tax withheld settles an invoice, and is no part of what was disbursed", async () => {
  const { staff, owner, approved, pay, tryPay } = await openSales(world());
  const invoice = await approved();
  assertRefused(await tryPay(invoice, 232_000, { taxWithheld: 4000.01 }), 422, "over_total");
  const payment = await pay(invoice, 232_000, { taxWithheld: 4000 });
  assert.deepEqual(await standingOf(owner, invoice), ["paid", 232_000, 4000, 0, 0]);
  assertRefused(await tryPay(invoice, 1), 422, "over_total");
  assertRefused(await tryPay(invoice, 0.5, { roundOff: -0.5 }), 422, "over_total");

  const { total, taxWithheld, due } = await owner.ok.get("/disbursements");
  assert.deepEqual([total, taxWithheld, due], [232_000, 4000, 0]);
  assert.equal((await owner.ok.get("/performance")).disbursed, 232_000);
  assert.match(
    (await noticesAbout(owner, invoice)).at(-1),
    /^₹2,32,000.00 was paid .*, with ₹4,000.00 of tax withheld. It is paid in full.$/,
  );

  await staff.ok.post(`/disbursements/${payment.id}/void`, { reason });
  assert.deepEqual(await standingOf(owner, invoice), ["approved", 0, 0, 0, 236_000]);
});

test("a round-off of under a rupee, either way, closes an invoice and does nothing else", async () => {
  const sales = await openSales(world());
  const { owner, pay, tryPay } = sales;
  const [down, up] = [await withPaise(sales), await withPaise(sales)];
  assertRefused(await tryPay(down, 100_000, { roundOff: 0.23 }), 422, "bad_round_off");
  assert.ok(assertRefused(await tryPay(down, 201_619.23, { roundOff: 1 }), 422).fields.roundOff);
  assertRefused(await tryPay(up, 201_621), 422, "over_total");

  await pay(down, 201_620, { roundOff: 0.23 });
  await pay(up, 201_621, { roundOff: -0.77 });
  assert.deepEqual(await standingOf(owner, down), ["paid", 201_620, 0, 0.23, 0]);
  assert.deepEqual(await standingOf(owner, up), ["paid", 201_621, 0, -0.77, 0]);
});

test("tax or paise left over from an earlier payment are recorded alone, and count as a payment", async () => {
  const sales = await openSales(world());
  const { staff, pay, tryPay } = sales;
  const invoice = await withPaise(sales);
  assert.ok(assertRefused(await tryPay(invoice, 0), 422).fields.amount);
  await pay(invoice, 0, { taxWithheld: 3417 });
  const cancelling = await staff.post(`/bookings/${invoice.bookingId}/reject`, { reason });
  assertRefused(cancelling, 409, "booking_paid");
  const money = await pay(invoice, 198_203);
  await pay(invoice, 0, { roundOff: 0.23 });
  assert.deepEqual(await standingOf(staff, invoice), ["paid", 198_203, 3417, 0.23, 0]);

  await staff.ok.post(`/disbursements/${money.id}/void`, { reason });
  assertRefused(await tryPay(invoice, 198_202.1, { roundOff: 0.9 }), 422, "bad_round_off");
});

test("an approved invoice can be rejected while nothing is paid, and its booking stands", async () => {
  const { staff, owner, approved, pay, tryPay, invoiceFor } = await openSales(world());
  const invoice = await approved();
  const reject = (more) => staff.post(`/invoices/${invoice.id}/reject`, { reason, ...more });
  assertRefused(await reject({ was: { status: "submitted" } }), 409, "stale");
  const payment = await pay(invoice, 1000);
  assert.match(assertRefused(await reject(), 409).message, /Void them/);
  await staff.ok.post(`/disbursements/${payment.id}/void`, { reason });

  const { status, bookingStatus } = (await reject()).body;
  assert.deepEqual([status, bookingStatus], ["rejected", "confirmed"]);
  assertRefused(await tryPay(invoice, 1000), 409, "invoice_not_approved");
  assert.equal((await owner.ok.get("/disbursements")).due, 0);
  await owner.ok.post("/invoices", await invoiceFor({ id: invoice.bookingId }));
});

test("a payment cannot be dated before its booking", async () => {
  const { approved, pay, tryPay } = await openSales(world());
  const invoice = await approved();
  for (const paidOn of ["2029-01-07", "2030-01-06"]) {
    const { fields } = assertRefused(
      await tryPay(invoice, 1000, { paidOn }),
      422,
      "before_booking",
    );
    assert.match(fields.paidOn, /7 Jan 2030/);
  }
  await pay(invoice, 1000, { paidOn: "2030-01-07" });
});

test("a number used again in April is refused, with one for the new year to use", async (t) => {
  const own = await worldFor(t, { now: "2027-03-31T06:00:00.000Z" });
  const { submitted, confirmed, tryInvoice } = await openSales(own);
  await submitted({ invoiceNumber: "001" });
  own.travelTo("2027-03-31T18:30:00.000Z");
  const adviceFor = async (invoiceNumber) =>
    assertRefused(await tryInvoice(await confirmed(), { invoiceNumber }), 422).message;

  assert.match(await adviceFor("001"), /: 27-28\/001\.$/);
  await submitted({ invoiceNumber: "27-28/001" });
  assert.doesNotMatch(await adviceFor("001"), /27-28/);
});

test("staff are told of tax charged on a PAN alone, and of a change of account that waits", async () => {
  const { staff, owner, submitted, paymentOf } = await openSales(world());
  const { id } = await submitted();
  const cautions = async () => (await staff.ok.get(`/invoices/${id}`)).cautions;
  const seen = await cautions();
  assert.match(seen.join("|"), /^[^|]*₹36,000.00 of tax[^|]*only a PAN[^|]*$/);

  await owner.ok.post(`/partners/${owner.partnerId}/submissions`, { bankAccount: "999988887777" });
  assert.match((await cautions())[1], /change its bank account/);
  await staff.ok.post(`/invoices/${id}/approve`);
  const unseen = paymentOf({ id }, 1000, { was: { cautions: seen } });
  assertRefused(await staff.post("/disbursements", unseen), 409, "stale");
  assert.equal((await owner.ok.get(`/invoices/${id}`)).cautions, undefined);

  const untaxed = await (await openSales(world(), { taxRate: 0 })).submitted();
  assert.deepEqual((await staff.ok.get(`/invoices/${untaxed.id}`)).cautions, []);
});
