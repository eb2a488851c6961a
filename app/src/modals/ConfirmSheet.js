import { useState } from "react";
import { View } from "react-native";
import { Banner } from "../components/ui/Banner";
import { Button } from "../components/ui/Button";
import { useFailure } from "../hooks/useFailure";
import { Sheet } from "./Sheet";

const Choice = ({
  confirmLabel,
  cancelLabel = "Not now",
  danger,
  disabled,
  onConfirm,
  onClose,
}) => {
  const [pending, setPending] = useState(false);
  const { failure, fail, clearFailure } = useFailure();

  const confirm = async () => {
    setPending(true);
    clearFailure();
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      fail(error);
      setPending(false);
    }
  };

  const dismiss = () => {
    clearFailure();
    onClose();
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
      <Button title={cancelLabel} variant="secondary" onPress={dismiss} />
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
