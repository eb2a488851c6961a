import { View } from "react-native";
import { arrangeActions } from "#rules/visits/desk";
import { Button, IconButton } from "../ui";
import { ACTIONS, isNextStep, titleOf } from "./actions";
import { useDesk } from "./deskContext";

/** Buttons for up to `room` of the `preferred` actions. With `more`, a menu holds the rest. */
export const VisitButtons = ({ visit, preferred, room, more = true, className = "" }) => {
  const { now, start, sending, resting } = useDesk();
  const { first, rest } = arrangeActions(visit, now, preferred, room);
  const underWay = sending[visit.id];

  return (
    <View
      className={`flex-row items-center justify-end gap-2 ${className}`}
      style={{ pointerEvents: resting ? "none" : "auto" }}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-2">
        {first.map((action, index) => {
          const { quiet } = ACTIONS[action];
          const title = titleOf(action, visit, now);
          const usual = quiet ? "ghost" : "secondary";
          return (
            <Button
              key={action}
              small
              className={quiet ? "" : "grow"}
              variant={index === 0 && isNextStep(action, visit) ? "soft" : usual}
              title={title}
              label={`${title}: ${visit.leadName}`}
              loading={underWay === action}
              disabled={Boolean(underWay) && underWay !== action}
              onPress={() => start(action, visit)}
            />
          );
        })}
      </View>
      {more && (
        <View className="-mr-2">
          <IconButton
            plain
            icon="more-vertical"
            tone="neutral"
            label={`More: ${visit.leadName}`}
            onPress={() => start("more", visit, { actions: rest })}
          />
        </View>
      )}
    </View>
  );
};
