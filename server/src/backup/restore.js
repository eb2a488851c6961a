import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { nullIfMissing, syncFolder } from "../disk.js";
import { readSecret } from "../secret.js";
import {
  hasRows,
  hasUploads,
  layoutOf,
  makePrivateFolder,
  markDatabase,
  openDatabaseOf,
} from "../store.js";
import { copyDurably, uploadsIn } from "./copy-files.js";
import { copyRows, tablesOf } from "./copy-rows.js";
import { withVerifiedBackup } from "./verify.js";

const notEmpty = (why) =>
  new Error(`The store is not empty: ${why}. Restore into a new DATA_DIR or DATABASE_URL.`);

const refuseUnlessEmpty = async (db, tables, from, to) => {
  for (const { name } of tables) {
    if (await hasRows(db, name)) throw notEmpty(`it has ${name}`);
  }
  // The same secret means the same installation, whose files stay when it moves to PostgreSQL.
  // Files with no secret, or only part of one, are what is left of the store being restored.
  const secret = (await readFile(to.secret, "utf8").catch(nullIfMissing)) ?? "";
  if ((await hasUploads(to)) && !(await readSecret(from.secret)).startsWith(secret.trim())) {
    throw notEmpty("it has the files of another installation");
  }
};

export const restoreBackup = (settings, folder) =>
  withVerifiedBackup(folder, async (source, { lostFiles }) => {
    const [from, to] = [layoutOf(folder), layoutOf(settings.dataDir)];
    const tables = await tablesOf(source);
    const lost = new Set(lostFiles);
    const db = await openDatabaseOf(settings);
    try {
      await refuseUnlessEmpty(db, tables, from, to);
      await copyDurably(from.secret, to.secret);
      await makePrivateFolder(to.uploads);
      for await (const { id } of uploadsIn(source)) {
        if (!lost.has(id)) await copyDurably(join(from.uploads, id), join(to.uploads, id));
      }
      await Promise.all([to.uploads, settings.dataDir].map(syncFolder));
      // The rows go last and together, so a restore that fails can be run again.
      await db.transaction().execute((target) => copyRows(tables, source, target));
      await markDatabase(settings);
    } finally {
      await db.destroy();
    }
  });
