// A payment settles `amount + taxWithheld + roundOff` of an invoice. Only `amount` is money sent.
// Records here are as the API gives them, with amounts in rupees.
import * as z from "zod";
import {
  amountOrNothing,
  date,
  listQuery,
  numberBetween,
  optional,
  reference,
  text,
  typedDate,
} from "./fields.js";
import { formatRupees, hasAtMostTwoDecimals, toPaise, toRupees } from "./money.js";
import { plainCode } from "./text.js";
import { formatDate, indiaDate } from "./time.js";

export const LONGEST_CODE = 60;
const MAX_ROUND_OFF = 0.99;

export const hasPayments = ({ paidAmount, taxWithheld, roundOff }) =>
  Boolean(paidAmount || taxWithheld || roundOff);

/** What would be due after this payment. Below zero, it is too much. */
export const dueAfter = (invoice, { amount, taxWithheld, roundOff }) =>
  toRupees(
    [amount, taxWithheld, roundOff].reduce(
      (due, rupees) => due - toPaise(rupees ?? 0),
      toPaise(invoice.balance),
    ),
  );

/** The round-off that would close the invoice after this payment, or null if none may. */
export const closingRoundOff = (invoice, { amount, taxWithheld }) => {
  const rest = dueAfter(invoice, { amount, taxWithheld });
  // Voiding another payment reopens an invoice that keeps its round-off.
  const isSmall = (rupees) => Math.abs(toPaise(rupees)) <= toPaise(MAX_ROUND_OFF);
  const isAllowed = isSmall(rest) && isSmall(rest + invoice.roundOff);
  return invoice.balance > 0 && rest !== 0 && isAllowed ? rest : null;
};

/** `₹4,000.00 of tax withheld and a round-off of ₹0.23`, or nothing. */
export const describeDeductions = ({ taxWithheld, roundOff }) =>
  [
    taxWithheld && `${formatRupees(taxWithheld)} of tax withheld`,
    roundOff && `a round-off of ${formatRupees(roundOff)}`,
  ]
    .filter(Boolean)
    .join(" and ");

const amountProblem = (invoice, payment) => {
  const due = dueAfter(invoice, payment);
  if (due < 0 || invoice.balance === 0) {
    const counting = payment.taxWithheld ? ", counting the tax withheld" : "";
    const message =
      invoice.balance === 0
        ? "This invoice is paid in full. Nothing is left to pay."
        : `Only ${formatRupees(invoice.balance)} is left to pay on this invoice${counting}.`;
    return { code: "over_total", field: "amount", message };
  }
  if (!payment.roundOff || payment.roundOff === closingRoundOff(invoice, payment)) return null;
  const message =
    due > 0
      ? `A round-off must close the invoice, and ${formatRupees(due)} would still be due.`
      : "An invoice's round-offs must stay under ₹1 in all.";
  return { code: "bad_round_off", field: "roundOff", message };
};

const dateProblem = ({ bookedAt }, { paidOn }, now) => {
  if (paidOn > indiaDate(now)) {
    return { code: "future_date", field: "paidOn", message: "Enter today or an earlier date." };
  }
  if (paidOn >= bookedAt) return null;
  const message = `The booking was made on ${formatDate(bookedAt)}. Enter that or a later date.`;
  return { code: "before_booking", field: "paidOn", message };
};

const referenceProblem = ({ disbursements }, payment) => {
  const isSame = (earlier) =>
    !earlier.voidedAt && plainCode(earlier.reference) === plainCode(payment.reference);
  if (!disbursements.some(isSame)) return null;
  return {
    code: "duplicate_reference",
    field: "reference",
    message: "A payment with this reference is already recorded on this invoice.",
  };
};

export const wasApproved = ({ status }) => status === "approved" || status === "paid";

/** Why this payment cannot be recorded, or null. `field` is set when its input is at fault. */
export const paymentProblem = (invoice, payment, now) => {
  if (!wasApproved(invoice)) {
    return { code: "invoice_not_approved", message: "Only an approved invoice can be paid." };
  }
  return (
    amountProblem(invoice, payment) ??
    dateProblem(invoice, payment, now) ??
    referenceProblem(invoice, payment)
  );
};

// The amount is zero where the money was recorded earlier, and only the tax or the paise are left.
const paymentWith = (fields) =>
  z.object({
    invoiceId: reference("an invoice"),
    amount: amountOrNothing("the amount paid"),
    taxWithheld: optional(amountOrNothing("the tax withheld")),
    reference: text("the bank's reference", LONGEST_CODE),
    ...fields,
  });

export const disbursementSchema = paymentWith({
  paidOn: date,
  roundOff: optional(
    numberBetween("a round-off", -MAX_ROUND_OFF, MAX_ROUND_OFF).refine(
      hasAtMostTwoDecimals,
      "Use at most two decimals.",
    ),
  ),
}).refine(({ amount, taxWithheld, roundOff }) => Boolean(amount || taxWithheld || roundOff), {
  path: ["amount"],
  error: "Enter an amount above zero.",
});

/** The payment form takes its date as people write it, and works the round-off out. */
export const paymentFormSchema = paymentWith({
  paidOn: typedDate("the date paid"),
  roundsOff: z.boolean(),
});

export const disbursementListQuery = listQuery({ invoiceId: optional(reference("an invoice")) });
