import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { chownSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { findPostgres } from "./programs.js";

export const freePort = async () => {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
};

// PostgreSQL refuses to run as root.
const unprivileged = () => {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync("id", [flag, "nobody"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
};

/** A PostgreSQL of our own, on loopback, in a temporary folder that `remove` deletes. */
export const startPostgres = async ({ syncsToDisk = false } = {}) => {
  const programs = findPostgres();
  const folder = mkdtempSync(join(tmpdir(), "channel-partner-postgres-"));
  const [data, passwordFile] = [join(folder, "data"), join(folder, "password")];
  const password = randomBytes(12).toString("hex");
  const user = unprivileged();
  writeFileSync(passwordFile, password, { mode: 0o644 });
  if (user.uid) chownSync(folder, user.uid, user.gid);

  const run = (program, ...args) =>
    execFileSync(join(programs, program), ["-D", data, ...args], { ...user, cwd: folder });
  const login = ["-U", "postgres", "-A", "md5", "--pwfile", passwordFile];
  run("initdb", ...login, "-E", "UTF8", "--no-locale", "--no-sync");

  // Found last, so that nothing else has long to take it.
  const port = await freePort();
  const options = [
    `-p ${port} -h 127.0.0.1 -k "${folder}" -c max_connections=300`,
    `-c fsync=${syncsToDisk ? "on" : "off"}`,
  ].join(" ");

  let isRunning = false;
  const start = () => {
    run("pg_ctl", "-o", options, "-l", join(folder, "log"), "start");
    isRunning = true;
  };
  const stop = () => {
    if (isRunning) run("pg_ctl", "-m", "fast", "stop");
    isRunning = false;
  };
  const remove = () => {
    stop();
    rmSync(folder, { recursive: true, force: true });
  };

  start();
  process.once("exit", remove);
  return { url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`, start, stop, remove };
};
