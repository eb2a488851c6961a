import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useAppForm } from "../../../hooks";

/**
 * A form around a slot. A refusal refreshes its plan, so that the grid shows what changed.
 * `inDoubt` is true from sending until the server has said no.
 */
export const useSlotForm = ({ planQuery, onSubmit, ...options }) => {
  const [inDoubt, setInDoubt] = useState(false);
  const form = useAppForm({
    ...options,
    onSubmit: async (values) => {
      setInDoubt(true);
      try {
        await onSubmit(values);
      } catch (error) {
        if (error.isRefusal) await planQuery.refetch();
        setInDoubt(!error.isRefusal && error.code !== "offline");
        throw error;
      }
    },
  });
  // A failure is about the slot that was sent, and says nothing of another.
  const scheduledAt = useWatch({ control: form.control, name: "scheduledAt" });
  const [sentFor, setSentFor] = useState(null);
  const submit = () => {
    setSentFor(scheduledAt);
    return form.submit();
  };
  const isAsSent = sentFor === scheduledAt;
  return {
    form: { ...form, submit, failure: isAsSent ? form.failure : null },
    inDoubt: inDoubt && isAsSent,
  };
};
