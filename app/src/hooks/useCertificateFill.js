import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import { fillFrom } from "#rules/partners/advice";
import { useReading } from "./api/firms";

/**
 * Has the form's certificate read, and fills the empty fields from it, once for each file. What
 * it filled is noted in the draft, and goes when the file does. Gives the reading's query.
 */
export const useCertificateFill = (form, draft, enter) => {
  const url = useWatch({ control: form.control, name: "reraDocUrl" })?.url;
  const query = useReading(url);
  const isDone = query.data?.state === "done";

  const fill = useEffectEvent(() => {
    if (!draft.read()) return;
    const last = draft.read().filled ?? {};
    if (last.url === url && (last.isDone || !isDone)) return;
    const values = fillFrom(query.data, form.getValues(), last.values);
    for (const [field, text] of Object.entries(values)) {
      if (text !== form.getValues(field)) enter(field, text);
    }
    draft.save({ filled: { url, isDone, values } });
  });
  useEffect(() => fill(), [url, isDone]);

  return query;
};
