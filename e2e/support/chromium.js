import { chromium } from "playwright-core";
import { findChromium } from "../../scripts/support/programs.js";

export const launchChromium = () => {
  const executablePath = findChromium();
  if (!executablePath) throw new Error("Journeys need Chromium: install it, or set CHROMIUM_PATH.");
  return chromium.launch({ executablePath, args: ["--disable-background-networking"] });
};
