import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { formatPhone } from "#rules/phone";
import { isOpen } from "#rules/visits/actions";
import { partyOf } from "#rules/visits/wording";
import { IconButton, Row } from "../../ui";
import { useMe } from "../../../hooks";
import { callPhone } from "../../../services/device";

export const VisitFacts = ({ visit, now }) => {
  const navigation = useNavigation();
  const { member, isStaff } = useMe();
  const callBuyer = () => callPhone(visit.leadPhone);
  return (
    <View>
      <View className="flex-row items-center border-b border-line">
        <View className="flex-1">
          <Row
            icon="user"
            title={visit.leadName}
            subtitle={formatPhone(visit.leadPhone)}
            divider={false}
            onPress={
              isStaff
                ? undefined
                : () => navigation.navigate("LeadDetail", { leadId: visit.leadId })
            }
          />
        </View>
        {!isOpen(visit, now) && (
          <IconButton
            plain
            icon="phone"
            tone="success"
            label="Call the buyer"
            onPress={callBuyer}
          />
        )}
      </View>
      <Row
        icon="map-pin"
        title={visit.projectName}
        subtitle={visit.projectAddress ?? visit.projectCity}
      />
      <Row icon="users" title={partyOf(visit.attendees)} />
      {visit.memberId !== member.id && (
        <Row icon="briefcase" title={visit.memberName} subtitle={visit.firmName ?? "Agent"} />
      )}
      {visit.note ? (
        <Row icon="message-square" title="Note for the desk" subtitle={visit.note} />
      ) : null}
    </View>
  );
};
