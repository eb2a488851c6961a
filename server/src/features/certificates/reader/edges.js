// Where to cut a run of print, so that no letter is cut through.
import { WHITE } from "./pixels.js";

const FAINT_INK = 195;

const columnOf = ({ data, width }, run, x) => {
  const middle = run.y + run.slope * (x - run.x);
  const shades = [];
  for (let y = Math.ceil(middle - run.above); y < middle + run.below; y += 1) {
    shades.push(data[y * width + x] ?? WHITE);
  }
  return shades;
};

/** From a run's left (`step` -1) or right (1), out past the first `gap`. Both are in letters. */
export const endOfInk = (ink, run, step, { gap, most }) => {
  const start = Math.round(step < 0 ? run.left : run.right);
  let [x, blank] = [start, 0];
  while (blank < gap * run.size && Math.abs(x - start) < most * run.size) {
    x += step;
    blank = columnOf(ink, run, x).some((shade) => shade < FAINT_INK) ? 0 : blank + 1;
  }
  return x;
};

/** The palest column within half a letter of `x`: the parting of two letters. */
export const partingNear = (ink, run, x) => {
  const reach = Math.round(0.4 * run.size);
  const paleness = (at) => columnOf(ink, run, at).reduce((sum, shade) => sum + shade - WHITE, 0);
  const near = Array.from({ length: 2 * reach + 1 }, (_, at) => Math.round(x) - reach + at);
  return near.sort((a, b) => paleness(b) - paleness(a))[0];
};
