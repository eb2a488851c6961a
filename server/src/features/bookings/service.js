import { bookingProblem, cancelProblem, confirmProblem } from "#rules/bookings";
import { invoiceAmounts } from "#rules/commission";
import { toPaise } from "#rules/money";
import { indiaDate } from "#rules/time";
import { formatUnit } from "#rules/units";
import { findInReach, lockInReach } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { insertRow, lockRow, readRow, updateRow } from "../../db/rows.js";
import { refuseFor } from "../../refusals.js";
import { returnUnitToSale, takeUnitForBooking } from "../blocks/service.js";
import { clearBooking } from "../claims/record.js";
import { record } from "../events/record.js";
import { moveLead, restoreLead } from "../leads/status.js";
import { getBooking, presentBooking, selectBookings } from "./queries.js";

export const listBookings = (ctx, { status, ...page }) =>
  readPage(
    selectBookings(ctx).$if(Boolean(status), (all) => all.where("bookings.status", "=", status)),
    page,
    {
      keys: ["bookings.id"],
      direction: status === "submitted" ? "asc" : "desc",
      present: (row) => presentBooking(row, ctx.caller),
    },
  );

export const decisionBy = ({ caller, now }) => ({ decidedById: caller.id, decidedAt: now });

export const createBooking = async (ctx, { leadId, unitId, agreementValue }) => {
  const lead = await lockInReach(ctx, "leads", leadId);
  refuseFor(bookingProblem(lead.status));
  const unit = await takeUnitForBooking(ctx, { unitId, lead });
  const { id } = await insertRow(ctx.db, "bookings", {
    leadId,
    unitId,
    partnerId: lead.partnerId,
    memberId: lead.ownerMemberId,
    agreementValue: toPaise(agreementValue),
    buyerPhone: lead.phone,
    bookedAt: indiaDate(ctx.now),
    status: "submitted",
    leadEventId: await moveLead(ctx, lead, "booked", formatUnit(unit)),
    createdAt: ctx.now,
  });
  const booking = await getBooking(ctx, id);
  await record(ctx, "booking.submitted", booking);
  return booking;
};

/** Every phone that the buyer has been known by, so that editing the lead hides no claim. */
const phonesOfBuyer = async (db, { leadId }) => {
  const ofLead = (table, column) =>
    db.selectFrom(table).select(`${column} as phone`).where("leadId", "=", leadId);
  const rows = await db
    .selectFrom("leads")
    .select("phone")
    .where("id", "=", leadId)
    .unionAll(ofLead("phoneChanges", "fromPhone"))
    .unionAll(ofLead("visits", "arrivalPhone"))
    .execute();
  return rows.flatMap(({ phone }) => phone ?? []);
};

export const confirmBooking = async (ctx, id, { reason } = {}) => {
  const { db } = ctx;
  const { unitId } = await findInReach(ctx, "bookings", id);
  const { projectId } = await readRow(db, "units", unitId);
  const { commissionRate, taxRate } = await lockRow(db, "projects", projectId);
  const row = await lockRow(db, "bookings", id);
  refuseFor(confirmProblem(row));
  await clearBooking(ctx, row, { projectId, phones: await phonesOfBuyer(db, row), reason });
  await updateRow(ctx.db, "bookings", id, {
    status: "confirmed",
    commissionRate,
    taxRate,
    commission: invoiceAmounts({ ...row, commissionRate, taxRate }).baseAmount,
    ...decisionBy(ctx),
  });
  const booking = await getBooking(ctx, id);
  await record(ctx, "booking.confirmed", booking);
  return booking;
};

/** Rejects a submitted booking or cancels a confirmed one, and undoes all that it did. */
export const cancelBooking = async (ctx, id, reason) => {
  const { db } = ctx;
  const { leadId, unitId } = await findInReach(ctx, "bookings", id);
  const lead = await lockRow(db, "leads", leadId);
  await lockRow(db, "units", unitId);
  const { status, invoiceId, leadEventId } = await lockRow(db, "bookings", id);
  const invoice = invoiceId && (await lockRow(db, "invoices", invoiceId));
  refuseFor(cancelProblem({ status, invoice }));

  const rejectsInvoice = invoice && invoice.status !== "rejected";
  if (rejectsInvoice) {
    await updateRow(db, "invoices", invoiceId, {
      status: "rejected",
      rejectionReason: `The booking was cancelled: ${reason}`,
      ...decisionBy(ctx),
    });
  }
  await updateRow(db, "bookings", id, {
    status: "cancelled",
    rejectionReason: reason,
    ...decisionBy(ctx),
  });
  await returnUnitToSale(ctx, unitId);
  await restoreLead(ctx, lead, leadEventId, `Booking cancelled: ${reason}`);

  const booking = await getBooking(ctx, id);
  const rejectedInvoiceNumber = rejectsInvoice ? invoice.invoiceNumber : null;
  await record(ctx, "booking.cancelled", { ...booking, reason, rejectedInvoiceNumber });
  return booking;
};
