import { View } from "react-native";
import { FIELD_LABELS, SUBMISSION_KINDS } from "#rules/partners/submissions";
import { FirmFacts } from "../../components/onboarding/FirmFacts";
import { expiryChipOf, statusChipOf } from "../../components/onboarding/firmStatus";
import { RejectionBanner } from "../../components/onboarding/RejectionBanner";
import { SubmissionHistory } from "../../components/onboarding/SubmissionHistory";
import { UnsentDrafts } from "../../components/onboarding/UnsentDrafts";
import { Banner, Button, Screen, StatusChip, Text } from "../../components/ui";
import { useMe, useNow } from "../../hooks";
import { refreshScreens } from "../../services/queryCache";

const WaitingBanner = ({ submission: { kind, changedFields }, onEdit }) => {
  const changed = changedFields.map((field) => FIELD_LABELS[field]).join(", ");
  return (
    <Banner
      icon="clock"
      title={`${SUBMISSION_KINDS[kind]} awaiting approval`}
      message={`${changed && `Changed: ${changed}. `}Until then, the details below apply.`}
      action={{ title: "See or edit", onPress: onEdit }}
    />
  );
};

const FirmDetailsScreen = ({ navigation }) => {
  const { partner, isOwner } = useMe();
  const { submission } = partner;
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
      {submission?.status === "pending" && (
        <WaitingBanner submission={submission} onEdit={edit("resubmit")} />
      )}
      <RejectionBanner
        submission={submission}
        action={{ title: "Edit and resubmit", onPress: edit("resubmit") }}
      />
      <UnsentDrafts />
      <FirmFacts details={partner} />
      {isOwner && <SubmissionHistory partnerId={partner.id} />}
    </Screen>
  );
};

export default FirmDetailsScreen;
