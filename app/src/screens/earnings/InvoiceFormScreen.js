import { useState } from "react";
import { useController } from "react-hook-form";
import { invoiceProblem, invoiceSchema } from "#rules/invoices";
import { AttachField } from "../../components/attach/AttachField";
import { InvoiceRejection, InvoiceSum, SaleHeading } from "../../components/earnings/SaleParts";
import {
  Banner,
  Button,
  FormError,
  FormField,
  LeaveGuard,
  QueryState,
  Screen,
} from "../../components/ui";
import { useAction, useAppForm } from "../../hooks";
import { useBooking } from "../../hooks/useEarnings";
import { useUploading } from "../../hooks/useUploads";

const TITLE = "Raise invoice";

const SignedInvoiceField = ({ form, bookingId }) => {
  const { field, fieldState } = useController({ control: form.control, name: "fileUrl" });
  const [file, setFile] = useState(null);
  return (
    <AttachField
      name={`invoice-${bookingId}`}
      label="Signed invoice"
      hint="It must show the amounts above."
      value={file}
      error={fieldState.error?.message}
      onChange={(attached) => {
        setFile(attached);
        field.onChange(attached?.url ?? "");
      }}
    />
  );
};

const InvoiceForm = ({ booking, navigation }) => {
  const { id: bookingId, invoice, amounts } = booking;
  const uploading = useUploading();
  const send = useAction("/invoices", { success: "Invoice submitted" });
  const form = useAppForm({
    schema: invoiceSchema,
    defaultValues: { bookingId, invoiceNumber: invoice?.invoiceNumber ?? "", fileUrl: "" },
    onSubmit: async (values) =>
      navigation.popTo("InvoiceDetail", { invoiceId: (await send.run(values)).id }),
  });
  const hasInput = form.formState.isDirty || uploading;
  const problem = !form.submitting && invoiceProblem(booking);
  // What was typed stays in sight, even if the booking can no longer take it.
  const showsFields = !problem || hasInput;

  return (
    <Screen
      title={TITLE}
      footer={
        showsFields && (
          <>
            <FormError form={form} />
            <Button
              title={uploading ? "Uploading…" : "Submit invoice"}
              loading={form.submitting}
              disabled={uploading}
              onPress={form.submit}
            />
          </>
        )
      }
    >
      <SaleHeading sale={booking} />
      {problem ? (
        <Banner tone="warning" message={problem.message} />
      ) : (
        <InvoiceRejection invoice={invoice} />
      )}
      {amounts && <InvoiceSum sale={booking} amounts={amounts} />}
      {showsFields && (
        <>
          <FormField form={form} name="invoiceNumber" label="Invoice number" kind="code" />
          <SignedInvoiceField form={form} bookingId={bookingId} />
        </>
      )}
      <LeaveGuard form={form} when={hasInput} />
    </Screen>
  );
};

const InvoiceFormScreen = ({ navigation, route }) => {
  const query = useBooking(route.params.bookingId);
  if (query.data) return <InvoiceForm booking={query.data} navigation={navigation} />;
  return (
    <Screen title={TITLE}>
      <QueryState query={query} />
    </Screen>
  );
};

export default InvoiceFormScreen;
