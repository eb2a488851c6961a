import { useNavigation } from "@react-navigation/native";
import { HAS_MOVED, routeOf } from "../constants/noticeTargets";
import { toast } from "../services/toast";
import { markRead } from "./api/notices";
import { useMe } from "./useMe";

/** Marks a notice read and opens what it is about. */
export const useOpenNotice = () => {
  const navigation = useNavigation();
  const me = useMe();

  return (notice) => {
    if (!notice.read) markRead(notice);
    if (notice.moved) return toast.info(HAS_MOVED);
    const route = routeOf(notice, me);
    // Someone who is waiting for approval has only their start screen.
    if (route && me.may("work")) navigation.navigate(...route);
    else navigation.navigate(navigation.getState().routeNames[0], undefined, { pop: true });
  };
};
