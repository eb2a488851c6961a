// The browser build as an installed app, with its service worker, which other journeys block.
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { formatVisitCode } from "#rules/visits/code";
import { makePdf, upload } from "../server/test/support/files.js";
import { makePdfNeedingMap } from "../server/test/support/odd-pdfs.js";
import { at } from "../server/test/support/visits.js";
import { SMALL_PHONE } from "./support/journey.js";
import { fillLead } from "./support/leads.js";
import { whenStored } from "./support/signal.js";
import { buildOf, cachedFiles, startWebAppJourney, whenKeptForOffline } from "./support/web-app.js";

const NEW_VERSION = "A new version is ready.";
const RELEASED = new URL("../app/test/released-phones/0.1.0.json", import.meta.url);
const OPTIONAL = /sentry|viewer/;
const viewerOf = (url) => `viewer?${new URLSearchParams({ url, title: "Price list" })}`;
const reloadedBy = (page, act) => Promise.all([page.waitForEvent("load"), act()]);
const waitMinutes = (page) => page.clock.fastForward("03:01");

/** Every address that the server is asked for from now on. */
const watchRequests = ({ app }) => {
  const addresses = [];
  app.server.on("request", ({ url }) => addresses.push(url));
  return addresses;
};

test("after one sign-in any screen opens with the server stopped, and only the build is cached", async (t) => {
  const world = await startWebAppJourney(t);
  const { site } = world;
  const lead = await world.lead(site.agent, { name: "Asha Rao", projectId: site.project.id });
  const visit = await site.bookConfirmed(at("12:00"), { lead });
  const document = await upload(site.agent, await makePdfNeedingMap("2 BHK"));
  const asked = watchRequests(world);
  const page = await world.open(null, "", { viewport: SMALL_PHONE });

  await page.button("Send code").waitFor();
  await page.waitForLoadState("networkidle");
  assert.deepEqual(
    asked.filter((address) => /service-worker|SignedInApp|sentry|viewer/.test(address)),
    [],
  );
  await world.signInOnScreen(page, site.agent.phone);
  await whenKeptForOffline(page);
  await whenStored(page, visit.code, "/home");
  assert.deepEqual(
    (await cachedFiles(page)).filter((file) => OPTIONAL.test(file)),
    [],
  );

  asked.length = 0;
  await page.reload();
  await page.see("Asha Rao");
  const ofTheShell = /^\/app\/($|index|_expo|assets)/;
  assert.deepEqual(
    asked.filter((address) => ofTheShell.test(address)),
    [],
  );

  await page.visit(viewerOf(document));
  await page.see("100%");
  await page.soon(async () => assert.match(String(await cachedFiles(page)), /character-maps/));
  await page.visit(new URL(visit.passUrl, world.origin).href);
  await page.see(formatVisitCode(visit.code));

  await world.stopServer();
  await (await page.context().newCDPSession(page)).send("Network.clearBrowserCache");
  await assert.rejects(page.reload(), /ERR_CONNECTION_REFUSED/);
  const again = await page.openAnotherTab(`visits/${visit.id}`);
  await page.close();
  await again.see(formatVisitCode(visit.code));
  await again.see("You're offline");
  await again.shot("web-app/offline");
  const answersTo = (paths) =>
    Promise.all(
      paths.map((path) =>
        fetch(path).then(
          () => true,
          () => false,
        ),
      ),
    );
  const paths = ["/app/leads", "/me", "/config", document, visit.passUrl];
  assert.deepEqual(await again.evaluate(answersTo, paths), [true, false, false, false, false]);
  await again.visit(`${world.origin}/app`);
  await again.see("Asha Rao");

  const strangers = async () =>
    (await cachedFiles(again)).filter((file) => !world.buildFiles().includes(file));
  assert.deepEqual(await strangers(), []);
  await world.startServer();
  await again.openTab("Profile");
  await again.button("Sign out").click();
  await again.sheet().getByRole("button", { name: "Sign out" }).click();
  await again.button("Send code").waitFor();
  assert.deepEqual(await strangers(), []);
});

test("an upgrade is offered to an open window, and waits for what is being typed", async (t) => {
  const world = await startWebAppJourney(t);
  const { agent } = world.site;
  const page = await world.open(agent, "leads", { viewport: SMALL_PHONE });
  await whenKeptForOffline(page);
  const first = await buildOf(page);
  const firstScripts = world
    .buildFiles()
    .filter((file) => /_expo.*\.js$/.test(file) && !OPTIONAL.test(file));
  await page.button("Add lead").click();
  await page.field("Name").fill("Asha Rao");

  await world.upgrade();
  await waitMinutes(page);
  await page.see(`${NEW_VERSION} You can reload once you have finished here.`);
  assert.equal(await page.button("Reload").count(), 0);
  assert.equal(await page.field("Name").inputValue(), "Asha Rao");
  await page.shot("web-app/new-version-waits");

  await world.stopServer();
  const load = (files) => Promise.all(files.map(async (file) => (await fetch(file)).ok));
  assert.ok((await page.evaluate(load, firstScripts)).every(Boolean), "the window keeps its files");
  await fillLead(page, "Asha Rao", "98765 43210");
  await page.see("Pending");
  // The toast covers the offer.
  await page.clock.fastForward("00:10");
  await page.shot("web-app/new-version");
  await page.checkAccess();
  await reloadedBy(page, () => page.button("Reload").click());
  await page.see("Pending");
  assert.notEqual(await buildOf(page), first);
  await page.seeNo(NEW_VERSION);

  await world.startServer();
  await world.upgrade();
  await waitMinutes(page);
  await page.seeNo("Pending");
  assert.equal((await agent.ok.get("/leads?q=Asha")).items.length, 1);
  await waitMinutes(page);
  await page.see(NEW_VERSION);
  await page.soon(async () => assert.equal((await page.evaluate(() => caches.keys())).length, 2));
});

test("with no worker, as over plain HTTP, a part that an upgrade took away opens the new version", async (t) => {
  const world = await startWebAppJourney(t);
  const { agent } = world.site;
  const document = await upload(agent, await makePdf({ title: "Price list", lines: ["2 BHK"] }));
  const page = await world.open(null, "", {
    refusals: [0, 404],
    crashes: ["SignedInApp-"],
    beforeOpening: (blank) => blank.addInitScript(() => delete Navigator.prototype.serviceWorker),
  });
  await page.button("Send code").waitFor();
  const first = await buildOf(page);

  await world.upgrade();
  await reloadedBy(page, () => world.signInOnScreen(page, agent.phone));
  await page.openTab("Profile");
  const second = await buildOf(page);
  assert.notEqual(second, first);

  await world.upgrade();
  await waitMinutes(page);
  await page.see(NEW_VERSION);
  const goTo = (address) => {
    history.pushState(null, "", address);
    dispatchEvent(new PopStateEvent("popstate"));
  };
  await reloadedBy(page, () => page.evaluate(goTo, `/app/${viewerOf(document)}`));
  await page.see("100%");
  assert.notEqual(await buildOf(page), second);
  assert.deepEqual(await cachedFiles(page), []);
});

test("a browser that was on 0.1.0 keeps its draft, and from its next load opens offline", async (t) => {
  const world = await startWebAppJourney(t);
  const applicant = await world.signIn();
  const { member } = await applicant.ok.get("/me");
  const phones = JSON.parse(await readFile(RELEASED, "utf8"));
  const stored = phones.applicant.storage["persist:client"];
  const { memberId } = JSON.parse(JSON.parse(stored).session);
  const page = await world.open(applicant, `${world.origin}/health`, { refusals: [0, 404] });
  await page.evaluate(
    (text) => (localStorage["persist:client"] = text),
    stored.replaceAll(memberId, member.id),
  );

  await page.visit("");
  await page.seeValue("IFSC", "HDFC0001234");
  await whenKeptForOffline(page);
  await whenStored(page, member.id);
  await world.stopServer();
  await page.reload();
  await page.seeValue("IFSC", "HDFC0001234");
});
