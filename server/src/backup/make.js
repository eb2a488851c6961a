import { existsSync } from "node:fs";
import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { connectDatabase, lastMigrationOf, openDatabase } from "../db/open.js";
import { readRow } from "../db/rows.js";
import { layoutOf, makePrivateFolder } from "../store.js";
import { version } from "../version.js";
import { copyDurably, copyUploads } from "./copy-files.js";
import { copyRows, inSnapshot, tablesOf } from "./copy-rows.js";

/** Written last, so a folder without it is a backup that did not finish. */
export const manifestIn = (folder) => join(folder, "backup.json");

// The server may delete an unused upload after the snapshot. Any other missing file is lost.
const findLostFiles = async (missing, live, copy) => {
  const lost = [];
  for (const id of missing) {
    if (await readRow(live, "uploads", id)) lost.push(id);
    else await copy.deleteFrom("uploads").where("id", "=", id).execute();
  }
  return lost;
};

/** Copies a store into `folder` as SQLite, whichever database it is on. Migrates nothing. */
export const makeBackup = async ({ dataDir, databaseUrl }, folder, now) => {
  const [from, to] = [layoutOf(dataDir), layoutOf(folder)];
  if (!existsSync(from.secret) || !(databaseUrl || existsSync(from.database))) {
    throw new Error(`There is no store in ${dataDir}. Check DATA_DIR and DATABASE_URL.`);
  }
  await makePrivateFolder(folder);
  if ((await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Give each backup a folder of its own.`);
  }

  const live = connectDatabase({ url: databaseUrl, path: from.database });
  let copy;
  let lostFiles;
  try {
    copy = await openDatabase({ path: to.database, upTo: await lastMigrationOf(live) });
    const tables = await tablesOf(copy);
    await inSnapshot(live, (snapshot) =>
      copy.transaction().execute((target) => copyRows(tables, snapshot, target)),
    );
    await makePrivateFolder(to.uploads);
    lostFiles = await findLostFiles(await copyUploads(copy, from.uploads, to.uploads), live, copy);
  } finally {
    await Promise.all([live.destroy(), copy?.destroy()]);
  }
  await copyDurably(from.secret, to.secret);
  const manifest = { version, madeAt: now, lostFiles };
  await writeFile(manifestIn(folder), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
  return manifest;
};
