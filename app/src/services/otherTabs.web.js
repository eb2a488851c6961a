/** A page served over plain HTTP has no locks, so `work` must be safe to repeat. */
export const oneTabAtATime = (name, work) => navigator.locks?.request(name, work) ?? work();

/** `listener(key, text)` gets null for a key that was removed. */
export const onStoredByOtherTab = (keyPrefix, listener) =>
  window.addEventListener("storage", ({ key, newValue }) => {
    if (key?.startsWith(keyPrefix)) listener(key, newValue);
  });
