// Serves the app to a phone on the same network, with a server for it to talk to.
// The argument is that server's command: `demo` (the default) or `serve`.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { ensureInstalled } from "./support/install.js";
import { APP, EXPO_ENVIRONMENT, ROOT, announce, appTool, stopWith } from "./support/run.js";
import { ensureWebBuild } from "./support/web-build.js";

const PORT = process.env.PORT ?? "3000";
const [command = "demo"] = process.argv.slice(2);

const host =
  process.env.PHONE_HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
if (!host) stopWith("This computer is on no network. Join the phone's, or set PHONE_HOST.");

ensureInstalled();
await ensureWebBuild();

const apiUrl = `http://${host}:${PORT}`;
announce(`On the phone, scan the code below with Expo Go, or open ${apiUrl}/app/`);

const server = spawn(
  process.execPath,
  [join(ROOT, "server/src/cli/main.js"), command, "--host", host, "--port", PORT],
  { stdio: ["ignore", "inherit", "inherit"] },
);
const expo = spawn(process.execPath, [appTool("expo/bin/cli"), "start"], {
  cwd: APP,
  stdio: "inherit",
  env: {
    ...process.env,
    ...EXPO_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
});

const stopBoth = () => [server, expo].forEach((child) => child.kill());
process.on("SIGTERM", stopBoth);
for (const child of [server, expo]) {
  child.on("exit", (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
