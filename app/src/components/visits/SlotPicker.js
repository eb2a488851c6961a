import { useMemo, useState } from "react";
import { View } from "react-native";
import { formatDay, indiaDate } from "#rules/time";
import { mayOverbook, planDays, planOverlaps, planProblem } from "#rules/visits/plan";
import { dayState } from "#rules/visits/slots";
import { useMe, useNow } from "../../hooks";
import { Banner, Button, IndiaTimeNote, Text } from "../ui";
import { AnotherTimeSheet } from "./slots/AnotherTimeSheet";
import { DayStrip } from "./slots/DayStrip";
import { MonthSheet } from "./slots/MonthSheet";
import { SlotGrid } from "./slots/SlotGrid";

const NO_ROOM = { full: "This day is full.", over: "It is too late to book for this day." };

const Label = ({ title, action }) => (
  <View className="-my-2 flex-row items-center justify-between">
    <Text variant="label">{title}</Text>
    <Button small variant="ghost" className="-mr-4" {...action} />
  </View>
);

const NoRoom = ({ day, nextOpen, onChange }) => (
  <Banner
    tone="neutral"
    icon="calendar"
    message={day.closure ?? NO_ROOM[dayState(day)]}
    action={
      nextOpen && {
        title: `Go to ${formatDay(nextOpen.date)}`,
        onPress: () => onChange(nextOpen.date),
      }
    }
  />
);

/**
 * Chooses a slot from a `plan` (see useVisitPlan) that has a project. `value` is an instant or
 * null, and turning to another day clears it. With no value it opens on the date `startOn`, or
 * the first with room.
 */
export const SlotPicker = ({ plan, value, startOn = null, onChange }) => {
  const now = useNow();
  const overbook = mayOverbook(plan, useMe().isStaff);
  const days = useMemo(() => planDays(plan, { now, overbook }), [plan, now, overbook]);
  const [browsed, setBrowsed] = useState(startOn);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const openDays = days.filter((each) => dayState(each) === "open");
  const wanted = value ? indiaDate(value) : browsed;
  const day = days.find(({ date }) => date === wanted) ?? openDays[0] ?? days[0];
  const slots = day.slots.map((slot) => ({
    ...slot,
    overlaps: slot.bookable && planOverlaps(plan, slot.startsAt, now).length > 0,
  }));
  const turnTo = (date) => {
    setBrowsed(date);
    if (value && indiaDate(value) !== date) onChange(null);
  };

  return (
    <View className="gap-3">
      <Label
        title="Day"
        action={{ title: "Month view", icon: "calendar", onPress: () => setSheet("month") }}
      />
      <DayStrip days={days} value={day.date} onChange={turnTo} />
      <View className="mt-2">
        <Label
          title="Time"
          action={{ title: "Another time", icon: "clock", onPress: () => setSheet("time") }}
        />
      </View>
      <IndiaTimeNote />
      {dayState(day) !== "open" && (
        <NoRoom
          day={day}
          nextOpen={openDays.find(({ date }) => date > day.date) ?? openDays.at(-1)}
          onChange={turnTo}
        />
      )}
      <SlotGrid slots={slots} value={value} onChange={onChange} />

      <MonthSheet
        open={sheet === "month"}
        onClose={closeSheet}
        days={days}
        value={day.date}
        onChange={turnTo}
      />
      <AnotherTimeSheet
        open={sheet === "time"}
        onClose={closeSheet}
        date={day.date}
        problemOf={(startsAt) => planProblem(plan, startsAt, { now, overbook })}
        onChange={onChange}
      />
    </View>
  );
};
