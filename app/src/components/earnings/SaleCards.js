import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { formatSoldUnit } from "#rules/bookings";
import { formatRupees } from "#rules/money";
import { wasApproved } from "#rules/payments";
import { formatDate, indiaDate } from "#rules/time";
import { useMe } from "../../hooks";
import { Card, StatusChip, Text } from "../ui";
import { invoiceState, saleState } from "./states";

const SaleCard = ({ title, lines, amount, state, invoice, onPress }) => (
  <Card onPress={onPress} className="gap-1">
    <Text variant="strong">{title}</Text>
    {lines.map((line, index) => (
      <Text key={index} variant="small" tone="muted">
        {line}
      </Text>
    ))}
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pt-2">
      <Text variant="strong">{formatRupees(amount)}</Text>
      <StatusChip {...state} />
    </View>
    {invoice && wasApproved(invoice) && (
      <Text variant="small" tone="muted">
        {formatRupees(invoice.paidAmount)} paid
        {invoice.taxWithheld > 0 && ` · ${formatRupees(invoice.taxWithheld)} tax withheld`}
        {invoice.balance > 0 && ` · ${formatRupees(invoice.balance)} due`}
      </Text>
    )}
  </Card>
);

export const BookingCard = ({ booking }) => {
  const navigation = useNavigation();
  const { isStaff, isOwner } = useMe();
  const seller = isStaff ? booking.firmName : isOwner && booking.memberName;
  return (
    <SaleCard
      title={booking.leadName}
      lines={[
        formatSoldUnit(booking),
        [formatDate(booking.bookedAt), seller].filter(Boolean).join(" · "),
      ]}
      amount={booking.agreementValue}
      state={saleState(booking)}
      invoice={booking.invoice}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
    />
  );
};

export const InvoiceCard = ({ invoice }) => {
  const navigation = useNavigation();
  return (
    <SaleCard
      title={`${invoice.firmName} · ${invoice.invoiceNumber}`}
      lines={[
        formatSoldUnit(invoice),
        `${formatDate(indiaDate(invoice.submittedAt))} · ${invoice.leadName}`,
      ]}
      amount={invoice.total}
      state={invoiceState(invoice)}
      invoice={invoice}
      onPress={() => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id })}
    />
  );
};
