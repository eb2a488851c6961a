import { rm, statfs, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { storageFailureOf } from "./db/failures.js";
import { statIfThere } from "./disk.js";

const RESERVE_BYTES = 256 * 1024;
const LOW_BYTES = 500 * 1024 * 1024;
const LOW_SHARE = 0.05;

export const findDiskProblem = async (directory) => {
  const { bavail, blocks, bsize } = await statfs(directory);
  const isLow = bavail * bsize < LOW_BYTES && bavail < blocks * LOW_SHARE;
  return isLow ? "The server's disk is full, or nearly so." : null;
};

const refill = async (reserve) => {
  if ((await statIfThere(reserve))?.size === RESERVE_BYTES) return;
  await writeFile(reserve, Buffer.alloc(RESERVE_BYTES), { mode: 0o600 }).catch((error) => {
    if (storageFailureOf(error) !== "full") throw error;
  });
};

/** SQLite needs a little room even to read, so a file holds some for a start on a full disk. */
export const withRoomToOpen = async (directory, open) => {
  const reserve = join(directory, "room-to-start");
  const db = await open().catch(async (error) => {
    if (!storageFailureOf(error)) throw error;
    await rm(reserve, { force: true });
    return open();
  });
  await refill(reserve);
  return db;
};
