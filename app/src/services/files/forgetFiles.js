import { clearDocumentCache } from "./documentCache";
import { forgetAwaitedPhoto } from "./pickers";
import { cancelAllUploads } from "./uploads";

/** Leaves nothing of an account's files for the next one. */
export const forgetFiles = async () => {
  cancelAllUploads();
  clearDocumentCache();
  await forgetAwaitedPhoto();
};
