// Opens the app with no network. It stores and answers with the build's own files, and nothing else.
// scripts/support/installable.js supplies BUILD, and the server POLICY.
/* global BUILD, POLICY */
import { clientsClaim, setCacheNameDetails } from "workbox-core";
import { createHandlerBoundToURL, precache } from "workbox-precaching";
import { registerRoute } from "workbox-routing";
import { CacheFirst } from "workbox-strategies";

const PREFIX = "channel-partner";
const CACHE = `${PREFIX}-${BUILD.id}`;
const SCREEN = /^\/app(\/(.*\/)?[^./]*)?$/;

setCacheNameDetails({ prefix: PREFIX, precache: BUILD.id, suffix: "" });
// The stored page keeps its headers, so it is fetched again when the server's policy changes.
precache([{ url: BUILD.page, revision: POLICY }, ...BUILD.needed]);

const ours =
  (matches) =>
  ({ sameOrigin, url }) =>
    sameOrigin && matches(url.pathname);

registerRoute(
  ours((path) => SCREEN.test(path)),
  createHandlerBoundToURL(BUILD.page),
);
registerRoute(
  ours((path) => BUILD.optional.includes(path)),
  new CacheFirst({ cacheName: CACHE }),
);
// From any cache, since a window that is still on the previous build asks for that build's files.
registerRoute(
  ours((path) => path.startsWith("/app/")),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

self.addEventListener("install", (event) => {
  // Where the browser knows this, a call to the API does not even wait for the worker to wake.
  event.addRoutes?.([
    { condition: { urlPattern: "/app*" }, source: "fetch-event" },
    { condition: { urlPattern: "/*" }, source: "network" },
  ]);
  self.skipWaiting();
});

const dropAllButPreviousBuild = async () => {
  const others = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
};

self.addEventListener("activate", (event) => event.waitUntil(dropAllButPreviousBuild()));
clientsClaim();
