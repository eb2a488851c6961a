import { fileURLToPath } from "node:url";
import { OEM, PSM, createWorker } from "tesseract.js";
import { WHITE, toGrey, toSharp } from "./pixels.js";

const LANGUAGE_DATA = fileURLToPath(
  new URL("4.0.0_best_int", import.meta.resolve("@tesseract.js-data/eng/package.json")),
);

/** Given a folder and no cache, tesseract.js fetches nothing and writes nothing. */
export const startEngine = () =>
  createWorker("eng", OEM.LSTM_ONLY, { langPath: LANGUAGE_DATA, cacheMethod: "none" });

let engine;

const MARGIN = 8;

/** A run of print, cut out level. */
const cutOut = ({ data, width, height }, { left, right, x, y, slope, above, below }) => {
  const strip = { width: Math.ceil(right - left), height: Math.ceil(above + below) + 4 };
  strip.data = new Uint8Array(strip.width * strip.height).fill(WHITE);
  for (let across = 0; across < strip.width; across += 1) {
    const column = Math.round(left) + across;
    if (column < 0 || column >= width) continue;
    const start = y + slope * (column - x) - above - 2;
    const [first, part] = [Math.floor(start), start - Math.floor(start)];
    for (
      let down = Math.max(0, -first);
      down < Math.min(strip.height, height - 1 - first);
      down += 1
    ) {
      const at = (first + down) * width + column;
      strip.data[down * strip.width + across] = data[at] * (1 - part) + data[at + width] * part;
    }
  }
  return strip;
};

// Blur fades hairlines, such as a slash or the bar of an H, so faint ink is darkened.
const deepened = ({ data, ...size }) => {
  const darkest = data.toSorted()[Math.floor(data.length / 50)];
  const share = (shade) => Math.max(0, shade - darkest) / Math.max(1, WHITE - darkest);
  return { ...size, data: data.map((shade) => WHITE * share(shade) ** 1.7) };
};

/** A run of print, level and so many pixels high, in a white margin. */
export const showRun = async (page, run, manner) => {
  const {
    height = 36,
    stretch = 1,
    sharpen = false,
    deepen = false,
    isUpsideDown = false,
  } = manner;
  const cut = cutOut(page, run);
  const width = Math.max(1, Math.round((cut.width * stretch * height) / cut.height));
  const shown = toSharp(cut)
    .resize(width, height, { fit: "fill" })
    .flip(isUpsideDown)
    .flop(isUpsideDown);
  if (sharpen) shown.sharpen({ sigma: height / 20, m1: 1.5, m2: 1.5 });
  if (deepen) shown.sharpen({ sigma: height / 25, m1: 3, m2: 3, y2: 100, y3: 100 });
  const sides = { top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN };
  const strip = await toGrey(shown.extend({ ...sides, background: "white" }));
  return deepen ? deepened(strip) : strip;
};

/**
 * The words in a run of print, each with its `left`, `right`, `confidence`, that of its `weakest`
 * character, and roughly where each character `starts`. `manner` says how the run is shown to the
 * engine, and may list the `only` characters that it can hold.
 */
export const readRun = async (page, run, manner = {}) => {
  const strip = await showRun(page, run, manner);
  const image = Buffer.concat([Buffer.from(`P5 ${strip.width} ${strip.height} 255\n`), strip.data]);

  const { data } = await (
    await (engine ??= startEngine())
  ).recognize(
    image,
    {
      tessedit_pageseg_mode: manner.isRaw ? PSM.RAW_LINE : PSM.SINGLE_LINE,
      tessedit_char_whitelist: manner.only ?? "",
      tessedit_do_invert: "0",
      user_defined_dpi: "300",
    },
    { text: false, blocks: true },
  );
  const onPage = (across) =>
    run.left + ((across - MARGIN) * (run.right - run.left)) / (strip.width - 2 * MARGIN);
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .flatMap(({ words }) => words)
    .map(({ text, confidence, bbox, symbols }) => ({
      ...{ text, confidence, left: onPage(bbox.x0), right: onPage(bbox.x1) },
      starts: symbols.map((symbol) => onPage(symbol.bbox.x0)),
      weakest: Math.min(...symbols.map((symbol) => symbol.confidence)),
    }));
};
