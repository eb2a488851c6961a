import { useState } from "react";
import { View } from "react-native";
import { Banner } from "../components/ui/Banner";
import { Button } from "../components/ui/Button";
import { messageOf } from "../utils/messageOf";
import { Sheet } from "./Sheet";

const Choice = ({
  confirmLabel,
  cancelLabel = "Not now",
  danger,
  disabled,
  onConfirm,
  onClose,
}) => {
  const [{ pending, failure }, setAttempt] = useState({ pending: false, failure: null });

  const confirm = async () => {
    setAttempt({ pending: true, failure: null });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setAttempt({ pending: false, failure: messageOf(error) });
    }
  };

  return (
    <View className="gap-2.5">
      {failure && <Banner tone="danger" message={failure} />}
      <Button
        title={confirmLabel}
        variant={danger ? "danger" : "primary"}
        loading={pending}
        disabled={disabled}
        onPress={confirm}
      />
      <Button title={cancelLabel} variant="secondary" onPress={onClose} />
    </View>
  );
};

/** Closes once `onConfirm` resolves. If it rejects, the sheet stays and says why. */
export const ConfirmSheet = ({ open, onClose, title, message, children, ...choice }) => (
  <Sheet open={open} onClose={onClose} title={title} subtitle={message}>
    {children}
    <Choice onClose={onClose} {...choice} />
  </Sheet>
);
