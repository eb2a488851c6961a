import { paymentFormSchema } from "#rules/invoices";
import { formatRupees } from "#rules/money";
import { indiaDate } from "#rules/time";
import { asTypedDate } from "#rules/typed-date";
import { useAction, useAppForm } from "../../hooks";
import { Sheet } from "../../modals";
import { refreshScreens } from "../../services/queryCache";
import { serverNow } from "../../services/serverClock";
import { DateField } from "../DateField";
import { Button, Details, FormError, FormField } from "../ui";

export const payeeDetails = ({ payee }) => [
  { label: "Bank account", value: payee?.bankAccount },
  { label: "IFSC", value: payee?.bankCode },
];

const PaymentForm = ({ invoice, record, onClose }) => {
  const form = useAppForm({
    schema: paymentFormSchema,
    defaultValues: {
      invoiceId: invoice.id,
      amount: "",
      paidOn: asTypedDate(indiaDate(serverNow())),
      reference: "",
    },
    onSubmit: async (payment) => {
      await record(payment).catch((error) => {
        // A colleague may have paid meanwhile: show the balance that the refusal speaks of.
        if (error.code === "over_total") refreshScreens();
        throw error;
      });
      onClose();
    },
  });

  return (
    <>
      <Details
        items={[
          ...payeeDetails(invoice),
          { label: "Still due", value: formatRupees(invoice.balance), strong: true },
        ]}
      />
      <FormField form={form} name="amount" label="Amount paid" kind="amount" />
      <DateField form={form} name="paidOn" label="Date paid" />
      <FormField form={form} name="reference" label="UTR or cheque number" kind="code" />
      <FormError form={form} />
      <Button title="Record payment" loading={form.submitting} onPress={form.submit} />
    </>
  );
};

export const PaymentSheet = ({ invoice, open, onClose }) => {
  // Out here, an unanswered attempt keeps its key even if the sheet is closed and filled again.
  const record = useAction("/disbursements", {
    success: ({ amount }) => `${formatRupees(amount)} recorded`,
  });
  return (
    <Sheet open={open} onClose={onClose} title="Record a disbursement" subtitle={invoice.firmName}>
      <PaymentForm invoice={invoice} record={record.run} onClose={onClose} />
    </Sheet>
  );
};
