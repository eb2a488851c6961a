// The child's end of child.js.
import { constants, getPriority, setPriority } from "node:os";
import { Worker } from "node:worker_threads";

/** Answers each file that the server sends with `open(file)`, within the limits sent with it. */
export const serveFiles = (open) => {
  const watchdog = new Worker(new URL("./watchdog.js", import.meta.url), { execArgv: [] });
  // Only the line to the server keeps this process alive, even if the server dies while it starts.
  watchdog.unref();
  // After the watchdog has started: on Linux a thread takes the priority of the one that made it.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

  // pdf-lib warns of every odd object in a file, and this process shares the server's log.
  console.warn = () => {};

  process.on("message", async ({ file, limits }) => {
    watchdog.postMessage({ ...limits, since: process.cpuUsage() });
    const outcome = await open(file).then(
      (result) => ({ result }),
      ({ message, code, stack }) => ({ failure: { message, code, stack } }),
    );
    watchdog.postMessage(null);
    process.send({ ...outcome, spent: process.memoryUsage.rss() > limits.restingMemoryBytes });
    globalThis.gc();
  });

  process.on("disconnect", () => process.exit());
};
