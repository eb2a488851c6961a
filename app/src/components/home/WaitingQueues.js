import { useNavigation } from "@react-navigation/native";
import { STAFF_QUEUES } from "../../constants/staffQueues";
import { Avatar, Card, Row, Section, Text } from "../ui";

export const WaitingQueues = ({ waiting }) => {
  const navigation = useNavigation();
  return (
    <Section title="Waiting for you">
      <Card padded={false} className="px-4 py-1">
        {STAFF_QUEUES.map(({ name, title, icon, tab = "Review", ...params }, index) => {
          const count = waiting[name] ?? 0;
          const tone = count > 0 ? "success" : "neutral";
          return (
            <Row
              key={name}
              title={title}
              label={`${title}: ${count}`}
              left={<Avatar icon={icon} tone={tone} size={40} />}
              right={
                <Text variant="heading" tone={tone}>
                  {count}
                </Text>
              }
              divider={index < STAFF_QUEUES.length - 1}
              onPress={() => navigation.navigate(tab, params)}
            />
          );
        })}
      </Card>
    </Section>
  );
};
