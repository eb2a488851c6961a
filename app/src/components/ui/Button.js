import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, Pressable, StyleSheet } from "react-native";
import { brandGradient, colors } from "../../constants/theme";
import { followsTap, useTapGuard } from "../../hooks/useTapGuard";
import { Icon } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  primary: { box: "bg-brand", color: colors.white },
  secondary: { box: "border border-outline bg-white", color: colors.ink },
  soft: { box: "bg-brand-tint", color: colors.brand.DEFAULT },
  danger: { box: "bg-danger-tint", color: colors.danger.DEFAULT },
  ghost: { box: "bg-transparent", color: colors.brand.DEFAULT },
  disabled: { box: "bg-fill", color: colors.muted },
};

export const Button = ({
  title,
  onPress,
  variant = "primary",
  small = false,
  icon,
  loading = false,
  disabled = false,
  label = title,
  className = "",
  style,
  ...props
}) => {
  const look = disabled && variant !== "ghost" ? "disabled" : variant;
  const { color } = VARIANTS[disabled ? "disabled" : variant];
  const size = small ? "min-h-11 px-4 py-2" : "min-h-[52px] px-5 py-3.5";
  const isGuarded = useTapGuard(label);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => (isGuarded && followsTap()) || onPress()}
      style={{ ...style, pointerEvents: isGuarded ? "none" : "auto" }}
      className={`flex-row items-center justify-center gap-2 overflow-hidden rounded-xl active:opacity-70 ${size} ${VARIANTS[look].box} ${className}`}
      {...props}
    >
      {look === "primary" && <LinearGradient {...brandGradient} style={StyleSheet.absoluteFill} />}
      {loading && <ActivityIndicator color={color} aria-hidden />}
      {!loading && icon && <Icon name={icon} size={small ? 16 : 18} color={color} />}
      <Text
        className="shrink text-center"
        style={{ color, fontSize: small ? 15 : 17, fontWeight: "600" }}
      >
        {title}
      </Text>
    </Pressable>
  );
};
