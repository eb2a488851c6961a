import { useState } from "react";
import { readArrivalTime } from "#rules/visits/desk";
import { serverNow } from "../services/serverClock";
import { readVisit, useFeedback } from "./api/desk";
import { useAppForm } from "./useAppForm";

/** The visit under which a refusal says that the buyer has already been checked in, if it does. */
const checkedInAs = ({ code, details: { current, visitId } = {} }) => {
  if (current?.status === "completed") return current;
  return code === "already_here" && visitId ? readVisit(visitId) : null;
};

/**
 * A check-in of `visit`, or a walk-in. Besides the `schema`'s values it holds `came`, `date` and
 * `time`. `contested` says whose first arrival an earlier time would displace. If a colleague got
 * there first, `arrived` is their check-in, and submitting adds the typed note to it.
 */
export const useArrivalForm = ({ schema, visit, defaultValues, send, onDone }) => {
  const [contested, setContested] = useState(null);
  const [arrived, setArrived] = useState(null);
  const feedback = useFeedback(arrived);

  const addNote = (typed) => {
    const note = arrived.feedback?.note ?? null;
    const values = { note: [note, typed].filter(Boolean).join("\n") };
    return feedback.run({ seen: { note }, values });
  };

  const record = async (values) => {
    const { arrivedAt, error } = readArrivalTime(form.getValues(), { now: serverNow(), visit });
    if (error) return form.setError(error.field, error, { shouldFocus: true });
    if (arrivedAt && contested && !values.reason) {
      const message = "Say why this is being entered late.";
      return form.setError("reason", { message }, { shouldFocus: true });
    }
    try {
      await send({ ...values, arrivedAt, reason: arrivedAt && values.reason });
    } catch (refusal) {
      if (refusal.code === "changes_first_claim") return setContested(refusal.message);
      const theirs = await checkedInAs(refusal);
      if (theirs) return setArrived(theirs);
      throw refusal;
    }
    onDone();
  };

  const form = useAppForm({
    schema,
    defaultValues: { came: "now", time: "", outcomeNote: "", reason: "", ...defaultValues },
    onSubmit: (values) => (arrived ? addNote(values.outcomeNote).then(onDone) : record(values)),
  });
  return { ...form, contested, arrived, feedback };
};
