import { SaveFinder } from "../../components/saves/SaveFinder";
import { AT_WORK, EVERYONE } from "../../constants/standings";
import HomeScreen from "../../screens/home/HomeScreen";
import { NoticeAlerts } from "../../components/notices/NoticeAlerts";
import NotificationsScreen from "../../screens/notices/NotificationsScreen";
import NoticeSettingsScreen from "../../screens/profile/NoticeSettingsScreen";
import ProfileScreen from "../../screens/profile/ProfileScreen";

export default {
  tabs: [
    { name: "Home", component: HomeScreen },
    { name: "Profile", component: ProfileScreen },
  ],
  screens: [
    {
      name: "Notifications",
      path: "notifications",
      component: NotificationsScreen,
      standings: EVERYONE,
    },
    {
      name: "NoticeSettings",
      path: "profile/notifications",
      component: NoticeSettingsScreen,
      standings: AT_WORK,
    },
  ],
  workers: [
    { key: "notice-alerts", component: NoticeAlerts, standings: EVERYONE },
    { key: "save-finder", component: SaveFinder, standings: EVERYONE },
  ],
};
