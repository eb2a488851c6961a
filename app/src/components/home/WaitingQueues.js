import { useNavigation } from "@react-navigation/native";
import { STAFF_QUEUES } from "../../constants/staffQueues";
import { Avatar, Card, Row, Section, Text } from "../ui";

export const WaitingQueues = ({ waiting }) => {
  const navigation = useNavigation();
  return (
    <Section title="Waiting for you">
      <Card padded={false} className="px-4 py-1">
        {STAFF_QUEUES.map(({ name, title, icon, ...params }, index) => {
          const tone = waiting[name] > 0 ? "success" : "neutral";
          return (
            <Row
              key={name}
              title={title}
              label={`${title}: ${waiting[name]}`}
              left={<Avatar icon={icon} tone={tone} size={40} />}
              right={
                <Text variant="heading" tone={tone}>
                  {waiting[name]}
                </Text>
              }
              divider={index < STAFF_QUEUES.length - 1}
              onPress={() => navigation.navigate("Review", params)}
            />
          );
        })}
      </Card>
    </Section>
  );
};
