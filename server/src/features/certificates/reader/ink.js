// Tells print from paper, whatever the light.
import { WHITE, median, toGrey, toSharp } from "./pixels.js";

const PAPER_SAMPLING = 5;
const PAPER_WINDOW = 11;
const FAINTEST_INK = 222;

/** The picture with its paper made white, in shadow too. Light print on a dark band turns dark. */
export const evenLight = async (picture) => {
  const { width, height } = picture;
  const [few, fewer] = [width, height].map((side) =>
    Math.max(PAPER_WINDOW, Math.round(side / PAPER_SAMPLING)),
  );
  const samples = await toGrey(
    toSharp(picture).resize(few, fewer, { fit: "fill", kernel: "nearest" }),
  );
  const coarse = await toGrey(toSharp(samples).median(PAPER_WINDOW));
  const paper = await toGrey(
    toSharp(coarse).resize(width, height, { fit: "fill", kernel: "linear" }),
  );
  const data = new Uint8Array(width * height);
  for (let at = 0; at < data.length; at += 1) {
    const shade = picture.data[at] + 8;
    const ground = paper.data[at] + 8;
    if (shade <= ground) data[at] = (WHITE * shade) / ground;
    else data[at] = Math.min(WHITE, (1.4 * WHITE * ground) / shade);
  }
  return { data, width, height };
};

/** The same with thin strokes darkened and broad ones, as of a watermark, left as they are. */
export const withStrokesRaised = (picture) =>
  toGrey(toSharp(picture).sharpen({ sigma: 2, m1: 0.5, m2: 2.5, x1: 3, y2: 30, y3: 60 }));

/** The shade that best divides ink from paper and watermarks, by Otsu's method. */
export const inkThreshold = ({ data }) => {
  const counts = new Float64Array(WHITE + 1);
  for (let at = 0; at < data.length; at += 1) counts[data[at]] += 1;
  const total = counts.reduce((sum, count, shade) => sum + count * shade, 0);
  let best = { spread: 0, shade: 0 };
  for (let shade = 0, dark = 0, darkTotal = 0; shade < FAINTEST_INK; shade += 1) {
    dark += counts[shade];
    darkTotal += counts[shade] * shade;
    const light = data.length - dark;
    const spread = dark * light * (darkTotal / dark - (total - darkTotal) / light) ** 2;
    if (spread > best.spread) best = { spread, shade };
  }
  return best.shade;
};

/** Each unbroken stretch of ink along the rows, or down the columns, as `{line, from, to}`. */
const stretchesOf = ({ data, width, height }, threshold, { isDown = false, shortest = 1 } = {}) => {
  const [lines, length, lineStep, step] = isDown
    ? [width, height, 1, width]
    : [height, width, width, 1];
  const stretches = [];
  for (let line = 0; line < lines; line += 1) {
    for (let along = 0, at = line * lineStep, from = -1; along <= length; along += 1, at += step) {
      if (along < length && data[at] <= threshold) {
        if (from === -1) from = along;
      } else if (from !== -1) {
        if (along - from >= shortest) stretches.push({ line, from, to: along, parent: null });
        from = -1;
      }
    }
  }
  return stretches;
};

const rootOf = (stretch) => {
  let root = stretch;
  while (root.parent) root = root.parent;
  if (root !== stretch) stretch.parent = root;
  return root;
};

/** Groups the stretches that touch, each group with its extent. */
const patchesOf = (stretches) => {
  let first = 0;
  for (const own of stretches) {
    const isBehind = ({ line, to }) => line < own.line - 1 || (line < own.line && to < own.from);
    while (isBehind(stretches[first])) first += 1;
    for (let at = first; stretches[at].line < own.line && stretches[at].from <= own.to; at += 1) {
      const [root, joining] = [rootOf(stretches[at]), rootOf(own)];
      if (root !== joining) joining.parent = root;
    }
  }
  const patches = new Map();
  for (const stretch of stretches) {
    const { line, from, to } = stretch;
    const root = rootOf(stretch);
    if (!patches.has(root)) patches.set(root, { from, to, firstLine: line, stretches: [] });
    const patch = patches.get(root);
    patch.from = Math.min(patch.from, from);
    patch.to = Math.max(patch.to, to);
    patch.lastLine = line;
    patch.stretches.push(stretch);
  }
  return [...patches.values()];
};

/** The box around each patch of touching ink: mostly, a letter. */
export const blobsOf = (picture, threshold) =>
  patchesOf(stretchesOf(picture, threshold)).map(({ from, to, firstLine, lastLine }) => ({
    ...{ left: from, right: to, top: firstLine, bottom: lastLine + 1 },
    ...{ width: to - from, height: lastLine + 1 - firstLine },
    ...{ x: (from + to) / 2, y: (firstLine + lastLine + 1) / 2 },
  }));

const isSlash = ({ stretches, firstLine, lastLine }) => {
  const height = lastLine + 1 - firstLine;
  const middleAt = (share) => {
    const { from, to } = stretches[Math.floor(share * stretches.length)];
    return (from + to) / 2 / height;
  };
  const isThin =
    stretches.length <= height + 2 && stretches.every(({ from, to }) => to - from < 0.3 * height);
  const [top, middle, foot] = [0.1, 0.5, 0.9].map(middleAt);
  return isThin && top - foot > 0.08 && top > middle && middle > foot;
};

/** The glyphs of one line of print, from the left, as `fitToGlyphs` takes them. */
export const glyphsOf = (strip, strength) => {
  const heightOf = ({ firstLine, lastLine }) => lastLine + 1 - firstLine;
  const patches = patchesOf(
    stretchesOf(strip, Math.min(FAINTEST_INK, strength * inkThreshold(strip))),
  );
  const capital = median(patches.map(heightOf).filter((height) => height > strip.height / 3));
  const isHyphen = (patch) =>
    patch.to - patch.from > 0.25 * capital && Math.abs(patch.firstLine / strip.height - 0.5) < 0.2;
  return patches
    .filter((patch) => heightOf(patch) > capital / 2 || isHyphen(patch))
    .sort((a, b) => a.from + a.to - b.from - b.to)
    .map((patch) => ({ width: (patch.to - patch.from) / capital, isSlash: isSlash(patch) }));
};

/**
 * Whitens borders, underlines and the lines of tables, which OCR takes for letters. A rule that is
 * a little aslant is a staircase of stretches, each longer than a letter's strokes. They are
 * whitened in the picture's `twin` too.
 */
export const eraseRules = (picture, twin, threshold, letterSize) => {
  const { width, height } = picture;
  const rules = (isDown, shortest, length) =>
    patchesOf(stretchesOf(picture, threshold, { isDown, shortest: shortest * letterSize }))
      .filter(({ from, to }) => to - from > length * letterSize)
      .flatMap(({ stretches }) => stretches);
  const whiten = (left, right, top, bottom) => {
    for (let y = Math.max(0, top); y < Math.min(height, bottom); y += 1) {
      const [from, to] = [Math.max(0, left), Math.min(width, right)].map((x) => y * width + x);
      for (const { data } of [picture, twin]) data.fill(WHITE, from, to);
    }
  };
  const [across, down] = [rules(false, 1.3, 7), rules(true, 1, 3.5)];
  for (const { line, from, to } of across) whiten(from - 2, to + 2, line - 1, line + 2);
  for (const { line, from, to } of down) whiten(line - 1, line + 2, from - 2, to + 2);
};
