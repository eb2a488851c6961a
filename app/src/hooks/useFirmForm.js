import { useCallback, useEffect, useState } from "react";
import * as z from "zod";
import {
  FILE_SLOTS,
  STEP_FIELDS,
  checkForm,
  firstStepWith,
  hasNothingToSend,
  openingDetails,
} from "#rules/partners/form";
import { asTypedDate } from "#rules/typed-date";
import { queryClient } from "../services/queryCache";
import { serverNow } from "../services/serverClock";
import { meQuery } from "../redux/effects/session";
import { useConfig } from "./api/config";
import { useSendSubmission } from "./api/firms";
import { useAppForm } from "./useAppForm";
import { useCertificateFill } from "./useCertificateFill";
import { useDraft } from "./useDraft";
import { useFirmSteps } from "./useFirmSteps";
import { useFirmUploads } from "./useFirmUploads";
import { useMe } from "./useMe";

const TEXT_FIELDS = ["firmName", "contactName", "email", "reraNumber", "taxId", "bankCode"];

const fileValues = (files = []) =>
  FILE_SLOTS.flatMap(({ file, name }, index) => [
    [file, files[index] ? { url: files[index].url } : null],
    [name, files[index]?.name ?? ""],
  ]);

const FILE_FIELDS = ["reraDocUrl", "photoUrl", ...FILE_SLOTS.map(({ file }) => file)];
const withUrls = (values) => ({
  ...values,
  ...Object.fromEntries(FILE_FIELDS.map((field) => [field, values[field]?.url ?? null])),
});

const toValues = ({ details }) => ({
  ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, details[field] ?? ""])),
  reraExpiry: details.reraExpiry ? asTypedDate(details.reraExpiry) : "",
  reraDocUrl: details.reraDocUrl ? { url: details.reraDocUrl } : null,
  photoUrl: details.photoUrl ? { url: details.photoUrl, kind: "image" } : null,
  ...Object.fromEntries(fileValues(details.supportingFiles)),
  keepsAccount: Boolean(details.bankAccount),
  bankAccount: "",
  bankAccountAgain: "",
});

// An IFSC that was typed for one account is not quietly joined to another.
const withDraft = (opening, { values, ifscFor } = {}) => ({
  ...toValues(opening),
  ...values,
  ...(ifscFor && ifscFor !== opening.details.bankAccount && { keepsAccount: false }),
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
export const useFirmForm = (purpose, { onSent, onNoCertificate }) => {
  const me = useMe();
  const { partner } = me;
  const draft = useDraft(purpose, { waits: true });
  const steps = useFirmSteps(purpose, draft);
  // It holds still, so that the summary never changes under a finger.
  const [opening, setOpening] = useState(() => openingDetails(purpose, me));
  // Until the server's rule is known, the wider one leaves the last word to the server.
  const rule = useConfig()?.reraNumberRule ?? "extended";
  const [isSent, setSent] = useState(false);
  const send = useSendSubmission(partner, { draft: purpose });

  const check = (values) =>
    checkForm(withUrls(values), {
      rule,
      partner,
      now: serverNow(),
      keepsAccount: values.keepsAccount,
    });

  const form = useAppForm({
    schema: schemaFrom(check),
    defaultValues: withDraft(opening, draft.found),
    onSubmit: async (details) => {
      await send.run({ ...details, ...opening.source }).catch((error) => {
        const step = firstStepWith(Object.keys(error.fields ?? {}));
        if (step) steps.open(step);
        throw error;
      });
      setSent(true);
      await queryClient.refetchQueries(meQuery, { cancelRefetch: false });
      onSent?.();
    },
  });

  const { subscribe, trigger, getFieldState, setValue } = form;
  /** Sets a value as if the owner had entered it. */
  const enter = useCallback(
    (field, value) => {
      setValue(field, value, { shouldValidate: getFieldState(field).invalid });
      draft.save({ values: { [field]: value } });
    },
    [setValue, getFieldState, draft],
  );
  const { uploads, sending } = useFirmUploads(draft, enter);
  const reading = useCertificateFill(form, draft, enter);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values, type }) => {
          if (type !== "change") return;
          draft.save({ values: { [name]: values[name] } });
          // The account and the IFSC are kept as a pair.
          if (["bankCode", "keepsAccount"].includes(name)) {
            const { bankCode } = values;
            draft.save({ values: { bankCode }, ifscFor: opening.details.bankAccount });
          }
          // A message goes as soon as its cause does, and none appears while a field is first typed.
          const related = name === "bankAccount" ? [name, "bankAccountAgain"] : [name];
          const shown = related.filter((field) => getFieldState(field).invalid);
          if (shown.length > 0) trigger(shown);
        },
      }),
    [subscribe, trigger, getFieldState, draft, opening],
  );

  const isUnchanged = () => hasNothingToSend(opening, check(form.getValues()));

  // Another device has sent a submission since. Its details go beneath what was entered here.
  const isBehind = partner?.submission.id !== opening.source?.after && !form.submitting && !isSent;
  const catchUp = () => {
    const newer = openingDetails(purpose, me);
    const { bankAccount, bankAccountAgain } = form.getValues();
    form.reset({ ...withDraft(newer, draft.read()), bankAccount, bankAccountAgain });
    setOpening(newer);
  };

  const failedUploads = Object.keys(uploads).filter((field) => uploads[field]?.problem);

  const next = async () => {
    // A file that may still get through is checked at the summary. One that was refused is missing.
    const mayArrive = (field) => uploads[field] && uploads[field].canRetry !== false;
    const fields = STEP_FIELDS[steps.step].filter((field) => !mayArrive(field));
    if (await trigger(fields, { shouldFocus: true })) steps.forward();
    else if (fields.includes("reraDocUrl") && getFieldState("reraDocUrl").invalid)
      onNoCertificate();
  };

  const submit = async () => {
    const wrong = [...Object.keys(check(form.getValues()).problems), ...failedUploads];
    if (wrong.length === 0) return form.submit();
    await trigger();
    steps.open(firstStepWith(wrong));
  };

  return {
    purpose,
    form,
    enter,
    reading,
    steps,
    draft,
    catchUp: isBehind ? catchUp : undefined,
    opening,
    uploads,
    sending,
    rule,
    check,
    isUnchanged,
    next,
    submit,
  };
};
