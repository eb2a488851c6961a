import { View } from "react-native";
import { formatPhone } from "#rules/phone";
import { Avatar } from "../ui/Avatar";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { useConfig } from "../../hooks/api/config";

const GROUPS = { owner: "Partner owners", member: "Team members", staff: "Developer staff" };

/** Only the stand-in server has any. */
export const SampleAccounts = ({ onChoose }) => {
  const accounts = useConfig()?.sampleAccounts;
  if (!accounts) return null;

  const groups = Object.entries(GROUPS)
    .map(([role, title]) => ({ title, members: accounts.filter((one) => one.role === role) }))
    .filter(({ members }) => members.length > 0);

  return (
    <Section title="Sample accounts" caption="Choose one, or type any new number to register.">
      {groups.map(({ title, members }) => (
        <View key={title}>
          <Text variant="label" tone="muted" role="heading" aria-level={3} className="pt-2">
            {title}
          </Text>
          {members.map(({ name, phone, note }) => (
            <Row
              key={phone}
              title={name}
              subtitle={note ?? formatPhone(phone)}
              left={<Avatar name={name} />}
              onPress={() => onChoose(phone)}
            />
          ))}
        </View>
      ))}
    </Section>
  );
};
