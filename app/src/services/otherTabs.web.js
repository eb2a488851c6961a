/** A page served over plain HTTP has no locks, so `work` must be safe to repeat. */
export const oneTabAtATime = (name, work) => navigator.locks?.request(name, work) ?? work();

export const onStoredByOtherTab = (keyPrefix, listener) =>
  window.addEventListener("storage", ({ key }) => {
    if (key?.startsWith(keyPrefix)) listener();
  });
