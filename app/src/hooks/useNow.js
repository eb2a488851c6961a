import { useContext, useEffect, useState } from "react";
import { SECOND } from "#rules/time";
import { FocusContext } from "../contexts/screen";
import { onClockCorrection, serverNow } from "../services/serverClock";

/** The server's time as an instant, renewed every `step` milliseconds. */
export const useNow = (step = 15 * SECOND) => {
  const focused = useContext(FocusContext);
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    if (!focused) return;
    const tick = () => setNow(serverNow());
    tick();
    const timer = setInterval(tick, step);
    const stopListening = onClockCorrection(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [focused, step]);

  return now;
};
