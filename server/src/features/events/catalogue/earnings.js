// Bookings, invoices and payments. A team member never hears of invoices.
import { formatSoldUnit } from "#rules/bookings";
import { describeDeductions } from "#rules/payments";
import { formatRupees } from "#rules/money";
import { toMember, toOwnerOf, toStaff } from "../../notices/readers.js";
import { SALE, factsOf, noticeAbout, orNull, rupees, text } from "./facts.js";

const BOOKING = { ...SALE, agreementValue: rupees };
const INVOICE = {
  invoiceNumber: text,
  total: rupees,
  bookingId: text,
  projectId: text,
  partnerId: text,
  firmName: text,
};
const PAYMENT = {
  amount: rupees,
  taxWithheld: rupees,
  roundOff: rupees,
  invoiceId: text,
  invoiceNumber: text,
  due: rupees,
  partnerId: text,
};

const aboutBooking = noticeAbout("booking");
const aboutInvoice = noticeAbout("invoice");

const sale = (booking) => `${formatSoldUnit(booking)} for ${booking.leadName}`;
const invoiceFor = ({ invoiceNumber, total }) => `${invoiceNumber} for ${formatRupees(total)}`;
const standing = ({ due }) =>
  due === 0 ? "It is paid in full." : `${formatRupees(due)} is still due.`;

const besides = (payment) => {
  const deductions = describeDeductions(payment);
  return deductions && `, with ${deductions}`;
};

const tellFirm = ({ id, partnerId, memberId }, type, words, forOwner = words) => [
  aboutBooking(toOwnerOf(partnerId), type, id, forOwner),
  aboutBooking(toMember(memberId), type, id, words),
];

const tellOwner = ({ id, invoiceId = id, partnerId }, type, words) => [
  aboutInvoice(toOwnerOf(partnerId), type, invoiceId, words),
];

export default {
  "booking.submitted": {
    summary: "A firm booked a unit",
    data: factsOf(BOOKING),
    notices: (booking) => [
      aboutBooking(
        toStaff("sales", booking.projectId),
        "booking_submitted",
        booking.id,
        `${booking.firmName} booked ${sale(booking)}.`,
      ),
      ...tellFirm(booking, "booking_submitted", `${booking.by.name} booked ${sale(booking)}.`),
    ],
  },
  "booking.confirmed": {
    summary: "Staff confirmed a booking",
    data: factsOf(BOOKING),
    notices: (booking) =>
      tellFirm(booking, "booking_confirmed", `The booking of ${sale(booking)} is confirmed.`),
  },
  "booking.cancelled": {
    summary: "Staff rejected or cancelled a booking",
    data: factsOf({ ...BOOKING, reason: text, rejectedInvoiceNumber: orNull(text) }),
    notices: ({ rejectedInvoiceNumber: number, ...booking }) => {
      const words = `The booking of ${sale(booking)} was cancelled: ${booking.reason}`;
      const forOwner = number ? `Invoice ${number} is rejected. ${words}` : words;
      return tellFirm(booking, "booking_cancelled", words, forOwner);
    },
  },

  "invoice.submitted": {
    summary: "A firm sent an invoice",
    data: factsOf(INVOICE),
    notices: (invoice) => [
      aboutInvoice(
        toStaff("finance", invoice.projectId),
        "invoice_submitted",
        invoice.id,
        `${invoice.firmName} sent invoice ${invoiceFor(invoice)}.`,
      ),
    ],
  },
  "invoice.approved": {
    summary: "Staff approved an invoice",
    data: factsOf(INVOICE),
    notices: (invoice) =>
      tellOwner(invoice, "invoice_approved", `Invoice ${invoiceFor(invoice)} is approved.`),
  },
  "invoice.rejected": {
    summary: "Staff rejected an invoice",
    data: factsOf({ ...INVOICE, reason: text }),
    notices: (invoice) => {
      const words = `Invoice ${invoiceFor(invoice)} was rejected: ${invoice.reason}`;
      return tellOwner(invoice, "invoice_rejected", words);
    },
  },

  "disbursement.recorded": {
    summary: "A payment was recorded",
    data: factsOf(PAYMENT),
    notices: (payment) => {
      const news = `${formatRupees(payment.amount)} was paid on invoice ${payment.invoiceNumber}${besides(payment)}.`;
      return tellOwner(payment, "disbursement_recorded", `${news} ${standing(payment)}`);
    },
  },
  "disbursement.voided": {
    summary: "A payment was voided",
    data: factsOf({ ...PAYMENT, reason: text }),
    notices: (payment) => {
      const news = `A payment of ${formatRupees(payment.amount)} on invoice ${payment.invoiceNumber} was voided${besides(payment)}.`;
      const words = `${news} ${standing(payment)} Reason: ${payment.reason}`;
      return tellOwner(payment, "disbursement_voided", words);
    },
  },
};
