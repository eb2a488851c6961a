import { useWatch } from "react-hook-form";
import * as z from "zod";
import { optional as mayBeBlank, reason, reasonSchema } from "#rules/fields";
import { FormError } from "../components/ui/Banner";
import { Button } from "../components/ui/Button";
import { Chips } from "../components/ui/Chips";
import { FormField } from "../components/ui/Field";
import { useAppForm } from "../hooks/useAppForm";
import { Sheet } from "./Sheet";

const optionalReasonSchema = z.object({ reason: mayBeBlank(reason) });

/** A form's `reason`, picked from `presets` or typed. */
export const ReasonFields = ({ form, presets = [], label = "Reason", hint, optional }) => {
  const typed = useWatch({ control: form.control, name: "reason" });
  return (
    <>
      {presets.length > 0 && (
        <Chips
          wrap
          label="Common answers"
          options={presets.map((preset) => ({ value: preset, label: preset }))}
          value={typed}
          onChange={(preset) => form.setValue("reason", preset, { shouldValidate: true })}
        />
      )}
      <FormField form={form} name="reason" multiline {...{ label, hint, optional }} />
    </>
  );
};

const ReasonForm = ({
  presets,
  label,
  hint,
  optional = false,
  confirmLabel,
  danger,
  onConfirm,
  onClose,
}) => {
  const form = useAppForm({
    schema: optional ? optionalReasonSchema : reasonSchema,
    defaultValues: { reason: "" },
    onSubmit: async (values) => {
      await onConfirm(values.reason ?? undefined);
      onClose();
    },
  });

  return (
    <>
      <ReasonFields {...{ form, presets, label, hint, optional }} />
      <FormError form={form} />
      <Button
        title={confirmLabel}
        variant={danger ? "danger" : "primary"}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
};

/** Like ConfirmSheet, and hands `onConfirm` a reason, picked from `presets` or typed. */
export const ReasonSheet = ({ open, onClose, title, message, children, ...form }) => (
  <Sheet open={open} onClose={onClose} title={title} subtitle={message}>
    {children}
    <ReasonForm onClose={onClose} {...form} />
  </Sheet>
);
