import { useNavigation } from "@react-navigation/native";
import { useUnreadCount } from "../../hooks/api/notices";
import { IconButton, badgeText } from "./IconButton";

export const Bell = () => {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon="bell"
      label={unread > 0 ? `Notifications, ${badgeText(unread)} unread` : "Notifications"}
      badge={unread}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
};
