import { SECOND, toInstant } from "#rules/time";

// Smaller corrections are the network's delay, and not worth drawing again for.
const NOTICEABLE = 2 * SECOND;
const listeners = new Set();
let aheadOfPhone = 0;

/** The server's time as an instant. The phone's clock only measures what has passed since. */
export const serverNow = () => toInstant(Date.now() + aheadOfPhone);

export const setAheadOfPhone = (ahead) => {
  const isNoticeable = Math.abs(ahead - aheadOfPhone) > NOTICEABLE;
  aheadOfPhone = ahead;
  if (isNoticeable) listeners.forEach((listener) => listener(ahead));
};

export const noteServerTime = (instant) => setAheadOfPhone(Date.parse(instant) - Date.now());

export const onClockCorrection = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};
