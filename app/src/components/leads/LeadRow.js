import { View } from "react-native";
import { assignProblem } from "#rules/leads";
import { formatRupeesShort } from "#rules/money";
import { formatPhone } from "#rules/phone";
import { useMe } from "../../hooks";
import { Avatar, Row, Text, Tick } from "../ui";
import { LeadStatusChip, QueuedChip } from "./LeadStatusChip";

const unbroken = (text) => text.replace(" ", "\u00a0");

const BuyerRow = ({ lead, tone, chip, remark, ...row }) => (
  <Row
    testID="lead-row"
    left={<Avatar name={lead.name} tone={tone} />}
    title={lead.name}
    subtitle={
      [lead.projectName, lead.budget && unbroken(formatRupeesShort(lead.budget))]
        .filter(Boolean)
        .join(" · ") || formatPhone(lead.phone)
    }
    {...row}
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

const asCheckbox = (lead, checked) => ({
  role: "checkbox",
  "aria-checked": checked,
  chevron: false,
  ...(assignProblem(lead) ? { disabled: true } : { right: <Tick checked={checked} /> }),
});

/** Given `checked`, it is one of those that an owner may tick to assign. */
export const LeadRow = ({ lead, checked, onPress }) => {
  const isMine = lead.ownerMemberId === useMe().member.id;
  return (
    <BuyerRow
      lead={lead}
      chip={<LeadStatusChip lead={lead} />}
      remark={!isMine && lead.ownerName}
      onPress={onPress}
      {...(checked !== undefined && asCheckbox(lead, checked))}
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
