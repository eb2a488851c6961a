import { useWatch } from "react-hook-form";
import { approvalSchema } from "#rules/partners/schemas";
import { useAppForm } from "./useAppForm";
import { useKeptForm } from "./useKeptForm";
import { useUpload } from "./useUploads";

/** What a reviewer ticks, writes and attaches while reading a submission. `entered` is as sent. */
export const useReviewNotes = (submissionId) => {
  const form = useAppForm({
    schema: approvalSchema.pick({ note: true }),
    mode: "onChange",
    defaultValues: { ticks: null, note: "", attachment: null },
  });
  useKeptForm(form);
  const upload = useUpload("attachment");
  const { ticks, note, attachment } = useWatch({ control: form.control });
  // What was checked on one submission says nothing of the one that replaces it.
  const checked = ticks && ticks.submissionId === submissionId ? ticks.checked : [];

  return {
    form,
    entered: { checked, note, attachmentUrl: attachment?.url },
    tick: (list) => form.setValue("ticks", { submissionId, checked: list }),
    hasWriting: Boolean(note || attachment || upload),
    isReady: !upload && !form.formState.errors.note,
  };
};
