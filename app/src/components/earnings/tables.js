// Bookings, invoices and disbursements, as PagedList's `table`.
import { useNavigation } from "@react-navigation/native";
import { formatRupees } from "#rules/money";
import { wasApproved } from "#rules/payments";
import { formatDate, indiaDate } from "#rules/time";
import { formatUnitOf } from "#rules/units";
import { useMe } from "../../hooks";
import { Lines, StatusChip } from "../ui";
import { invoiceState, saleState } from "./states";

const money = (title, rupeesOf, more) => ({
  ...{ title, right: true, flex: 1.2, ...more },
  cell: (item) => (rupeesOf(item) ? formatRupees(rupeesOf(item)) : "—"),
});
const dueOn = (invoice) => invoice && wasApproved(invoice) && invoice.balance;

const UNIT = {
  title: "Unit",
  flex: 1.4,
  cell: (sale) => <Lines title={formatUnitOf(sale)} note={sale.projectName} />,
};

export const useBookingTable = () => {
  const { navigate } = useNavigation();
  const { isStaff, isOwner, may } = useMe();
  return {
    label: "Bookings",
    actionOf: ({ id }) => ({ onPress: () => navigate("BookingDetail", { bookingId: id }) }),
    columns: [
      {
        title: "Buyer",
        flex: 1.2,
        cell: (booking) => <Lines title={booking.leadName} note={formatDate(booking.bookedAt)} />,
      },
      UNIT,
      isStaff && { title: "Firm", flex: 1.2, cell: (booking) => booking.firmName },
      isOwner && { title: "Agent", cell: (booking) => booking.memberName },
      money("Agreement value", (booking) => booking.agreementValue, { flex: 1.4 }),
      may("seeInvoices") && money("Due", (booking) => dueOn(booking.invoice), { roomy: true }),
      { title: "Status", flex: 1.5, cell: (booking) => <StatusChip {...saleState(booking)} /> },
    ],
  };
};

export const useInvoiceTable = () => {
  const { navigate } = useNavigation();
  return {
    label: "Invoices",
    actionOf: ({ id }) => ({ onPress: () => navigate("InvoiceDetail", { invoiceId: id }) }),
    columns: [
      {
        title: "Invoice",
        flex: 1.5,
        cell: (invoice) => <Lines title={invoice.firmName} note={invoice.invoiceNumber} />,
      },
      UNIT,
      { title: "Buyer", roomy: true, cell: (invoice) => invoice.leadName },
      { title: "Sent", roomy: true, cell: ({ submittedAt }) => formatDate(indiaDate(submittedAt)) },
      money("Total", (invoice) => invoice.total),
      money("Due", dueOn),
      { title: "Status", cell: (invoice) => <StatusChip {...invoiceState(invoice)} /> },
    ],
  };
};

const unlessVoid = (name) => (payment) => !payment.voidedAt && payment[name];

export const disbursementTable = (open) => ({
  label: "Disbursements",
  actionOf: (payment) => ({ onPress: () => open(payment) }),
  columns: [
    { title: "Invoice", cell: (payment) => payment.invoiceNumber },
    { title: "Paid on", cell: (payment) => formatDate(payment.paidOn) },
    {
      title: "Reference",
      flex: 1.7,
      cell: ({ reference, amount, voidReason }) => (
        <Lines
          title={reference}
          note={voidReason && `${formatRupees(amount)} voided: ${voidReason}`}
          tone="danger"
        />
      ),
    },
    money("Disbursed", unlessVoid("amount")),
    money("Tax withheld", unlessVoid("taxWithheld")),
    money("Round-off", unlessVoid("roundOff"), { flex: 0.8 }),
  ],
});
