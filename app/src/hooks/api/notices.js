import { useQuery } from "@tanstack/react-query";
import { api } from "../../services/api";
import { reportError } from "../../services/crashReports";
import { latestNotices } from "../../services/pushChannel";
import { refresh } from "../../services/queryCache";
import { shareSaved } from "../../services/recordSharing";
import { useAction } from "../useAction";
import { useEdit } from "../useEdit";
import { usePagedResource } from "../useResource";

export const useNotices = () => usePagedResource("/notices");

// The push channel keeps this query fresh.
export const useUnreadCount = () =>
  useQuery({ ...latestNotices, enabled: false }).data?.unreadCount ?? 0;

export const useMarkAllRead = () =>
  useAction("/notices/read-all", { changes: ["notices"], what: "Marking all as read" });

/** Nobody waits on this, so it is not a save: offline, the notice just stays unread. */
export const markRead = (notice) =>
  api.post(`/notices/${notice.id}/read`).then(
    ({ data }) => {
      shareSaved(data);
      refresh(["notices"]);
    },
    (error) => error.isOffline || reportError(error),
  );

export const useEditNoticeSettings = () =>
  useEdit("/me", { changes: ["me"], what: "Saving your notification settings" });
