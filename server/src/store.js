import { randomBytes } from "node:crypto";
import { link, mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { openDatabase } from "./db/open.js";
import { createFileStore } from "./features/uploads/file-store.js";

/** Where the parts of a store lie in its folder. A backup is laid out the same way. */
export const layoutOf = (directory) => ({
  database: join(directory, "channel-partner.sqlite"),
  uploads: join(directory, "uploads"),
  secret: join(directory, "secret"),
});

export const newSecret = () => randomBytes(32).toString("hex");

export const makePrivateFolder = (directory) => mkdir(directory, { recursive: true, mode: 0o700 });

// Linking a finished file means that servers starting together all read one whole secret.
const readOrCreateSecret = async (path) => {
  const draft = `${path}.${randomBytes(6).toString("hex")}`;
  try {
    await writeFile(draft, newSecret(), { mode: 0o600, flush: true });
    await link(draft, path);
  } catch (error) {
    if (error.code !== "EEXIST") throw error;
  } finally {
    await rm(draft, { force: true });
  }
  return (await readFile(path, "utf8")).trim();
};

const naming = (setting) => (cause) => {
  throw new Error(`${setting} cannot be used: ${cause.message || cause.code}`, { cause });
};

/** Opens the database, files and secret that the settings name, creating what is missing. */
export const openStore = async ({ dataDir, databaseUrl }) => {
  const layout = layoutOf(dataDir);
  await makePrivateFolder(dataDir).catch(naming("DATA_DIR"));
  const db = await openDatabase({ url: databaseUrl, path: layout.database }).catch(
    naming(databaseUrl ? "DATABASE_URL" : "DATA_DIR"),
  );
  const secret = await readOrCreateSecret(layout.secret).catch(naming("DATA_DIR"));
  return { db, files: createFileStore(layout.uploads), secret };
};
