// The phone's sheet needs a megabyte of script in a browser, and slides on the main thread.
import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { COLUMN_WIDTHS } from "../constants/theme";
import { BACKDROP_OPACITY, Handle, SLIDE_TIME, SPACE_ABOVE, SURFACE, TALL } from "./sheetLook";

const PULL_TO_DISMISS = 80;
const duration = matchMedia("(prefers-reduced-motion: reduce)").matches ? 0 : SLIDE_TIME;
const AWAY = { panel: { transform: "translateY(100%)" }, backdrop: { opacity: 0 } };

const comingFrom = (away) => ({
  animationKeyframes: [{ from: away }],
  animationDuration: `${duration}ms`,
  transitionProperty: Object.keys(away).join(),
  transitionDuration: `${duration}ms`,
});

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", justifyContent: "flex-end", paddingTop: SPACE_ABOVE },
  backdrop: {
    ...StyleSheet.absoluteFillObject,
    ...comingFrom(AWAY.backdrop),
    backgroundColor: "black",
    opacity: BACKDROP_OPACITY,
  },
  panel: {
    ...SURFACE,
    ...comingFrom(AWAY.panel),
    width: "100%",
    maxWidth: COLUMN_WIDTHS.sheet,
    maxHeight: "100%",
  },
  grip: { touchAction: "none", userSelect: "none" },
});

/** `[pulled, props]`: how far down the view with these props is being pulled. */
const usePull = (onRelease) => {
  const start = useRef(0);
  const [pulled, setPulled] = useState(0);
  const distanceOf = ({ nativeEvent }) => Math.max(0, nativeEvent.pageY - start.current);
  const props = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => void (start.current = nativeEvent.pageY),
    onResponderMove: (event) => setPulled(distanceOf(event)),
    onResponderTerminate: () => setPulled(0),
    onResponderRelease: (event) => {
      setPulled(0);
      onRelease(distanceOf(event));
    },
  };
  return [pulled, props];
};

export const SheetPanel = ({ isGoing, dismissible, onDismiss, tall, scrollRef, children }) => {
  const dismiss = () => dismissible && !isGoing && onDismiss();
  const [pulled, grip] = usePull((distance) => distance > PULL_TO_DISMISS && dismiss());
  return (
    <View style={styles.frame}>
      <View style={[styles.backdrop, isGoing && AWAY.backdrop]} onClick={dismiss} />
      <View
        style={[
          styles.panel,
          tall && { height: TALL },
          pulled > 0 && { transform: `translateY(${pulled}px)`, transitionDuration: "0s" },
          isGoing && AWAY.panel,
        ]}
      >
        <View testID="sheet-handle" style={styles.grip} {...grip}>
          <Handle />
        </View>
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      </View>
    </View>
  );
};
