// Downloaded files, named by upload id. An upload never changes, so a copy is never stale.
import { File } from "expo-file-system";
import { api, authHeaders } from "../api";
import { ApiError } from "../apiError";
import { randomId } from "../../utils/randomId";
import { CACHE_BYTES, cacheFolder, documentsFolder } from "./cacheFolder";

const makeRoom = (bytes) => {
  const newestFirst = cacheFolder("kept")
    .list()
    .sort((one, other) => other.lastModified - one.lastModified);
  let total = bytes;
  for (const file of newestFirst) {
    total += file.size;
    if (total > CACHE_BYTES) file.delete();
  }
};

// Android leaves part of a file behind when it fails, so each is finished under another name.
const addThrough = async (id, write) => {
  const partial = new File(cacheFolder("partial"), randomId());
  try {
    await write(partial);
    makeRoom(partial.size);
    const kept = new File(cacheFolder("kept"), id);
    // Moving changes the File's own address, which the clean-up below must not follow.
    await new File(partial.uri).move(kept, { overwrite: true });
    return kept.uri;
  } finally {
    if (partial.exists) partial.delete();
  }
};

export const cachedUri = (id) => {
  const file = new File(documentsFolder(), "kept", id);
  return file.exists ? file.uri : null;
};

export const forgetCached = (id) => new File(documentsFolder(), "kept", id).delete();

export const copyToCache = (id, uri) => addThrough(id, (partial) => new File(uri).copy(partial));

export const downloadToCache = (id, path, { signal, onProgress }) =>
  addThrough(id, (partial) =>
    File.downloadFileAsync(api.getUri({ url: path }), partial, {
      headers: authHeaders(),
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
    }).catch(async (error) => {
      // The downloader gives only a status. The API client gets the reason, and acts on a 401.
      if (/response has status/.test(error.message)) await api.get(path, { signal });
      throw ApiError.unanswered("unreachable");
    }),
  );

export const clearDocumentCache = () => {
  if (documentsFolder().exists) documentsFolder().delete();
};
