import { randomBytes } from "node:crypto";
import { link, readFile, rm, writeFile } from "node:fs/promises";

export const newSecret = () => randomBytes(32).toString("hex");

/** Refuses a file that holds only the start of a secret, or the zeros that a crash can leave. */
export const readSecret = async (path) => {
  const secret = (await readFile(path, "utf8")).trim();
  if (/^[\da-f]{0,63}$|\0/.test(secret)) throw new Error(`${path} is empty or cut short.`);
  return secret;
};

/** Linking a finished file means that servers starting together all read one whole secret. */
export const createSecret = async (path) => {
  const draft = `${path}.${randomBytes(6).toString("hex")}`;
  try {
    await writeFile(draft, newSecret(), { mode: 0o600, flush: true });
    await link(draft, path);
  } catch (error) {
    if (error.code !== "EEXIST") throw error;
  } finally {
    await rm(draft, { force: true });
  }
};
