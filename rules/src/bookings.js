import * as z from "zod";
import { amount, choice, listQuery, optional, reason, reference } from "./fields.js";
import { isOpenLead, statusChangeProblem } from "./leads.js";
import { hasPayments } from "./payments.js";
import { formatUnitOf } from "./units.js";

export const BOOKING_STATUS_LABELS = {
  submitted: "Awaiting confirmation",
  confirmed: "Confirmed",
  cancelled: "Cancelled",
};

/** `A-101, Tower A at Lakeside Residences`, from a block, a booking or an invoice. */
export const formatSoldUnit = (sale) => `${formatUnitOf(sale)} at ${sale.projectName}`;

/** Why a lead with this status cannot be marked booked, or null. */
export const bookingProblem = (leadStatus) =>
  isOpenLead(leadStatus) ? null : statusChangeProblem(leadStatus, "lost");

const already = (status) => ({
  code: `booking_${status}`,
  message: `This booking is already ${status}.`,
});

export const confirmProblem = ({ status }) => (status === "submitted" ? null : already(status));

/** `invoice` is the booking's latest, if it has one. */
export const cancelProblem = ({ status, invoice }) => {
  if (status === "cancelled") return already(status);
  if (!invoice || !hasPayments(invoice)) return null;
  return {
    code: "booking_paid",
    message: "Commission has been paid on this booking, so it cannot be cancelled.",
  };
};

export const bookingSchema = z.object({
  leadId: reference("a lead"),
  unitId: reference("a unit"),
  agreementValue: amount("the agreement value"),
});

/** The reason is needed only against another's claim on the buyer. */
export const confirmBookingSchema = z.object({ reason: optional(reason) });

export const bookingListQuery = listQuery({
  status: optional(choice(Object.keys(BOOKING_STATUS_LABELS), "a status")),
});
