// Exports the browser build to app/dist, which the server serves under /app/.
import { join } from "node:path";
import { makeInstallable } from "./support/installable.js";
import { APP, EXPO_ENVIRONMENT, appTool, runOrStop } from "./support/run.js";

const options = ["--platform", "web", ...process.argv.slice(2)];
runOrStop(process.execPath, [appTool("expo/bin/cli"), "export", ...options], {
  cwd: APP,
  env: EXPO_ENVIRONMENT,
});
await makeInstallable(join(APP, "dist"));
