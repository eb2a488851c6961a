import { useRef } from "react";
import { invoiceFormSchema, invoiceProblem } from "#rules/invoices";
import { AttachField } from "../../components/attach/AttachField";
import { InvoiceRejection, InvoiceSum, SaleHeading } from "../../components/earnings/SaleParts";
import { LeaveGuard } from "../../components/LeaveGuard";
import { Banner, Button, FormControl, FormError, FormField, Screen } from "../../components/ui";
import { WhenLoaded } from "../../components/WhenLoaded";
import { useAppForm } from "../../hooks";
import { useBooking } from "../../hooks/api/bookings";
import { useRaiseInvoice } from "../../hooks/api/invoices";
import { useKeptForm } from "../../hooks/useKeptForm";
import { useUpload, useUploading } from "../../hooks/useUploads";

const TITLE = "Raise invoice";

const InvoiceForm = ({ booking, navigation }) => {
  const { id: bookingId, invoice, amounts } = booking;
  const upload = useUpload("fileUrl");
  const uploading = useUploading();
  const send = useRaiseInvoice();
  const form = useAppForm({
    schema: invoiceFormSchema,
    defaultValues: { bookingId, invoiceNumber: invoice?.invoiceNumber ?? "", fileUrl: null },
    onSubmit: async (values) =>
      navigation.popTo("InvoiceDetail", { invoiceId: (await send.run(values)).id }),
  });
  useKeptForm(form);
  const scrollRef = useRef();
  const hasInput = form.formState.isDirty || Boolean(upload);
  const problem = !form.submitting && invoiceProblem(booking);
  // What was typed stays in sight, even if the booking can no longer take it.
  const showsFields = !problem || hasInput;

  const submit = async () => {
    // A file that failed must not be sent as the one that it was to replace.
    if (!upload) await form.submit();
    // The file is last and takes no focus, so its error could be out of sight.
    if (upload || form.getFieldState("fileUrl").invalid) scrollRef.current?.scrollToEnd();
  };

  return (
    <Screen
      title={TITLE}
      scrollRef={scrollRef}
      footer={
        showsFields && (
          <>
            <FormError form={form} />
            <Button
              title={uploading ? "Uploading…" : "Submit invoice"}
              loading={form.submitting}
              disabled={uploading}
              onPress={submit}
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
          <FormField
            form={form}
            name="invoiceNumber"
            label="Invoice number"
            kind="code"
            placeholder="As printed on your invoice"
          />
          <FormControl
            as={AttachField}
            form={form}
            name="fileUrl"
            label="Signed invoice"
            hint="It must show the amounts above."
          />
        </>
      )}
      <LeaveGuard form={form} when={hasInput} />
    </Screen>
  );
};

export const InvoiceFormScreen = ({ navigation, route }) => (
  <WhenLoaded title={TITLE} query={useBooking(route.params.bookingId)}>
    {(booking) => <InvoiceForm booking={booking} navigation={navigation} />}
  </WhenLoaded>
);
