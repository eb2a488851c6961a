const isOfTheApi = ({ pathname }) => !pathname.startsWith("/app");
const isSave = (request) => request.method() !== "GET" && !request.url().endsWith("/saves/check");

export const DOUBT = "We couldn't tell whether this went through";
export const NOT_ARRIVED = "That didn't go through, and nothing was changed.";

/** No request is answered, though the app still loads, as from a phone's own storage. */
export const loseServer = async (page) => {
  page.expectRefusal(0);
  await page.context().route(isOfTheApi, (route) => route.abort());
};

/**
 * The signal dies with the next save, which either `arrives` or does not. `restore()` brings it
 * back, and `saves` has every save that the browser has sent since.
 */
export const cutNextSave = async (page, { arrives }) => {
  const context = page.context();
  const saves = [];
  let isDead = false;
  page.expectRefusal(0);
  await context.unroute(isOfTheApi);
  await context.route(isOfTheApi, async (route) => {
    const isFirstSave = isSave(route.request()) && saves.push(route.request().url()) === 1;
    if (isFirstSave && arrives) await route.fetch();
    isDead ||= isFirstSave;
    await (isDead ? route.abort() : route.continue());
  });

  const restore = async () => {
    isDead = false;
    // The app asks at once when the network changes, and otherwise only every few seconds.
    await context.setOffline(true);
    await context.setOffline(false);
  };
  return { saves, restore };
};

/** Keeps back the requests for an address. Gives a function that lets them, and later ones, go. */
export const holdRequests = async (page, url) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return release;
};

/** Waits until the screens' data that the phone has stored holds all of these. */
export const whenStored = (page, ...texts) =>
  page.waitForFunction(
    (all) => all.every((text) => localStorage["query-cache"]?.includes(text)),
    texts,
  );
