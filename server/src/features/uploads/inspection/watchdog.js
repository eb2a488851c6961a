// A thread of its own, because a PDF that never finishes inflating blocks the main one, and
// V8's heap limit does not count the buffers that it inflates into.
import { parentPort } from "node:worker_threads";

const CHECK_EVERY_MILLISECONDS = 25;
let timer;

parentPort.on("message", (watch) => {
  clearInterval(timer);
  if (!watch) return;
  timer = setInterval(() => {
    const { user, system } = process.cpuUsage(watch.since);
    const overTime = (user + system) / 1000 > watch.processorMilliseconds;
    if (overTime || process.memoryUsage.rss() > watch.memoryBytes) {
      process.kill(process.pid, "SIGKILL");
    }
  }, CHECK_EVERY_MILLISECONDS);
});
