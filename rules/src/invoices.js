// Records here are as the API gives them, with amounts in rupees.
import * as z from "zod";
import { choice, listQuery, optional, reference, text } from "./fields.js";
import { uploadUrl } from "./files.js";
import { formatRupees } from "./money.js";
import { taxIdKind } from "./partners/identifiers.js";
import { LONGEST_CODE, hasPayments } from "./payments.js";
import { periodAt } from "./performance.js";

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

/** An approval can be taken back while nothing is paid. */
export const rejectionProblem = (invoice) => {
  if (invoice.status !== "approved") return decisionProblem(invoice);
  const message = "This invoice has payments. Void them before you reject it.";
  return hasPayments(invoice) ? { code: "invoice_decided", message } : null;
};

/** Not once its booking is cancelled, or another invoice has taken its place. */
export const canBeRaisedAgain = ({ id, status, bookingStatus, latestInvoiceId }) =>
  status === "rejected" && bookingStatus === "confirmed" && latestInvoiceId === id;

/** What staff should know before they approve or pay. None of it stops them. */
export const cautionsOn = ({ taxId, taxAmount, firmName }, { isAccountChanging }) =>
  [
    taxAmount > 0 &&
      taxIdKind(taxId) === "PAN" &&
      `This invoice charges ${formatRupees(taxAmount)} of tax, but ${firmName} has given only a PAN, and no GSTIN.`,
    isAccountChanging &&
      `${firmName} has asked to change its bank account, and that is waiting for review. The account shown is the approved one.`,
  ].filter(Boolean);

/** `27-28/001` from `001` or `26-27/001`, for a firm that numbers each financial year afresh. */
export const numberInThisYear = (invoiceNumber, now) => {
  const year = Number(periodAt("year", now).from.slice(0, 4));
  const years = [year, year + 1].map((one) => String(one).slice(2)).join("-");
  return `${years}/${invoiceNumber.replace(/^\d\d-\d\d\//, "")}`;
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

export const invoiceListQuery = listQuery({
  status: optional(choice(Object.keys(INVOICE_STATUS_LABELS), "a status")),
});
