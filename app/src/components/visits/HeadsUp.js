import { View } from "react-native";
import { formatNearDay, formatTime, indiaDate } from "#rules/time";
import { isOpen } from "#rules/visits/actions";
import { describeHeadsUp } from "#rules/visits/pass";
import { StatusChip, Text } from "../ui";

export const showsHeadsUp = (visit, now) => Boolean(visit.headsUp) && isOpen(visit, now);

/** The latest word on whether the buyer is coming. Unless `brief`, also whose it is, and when. */
export const HeadsUp = ({ visit, now, brief = false, className = "" }) => {
  if (!showsHeadsUp(visit, now)) return null;
  const { from, at } = visit.headsUp;
  return (
    <View className={`flex-row flex-wrap items-center gap-x-2 gap-y-1 ${className}`}>
      <StatusChip icon="message-circle" {...describeHeadsUp(visit.headsUp)} />
      {!brief && (
        <Text variant="small" tone="muted" className="shrink">
          From the {from} · {formatNearDay(indiaDate(at), now)}, {formatTime(at)}
        </Text>
      )}
    </View>
  );
};
