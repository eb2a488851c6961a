import { formatPhone } from "#rules/phone";
import { describeDuties } from "#rules/staff";
import { Avatar, Button, PagedList, Row, Screen, StatusChip, Text } from "../../components/ui";
import { useMe } from "../../hooks";
import { useStaffList } from "../../hooks/api/staff";

export const StaffScreen = ({ navigation: { navigate } }) => {
  const { member } = useMe();
  return (
    <Screen
      title="Staff"
      scroll={false}
      footer={<Button icon="user-plus" title="Add staff" onPress={() => navigate("StaffMember")} />}
    >
      <PagedList
        query={useStaffList()}
        empty={{ icon: "users", title: "No staff yet" }}
        renderItem={(person) => (
          <Row
            left={<Avatar name={person.name} />}
            title={person.name}
            subtitle={formatPhone(person.phone)}
            right={person.id === member.id && <StatusChip tone="neutral" label="You" />}
            onPress={() => navigate("StaffMember", { staffId: person.id })}
          >
            <Text variant="small" tone="brand">
              {describeDuties(person.duties, person.projectIds)}
            </Text>
          </Row>
        )}
      />
    </Screen>
  );
};
