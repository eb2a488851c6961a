// The browser build as an installed app. Over plain HTTP a browser has no service worker, so the
// app then needs its server to open, and still learns of upgrades.
import { focusManager, onlineManager } from "@tanstack/react-query";
import { MINUTE } from "#rules/time";
import { createSignal } from "../utils/createSignal";

const BASE = process.env.EXPO_BASE_URL;
const LOOK_EVERY = 3 * MINUTE;

const buildOf = (page) => page.querySelector('meta[name="build"]')?.content;
// Expo's development server has no build, and no worker.
const OWN_BUILD = buildOf(document);

/** Whether a reload would open another build than this window's. */
export const hasNewVersion = createSignal(false);

/** A function that brings up the browser's own question, while it offers to install the app. */
export const installOffer = createSignal(null);

// Through the worker, if there is one, so a build is announced only once all of it is stored.
const compareBuilds = async () => {
  const html = await (await fetch(`${BASE}/`)).text();
  const build = buildOf(new DOMParser().parseFromString(html, "text/html"));
  if (build) hasNewVersion.set(build !== OWN_BUILD);
};

const updateWorker = async () => (await navigator.serviceWorker?.getRegistration())?.update();

/** Never rejects: with no server or no storage there is nothing to learn until the next look. */
export const lookForNewVersion = () => Promise.allSettled([updateWorker(), compareBuilds()]);

/** Whether an upgrade has taken one of this build's files from the server. */
export const isGone = (address) =>
  fetch(address, { method: "HEAD" }).then(
    ({ status }) => status === 404,
    () => false,
  );

let isWanted = false;

const register = () =>
  navigator.serviceWorker
    ?.register(`${BASE}/service-worker.js`, { scope: BASE })
    .catch((error) => console.warn("The app is not yet kept for offline use.", error));

/** Has the whole app downloaded and stored, so it is for when someone has signed in. */
export const keepForOffline = () => {
  if (!OWN_BUILD) return;
  isWanted = true;
  register();
};

const lookIfInUse = () => {
  if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
  // A first download that was cut short leaves no worker to update.
  if (isWanted) register();
  lookForNewVersion();
};

const offerInstalling = (event) =>
  installOffer.set(() => {
    installOffer.set(null);
    return event.prompt();
  });

export const startWebApp = () => {
  if (!OWN_BUILD) return;
  setInterval(lookIfInUse, LOOK_EVERY);
  focusManager.subscribe(lookIfInUse);
  onlineManager.subscribe(lookIfInUse);
  navigator.serviceWorker?.addEventListener("controllerchange", lookForNewVersion);
  window.addEventListener("beforeinstallprompt", offerInstalling);
  window.addEventListener("appinstalled", () => installOffer.set(null));
};
