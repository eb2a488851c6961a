import { View } from "react-native";
import { colors } from "../../constants/theme";
import { Text } from "../ui";

const describe = (taken, capacity) => {
  const count = `${taken} of ${capacity}`;
  if (taken > capacity) return { words: `${count}, overbooked`, tone: "danger" };
  return { words: `${count} booked`, tone: taken === capacity ? "warning" : "muted" };
};

/** How many parties a slot holds. */
export const SlotLoad = ({ taken, capacity }) => {
  const { words, tone } = describe(taken, capacity);
  const backgroundColor = colors[tone].DEFAULT ?? colors.brand.bright;
  return (
    <View className="flex-row items-center gap-2">
      <View className="h-1.5 w-10 overflow-hidden rounded-full bg-line">
        <View
          className="h-full rounded-full"
          style={{ backgroundColor, width: `${Math.min(taken / capacity, 1) * 100}%` }}
        />
      </View>
      <Text variant="caption" tone={tone}>
        {words}
      </Text>
    </View>
  );
};
