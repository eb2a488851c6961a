// Run at a release that adds a migration: keeps a small store written by this version, with
// what its people could read, for upgrades.test.js to open in every later one.
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { gzipSync } from "node:zlib";
import { version } from "../server/src/version.js";
import { makeEverything } from "../server/test/support/everything.js";
import { START } from "../server/test/support/world.js";
import { createInstallation, stoppedAt } from "./support/installation.js";
import { readEverything } from "./support/reading.js";

const folder = fileURLToPath(new URL(`./released-stores/${version}`, import.meta.url));
let cleanUp;
const installation = await createInstallation({ after: (work) => (cleanUp = work) });
try {
  await mkdir(installation.environment.DATA_DIR);
  await writeFile(
    installation.layout.secret,
    "sample-secret-of-a-store-that-holds-only-sample-data",
  );
  const business = await installation.businessOn(await installation.serve(stoppedAt(START)));
  const { owner } = await makeEverything(business, START);
  const people = { owner, staff: business.staff };
  const expected = {
    now: START,
    phones: { owner: owner.phone, staff: business.staff.phone },
    replies: await readEverything(people),
  };
  await installation.insist(["backup", folder]);
  await writeFile(join(folder, "expected.json.gz"), gzipSync(JSON.stringify(expected)));
} finally {
  await cleanUp();
}
