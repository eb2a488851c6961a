import { exportTitle } from "#rules/exports";
import { ApiError } from "../apiError";
import { withoutBlanks } from "../queries";
import { cachedUri, forgetCached } from "./documentCache";
import { download } from "./documents";
import { headOf } from "./localFile";
import { shareFile } from "./share";

const UTF8_MARK = [0xef, 0xbb, 0xbf];

/** Fetches one of the rules' EXPORTS afresh, and hands it to the share sheet or the downloads. */
export const takeOut = async (name, filters, signal) => {
  const id = `export-${name}`;
  if (cachedUri(id)) forgetCached(id);
  const path = `/exports/${name}.csv?${new URLSearchParams(withoutBlanks(filters))}`;
  const uri = await download(id, path, { signal, onProgress: () => undefined });
  const head = await headOf(uri);
  // Something else answered in the server's place, such as a Wi-Fi network's sign-in page.
  if (UTF8_MARK.some((byte, at) => head[at] !== byte)) throw ApiError.unanswered("unreachable");
  await shareFile({ uri, format: "csv" }, exportTitle(name, filters));
};
