import { View } from "react-native";
import { Avatar, Text } from "../ui";

/** Where a firm stands, at the top of a screen that it cannot get past yet. */
export const StatusHero = ({ icon, tone, title, message }) => (
  <View aria-live="polite" className="items-center gap-2 px-2 py-3">
    <Avatar icon={icon} tone={tone} size={72} />
    <Text variant="title" role="heading" aria-level={2} className="mt-2 text-center">
      {title}
    </Text>
    <Text tone="muted" className="max-w-sm text-center">
      {message}
    </Text>
  </View>
);
