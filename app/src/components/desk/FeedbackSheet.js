import { useWatch } from "react-hook-form";
import { INTEREST_LABELS } from "#rules/visits/arrivals";
import { feedbackSchema } from "#rules/visits/schemas";
import { useFeedback } from "../../hooks/api/desk";
import { asTyped, useEditForm } from "../../hooks/useEditForm";
import { Sheet } from "../../modals";
import { ConflictSheet } from "../saves/ConflictSheet";
import { Button, Chips, FieldFrame, FormError, FormField } from "../ui";
import { summaryOf } from "./VisitParts";

export const FEEDBACK_FIELDS = {
  host: { label: "Shown round by" },
  interest: { label: "Interest", format: (interest) => INTEREST_LABELS[interest] },
  note: { label: "Note" },
};

const NO_FEEDBACK = { host: null, interest: null, note: null };
const INTERESTS = Object.entries(INTEREST_LABELS).map(([value, label]) => ({ value, label }));

/** Chips for one value of the form. A tap on the chosen one clears it. */
const Picks = ({ form, name, label, options }) => {
  const value = useWatch({ control: form.control, name });
  const pick = (picked) => form.setValue(name, picked === value ? "" : picked);
  return <Chips wrap {...{ label, options, value }} onChange={pick} />;
};

const FeedbackForm = ({ visit, hosts = [], onClose }) => {
  const edit = useFeedback(visit);
  const form = useEditForm({
    record: visit.feedback ?? NO_FEEDBACK,
    toValues: (feedback) => asTyped(feedback, Object.keys(NO_FEEDBACK)),
    schema: feedbackSchema,
    onSave: (changes) => edit.run(changes).then(onClose),
  });
  return (
    <>
      <FormField
        form={form}
        name="host"
        label="Shown round by"
        kind="name"
        optional
        onSubmitEditing={form.submit}
      />
      {hosts.length > 0 && (
        <Picks
          form={form}
          name="host"
          label="Today's hosts"
          options={hosts.map((host) => ({ value: host, label: host }))}
        />
      )}
      <FieldFrame label="Interest, after the tour" optional>
        <Picks form={form} name="interest" label="Interest" options={INTERESTS} />
      </FieldFrame>
      <FormField
        form={form}
        name="note"
        label="Note"
        hint={`Interest or a note ends the tour${visit.direct ? "" : `, and ${visit.memberName} is told`}.`}
        placeholder="What they saw, and what comes next"
        optional
        multiline
        style={{ minHeight: 76 }}
      />
      <FormError form={form} />
      <Button title="Save" loading={form.submitting} onPress={form.submit} />
      <ConflictSheet edit={edit} fields={FEEDBACK_FIELDS} />
    </>
  );
};

/** Who shows the buyer round, and how it went. */
export const FeedbackSheet = ({ open, visit, hosts, onClose }) => (
  <Sheet open={open} onClose={onClose} title="Host and feedback" subtitle={summaryOf(visit)}>
    <FeedbackForm key={visit.id} {...{ visit, hosts, onClose }} />
  </Sheet>
);
