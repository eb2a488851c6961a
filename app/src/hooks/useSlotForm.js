import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useAppForm } from "./useAppForm";

/**
 * A form around a slot. A refusal refreshes its plan, so that the grid shows what changed.
 * `inDoubt` is true while the chosen slot was sent and the server has not said no.
 */
export const useSlotForm = ({ planQuery, onSubmit, ...options }) => {
  const [attempt, setAttempt] = useState(null);
  const form = useAppForm({
    ...options,
    onSubmit: async (values) => {
      const { scheduledAt } = values;
      setAttempt({ scheduledAt, inDoubt: true });
      try {
        await onSubmit(values);
      } catch (error) {
        if (error.isRefusal) await planQuery.refetch();
        // Offline nothing is sent, and the footer says so for as long as that lasts.
        setAttempt(error.code === "offline" ? null : { scheduledAt, inDoubt: !error.isRefusal });
        throw error;
      }
    },
  });
  // What became of one slot says nothing of another.
  const chosen = useWatch({ control: form.control, name: "scheduledAt" });
  const isAsSent = attempt?.scheduledAt === chosen;
  return {
    form: { ...form, failure: isAsSent ? form.failure : null },
    inDoubt: isAsSent && attempt.inDoubt,
  };
};
