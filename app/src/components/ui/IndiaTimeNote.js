import { View } from "react-native";
import { INDIA_OFFSET_MINUTES } from "#rules/time";
import { Icon } from "./Icon";
import { Text } from "./Text";

const phoneIsInIndia = () => new Date().getTimezoneOffset() === -INDIA_OFFSET_MINUTES;

/** Shows only on a phone that is set to another zone. */
export const IndiaTimeNote = () =>
  phoneIsInIndia() ? null : (
    <View className="flex-row items-center gap-1.5">
      <Icon name="globe" size={14} tone="neutral" />
      <Text variant="small" tone="muted" className="flex-1">
        Times are in India time (IST).
      </Text>
    </View>
  );
