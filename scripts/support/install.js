import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT, announce, fingerprintOf, runOrStop, stampSays, stopWith } from "./run.js";

const STAMP = join(ROOT, "node_modules/.installed-from");
const wanted = () => fingerprintOf([join(ROOT, "package-lock.json")]);

export const noteInstalled = () => writeFileSync(STAMP, wanted());

export const ensureInstalled = () => {
  const [major, minor] = process.versions.node.split(".").map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    stopWith(`Channel Partner needs Node 20.19 or later, and this is ${process.version}.`);
  }
  if (stampSays(STAMP, wanted())) return;
  announce("Installing packages. The first time takes a few minutes.");
  const command = existsSync(STAMP) ? ["install", "--no-save"] : ["ci"];
  runOrStop("npm", [
    ...command,
    "--include=dev",
    "--foreground-scripts",
    "--no-audit",
    "--no-fund",
  ]);
  noteInstalled();
};
