import { existsSync } from "node:fs";
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { openDatabase } from "./db/open.js";
import { withRoomToOpen } from "./disk-room.js";
import { createFileStore } from "./features/uploads/file-store.js";
import { createSecret, readSecret } from "./secret.js";

const SECRET_LOST =
  "The secret was missing from DATA_DIR, so a new one was made and everyone must sign in again. To undo that, put back the file named secret from a backup, and restart.";

/** Where the parts of a store lie in its folder. A backup is laid out the same way. */
export const layoutOf = (directory) => ({
  database: join(directory, "channel-partner.sqlite"),
  uploads: join(directory, "uploads"),
  secret: join(directory, "secret"),
  postgresMark: join(directory, "uses-postgresql"),
});

export const makePrivateFolder = (directory) => mkdir(directory, { recursive: true, mode: 0o700 });

export const hasUploads = async ({ uploads }) =>
  existsSync(uploads) && (await readdir(uploads)).some((name) => !name.startsWith("."));

export const hasRows = async (db, table) =>
  Boolean(await db.selectFrom(table).selectAll().limit(1).executeTakeFirst());

const naming = (setting) => (cause) => {
  throw new Error(`${setting} cannot be used: ${cause.message || cause.code}`, { cause });
};

/** Notes which database DATA_DIR goes with, so that a forgotten DATABASE_URL is noticed. */
export const markDatabase = async ({ dataDir, databaseUrl }) => {
  const { postgresMark } = layoutOf(dataDir);
  if (!databaseUrl) await rm(postgresMark, { force: true });
  else if (!existsSync(postgresMark)) await writeFile(postgresMark, "", { mode: 0o600 });
};

export const refuseForgottenPostgres = ({ dataDir, databaseUrl }) => {
  const { postgresMark } = layoutOf(dataDir);
  if (databaseUrl || !existsSync(postgresMark)) return;
  throw new Error(
    `DATABASE_URL is not set, but the data that goes with ${dataDir} is in PostgreSQL. Set DATABASE_URL. To use SQLite there anyway, without what has been saved in PostgreSQL, delete ${postgresMark}.`,
  );
};

// The database was lost, or the settings name another. Starting afresh would hide that.
export const refuseWrongDatabase = async (db, { dataDir, databaseUrl }) => {
  const layout = layoutOf(dataDir);
  if ((await hasRows(db, "members")) || !(await hasUploads(layout))) return;
  throw new Error(
    `${databaseUrl ? "DATABASE_URL names an empty database" : `${layout.database} is missing or empty`}, but ${dataDir} holds the uploads of one in use. Check DATABASE_URL, restore a backup, or start afresh with a new DATA_DIR.`,
  );
};

/** Opens the database that the settings name, whatever it holds. */
export const openDatabaseOf = async ({ dataDir, databaseUrl }) => {
  await makePrivateFolder(dataDir).catch(naming("DATA_DIR"));
  const open = () => openDatabase({ url: databaseUrl, path: layoutOf(dataDir).database });
  if (databaseUrl) return open().catch(naming("DATABASE_URL"));
  return withRoomToOpen(dataDir, open).catch(naming("DATA_DIR"));
};

const openSecret = async (db, path) => {
  const isNew = !existsSync(path);
  if (isNew) await createSecret(path);
  const secret = await readSecret(path).catch((cause) => {
    const advice = "Put it back from a backup, or delete it, which signs everyone out.";
    throw new Error(`${cause.message} ${advice}`, { cause });
  });
  return { secret, warnings: isNew && (await hasRows(db, "sessions")) ? [SECRET_LOST] : [] };
};

/**
 * Opens the database, files and secret that the settings name, creating what is missing. Its
 * `warnings` are for the operator.
 */
export const openStore = async (settings) => {
  const layout = layoutOf(settings.dataDir);
  refuseForgottenPostgres(settings);
  const db = await openDatabaseOf(settings);
  try {
    await refuseWrongDatabase(db, settings);
    await markDatabase(settings).catch(naming("DATA_DIR"));
    const secret = await openSecret(db, layout.secret).catch(naming("DATA_DIR"));
    return { db, files: createFileStore(layout.uploads), ...secret };
  } catch (error) {
    await db.destroy();
    throw error;
  }
};
