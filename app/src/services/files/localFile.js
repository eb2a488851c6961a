// Files on the device, known by their URI.
import { File, FileMode } from "expo-file-system";
import { FILE_HEAD_BYTES } from "#rules/files";

/** 0 when the file cannot be read. */
export const sizeOf = async (uri) => new File(uri).size;

/** The system may have emptied the cache meanwhile. */
export const survivedRestart = (uri) => new File(uri).exists;

export const textOf = (uri) => new File(uri).text();

export const headOf = async (uri) => {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(FILE_HEAD_BYTES, handle.size));
  } finally {
    handle.close();
  }
};

/** For the app's own copies only: pickers and the encoder write them into its cache. */
export const discardFile = (uri) => {
  const file = new File(uri);
  if (file.exists) file.delete();
};

// Android fails on a part with no type, or with a name outside ASCII. The server reads neither.
export const formWith = async (uri) => {
  const form = new FormData();
  form.append("file", { uri, name: "upload", type: "application/octet-stream" });
  return form;
};
