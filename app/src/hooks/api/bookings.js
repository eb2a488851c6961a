import { orderBy } from "../../utils/orderBy";
import { useAction } from "../useAction";
import { useDecision } from "../useDecision";
import { useList } from "../useList";
import { useRecord } from "../useResource";

const BOOKINGS = {
  path: "/bookings",
  isWhole: (booking) => "bookedAt" in booking && "unitPrice" in booking,
  matches: (booking, { status }) => !status || booking.status === status,
  // Those that wait are a queue, oldest first.
  order: ({ status }) => orderBy(["id"], status === "submitted" ? 1 : -1),
};

const BOOKING_ACTION = {
  changes: ["bookings", "leads", "blocks", "units", "invoices"],
  resource: BOOKINGS,
};
const WITH_INVOICE = { shows: ["invoices"] };

export const useBookingList = (filters) => useList(BOOKINGS, filters, WITH_INVOICE);

export const useBooking = (id) => useRecord(BOOKINGS, id, WITH_INVOICE);

export const useSubmitBooking = (lead) =>
  useAction(BOOKINGS.path, {
    ...BOOKING_ACTION,
    what: `Submitting ${lead.name}'s booking`,
    success: "Booking sent for confirmation",
  });

export const useConfirmBooking = () =>
  useDecision(({ id }) => `/bookings/${id}/confirm`, {
    ...BOOKING_ACTION,
    facts: ["commissionRate", "taxRate"],
    describeStale: ({ commissionRate, taxRate }) =>
      `The rates have just changed, to ${commissionRate}% commission and ${taxRate}% tax. Confirm again to fix them.`,
    what: ({ leadName }) => `Confirming ${leadName}'s booking`,
    success: "Booking confirmed",
  });

export const useCancelBooking = () =>
  useDecision(({ id }) => `/bookings/${id}/reject`, {
    ...BOOKING_ACTION,
    facts: ["status", "invoice"],
    what: ({ leadName }) => `Cancelling ${leadName}'s booking`,
    success: "Booking cancelled",
  });
