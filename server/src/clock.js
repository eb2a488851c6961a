import { MINUTE } from "#rules/time";

/** Less than this is two servers' clocks disagreeing, or one being trimmed. */
export const CLOCK_LEAP = 10 * MINUTE;

const real = () => new Date().toISOString();

/** `now` is the business's time. `real` dates tokens, which outlive a jump of the stand-in's clock. */
export const systemClock = { now: real, real };

export const createStoppableClock = (stoppedAt = null) => ({
  now: () => stoppedAt ?? real(),
  real,
  stopAt: (instant) => {
    stoppedAt = instant;
  },
});
