import { readdir } from "node:fs/promises";
import { DEFAULT_MIGRATION_TABLE, Kysely, Migrator } from "kysely";
import { postgresDialect } from "./postgres.js";
import { schemaTools } from "./schema-tools.js";
import { IN_MEMORY, sqliteDialect } from "./sqlite.js";
import { WAIT_LIMIT } from "./transaction.js";

const MIGRATIONS = new URL("./migrations/", import.meta.url);
// Anything else there was left by an editor or a file manager.
const MIGRATION_FILE = /^(\d{3}-[a-z0-9-]+)\.js$/;

const LONGEST_MIGRATION = 60 * 60_000;

const migrationNames = async () =>
  (await readdir(MIGRATIONS)).flatMap((file) => MIGRATION_FILE.exec(file)?.[1] ?? []);

const loadMigrations = async (isPostgres) => {
  const migrations = {};
  for (const name of await migrationNames()) {
    const { up } = await import(new URL(`${name}.js`, MIGRATIONS));
    migrations[name] = { up: (db) => up(schemaTools(db, isPostgres)) };
  }
  return migrations;
};

const newerStore = () =>
  new Error(
    "Its data was written by a newer version of Channel Partner, and was left as it is. Upgrade the program.",
  );

const migratorFor = (db, url) =>
  new Migrator({ db, provider: { getMigrations: () => loadMigrations(Boolean(url)) } });

const migrate = async (migrator, upTo) => {
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (/previously executed migration .* is missing/.test(error?.message)) throw newerStore();
  if (error) throw error;
};

/**
 * Connects to PostgreSQL at `url`, or else to SQLite at `path`, and changes nothing. Without a
 * `waitLimit` it is as patient as a backup or a migration needs.
 */
export const connectDatabase = ({ url, path, waitLimit }) =>
  new Kysely({
    dialect: url
      ? postgresDialect(url, waitLimit)
      : sqliteDialect(path, waitLimit ?? LONGEST_MIGRATION),
  });

/** Connects, and runs the migrations that are due: all of them, or those `upTo` a name. */
export const openDatabase = async ({ url, path, upTo }) => {
  const db = connectDatabase({ url, path, waitLimit: WAIT_LIMIT });
  try {
    // Migrating takes the write lock even when nothing is due, and needs room on the disk.
    const known = await migratorFor(db, url).getMigrations();
    if (known.every(({ executedAt }) => executedAt)) await lastMigrationOf(db);
    else if (path === IN_MEMORY) await migrate(migratorFor(db), upTo);
    else {
      const patient = connectDatabase({ url, path });
      await migrate(migratorFor(patient, url), upTo).finally(() => patient.destroy());
    }
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};

/** The last migration that a database has had. */
export const lastMigrationOf = async (db) => {
  const { name } = await db
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select("name")
    .orderBy("name", "desc")
    .executeTakeFirstOrThrow();
  if (!(await migrationNames()).includes(name)) throw newerStore();
  return name;
};
