import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { formatPhone } from "#rules/phone";
import { Sheet } from "../../modals";
import { callPhone } from "../../services/device";
import { Row } from "../ui";
import { ACTIONS } from "./actions";
import { useDesk } from "./deskContext";
import { recordOf } from "./VisitFlags";
import { summaryOf } from "./VisitParts";

/** The `actions` that a visit's row has no room for, the buyer's record, and the people to call. */
export const MoreSheet = ({ open, visit, actions, onClose }) => {
  const navigation = useNavigation();
  const { start } = useDesk();
  const call = (title, phone) => ({
    title,
    subtitle: formatPhone(phone),
    icon: "phone",
    act: () => callPhone(phone),
  });

  const choices = [
    { title: "Buyer's record", icon: "list", act: () => navigation.navigate(...recordOf(visit)) },
    call("Call the buyer", visit.leadPhone),
    !visit.direct && call(`Call ${visit.memberName}`, visit.memberPhone),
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
