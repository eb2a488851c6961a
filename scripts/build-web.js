// Exports the browser build to app/dist, which the server serves under /app/.
import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const appFolder = fileURLToPath(new URL("../app", import.meta.url));
const expo = createRequire(`${appFolder}/`).resolve("expo/bin/cli");

const { status } = spawnSync(
  process.execPath,
  [expo, "export", "--platform", "web", ...process.argv.slice(2)],
  {
    cwd: appFolder,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
);
process.exitCode = status ?? 1;
