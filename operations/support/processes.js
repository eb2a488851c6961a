import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { createClient, fetchFrom } from "../../server/test/support/client.js";

export const PROGRAM = [
  process.execPath,
  fileURLToPath(new URL("../../server/src/cli/main.js", import.meta.url)),
];

const launch = (args, { environment, program = PROGRAM, cwd }) => {
  const [command, ...before] = program;
  const child = spawn(command, [...before, ...args], {
    cwd,
    env: { ...process.env, ...environment },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const printed = { stdout: "", stderr: "" };
  for (const stream of Object.keys(printed)) {
    child[stream].setEncoding("utf8").on("data", (text) => (printed[stream] += text));
  }
  const ended = once(child, "close").then(([status]) => ({ status, ...printed }));
  return { child, printed, ended };
};

/** Runs `channel-partner` to its end, and gives `{status, stdout, stderr}`. */
export const runCommand = (args, options = {}) => launch(args, options).ended;

/** Asserts that a command that is running fails, and says this. */
export const assertRefusal = async (running, message) => {
  const { status, stderr } = await running;
  assert.equal(status, 1);
  assert.match(stderr, message);
};

/** Runs `channel-partner serve` or `demo` on a free port, and waits until it is ready. */
export const startServer = async (args, options) => {
  const { child, printed, ended } = launch([...args, "--port", "0"], options);
  const origin = await new Promise((resolve, reject) => {
    child.stdout.on("data", () => {
      const address = printed.stdout.match(/http:\/\/127\.0\.0\.1:\d+/);
      if (address) resolve(address[0]);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)), reject);
  });
  const transport = fetchFrom(origin);
  return {
    origin,
    printed,
    transport,
    pid: child.pid,
    /** The same person, talking to this server. */
    as: (person) => ({ ...person, ...createClient(transport, person.token) }),
    stop: (signal = "SIGTERM") => {
      child.kill(signal);
      return ended;
    },
  };
};
