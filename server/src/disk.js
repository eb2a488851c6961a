import { open, stat } from "node:fs/promises";

const sync = async (path, flags) => {
  const handle = await open(path, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
};

/** A new file survives a power cut once both it and its folder have been synced. */
export const syncFile = (path) => sync(path, "r+");

export const syncFolder = async (path) => {
  // Windows cannot open a folder to sync it.
  if (process.platform !== "win32") await sync(path, "r");
};

/** A `catch` that gives null for a file that is not there. */
export const nullIfMissing = (error) => (error.code === "ENOENT" ? null : Promise.reject(error));

export const statIfThere = (path) => stat(path).catch(nullIfMissing);
