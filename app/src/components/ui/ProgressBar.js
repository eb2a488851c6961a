import { View } from "react-native";

/** `value` runs from 0 to 1. */
export const ProgressBar = ({ value, label }) => {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full bg-brand-bright" style={{ width: `${percent}%` }} />
    </View>
  );
};
