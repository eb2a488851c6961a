import { View } from "react-native";
import { tones } from "../../constants/theme";
import { Icon, Text } from "../ui";

/** What the desk should know before it acts: `{code, tone, message}` each. */
export const VisitFlags = ({ flags = [] }) =>
  flags.map(({ code, tone, message }) => (
    <View
      key={code}
      className="max-w-full flex-row gap-2 self-start rounded-lg px-2.5 py-1.5"
      style={{ backgroundColor: tones[tone].tint }}
    >
      <View className="pt-0.5">
        <Icon name="flag" size={14} tone={tone} />
      </View>
      <Text variant="small" tone={tone} className="shrink">
        {message}
      </Text>
    </View>
  ));
