import { useEffect, useState } from "react";
import * as z from "zod";
import {
  STEP_FIELDS,
  checkForm,
  earlierValues,
  firstStepWith,
  openingDetails,
} from "#rules/partners/form";
import { formatDate } from "#rules/time";
import { queryClient } from "../services/queryCache";
import { serverNow } from "../services/serverClock";
import { meQuery } from "../services/session";
import { useAction } from "./useAction";
import { useAppForm } from "./useAppForm";
import { useFirmDraft } from "./useFirmDraft";
import { useFirmSteps } from "./useFirmSteps";
import { useConfig, useMe } from "./useMe";
import { useUpload, useUploading } from "./useUploads";

const TEXT_FIELDS = ["firmName", "contactName", "email", "reraNumber", "taxId", "bankCode"];

const toValues = ({ details, heldAccount }) => ({
  ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, details[field] ?? ""])),
  reraExpiry: details.reraExpiry ? formatDate(details.reraExpiry, "dd/MM/yyyy") : "",
  reraDocUrl: details.reraDocUrl ? { url: details.reraDocUrl } : null,
  photoUrl: details.photoUrl ? { url: details.photoUrl, kind: "image" } : null,
  keepsAccount: Boolean(heldAccount),
  bankAccount: "",
  bankAccountAgain: "",
});

const schemaFrom = (check) =>
  z.any().transform((values, context) => {
    const { details, problems } = check(values);
    for (const [field, message] of Object.entries(problems)) {
      context.addIssue({ code: "custom", path: [field], message });
    }
    return details;
  });

/** The owner's form, to `apply`, `resubmit`, `renew` or `change`: its values, steps and sending. */
export const useFirmForm = (purpose, onSent) => {
  const me = useMe();
  const { partner } = me;
  const draft = useFirmDraft();
  const steps = useFirmSteps(purpose, draft);
  const [opening] = useState(() => openingDetails(purpose, me));
  const uploads = { photoUrl: useUpload("photoUrl"), reraDocUrl: useUpload("reraDocUrl") };
  const uploading = useUploading();
  // Until the server's rule is known, the wider one leaves the last word to the server.
  const rule = useConfig()?.reraNumberRule ?? "extended";
  const send = useAction(partner ? `/partners/${partner.id}/submissions` : "/partners", {
    success: "Sent for approval",
  });

  const check = (values) =>
    checkForm(
      { ...values, reraDocUrl: values.reraDocUrl?.url, photoUrl: values.photoUrl?.url ?? null },
      { rule, partner, now: serverNow(), keepsAccount: values.keepsAccount && opening.heldAccount },
    );

  const form = useAppForm({
    schema: schemaFrom(check),
    defaultValues: { ...toValues(opening), ...draft.found?.values },
    onSubmit: async (details) => {
      await send.run(details).catch((error) => {
        const step = firstStepWith(Object.keys(error.fields ?? {}));
        if (step) steps.open(step);
        throw error;
      });
      draft.drop();
      await queryClient.refetchQueries(meQuery, { cancelRefetch: false });
      onSent?.();
    },
  });

  const { subscribe, trigger, getFieldState } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values, type }) => {
          if (type !== "change") return;
          draft.save({ values: { [name]: values[name] } });
          // A message goes as soon as its cause does, and none appears while a field is first typed.
          const related = name === "bankAccount" ? [name, "bankAccountAgain"] : [name];
          const shown = related.filter((field) => getFieldState(field).invalid);
          if (shown.length > 0) trigger(shown);
        },
      }),
    [subscribe, trigger, getFieldState, draft],
  );

  useEffect(() => {
    draft.save({ openFor: purpose });
    return draft.close;
  }, [draft, purpose]);

  // What was rejected may be sent again as it was, since the cause may lie elsewhere.
  const mustChange =
    purpose === "change" || (purpose === "resubmit" && opening.details.status !== "rejected");
  const isUnchanged = () => {
    const { details, problems } = check(form.getValues());
    return (
      mustChange && Object.keys({ ...earlierValues(opening, details), ...problems }).length === 0
    );
  };

  const failedUploads = Object.keys(uploads).filter((field) => uploads[field]?.problem);

  const next = async () => {
    // A file that is still on its way is checked at the summary.
    const fields = STEP_FIELDS[steps.step].filter((field) => !uploads[field]);
    if (await trigger(fields, { shouldFocus: true })) steps.forward();
  };

  const submit = async () => {
    const wrong = [...Object.keys(check(form.getValues()).problems), ...failedUploads];
    if (wrong.length === 0) return form.submit();
    await trigger();
    steps.open(firstStepWith(wrong));
  };

  return {
    form,
    steps,
    draft,
    opening,
    uploads,
    uploading,
    rule,
    check,
    isUnchanged,
    next,
    submit,
  };
};
