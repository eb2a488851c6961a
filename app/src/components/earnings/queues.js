import { View } from "react-native";
import { useBookingList } from "../../hooks/api/bookings";
import { useInvoiceList } from "../../hooks/api/invoices";
import { BookingCard, InvoiceCard } from "./SaleCards";
import { useBookingTable, useInvoiceTable } from "./tables";
import { SectionSwitch } from "../SectionSwitch";
import { PagedList } from "../ui";

const BOOKING_VIEWS = [
  { value: "submitted", label: "Waiting", empty: "No bookings are waiting" },
  { value: "confirmed", label: "Confirmed", empty: "No confirmed bookings yet" },
  { value: "cancelled", label: "Cancelled", empty: "No cancelled bookings" },
];

const INVOICE_VIEWS = [
  { value: "submitted", label: "Waiting", empty: "No invoices are waiting" },
  { value: "approved", label: "To pay", empty: "Nothing is left to pay" },
  { value: "paid", label: "Paid", empty: "No invoice is fully paid yet" },
  { value: "rejected", label: "Rejected", empty: "No rejected invoices" },
];

/** The route's `status` picks the view, so that a link can open one. */
const viewIn = (views, route) =>
  views.find(({ value }) => value === route.params?.status) ?? views[0];

const Queue = ({ query, label, views, table, renderItem, navigation, route }) => {
  const view = viewIn(views, route);
  return (
    <>
      <View className="px-5 pb-1">
        <SectionSwitch
          label={label}
          options={views}
          value={view.value}
          onChange={(status) => navigation.setParams({ status })}
        />
      </View>
      <PagedList
        cards
        key={view.value}
        query={query}
        table={table}
        renderItem={renderItem}
        empty={{ icon: "check-circle", title: view.empty }}
      />
    </>
  );
};

export const BookingQueue = (props) => (
  <Queue
    query={useBookingList({ status: viewIn(BOOKING_VIEWS, props.route).value })}
    label="Bookings by status"
    views={BOOKING_VIEWS}
    table={useBookingTable()}
    renderItem={(booking) => <BookingCard booking={booking} />}
    {...props}
  />
);

export const InvoiceQueue = (props) => (
  <Queue
    query={useInvoiceList({ status: viewIn(INVOICE_VIEWS, props.route).value })}
    label="Invoices by status"
    views={INVOICE_VIEWS}
    table={useInvoiceTable()}
    renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
    {...props}
  />
);
