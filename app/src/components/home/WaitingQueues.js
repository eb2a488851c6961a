import { useNavigation } from "@react-navigation/native";
import { STAFF_QUEUES } from "../../constants/staffQueues";
import { Avatar, Card, Row, Section, Text } from "../ui";

export const WaitingQueues = ({ waiting }) => {
  const navigation = useNavigation();
  const queues = STAFF_QUEUES.filter(({ name }) => name in waiting);
  if (queues.length === 0) return null;
  return (
    <Section title="Waiting for you">
      <Card padded={false} className="px-4 py-1">
        {queues.map(({ name, title, icon, tab = "Review", ...params }, index) => {
          const count = waiting[name];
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
              divider={index < queues.length - 1}
              onPress={() => navigation.navigate(tab, params)}
            />
          );
        })}
      </Card>
    </Section>
  );
};
