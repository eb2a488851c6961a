import { useNavigation } from "@react-navigation/native";
import { routeOf } from "../constants/noticeTargets";
import { AT_WORK } from "../constants/standings";
import { reportError } from "../services/crashReports";
import { useAction } from "./useAction";
import { useMe } from "./useMe";
import { usePagedResource } from "./useResource";

export const useNotices = () => usePagedResource("/notices");
export const useMarkAllRead = () => useAction("/notices/read-all");

/** Marks a notice read and opens what it is about. */
export const useOpenNotice = () => {
  const navigation = useNavigation();
  const me = useMe();
  const markRead = useAction((notice) => `/notices/${notice.id}/read`, { body: {} });

  return (notice) => {
    // Offline, the target still opens and the notice stays unread.
    if (!notice.read) markRead.run(notice).catch((error) => error.isOffline || reportError(error));
    const route = routeOf(notice, me);
    // Someone who is waiting for approval has only their start screen.
    if (route && AT_WORK.includes(me.standing)) navigation.navigate(...route);
    else navigation.navigate(navigation.getState().routeNames[0], undefined, { pop: true });
  };
};
