import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, test } from "node:test";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { launchChromium } from "../e2e/support/chromium.js";
import { whenKeptForOffline } from "../e2e/support/web-app.js";
import { openWindow } from "../e2e/support/window.js";
import { ROOT } from "../scripts/support/run.js";
import { sampleCertificate } from "../server/test/support/certificates/index.js";
import { createClient } from "../server/test/support/client.js";
import { upload } from "../server/test/support/files.js";
import { readingOf } from "../server/test/support/readings.js";
import { createInstallation, inDays, preloading } from "./support/installation.js";
import { startServer } from "./support/processes.js";

// Without what `npm run` adds, npm behaves as it would in a new terminal.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_TEST_)/.test(name)),
  ),
  // Where SQLite's driver has to be compiled, this saves minutes.
  CFLAGS: "-O0",
  CXXFLAGS: "-O0",
};
const npm = async (cwd, ...args) =>
  (await promisify(execFile)("npm", args, { cwd, env, maxBuffer: 64 << 20 })).stdout;

const SOURCES = {
  "the tarball of npm pack": async (folder) => {
    const printed = await npm(ROOT, "pack", "--pack-destination", folder);
    return join(folder, printed.trim().split("\n").at(-1));
  },
  "a git URL": () => `git+${pathToFileURL(ROOT)}`,
};

const seeInBrowser = async (t, { origin }, token, path, text) => {
  const browser = await launchChromium();
  t.after(() => browser.close());
  const faults = [];
  const page = await openWindow({ browser, origin, faults }, token, path, {
    serviceWorkers: "allow",
  });
  await page.see(text);
  // The worker takes over only if the package holds every file that it stores.
  if (token) await whenKeptForOffline(page);
  assert.deepEqual(faults, []);
};

describe("installed outside the checkout", { concurrency: true }, () => {
  for (const [name, locate] of Object.entries(SOURCES)) {
    test(`from ${name}, serve and demo run the core job with the web app and no network`, async (t) => {
      const cwd = await mkdtemp(join(tmpdir(), "channel-partner-installed-"));
      t.after(() => rm(cwd, { recursive: true, force: true }));
      await writeFile(join(cwd, "package.json"), "{}");
      await npm(cwd, "install", "--no-audit", "--no-fund", "--prefer-offline", await locate(cwd));
      const installed = { cwd, program: [join(cwd, "node_modules/.bin/channel-partner")] };

      const installation = await createInstallation(t, installed);
      const server = await installation.serve(preloading("no-network.js"));
      const business = await installation.businessOn(server);
      const owner = await business.firm();
      const visit = await owner.ok.post("/visits", {
        leadId: (await business.lead(owner)).id,
        projectId: (await business.project()).id,
        scheduledAt: inDays(2, "11:00"),
        attendees: 2,
      });
      await business.staff.ok.post(`/visits/${visit.id}/confirm`);
      await seeInBrowser(t, server, owner.token, `visits/${visit.id}`, visit.leadName);

      const [reraNumber, filesBefore] = ["A52100004321", await readdir(cwd)];
      for (const form of ["photo", "scan"]) {
        const url = await upload(owner, await sampleCertificate({ form, reraNumber }));
        assert.equal((await readingOf(owner, url)).reraNumber, reraNumber);
      }
      assert.deepEqual(await readdir(cwd), filesBefore);

      const demo = await startServer(["demo"], installed);
      t.after(() => demo.stop());
      const { sampleAccounts } = await createClient(demo.transport).ok.get("/config");
      await seeInBrowser(t, demo, null, "", sampleAccounts[0].name);
    });
  }
});
