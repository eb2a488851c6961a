import { useContext, useEffect, useMemo, useRef } from "react";
import { FocusContext } from "../contexts/screen";

/**
 * For what happens after a wait. `isInFront()` is false once the caller has gone or another screen
 * covers it. `whenInFront(act)` acts now, or when it is uncovered, and never if it goes.
 */
export const useInFront = () => {
  const focused = useContext(FocusContext);
  const inFront = useRef(false);
  const waiting = useRef([]);

  useEffect(() => {
    inFront.current = focused;
    if (focused) waiting.current.splice(0).forEach((act) => act());
    return () => {
      inFront.current = false;
    };
  }, [focused]);

  return useMemo(
    () => ({
      isInFront: () => inFront.current,
      whenInFront: (act) => (inFront.current ? act() : waiting.current.push(act)),
    }),
    [],
  );
};
