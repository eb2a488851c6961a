import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { bookingProblem, cancelProblem, confirmProblem } from "../src/bookings.js";
import { invoiceAmounts } from "../src/commission.js";
import { invoiceProblem } from "../src/invoices.js";
import { MAX_RUPEES, formatRupees, toPaise, toRupees } from "../src/money.js";
import { paymentProblem } from "../src/payments.js";
import { conversionOf, formatConversion, periodAt } from "../src/performance.js";
import { plainCode } from "../src/text.js";
import { indiaDate, shiftDate } from "../src/time.js";

const SEEDED = { seed: 236_000, numRuns: 5000 };
const paise = fc.bigInt({ min: 1n, max: BigInt(MAX_RUPEES) * 100n });
// In ten-thousandths of a percent. The round rates are the ones that land on half a paisa.
const scaledRate = fc.oneof(
  fc.bigInt({ min: 0n, max: 1_000_000n }),
  fc.constantFrom(5000n, 15_000n, 25_000n, 180_000n, 500_000n, 1_000_000n),
);

const printed = (rupees, commissionRate, taxRate) =>
  Object.values(invoiceAmounts({ agreementValue: toPaise(rupees), commissionRate, taxRate }))
    .map(toRupees)
    .map(formatRupees);

test("known invoices come out to the paisa", () => {
  assert.deepEqual(printed(10_000_000, 2, 18), ["₹2,00,000.00", "₹36,000.00", "₹2,36,000.00"]);
  assert.deepEqual(printed(5_000_009, 1.5, 18), ["₹75,000.14", "₹13,500.03", "₹88,500.17"]);
  assert.deepEqual(printed(1, 0.5, 50), ["₹0.01", "₹0.01", "₹0.02"], "tax is on the rounded base");
  assert.deepEqual(printed(8_500_000, 2, 0), ["₹1,70,000.00", "₹0.00", "₹1,70,000.00"]);
});

test("each amount is the nearest paisa, with halves going up, to ₹1,000 crore", () => {
  const assertNearest = (result, of, rate) => {
    const error = BigInt(result) * 1_000_000n - of * rate;
    assert.ok(error > -500_000n && error <= 500_000n, `${result} is off by ${error} millionths`);
  };
  fc.assert(
    fc.property(paise, scaledRate, scaledRate, (value, commission, tax) => {
      const { baseAmount, taxAmount, total } = invoiceAmounts({
        agreementValue: Number(value),
        commissionRate: Number(`${commission}e-4`),
        taxRate: Number(`${tax}e-4`),
      });
      assertNearest(baseAmount, value, commission);
      assertNearest(taxAmount, BigInt(baseAmount), tax);
      assert.equal(total, baseAmount + taxAmount);
      assert.equal(toPaise(JSON.parse(JSON.stringify(toRupees(total)))), total);
    }),
    SEEDED,
  );
});

test("only an open lead is booked, and only a submitted booking confirmed", () => {
  assert.equal(bookingProblem("negotiation"), null);
  assert.match(bookingProblem("lost").message, /Reopen it first/);
  assert.match(bookingProblem("booked").message, /already booked/);
  assert.equal(confirmProblem({ status: "submitted" }), null);
  assert.equal(confirmProblem({ status: "cancelled" }).code, "booking_cancelled");
});

test("a booking can be cancelled until something is paid on it", () => {
  const withPaid = (paidAmount) => ({ status: "confirmed", invoice: { paidAmount } });
  assert.equal(cancelProblem({ status: "submitted", invoice: null }), null);
  assert.equal(cancelProblem(withPaid(0)), null);
  assert.equal(cancelProblem(withPaid(0.01)).code, "booking_paid");
  assert.equal(cancelProblem({ status: "cancelled" }).code, "booking_cancelled");
});

test("a confirmed booking takes one invoice, or another after a rejection", () => {
  const codeFor = (changes) =>
    invoiceProblem({ status: "confirmed", commission: 1, invoice: null, ...changes })?.code;
  assert.equal(codeFor({}), undefined);
  assert.equal(codeFor({ invoice: { status: "rejected" } }), undefined);
  for (const status of ["submitted", "approved", "paid"]) {
    assert.equal(codeFor({ invoice: { status } }), "invoice_exists");
  }
  assert.equal(codeFor({ status: "submitted" }), "booking_not_confirmed");
  assert.equal(codeFor({ status: "cancelled" }), "booking_not_confirmed");
  assert.equal(codeFor({ commission: 0 }), "no_commission");
});

test("numbers are compared without case, outer spaces or invisible marks", () => {
  assert.equal(plainCode(" \u200einv/7a "), plainCode("INV/7A"));
  assert.notEqual(plainCode("INV 7"), plainCode("INV7"));
});

test("a payment may reach the balance, and not pass it by a paisa", () => {
  const now = "2030-01-07T03:30:00.000Z";
  fc.assert(
    fc.property(paise, (left) => {
      const invoice = {
        status: "approved",
        balance: toRupees(Number(left)),
        bookedAt: "2030-01-07",
        disbursements: [],
      };
      const paying = (amount) => ({ amount: toRupees(Number(amount)), paidOn: "2030-01-07" });
      assert.equal(paymentProblem(invoice, paying(left), now), null);
      assert.equal(paymentProblem(invoice, paying(left + 1n), now).code, "over_total");
    }),
    SEEDED,
  );
});

test("the month and the year turn at midnight in India", () => {
  const datesAt = (kind, now) => [periodAt(kind, now).from, periodAt(kind, now).to];
  const [before, after] = ["2030-03-31T18:29:59.999Z", "2030-03-31T18:30:00.000Z"];
  assert.deepEqual(datesAt("month", before), ["2030-03-01", "2030-03-31"]);
  assert.deepEqual(datesAt("month", after), ["2030-04-01", "2030-04-30"]);
  assert.deepEqual(datesAt("year", before), ["2029-04-01", "2030-03-31"]);
  assert.deepEqual(datesAt("year", after), ["2030-04-01", "2030-04-30"]);
  assert.deepEqual(datesAt("month", "2032-01-31T18:30:00.000Z"), ["2032-02-01", "2032-02-29"]);
  assert.equal(periodAt("month", before).label, "March 2030");
  assert.equal(periodAt("year", before).label, "Since 1 April 2029");
});

test("today is always in the month, and the month in the year", () => {
  const moments = fc.date({ min: new Date("2000"), max: new Date("2100"), noInvalidDate: true });
  fc.assert(
    fc.property(moments, (moment) => {
      const now = moment.toISOString();
      const [month, year] = [periodAt("month", now), periodAt("year", now)];
      const inOrder = [year.from, month.from, indiaDate(now), month.to, year.to];
      assert.deepEqual(inOrder, inOrder.toSorted());
      assert.equal(month.from.slice(0, 7), month.to.slice(0, 7));
      assert.match(shiftDate(month.to, 1), /-01$/);
      assert.ok(year.to < shiftDate(year.from, 366));
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test("conversion is a percentage of leads, and a dash without any", () => {
  const shown = (bookings, leads) => formatConversion(conversionOf({ bookings, leads }));
  assert.deepEqual(
    [shown(0, 0), shown(2, 0), shown(0, 5), shown(1, 4), shown(2, 3), shown(1, 16), shown(3, 2)],
    ["—", "—", "0%", "25%", "66.7%", "6.3%", "150%"],
  );
});
