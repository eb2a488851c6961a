import { copyFile, open } from "node:fs/promises";
import { join } from "node:path";
import { batchesOf } from "./copy-rows.js";

export const copyDurably = async (from, to) => {
  await copyFile(from, to);
  const copy = await open(to, "r+");
  try {
    await copy.chmod(0o600);
    await copy.sync();
  } finally {
    await copy.close();
  }
};

/** Copies the file of every upload in `db`, and gives the ids of those that were not there. */
export const copyUploads = async (db, fromFolder, toFolder) => {
  const missing = [];
  for await (const uploads of batchesOf(db, { name: "uploads", key: ["id"] })) {
    for (const { id } of uploads) {
      try {
        await copyDurably(join(fromFolder, id), join(toFolder, id));
      } catch (error) {
        if (error.code !== "ENOENT") throw error;
        missing.push(id);
      }
    }
  }
  return missing;
};
