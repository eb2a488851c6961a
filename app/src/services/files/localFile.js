// Files on the device, known by their URI.
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { FILE_HEAD_BYTES } from "#rules/files";
import { randomId } from "../../utils/randomId";

/** 0 when the file cannot be read. */
export const sizeOf = async (uri) => new File(uri).size;

/** The system may have emptied the cache meanwhile. */
export const survivedRestart = (uri) => new File(uri).exists;

export const textOf = (uri) => new File(uri).text();

export const base64Of = (uri) => new File(uri).base64();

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

/** Copies one of Android's content:// addresses into the cache, and gives the copy's. */
export const copyFromProvider = async (uri) => {
  const [original, copy] = [new File(uri), new File(Paths.cache, randomId())];
  await original.copy(copy);
  // A provider that streams its file gives it no length, and the copy above then comes out empty.
  if (copy.size === 0) copy.write(await original.bytes());
  return copy.uri;
};

/** Android's image picker hands the camera an empty file in this folder. */
export const photoTakenSince = (time) => {
  const folder = new Directory(Paths.cache, "ImagePicker");
  const files = folder.exists ? folder.list() : [];
  return files.find((file) => file.size > 0 && file.lastModified >= time)?.uri ?? null;
};

// Android fails on a part with no type, or with a name outside ASCII. The server reads neither.
export const formWith = async (uri) => {
  const form = new FormData();
  form.append("file", { uri, name: "upload", type: "application/octet-stream" });
  return form;
};
