import { useWatch } from "react-hook-form";
import { formatMoment } from "#rules/time";
import { partyOf } from "#rules/visits/wording";
import { useFirstFocus } from "../../hooks/useFirstFocus";
import { ConflictSheet } from "../saves/ConflictSheet";
import { Banner, Button, FormControl, FormError, FormField } from "../ui";
import { PartyStepper } from "../visits/PartyStepper";
import { FEEDBACK_FIELDS } from "./FeedbackSheet";

const OutcomeNote = ({ form }) => (
  <FormField
    form={form}
    name="outcomeNote"
    label="Outcome note"
    hint="The agent can read this."
    placeholder="What they saw, and what comes next"
    optional
    multiline
    style={{ minHeight: 76 }}
  />
);

/** What the desk records of a party that has come. */
export const ArrivalFields = ({ form, booked, onCount }) => (
  <>
    <FormControl
      as={PartyStepper}
      form={form}
      name="attendees"
      onChange={onCount}
      label="People who came"
      hint={booked ? `Booked for ${partyOf(booked)}` : null}
    />
    <OutcomeNote form={form} />
  </>
);

/** In place of a form from useArrivalForm whose buyer turns out to have `arrived` already. */
export const AlreadyArrived = ({ form, onDone }) => {
  const { leadName, arrivedAt, feedback } = form.arrived;
  const button = useFirstFocus();
  const hasNote = useWatch({ control: form.control, name: "outcomeNote" }).trim() !== "";
  return (
    <>
      <Banner
        role="alert"
        tone="warning"
        title={`${leadName} is already checked in`}
        message={`They arrived on ${formatMoment(arrivedAt)}.${feedback?.note ? ` The note so far: ${feedback.note}` : ""}`}
      />
      <OutcomeNote form={form} />
      <FormError form={form} />
      {hasNote ? (
        <Button ref={button} title="Add my note" loading={form.submitting} onPress={form.submit} />
      ) : (
        <Button ref={button} title="Done" variant="secondary" onPress={onDone} />
      )}
      <ConflictSheet edit={form.feedback} fields={FEEDBACK_FIELDS} />
    </>
  );
};
