import { named, pageOf, rupees, text } from "../../replies/shapes.js";
import { deductions } from "../bookings/replies.js";
import { invoice, payment } from "../invoices/replies.js";

export const disbursement = named("Disbursement", {
  ...payment.shape,
  invoiceNumber: text,
  invoiceStatus: invoice.shape.status,
});
export const disbursementPage = pageOf(disbursement, { total: rupees, ...deductions, due: rupees });
