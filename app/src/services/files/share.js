import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { sharedAs } from "#rules/files";
import { cacheFolder } from "./cacheFolder";

export const SHARE_ACTION = { icon: "share-2", label: "Share" };

/** Hands a copy with a proper name to the share sheet. Only the latest copy is kept. */
export const shareFile = async ({ uri, format }, title) => {
  const { name, mimeType } = sharedAs(title, format);
  cacheFolder("shared").delete();
  const copy = new File(cacheFolder("shared"), name);
  await new File(uri).copy(copy);
  await shareAsync(copy.uri, { mimeType, dialogTitle: title });
};
