import { formatPhone } from "#rules/phone";
import { formatVisitCode } from "#rules/visits/code";
import { checkInSchema } from "#rules/visits/schemas";
import { useAppForm } from "../../hooks";
import { Sheet } from "../../modals";
import { Button, FormError, Text } from "../ui";
import { ArrivalFields } from "./ArrivalFields";
import { summaryOf } from "./VisitParts";
import { VisitFlags } from "./VisitFlags";

const CheckInForm = ({ visit, onSubmit, onClose }) => {
  const form = useAppForm({
    schema: checkInSchema,
    defaultValues: { attendees: visit.attendees, outcomeNote: "" },
    onSubmit: async (values) => {
      await onSubmit(values);
      onClose();
    },
  });
  return (
    <>
      <Text variant="strong" selectable>
        {formatVisitCode(visit.code)} · {formatPhone(visit.leadPhone)}
      </Text>
      <VisitFlags flags={visit.flags} />
      <ArrivalFields form={form} booked={visit.attendees} />
      <FormError form={form} />
      <Button title="Check in" loading={form.submitting} onPress={form.submit} />
    </>
  );
};

export const CheckInSheet = ({ open, visit, onSubmit, onClose }) => (
  <Sheet open={open} onClose={onClose} title="Check in" subtitle={summaryOf(visit)}>
    <CheckInForm key={visit.id} {...{ visit, onSubmit, onClose }} />
  </Sheet>
);
