import { useState } from "react";
import { View } from "react-native";
import { WEEKDAYS, formatDate, shiftDate, weekdayOf } from "#rules/time";
import { IconButton, Text } from "../../ui";

const monthOf = (date) => date.slice(0, 7);
const monthBefore = (month) => monthOf(shiftDate(`${month}-01`, -1));
const monthAfter = (month) => monthOf(shiftDate(`${month}-01`, 31));

const weeksOf = (month) => {
  const sunday = shiftDate(`${month}-01`, -WEEKDAYS.indexOf(weekdayOf(`${month}-01`)));
  return Array.from({ length: 6 }, (_, week) =>
    WEEKDAYS.map((_name, weekday) => shiftDate(sunday, week * 7 + weekday)),
  );
};

/** A month that can be turned between the dates `first` and `last`. `renderDay` draws each date. */
export const MonthGrid = ({ first, last, initialDate = first, renderDay }) => {
  const [month, setMonth] = useState(monthOf(initialDate));
  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between">
        <IconButton
          plain
          icon="chevron-left"
          label="Earlier month"
          disabled={month <= monthOf(first)}
          onPress={() => setMonth(monthBefore)}
        />
        <Text variant="strong" aria-live="polite">
          {formatDate(`${month}-01`, "MMMM yyyy")}
        </Text>
        <IconButton
          plain
          icon="chevron-right"
          label="Later month"
          disabled={month >= monthOf(last)}
          onPress={() => setMonth(monthAfter)}
        />
      </View>
      <View className="flex-row" aria-hidden>
        {weeksOf(month)[0].map((date) => (
          <Text key={date} variant="caption" tone="muted" className="flex-1 text-center">
            {formatDate(date, "EEE")}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week) => (
        <View key={week[0]} className="min-h-11 flex-row">
          {week.map((date) => (
            <View key={date} className="flex-1">
              {monthOf(date) === month && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};
