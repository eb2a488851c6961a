import { Pressable } from "react-native";
import { formatDate } from "#rules/time";
import { Text } from "../ui";

/** One date of a MonthGrid. */
export const DateCell = ({ date, today, selected, disabled, ...props }) => {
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
