import { invoiceAmounts } from "#rules/commission";
import { toRupees } from "#rules/money";
import { oneOrNotFound, selectInReach, selectOfLead } from "../../access/reach.js";
import { firmStatusAt } from "../../db/deadlines.js";

export const amountsInRupees = ({ baseAmount, taxAmount, total }) => ({
  baseAmount: toRupees(baseAmount),
  taxAmount: toRupees(taxAmount),
  total: toRupees(total),
});

export const paidAndDue = ({ total, paidAmount, taxWithheld, roundOff }) => ({
  paidAmount: toRupees(paidAmount),
  taxWithheld: toRupees(taxWithheld),
  roundOff: toRupees(roundOff),
  balance: toRupees(total - paidAmount - taxWithheld - roundOff),
});

/** Adds what was sold, to whom and by which firm, to a query that has `bookings`. */
export const withSale = ({ now }, query) =>
  query
    .innerJoin("leads", "leads.id", "bookings.leadId")
    .innerJoin("units", "units.id", "bookings.unitId")
    .innerJoin("projects", "projects.id", "units.projectId")
    .innerJoin("partners", "partners.id", "bookings.partnerId")
    .select([
      "leads.name as leadName",
      "units.label as unitLabel",
      "units.tower",
      "units.projectId",
      "projects.name as projectName",
      "partners.firmName",
      firmStatusAt(now).as("firmStatus"),
    ]);

export const selectBookings = (ctx, bookings = selectInReach(ctx, "bookings")) =>
  withSale(ctx, bookings)
    .innerJoin("members", "members.id", "bookings.memberId")
    .leftJoin("invoices", "invoices.id", "bookings.invoiceId")
    .selectAll("bookings")
    .select([
      "members.name as memberName",
      "leads.phone as leadPhone",
      "units.price as unitPrice",
      "projects.commissionRate as projectCommissionRate",
      "projects.taxRate as projectTaxRate",
      "invoices.invoiceNumber",
      "invoices.status as invoiceStatus",
      "invoices.rejectionReason as invoiceRejectionReason",
      "invoices.total",
      "invoices.paidAmount",
      "invoices.taxWithheld",
      "invoices.roundOff",
    ]);

const latestInvoice = (row) =>
  row.invoiceId && {
    id: row.invoiceId,
    invoiceNumber: row.invoiceNumber,
    status: row.invoiceStatus,
    rejectionReason: row.invoiceRejectionReason,
    ...paidAndDue(row),
  };

/** A member learns nothing of invoices. */
export const presentBooking = (row, caller) => ({
  id: row.id,
  leadId: row.leadId,
  leadName: row.leadName,
  leadPhone: row.leadPhone,
  unitId: row.unitId,
  unitLabel: row.unitLabel,
  tower: row.tower,
  unitPrice: toRupees(row.unitPrice),
  projectId: row.projectId,
  projectName: row.projectName,
  partnerId: row.partnerId,
  firmName: row.firmName,
  firmStatus: row.firmStatus,
  memberId: row.memberId,
  memberName: row.memberName,
  agreementValue: toRupees(row.agreementValue),
  bookedAt: row.bookedAt,
  status: row.status,
  rejectionReason: row.rejectionReason,
  decidedAt: row.decidedAt,
  // Until it is confirmed, a booking shows the rates that confirming would fix.
  commissionRate: row.commissionRate ?? row.projectCommissionRate,
  taxRate: row.taxRate ?? row.projectTaxRate,
  commission: row.status === "confirmed" ? toRupees(row.commission) : null,
  ...(caller.role === "staff" && { recordPhone: row.buyerPhone }),
  ...(caller.role !== "member" && {
    amounts: row.status === "confirmed" ? amountsInRupees(invoiceAmounts(row)) : null,
    invoice: latestInvoice(row),
  }),
});

export const getBooking = async (ctx, id) =>
  presentBooking(await oneOrNotFound(selectBookings(ctx), "bookings", id), ctx.caller);

/** Newest first, with the cancelled ones. */
export const bookingsOfLead = async (ctx, leadId) => {
  const rows = await selectBookings(ctx, selectOfLead(ctx, "bookings", leadId))
    .orderBy("bookings.id", "desc")
    .execute();
  return rows.map((row) => presentBooking(row, ctx.caller));
};
