import { OfflineKeeper } from "../../components/OfflineKeeper";
import { SaveFinder } from "../../components/saves/SaveFinder";
import { HomeScreen } from "../../screens/home/HomeScreen";
import { NoticeAlerts } from "../../components/notices/NoticeAlerts";
import { NotificationsScreen } from "../../screens/notices/NotificationsScreen";
import { NoticeSettingsScreen } from "../../screens/profile/NoticeSettingsScreen";
import { ProfileScreen } from "../../screens/profile/ProfileScreen";

export default {
  tabs: [
    { name: "Home", getComponent: () => HomeScreen },
    { name: "Profile", getComponent: () => ProfileScreen },
  ],
  screens: [
    {
      name: "Notifications",
      path: "notifications",
      getComponent: () => NotificationsScreen,
      needs: "useAccount",
    },
    {
      name: "NoticeSettings",
      path: "profile/notifications",
      getComponent: () => NoticeSettingsScreen,
      needs: "work",
    },
  ],
  workers: [
    { key: "notice-alerts", component: NoticeAlerts, needs: "useAccount" },
    { key: "save-finder", component: SaveFinder, needs: "useAccount" },
    { key: "offline-keeper", component: OfflineKeeper, needs: "useAccount" },
  ],
};
