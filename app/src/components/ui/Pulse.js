import { useEffect, useState } from "react";
import { Animated } from "react-native";
import { PULSE } from "../../constants/theme";

/** A view that fades out and in, away from the JavaScript thread. */
export const Pulse = ({ style }) => {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE.duration, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(PULSE.opacity), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]} />;
};
