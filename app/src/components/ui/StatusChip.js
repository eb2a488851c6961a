import { View } from "react-native";
import { tones } from "../../constants/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export const StatusChip = ({ label, tone = "neutral", icon }) => (
  <View
    className="max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1"
    style={{ backgroundColor: tones[tone].tint }}
  >
    {icon ? <Icon name={icon} size={12} tone={tone} /> : null}
    <Text variant="caption" tone={tone} className="shrink">
      {label}
    </Text>
  </View>
);
