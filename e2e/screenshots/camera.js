import sharp from "sharp";
import { DESK, PHONE } from "../support/window.js";

const SCALE = 1.5;
const [GAP, RADIUS] = [30, 24];
const [GROUND, OUTLINE] = ["#e7f4ef", "#c5d6cf"];

/** `open(who, path)` gives a window of the size that person uses, and `snap` adds to `shots`. */
export const createCamera = (t, journey) => {
  const shots = {};

  const open = async (who, path) => {
    const page = await journey.open(who && (await journey.as(who)), path, {
      viewport: who === "staff" ? DESK : PHONE,
      deviceScaleFactor: SCALE,
    });
    t.after(() => page.context().close());
    await page.getByRole("heading").first().waitFor();
    return page;
  };

  const snap = async (name, page) => {
    await page.waitForLoadState("networkidle");
    await page.mouse.move(0, 0);
    await page.evaluate(() => document.activeElement.blur());
    await page.settle();
    await page.getByRole("progressbar", { name: /^Opening/ }).waitFor({ state: "detached" });
    await page.settle();
    shots[name] = await page.screenshot();
  };

  return { open, snap, shots };
};

const framed = (shot, { width, height }) => {
  const box = (paint) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="${RADIUS}" ${paint}/></svg>`,
    );
  return sharp(shot)
    .composite([
      { input: box(""), blend: "dest-in" },
      { input: box(`fill="none" stroke="${OUTLINE}" stroke-width="2"`) },
    ])
    .toBuffer();
};

/** Sets screens of one size side by side, in a palette PNG. */
export const savePicture = async (shots, file, palette = { quality: 90, dither: 0 }) => {
  const size = await sharp(shots[0]).metadata();
  const step = size.width + GAP;
  const layers = await Promise.all(
    shots.map(async (shot, index) => ({
      input: await framed(shot, size),
      left: GAP + index * step,
      top: GAP,
    })),
  );
  const ground = { width: GAP + shots.length * step, height: size.height + 2 * GAP };
  await sharp({ create: { ...ground, channels: 3, background: GROUND } })
    .composite(layers)
    .png({ palette: true, ...palette, compressionLevel: 9 })
    .toFile(file);
};
