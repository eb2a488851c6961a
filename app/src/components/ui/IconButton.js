import { Pressable, View } from "react-native";
import { colors, shadows } from "../../constants/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export const badgeText = (count) => (count > 9 ? "9+" : String(count));

export const IconButton = ({ icon, label, onPress, plain = false, tone, badge = 0, disabled }) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className="h-11 w-11 items-center justify-center rounded-full active:opacity-60"
    style={plain ? null : { ...shadows.card, backgroundColor: colors.white }}
  >
    <Icon
      name={icon}
      size={plain ? 22 : 20}
      tone={tone}
      color={disabled ? colors.faint : undefined}
    />
    {badge > 0 && (
      <View className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-danger-bright px-1">
        <Text variant="caption" tone="white" maxFontSizeMultiplier={1.2}>
          {badgeText(badge)}
        </Text>
      </View>
    )}
  </Pressable>
);
