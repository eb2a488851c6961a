import { View } from "react-native";
import { tones } from "../../constants/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const initialsOf = (name) =>
  name
    .split(/\s+/)
    .map((word) => word.match(/\p{L}/u)?.[0] ?? "")
    .filter(Boolean)
    .slice(0, 2)
    .join("")
    .toUpperCase();

/** A disc with a name's initials or an icon. A child, such as a photo, covers it. */
export const Avatar = ({ name, icon, tone = "success", size = 44, children }) => {
  const initials = icon ? "" : initialsOf(name ?? "");
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: tones[tone].tint }}
    >
      {initials ? (
        <Text
          variant="strong"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={icon ?? "user"} size={Math.round(size * 0.44)} tone={tone} />
      )}
      {children ? <View className="absolute inset-0">{children}</View> : null}
    </View>
  );
};
