import { useState } from "react";
import { ConfirmSheet } from "../../modals";
import { signOut } from "../../redux/effects/session";
import { IconButton } from "../ui";

/** Leaves without the draft: by signing out where there is no firm yet, or else by going back. */
export const GiveUpButton = ({ purpose, onDiscard }) => {
  const [asking, setAsking] = useState(false);
  const { icon, label, confirm, onConfirm } =
    purpose === "apply"
      ? { icon: "log-out", label: "Sign out", confirm: "Sign out", onConfirm: signOut }
      : { icon: "trash-2", label: "Discard changes", confirm: "Discard", onConfirm: onDiscard };
  return (
    <>
      <IconButton plain icon={icon} tone="neutral" label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={`${label}?`}
        message="What you have entered here will be removed from this phone."
        confirmLabel={confirm}
        cancelLabel="Keep editing"
        danger
        onConfirm={onConfirm}
      />
    </>
  );
};
