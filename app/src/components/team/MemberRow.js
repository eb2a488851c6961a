import { View } from "react-native";
import { formatPhone } from "#rules/phone";
import { countOf } from "#rules/text";
import { Avatar, Row, StatusChip, Text } from "../ui";

export const MemberChip = ({ member }) => {
  if (member.releasedAt) return <StatusChip label="Number released" />;
  if (!member.active) return <StatusChip label="Deactivated" tone="danger" />;
  return member.role === "owner" ? <StatusChip label="Owner" tone="success" /> : null;
};

const OpenLeads = ({ member }) => {
  const stranded = !member.active && member.openLeads > 0;
  return (
    <Text variant="small" tone={stranded ? "warning" : "muted"}>
      {countOf(member.openLeads, "open lead")}
      {stranded && " to reassign"}
    </Text>
  );
};

export const MEMBER_COLUMNS = [
  { title: "Name", cell: (member) => member.name },
  { title: "Phone", cell: (member) => formatPhone(member.phone) },
  { title: "Leads", cell: (member) => <OpenLeads member={member} /> },
  { title: "Standing", cell: (member) => <MemberChip member={member} /> },
];

export const MemberRow = ({ member, ...row }) => (
  <Row
    left={<Avatar name={member.name} tone={member.active ? "success" : "neutral"} />}
    title={member.name}
    subtitle={formatPhone(member.phone)}
    {...row}
  >
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
      <MemberChip member={member} />
      <OpenLeads member={member} />
    </View>
  </Row>
);
