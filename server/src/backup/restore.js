import { existsSync } from "node:fs";
import { mkdtemp, readFile, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { openDatabase } from "../db/open.js";
import { layoutOf, openStore } from "../store.js";
import { copyDurably, copyUploads } from "./copy-files.js";
import { copyRows, tablesOf } from "./copy-rows.js";
import { manifestIn } from "./make.js";

const notEmpty = (why) =>
  new Error(`The store is not empty: ${why}. Restore into a new DATA_DIR or DATABASE_URL.`);

const refuseUnlessEmpty = async ({ db, secret }, tables, from, to) => {
  for (const { name } of tables) {
    const row = await db.selectFrom(name).selectAll().limit(1).executeTakeFirst();
    if (row) throw notEmpty(`it has ${name}`);
  }
  // The same secret means the same installation, whose files stay when it moves to PostgreSQL.
  const hasFiles = (await readdir(to.uploads)).some((name) => !name.startsWith("."));
  if (hasFiles && secret !== (await readFile(from.secret, "utf8")).trim()) {
    throw notEmpty("it has the files of another installation");
  }
};

const fill = async (store, source, { from, to, lostFiles }) => {
  const tables = await tablesOf(source);
  await refuseUnlessEmpty(store, tables, from, to);
  await copyDurably(from.secret, to.secret);
  const missing = await copyUploads(source, from.uploads, to.uploads);
  const dropped = missing.filter((id) => !lostFiles.includes(id));
  if (dropped.length > 0) {
    throw new Error(`The backup lacks ${dropped.length} of its files, such as ${dropped[0]}.`);
  }
  // The rows go last and together, so a restore that fails can be run again.
  await store.db.transaction().execute((target) => copyRows(tables, source, target));
};

export const restoreBackup = async (settings, folder) => {
  if (!existsSync(manifestIn(folder))) throw new Error(`${folder} is not a finished backup.`);
  const manifest = JSON.parse(await readFile(manifestIn(folder), "utf8"));
  const [from, to] = [layoutOf(folder), layoutOf(settings.dataDir)];

  const store = await openStore(settings);
  const scratch = await mkdtemp(join(settings.dataDir, "restoring-"));
  let source;
  try {
    // An older backup is migrated as a copy, and stays as it was.
    await copyDurably(from.database, layoutOf(scratch).database);
    source = await openDatabase({ path: layoutOf(scratch).database });
    await fill(store, source, { from, to, lostFiles: manifest.lostFiles });
  } finally {
    await Promise.all([store.db.destroy(), source?.destroy()]);
    await rm(scratch, { recursive: true, force: true });
  }
  return manifest;
};
