import { StyleSheet, View } from "react-native";
import { useTapGuard } from "../../hooks/useTapGuard";

/** Lies over a screen or sheet that a tap has just brought up, and takes a second tap. */
export const TapShield = () =>
  useTapGuard() && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />;
