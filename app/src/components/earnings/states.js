// How a booking or an invoice stands, as a StatusChip's props.
import { BOOKING_STATUS_LABELS } from "#rules/bookings";
import { INVOICE_STATUS_LABELS, invoiceProblem } from "#rules/invoices";
import { hasPayments } from "#rules/payments";

const BOOKING_TONES = { submitted: "warning", confirmed: "success", cancelled: "neutral" };
const INVOICE_TONES = {
  submitted: "warning",
  approved: "info",
  rejected: "danger",
  paid: "success",
};

export const bookingState = ({ status }) => ({
  label: BOOKING_STATUS_LABELS[status],
  tone: BOOKING_TONES[status],
});

export const invoiceState = ({ status, ...sums }) => ({
  label: status === "approved" && hasPayments(sums) ? "Part paid" : INVOICE_STATUS_LABELS[status],
  tone: INVOICE_TONES[status],
});

/** The booking's own state until it is confirmed, then its invoice's, for those who see invoices. */
export const saleState = (booking) => {
  const { status, invoice } = booking;
  if (status !== "confirmed" || invoice === undefined) return bookingState(booking);
  if (!invoice) {
    return invoiceProblem(booking)
      ? bookingState(booking)
      : { label: "Ready to invoice", tone: "success", icon: "file-plus" };
  }
  const { label, tone } = invoiceState(invoice);
  return { label: `Invoice ${label.toLowerCase()}`, tone };
};
