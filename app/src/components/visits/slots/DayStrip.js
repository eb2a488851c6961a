import { useEffect, useRef } from "react";
import { Pressable, ScrollView, View, useWindowDimensions } from "react-native";
import { formatDate } from "#rules/time";
import { GUTTER } from "../../../constants/theme";
import { Text } from "../../ui";
import { choiceLook, noteOnDay } from "./looks";

const DAYS_SHOWN = 14;
const DAY_WIDTH = 58;
const GAP = 8;

const Day = ({ day, isToday, selected, width, onPress }) => {
  const note = noteOnDay(day);
  const look = choiceLook({ selected, available: !note });
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={`items-center rounded-2xl border py-2 active:opacity-70 ${look.box}`}
      style={{ width }}
    >
      <Text variant="caption" tone={look.minor}>
        {isToday ? "Today" : formatDate(day.date, "EEE")}
      </Text>
      <Text variant="heading" tone={look.main}>
        {formatDate(day.date, "d")}
      </Text>
      <Text variant="caption" tone={look.minor}>
        {note ?? formatDate(day.date, "MMM")}
      </Text>
    </Pressable>
  );
};

/** The next two weeks, and on to a later day once one is chosen. `days` start today. */
export const DayStrip = ({ days, value, onChange }) => {
  const strip = useRef(null);
  const width = DAY_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const chosen = days.findIndex((day) => day.date === value);
  const x = Math.max(0, chosen - 2) * (width + GAP);
  const showChosen = () => {
    strip.current?.scrollTo({ x });
  };
  useEffect(showChosen, [x]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showChosen}
      style={{ marginHorizontal: -GUTTER, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
    >
      <View role="radiogroup" aria-label="Day" className="flex-row" style={{ gap: GAP }}>
        {days
          .slice(0, DAYS_SHOWN * (Math.floor((chosen + 3) / DAYS_SHOWN) + 1))
          .map((day, index) => (
            <Day
              key={day.date}
              {...{ day, width }}
              isToday={index === 0}
              selected={index === chosen}
              onPress={() => onChange(day.date)}
            />
          ))}
      </View>
    </ScrollView>
  );
};
