import { View } from "react-native";
import { formatTime } from "#rules/time";
import { Card, StatusChip, Text } from "../ui";
import { DeskVisits } from "./DeskVisit";
import { SlotLoad } from "./SlotLoad";

const Now = () => <StatusChip label="Now" tone="success" />;

const FreeSlots = ({ slot: { startsAt, until, isNow } }) => (
  <View className="min-h-8 flex-row items-center gap-2.5">
    <Text variant="label" tone="muted" className="shrink">
      {formatTime(startsAt)}
      {until ? ` to ${formatTime(until)}` : ""}
    </Text>
    {isNow && (
      <View>
        <Now />
      </View>
    )}
    <View className="h-px flex-1 bg-line" />
    <Text variant="caption" tone="muted">
      Free
    </Text>
  </View>
);

/** One row of `arrangeDay`: a slot with its load and its visits, or a run of free slots. */
export const SlotRow = ({ slot, wide }) => {
  if (slot.visits.length === 0) return <FreeSlots slot={slot} />;
  const time = formatTime(slot.startsAt);

  return (
    <View role="group" aria-label={time} className={wide ? "flex-row gap-2" : "gap-2"}>
      <View
        className={wide ? "w-28 gap-1 pt-3" : "flex-row flex-wrap items-center gap-x-2.5 gap-y-1"}
      >
        <Text variant="strong" role="heading" aria-level={2} tone={slot.isNow ? "brand" : "ink"}>
          {time}
        </Text>
        <View className={wide ? "" : "grow"}>{slot.isNow && <Now />}</View>
        {slot.offered ? (
          <SlotLoad taken={slot.taken} capacity={slot.capacity} stacked={wide} />
        ) : (
          <Text variant="caption" tone="warning">
            Outside hours
          </Text>
        )}
      </View>
      <Card padded={false} className={wide ? "flex-1 px-4 py-1" : "px-4"}>
        <DeskVisits visits={slot.visits} wide={wide} />
      </Card>
    </View>
  );
};
