import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { basename, join } from "node:path";
import { connectDatabase, lastMigrationOf, openDatabase } from "../db/open.js";
import { readRow } from "../db/rows.js";
import { nullIfMissing, syncFolder } from "../disk.js";
import { readSecret } from "../secret.js";
import {
  layoutOf,
  makePrivateFolder,
  refuseForgottenPostgres,
  refuseWrongDatabase,
} from "../store.js";
import { version } from "../version.js";
import { copyDurably, uploadsIn } from "./copy-files.js";
import { copyRows, inSnapshot, tablesOf } from "./copy-rows.js";
import { fingerprintOf, writeManifest } from "./manifest.js";

const copyUploads = async (live, copy, from, to) => {
  const [files, lostFiles] = [{}, []];
  await makePrivateFolder(to);
  for await (const { id, bytes } of uploadsIn(copy)) {
    const copied = await copyDurably(join(from, id), join(to, id)).then(
      () => fingerprintOf(join(to, id)),
      nullIfMissing,
    );
    if (copied?.bytes === bytes) files[`uploads/${id}`] = copied;
    else if (await readRow(live, "uploads", id)) lostFiles.push(id);
    // The server deleted this unused upload after the snapshot.
    else await copy.deleteFrom("uploads").where("id", "=", id).execute();
  }
  await syncFolder(to);
  return { files, lostFiles };
};

/** Copies a store into `folder` as SQLite, whichever database it is on. Migrates nothing. */
export const makeBackup = async (settings, folder, now) => {
  const { dataDir, databaseUrl } = settings;
  const [from, to] = [layoutOf(dataDir), layoutOf(folder)];
  refuseForgottenPostgres(settings);
  const missing = [from.secret, !databaseUrl && from.database].find(
    (path) => path && !existsSync(path),
  );
  if (missing) {
    throw new Error(
      `There is no store in ${dataDir}: it has no ${basename(missing)}. Check DATA_DIR and DATABASE_URL.`,
    );
  }
  await readSecret(from.secret);
  await makePrivateFolder(folder);
  if ((await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Give each backup a folder of its own.`);
  }

  const live = connectDatabase({ url: databaseUrl, path: from.database });
  let copy;
  let uploads;
  try {
    const upTo = await lastMigrationOf(live);
    await refuseWrongDatabase(live, settings);
    copy = await openDatabase({ path: to.database, upTo });
    const tables = await tablesOf(copy);
    await inSnapshot(live, (snapshot) =>
      copy.transaction().execute((target) => copyRows(tables, snapshot, target)),
    );
    uploads = await copyUploads(live, copy, from.uploads, to.uploads);
  } finally {
    await Promise.all([live.destroy(), copy?.destroy()]);
  }
  await copyDurably(from.secret, to.secret);

  const { files, lostFiles } = uploads;
  for (const path of [to.database, to.secret]) files[basename(path)] = await fingerprintOf(path);
  const manifest = { version, madeAt: now, lostFiles, files };
  await writeManifest(folder, manifest);
  await syncFolder(folder);
  return manifest;
};
