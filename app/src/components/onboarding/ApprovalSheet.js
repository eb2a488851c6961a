import { useRef } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { approvalSchema } from "#rules/partners/schemas";
import { refusedPartsProblems, separableParts } from "#rules/partners/submissions";
import { useAppForm } from "../../hooks";
import { Sheet } from "../../modals";
import { Banner, Button, FormControl, FormError, FormField, FieldFrame } from "../ui";
import { PartChoices } from "./PartChoices";
import { ReviewTicks } from "./ReviewNotes";

const ON_APPROVAL = {
  onboarding: "The firm can add leads, book visits and block units at once.",
  renewal: "The renewed registration replaces the one on file.",
  change: "The new details replace those on file.",
};

const refusedOf = (submission, parts) =>
  separableParts(submission).filter((part) => !parts.includes(part));

const schemaFor = (submission) =>
  z
    .object({ parts: z.array(z.string()), reason: approvalSchema.shape.reason })
    .transform(({ parts, reason }, context) => {
      const refusal = { refusedParts: refusedOf(submission, parts), reason };
      const message = refusedPartsProblems(submission, refusal)?.reason;
      if (message) context.addIssue({ code: "custom", path: ["reason"], message });
      return refusal.refusedParts.length > 0 ? refusal : {};
    });

const ApprovalForm = ({ submission, warnings, notes, hasNext, onApprove }) => {
  const goesOn = useRef(false);
  const form = useAppForm({
    schema: schemaFor(submission),
    defaultValues: { parts: separableParts(submission), reason: "" },
    onSubmit: (refusal) => onApprove(refusal, { goesOn: goesOn.current }),
  });
  const parts = useWatch({ control: form.control, name: "parts" });
  const isInPart = refusedOf(submission, parts).length > 0;
  const hasNothingTicked = isInPart && parts.length === 0;
  const approve = (andNext) => {
    goesOn.current = andNext;
    form.submit();
  };

  return (
    <>
      {warnings.length > 0 && <Banner tone="warning" message={warnings.join("\n")} />}
      {separableParts(submission).length > 0 && (
        <FieldFrame label="Approve these parts" hint="Untick one to refuse it.">
          <FormControl
            as={PartChoices}
            form={form}
            name="parts"
            label="Approve"
            submission={submission}
          />
        </FieldFrame>
      )}
      {isInPart && (
        <FormField form={form} name="reason" label="Reason" hint="The owner sees this." multiline />
      )}
      <FieldFrame label="What you checked">
        <ReviewTicks notes={notes} />
      </FieldFrame>
      <FormError form={form} />
      <Button
        title={isInPart ? "Approve in part" : `Approve${warnings.length > 0 ? " anyway" : ""}`}
        loading={form.submitting}
        disabled={hasNothingTicked}
        onPress={() => approve(false)}
      />
      {hasNext && (
        <Button
          variant="soft"
          icon="skip-forward"
          title="Approve and next"
          disabled={hasNothingTicked || form.submitting}
          onPress={() => approve(true)}
        />
      )}
    </>
  );
};

/** `onApprove(refusal, {goesOn})` gets the `refusedParts` and `reason`, if there are any. */
export const ApprovalSheet = ({ open, onClose, submission, ...form }) => (
  <Sheet
    open={open}
    onClose={onClose}
    title={`Approve ${submission.firmName}?`}
    subtitle={ON_APPROVAL[submission.kind]}
  >
    <ApprovalForm submission={submission} {...form} />
  </Sheet>
);
