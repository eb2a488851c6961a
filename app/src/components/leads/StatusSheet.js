import { useWatch } from "react-hook-form";
import { LEAD_STATUS_LABELS, leadStatusSchema, nextLeadStatuses } from "#rules/leads";
import { useAction, useAppForm } from "../../hooks";
import { Sheet } from "../../modals";
import { Button, Chips, FormControl, FormError, FormField } from "../ui";

const StatusForm = ({ lead, onClose }) => {
  const statuses = nextLeadStatuses(lead.status);
  const change = useAction(`/leads/${lead.id}/status`, {
    success: ({ status }) => `Moved to ${LEAD_STATUS_LABELS[status]}`,
  });
  const form = useAppForm({
    schema: leadStatusSchema,
    defaultValues: { status: statuses[0], lostReason: "" },
    onSubmit: (values) =>
      change.run(values).then(onClose, (error) => {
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
        onPress={form.submit}
      />
    </>
  );
};

export const StatusSheet = ({ lead, open, onClose }) => (
  <Sheet
    open={open}
    onClose={onClose}
    title="Change status"
    subtitle={`Now at ${LEAD_STATUS_LABELS[lead.status]}. A lead only moves forward.`}
  >
    <StatusForm lead={lead} onClose={onClose} />
  </Sheet>
);
