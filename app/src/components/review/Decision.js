import { useState } from "react";
import { View } from "react-native";
import { ConfirmSheet, ReasonSheet } from "../../modals";
import { Button } from "../ui";

/** Staff's two answers. `accept` is a ConfirmSheet's props and `refuse` a ReasonSheet's, with `button`. */
export const Decision = ({ accept, refuse, canAccept = true, onAsk }) => {
  const [asking, setAsking] = useState(null);
  const ask = (answer) => () => {
    onAsk?.();
    setAsking(answer);
  };
  const close = () => setAsking(null);
  return (
    <View className="flex-row gap-2.5">
      <Button title={refuse.button} variant="danger" className="flex-1" onPress={ask("refuse")} />
      {accept && (
        <Button
          title={accept.button}
          className="flex-1"
          disabled={!canAccept}
          onPress={ask("accept")}
        />
      )}
      <ConfirmSheet {...accept} open={Boolean(accept) && asking === "accept"} onClose={close} />
      <ReasonSheet {...refuse} danger open={asking === "refuse"} onClose={close} />
    </View>
  );
};
