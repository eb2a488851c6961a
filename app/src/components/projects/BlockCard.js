import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { formatRupeesShort } from "#rules/money";
import { formatMoment } from "#rules/time";
import { formatUnitOf } from "#rules/units";
import { useMe } from "../../hooks";
import { Button, Card, StatusChip, Text } from "../ui";
import { Countdown } from "./Countdown";
import { blockLook } from "./looks";

export const BlockCard = ({ block, onRelease }) => {
  const { navigate } = useNavigation();
  const { member, isStaff } = useMe();
  const isActive = block.status === "active";
  const people = [
    `For ${block.leadName}`,
    block.memberId !== member.id && block.memberName,
    isStaff && block.firmName,
  ];

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <View className="flex-row items-start gap-3">
          <Text variant="strong" className="flex-1">
            {formatUnitOf(block)}
          </Text>
          <StatusChip {...blockLook(block.status)} />
        </View>
        <Text variant="small" tone="muted">
          {block.projectName} · {formatRupeesShort(block.price)}
        </Text>
        <Text variant="small">{people.filter(Boolean).join(" · ")}</Text>
        {!isActive && (
          <Text variant="small" tone="muted">
            Ended {formatMoment(block.endedAt)}
          </Text>
        )}
      </View>
      {isActive && <Countdown expiresAt={block.expiresAt} />}
      {isActive && (
        <View className="flex-row gap-2.5">
          <Button
            small
            variant="secondary"
            className="flex-1"
            title="Release"
            label={`Release ${formatUnitOf(block)}`}
            onPress={() => onRelease(block)}
          />
          <Button
            small
            variant="soft"
            className="flex-1"
            title="Open lead"
            label={`Open lead ${block.leadName}`}
            onPress={() => navigate("LeadDetail", { leadId: block.leadId })}
          />
        </View>
      )}
    </Card>
  );
};
