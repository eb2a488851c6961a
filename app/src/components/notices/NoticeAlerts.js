import { useEffect, useEffectEvent } from "react";
import { useOpenNotice } from "../../hooks/useNotices";
import { reportError } from "../../services/crashReports";
import { pushChannel } from "../../services/pushChannel";
import { refreshScreens } from "../../services/queryCache";
import { toast } from "../../services/toast";

/** Each new notice brings the open screen up to date, and shows a toast unless it is muted. */
export const NoticeAlerts = () => {
  const openNotice = useOpenNotice();
  const announce = useEffectEvent((notice) => {
    refreshScreens();
    if (!notice.read) toast.info(notice.text, { onPress: () => openNotice(notice) });
  });

  useEffect(() => {
    pushChannel.register().catch(reportError);
    return pushChannel.onMessage((notice) => announce(notice));
  }, []);

  return null;
};
