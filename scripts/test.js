// Runs the suites named on the command line, or else all but the slow one.
import { readdirSync, statSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { ensureInstalled } from "./support/install.js";
import { startPostgres } from "./support/postgres.js";
import { findChromium, findOrInstall, findPostgres } from "./support/programs.js";
import { ROOT, announce, stopWith } from "./support/run.js";
import { runInLanes } from "./support/test-lanes.js";
import { ensureWebBuild } from "./support/web-build.js";

process.on("SIGINT", () => process.exit(130));

// One more than the cores, since tests also wait.
const LANES = Number(process.env.TEST_LANES) || availableParallelism() + 1;

const sizeOf = (file) => statSync(join(ROOT, file)).size;

/** A job for each test file in the folder, the largest first. */
const filesIn = (folder, env) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => join(folder, file))
    .sort((one, other) => sizeOf(other) - sizeOf(one))
    .map((file) => ({ file, env }));

const inBrowser = async (folder) => {
  await ensureWebBuild();
  return filesIn(folder, { CHROMIUM_PATH: findChromium() });
};

const POSTGRES = {
  find: () => findOrInstall(findPostgres, "postgresql"),
  advice: "Install PostgreSQL, and put its initdb on the PATH.",
};
const CHROMIUM = {
  find: () => findOrInstall(findChromium, "chromium-headless-shell"),
  advice: "Install Chromium or Chrome, or set CHROMIUM_PATH to it.",
};

// Those with the longest jobs come first, so that the lanes end together.
const SUITES = {
  components: { jobs: () => [{ jestOptions: [] }] },
  slow: { needs: [POSTGRES, CHROMIUM], jobs: () => inBrowser("operations") },
  journeys: { needs: [CHROMIUM], jobs: () => inBrowser("e2e") },
  postgres: {
    needs: [POSTGRES],
    jobs: async () => filesIn("server/test", { TEST_DATABASE_URL: (await startPostgres()).url }),
  },
  sqlite: { jobs: () => filesIn("server/test") },
  rules: { jobs: () => filesIn("rules/test") },
};

const named = process.argv.slice(2);
const unknown = named.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) stopWith(`There is no suite "${unknown}". Try: ${Object.keys(SUITES).join(", ")}.`);
const suites = Object.keys(SUITES).filter((name) =>
  named.length > 0 ? named.includes(name) : name !== "slow",
);

ensureInstalled();
const jobs = [];
const total = { passed: 0, failed: 0, skipped: 0 };
for (const suite of suites) {
  const missing = SUITES[suite].needs?.find(({ find }) => !find());
  if (missing) {
    console.log(`Skipped: the suite "${suite}". ${missing.advice}`);
    total.skipped += 1;
  } else {
    jobs.push(...(await SUITES[suite].jobs()).map((job) => ({ suite, ...job })));
  }
}

announce(`Running ${suites.join(", ")}, ${LANES} at a time.`);
for (const counts of await runInLanes(jobs, LANES)) {
  for (const outcome of Object.keys(total)) total[outcome] += counts[outcome] ?? 0;
}

const failed = total.failed + (process.env.CI === "true" ? total.skipped : 0);
console.log(`\n${total.passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
