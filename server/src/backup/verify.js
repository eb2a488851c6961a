import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { sql } from "kysely";
import { connectDatabase, lastMigrationOf, openDatabase } from "../db/open.js";
import { statIfThere } from "../disk.js";
import { readSecret } from "../secret.js";
import { layoutOf } from "../store.js";
import { copyDurably, uploadsIn } from "./copy-files.js";
import { fingerprintOf, readManifest } from "./manifest.js";

const MAX_NAMED = 20;
const SQLITE_PAGE_BYTES = 4096;

const refuseFor = (folder, problems) => {
  const found = problems.filter(Boolean);
  if (found.length === 0) return;
  const more = found.length > MAX_NAMED ? [`And ${found.length - MAX_NAMED} more.`] : [];
  throw new Error(
    [`The backup in ${folder} is damaged:`, ...found.slice(0, MAX_NAMED), ...more].join("\n  "),
  );
};

/** What is wrong with one file, or null. It is held to whichever of the two facts are known. */
const fileProblem = async (path, { bytes, sha256 } = {}) => {
  const size = (await statIfThere(path))?.size;
  if (!size) return `${path} is ${size === 0 ? "empty" : "missing"}.`;
  if (bytes && size !== bytes) return `${path} has ${size} bytes, and should have ${bytes}.`;
  if (sha256 && (await fingerprintOf(path)).sha256 !== sha256) {
    return `${path} has changed: its checksum is wrong.`;
  }
  return null;
};

// All that can be known of a database with no checksum.
const databaseProblem = async (path, name) => {
  if ((await statIfThere(path)).size % SQLITE_PAGE_BYTES !== 0) return `${name} is cut short.`;
  let db;
  try {
    db = connectDatabase({ path });
    const { rows } = await sql`pragma integrity_check(1)`.execute(db);
    const verdict = rows[0].integrity_check;
    if (verdict !== "ok") return `${name} is damaged: ${verdict}`;
    await lastMigrationOf(db);
    return null;
  } catch (error) {
    if (!/^SQLITE_(CORRUPT|NOTADB|ERROR)/.test(error.code)) throw error;
    return `${name} is damaged: ${error.message}.`;
  } finally {
    await db?.destroy();
  }
};

const uploadProblems = async (db, { uploads }, { files, lostFiles }) => {
  const lost = new Set(lostFiles);
  const problems = [];
  for await (const { id, bytes } of uploadsIn(db)) {
    if (lost.has(id)) continue;
    problems.push(await fileProblem(join(uploads, id), files?.[`uploads/${id}`] ?? { bytes }));
  }
  return problems;
};

/**
 * Checks every file of a backup, and then runs `work(db, manifest)` on its database. That is a
 * copy, migrated to this version, so the backup stays as it was and may be read-only.
 */
export const withVerifiedBackup = async (folder, work) => {
  const manifest = await readManifest(folder);
  const backup = layoutOf(folder);
  const recordedProblem = (path) => fileProblem(path, manifest.files?.[basename(path)]);
  refuseFor(folder, await Promise.all([backup.database, backup.secret].map(recordedProblem)));
  await readSecret(backup.secret).catch(({ message }) => refuseFor(folder, [message]));

  const scratch = await mkdtemp(join(tmpdir(), "channel-partner-backup-"));
  const path = layoutOf(scratch).database;
  let db;
  try {
    await copyDurably(backup.database, path);
    if (!manifest.files) refuseFor(folder, [await databaseProblem(path, backup.database)]);
    db = await openDatabase({ path });
    refuseFor(folder, await uploadProblems(db, backup, manifest));
    await work?.(db, manifest);
  } finally {
    await db?.destroy();
    await rm(scratch, { recursive: true, force: true });
  }
  return manifest;
};
