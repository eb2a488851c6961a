import { StyleSheet, View } from "react-native";
import { PULSE } from "../../constants/theme";

// In a browser, Animated would render each of these again at every frame.
const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ to: { opacity: PULSE.opacity } }],
    animationDuration: `${PULSE.duration}ms`,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
  },
});

export const Pulse = ({ style }) => <View style={[styles.pulse, style]} />;
