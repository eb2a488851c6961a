// Finds the lines of print from where the letters lie. The engine's own search drops the cells of
// tables and needs an upright page, so it is given one straight line at a time.
import { median } from "./pixels.js";

const LETTER_PIXELS = { least: 6, most: 90 };
const MIN_LETTERS = 25;
// A full page of small print has about 60 lines. A patterned tablecloth has thousands.
const MAX_RUNS = 160;

const sizeOf = ({ width, height }) => Math.max(width, height);
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

/** How sharply the letters fall into lines that run at this angle. */
const lineUp = (letters, degrees, size) => {
  const [sin, cos] = [Math.sin, Math.cos].map((of) => of((degrees * Math.PI) / 180) / (size / 2));
  const counts = new Map();
  for (const { x, y } of letters) {
    const line = Math.round(y * cos - x * sin);
    counts.set(line, (counts.get(line) ?? 0) + 1);
  }
  return sum([...counts], ([line, count]) => (count - (counts.get(line + 2) ?? 0)) * count);
};

/** The angle at which the lines run, and the size of a letter. Null where there is no print. */
export const slantOf = (blobs) => {
  const letters = blobs.filter(
    (blob) =>
      sizeOf(blob) >= LETTER_PIXELS.least &&
      sizeOf(blob) <= LETTER_PIXELS.most &&
      Math.min(blob.width, blob.height) > sizeOf(blob) / 3,
  );
  if (letters.length < MIN_LETTERS) return null;
  const size = median(letters.map(sizeOf));
  const bestOf = (angles) =>
    angles
      .map((degrees) => [lineUp(letters, degrees, size), degrees])
      .sort(([a], [b]) => b - a)[0][1];
  const rough = bestOf(Array.from({ length: 180 }, (_, index) => index - 45));
  return { degrees: bestOf([0, -0.25, 0.25, -0.5, 0.5].map((nudge) => rough + nudge)), size };
};

const chainLetters = (letters) => {
  const chains = [];
  let open = [];
  for (const letter of letters.sort((a, b) => a.left - b.left)) {
    open = open.filter((chain) => letter.left - chain.right < 2 * chain.height);
    const offBy = (chain) => Math.abs(chain.y - letter.y) / Math.max(chain.height, letter.height);
    const fits = (chain) =>
      offBy(chain) < 0.55 &&
      Math.max(letter.height / chain.height, chain.height / letter.height) < 2.4;
    let [chain] = open.filter(fits).sort((a, b) => offBy(a) - offBy(b));
    if (!chain) {
      chain = { letters: [], right: 0, y: letter.y, height: letter.height };
      chains.push(chain);
      open.push(chain);
    }
    chain.letters.push(letter);
    chain.right = Math.max(chain.right, letter.right);
    chain.y += (letter.y - chain.y) / 3;
    chain.height += (letter.height - chain.height) / 4;
  }
  return chains
    .map((chain) => chain.letters)
    .filter((chain) => chain.length > 1 || chain[0].width > 1.5 * chain[0].height);
};

/** The least-squares line through points, and how firmly they fix its slope. */
const fit = (points) => {
  const weightOf = ({ weight = 1 }) => weight;
  const mean = (key) =>
    sum(points, (point) => weightOf(point) * point[key]) / sum(points, weightOf);
  const [x, y] = [mean("x"), mean("y")];
  const spread = sum(points, (point) => weightOf(point) * (point.x - x) ** 2);
  const slope = sum(points, (point) => weightOf(point) * (point.x - x) * (point.y - y)) / spread;
  return { x, y, slope: slope || 0, spread };
};

/** Where faint letters were missed, a line is found in pieces. */
const joinNear = (areLinked) => (runs, run) => {
  const last = runs.at(-1);
  if (!last) return [run];
  const isNear = run.left - last.right <= 4 * Math.max(last.size, run.size);
  if (!isNear && !areLinked(last, run)) return [...runs, run];
  const [long, short] = [last, run].sort((a, b) => b.right - b.left - (a.right - a.left));
  const drop = short.y - (long.y + long.slope * (short.x - long.x));
  const above = Math.max(long.above, short.above - drop);
  const below = Math.max(long.below, short.below + drop);
  if (above + below > 1.5 * (long.above + long.below)) return [...runs, run];
  return [...runs.slice(0, -1), { ...long, left: last.left, right: run.right, above, below }];
};

/**
 * The runs of print on a straightened page, in rows. A run is `{left, right, x, y, slope, above,
 * below, size}`: it lies along the line through (x, y), and reaches so far above and below it.
 * `areLinked` says whether faint ink leads from one run to the next.
 */
export const rowsOfPrint = (blobs, letterSize, areLinked) => {
  const letters = blobs.filter(
    ({ width, height }) =>
      height > 0.5 * letterSize && height < 5 * letterSize && width < 12 * height,
  );
  const chains = chainLetters(letters)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_RUNS)
    .map((chain) => ({ chain, ...fit(chain) }));
  if (chains.length === 0) return [];

  // Seen at an angle, lines fan out from the top of the page to its foot.
  const level = chains.filter(({ slope }) => Math.abs(slope) < 0.15);
  const fan = fit([
    ...level.map(({ y, slope, spread }) => ({ x: y, y: slope, weight: spread })),
    ...[-1, 1].map((side) => ({
      x: chains[0].y + side * 30 * letterSize,
      y: 0,
      weight: 100 * letterSize ** 2,
    })),
  ]);
  const middle = median(chains.map(({ x }) => x));

  const runs = chains.map(({ chain, x, y, slope: own }) => {
    const size = median(chain.map(({ height }) => height));
    const [left, right] = [chain[0].left, Math.max(...chain.map((letter) => letter.right))];
    const expected = fan.y + fan.slope * (y - fan.x);
    const slope = right - left > 25 * size ? own : expected;
    const lineAt = (letter) => y + slope * (letter.x - x);
    const above = Math.max(...chain.map((letter) => lineAt(letter) - letter.top));
    const below = Math.max(...chain.map((letter) => letter.bottom - lineAt(letter)));
    return { left, right, x, y, slope, above, below, size, level: y + expected * (middle - x) };
  });

  // The dots and tails of a line's letters can form a run of their own, inside it.
  const isInside = (run) => (other) =>
    other.right - other.left > run.right - run.left &&
    run.x > other.left &&
    run.x < other.right &&
    Math.abs(other.y + other.slope * (run.x - other.x) - run.y) < 0.7 * other.size;

  const rows = [];
  for (const run of runs
    .filter((one) => !runs.some(isInside(one)))
    .sort((a, b) => a.level - b.level)) {
    const row = rows.at(-1);
    const isBeside = (other) =>
      other.right <= run.left + run.size || run.right <= other.left + run.size;
    const isLevel = row && run.level - row[0].level < 0.8 * Math.max(run.size, row[0].size);
    if (isLevel && row.every(isBeside)) row.push(run);
    else rows.push([run]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left).reduce(joinNear(areLinked), []));
};
