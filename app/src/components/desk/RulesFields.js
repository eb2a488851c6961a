import { useState } from "react";
import { View } from "react-native";
import { WEEKDAYS, formatClock, formatDay, indiaDate, shiftDate } from "#rules/time";
import { MOST_CLOSED_DATES, MOST_PARTIES_IN_SLOT } from "#rules/visits/schemas";
import { SLOT_CLOCKS } from "#rules/visits/slots";
import { Sheet } from "../../modals";
import { PickerField } from "../PickerField";
import { Button, Chip, FieldFrame, IconButton, Row, Stepper, Text } from "../ui";
import { MonthGrid } from "../visits/slots/MonthGrid";
import { DateCell } from "./DateCell";
import { useDesk } from "./deskContext";

const CLOCKS = SLOT_CLOCKS.map((clock) => ({ value: clock, label: formatClock(clock) }));

const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

const WeeklyOff = ({ value, onChange }) => (
  <FieldFrame
    label="Weekly days off"
    hint={value.length === WEEKDAYS.length ? "With every day off, nobody can book." : undefined}
  >
    <View role="group" aria-label="Weekly days off" className="flex-row flex-wrap gap-x-2">
      {WEEKDAYS.map((day) => (
        <Chip
          key={day}
          role="checkbox"
          label={day[0].toUpperCase() + day.slice(1, 3)}
          selected={value.includes(day)}
          onPress={() => onChange(WEEKDAYS.filter((each) => toggled(value, day).includes(each)))}
        />
      ))}
    </View>
  </FieldFrame>
);

const ClosedDates = ({ value, error, onChange }) => {
  const today = indiaDate(useDesk().now);
  const [open, setOpen] = useState(false);
  const last = shiftDate(today, MOST_CLOSED_DATES - 1);
  // Dates that have passed close nothing, so they go with the next change.
  const coming = value.filter((date) => date >= today).sort();
  const toggle = (date) => onChange(toggled(coming, date).sort());

  return (
    <FieldFrame label="Closed dates" error={error}>
      <View>
        {coming.length === 0 && <Text tone="muted">None coming up.</Text>}
        {coming.map((date) => (
          <Row
            key={date}
            title={`${formatDay(date)} ${date.slice(0, 4)}`}
            right={
              <View className="-my-2">
                <IconButton
                  plain
                  icon="x"
                  tone="neutral"
                  label={`Reopen ${formatDay(date)}`}
                  onPress={() => toggle(date)}
                />
              </View>
            }
          />
        ))}
      </View>
      <Button
        small
        variant="soft"
        icon="calendar"
        title="Close dates"
        className="mt-1 self-start"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Closed dates"
        subtitle="Choose each date on which the site is shut."
      >
        <MonthGrid
          first={today}
          last={last}
          renderDay={(date) => (
            <DateCell
              role="checkbox"
              {...{ date, today }}
              selected={coming.includes(date)}
              disabled={date < today || date > last}
              onPress={() => toggle(date)}
            />
          )}
        />
        <Button title="Done" onPress={() => setOpen(false)} />
      </Sheet>
    </FieldFrame>
  );
};

/** `onChange` gets the one rule that changed, as `{slotCapacity: 6}`. */
export const RulesFields = ({ rules, errors, onChange }) => {
  const bind = (name) => ({
    value: rules[name],
    error: errors[name],
    onChange: (value) => onChange({ [name]: value }),
  });
  const clock = (name, label) => (
    <View className="flex-1">
      <PickerField label={label} options={CLOCKS} searchable={false} {...bind(name)} />
    </View>
  );

  return (
    <>
      <View className="flex-row gap-3">
        {clock("firstSlot", "First slot")}
        {clock("lastSlot", "Last slot")}
      </View>
      <Stepper
        label="Parties per slot"
        hint="Agents cannot book a full slot."
        min={1}
        max={MOST_PARTIES_IN_SLOT}
        {...bind("slotCapacity")}
      />
      <WeeklyOff {...bind("weeklyOff")} />
      <ClosedDates {...bind("closedDates")} />
    </>
  );
};
