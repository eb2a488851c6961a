// expo-file-system on a real temporary folder, refusing what the native module refuses.
import fs from "node:fs";
import { tmpdir } from "node:os";
import { basename, dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { exchange } from "./network";

export const CACHE = join(tmpdir(), `phone-cache-${crypto.randomUUID()}`);
// Another app's files, which Android lends by a content:// address.
const PROVIDED = `${CACHE}-provided`;
// Where Expo Go's document picker puts its copies, out of the app's reach.
const EXPO_GOS = `${CACHE}-expo-go`;
export const FileMode = { ReadOnly: "r" };

class Entry {
  constructor(first, ...names) {
    const url = new URL(first.uri ?? first);
    this.provider = url.protocol === "content:" ? url.host : null;
    const start = this.provider ? join(PROVIDED, url.pathname) : fileURLToPath(url);
    this.at = join(start, ...names);
  }
  get path() {
    if (this.at.startsWith(EXPO_GOS)) throw new Error("Missing 'READ' permission for the file.");
    return this.at;
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  /** Throws when there is nothing to delete. */
  delete() {
    if (this.provider) throw new Error("This would delete the user's own file.");
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("The directory already exists.");
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

const requireVacant = (destination, { overwrite = false } = {}) => {
  if (destination.exists && !overwrite) throw new Error("The destination already exists.");
};

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get lastModified() {
    return fs.statSync(this.path).mtimeMs;
  }
  text = async () => fs.readFileSync(this.path, "utf8");
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
  base64 = async () => fs.readFileSync(this.path, "base64");
  create(options) {
    requireVacant(this, options);
    this.write("");
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  open() {
    const content = fs.readFileSync(this.path);
    const readBytes = (length) => new Uint8Array(content.subarray(0, length));
    return { size: content.length, readBytes, close() {} };
  }
  async copy(destination, options) {
    requireVacant(destination, options);
    // Android copies as many bytes as the descriptor says it has, and a pipe says none.
    if (this.provider === "streaming") destination.write("");
    else fs.copyFileSync(this.path, destination.path);
  }
  async move(destination, options) {
    requireVacant(destination, options);
    fs.renameSync(this.path, destination.path);
    this.at = destination.path;
  }

  static async downloadFileAsync(url, destination, { headers, signal, onProgress }) {
    requireVacant(destination);
    const { status, body } = await exchange(url, { headers, signal }).catch((error) => {
      fs.writeFileSync(destination.path, "%PDF- cut short, as Android leaves it");
      throw error;
    });
    if (status >= 300) throw new Error(`Unable to download a file: response has status: ${status}`);
    fs.writeFileSync(destination.path, body);
    onProgress({ bytesWritten: body.length, totalBytes: body.length });
    return destination;
  }
}

export const Paths = { cache: new Directory(pathToFileURL(CACHE).href) };

const writeTo = (path, content) => {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, content);
  return pathToFileURL(path).href;
};

/** Writes into the app's cache, as a picker or an encoder does, and gives the address. */
export const writeToCache = (name, content, folder = crypto.randomUUID()) =>
  writeTo(join(CACHE, folder, name), content);

export const writeToExpoGosCache = (content) =>
  writeTo(join(EXPO_GOS, crypto.randomUUID()), content);

/** A file of the provider `downloads`, or of `streaming`, which sends it through a pipe. */
export const provide = (content, provider) => {
  const id = crypto.randomUUID();
  writeTo(join(PROVIDED, id), content);
  fs.mkdirSync(CACHE, { recursive: true });
  return `content://${provider}/${id}`;
};

export const contentOf = (uri) => fs.readFileSync(fileURLToPath(uri));

/** The names of all the files in the app's cache. */
export const cachedFiles = () =>
  (fs.existsSync(CACHE) ? fs.readdirSync(CACHE, { recursive: true, withFileTypes: true }) : [])
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

export const emptyCache = () =>
  [CACHE, PROVIDED, EXPO_GOS].forEach((path) => fs.rmSync(path, { recursive: true, force: true }));
