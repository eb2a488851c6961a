// expo-file-system on a real temporary folder, refusing what the native module refuses.
import fs from "node:fs";
import { tmpdir } from "node:os";
import { basename, dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { exchange } from "./network";

export const CACHE = join(tmpdir(), `phone-cache-${crypto.randomUUID()}`);
export const FileMode = { ReadOnly: "r" };

class Entry {
  constructor(first, ...names) {
    this.path = join(fileURLToPath(first.uri ?? first), ...names);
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
    fs.copyFileSync(this.path, destination.path);
  }
  async move(destination, options) {
    requireVacant(destination, options);
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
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

/** Writes into the app's cache, as a picker or an encoder does, and gives the address. */
export const writeToCache = (name, content) => {
  const file = new File(Paths.cache, crypto.randomUUID(), name);
  fs.mkdirSync(dirname(file.path), { recursive: true });
  fs.writeFileSync(file.path, content);
  return file.uri;
};

export const contentOf = (uri) => fs.readFileSync(fileURLToPath(uri));

/** The names of all the files in the app's cache. */
export const cachedFiles = () =>
  (fs.existsSync(CACHE) ? fs.readdirSync(CACHE, { recursive: true, withFileTypes: true }) : [])
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

export const emptyCache = () => fs.rmSync(CACHE, { recursive: true, force: true });
