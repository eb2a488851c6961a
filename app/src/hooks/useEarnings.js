import { useMe } from "./useMe";
import { cachedRow, useResource } from "./useResource";

export const useBooking = (id) =>
  useResource(`/bookings/${id}`, null, { placeholderData: () => cachedRow("/bookings", id) });

/** Staff's copy holds the firm's full bank account, so it is never stored on the phone. */
export const useInvoice = (id) =>
  useResource(`/invoices/${id}`, null, {
    persist: !useMe().isStaff,
    placeholderData: () => cachedRow("/invoices", id),
  });
