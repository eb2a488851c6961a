import assert from "node:assert/strict";
import { mkdir } from "node:fs/promises";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { eventually } from "../../operations/support/eventually.js";
import { findViolations } from "./accessibility.js";
import { settle, watchActivity } from "./activity.js";

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };
export const DESK = { width: 1280, height: 800 };

const SHOTS = process.env.SHOTS_DIR ?? fileURLToPath(new URL("../shots", import.meta.url));
const PATIENCE = 45_000;
const MAX_TURNS = 300;
// Playwright's clock sets a timer in every frame, and the one that prints allows no script.
const CLOCK_IN_PRINT_FRAME = "Blocked script execution in 'about:srcdoc'";
const FAILED_REQUEST = /^Failed to load resource: (?:.* status of (\d+)|net::)/;

/** What the app keeps in a browser once someone has signed in. */
const storedSession = (token) => [
  { name: "session-token", value: token },
  {
    name: "persist:client",
    value: JSON.stringify({ session: JSON.stringify({ signedIn: true }) }),
  },
];

const watchForFaults = (page, faults, crashes) => {
  const expected = new Set();
  const isProvoked = (text) =>
    [CLOCK_IN_PRINT_FRAME, ...crashes].some((crash) => text.includes(crash));
  page.on("pageerror", (error) => {
    if (!isProvoked(error.message)) faults.push(error.stack ?? error.message);
  });
  page.on("console", (message) => {
    if (message.type() !== "error" || isProvoked(message.text())) return;
    const request = message.text().match(FAILED_REQUEST);
    if (request && expected.has(Number(request[1] ?? 0))) return;
    faults.push(`${message.text()} (${message.location().url})`);
  });
  return expected;
};

/** A Playwright page on the app, with a few helpers. Its console errors are added to `faults`. */
export const openWindow = async ({ browser, origin, faults }, token, path, options) => {
  const {
    viewport = PHONE,
    zone = "Asia/Kolkata",
    clock,
    refusals = [],
    crashes = [],
    beforeOpening,
    ...more
  } = options;
  const context = await browser.newContext({
    viewport,
    timezoneId: zone,
    locale: "en-IN",
    // Playwright cannot route what a worker answers.
    serviceWorkers: "block",
    storageState: {
      cookies: [],
      origins: token ? [{ origin, localStorage: storedSession(token) }] : [],
    },
    ...more,
  });
  context.setDefaultTimeout(PATIENCE);
  if (clock) await context.clock.setSystemTime(clock);
  // After the clock, which it watches. So a journey that uses `page.clock` opens with a `clock`.
  await context.addInitScript(watchActivity);
  return openPage({ context, origin, faults, refusals, crashes, beforeOpening }, path);
};

const openPage = async (setting, path) => {
  const { context, origin, faults, refusals, crashes, beforeOpening } = setting;
  const page = await context.newPage();
  const expected = watchForFaults(page, faults, crashes);

  const helpers = {
    /** Opens a screen by its address, such as `leads/123`, or any page by its whole address. */
    visit: (to) => page.goto(new URL(to.replace(/^\//, ""), `${origin}/app/`).href),
    /** A second browser tab, which shares this one's storage and connection. */
    openAnotherTab: (to) => openPage(setting, to),
    button: (name) => page.getByRole("button", { name, exact: true }),
    field: (name) => page.getByRole("textbox", { name, exact: true }),
    heading: (name) => page.getByRole("heading", { name, exact: true }),
    sheet: () => page.getByRole("dialog").last(),
    openTab: (name) => page.locator(`a[role="tab"][aria-label="${name}"]`).click(),
    /** Waits until this text shows on the screen in front. */
    see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    seeNo: (text) =>
      page.getByText(text).filter({ visible: true }).first().waitFor({ state: "detached" }),
    /** Waits until a check of what the screen shows stops throwing. */
    soon: (check) => eventually({ signal: AbortSignal.timeout(PATIENCE) }, check),
    seeValue: (name, value) =>
      helpers.soon(async () => assert.equal(await helpers.field(name).inputValue(), value)),
    /** Turns the wheel where the mouse is until this shows. */
    scrollTo: async (locator, pixelsATurn) => {
      for (let turn = 0; !(await locator.isVisible()); turn += 1) {
        assert.ok(turn < MAX_TURNS, `${locator} was not reached`);
        await page.mouse.wheel(0, pixelsATurn);
        await settle(page);
      }
    },
    /** Declares the statuses that this journey provokes; 0 is a request that gets no answer. */
    expectRefusal: (...statuses) => statuses.forEach((status) => expected.add(status)),
    /** Going offline waits for what is loading, so that it always cuts the same things. */
    setOffline: async (offline) => {
      expected.add(0);
      if (offline) await settle(page);
      await context.setOffline(offline);
      await page.waitForFunction((isOnline) => navigator.onLine === isOnline, !offline);
    },
    settle: () => settle(page),
    shot: async (name, options) => {
      const file = join(SHOTS, `${name}.png`);
      await mkdir(dirname(file), { recursive: true });
      await settle(page);
      await page.screenshot({ path: file, ...options });
    },
    /** Fails if axe-core finds anything serious on the screen. */
    checkAccess: async () => {
      const serious = (await findViolations(page))
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
      assert.deepEqual(serious, []);
    },
  };

  helpers.expectRefusal(...refusals);
  await beforeOpening?.(page);
  await helpers.visit(path);
  return Object.assign(page, helpers);
};
