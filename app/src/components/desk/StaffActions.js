import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { arrangeActions } from "#rules/visits/desk";
import { callPhone } from "../../services/device";
import { Button } from "../ui";
import { ACTIONS, FOR_THE_DAY, isNextStep } from "./actions";
import { useDesk } from "./deskContext";
import { DeskProvider } from "./DeskProvider";
import { SlotLoad } from "./SlotLoad";
import { VisitFlags, recordOf } from "./VisitFlags";

const Buttons = ({ visit }) => {
  const { now, start, sending, resting } = useDesk();
  const { first, rest } = arrangeActions(visit, now, FOR_THE_DAY);
  const underWay = sending[visit.id];

  return (
    <View className="flex-row flex-wrap gap-2" style={{ pointerEvents: resting ? "none" : "auto" }}>
      {[...first, ...rest].map((action, index) => {
        const { title, longTitle = title, icon, tone = "secondary" } = ACTIONS[action];
        return (
          <Button
            key={action}
            small
            className="grow"
            variant={index === 0 && isNextStep(action, visit) ? "primary" : tone}
            icon={icon}
            title={longTitle}
            loading={underWay === action}
            disabled={Boolean(underWay) && underWay !== action}
            onPress={() => start(action, visit)}
          />
        );
      })}
    </View>
  );
};

const Call = ({ who, phone }) => (
  <Button
    small
    variant="ghost"
    icon="phone"
    title={who}
    label={`Call the ${who.toLowerCase()}`}
    onPress={() => callPhone(phone)}
  />
);

const Record = ({ visit }) => {
  const navigation = useNavigation();
  return (
    <Button
      small
      variant="ghost"
      icon="list"
      title="Record"
      label="Buyer's record"
      onPress={() => navigation.navigate(...recordOf(visit))}
    />
  );
};

/** A visit's flags, and everything that staff may do to it now. */
export const StaffActions = ({ visit }) => (
  <DeskProvider>
    <VisitFlags flags={visit.flags} visit={visit} />
    <View className="gap-2">
      <Buttons visit={visit} />
      <View className="-mx-4 flex-row flex-wrap items-center">
        <Call who="Buyer" phone={visit.leadPhone} />
        <Call who="Agent" phone={visit.memberPhone} />
        <Record visit={visit} />
        {visit.slot && (
          <View className="grow items-end px-4">
            <SlotLoad {...visit.slot} />
          </View>
        )}
      </View>
    </View>
  </DeskProvider>
);
