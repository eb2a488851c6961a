import { clearDocumentCache } from "./documentCache";
import { forgetPick } from "./openPick";
import { cancelAllUploads } from "./uploads";

/** Leaves nothing of an account's files for the next one. */
export const forgetFiles = async () => {
  cancelAllUploads();
  clearDocumentCache();
  await forgetPick();
};
