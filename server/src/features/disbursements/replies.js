import { named, pageOf, rupees, text } from "../../replies/shapes.js";
import { invoice, payment } from "../invoices/replies.js";

export const disbursement = named("Disbursement", {
  ...payment.shape,
  invoiceNumber: text,
  invoiceStatus: invoice.shape.status,
});
export const disbursementPage = pageOf(disbursement, { total: rupees, due: rupees });
