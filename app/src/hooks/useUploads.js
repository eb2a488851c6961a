import { NavigationRouteContext } from "@react-navigation/native";
import { useContext, useSyncExternalStore } from "react";
import { currentUploads, isSending, subscribeToUploads } from "../services/files/uploads";

// An upload belongs to one opening of a screen: another invoice's form must not receive it.
const useScreenPrefix = () => `${useContext(NavigationRouteContext)?.key}/`;

export const useUploadKey = (name) => useScreenPrefix() + name;

/** The unfinished upload of this screen's AttachField: `{file, progress, problem?}`, or undefined. */
export const useUpload = (name) => {
  const key = useUploadKey(name);
  return useSyncExternalStore(subscribeToUploads, () => currentUploads()[key]);
};

/** Whether this screen's AttachField of that name, or with no name any of them, is uploading. */
export const useUploading = (name) => {
  const prefix = useScreenPrefix();
  const isWatched = (key) => (name ? key === prefix + name : key.startsWith(prefix));
  return useSyncExternalStore(subscribeToUploads, () =>
    Object.entries(currentUploads()).some(([key, upload]) => isWatched(key) && isSending(upload)),
  );
};
