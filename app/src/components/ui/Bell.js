import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { latestNotices } from "../../services/pushChannel";
import { IconButton, badgeText } from "./IconButton";

export const Bell = () => {
  const navigation = useNavigation();
  // The push channel keeps this query fresh.
  const unread = useQuery({ ...latestNotices, enabled: false }).data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="bell"
      label={unread > 0 ? `Notifications, ${badgeText(unread)} unread` : "Notifications"}
      badge={unread}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
};
