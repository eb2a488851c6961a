import { toRupees } from "#rules/money";
import { oneOrNotFound, selectInReach } from "../../access/reach.js";
import { amountsInRupees, paidAndDue, withSale } from "../bookings/queries.js";

export const selectInvoices = (ctx) =>
  withSale(
    ctx,
    selectInReach(ctx, "invoices").innerJoin("bookings", "bookings.id", "invoices.bookingId"),
  )
    .selectAll("invoices")
    .select([
      "bookings.agreementValue",
      "bookings.bookedAt",
      "bookings.commissionRate",
      "bookings.taxRate",
      "bookings.status as bookingStatus",
      "bookings.invoiceId as latestInvoiceId",
      "partners.taxId",
    ]);

export const presentInvoice = ({ numberKey, decidedById, ...row }) => ({
  ...row,
  agreementValue: toRupees(row.agreementValue),
  ...amountsInRupees(row),
  ...paidAndDue(row),
});

export const presentDisbursement = ({ recordedById, voidedById, ...row }) => ({
  ...row,
  amount: toRupees(row.amount),
  taxWithheld: toRupees(row.taxWithheld),
  roundOff: toRupees(row.roundOff),
});

/** With its disbursements, the void ones too. */
export const getInvoice = async (ctx, id) => {
  const invoice = await oneOrNotFound(selectInvoices(ctx), "invoices", id);
  const disbursements = await selectInReach(ctx, "disbursements")
    .selectAll()
    .where("invoiceId", "=", id)
    .orderBy("paidOn", "desc")
    .orderBy("id", "desc")
    .execute();
  return { ...presentInvoice(invoice), disbursements: disbursements.map(presentDisbursement) };
};
