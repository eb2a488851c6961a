import { Pressable, View } from "react-native";
import { colors } from "../../constants/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export const Row = ({
  title,
  subtitle,
  icon,
  left,
  right,
  tone,
  onPress,
  label,
  chevron = Boolean(onPress),
  divider = true,
  children,
  ...props
}) => {
  const box = `min-h-14 flex-row items-center gap-3.5 py-3 ${divider ? "border-b border-line" : ""}`;
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone} /> : left}
      <View className="flex-1 gap-0.5">
        <Text variant="row" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {right ? <View>{right}</View> : null}
      {chevron && <Icon name="chevron-right" size={18} color={colors.faint} />}
    </>
  );
  if (!onPress) return <View className={box}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${box} active:opacity-60`}
      {...props}
    >
      {content}
    </Pressable>
  );
};
