import { View } from "react-native";
import { FieldFrame } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** A small whole number, changed with − and +. */
export const Stepper = ({ label, hint, error, value, onChange, min = 0, max = Infinity }) => (
  <FieldFrame error={error}>
    <View role="group" aria-label={label} className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="row">{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="minus"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" aria-live="polite" className="min-w-9 text-center">
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  </FieldFrame>
);
