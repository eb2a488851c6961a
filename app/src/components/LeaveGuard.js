import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useUnloadWarning } from "../hooks/useUnloadWarning";
import { ConfirmSheet } from "../modals/ConfirmSheet";

/** Asks before a screen with unsaved changes is left. Leaving from the form's `onSubmit` is free. */
export const LeaveGuard = ({ form, when = form.formState.isDirty }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);

  useUnloadWarning(when);
  usePreventRemove(when, ({ data: { action } }) =>
    form?.isSaving() ? navigation.dispatch(action) : setLeaving(action),
  );

  return (
    <ConfirmSheet
      open={leaving !== null}
      onClose={() => setLeaving(null)}
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onConfirm={() => navigation.dispatch(leaving)}
    />
  );
};
