import { Screen, Text } from "../../components/ui";
import { useMe } from "../../hooks";

const HomeScreen = () => {
  const { member } = useMe();
  return (
    <Screen title="Home">
      <Text variant="heading">Hello, {member.name}</Text>
    </Screen>
  );
};

export default HomeScreen;
