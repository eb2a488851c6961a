import { View } from "react-native";
import { formatTime } from "#rules/time";
import { StatusChip, Text } from "../ui";
import { SlotLoad } from "./SlotLoad";

const Now = () => (
  <View>
    <StatusChip label="Now" tone="success" />
  </View>
);

const FreeSlots = ({ slot: { startsAt, until, isNow } }) => (
  <View className="min-h-8 flex-row items-center gap-2.5 pb-3">
    <Text variant="label" tone="muted" className="shrink">
      {formatTime(startsAt)}
      {until ? ` to ${formatTime(until)}` : ""}
    </Text>
    {isNow && <Now />}
    <View className="h-px flex-1 bg-line" />
    <Text variant="caption" tone="muted">
      Free
    </Text>
  </View>
);

/** One row of `arrangeDay`: a slot's time and load, above its visits, or a run of free slots. */
export const SlotHeading = ({ slot }) => {
  if (slot.visits.length === 0) return <FreeSlots slot={slot} />;
  const time = formatTime(slot.startsAt);
  return (
    <View
      role="group"
      aria-label={time}
      className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1 pb-2"
    >
      <Text variant="strong" role="heading" aria-level={2} tone={slot.isNow ? "brand" : "ink"}>
        {time}
      </Text>
      {slot.isNow && <Now />}
      <View className="grow" />
      {slot.offered ? (
        <SlotLoad taken={slot.taken} capacity={slot.capacity} />
      ) : (
        <Text variant="caption" tone="warning">
          Outside hours
        </Text>
      )}
    </View>
  );
};
