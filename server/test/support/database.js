import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

const administer = async (serverUrl, statement) => {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
};

/**
 * The environment variables of an empty store, and a way to remove it. It is on the PostgreSQL
 * server that TEST_DATABASE_URL names, or else on SQLite.
 */
export const createEmptyStore = async (serverUrl = process.env.TEST_DATABASE_URL) => {
  const folder = await mkdtemp(join(tmpdir(), "channel-partner-test-"));
  const environment = { DATA_DIR: join(folder, "data"), DATABASE_URL: "" };
  const name = `test_${randomBytes(8).toString("hex")}`;
  if (serverUrl) {
    await administer(serverUrl, `create database ${name}`);
    environment.DATABASE_URL = new URL(`/${name}`, serverUrl).href;
  }
  const remove = async () => {
    await rm(folder, { recursive: true, force: true });
    if (serverUrl) await administer(serverUrl, `drop database ${name} with (force)`);
  };
  return { environment, remove };
};
