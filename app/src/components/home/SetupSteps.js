import { useNavigation } from "@react-navigation/native";
import { useMe } from "../../hooks";
import { Avatar, Card, Row, Section } from "../ui";

const STEPS = [
  {
    name: "name",
    title: "Add your name and logo",
    hint: "Brokers and buyers see them",
    icon: "image",
    screen: "Developer",
    needs: "administer",
  },
  {
    name: "project",
    title: "Create a project",
    hint: "Then add its units and visiting hours",
    icon: "grid",
    screen: "ProjectForm",
    needs: "publish",
  },
  {
    name: "staff",
    title: "Add your staff",
    hint: "Each sees only what their duties need",
    icon: "users",
    screen: "Staff",
    needs: "administer",
  },
  {
    name: "firms",
    title: "Invite your firms",
    hint: "From a spreadsheet of their phone numbers",
    icon: "briefcase",
    screen: "Invitations",
    needs: "inviteFirms",
  },
];

/** For an admin. `setup` says which steps are done. */
export const SetupSteps = ({ setup }) => {
  const navigation = useNavigation();
  const me = useMe();
  const done = STEPS.filter(({ name }) => setup[name]).length;

  return (
    <Section title="Get ready for your brokers" caption={`${done} of ${STEPS.length} done`}>
      <Card padded={false} className="px-4 py-1">
        {STEPS.map(({ name, title, hint, icon, screen, needs }, index) => {
          const toDo = me.may(needs) ? hint : "For a colleague with that duty";
          return (
            <Row
              key={name}
              title={title}
              subtitle={setup[name] ? "Done" : toDo}
              left={
                <Avatar
                  icon={setup[name] ? "check" : icon}
                  tone={setup[name] ? "success" : "neutral"}
                  size={40}
                />
              }
              divider={index < STEPS.length - 1}
              onPress={me.may(needs) ? () => navigation.navigate(screen) : undefined}
            />
          );
        })}
      </Card>
    </Section>
  );
};
