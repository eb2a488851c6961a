import { AT_WORK, OWNER, PARTNERS, STAFF } from "../../constants/standings";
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
      standings: PARTNERS,
    },
    {
      name: "BookingDetail",
      path: "bookings/:bookingId",
      component: BookingDetailScreen,
      standings: AT_WORK,
    },
    {
      name: "InvoiceForm",
      path: "bookings/:bookingId/invoice",
      component: InvoiceFormScreen,
      standings: OWNER,
    },
    {
      name: "InvoiceDetail",
      path: "invoices/:invoiceId",
      component: InvoiceDetailScreen,
      standings: [...OWNER, ...STAFF],
    },
  ],
  reviewSections: [
    { key: "bookings", label: "Bookings", component: BookingQueue },
    { key: "invoices", label: "Invoices", component: InvoiceQueue },
  ],
};
