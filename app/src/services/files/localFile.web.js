// In the browser, a local file is a blob: URL.
import { FILE_HEAD_BYTES } from "#rules/files";

export const blobOf = async (uri) => (await fetch(uri)).blob();

export const sizeOf = async (uri) => (await blobOf(uri)).size;

// A blob goes with its page.
export const survivedRestart = () => false;

export const textOf = async (uri) => (await blobOf(uri)).text();

export const base64Of = async (uri) => {
  const [blob, reader] = [await blobOf(uri), new FileReader()];
  await new Promise((resolve, reject) => {
    Object.assign(reader, { onload: resolve, onerror: () => reject(reader.error) });
    reader.readAsDataURL(blob);
  });
  return reader.result.split(",").pop();
};

export const headOf = async (uri) =>
  new Uint8Array(await (await blobOf(uri)).slice(0, FILE_HEAD_BYTES).arrayBuffer());

export const discardFile = (uri) => URL.revokeObjectURL(uri);

export const formWith = async (uri) => {
  const form = new FormData();
  form.append("file", await blobOf(uri), "upload");
  return form;
};

// A browser's picker gives a blob of the page's own, and leaves nothing behind.
export const copyFromProvider = async (uri) => uri;
export const photoTakenSince = () => null;
