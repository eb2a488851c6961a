import BookingDetailScreen from "../../screens/earnings/BookingDetailScreen";
import BookingFormScreen from "../../screens/earnings/BookingFormScreen";
import EarningsScreen from "../../screens/earnings/EarningsScreen";
import InvoiceDetailScreen from "../../screens/earnings/InvoiceDetailScreen";
import InvoiceFormScreen from "../../screens/earnings/InvoiceFormScreen";
import { BookingQueue, InvoiceQueue } from "../../components/earnings/queues";

export default {
  tabs: [{ name: "Earnings", component: EarningsScreen }],
  screens: [
    {
      name: "BookingForm",
      path: "leads/:leadId/book",
      component: BookingFormScreen,
      needs: "sell",
    },
    {
      name: "BookingDetail",
      path: "bookings/:bookingId",
      component: BookingDetailScreen,
      needs: "seeBookings",
    },
    {
      name: "InvoiceForm",
      path: "bookings/:bookingId/invoice",
      component: InvoiceFormScreen,
      needs: "runFirm",
    },
    {
      name: "InvoiceDetail",
      path: "invoices/:invoiceId",
      component: InvoiceDetailScreen,
      needs: "seeInvoices",
    },
  ],
  reviewSections: [
    { key: "bookings", label: "Bookings", component: BookingQueue, needs: "decideBookings" },
    { key: "invoices", label: "Invoices", component: InvoiceQueue, needs: "payInvoices" },
  ],
};
