import { useEffect, useState } from "react";
import { useBulkAction, useDeskAction, useUndoDirect } from "./api/desk";

// A one-tap action moves the next row under the finger, so the second tap of a double tap must miss.
const DOUBLE_TAP = 400;

/** The desk's actions. `sending` has, by visit, the one-tap action that is under way. */
export const useDeskActs = () => {
  const request = useDeskAction();
  const undoDirect = useUndoDirect();
  const many = useBulkAction();
  const [sending, setSending] = useState({});
  const [resting, setResting] = useState(false);

  useEffect(() => {
    if (!resting) return;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [resting]);

  const mark = (visit, action) => setSending((sent) => ({ ...sent, [visit.id]: action }));

  const actAtOnce = async (action, visit) => {
    setResting(true);
    mark(visit, action);
    await (visit.direct ? undoDirect : request).fire({ action, seen: visit });
    mark(visit, null);
  };

  const act = (action, visit, details) => request.run({ action, seen: visit, ...details });

  return { act, actAtOnce, many, sending, resting };
};
