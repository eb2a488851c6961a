import { LinearGradient } from "expo-linear-gradient";
import { Pressable, StyleSheet } from "react-native";
import { brandGradient, colors, shadows } from "../../constants/theme";
import { Icon } from "./Icon";

/** The round "+", for a Screen's `floating`. */
export const AddButton = ({ label, onPress }) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    className="h-14 w-14 items-center justify-center rounded-full bg-brand active:opacity-80"
    style={shadows.raised}
  >
    <LinearGradient {...brandGradient} style={[StyleSheet.absoluteFill, { borderRadius: 28 }]} />
    <Icon name="plus" size={26} color={colors.white} />
  </Pressable>
);
