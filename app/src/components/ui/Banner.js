import { View } from "react-native";
import { tones } from "../../constants/theme";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export const Banner = ({
  tone = "info",
  icon,
  title,
  message,
  action,
  onDismiss,
  role = tone === "danger" ? "alert" : undefined,
  className = "",
  children,
}) => (
  <View
    role={role}
    className={`flex-row gap-3 rounded-2xl p-4 ${className}`}
    style={{ backgroundColor: tones[tone].tint }}
  >
    <Icon name={icon ?? tones[tone].icon} tone={tone} />
    <View className="flex-1 gap-1">
      {title ? (
        <Text variant="strong" tone={tone === "neutral" ? "ink" : tone} className="-mt-0.5">
          {title}
        </Text>
      ) : null}
      {message ? <Text variant="small">{message}</Text> : null}
      {children}
      {action && <Button small variant="secondary" className="mt-2 self-start" {...action} />}
    </View>
    {onDismiss && (
      <View className="-m-3 ml-0">
        <IconButton plain icon="x" tone={tone} label="Dismiss" onPress={onDismiss} />
      </View>
    )}
  </View>
);

/** The failure of a form from useAppForm that belongs to none of its fields. */
export const FormError = ({ form }) =>
  form.failure ? <Banner tone="danger" message={form.failure} /> : null;
