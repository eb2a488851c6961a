import { NavigationRouteContext } from "@react-navigation/native";
import { useCallback, useContext, useEffect, useSyncExternalStore } from "react";
import {
  cancelUpload,
  currentUploads,
  isSending,
  keepUploads,
  stopReceiving,
  subscribeToUploads,
} from "../services/files/uploads";
import { formKeyOf } from "../utils/formKey";

// By the screen's name and params, so that a form that is opened again finds the upload that it began.
export const useScreenPrefix = () => `${formKeyOf(useContext(NavigationRouteContext))}/`;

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

/** Notes this screen's unfinished uploads in its draft, so that a restart does not hide them. */
export const useKeptUploads = (draft) => {
  const prefix = useScreenPrefix();
  useEffect(() => {
    const note = (name, file) => draft.save({ unsent: { [name]: file } });
    keepUploads(prefix, draft.read()?.unsent ?? {}, note);
  }, [prefix, draft]);
};

/** For a form that takes results only while it is mounted. They wait for it in between. */
export const useWaitingResults = () => {
  const prefix = useScreenPrefix();
  useEffect(() => () => keysUnder(prefix).forEach(stopReceiving), [prefix]);
};
