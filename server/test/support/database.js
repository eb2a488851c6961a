import { randomBytes } from "node:crypto";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { readSettings } from "../../src/settings.js";
import { openDatabaseOf } from "../../src/store.js";

const administer = async (serverUrl, statement) => {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
};

const createStore = async (serverUrl, template) => {
  const folder = await mkdtemp(join(tmpdir(), "channel-partner-test-"));
  const environment = { DATA_DIR: join(folder, "data"), DATABASE_URL: "" };
  const name = `test_${randomBytes(8).toString("hex")}`;
  if (template) await cp(template.environment.DATA_DIR, environment.DATA_DIR, { recursive: true });
  if (serverUrl) {
    await administer(serverUrl, `create database ${name} template ${template?.name ?? "default"}`);
    environment.DATABASE_URL = new URL(`/${name}`, serverUrl).href;
  }
  const remove = async () => {
    await rm(folder, { recursive: true, force: true });
    if (serverUrl) await administer(serverUrl, `drop database ${name} with (force)`);
  };
  return { environment, name, remove };
};

/**
 * The environment variables of an empty store, and a way to remove it. It is on the PostgreSQL
 * server that TEST_DATABASE_URL names, or else on SQLite.
 */
export const createEmptyStore = (serverUrl = process.env.TEST_DATABASE_URL) =>
  createStore(serverUrl);

const createTemplate = async (serverUrl) => {
  const template = await createStore(serverUrl);
  process.once("beforeExit", template.remove);
  await (await openDatabaseOf(readSettings(template.environment))).destroy();
  return template;
};

const templates = new Map();

/** The same, with its tables made. It is a copy, which is far quicker than migrating. */
export const createMigratedStore = async () => {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!templates.has(serverUrl)) templates.set(serverUrl, createTemplate(serverUrl));
  return createStore(serverUrl, await templates.get(serverUrl));
};
