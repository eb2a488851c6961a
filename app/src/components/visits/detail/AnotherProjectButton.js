import { useNavigation } from "@react-navigation/native";
import { isOpen } from "#rules/visits/actions";
import { Button } from "../../ui";

export const AnotherProjectButton = ({ visit, now }) => {
  const navigation = useNavigation();
  if (!isOpen(visit, now)) return null;
  return (
    <Button
      variant="secondary"
      icon="plus"
      title="Another project the same day"
      onPress={() => navigation.push("VisitForm", { after: visit.id })}
    />
  );
};
