import { BookingDetailScreen } from "../../screens/earnings/BookingDetailScreen";
import { BookingFormScreen } from "../../screens/earnings/BookingFormScreen";
import { EarningsScreen } from "../../screens/earnings/EarningsScreen";
import { InvoiceDetailScreen } from "../../screens/earnings/InvoiceDetailScreen";
import { InvoiceFormScreen } from "../../screens/earnings/InvoiceFormScreen";
import { BookingQueue, InvoiceQueue } from "../../components/earnings/queues";

export default {
  tabs: [{ name: "Earnings", getComponent: () => EarningsScreen }],
  screens: [
    {
      name: "BookingForm",
      path: "leads/:leadId/book",
      getComponent: () => BookingFormScreen,
      needs: "sell",
    },
    {
      name: "BookingDetail",
      path: "bookings/:bookingId",
      getComponent: () => BookingDetailScreen,
      needs: "seeBookings",
    },
    {
      name: "InvoiceForm",
      path: "bookings/:bookingId/invoice",
      getComponent: () => InvoiceFormScreen,
      needs: "runFirm",
    },
    {
      name: "InvoiceDetail",
      path: "invoices/:invoiceId",
      getComponent: () => InvoiceDetailScreen,
      needs: "seeInvoices",
    },
  ],
  reviewSections: [
    {
      key: "bookings",
      label: "Bookings",
      getComponent: () => BookingQueue,
      needs: "decideBookings",
    },
    { key: "invoices", label: "Invoices", getComponent: () => InvoiceQueue, needs: "payInvoices" },
  ],
};
