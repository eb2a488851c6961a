// backup.json is written last, so a folder without it is a backup that did not finish.
import { createHash } from "node:crypto";
import { createReadStream, existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import * as z from "zod";

const manifestSchema = z.object({
  version: z.string(),
  madeAt: z.string(),
  lostFiles: z.array(z.string()),
  // By path within the backup. Version 0.1.0 recorded none.
  files: z.record(z.string(), z.object({ bytes: z.number(), sha256: z.string() })).optional(),
});

const manifestIn = (folder) => join(folder, "backup.json");

export const fingerprintOf = async (path) => {
  const hash = createHash("sha256");
  const content = createReadStream(path);
  for await (const chunk of content) hash.update(chunk);
  return { bytes: content.bytesRead, sha256: hash.digest("hex") };
};

export const writeManifest = (folder, manifest) =>
  writeFile(manifestIn(folder), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });

export const readManifest = async (folder) => {
  const path = manifestIn(folder);
  if (!existsSync(path)) {
    throw new Error(`${folder} is not a finished backup: it has no backup.json.`);
  }
  const text = await readFile(path, "utf8");
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new Error(`${path} is damaged, so the backup cannot be checked.`, { cause });
  }
};
