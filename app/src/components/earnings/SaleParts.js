import { View } from "react-native";
import { formatSoldUnit } from "#rules/bookings";
import { formatRupees } from "#rules/money";
import { Banner, Card, Details, StatusChip, Text } from "../ui";

/** Who bought what, from a booking or an invoice. It warns staff of a firm that is suspended. */
export const SaleHeading = ({ sale, state }) => (
  <>
    <View className="gap-1.5">
      {state && <StatusChip {...state} />}
      <Text variant="title">{sale.leadName}</Text>
      <Text tone="muted">{formatSoldUnit(sale)}</Text>
    </View>
    {sale.firmStatus === "suspended" && (
      <Banner tone="warning" message={`${sale.firmName} is suspended at present.`} />
    )}
  </>
);

/** The sum, line by line. */
export const InvoiceSum = ({ sale, amounts = sale }) => (
  <Card padded={false} className="px-4 py-1">
    <Details
      items={[
        { label: "Agreement value", value: formatRupees(sale.agreementValue) },
        { label: `Commission at ${sale.commissionRate}%`, value: formatRupees(amounts.baseAmount) },
        { label: `Tax at ${sale.taxRate}%`, value: formatRupees(amounts.taxAmount) },
        { label: "Total", value: formatRupees(amounts.total), strong: true },
      ]}
    />
  </Card>
);

export const InvoiceRejection = ({ invoice }) =>
  invoice?.status === "rejected" && (
    <Banner
      tone="danger"
      title={`Invoice ${invoice.invoiceNumber} was rejected`}
      message={invoice.rejectionReason}
    />
  );
