import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { NOTICE_TOPICS } from "#rules/notices";
import { Banner, Screen, Switch, Text } from "../../components/ui";
import { useMe } from "../../hooks";
import { useEditNoticeSettings } from "../../hooks/api/notices";
import { showRefusal } from "../../redux/effects/saves";
import { openSettings } from "../../services/device";
import { pushChannel } from "../../services/pushChannel";
import { messageOf } from "../../services/messageOf";

/** A switch moves at once, and goes back if the change is not saved. */
const useMutedTopics = () => {
  const saved = useMe().member.mutedTopics;
  const [unsaved, setUnsaved] = useState(null);
  const save = useEditNoticeSettings();

  const change = async (mutedTopics) => {
    setUnsaved(mutedTopics);
    await save
      .run({ seen: { mutedTopics: unsaved ?? saved }, values: { mutedTopics } })
      .catch((error) => showRefusal({ title: "Setting not saved", message: messageOf(error) }));
    setUnsaved((latest) => (latest === mutedTopics ? null : latest));
  };
  return [unsaved ?? saved, change];
};

export const NoticeSettingsScreen = () => {
  const [muted, setMuted] = useMutedTopics();
  const permission = useQuery({
    queryKey: ["notice-permission"],
    queryFn: pushChannel.permission,
    meta: { persist: false },
  });

  return (
    <Screen title="Notification settings">
      <Text tone="muted">
        Choose what alerts you. The rest still goes to Notifications, already marked as read.
      </Text>
      <View>
        {Object.entries(NOTICE_TOPICS).map(([topic, label]) => (
          <Switch
            key={topic}
            label={label}
            value={!muted.includes(topic)}
            onChange={(on) =>
              setMuted(on ? muted.filter((one) => one !== topic) : [...muted, topic])
            }
          />
        ))}
      </View>
      {permission.data === "denied" && (
        <Banner
          tone="neutral"
          icon="bell-off"
          message="This phone blocks notifications from the app. You still get them while the app is open."
          action={{ title: "Open Settings", onPress: openSettings }}
        />
      )}
    </Screen>
  );
};
