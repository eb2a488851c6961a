import assert from "node:assert/strict";
import { createStoppableClock } from "../../server/src/clock.js";
import { buildDemo } from "../../server/src/demo/build.js";
import { PEOPLE } from "../../server/src/demo/cast.js";
import { readSettings } from "../../server/src/settings.js";
import { createClient, injectInto } from "../../server/test/support/client.js";
import { START, startWorld } from "../../server/test/support/world.js";
import { borrowChromium } from "./chromium.js";
import { openWindow } from "./window.js";

export { DESK, PHONE, SMALL_PHONE } from "./window.js";

const withBrowser = async (t, world) => {
  const origin = await world.app.listen({ host: "127.0.0.1", port: 0 });
  const browser = await borrowChromium();
  const faults = [];
  t.after(async () => {
    await browser.close().finally(world.close);
    assert.deepEqual(faults, [], "the browser's console has errors");
  });

  /**
   * A new window at `path`, signed in as `person` (a client with a token), or signed out with null.
   * Options: `viewport`, `zone`, `clock` (the phone's own), `refusals` (statuses) and `crashes`
   * (messages) that the journey provokes, and a browser context's options.
   */
  const open = (person, path = "", options = {}) =>
    openWindow({ browser, origin, faults }, person?.token, path, options);

  const signInOnScreen = async (page, phone) => {
    await page.field("Mobile number").fill(phone);
    const [reply] = await Promise.all([
      page.waitForResponse("**/auth/otp/request"),
      page.button("Send code").click(),
    ]);
    await page.field("Code").fill((await reply.json()).code ?? world.codeFor(phone));
  };

  return { ...world, origin, open, signInOnScreen };
};

/** All of `startWorld`, listening, with a browser. Both close when the test ends. */
export const startJourney = async (t, options) => withBrowser(t, await startWorld(options));

/** The same on the sample data. `await as("owner")` signs in someone from the sample's cast. */
export const startSampleJourney = async (t, { now = START, empty } = {}) => {
  const clock = createStoppableClock(now);
  const app = await buildDemo({ settings: readSettings({}), clock, empty });
  const anonymous = createClient(injectInto(app));

  const as = async (key) => {
    const { phone } = PEOPLE[key];
    const { code } = await anonymous.ok.post("/auth/otp/request", { phone });
    const { body } = await anonymous.post("/auth/otp/verify", { phone, code });
    return { ...createClient(injectInto(app), body.token ?? body.renewalToken), phone };
  };

  return withBrowser(t, { app, clock, anonymous, as, close: () => app.close() });
};
