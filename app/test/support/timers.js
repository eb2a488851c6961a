// An app's timers (toasts, retries, the cache's) end with its process. Jest's workers live on.
const started = [];

for (const name of ["setTimeout", "setInterval"]) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    started.push(start(...args));
    return started.at(-1);
  };
}

/** Ends every timer that this test file started. */
export const endTimers = () => {
  jest.useRealTimers();
  started.splice(0).forEach((timer) => clearTimeout(timer));
};
