import { useState } from "react";
import { View } from "react-native";
import { formatFullDay, indiaDate, shiftDate } from "#rules/time";
import { lastBookableDate } from "#rules/visits/slots";
import { Sheet } from "../../modals";
import { Button, IconButton } from "../ui";
import { DateGrid } from "./DateGrid";
import { useDesk } from "./deskContext";

const DAYS_BACK = 366;

/** Steps through the days, or opens the month. It gives null for today, to follow the clock. */
export const DayChooser = ({ date, onChange }) => {
  const { now } = useDesk();
  const [open, setOpen] = useState(false);
  const today = indiaDate(now);
  const [first, last] = [shiftDate(today, -DAYS_BACK), lastBookableDate(now)];
  const title = formatFullDay(date, now);
  const turnTo = (other) => {
    onChange(other === today ? null : other);
    setOpen(false);
  };

  return (
    <View className="flex-row items-center rounded-full bg-fill">
      <IconButton
        plain
        icon="chevron-left"
        label="Day before"
        disabled={date <= first}
        onPress={() => turnTo(shiftDate(date, -1))}
      />
      <Button
        small
        variant="ghost"
        className="flex-1"
        title={title}
        label={`Day: ${title}`}
        onPress={() => setOpen(true)}
      />
      <IconButton
        plain
        icon="chevron-right"
        label="Day after"
        disabled={date >= last}
        onPress={() => turnTo(shiftDate(date, 1))}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Choose a day">
        <DateGrid {...{ first, last, today }} initialDate={date} chosen={[date]} onPick={turnTo} />
        <Button title="Go to today" variant="soft" onPress={() => turnTo(today)} />
      </Sheet>
    </View>
  );
};
