import { useWatch } from "react-hook-form";
import { LEAD_STATUS_LABELS, leadStatusSchema, nextLeadStatuses } from "#rules/leads";
import { useAppForm } from "../../hooks";
import { useChangeLeadStatus } from "../../hooks/api/leads";
import { Sheet } from "../../modals";
import { Button, Chips, FormControl, FormError, FormField } from "../ui";

const StatusForm = ({ question: { seen: lead, answer, close } }) => {
  const statuses = nextLeadStatuses(lead.status);
  const change = useChangeLeadStatus();
  const form = useAppForm({
    schema: leadStatusSchema,
    defaultValues: { status: statuses[0], lostReason: "" },
    onSubmit: (values) =>
      answer(change, values).then(close, (error) => {
        // Chips have no place for a message, so a refused status shows as the form's failure.
        throw Object.assign(error, error.fields?.status && { fields: {} });
      }),
  });
  const status = useWatch({ control: form.control, name: "status" });

  return (
    <>
      <FormControl
        as={Chips}
        wrap
        form={form}
        name="status"
        label="New status"
        options={statuses.map((value) => ({ value, label: LEAD_STATUS_LABELS[value] }))}
      />
      {status === "lost" && (
        <FormField
          form={form}
          name="lostReason"
          label="Reason"
          hint="This releases the lead's blocks, and cancels the visits that can still be cancelled."
          multiline
        />
      )}
      <FormError form={form} />
      <Button
        title={`Move to ${LEAD_STATUS_LABELS[status]}`}
        variant={status === "lost" ? "danger" : "primary"}
        loading={form.submitting}
        disabled={statuses.length === 0}
        onPress={form.submit}
      />
    </>
  );
};

/** `question` is the lead's, from useQuestion. */
export const StatusSheet = ({ question }) => (
  <Sheet
    open={question.asking === "status"}
    onClose={question.close}
    title="Change status"
    subtitle={`Now at ${LEAD_STATUS_LABELS[question.seen.status]}. A lead only moves forward.`}
  >
    <StatusForm question={question} />
  </Sheet>
);
