import { View } from "react-native";
import { tones } from "../../constants/theme";
import { Text } from "./Text";

/** `items` are `{title, caption?, note?, tone?, extra?}`, in the order shown. */
export const Timeline = ({ items }) => (
  <View role="list">
    {items.map(({ title, caption, note, tone = "success", extra }, index) => {
      const last = index === items.length - 1;
      return (
        <View key={index} role="listitem" className="flex-row gap-3">
          <View className="items-center pt-1">
            <View
              className="h-4 w-4 rounded-full border-4"
              style={{ backgroundColor: tones[tone].color, borderColor: tones[tone].tint }}
            />
            {!last && <View className="mt-1 w-0.5 flex-1 rounded-full bg-line" />}
          </View>
          <View className={`flex-1 gap-0.5 ${last ? "" : "pb-5"}`}>
            <Text variant="row">{title}</Text>
            {note ? <Text variant="small">{note}</Text> : null}
            {caption ? (
              <Text variant="small" tone="muted">
                {caption}
              </Text>
            ) : null}
            {extra}
          </View>
        </View>
      );
    })}
  </View>
);
