import { recogniseFile, uploadIdOf } from "#rules/files";
import { ApiError } from "../apiError";
import { isConnected } from "../connection";
import { cachedUri, copyToCache, downloadToCache, forgetCached } from "./documentCache";
import { headOf } from "./localFile";
import { withStallGuard } from "./stallGuard";

// An upload, or a picture that was made as it was read. Neither ever changes.
const cacheNameOf = (url) => {
  const [, upload, picture] = /^(.*?)(?:\/reading\/([\w-]+))?$/s.exec(url);
  const id = uploadIdOf(upload);
  return id && picture ? `${id}.${picture}` : id;
};

/** Fetches a path of our server into the cache, under this name. */
export const download = (id, url, { signal: cancelled, onProgress }) => {
  if (!isConnected()) throw ApiError.unanswered("offline");
  return withStallGuard({ cancelled }, ({ signal, noteProgress }) =>
    downloadToCache(id, url, {
      signal,
      onProgress: (fraction) => {
        noteProgress();
        onProgress(fraction);
      },
    }),
  );
};

/** An upload as a file on this device, `{uri, kind, format}`. One opened before needs no network. */
export const openDocument = async (url, transfer) => {
  // The token goes to our own uploads and nowhere else.
  const id = cacheNameOf(url);
  if (!id) throw new ApiError(404, { code: "not_found", message: "This file was not found." });
  const uri = cachedUri(id) ?? (await download(id, url, transfer));
  const recognised = recogniseFile(await headOf(uri));
  if (recognised) return { uri, ...recognised };
  // Something else answered in the server's place, such as a Wi-Fi network's sign-in page.
  forgetCached(id);
  throw ApiError.unanswered("unreachable");
};

/** Keeps a copy of what was just uploaded, so that looking at it costs no download. */
export const keepDocument = (url, uri) => copyToCache(uploadIdOf(url), uri);
