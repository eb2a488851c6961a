import { useEffect, useState } from "react";
import { noteUse } from "../services/pollPace";

const DOUBLE_TAP = 350;
// A slow phone can take this long to draw what a tap brought up.
const BROUGHT_UP_WITHIN = 1000;

let lastTapAt = -Infinity;

/** A key is never the second tap, and what it brings up has none to fear. */
export const noteKey = () => {
  noteUse();
  lastTapAt = -Infinity;
};

/** Props for the view around a screen or a sheet, which hears of each tap in it and takes none. */
export const NOTING_TAPS = {
  onStartShouldSetResponderCapture: () => {
    noteUse();
    lastTapAt = performance.now();
    return false;
  },
  onKeyDownCapture: noteKey,
};

export const followsTap = () => performance.now() - lastTapAt < BROUGHT_UP_WITHIN;

/**
 * True for a moment after a tap has brought a control up, or has changed its `meaning`. The second
 * tap of a double tap would land on it then, and was not meant for it.
 */
export const useTapGuard = (meaning) => {
  const [guard, setGuard] = useState(() => ({ meaning, isUp: followsTap() }));
  if (guard.meaning !== meaning) setGuard({ meaning, isUp: followsTap() });

  useEffect(() => {
    if (!guard.isUp) return;
    const timer = setTimeout(() => setGuard({ ...guard, isUp: false }), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [guard]);

  return guard.isUp;
};
