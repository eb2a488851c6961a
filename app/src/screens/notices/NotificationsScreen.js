import { View } from "react-native";
import { formatNearDay, formatTime, indiaDate } from "#rules/time";
import { Avatar, IconButton, IndiaTimeNote, PagedList, Row, Screen } from "../../components/ui";
import { HAS_MOVED, iconOf } from "../../constants/noticeTargets";
import { useNow } from "../../hooks";
import { useMarkAllRead, useNotices } from "../../hooks/api/notices";
import { useOpenNotice } from "../../hooks/useOpenNotice";

const EMPTY = {
  icon: "bell",
  title: "No notifications yet",
  message: "Offers, approvals and changes to your visits will appear here.",
};

const NoticeRow = ({ notice, onPress }) => {
  const time = `${formatTime(notice.createdAt)}${notice.moved ? ` · ${HAS_MOVED}` : ""}`;
  return (
    <Row
      title={notice.text}
      subtitle={time}
      label={`${notice.read ? "" : "Unread. "}${notice.text} ${time}`}
      tone={notice.read ? "muted" : undefined}
      left={<Avatar icon={iconOf(notice)} tone={notice.read ? "neutral" : "success"} />}
      right={!notice.read && <View className="h-2.5 w-2.5 rounded-full bg-brand-bright" />}
      chevron={false}
      onPress={onPress}
    />
  );
};

export const NotificationsScreen = () => {
  const notices = useNotices();
  const markAllRead = useMarkAllRead();
  const openNotice = useOpenNotice();
  const now = useNow();

  return (
    <Screen
      title="Notifications"
      scroll={false}
      right={
        notices.firstPage?.unreadCount > 0 && (
          <IconButton icon="check" label="Mark all read" onPress={markAllRead.fire} />
        )
      }
    >
      <PagedList
        query={notices}
        empty={EMPTY}
        ListHeaderComponent={IndiaTimeNote}
        headingOf={({ createdAt }) => formatNearDay(indiaDate(createdAt), now)}
        renderItem={(notice) => <NoticeRow notice={notice} onPress={() => openNotice(notice)} />}
      />
    </Screen>
  );
};
