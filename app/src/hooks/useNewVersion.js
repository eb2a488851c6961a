import { reloadAppAsync } from "expo";
import { useEffect, useSyncExternalStore } from "react";
import { persistor } from "../redux/store";
import { currentUploads, isSending, subscribeToUploads } from "../services/files/uploads";
import { hasNewVersion } from "../services/webApp";
import { createSignal } from "../utils/createSignal";

const holds = createSignal(0);

/** Keeps a reload from being offered, for as long as it would lose something. */
export const useHoldReload = (when) =>
  useEffect(() => {
    if (!when) return;
    holds.set(holds.get() + 1);
    return () => holds.set(holds.get() - 1);
  }, [when]);

const isUploading = () => Object.values(currentUploads()).some(isSending);

export const useIsReloadHeld = () => {
  const isHeld = useSyncExternalStore(holds.subscribe, () => holds.get() > 0);
  return useSyncExternalStore(subscribeToUploads, isUploading) || isHeld;
};

export const useHasNewVersion = () =>
  useSyncExternalStore(hasNewVersion.subscribe, hasNewVersion.get);

export const reload = async () => {
  await persistor.flush();
  await reloadAppAsync();
};
