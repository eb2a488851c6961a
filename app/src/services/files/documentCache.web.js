// In the browser, downloaded files stay in memory: a desk's computer is often shared.
import { api } from "../api";
import { blobOf } from "./localFile";

const CACHE_BYTES = 100 * 1024 * 1024;
const kept = new Map();

export const forgetCached = (id) => {
  URL.revokeObjectURL(kept.get(id).uri);
  kept.delete(id);
};

const add = (id, blob) => {
  if (!kept.has(id)) kept.set(id, { uri: URL.createObjectURL(blob), bytes: blob.size });
  let total = 0;
  for (const [other, { bytes }] of [...kept].reverse()) {
    total += bytes;
    if (total > CACHE_BYTES) forgetCached(other);
  }
  return kept.get(id).uri;
};

export const cachedUri = (id) => kept.get(id)?.uri ?? null;

export const copyToCache = async (id, uri) => add(id, await blobOf(uri));

export const downloadToCache = async (id, path, { signal, onProgress }) => {
  const { data } = await api
    .get(path, {
      signal,
      timeout: 0,
      responseType: "blob",
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
    })
    // A refusal's reason is in a blob too. Asking plainly gets it as the app expects it.
    .catch(async (error) => {
      if (error.isRefusal) await api.get(path, { signal });
      throw error;
    });
  return add(id, data);
};

export const clearDocumentCache = () => [...kept.keys()].forEach(forgetCached);
