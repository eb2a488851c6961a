import { chromium } from "playwright-core";
import { findChromium } from "../../scripts/support/programs.js";

export const launchChromium = () => {
  const executablePath = findChromium();
  if (!executablePath) throw new Error("Journeys need Chromium: install it, or set CHROMIUM_PATH.");
  return chromium.launch({ executablePath, args: ["--disable-background-networking"] });
};

// Long enough for the next journey to start its server.
const KEPT_WHILE_IDLE = 3000;
let shared;
let borrowers = 0;
let idleTimer;

/**
 * Lends the process's one browser. Each window has a context of its own, so nothing passes from one
 * borrower to the next. `close()` closes the contexts that this borrower made.
 */
export const borrowChromium = async () => {
  borrowers += 1;
  clearTimeout(idleTimer);
  shared = Promise.resolve(shared).then((last) => (last?.isConnected() ? last : launchChromium()));
  const browser = await shared;
  const contexts = [];

  return {
    newContext: async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return context;
    },
    close: async () => {
      await Promise.all(contexts.map((context) => context.close()));
      borrowers -= 1;
      if (borrowers > 0) return;
      idleTimer = setTimeout(() => (shared = browser.close()), KEPT_WHILE_IDLE);
    },
  };
};
