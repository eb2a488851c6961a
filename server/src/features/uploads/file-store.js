import { createWriteStream, mkdirSync } from "node:fs";
import { mkdir, readdir, rename, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { pipeline } from "node:stream/promises";
import { statIfThere, syncFile, syncFolder } from "../../disk.js";

const PRIVATE_FOLDER = 0o700;
const PRIVATE_FILE = 0o600;
const WRITE_BUFFER_BYTES = 256 * 1024;

// Another server may finish or sweep the same upload at any moment.
const lastWriteTo = async (path) => (await statIfThere(path))?.mtimeMs ?? 0;

/**
 * Finished files lie in `directory` under their upload id, and never change. An upload under way
 * has a folder in `.incoming`, which stays until its row is saved, so whatever a crash leaves
 * behind can be found from there.
 */
export const createFileStore = (directory) => {
  const root = resolve(directory);
  const incoming = join(root, ".incoming");
  mkdirSync(incoming, { recursive: true, mode: PRIVATE_FOLDER });

  const pathOf = (id) => join(root, id);
  const receivedPath = (id) => join(incoming, id, "received");

  return {
    directory: root,
    pathOf,
    sizeOf: async (id) => (await statIfThere(pathOf(id)))?.size,

    /** Writes the chunks to a temporary file, and gives its path. */
    async receive(id, chunks) {
      await mkdir(join(incoming, id), { recursive: true, mode: PRIVATE_FOLDER });
      const path = receivedPath(id);
      const options = { flags: "wx", mode: PRIVATE_FILE, highWaterMark: WRITE_BUFFER_BYTES };
      await pipeline(chunks, createWriteStream(path, options));
      return path;
    },

    /** Moves the received file into place, where it survives a power cut. */
    async keep(id) {
      await syncFile(receivedPath(id));
      await rename(receivedPath(id), pathOf(id));
      await syncFolder(root);
    },

    clearIncoming: (id) => rm(join(incoming, id), { recursive: true, force: true }),

    remove: (id) => rm(pathOf(id), { force: true }),

    /** The ids of the uploads under way that nothing has been written to for so long. */
    async abandoned(idleMilliseconds) {
      const ids = await readdir(incoming);
      const lastWrites = await Promise.all(
        ids.map((id) => Promise.all([join(incoming, id), receivedPath(id)].map(lastWriteTo))),
      );
      const cutOff = Date.now() - idleMilliseconds;
      return ids.filter((_, index) => Math.max(...lastWrites[index]) < cutOff);
    },
  };
};
