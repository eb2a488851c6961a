import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useFormKey } from "../hooks/useKeptForm";
import { useHoldReload } from "../hooks/useNewVersion";
import { useOwnSave } from "../hooks/useOwnSave";
import { useUnloadWarning } from "../hooks/useUnloadWarning";
import { ConfirmSheet } from "../modals/ConfirmSheet";

const UNSAVED = {
  title: "Discard your changes?",
  message: "What you entered has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

const NOT_KNOWN = {
  title: "Leave before the answer comes?",
  message: "You will be told how it ends. If it did not go through, you must enter it again.",
  confirmLabel: "Leave",
  cancelLabel: "Wait here",
};

/** Asks before a screen with unsaved changes is left. Leaving from the form's `onSubmit` is free. */
export const LeaveGuard = ({ form, when = form.formState.isDirty }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  const save = useOwnSave(useFormKey());

  useUnloadWarning(when);
  useHoldReload(when);
  usePreventRemove(when, ({ data: { action } }) =>
    form?.isSaving() && !save.isOutNow() ? navigation.dispatch(action) : setLeaving(action),
  );

  return (
    <ConfirmSheet
      open={leaving !== null}
      onClose={() => setLeaving(null)}
      {...(save.isOut ? NOT_KNOWN : UNSAVED)}
      danger
      onConfirm={() => navigation.dispatch(leaving)}
    />
  );
};
