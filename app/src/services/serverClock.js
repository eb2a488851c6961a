import { SECOND, toInstant } from "#rules/time";

// Smaller corrections are the network's delay, and not worth drawing again for.
const NOTICEABLE = 2 * SECOND;
const listeners = new Set();
let aheadOfPhone = 0;

/** The server's time as an instant. The phone's clock only measures what has passed since. */
export const serverNow = () => toInstant(Date.now() + aheadOfPhone);

export const noteServerTime = (instant) => {
  const before = aheadOfPhone;
  aheadOfPhone = Date.parse(instant) - Date.now();
  if (Math.abs(aheadOfPhone - before) > NOTICEABLE) listeners.forEach((listener) => listener());
};

export const onClockCorrection = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};
