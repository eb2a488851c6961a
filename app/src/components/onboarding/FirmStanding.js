import { useState } from "react";
import { View } from "react-native";
import { SUBMISSION_KINDS } from "#rules/partners/submissions";
import { formatPhone } from "#rules/phone";
import { useNow } from "../../hooks";
import { callPhone } from "../../services/device";
import { Avatar, Banner, IconButton, StatusChip, Text } from "../ui";
import { ProtectedImage } from "../viewer/ProtectedImage";
import { expiryChipOf, formatStamp, statusChipOf } from "./firmStatus";
import { RejectionBanner } from "./RejectionBanner";

/** For staff: who the firm is, where it stands and what it is waiting for. */
export const FirmStanding = ({ firm }) => {
  const { submission, contactName, phone, suspensionReason } = firm;
  const now = useNow();
  const [firstSeen] = useState(submission.id);
  const waits = submission.status === "pending";

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={contactName} size={52}>
          {submission.photoUrl && <ProtectedImage url={submission.photoUrl} />}
        </Avatar>
        <View className="flex-1">
          <Text variant="strong">{contactName}</Text>
          <Text selectable variant="small" tone="muted">
            {formatPhone(phone)}
          </Text>
        </View>
        <IconButton icon="phone" label={`Call ${contactName}`} onPress={() => callPhone(phone)} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <StatusChip {...statusChipOf(firm)} />
        <StatusChip {...expiryChipOf(firm, now)} />
      </View>
      {suspensionReason && (
        <Banner tone="danger" icon="slash" title="Suspended by staff" message={suspensionReason} />
      )}
      <RejectionBanner submission={submission} />
      {submission.status === "withdrawn" && (
        <Banner tone="neutral" title="Withdrawn by the owner" />
      )}
      {waits && firstSeen !== submission.id && (
        <Banner tone="warning" title="The firm has just sent newer details" />
      )}
      {waits && (
        <Text variant="label">
          {SUBMISSION_KINDS[submission.kind]} sent {formatStamp(submission.submittedAt)}
        </Text>
      )}
    </>
  );
};
