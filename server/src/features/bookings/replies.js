import { BOOKING_STATUS_LABELS } from "#rules/bookings";
import { INVOICE_STATUS_LABELS } from "#rules/invoices";
import {
  date,
  id,
  instant,
  named,
  oneOf,
  onlyFor,
  pageOf,
  percent,
  rupees,
  shape,
  text,
} from "../../replies/shapes.js";
import { firmStatus } from "../partners/replies.js";
import { sale } from "../units/replies.js";

export const terms = { agreementValue: rupees, commissionRate: percent, taxRate: percent };
export const amounts = { baseAmount: rupees, taxAmount: rupees, total: rupees };

/** What settles an invoice besides the money sent. */
export const deductions = { taxWithheld: rupees, roundOff: rupees };

export const invoiceSummary = shape({
  id,
  invoiceNumber: text,
  status: oneOf(INVOICE_STATUS_LABELS),
  rejectionReason: text.nullable(),
  paidAmount: rupees,
  ...deductions,
  balance: rupees,
});

export const booking = named("Booking", {
  id,
  ...sale,
  ...terms,
  firmStatus,
  leadId: id,
  leadPhone: text,
  unitId: id,
  unitPrice: rupees,
  memberId: id,
  memberName: text,
  bookedAt: date,
  status: oneOf(BOOKING_STATUS_LABELS),
  rejectionReason: text.nullable(),
  decidedAt: instant.nullable(),
  commission: rupees.nullable(),
  ...onlyFor("staff", { recordPhone: text }),
  ...onlyFor("the owner and staff", {
    amounts: shape(amounts).nullable(),
    invoice: invoiceSummary.nullable(),
  }),
});
export const bookingPage = pageOf(booking);
