// Files from outside are opened in a process of their own, so that a heavy or malformed one can
// neither slow the server's requests nor take its memory.
import { fork } from "node:child_process";
import { once } from "node:events";
import { FILE_PROBLEMS } from "#rules/files";

/**
 * Gives a function that opens one file at a time, in a process that it starts when needed.
 * `program` calls `serveFiles`, and a file is whatever that takes: its path, or its content.
 */
export const createChildInspector = (program = new URL("./process.js", import.meta.url)) => {
  let running = null;
  let idleTimer;

  const stop = (child) => {
    if (running === child) running = null;
    child.kill("SIGKILL");
  };

  const start = () => {
    const child = fork(program, {
      execArgv: ["--expose-gc", "--max-semi-space-size=2"],
      // pdf.js loads a canvas library, which would read every font on the machine.
      env: { ...process.env, DISABLE_SYSTEM_FONTS_LOAD: "1", MALLOC_ARENA_MAX: "2" },
      stdio: ["ignore", "ignore", "inherit", "ipc"],
    });
    // The inspection under way, if any, hears of these too and reports them.
    child.on("error", () => stop(child)).on("exit", () => stop(child));
    child.unref();
    child.channel.unref();
    return child;
  };

  return async (file, limits, unwanted) => {
    clearTimeout(idleTimer);
    const child = (running ??= start());
    const finished = new AbortController();
    const { signal } = finished;
    const overdue = setTimeout(() => stop(child), limits.waitMilliseconds);
    unwanted?.addEventListener("abort", () => stop(child), { signal });
    try {
      child.send({ file, limits });
      const { result, failure, spent } = await Promise.race([
        once(child, "message", { signal }).then(([message]) => message),
        once(child, "exit", { signal }).then(([code, killedBy]) =>
          killedBy
            ? { result: { problem: FILE_PROBLEMS.tooHeavy } }
            : { failure: { message: `The file inspector exited with code ${code}.` } },
        ),
      ]);
      if (spent) stop(child);
      if (failure) throw Object.assign(new Error(failure.message), failure);
      return result;
    } finally {
      finished.abort();
      clearTimeout(overdue);
      idleTimer = setTimeout(() => stop(child), limits.idleMilliseconds).unref();
    }
  };
};
