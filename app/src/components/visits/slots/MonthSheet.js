import { Pressable } from "react-native";
import { formatDate } from "#rules/time";
import { BOOKING_HORIZON_DAYS } from "#rules/visits/slots";
import { Sheet } from "../../../modals";
import { Text } from "../../ui";
import { noteOnDay } from "./looks";
import { MonthGrid } from "./MonthGrid";

const lookOf = (selected, available) => {
  if (selected) return ["bg-brand", "white"];
  return available ? ["bg-brand-tint", "brand"] : ["bg-white", "muted"];
};

const MonthDay = ({ date, day, selected, onPress }) => {
  const note = day && noteOnDay(day);
  const available = Boolean(day) && !note;
  const [box, tone] = lookOf(selected, available);
  return (
    <Pressable
      role="button"
      aria-label={[formatDate(date, "EEEE, MMMM d"), note].filter(Boolean).join(", ")}
      disabled={!available}
      onPress={onPress}
      className={`min-h-11 items-center justify-center rounded-xl border-x border-white active:opacity-70 ${box}`}
    >
      <Text variant={available ? "strong" : "body"} tone={tone}>
        {formatDate(date, "d")}
      </Text>
      {note ? (
        <Text tone={tone} maxFontSizeMultiplier={1.1} style={{ fontSize: 11, lineHeight: 13 }}>
          {note}
        </Text>
      ) : null}
    </Pressable>
  );
};

export const MonthSheet = ({ open, onClose, days, value, onChange }) => (
  <Sheet
    open={open}
    onClose={onClose}
    title="Choose a day"
    subtitle={`Up to ${BOOKING_HORIZON_DAYS} days ahead.`}
  >
    <MonthGrid
      first={days[0].date}
      last={days.at(-1).date}
      initialDate={value}
      renderDay={(date) => (
        <MonthDay
          date={date}
          day={days.find((day) => day.date === date)}
          selected={date === value}
          onPress={() => {
            onChange(date);
            onClose();
          }}
        />
      )}
    />
  </Sheet>
);
