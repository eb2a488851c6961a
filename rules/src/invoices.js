// Records here are as the API gives them, with amounts in rupees.
import * as z from "zod";
import { amount, choice, date, listQuery, optional, reference, text, typedDate } from "./fields.js";
import { uploadUrl } from "./files.js";
import { formatRupees, toPaise } from "./money.js";
import { plainCode } from "./text.js";
import { indiaDate } from "./time.js";

const LONGEST_CODE = 60;

export const INVOICE_STATUS_LABELS = {
  submitted: "Submitted",
  approved: "Approved",
  rejected: "Rejected",
  paid: "Paid",
};

/** Those that staff still have to act on. Their lists are queues, oldest first. */
export const OPEN_INVOICE_STATUSES = ["submitted", "approved"];

/** Why no invoice can be raised on this booking, or null. `invoice` is its latest, if any. */
export const invoiceProblem = ({ status, commission, invoice }) => {
  if (status !== "confirmed") {
    const message =
      status === "cancelled"
        ? "This booking was cancelled, so it cannot be invoiced."
        : "This booking is not confirmed yet. Raise the invoice once it is.";
    return { code: "booking_not_confirmed", message };
  }
  if (invoice && invoice.status !== "rejected") {
    const message = `This booking already has invoice ${invoice.invoiceNumber}.`;
    return { code: "invoice_exists", message };
  }
  if (commission > 0) return null;
  return {
    code: "no_commission",
    message: "This booking earns no commission, so there is nothing to invoice.",
  };
};

export const decisionProblem = ({ status }) =>
  status === "submitted"
    ? null
    : { code: "invoice_decided", message: `This invoice is already ${status}.` };

/** Not once its booking is cancelled, or another invoice has taken its place. */
export const canBeRaisedAgain = ({ id, status, bookingStatus, latestInvoiceId }) =>
  status === "rejected" && bookingStatus === "confirmed" && latestInvoiceId === id;

export const wasApproved = ({ status }) => status === "approved" || status === "paid";

/** Why this payment cannot be recorded, or null. `field` is set when its input is at fault. */
export const paymentProblem = (invoice, payment, now) => {
  if (!wasApproved(invoice)) {
    return { code: "invoice_not_approved", message: "Only an approved invoice can be paid." };
  }
  if (toPaise(payment.amount) > toPaise(invoice.balance)) {
    const message =
      invoice.balance === 0
        ? "This invoice is paid in full. Nothing is left to pay."
        : `Only ${formatRupees(invoice.balance)} is left to pay on this invoice.`;
    return { code: "over_total", field: "amount", message };
  }
  if (payment.paidOn > indiaDate(now)) {
    return { code: "future_date", field: "paidOn", message: "Enter today or an earlier date." };
  }
  const isSame = (earlier) =>
    !earlier.voidedAt && plainCode(earlier.reference) === plainCode(payment.reference);
  if (!invoice.disbursements.some(isSame)) return null;
  return {
    code: "duplicate_reference",
    field: "reference",
    message: "A payment with this reference is already recorded on this invoice.",
  };
};

export const invoiceSchema = z.object({
  bookingId: reference("a booking"),
  invoiceNumber: text("the invoice number", LONGEST_CODE),
  fileUrl: uploadUrl("the signed invoice"),
});

/** The invoice form holds its file as an AttachField gives it. */
export const invoiceFormSchema = invoiceSchema.extend({
  fileUrl: z.preprocess((file) => file?.url, invoiceSchema.shape.fileUrl),
});

export const disbursementSchema = z.object({
  invoiceId: reference("an invoice"),
  amount: amount("the amount paid"),
  paidOn: date,
  reference: text("the bank's reference", LONGEST_CODE),
});

export const invoiceListQuery = listQuery({
  status: optional(choice(Object.keys(INVOICE_STATUS_LABELS), "a status")),
});

export const disbursementListQuery = listQuery({ invoiceId: optional(reference("an invoice")) });

/** The payment form also takes its date as people write it. */
export const paymentFormSchema = disbursementSchema.extend({ paidOn: typedDate("the date paid") });
