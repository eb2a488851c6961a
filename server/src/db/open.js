import { readdir } from "node:fs/promises";
import { DEFAULT_MIGRATION_TABLE, Kysely, Migrator } from "kysely";
import { postgresDialect } from "./postgres.js";
import { schemaTools } from "./schema-tools.js";
import { sqliteDialect } from "./sqlite.js";

const MIGRATIONS = new URL("./migrations/", import.meta.url);

const loadMigrations = async (isPostgres) => {
  const migrations = {};
  for (const file of await readdir(MIGRATIONS)) {
    const { up } = await import(new URL(file, MIGRATIONS));
    migrations[file.replace(/\.js$/, "")] = { up: (db) => up(schemaTools(db, isPostgres)) };
  }
  return migrations;
};

const migratorFor = (db, isPostgres) =>
  new Migrator({ db, provider: { getMigrations: () => loadMigrations(isPostgres) } });

const newerStore = () =>
  new Error(
    "Its data was written by a newer version of Channel Partner, and was left as it is. Upgrade the program.",
  );

const migrate = async (migrator, upTo) => {
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (/previously executed migration .* is missing/.test(error?.message)) throw newerStore();
  if (error) throw error;
};

const warnOfLostConnection = (error) =>
  process.emitWarning(`Lost a connection to PostgreSQL: ${error.message}`);

/** Connects to PostgreSQL at `url`, or else to SQLite at `path`, and changes nothing. */
export const connectDatabase = ({ url, path }) =>
  new Kysely({ dialect: url ? postgresDialect(url, warnOfLostConnection) : sqliteDialect(path) });

/** Connects, and runs the migrations that are due: all of them, or those `upTo` a name. */
export const openDatabase = async ({ url, path, upTo }) => {
  const db = connectDatabase({ url, path });
  try {
    await migrate(migratorFor(db, Boolean(url)), upTo);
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
  if (!(name in (await loadMigrations()))) throw newerStore();
  return name;
};
