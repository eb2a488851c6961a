import assert from "node:assert/strict";
import { test } from "node:test";
import { chromium } from "playwright-core";
import { findWholeChromium } from "../scripts/support/programs.js";
import { worldFor } from "../server/test/support/world.js";

const executablePath = findWholeChromium();

const findsInstallable = async (t) => {
  // A private window, which is what other journeys have, installs nothing.
  const args = ["--disable-background-networking"];
  const profile = await chromium.launchPersistentContext("", { executablePath, args });
  t.after(() => profile.close());
  profile.setDefaultTimeout(45_000);
  const { app, staff } = await worldFor(t);
  await staff.ok.patch("/developer", { name: "Sample Estates" });
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });
  const [page] = profile.pages();
  await page.addInitScript((token) => {
    localStorage["session-token"] = token;
    localStorage["persist:client"] = JSON.stringify({ session: '{"signedIn":true}' });
    // The browser's own question cannot be answered from here.
    window.BeforeInstallPromptEvent.prototype.prompt = async () => (window.wasAsked = true);
  }, staff.token);

  await page.goto(`${origin}/app/profile`);
  const install = page.getByRole("button", { name: /^Install the app/ });
  await install.waitFor();
  const devTools = await profile.newCDPSession(page);
  assert.deepEqual(await devTools.send("Page.getInstallabilityErrors"), {
    installabilityErrors: [],
  });
  const { errors, manifest } = await devTools.send("Page.getAppManifest");
  assert.deepEqual([errors, manifest.name], [[], "Sample Estates Channel Partner"]);

  await install.click();
  await install.waitFor({ state: "detached" });
  assert.ok(await page.evaluate(() => window.wasAsked));
};

// The headless shell installs nothing, and would find no fault with any page.
if (executablePath) {
  test("Chromium finds the app installable, and Profile offers to install it", findsInstallable);
}
