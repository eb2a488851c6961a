import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { APP, ROOT, announce, filesIn, fingerprintOf, runOrStop, stampSays } from "./run.js";

const BUILD = join(APP, "dist");
const STAMP = join(BUILD, ".built-from");
const NOT_SOURCE = /^(\.|(node_modules|dist|generated|android|ios|test)$)/;
const COMPRESSIBLE = /\.(js|mjs|css|html|json|ttf|wasm)$/;

const sourceFingerprint = () => {
  const sources = [APP, join(ROOT, "rules")].flatMap((folder) =>
    filesIn(folder, (name) => NOT_SOURCE.test(name)),
  );
  const builtInSettings = Object.entries(process.env).filter(([name]) =>
    name.startsWith("EXPO_PUBLIC_"),
  );
  return fingerprintOf(
    [...sources, join(ROOT, "package-lock.json"), join(ROOT, "scripts/support/installable.js")],
    String(builtInSettings.sort()),
  );
};

// Compressed once, at the highest level, so the server only sends files.
const compressBeside = async (path) => {
  const bytes = readFileSync(path);
  writeFileSync(`${path}.br`, await promisify(brotliCompress)(bytes));
  writeFileSync(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
};

export const ensureWebBuild = async () => {
  const fingerprint = sourceFingerprint();
  if (stampSays(STAMP, fingerprint)) return;
  announce("Building the web app. The first time takes a few minutes.");
  // Progress goes to standard error, since `npm pack` prints its result on standard output.
  runOrStop(process.execPath, [join(ROOT, "scripts/build-web.js")], { stdio: ["ignore", 2, 2] });
  await Promise.all(
    filesIn(BUILD)
      .filter((path) => COMPRESSIBLE.test(path))
      .map(compressBeside),
  );
  writeFileSync(STAMP, fingerprint);
};
