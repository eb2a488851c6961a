import { View } from "react-native";
import { formatRupeesShort } from "#rules/money";
import { formatPhone } from "#rules/phone";
import { useMe } from "../../hooks";
import { Avatar, Row, Text } from "../ui";
import { LeadStatusChip, QueuedChip } from "./LeadStatusChip";

const unbroken = (text) => text.replace(" ", "\u00a0");

const BuyerRow = ({ lead, tone, chip, remark, onPress }) => (
  <Row
    testID="lead-row"
    left={<Avatar name={lead.name} tone={tone} />}
    title={lead.name}
    subtitle={
      [lead.projectName, lead.budget && unbroken(formatRupeesShort(lead.budget))]
        .filter(Boolean)
        .join(" · ") || formatPhone(lead.phone)
    }
    onPress={onPress}
  >
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
      {chip}
      {remark ? (
        <Text variant="small" tone={tone === "danger" ? tone : "muted"} className="max-w-full">
          {remark}
        </Text>
      ) : null}
    </View>
  </Row>
);

export const LeadRow = ({ lead, onPress }) => {
  const isMine = lead.ownerMemberId === useMe().member.id;
  return (
    <BuyerRow
      lead={lead}
      chip={<LeadStatusChip lead={lead} />}
      remark={!isMine && lead.ownerName}
      onPress={onPress}
    />
  );
};

export const QueuedLeadRow = ({ entry: { lead, projectName, state, refusal }, onPress }) => (
  <BuyerRow
    lead={{ ...lead, projectName }}
    tone={refusal ? "danger" : "warning"}
    chip={<QueuedChip state={state} />}
    remark={refusal?.message}
    onPress={onPress}
  />
);
