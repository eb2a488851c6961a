import { useWatch } from "react-hook-form";
import { MIN_USUAL } from "#rules/amount-doubts";
import { formatRupees, parseTypedAmount } from "#rules/money";
import { closingRoundOff, dueAfter, paymentFormSchema } from "#rules/payments";
import { indiaDate } from "#rules/time";
import { asTypedDate } from "#rules/typed-date";
import { useAppForm } from "../../hooks";
import { useRecordPayment } from "../../hooks/api/invoices";
import { Sheet } from "../../modals";
import { serverNow } from "../../services/serverClock";
import { DateField } from "../DateField";
import {
  AmountField,
  Button,
  Details,
  FormControl,
  FormError,
  FormField,
  Switch,
  Text,
} from "../ui";
import { Cautions } from "./Cautions";

export const payeeDetails = ({ payee }) => [
  { label: "Bank account", value: payee?.bankAccount },
  { label: "IFSC", value: payee?.bankCode },
];

/** What the typed amounts leave due. Paise either way can be rounded off. */
const Remainder = ({ form, invoice }) => {
  const typed = useWatch({ control: form.control });
  const payment = {
    amount: parseTypedAmount(typed.amount),
    taxWithheld: parseTypedAmount(typed.taxWithheld.trim() || "0"),
  };
  const due = dueAfter(invoice, payment);
  if (closingRoundOff(invoice, payment)) {
    const label = `Round off ${formatRupees(due)}, and close the invoice`;
    return <FormControl as={Switch} form={form} name="roundsOff" label={label} divider={false} />;
  }
  return (
    due >= 0 && (
      <Text variant="small" tone="muted">
        {due === 0 ? "This closes the invoice." : `${formatRupees(due)} will still be due.`}
      </Text>
    )
  );
};

const PaymentForm = ({ question: { seen: invoice, answer, close } }) => {
  const record = useRecordPayment();
  const form = useAppForm({
    schema: paymentFormSchema,
    defaultValues: {
      invoiceId: invoice.id,
      amount: "",
      taxWithheld: "",
      roundsOff: false,
      paidOn: asTypedDate(indiaDate(serverNow())),
      reference: "",
    },
    onSubmit: ({ roundsOff, ...payment }) => {
      const roundOff = roundsOff ? closingRoundOff(invoice, payment) : null;
      return answer(record, { ...payment, roundOff }).then(close);
    },
  });

  return (
    <>
      <Cautions invoice={invoice} />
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
        leastUsual={Math.min(MIN_USUAL.payment, invoice.balance)}
      />
      <FormField
        form={form}
        name="taxWithheld"
        label="Tax withheld (TDS)"
        optional
        inputMode="decimal"
        prefix="₹"
      />
      <Remainder form={form} invoice={invoice} />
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
