import { useState } from "react";
import { View } from "react-native";
import { formatClock, formatDay, indiaDate, shiftDate } from "#rules/time";
import { MAX_CLOSED_DATES, visitRulesSchema } from "#rules/visits/schemas";
import { rulesOn } from "#rules/visits/slots";
import { Sheet } from "../../modals";
import { Banner, Button, FieldFrame, Row, Text } from "../ui";
import { DateGrid } from "./DateGrid";
import { useDesk } from "./deskContext";
import { HoursFields } from "./HoursFields";

const CLOSED_ANYWAY = "It is also a closed date, so it stays shut.";

/** `10:00 am to 6:00 pm, 12 per slot` */
export const describeHours = (rules, date) => {
  const { firstSlot, lastSlot, slotCapacity } = rulesOn(rules, date);
  return `${formatClock(firstSlot)} to ${formatClock(lastSlot)}, ${slotCapacity} per slot`;
};

const DateForm = ({ rules, date, onChange }) => {
  const [seen] = useState(() => rules.specialDates.find((special) => special.date === date));
  const [special, setSpecial] = useState(seen ?? { date });
  const withIt = { ...rules, specialDates: [special] };
  const problem = visitRulesSchema
    .safeParse(withIt)
    .error?.issues.find(({ path }) => path[0] === "specialDates");
  return (
    <>
      {rules.closedDates.includes(date) && <Banner tone="warning" message={CLOSED_ANYWAY} />}
      <HoursFields
        rules={rulesOn(withIt, date)}
        errors={{ lastSlot: problem?.message }}
        onChange={(rule) => setSpecial({ ...special, ...rule })}
      />
      <Button title="Done" disabled={Boolean(problem)} onPress={() => onChange(special, seen)} />
      {seen && (
        <Button title="Use the usual rules" variant="danger" onPress={() => onChange(null, seen)} />
      )}
    </>
  );
};

/** Dates with hours or capacity of their own. `onChange(date, special or null, as it was seen)`. */
export const SpecialDates = ({ rules, error, onChange }) => {
  const today = indiaDate(useDesk().now);
  const last = shiftDate(today, MAX_CLOSED_DATES - 1);
  // `{}` while the date is being chosen, and then `{date}`.
  const [editing, setEditing] = useState(null);
  const coming = rules.specialDates
    .map(({ date }) => date)
    .filter((date) => date >= today)
    .sort();

  return (
    <FieldFrame label="Special dates" error={error}>
      <View>
        {coming.length === 0 && (
          <Text tone="muted">
            A date can have its own hours and capacity, or open on a day off.
          </Text>
        )}
        {coming.map((date) => (
          <Row
            key={date}
            title={`${formatDay(date)} ${date.slice(0, 4)}`}
            subtitle={rules.closedDates.includes(date) ? CLOSED_ANYWAY : describeHours(rules, date)}
            onPress={() => setEditing({ date })}
          />
        ))}
      </View>
      <Button
        small
        variant="soft"
        icon="star"
        title="Add a special date"
        className="mt-1 self-start"
        onPress={() => setEditing({})}
      />
      <Sheet
        open={editing !== null}
        onClose={() => setEditing(null)}
        title={editing?.date ? formatDay(editing.date) : "Special date"}
        subtitle={editing?.date ? "The site opens, even on a weekly day off." : "Choose the date."}
      >
        {editing?.date ? (
          <DateForm
            rules={rules}
            date={editing.date}
            onChange={(special, seen) => {
              onChange(editing.date, special, seen);
              setEditing(null);
            }}
          />
        ) : (
          <DateGrid
            first={today}
            {...{ last, today }}
            chosen={coming}
            onPick={(date) => setEditing({ date })}
          />
        )}
      </Sheet>
    </FieldFrame>
  );
};
