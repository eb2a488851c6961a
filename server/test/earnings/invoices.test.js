import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { canBeRaisedAgain } from "#rules/invoices";
import { DAY, shiftInstant } from "#rules/time";
import { assertRefused, countStatuses } from "../support/client.js";
import { noticesAbout, openSales } from "../support/earnings.js";
import { uploadPdf } from "../support/files.js";
import { startWorld } from "../support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const amountsOf = ({ baseAmount, taxAmount, total }) => [baseAmount, taxAmount, total];
const reject = (invoice) =>
  world.staff.ok.post(`/invoices/${invoice.id}/reject`, { reason: "Not signed" });

test("the draft and the invoice carry the server's amounts, whatever is sent", async () => {
  const { owner, confirmed, tryInvoice } = await openSales(world);
  const booking = await confirmed();
  const draft = await owner.ok.get(`/bookings/${booking.id}/invoice-draft`);
  assert.deepEqual(amountsOf(draft), [200_000, 36_000, 236_000]);
  assert.deepEqual((await owner.ok.get("/invoices")).items, []);

  const { status, body } = await tryInvoice(booking, { total: 999_999, status: "paid" });
  assert.deepEqual([status, body.status], [201, "submitted"]);
  assert.deepEqual(amountsOf(body), amountsOf(draft));
  assert.match((await noticesAbout(world.staff, body))[0], /INV-1 for ₹2,36,000.00/);
});

test("half a paisa rounds up, and the largest sale stays exact", async () => {
  const { confirmed, tryInvoice } = await openSales(world, { commissionRate: 1.5 });
  const invoiced = async (agreementValue) =>
    amountsOf((await tryInvoice(await confirmed({ agreementValue }))).body);
  assert.deepEqual(await invoiced(5_000_009), [75_000.14, 13_500.03, 88_500.17]);
  assert.deepEqual(await invoiced(9_999_999_999), [149_999_999.99, 27_000_000, 176_999_999.99]);
});

test("a booking that is unconfirmed, invoiced or earns nothing says so", async () => {
  const { owner, book, submitted, tryInvoice } = await openSales(world);
  const waiting = await book();
  assertRefused(await tryInvoice(waiting), 409, "booking_not_confirmed");
  assertRefused(await owner.get(`/bookings/${waiting.id}/invoice-draft`), 409);
  const { bookingId } = await submitted({ invoiceNumber: "A/1" });
  assert.match(assertRefused(await tryInvoice({ id: bookingId }), 409).message, /invoice A\/1/);

  const unpaid = await openSales(world, { commissionRate: 0 });
  assertRefused(await unpaid.tryInvoice(await unpaid.confirmed()), 409, "no_commission");
});

test("a number is used once in a firm, ignoring case and outer spaces", async () => {
  const { confirmed, submitted, tryInvoice } = await openSales(world);
  const first = await submitted({ invoiceNumber: "sky/7" });
  const other = await confirmed();
  const again = () => tryInvoice(other, { invoiceNumber: "  SKY/7 " });
  const { fields } = assertRefused(await again(), 422, "duplicate_invoice_number");
  assert.match(fields.invoiceNumber, /already used/);
  await reject(first);
  assertRefused(await again(), 422, "duplicate_invoice_number");

  const elsewhere = await (await openSales(world)).submitted({ invoiceNumber: "sky/7" });
  assert.equal(elsewhere.status, "submitted");
});

test("a rejected invoice is resubmitted under its number, or replaced under a new one", async () => {
  const { staff, owner, submitted, tryInvoice } = await openSales(world);
  const first = await submitted({ invoiceNumber: "A-1" });
  const booking = { id: first.bookingId };
  await reject(first);
  assert.match((await noticesAbout(owner, first))[0], /was rejected: Not signed$/);
  assertRefused(await staff.post(`/invoices/${first.id}/approve`), 409, "invoice_decided");

  const fileUrl = await uploadPdf(owner);
  const { body: same } = await tryInvoice(booking, { invoiceNumber: "a-1", fileUrl });
  assert.deepEqual(
    [same.id, same.status, same.rejectionReason, same.fileUrl],
    [first.id, "submitted", null, fileUrl],
  );

  assert.ok(canBeRaisedAgain(await reject(first)));
  const { body: second } = await tryInvoice(booking, { invoiceNumber: "A-2" });
  assert.notEqual(second.id, first.id);
  assert.ok(!canBeRaisedAgain(await owner.ok.get(`/invoices/${first.id}`)));
  assert.equal((await owner.ok.get(`/bookings/${booking.id}`)).invoice.id, second.id);
  assertRefused(await tryInvoice(booking, { invoiceNumber: "A-1" }), 409, "invoice_exists");
});

test("simultaneous invoices for one booking, or under one number, give one", async () => {
  const { confirmed, tryInvoice } = await openSales(world);
  const [booking, ...others] = await Promise.all(Array.from({ length: 7 }, () => confirmed()));
  const forBooking = await Promise.all(others.map(() => tryInvoice(booking)));
  assert.deepEqual(countStatuses(forBooking), { 201: 1, 409: 5 });
  const underNumber = await Promise.all(others.map((b) => tryInvoice(b, { invoiceNumber: "X" })));
  assert.deepEqual(countStatuses(underNumber), { 201: 1, 422: 5 });
});

test("an invoice sent as its booking is cancelled is never left waiting", async () => {
  const { staff, owner, confirmed, invoiceFor } = await openSales(world);
  for (let round = 0; round < 8; round += 1) {
    const booking = await confirmed();
    const invoice = await invoiceFor(booking);
    await Promise.all([
      owner.post("/invoices", invoice),
      staff.ok.post(`/bookings/${booking.id}/reject`, { reason: "Withdrawn" }),
    ]);
  }
  assert.deepEqual((await owner.ok.get("/invoices?status=submitted")).items, []);
});

test("of two decisions at one moment, one stands", async () => {
  const { staff, owner, submitted } = await openSales(world);
  const invoice = await submitted();
  const decide = (action) =>
    staff.post(`/invoices/${invoice.id}/${action}`, { reason: "No", was: { status: "submitted" } });
  const replies = await Promise.all(["approve", "reject"].map(decide));
  assert.deepEqual(countStatuses(replies), { 200: 1, 409: 1 });
  assert.equal((await noticesAbout(owner, invoice)).length, 1);
});

test("a retry gets the first invoice again", async () => {
  const { owner, confirmed, invoiceFor } = await openSales(world);
  const request = await invoiceFor(await confirmed());
  const send = () => owner.ok.post("/invoices", request, { "idempotency-key": "once" });
  const [first, second] = await Promise.all([send(), send()]);
  assert.deepEqual(second, first);
  assert.equal((await owner.ok.get("/invoices")).items.length, 1);
});

test("the file is the owner's own upload, and neither it nor the invoice reaches others", async () => {
  const { staff, agent, confirmed, tryInvoice } = await openSales(world);
  const [booking, rival] = [await confirmed(), await world.firm()];
  for (const fileUrl of [await uploadPdf(rival), "/uploads/none", ""]) {
    assert.ok(assertRefused(await tryInvoice(booking, { fileUrl }), 422).fields.fileUrl);
  }
  const { body: invoice } = await tryInvoice(booking);
  assert.equal((await staff.get(invoice.fileUrl)).status, 200);
  assertRefused(await agent.get(`/bookings/${booking.id}/invoice-draft`), 403);
  assertRefused(await rival.get(`/bookings/${booking.id}/invoice-draft`), 404);
  for (const path of [`/invoices/${invoice.id}`, invoice.fileUrl]) {
    for (const client of [agent, rival]) assertRefused(await client.get(path), 404);
  }
});

test("the full bank account is only in staff's GET of an invoice that they may pay", async () => {
  const { staff, owner, submitted, pay } = await openSales(world);
  const invoice = await submitted();
  const path = `/invoices/${invoice.id}`;
  const approval = await staff.ok.post(`${path}/approve`);
  const shown = await staff.get(path);
  assert.match(shown.body.payee.bankAccount, /^\d{9,18}$/);
  assert.equal(shown.headers["cache-control"], "no-store");

  const others = [invoice, approval, await owner.ok.get(path), await staff.ok.get("/invoices")];
  others.push(await pay(invoice, 236_000), await staff.ok.get(path));
  assert.ok(!JSON.stringify(others).includes(shown.body.payee.bankAccount));
});

test("a file that a resubmission replaces is deleted in time, unless it is used elsewhere", async () => {
  const { owner, submitted } = await openSales(world);
  const [replaced, shared] = [await uploadPdf(owner), await uploadPdf(owner)];
  await submitted({ fileUrl: shared });
  const files = [replaced, shared, owner.sent.reraDocUrl];
  for (const fileUrl of files) {
    const { bookingId, invoiceNumber } = await reject(await submitted({ fileUrl }));
    await owner.ok.post("/invoices", { bookingId, invoiceNumber, fileUrl: await uploadPdf(owner) });
  }
  world.travelTo(shiftInstant(world.clock.now(), 30 * DAY));
  const replies = await Promise.all(files.map((url) => owner.get(url)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [404, 200, 200],
  );
});
