import { Pressable } from "react-native";
import { formatDate } from "#rules/time";
import { Text } from "../ui";
import { MonthGrid } from "../visits/slots/MonthGrid";

const DateCell = ({ date, today, selected, disabled, ...props }) => {
  const unselected = date === today ? ["bg-brand-tint", "brand"] : ["bg-white", "ink"];
  const [box, tone] = selected ? ["bg-brand", "white"] : unselected;
  return (
    <Pressable
      aria-checked={selected}
      aria-label={formatDate(date, "EEEE d MMMM")}
      disabled={disabled}
      className={`min-h-11 items-center justify-center rounded-xl border-x border-white active:opacity-70 ${box}`}
      {...props}
    >
      <Text variant={disabled ? "small" : "row"} tone={disabled ? "muted" : tone}>
        {formatDate(date, "d")}
      </Text>
    </Pressable>
  );
};

/** A month to pick dates in, from `first` to `last`. With `role="checkbox"`, several. */
export const DateGrid = ({ today, chosen, isRuledOut, role = "radio", onPick, ...month }) => (
  <MonthGrid
    {...month}
    renderDay={(date) => (
      <DateCell
        {...{ role, date, today }}
        selected={chosen.includes(date)}
        disabled={date < month.first || date > month.last || isRuledOut?.(date)}
        onPress={() => onPick(date)}
      />
    )}
  />
);
