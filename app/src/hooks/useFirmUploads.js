import { useEffect, useSyncExternalStore } from "react";
import {
  currentUploads,
  isSending,
  receiveForAbsentField,
  retryUpload,
  subscribeToUploads,
} from "../services/files/uploads";
import { useKeptUploads, useScreenPrefix } from "./useUploads";

/** The firm form's unfinished uploads by field, whichever step it is on. */
export const useFirmUploads = (draft, onUploaded) => {
  const prefix = useScreenPrefix();
  const all = useSyncExternalStore(subscribeToUploads, currentUploads);
  const own = Object.entries(all)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, upload]) => ({
      ...upload,
      key,
      field: key.slice(prefix.length),
      retry: () => retryUpload(key),
    }));

  useKeptUploads(draft);
  useEffect(() => {
    for (const { key, field } of own) receiveForAbsentField(key, (file) => onUploaded(field, file));
  });

  return {
    uploads: Object.fromEntries(own.map((upload) => [upload.field, upload])),
    sending: own.find(isSending),
  };
};
