import { NavigationRouteContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";
import {
  cancelUpload,
  currentUploads,
  isSending,
  subscribeToUploads,
} from "../services/files/uploads";
import { formKeyOf } from "../utils/formKey";

// By the screen's name and params, so that a form that is opened again finds the upload that it began.
const useScreenPrefix = () => `${formKeyOf(useContext(NavigationRouteContext))}/`;

const keysUnder = (prefix) => Object.keys(currentUploads()).filter((key) => key.startsWith(prefix));

export const useUploadKey = (name) => useScreenPrefix() + name;

/** The unfinished upload of this screen's AttachField: `{file, progress, problem?}`, or undefined. */
export const useUpload = (name) => {
  const key = useUploadKey(name);
  return useSyncExternalStore(subscribeToUploads, () => currentUploads()[key]);
};

/** Whether any of this screen's AttachFields is uploading. */
export const useUploading = () => {
  const prefix = useScreenPrefix();
  return useSyncExternalStore(subscribeToUploads, () =>
    keysUnder(prefix).some((key) => isSending(currentUploads()[key])),
  );
};

/** Gives a function that cancels all of this screen's uploads. */
export const useCancelUploads = () => {
  const prefix = useScreenPrefix();
  return useCallback(() => keysUnder(prefix).forEach(cancelUpload), [prefix]);
};
