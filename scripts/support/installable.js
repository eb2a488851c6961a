// Adds to an exported browser build what lets it be installed, and open with no network.
import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join, relative, sep } from "node:path";
import sharp from "sharp";
import { APP, filesIn, fingerprintOf } from "./run.js";

const fromApp = createRequire(join(APP, "index.js"));
const { expo } = fromApp("./app.json");
const BASE = `${expo.experiments.baseUrl}/`;
const WHITE = "#FFFFFF";
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
// Large, and not needed by everyone, so these are stored only once they are used.
const OPTIONAL = /\/(sentry-|viewer\/)/;

const ICONS = [
  { src: "icon-192.png", size: 192, purpose: "any" },
  { src: "icon-512.png", size: 512, purpose: "any" },
  { src: "icon-maskable.png", size: 512, purpose: "maskable" },
];

// A launcher cuts a maskable icon to its own shape. The others get their corners here.
const drawIcon = (folder, { src, size, purpose }) => {
  const corner = purpose === "maskable" ? 0 : "22%";
  const shape = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${corner}"/></svg>`;
  return sharp(join(APP, expo.icon))
    .resize(size)
    .composite([{ input: Buffer.from(shape), blend: "dest-in" }])
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(join(folder, src));
};

const MANIFEST = {
  id: BASE,
  name: expo.name,
  short_name: expo.name,
  start_url: BASE,
  scope: BASE,
  display: "standalone",
  background_color: WHITE,
  theme_color: WHITE,
  icons: ICONS.map(({ src, size, purpose }) => ({
    src,
    sizes: `${size}x${size}`,
    type: "image/png",
    purpose,
  })),
};

const headOf = (id) => `<meta name="build" content="${id}">
<meta name="theme-color" content="${WHITE}">
<link rel="manifest" href="${BASE}manifest.webmanifest">
<link rel="apple-touch-icon" href="${BASE}icon-maskable.png">
`;

const bundleWorker = (folder, build) =>
  fromApp("esbuild").build({
    entryPoints: [join(APP, "web/service-worker.js")],
    outdir: folder,
    bundle: true,
    minify: true,
    target: "es2020",
    define: { BUILD: JSON.stringify(build), "process.env.NODE_ENV": '"production"' },
  });

export const makeInstallable = async (folder) => {
  const index = join(folder, "index.html");
  const files = filesIn(folder).filter((path) => HASHED_NAME.test(relative(folder, path)));
  const id = fingerprintOf([index, ...files]).slice(0, 32);
  const addresses = files.map((path) => BASE + relative(folder, path).replaceAll(sep, "/"));

  const html = readFileSync(index, "utf8").replace("</head>", `${headOf(id)}</head>`);
  writeFileSync(index, html);
  // The worker asks for the page by this name, so an upgrade cannot hand it another build's.
  const page = `index.${id}.html`;
  writeFileSync(join(folder, page), html);
  writeFileSync(join(folder, "manifest.webmanifest"), JSON.stringify(MANIFEST));

  await Promise.all([
    ...ICONS.map((icon) => drawIcon(folder, icon)),
    bundleWorker(folder, {
      id,
      page: BASE + page,
      needed: addresses.filter((address) => !OPTIONAL.test(address)),
      optional: addresses.filter((address) => OPTIONAL.test(address)),
    }),
  ]);
};
