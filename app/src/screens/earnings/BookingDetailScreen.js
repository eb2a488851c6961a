import { View } from "react-native";
import { farFromPrice } from "#rules/amount-doubts";
import { cancelProblem } from "#rules/bookings";
import { invoiceProblem } from "#rules/invoices";
import { formatRupees } from "#rules/money";
import { formatPhone } from "#rules/phone";
import { formatDate } from "#rules/time";
import { BookingButtons, BookingSheets } from "../../components/earnings/BookingDecision";
import { InvoiceRejection, SaleHeading } from "../../components/earnings/SaleParts";
import { bookingState, invoiceState } from "../../components/earnings/states";
import { Banner, Button, Details, QueryState, Row, Screen, StatusChip } from "../../components/ui";
import { useMe, useQuestion } from "../../hooks";
import { useBooking } from "../../hooks/api/bookings";

const factsOf = (booking, isStaff) => [
  { label: "Agreement value", value: formatRupees(booking.agreementValue), strong: true },
  isStaff && { label: "List price", value: formatRupees(booking.unitPrice) },
  booking.commission !== null && {
    label: `Commission at ${booking.commissionRate}%`,
    value: formatRupees(booking.commission),
  },
  { label: "Booked on", value: formatDate(booking.bookedAt) },
  isStaff && { label: "Buyer's phone", value: formatPhone(booking.leadPhone) },
  isStaff && { label: "Firm", value: booking.firmName },
  { label: "Agent", value: booking.memberName },
];

const Booking = ({ booking, navigation }) => {
  const { isStaff, may } = useMe();
  const { status, invoice } = booking;
  const gap = farFromPrice(booking.agreementValue, booking.unitPrice);
  return (
    <>
      <SaleHeading sale={booking} state={bookingState(booking)} />
      {status === "submitted" && !isStaff && (
        <Banner message="The unit is booked for your buyer. You will get a notice when the developer confirms it." />
      )}
      {status === "submitted" && isStaff && gap && (
        <Banner tone="warning" message={`The agreement value is ${gap}.`} />
      )}
      {status === "cancelled" ? (
        <Banner tone="danger" title="Why it was cancelled" message={booking.rejectionReason} />
      ) : (
        <InvoiceRejection invoice={invoice} />
      )}
      <Details items={factsOf(booking, isStaff)} />
      <View>
        {invoice && (
          <Row
            icon="file-text"
            title={`Invoice ${invoice.invoiceNumber}`}
            right={<StatusChip {...invoiceState(invoice)} />}
            onPress={
              may("seeInvoices")
                ? () => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id })
                : undefined
            }
          />
        )}
        {may("seeBuyerRecords") && (
          <Row
            icon="list"
            title="Buyer's record"
            subtitle="Who brought this buyer, and when"
            onPress={() =>
              navigation.navigate("BuyerRecord", {
                projectId: booking.projectId,
                phone: booking.recordPhone ?? booking.leadPhone,
              })
            }
          />
        )}
        {!isStaff && (
          <Row
            icon="user"
            title="Open the lead"
            onPress={() => navigation.navigate("LeadDetail", { leadId: booking.leadId })}
          />
        )}
      </View>
    </>
  );
};

export const BookingDetailScreen = ({ navigation, route }) => {
  const { bookingId } = route.params;
  const { may, isOwner } = useMe();
  const mayDecide = may("decideBookings");
  const query = useBooking(bookingId);
  const booking = query.data;
  const question = useQuestion(booking);

  const footer = mayDecide
    ? booking && !cancelProblem(booking) && <BookingButtons booking={booking} question={question} />
    : booking &&
      isOwner &&
      !invoiceProblem(booking) && (
        <Button
          title={booking.invoice ? "Raise invoice again" : "Raise invoice"}
          onPress={() => navigation.navigate("InvoiceForm", { bookingId })}
        />
      );

  return (
    <Screen title="Booking" onRefresh={query.refetch} footer={footer}>
      <QueryState query={query}>
        {() => <Booking booking={booking} navigation={navigation} />}
      </QueryState>
      {mayDecide && booking && <BookingSheets question={question} />}
    </Screen>
  );
};
