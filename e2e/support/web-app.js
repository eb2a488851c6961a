import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { cp, mkdtemp, readFile, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { filesIn } from "../../scripts/support/run.js";
import { WEB_BUILD } from "../../server/src/plugins/web-app.js";
import { openSite } from "../../server/test/support/visits.js";
import { START } from "../../server/test/support/world.js";
import { startJourney } from "./journey.js";

const HASH = /(?<=[.-])[0-9a-f]{32}(?=\.(js|css|html)$)/;

/** Gives every script, style and page a new hash, as a release that changed them all would. */
const rebuild = async (folder) => {
  const renamed = [];
  for (const path of filesIn(folder)) {
    const [before] = path.match(HASH) ?? [];
    if (!before) continue;
    const after = randomBytes(16).toString("hex");
    await rename(path, path.replace(before, after));
    renamed.push([before, after]);
  }
  for (const path of filesIn(folder).filter((name) => /(\.js|index.*\.html)$/.test(name))) {
    const text = await readFile(path, "utf8");
    await writeFile(
      path,
      renamed.reduce((changed, pair) => changed.replaceAll(...pair), text),
    );
  }
};

/** A site on its own copy of the browser build, whose server can be stopped and upgraded. */
export const startWebAppJourney = async (t, options) => {
  const webBuild = await mkdtemp(join(tmpdir(), "channel-partner-web-"));
  await cp(WEB_BUILD, webBuild, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const world = await startJourney(t, { ...options, webBuild });
  t.after(() => rm(webBuild, { recursive: true }));
  const { server } = world.app;

  const stopServer = async () => {
    const closed = once(server.close(), "close");
    server.closeAllConnections();
    await closed;
  };
  const startServer = () =>
    once(server.listen(new URL(world.origin).port, "127.0.0.1"), "listening");

  return {
    ...world,
    site: await openSite(world),
    stopServer,
    startServer,
    upgrade: async () => {
      await stopServer();
      await rebuild(webBuild);
      await startServer();
    },
    /** The addresses of the build's files, as it is now. */
    buildFiles: () => filesIn(webBuild).map((path) => path.replace(webBuild, "/app")),
    open: (person, path, more) =>
      world.open(person, path, { serviceWorkers: "allow", clock: START, refusals: [0], ...more }),
  };
};

export const whenKeptForOffline = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");

export const buildOf = (page) => page.locator('meta[name="build"]').getAttribute("content");

/** The addresses of all that is in the browser's Cache Storage. */
export const cachedFiles = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
