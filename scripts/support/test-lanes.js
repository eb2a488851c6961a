// Every suite's jobs wait in one queue, from which each lane takes the next when it is free.
import { fork } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { APP, ROOT, appTool } from "./run.js";

// All of Jest is one job, which on two busy cores can take a quarter of an hour.
const HUNG_AFTER = 45 * 60_000;

const PRELOAD = `--import=${new URL("./usual-priority.js", import.meta.url)}`;
const ENVIRONMENT = {
  ...process.env,
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ""} ${PRELOAD}`,
  TEST_DATABASE_URL: "",
};

const scratch = mkdtempSync(join(tmpdir(), "channel-partner-results-"));
process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));
const newResultFile = () => join(mkdtempSync(join(scratch, "run-")), "result.json");

/** Waits for a runner's end. One that fails without counting a failure has still failed. */
const countsOf = async (runner, resultFile, nameNow, read = (counts) => counts) => {
  const watchdog = setTimeout(() => runner.kill("SIGKILL"), HUNG_AFTER);
  runner.on("message", () => watchdog.refresh());
  const [code, signal] = await once(runner, "exit");
  clearTimeout(watchdog);
  const counts = existsSync(resultFile) ? read(JSON.parse(readFileSync(resultFile, "utf8"))) : {};
  if ((code === 0 && "passed" in counts) || counts.failed) return counts;
  console.log(`✖ The process that last ran ${nameNow()} ended with ${signal ?? `code ${code}`}.`);
  return { ...counts, failed: 1 };
};

const runJest = ({ suite, jestOptions }) => {
  const resultFile = newResultFile();
  const options = ["--runInBand", "--json", `--outputFile=${resultFile}`, ...jestOptions];
  const runner = fork(appTool("jest/bin/jest"), options, { cwd: APP, env: ENVIRONMENT });
  const read = (result) => ({
    passed: result.numPassedTests,
    failed: result.numFailedTests + result.numRuntimeErrorTestSuites,
    skipped: result.numPendingTests,
  });
  return countsOf(runner, resultFile, () => suite, read);
};

const runNodeTests = (queue) => {
  const resultFile = newResultFile();
  const runner = fork(new URL("./test-worker.js", import.meta.url), {
    cwd: ROOT,
    execArgv: ["--test-reporter=./scripts/support/test-reporter.js"],
    env: { ...ENVIRONMENT, TEST_COUNTS_FILE: resultFile },
  });
  let job = queue.shift();
  runner.send({ job });
  runner.on("message", () => {
    const next = queue[0]?.file && queue.shift();
    job = next ?? job;
    runner.send({ job: next });
  });
  return countsOf(runner, resultFile, () => job.file);
};

/**
 * Runs the jobs in order, `lanes` at a time, and gives the counts of each process that ran some.
 * A job is `{suite, file, env}` for node:test, or `{suite, jestOptions}`.
 */
export const runInLanes = async (jobs, lanes) => {
  const queue = [...jobs];
  const counts = [];
  const runLane = async () => {
    while (queue.length > 0) {
      counts.push(await (queue[0].file ? runNodeTests(queue) : runJest(queue.shift())));
    }
  };
  await Promise.all(Array.from({ length: lanes }, runLane));
  return counts;
};
