import { formatRupees } from "#rules/money";
import { describeDeductions } from "#rules/payments";
import { useBookingList } from "../../hooks/api/bookings";
import { useDisbursementList } from "../../hooks/api/invoices";
import { DisbursementRow } from "./DisbursementRow";
import { Figure } from "./Figure";
import { BookingCard } from "./SaleCards";
import { disbursementTable, useBookingTable } from "./tables";
import { PagedList } from "../ui";

export const BookingsSection = ({ navigation }) => (
  <PagedList
    cards
    query={useBookingList()}
    table={useBookingTable()}
    renderItem={(booking) => <BookingCard booking={booking} />}
    empty={{
      icon: "key",
      title: "Make your first booking",
      message: "When a buyer books a unit, open their lead and choose Mark booked.",
      action: { title: "Go to Leads", onPress: () => navigation.navigate("Leads") },
    }}
  />
);

const Total = ({ total, due, ...sums }) => (
  <Figure
    label="Total disbursed"
    value={formatRupees(total)}
    note={[
      describeDeductions(sums) && `Apart from ${describeDeductions(sums)}`,
      due > 0 ? `${formatRupees(due)} more is approved and due` : "No approved invoice is due",
    ]
      .filter(Boolean)
      .join("\n")}
  />
);

export const DisbursementsSection = ({ navigation }) => {
  const query = useDisbursementList();
  const open = ({ invoiceId }) => navigation.navigate("InvoiceDetail", { invoiceId });
  return (
    <PagedList
      query={query}
      table={disbursementTable(open)}
      header={query.firstPage && <Total {...query.firstPage} />}
      renderItem={(item) => <DisbursementRow disbursement={item} onPress={() => open(item)} />}
      empty={{
        icon: "credit-card",
        title: "No payments yet",
        message: "Raise an invoice on a confirmed booking. Each payment on it shows here.",
      }}
    />
  );
};
