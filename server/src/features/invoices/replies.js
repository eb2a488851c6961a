import {
  date,
  id,
  instant,
  listOf,
  named,
  oneOf,
  onlyFor,
  pageOf,
  rupees,
  shape,
  text,
} from "../../replies/shapes.js";
import { amounts, booking, deductions, invoiceSummary, terms } from "../bookings/replies.js";
import { firmStatus } from "../partners/replies.js";
import { sale } from "../units/replies.js";

export const payment = shape({
  id,
  invoiceId: id,
  partnerId: id,
  amount: rupees,
  ...deductions,
  paidOn: date,
  reference: text,
  voidReason: text.nullable(),
  voidedAt: instant.nullable(),
  createdAt: instant,
});

export const invoice = named("Invoice", {
  ...invoiceSummary.shape,
  ...sale,
  ...terms,
  ...amounts,
  firmStatus,
  taxId: text,
  bookingId: id,
  bookedAt: date,
  bookingStatus: booking.shape.status,
  latestInvoiceId: id,
  fileUrl: text,
  submittedAt: instant,
  decidedAt: instant.nullable(),
});
export const invoicePage = pageOf(invoice);

export const invoiceDetail = named("InvoiceDetail", {
  ...invoice.shape,
  disbursements: listOf(payment),
});
export const invoiceWithPayee = named("InvoiceWithPayee", {
  ...invoiceDetail.shape,
  ...onlyFor("staff", {
    payee: shape({ bankAccount: text, bankCode: text }).nullable(),
    cautions: listOf(text).describe("What to know before approving or paying"),
  }),
});

export const invoiceDraft = shape({
  bookingId: id,
  status: oneOf(["draft"]),
  ...terms,
  ...amounts,
});
