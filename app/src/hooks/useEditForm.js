import { useEffect, useEffectEvent, useRef } from "react";
import { changedFields, sameValue } from "#rules/changes";
import { useAppForm } from "./useAppForm";

/** These fields of a record, as text fields hold them. */
export const asTyped = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, String(record[field] ?? "")]));

/**
 * A form on a `record`, which `toValues` turns into what the fields hold. `onSave` gets what was
 * changed, as an edit's `run` takes it. A field that is untouched follows the record meanwhile.
 */
export const useEditForm = ({ record, toValues, schema, onSave }) => {
  // Each field as it was when this person last saw it untouched.
  const seen = useRef(record);
  const touchedIn = (typed) => Object.keys(changedFields(toValues(seen.current), typed));

  const form = useAppForm({
    schema,
    defaultValues: toValues(record),
    onSubmit: (parsed) => {
      const touched = touchedIn(form.getValues());
      const values = Object.fromEntries(touched.map((field) => [field, parsed[field] ?? null]));
      return onSave({ seen: seen.current, values, onChosen });
    },
  });

  const see = (field, value) => (seen.current = { ...seen.current, [field]: value });
  const take = (field, value) => {
    see(field, value);
    form.resetField(field, { defaultValue: toValues(seen.current)[field] });
  };

  // The save may yet be refused, and the choice must then still stand.
  const onChosen = (chosen, current) => {
    for (const [field, value] of Object.entries(chosen)) {
      (sameValue(value, current[field]) ? take : see)(field, current[field]);
    }
  };

  const follow = useEffectEvent(() => {
    const touched = touchedIn(form.getValues());
    const newer = changedFields(toValues(seen.current), toValues(record));
    for (const field of Object.keys(newer)) {
      if (!touched.includes(field)) take(field, record[field]);
    }
  });
  useEffect(() => follow(), [record]);

  return form;
};
