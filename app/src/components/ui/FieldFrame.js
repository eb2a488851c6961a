import { View } from "react-native";
import { colors } from "../../constants/theme";
import { Text } from "./Text";

export const OUTLINED = "min-h-[52px] flex-row items-center gap-2 rounded-xl border px-4";

export const outlineStyle = ({ error, focused, disabled }) => {
  const usual = focused ? colors.brand.bright : colors.outline;
  const borderColor = error ? colors.danger.DEFAULT : usual;
  return {
    borderColor,
    backgroundColor: disabled ? colors.fill : colors.white,
    boxShadow: `0px 0px 0px ${focused ? 1 : 0}px ${borderColor}`,
  };
};

/** A label above any control, and its error or hint below. */
export const FieldFrame = ({ label, optional, hint, error, className = "", ref, children }) => (
  <View ref={ref} collapsable={false} className={`gap-1.5 ${className}`}>
    {label ? (
      <Text variant="label">
        {label}
        {optional && (
          <Text variant="small" tone="muted">
            {" (optional)"}
          </Text>
        )}
      </Text>
    ) : null}
    {children}
    {error ? (
      <Text variant="small" tone="danger" role="alert">
        {error}
      </Text>
    ) : null}
    {hint && !error ? (
      <Text variant="small" tone="muted">
        {hint}
      </Text>
    ) : null}
  </View>
);
