import { View } from "react-native";
import { Button } from "./Button";
import { Text } from "./Text";

export const Section = ({ title, caption, action, className = "", children }) => (
  <View className={`gap-3 pt-2 ${className}`}>
    <View className="flex-row items-center justify-between gap-2">
      <View className="flex-1">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="small" tone="muted">
            {caption}
          </Text>
        ) : null}
      </View>
      {action && <Button small variant="ghost" className="-my-2 -mr-4" {...action} />}
    </View>
    {children}
  </View>
);
