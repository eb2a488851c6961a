import { Pressable, View } from "react-native";
import { formatTime } from "#rules/time";
import { SLOT_MESSAGES, partOfDay } from "#rules/visits/slots";
import { colors } from "../../../constants/theme";
import { Icon, Text } from "../../ui";
import { choiceLook } from "./looks";

const REASONS = {
  too_far: "Too far ahead",
  full: "Full",
  lead_busy: "Other visit",
  current: "Current",
};

// Only staff can choose a slot with no place left.
const noteOn = ({ reason, placesLeft }) =>
  REASONS[reason] ?? (placesLeft === 0 ? "Full" : `${placesLeft} left`);

const OverlapMark = ({ selected }) => (
  <Icon name="calendar" size={12} color={selected ? colors.white : colors.info.DEFAULT} />
);

const Slot = ({ slot, chosen, onPress }) => {
  const available = slot.bookable || slot.reason === "current";
  const selected = chosen && available;
  const look = choiceLook({ selected, available });
  const scarce = slot.bookable && slot.placesLeft <= 1 && !selected;
  return (
    <View className="w-1/3 p-1">
      <Pressable
        role="radio"
        aria-checked={selected}
        aria-label={`${formatTime(slot.startsAt)}, ${noteOn(slot)}${slot.overlaps ? ", overlaps another visit" : ""}`}
        disabled={!available}
        onPress={onPress}
        className={`min-h-[52px] grow items-center justify-center rounded-xl border px-1 py-1.5 active:opacity-70 ${look.box}`}
      >
        <Text variant="label" tone={look.main} className="text-center">
          {formatTime(slot.startsAt)}
        </Text>
        <View className="flex-row items-center gap-1">
          {slot.overlaps && <OverlapMark selected={selected} />}
          <Text
            variant="caption"
            tone={scarce ? "warning" : look.minor}
            className="shrink text-center"
          >
            {noteOn(slot)}
          </Text>
        </View>
      </Pressable>
    </View>
  );
};

/** A day's slots that are far enough ahead, by morning, afternoon and evening. */
export const SlotGrid = ({ slots, value, onChange }) => {
  const ahead = slots.filter((slot) => slot.reason !== "past" && slot.reason !== "too_soon");
  const parts = [...new Set(ahead.map((slot) => partOfDay(slot.startsAt)))];
  const groups = parts.map((part) => (
    <View key={part} className="gap-1">
      <Text variant="small" tone="muted">
        {part}
      </Text>
      <View role="radiogroup" aria-label={part} className="-mx-1 flex-row flex-wrap">
        {ahead
          .filter((slot) => partOfDay(slot.startsAt) === part)
          .map((slot) => (
            <Slot
              key={slot.startsAt}
              slot={slot}
              chosen={slot.startsAt === value}
              onPress={() => onChange(slot.startsAt)}
            />
          ))}
      </View>
    </View>
  ));
  return (
    <>
      {groups}
      {ahead.some((slot) => slot.overlaps) && (
        <View className="flex-row items-center gap-1.5">
          <OverlapMark />
          <Text variant="small" tone="muted" className="flex-1">
            Overlaps another visit
          </Text>
        </View>
      )}
      {slots.some((slot) => slot.reason === "too_soon") && (
        <Text variant="small" tone="muted">
          {SLOT_MESSAGES.too_soon}
        </Text>
      )}
    </>
  );
};
