import { LEAST_USUAL } from "#rules/amount-doubts";
import { paymentFormSchema } from "#rules/invoices";
import { formatRupees } from "#rules/money";
import { indiaDate } from "#rules/time";
import { asTypedDate } from "#rules/typed-date";
import { useAppForm } from "../../hooks";
import { useRecordPayment } from "../../hooks/api/invoices";
import { Sheet } from "../../modals";
import { serverNow } from "../../services/serverClock";
import { DateField } from "../DateField";
import { AmountField, Button, Details, FormError, FormField } from "../ui";

export const payeeDetails = ({ payee }) => [
  { label: "Bank account", value: payee?.bankAccount },
  { label: "IFSC", value: payee?.bankCode },
];

const PaymentForm = ({ question: { seen: invoice, answer, close } }) => {
  const record = useRecordPayment();
  const form = useAppForm({
    schema: paymentFormSchema,
    defaultValues: {
      invoiceId: invoice.id,
      amount: "",
      paidOn: asTypedDate(indiaDate(serverNow())),
      reference: "",
    },
    onSubmit: (payment) => answer(record, payment).then(close),
  });

  return (
    <>
      <Details
        items={[
          ...payeeDetails(invoice),
          { label: "Still due", value: formatRupees(invoice.balance), strong: true },
        ]}
      />
      <AmountField
        form={form}
        name="amount"
        label="Amount paid"
        leastUsual={Math.min(LEAST_USUAL.payment, invoice.balance)}
      />
      <DateField form={form} name="paidOn" label="Date paid" />
      <FormField form={form} name="reference" label="UTR or cheque number" kind="code" />
      <FormError form={form} />
      <Button title="Record payment" loading={form.submitting} onPress={form.submit} />
    </>
  );
};

/** `question` is the invoice's, from useQuestion. */
export const PaymentSheet = ({ question }) => (
  <Sheet
    open={question.asking === "payment"}
    onClose={question.close}
    title="Record a disbursement"
    subtitle={question.seen.firmName}
  >
    <PaymentForm question={question} />
  </Sheet>
);
