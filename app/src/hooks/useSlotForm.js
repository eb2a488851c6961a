import { useEffect, useEffectEvent } from "react";
import { useAppForm } from "./useAppForm";

/** A form around a slot. What became of one slot says nothing of another that is then picked. */
export const useSlotForm = (options) => {
  const form = useAppForm(options);
  const { subscribe } = form;
  const onChange = useEffectEvent(({ name }) => name === "scheduledAt" && form.clearFailure());
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (change) => onChange(change) }),
    [subscribe],
  );
  return form;
};
