import { View } from "react-native";
import { Card, Text } from "../ui";

/** One bar for each of `steps`, `{label, count, note}`, all to one scale. */
export const FunnelChart = ({ steps }) => {
  const largest = Math.max(1, ...steps.map(({ count }) => count));
  return (
    <Card className="gap-4">
      {steps.map(({ label, count, note }) => (
        <View key={label} className="gap-1.5">
          <View className="flex-row items-baseline justify-between">
            <Text variant="row">{label}</Text>
            <Text variant="heading">{count}</Text>
          </View>
          <View aria-hidden className="h-3 overflow-hidden rounded-full bg-fill">
            <View
              className="h-full rounded-full bg-brand-bright"
              style={{ width: `${(count / largest) * 100}%` }}
            />
          </View>
          <Text variant="small" tone="muted">
            {note}
          </Text>
        </View>
      ))}
    </Card>
  );
};
