import { View } from "react-native";
import { Avatar } from "./Avatar";
import { Button } from "./Button";
import { Text } from "./Text";

export const EmptyState = ({ icon = "inbox", tone = "success", title, message, action }) => (
  <View className="items-center gap-2 px-4 py-12">
    <Avatar icon={icon} tone={tone} size={72} />
    <Text variant="heading" role="heading" aria-level={2} className="mt-3 text-center">
      {title}
    </Text>
    {message ? (
      <Text tone="muted" className="max-w-sm text-center">
        {message}
      </Text>
    ) : null}
    {action && <Button small variant="soft" className="mt-4" {...action} />}
  </View>
);

const describe = (error) => {
  if (error.isOffline) return { icon: "wifi-off", tone: "neutral", title: "No connection" };
  if (error.status === 404) return { icon: "search", tone: "neutral", title: "Not found" };
  return { icon: "alert-circle", tone: "danger", title: "This didn't load" };
};

export const ErrorState = ({ error, onRetry, retrying = false }) => (
  <EmptyState
    {...describe(error)}
    message={error.message}
    action={{ title: "Try again", icon: "refresh-cw", onPress: onRetry, loading: retrying }}
  />
);
