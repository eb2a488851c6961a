// Runs the test files that test-lanes.js hands it, one after another. A process for each file
// would spend longer loading the server than testing it.
import { once } from "node:events";
import { describe } from "node:test";
import { pathToFileURL } from "node:url";

const LONGEST_TIDYING = 60_000;
const usualEnvironment = { ...process.env };

const setEnvironment = (env) => {
  for (const name of Object.keys(process.env)) delete process.env[name];
  Object.assign(process.env, usualEnvironment, env);
};

const nextJob = async () => (await once(process, "message"))[0].job;

for (let job = await nextJob(); job; job = await nextJob()) {
  const { suite, file, env } = job;
  setEnvironment(env);
  // A file that two suites run is a new module to each.
  await describe(`${suite}: ${file}`, () => import(`${pathToFileURL(file)}?${suite}`));
  process.send("done");
}
process.disconnect();

setTimeout(() => {
  console.log(`A test has left something running: ${process.getActiveResourcesInfo().join(", ")}.`);
  process.exit(1);
}, LONGEST_TIDYING).unref();
