// What the ink of a strip shows that the recogniser is poor at: gaps, and how round a ring is.
import { shapeOf } from "./lines.js";

const PALEST_INK = 140;
const FAINT_STROKE = 45;

const blanksIn = ({ data, width, height }) => {
  const isInked = new Uint8Array(width);
  for (let at = width * Math.round(height / 6); at < width * height * 0.8; at += 1) {
    if (data[at] < PALEST_INK) isInked[at % width] = 1;
  }
  return (from, to) =>
    Math.max(
      ...isInked
        .subarray(from, to)
        .join("")
        .split("1")
        .map(({ length }) => length),
    );
};

/** How far it is from a place, by steps of `across` and `down`, to the middle of the next stroke. */
const reachFrom = ({ data, width, height }, x, y, across, down) => {
  const shadeAt = (steps) => data[(y + steps * down) * width + x + steps * across];
  let darkest = 0;
  for (let steps = 1; steps < height / 2 && shadeAt(steps) !== undefined; steps += 1) {
    if (shadeAt(steps) < shadeAt(darkest)) darkest = steps;
    const isPast = shadeAt(steps) > shadeAt(darkest) + 8;
    if (isPast && shadeAt(darkest) < shadeAt(0) - FAINT_STROKE) return darkest;
  }
  return NaN;
};

/** The width over the height of the ring nearest to column `near`, or NaN if there is none. */
const ringNear = (strip, near) => {
  const rings = [];
  for (let x = near - 8; x <= near + 8; x += 1) {
    const [up, down] = [-1, 1].map((way) => reachFrom(strip, x, strip.height / 2, 0, way));
    const y = strip.height / 2 + Math.round((down - up) / 2);
    const [left, right] = [-1, 1].map((way) => reachFrom(strip, x, y, way, 0));
    const isCentred = Math.abs(left - right) <= 2 && up + down > strip.height / 3;
    if (isCentred) rings.push((left + right) / (up + down));
  }
  return rings.reduce((sum, ring) => sum + ring, 0) / rings.length;
};

/** The measures that `decodeWords` takes, at shares of the strip's length. */
export const shapesIn = (strip, line, { stretch = 1 } = {}) => {
  const blankIn = blanksIn(strip);
  const columnAt = (share) => Math.round(share * strip.width);
  const heightsPerColumn = shapeOf(line) / strip.width;
  return {
    blankIn: (from, to) => blankIn(columnAt(from), columnAt(to)) * heightsPerColumn,
    roundnessAt: (share) => ringNear(strip, columnAt(share)) / stretch,
  };
};
