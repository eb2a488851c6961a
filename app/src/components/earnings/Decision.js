import { useState } from "react";
import { View } from "react-native";
import { ConfirmSheet, ReasonSheet } from "../../modals";
import { Button } from "../ui";

/** Staff's two answers. `accept` is a ConfirmSheet's props and `refuse` a ReasonSheet's, with `button`. */
export const Decision = ({ accept, refuse }) => {
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  return (
    <View className="flex-row gap-2.5">
      <Button
        title={refuse.button}
        variant="danger"
        className="flex-1"
        onPress={() => setAsking("refuse")}
      />
      {accept && (
        <Button title={accept.button} className="flex-1" onPress={() => setAsking("accept")} />
      )}
      <ConfirmSheet {...accept} open={Boolean(accept) && asking === "accept"} onClose={close} />
      <ReasonSheet {...refuse} danger open={asking === "refuse"} onClose={close} />
    </View>
  );
};
