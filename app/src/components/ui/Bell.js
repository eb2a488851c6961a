import { useNavigation } from "@react-navigation/native";
import { useResource } from "../../hooks/useResource";
import { IconButton } from "./IconButton";

export const Bell = () => {
  const navigation = useNavigation();
  const unread = useResource("/notices", { limit: 1 }).data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="bell"
      label={unread > 0 ? `Notifications, ${unread} unread` : "Notifications"}
      badge={unread}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
};
