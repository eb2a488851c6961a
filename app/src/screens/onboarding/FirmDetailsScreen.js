import { View } from "react-native";
import { openSubmissionOf } from "#rules/partners/submissions";
import { FirmFacts } from "../../components/onboarding/FirmFacts";
import { expiryChipOf, statusChipOf } from "../../components/onboarding/firmStatus";
import { OpenSubmission } from "../../components/onboarding/OpenSubmission";
import { SubmissionHistory } from "../../components/onboarding/SubmissionHistory";
import { UnsentDrafts } from "../../components/onboarding/UnsentDrafts";
import { Button, Screen, StatusChip, Text } from "../../components/ui";
import { useMe, useNow } from "../../hooks";
import { refreshScreens } from "../../services/queryCache";

export const FirmDetailsScreen = ({ navigation }) => {
  const { partner, isOwner } = useMe();
  const submission = openSubmissionOf(partner);
  const now = useNow();
  const edit = (purpose) => () => navigation.navigate("EditFirm", { purpose });

  return (
    <Screen
      title="Firm details"
      onRefresh={refreshScreens}
      footer={
        isOwner && (
          <View className="flex-row gap-3">
            <Button
              variant="secondary"
              title="Change details"
              className="shrink grow"
              onPress={edit("change")}
            />
            <Button title="Renew" className="grow" onPress={edit("renew")} />
          </View>
        )
      }
    >
      <View className="gap-2">
        <Text variant="title">{partner.firmName}</Text>
        <View className="flex-row flex-wrap gap-2">
          <StatusChip {...statusChipOf(partner)} />
          <StatusChip {...expiryChipOf(partner, now)} />
        </View>
      </View>
      {submission && <OpenSubmission submission={submission} />}
      <UnsentDrafts />
      <FirmFacts details={partner} />
      {isOwner && <SubmissionHistory partnerId={partner.id} />}
    </Screen>
  );
};
