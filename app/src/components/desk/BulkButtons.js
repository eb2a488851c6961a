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

/** A button for each of the `actions` that any of the visits allow, with how many do. Where
 * room is short, one that is for them all can be `brief`. */
export const BulkButtons = ({ visits, actions = Object.keys(LOOKS), about, brief, onDone }) => {
  const { now, startMany, sendingMany } = useDesk();
  return (
    <View className="shrink flex-row flex-wrap justify-end gap-2">
      {arrangeBulkActions(visits, now, actions).map(({ action, allowed }) => {
        const { verb, variant } = LOOKS[action];
        const title = `${verb} ${allowed.length}`;
        return (
          <Button
            key={action}
            small
            variant={variant}
            title={brief && allowed.length === visits.length ? verb : title}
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
