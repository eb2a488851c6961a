import { readFile } from "node:fs/promises";
import { constants, getPriority, setPriority } from "node:os";
import { Worker } from "node:worker_threads";
import { FILE_PROBLEMS, UPLOAD_FORMATS, recogniseFile, sizeProblem } from "#rules/files";

const watchdog = new Worker(new URL("./watchdog.js", import.meta.url), { execArgv: [] });
// Only the line to the server keeps this process alive, even if the server dies while it starts.
watchdog.unref();
// After the watchdog has started: on Linux a thread takes the priority of the one that made it.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

// pdf-lib warns of every odd object in a file, and this process shares the server's log.
console.warn = () => {};

const nameOfKind = async (content) => {
  const { fileTypeFromBuffer } = await import("file-type");
  return (await fileTypeFromBuffer(content))?.ext.toUpperCase();
};

const inspect = async (path) => {
  const content = await readFile(path);
  if (content.length === 0) return { problem: FILE_PROBLEMS.empty };

  const file = recogniseFile(content);
  if (!UPLOAD_FORMATS.includes(file?.format)) {
    return { problem: FILE_PROBLEMS.otherKind(await nameOfKind(content)) };
  }
  const problem = sizeProblem(file.kind, content.length);
  if (problem) return { problem };

  // Each library takes tens of megabytes, so it is loaded by the first file that needs it.
  if (file.kind === "pdf") return (await import("./pdf.js")).readPdf(content);
  return (await import("./image.js")).cleanImage(content, path);
};

process.on("message", async ({ path, limits }) => {
  watchdog.postMessage({ ...limits, since: process.cpuUsage() });
  const outcome = await inspect(path).then(
    (result) => ({ result }),
    ({ message, code, stack }) => ({ failure: { message, code, stack } }),
  );
  watchdog.postMessage(null);
  process.send({ ...outcome, spent: process.memoryUsage.rss() > limits.restingMemoryBytes });
  globalThis.gc();
});

process.on("disconnect", () => process.exit());
