import { readdir } from "node:fs/promises";
import { Kysely, Migrator } from "kysely";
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

const migrate = async (db, isPostgres) => {
  const provider = { getMigrations: () => loadMigrations(isPostgres) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error(
      "This database was written by a newer version of Channel Partner. Upgrade the program; the data was not changed.",
    );
  }
  if (error) throw error;
};

const warnOfLostConnection = (error) =>
  process.emitWarning(`Lost a connection to PostgreSQL: ${error.message}`);

/** Opens PostgreSQL at `url`, or else SQLite at `path`, and brings its tables up to date. */
export const openDatabase = async ({ url, path }) => {
  const dialect = url ? postgresDialect(url, warnOfLostConnection) : sqliteDialect(path);
  const db = new Kysely({ dialect });
  try {
    await migrate(db, Boolean(url));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
