import { useState } from "react";
import { View } from "react-native";
import { WEEKDAYS, formatDay, indiaDate, shiftDate } from "#rules/time";
import { MAX_CLOSED_DATES } from "#rules/visits/schemas";
import { Sheet } from "../../modals";
import { Button, Chip, Field, FieldFrame, IconButton, Row, Switch, Text } from "../ui";
import { DateGrid } from "./DateGrid";
import { useDesk } from "./deskContext";
import { HoursFields, bindRule } from "./HoursFields";
import { SpecialDates } from "./SpecialDates";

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
  const last = shiftDate(today, MAX_CLOSED_DATES - 1);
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
        <DateGrid
          role="checkbox"
          first={today}
          {...{ last, today }}
          chosen={coming}
          onPick={toggle}
        />
        <Button title="Done" onPress={() => setOpen(false)} />
      </Sheet>
    </FieldFrame>
  );
};

const ClaimDays = ({ value, error, onChange }) => (
  <Field
    label="Days that a first arrival holds"
    hint="In that time, another firm's booking of the buyer needs a reason."
    kind="digits"
    value={String(value)}
    error={error}
    onChangeText={(text) => onChange(/^[1-9]\d*$/.test(text) ? Number(text) : text)}
  />
);

/** The controls of a `draft` from useRulesDraft. */
export const RulesFields = ({ draft: { rules, errors, change, changeDate } }) => {
  const bound = { rules, errors, onChange: change };
  return (
    <>
      <HoursFields {...bound} />
      <WeeklyOff {...bindRule(bound, "weeklyOff")} />
      <ClosedDates {...bindRule(bound, "closedDates")} />
      <SpecialDates rules={rules} error={errors.specialDates} onChange={changeDate} />
      <Switch
        label="Confirm automatically"
        hint="New requests and reschedules that fit these rules need no answer, even if flagged."
        value={rules.autoConfirm}
        onChange={(autoConfirm) => change({ autoConfirm })}
      />
      <ClaimDays {...bindRule(bound, "claimDays")} />
    </>
  );
};
