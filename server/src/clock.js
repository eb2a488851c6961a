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
