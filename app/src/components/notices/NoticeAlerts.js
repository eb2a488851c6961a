import { useEffect, useEffectEvent } from "react";
import { changesIn } from "../../constants/noticeTargets";
import { useOpenNotice } from "../../hooks/useOpenNotice";
import { reportError } from "../../services/crashReports";
import { pushChannel } from "../../services/pushChannel";
import { refresh } from "../../services/queryCache";
import { toast } from "../../services/toast";

/** Each new notice refreshes what it is about, and shows a toast unless it is muted. */
export const NoticeAlerts = () => {
  const openNotice = useOpenNotice();
  const announce = useEffectEvent((notice) => {
    refresh(["notices", ...changesIn(notice)]);
    if (!notice.read) toast.info(notice.text, { onPress: () => openNotice(notice) });
  });

  useEffect(() => {
    pushChannel.register().catch(reportError);
    return pushChannel.onMessage((notice) => announce(notice));
  }, []);

  return null;
};
