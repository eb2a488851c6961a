import { useState } from "react";
import { ScrollView, View } from "react-native";
import { canBeRaisedAgain, decisionProblem, wasApproved } from "#rules/invoices";
import { formatDate, indiaDate } from "#rules/time";
import { InvoiceDecision } from "../../components/earnings/InvoiceDecision";
import { InvoicePayments } from "../../components/earnings/InvoicePayments";
import { PaymentSheet, payeeDetails } from "../../components/earnings/PaymentSheet";
import { InvoiceRejection, InvoiceSum, SaleHeading } from "../../components/earnings/SaleParts";
import { invoiceState } from "../../components/earnings/states";
import { Button, Details, QueryState, Row, Screen } from "../../components/ui";
import { DocumentViewer } from "../../components/viewer/DocumentViewer";
import { useMe, useWide } from "../../hooks";
import { useInvoice } from "../../hooks/useEarnings";

const titleOf = (invoice) => `Invoice ${invoice.invoiceNumber}`;

const Facts = ({ invoice, navigation }) => {
  const { isStaff } = useMe();
  const { fileUrl: url, bookingId } = invoice;
  const sender = [
    { label: "Firm", value: invoice.firmName },
    { label: "Tax ID", value: invoice.taxId },
    ...payeeDetails(invoice),
  ];
  return (
    <>
      <SaleHeading sale={invoice} state={invoiceState(invoice)} />
      <InvoiceRejection invoice={invoice} />
      <InvoiceSum sale={invoice} />
      {(wasApproved(invoice) || invoice.disbursements?.length > 0) && (
        <InvoicePayments invoice={invoice} />
      )}
      <Details
        items={[
          ...(isStaff ? sender : []),
          { label: "Submitted on", value: formatDate(indiaDate(invoice.submittedAt)) },
        ]}
      />
      <View>
        <Row
          icon="file-text"
          title="Open the signed invoice"
          onPress={() => navigation.navigate("Viewer", { url, title: titleOf(invoice) })}
        />
        <Row
          icon="key"
          title="Open the booking"
          onPress={() => navigation.navigate("BookingDetail", { bookingId })}
        />
      </View>
    </>
  );
};

const BesideFile = ({ invoice, children }) => (
  <View className="flex-1 flex-row pb-4 pl-5 pt-2.5">
    <View className="flex-1 overflow-hidden rounded-[20px] border border-line">
      <DocumentViewer url={invoice.fileUrl} title={titleOf(invoice)} />
    </View>
    <View className="w-[440px]">
      <ScrollView contentContainerClassName="gap-4 px-5">{children}</ScrollView>
    </View>
  </View>
);

const InvoiceDetailScreen = ({ navigation, route }) => {
  const { isStaff } = useMe();
  const isWide = useWide();
  const query = useInvoice(route.params.invoiceId);
  const [paying, setPaying] = useState(false);
  const invoice = query.data;
  const showsFile = isWide && Boolean(invoice);

  const nextStep = () => {
    if (!isStaff) {
      const raise = () => navigation.navigate("InvoiceForm", { bookingId: invoice.bookingId });
      return canBeRaisedAgain(invoice) && <Button title="Raise invoice again" onPress={raise} />;
    }
    if (!decisionProblem(invoice)) return <InvoiceDecision invoice={invoice} />;
    if (invoice.status !== "approved") return null;
    return <Button title="Record a disbursement" onPress={() => setPaying(true)} />;
  };

  const facts = (
    <QueryState query={query}>
      {() => <Facts invoice={invoice} navigation={navigation} />}
    </QueryState>
  );

  return (
    <Screen
      title={invoice ? titleOf(invoice) : "Invoice"}
      width={isWide ? "wide" : "usual"}
      scroll={!showsFile}
      onRefresh={query.refetch}
      footer={invoice && nextStep()}
    >
      {showsFile ? <BesideFile invoice={invoice}>{facts}</BesideFile> : facts}
      {isStaff && invoice && (
        <PaymentSheet invoice={invoice} open={paying} onClose={() => setPaying(false)} />
      )}
    </Screen>
  );
};

export default InvoiceDetailScreen;
