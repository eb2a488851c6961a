// Staff's two answers to a `question` from useQuestion. The sheets belong in the screen's body, where
// they keep what was typed when a colleague's decision takes the buttons away.
import { View } from "react-native";
import { ConfirmSheet, ReasonSheet } from "../../modals";
import { Button } from "../ui";

/** `accept` and `refuse` are the buttons' titles. */
export const DecisionButtons = ({ question: { ask }, accept, refuse, canAccept = true }) => (
  <View className="flex-row gap-2.5">
    <Button title={refuse} variant="danger" className="flex-1" onPress={() => ask("refuse")} />
    {accept && (
      <Button
        title={accept}
        className="flex-1"
        disabled={!canAccept}
        onPress={() => ask("accept")}
      />
    )}
  </View>
);

/** `accept` is a ConfirmSheet's props, and `refuse` a ReasonSheet's. */
export const DecisionSheets = ({ question: { asking, close }, accept, refuse }) => (
  <>
    <ConfirmSheet {...accept} open={asking === "accept"} onClose={close} />
    <ReasonSheet {...refuse} danger open={asking === "refuse"} onClose={close} />
  </>
);
