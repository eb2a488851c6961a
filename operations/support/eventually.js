import { setTimeout as pause } from "node:timers/promises";

/** Tries until the check stops throwing, and gives its result. The test's timeout bounds it. */
export const eventually = async ({ signal }, check) => {
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (signal.aborted) throw error;
    }
    await pause(100);
  }
};
