import { chmod, copyFile, rename, rm } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { syncFile } from "../disk.js";
import { batchesOf } from "./copy-rows.js";

/** A file that is already at `to` stays whole until its copy is. */
export const copyDurably = async (from, to) => {
  const draft = join(dirname(to), `.${basename(to)}.copying`);
  try {
    await copyFile(from, draft);
    await chmod(draft, 0o600);
    await syncFile(draft);
    await rename(draft, to);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
};

/** The row of every upload in `db`. */
export async function* uploadsIn(db) {
  for await (const uploads of batchesOf(db, { name: "uploads", key: ["id"] })) yield* uploads;
}
