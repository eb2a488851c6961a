/** A value that can be watched, in the form that `useSyncExternalStore(subscribe, get)` takes. */
export const createSignal = (value) => {
  const listeners = new Set();
  return {
    get: () => value,
    set: (next) => {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
