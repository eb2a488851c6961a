import { View } from "react-native";
import { formatPhone } from "#rules/phone";
import { isForLaterDay } from "#rules/visits/desk";
import { Sheet } from "../../modals";
import { callPhone } from "../../services/device";
import { Row } from "../ui";
import { ACTIONS } from "./actions";
import { useDesk } from "./deskContext";
import { summaryOf } from "./VisitParts";

/** The `actions` that a visit's row has no room for, and the people to call. */
export const MoreSheet = ({ open, visit, actions, onClose }) => {
  const { now, start, openEarlyArrival } = useDesk();
  const call = (title, phone) => ({
    title,
    subtitle: formatPhone(phone),
    icon: "phone",
    act: () => callPhone(phone),
  });

  const choices = [
    isForLaterDay(visit, now) && {
      title: "Here now: record a walk-in",
      icon: "log-in",
      act: () => openEarlyArrival(visit),
    },
    call("Call the buyer", visit.leadPhone),
    call(`Call ${visit.memberName}`, visit.memberPhone),
    ...actions.map((action) => {
      const { title, longTitle = title, icon, tone } = ACTIONS[action];
      return { title: longTitle, icon, tone, act: () => start(action, visit) };
    }),
  ].filter(Boolean);

  return (
    <Sheet open={open} onClose={onClose} title="Visit" subtitle={summaryOf(visit)}>
      <View>
        {choices.map(({ act, ...choice }, index) => (
          <Row
            key={choice.title}
            {...choice}
            chevron={false}
            divider={index < choices.length - 1}
            onPress={() => {
              onClose();
              act();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
};
