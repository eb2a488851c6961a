// This, and all that `npm start` loads first, imports no package, since none may be installed yet.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync } from "node:fs";
import { createRequire } from "node:module";
import { join, relative } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const APP = join(ROOT, "app");
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export const announce = (text) => console.error(`\n▸ ${text}`);

export const stopWith = (message) => {
  console.error(message);
  process.exit(1);
};

/** Runs a command on this terminal, and gives whether it succeeded. */
export const succeeds = (command, args, { env, ...options } = {}) =>
  spawnSync(command, args, {
    cwd: ROOT,
    stdio: "inherit",
    // On Windows npm is a batch file.
    shell: process.platform === "win32" && command === "npm",
    env: { ...process.env, ...env },
    ...options,
  }).status === 0;

export const runOrStop = (command, args, options) => {
  if (!succeeds(command, args, options)) stopWith(`This failed: ${command} ${args.join(" ")}`);
};

export const appTool = (module) => createRequire(join(APP, "index.js")).resolve(module);

export const filesIn = (folder, isSkipped = () => false) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !isSkipped(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path, isSkipped) : [path];
    })
    .sort();

export const fingerprintOf = (paths, extra = "") => {
  const hash = createHash("sha256").update(extra);
  for (const path of paths) hash.update(relative(ROOT, path)).update(readFileSync(path));
  return hash.digest("hex");
};

export const stampSays = (path, fingerprint) =>
  existsSync(path) && readFileSync(path, "utf8") === fingerprint;
