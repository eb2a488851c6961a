import { useEffect } from "react";
import { isSending, recoverUpload, retryUpload } from "../services/files/uploads";
import { useCancelUploads, useUpload, useUploadKey } from "./useUploads";

const useLastingUpload = (field, draft, onUploaded) => {
  const key = useUploadKey(field);
  const upload = useUpload(field);
  const file = upload?.file;

  useEffect(() => {
    const unsent = draft.found?.unsent?.[field];
    if (unsent) recoverUpload(key, unsent, (uploaded) => onUploaded(field, uploaded));
  }, [draft, field, key, onUploaded]);

  // The note is never cleared: a file that was sent or cancelled is gone, and is not recovered.
  useEffect(() => {
    if (file) draft.save({ unsent: { [field]: file } });
  }, [draft, field, file]);

  return upload && { ...upload, retry: () => retryUpload(key) };
};

/** The firm form's unfinished uploads. On a phone, a restart does not lose their files. */
export const useFirmUploads = (draft, onUploaded) => {
  const uploads = {
    reraDocUrl: useLastingUpload("reraDocUrl", draft, onUploaded),
    photoUrl: useLastingUpload("photoUrl", draft, onUploaded),
  };
  return {
    uploads,
    sending: Object.values(uploads).find(isSending),
    cancelUploads: useCancelUploads(),
  };
};
