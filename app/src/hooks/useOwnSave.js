import { useState } from "react";
import { useSelector, useStore } from "react-redux";
import { selectUnsettledSaves } from "../redux/slices/saves";

/**
 * Whether a save that was sent since this form or sheet opened, or earlier from its `draft`, still
 * has no outcome. Nobody can then say that what was typed is unsaved. `isOutNow()` does not wait
 * for the next render.
 */
export const useOwnSave = (draft) => {
  const store = useStore();
  const [earlier] = useState(() => selectUnsettledSaves(store.getState()).map(({ key }) => key));
  const isOwn = (save) => !earlier.includes(save.key) || (draft && save.draft === draft);
  const isOutIn = (state) => selectUnsettledSaves(state).some(isOwn);
  return { isOut: useSelector(isOutIn), isOutNow: () => isOutIn(store.getState()) };
};
