// Runs the suites named on the command line, or else all but the slow one.
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync } from "node:fs";
import { availableParallelism, tmpdir } from "node:os";
import { join } from "node:path";
import { ensureInstalled } from "./support/install.js";
import { startPostgres } from "./support/postgres.js";
import { findChromium, findOrInstall, findPostgres } from "./support/programs.js";
import { APP, ROOT, announce, appTool, stopWith, succeeds } from "./support/run.js";
import { ensureWebBuild } from "./support/web-build.js";

const scratch = mkdtempSync(join(tmpdir(), "channel-partner-results-"));
const resultFile = join(scratch, "result.json");
process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));
process.on("SIGINT", () => process.exit(130));

// A runner that fails without counting a failure has still failed.
const countsOf = (succeeded, read = (counts) => counts) => {
  const counts = existsSync(resultFile) ? read(JSON.parse(readFileSync(resultFile, "utf8"))) : {};
  rmSync(resultFile, { force: true });
  return { ...counts, failed: counts.failed || (succeeded ? 0 : 1) };
};

const nodeTests = (folder, { env, atOnce = availableParallelism() } = {}) => {
  const files = readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => join(folder, file));
  const options = [
    "--test-reporter=./scripts/support/test-reporter.js",
    `--test-concurrency=${atOnce}`,
    "--test-timeout=900000",
  ];
  return countsOf(
    succeeds(process.execPath, ["--test", ...options, ...files], {
      env: { TEST_COUNTS_FILE: resultFile, TEST_DATABASE_URL: "", ...env },
    }),
  );
};

const jestTests = () =>
  countsOf(
    succeeds(process.execPath, [appTool("jest/bin/jest"), "--json", `--outputFile=${resultFile}`], {
      cwd: APP,
    }),
    (result) => ({
      passed: result.numPassedTests,
      failed: result.numFailedTests + result.numRuntimeErrorTestSuites,
      skipped: result.numPendingTests,
    }),
  );

const withPostgres = async (run) => {
  const postgres = await startPostgres();
  try {
    return run({ TEST_DATABASE_URL: postgres.url });
  } finally {
    postgres.remove();
  }
};

const POSTGRES = {
  find: () => findOrInstall(findPostgres, "postgresql"),
  advice: "Install PostgreSQL, and put its initdb on the PATH.",
};
const CHROMIUM = {
  find: () => findOrInstall(findChromium, "chromium-headless-shell"),
  advice: "Install Chromium or Chrome, or set CHROMIUM_PATH to it.",
};
// A journey keeps about two cores busy, except while it waits.
const journeysAtOnce = Math.floor(availableParallelism() / 2) + 1;

const SUITES = {
  rules: { title: "The rules", run: () => nodeTests("rules/test") },
  sqlite: { title: "The API on SQLite", run: () => nodeTests("server/test") },
  postgres: {
    title: "The API on PostgreSQL",
    needs: [POSTGRES],
    run: () => withPostgres((env) => nodeTests("server/test", { env })),
  },
  components: { title: "Components, as iOS and as Android", run: jestTests },
  journeys: {
    title: "Journeys in Chromium",
    needs: [CHROMIUM],
    run: async () => {
      await ensureWebBuild();
      return nodeTests("e2e", { env: { CHROMIUM_PATH: findChromium() }, atOnce: journeysAtOnce });
    },
  },
  slow: {
    title: "Faults, several servers, installing and the phone build",
    needs: [POSTGRES, CHROMIUM],
    run: async () => {
      await ensureWebBuild();
      return nodeTests("operations", { env: { CHROMIUM_PATH: findChromium() } });
    },
  },
};

const named = process.argv.slice(2);
const unknown = named.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) stopWith(`There is no suite "${unknown}". Try: ${Object.keys(SUITES).join(", ")}.`);

ensureInstalled();
const total = { passed: 0, failed: 0, skipped: 0 };
for (const name of named.length ? named : Object.keys(SUITES).filter((key) => key !== "slow")) {
  const { title, needs = [], run } = SUITES[name];
  announce(title);
  const missing = needs.find(({ find }) => !find());
  if (missing) console.log(`Skipped: ${title}. ${missing.advice}`);
  const counts = missing ? { skipped: 1 } : await run();
  for (const outcome of Object.keys(total)) total[outcome] += counts[outcome] ?? 0;
}

const failed = total.failed + (process.env.CI === "true" ? total.skipped : 0);
console.log(`\n${total.passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
