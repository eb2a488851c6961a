import { Pressable, View } from "react-native";
import { shadows } from "../../constants/theme";

/** With `onPress` the whole card is one button, so it must hold no other. */
export const Card = ({ onPress, label, padded = true, className = "", style, ...props }) => {
  const box = `rounded-[20px] bg-white ${padded ? "p-4" : ""} ${className}`;
  if (!onPress) return <View className={box} style={[shadows.card, style]} {...props} />;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${box} active:opacity-70`}
      style={[shadows.card, style]}
      {...props}
    />
  );
};
