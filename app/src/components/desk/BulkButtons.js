import { View } from "react-native";
import { arrangeBulkActions } from "#rules/visits/desk";
import { Button } from "../ui";
import { useDesk } from "./deskContext";

const LOOKS = {
  confirm: { verb: "Confirm", variant: "primary" },
  "no-show": { verb: "No-show", variant: "secondary" },
  move: { verb: "Move", variant: "secondary" },
  cancel: { verb: "Cancel", variant: "danger" },
};

/** A button for each of the `actions` that any of the visits allow, with how many do. */
export const BulkButtons = ({ visits, actions = Object.keys(LOOKS), about, onDone }) => {
  const { now, startMany, sendingMany } = useDesk();
  return (
    <View className="shrink flex-row flex-wrap justify-end gap-2">
      {arrangeBulkActions(visits, now, actions).map(({ action, allowed }) => {
        const title = `${LOOKS[action].verb} ${allowed.length}`;
        return (
          <Button
            key={action}
            small
            variant={LOOKS[action].variant}
            title={title}
            label={about ? `${title}: ${about}` : title}
            loading={sendingMany && action === "confirm"}
            disabled={sendingMany && action !== "confirm"}
            onPress={() => startMany(action, allowed, onDone)}
          />
        );
      })}
    </View>
  );
};
