import { useEffect } from "react";
import { View } from "react-native";
import { formatCountdown } from "#rules/blocks";
import { SECOND, formatMoment } from "#rules/time";
import { useNow } from "../../hooks";
import { refresh } from "../../services/queryCache";
import { Icon, Lines, Text } from "../ui";

/** The time that a block has left, by the server's clock. */
export const Countdown = ({ expiresAt, brief = false }) => {
  const now = useNow(SECOND);
  const isOver = now >= expiresAt;

  useEffect(() => {
    if (isOver) refresh(["blocks"]);
  }, [isOver]);

  const left = isOver ? "Expired" : `${formatCountdown(expiresAt, now)} left`;
  if (brief) return <Lines title={left} note={formatMoment(expiresAt)} />;
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-warning-tint px-4 py-3">
      <Icon name="clock" tone="warning" />
      <View className="flex-1">
        <Text
          variant="heading"
          tone="warning"
          role="timer"
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {left}
        </Text>
        <Text variant="small">
          {isOver ? "Ended" : "Ends"} {formatMoment(expiresAt)}
        </Text>
      </View>
    </View>
  );
};
