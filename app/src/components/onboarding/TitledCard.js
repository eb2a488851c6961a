import { View } from "react-native";
import { Button, Card, Text } from "../ui";

/** A card of rows under a heading. `action` is a Button's props. */
export const TitledCard = ({ title, action, children }) => (
  <Card padded={false} className="px-4 pb-1 pt-4">
    <View className="flex-row items-center justify-between gap-2">
      <Text variant="strong" role="heading" aria-level={2} className="shrink">
        {title}
      </Text>
      {action && <Button small variant="ghost" className="-my-3 -mr-4" {...action} />}
    </View>
    {children}
  </Card>
);
