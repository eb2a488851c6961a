import { View } from "react-native";
import { canBeRaisedAgain, decisionProblem, rejectionProblem } from "#rules/invoices";
import { wasApproved } from "#rules/payments";
import { formatDate, indiaDate } from "#rules/time";
import { Cautions } from "../../components/earnings/Cautions";
import { InvoiceSheets } from "../../components/earnings/InvoiceDecision";
import { InvoicePayments } from "../../components/earnings/InvoicePayments";
import { PaymentSheet, payeeDetails } from "../../components/earnings/PaymentSheet";
import { InvoiceRejection, InvoiceSum, SaleHeading } from "../../components/earnings/SaleParts";
import { invoiceState } from "../../components/earnings/states";
import { DecisionButtons } from "../../components/review/Decision";
import { DocumentScreen, InlineDocument } from "../../components/review/DocumentScreen";
import { Button, Details, QueryState, Row } from "../../components/ui";
import { useMe, useQuestion } from "../../hooks";
import { useInvoice } from "../../hooks/api/invoices";

const titleOf = (invoice) => `Invoice ${invoice.invoiceNumber}`;
const fileOf = (invoice) => ({ url: invoice.fileUrl, title: titleOf(invoice) });

const Facts = ({ invoice, navigation, onReject }) => {
  const { isStaff } = useMe();
  const { bookingId } = invoice;
  const sender = [
    { label: "Firm", value: invoice.firmName },
    { label: "Tax ID", value: invoice.taxId },
    ...payeeDetails(invoice),
  ];
  return (
    <>
      <SaleHeading sale={invoice} state={invoiceState(invoice)} />
      <InvoiceRejection invoice={invoice} />
      <Cautions invoice={invoice} />
      <InvoiceSum sale={invoice} />
      {isStaff && !decisionProblem(invoice) && <InlineDocument document={fileOf(invoice)} />}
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
          onPress={() => navigation.navigate("Viewer", fileOf(invoice))}
        />
        <Row
          icon="key"
          title="Open the booking"
          onPress={() => navigation.navigate("BookingDetail", { bookingId })}
        />
        {isStaff && wasApproved(invoice) && !rejectionProblem(invoice) && (
          <Row icon="x-circle" tone="danger" title="Reject after all" onPress={onReject} />
        )}
      </View>
    </>
  );
};

export const InvoiceDetailScreen = ({ navigation, route }) => {
  const { isStaff } = useMe();
  const query = useInvoice(route.params.invoiceId);
  const invoice = query.data;
  const question = useQuestion(invoice);

  const nextStep = () => {
    if (!isStaff) {
      const raise = () => navigation.navigate("InvoiceForm", { bookingId: invoice.bookingId });
      return canBeRaisedAgain(invoice) && <Button title="Raise invoice again" onPress={raise} />;
    }
    if (!decisionProblem(invoice))
      return <DecisionButtons question={question} accept="Approve" refuse="Reject" />;
    if (invoice.status !== "approved") return null;
    return <Button title="Record a disbursement" onPress={() => question.ask("payment")} />;
  };

  return (
    <DocumentScreen
      title={invoice ? titleOf(invoice) : "Invoice"}
      document={invoice && fileOf(invoice)}
      onRefresh={query.refetch}
      footer={invoice && nextStep()}
    >
      <QueryState query={query}>
        {() => (
          <Facts
            invoice={invoice}
            navigation={navigation}
            onReject={() => question.ask("refuse")}
          />
        )}
      </QueryState>
      {isStaff && invoice && (
        <>
          <InvoiceSheets question={question} />
          <PaymentSheet question={question} />
        </>
      )}
    </DocumentScreen>
  );
};
