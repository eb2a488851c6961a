import assert from "node:assert/strict";
import { fork } from "node:child_process";
import { once } from "node:events";
import { test } from "node:test";

test("the inspector ends if the server is gone before it has started", async (t) => {
  const program = new URL("../../src/features/uploads/inspection/process.js", import.meta.url);
  const inspector = fork(program, { execArgv: [], stdio: ["ignore", "ignore", "inherit", "ipc"] });
  t.after(() => inspector.kill("SIGKILL"));
  inspector.disconnect();
  assert.deepEqual(await once(inspector, "exit", { signal: AbortSignal.timeout(30_000) }), [
    0,
    null,
  ]);
});
