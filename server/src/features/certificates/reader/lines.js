// From the detector's map to the lines of print on the upright page.
import { median } from "./pixels.js";

const IN_PRINT = 0.3;
const SURELY_PRINT = 0.55;
// A full page of small print has about 60 lines. A patterned tablecloth has thousands.
const MAX_LINES = 160;

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
const mean = (items, valueOf) => sum(items, valueOf) / items.length;

/** Each patch of print on the map, as its points in the picture's pixels from its centre. */
export const patchesOf = ({ data, width, height }, picture) => {
  const [across, down] = [picture.width / width, picture.height / height];
  const isFree = new Uint8Array(data.length);
  for (let at = 0; at < data.length; at += 1) isFree[at] = data[at] > IN_PRINT;
  const patches = [];
  for (let start = 0; start < data.length; start += 1) {
    if (!isFree[start]) continue;
    const places = [start];
    isFree[start] = false;
    for (const at of places) {
      for (const next of [
        at - width,
        at + width,
        at % width ? at - 1 : -1,
        (at + 1) % width ? at + 1 : -1,
      ]) {
        if (isFree[next]) places.push(next);
        isFree[next] = false;
      }
    }
    if (places.length < 12 || mean(places, (at) => data[at]) < SURELY_PRINT) continue;
    const points = places.map((at) => ({
      x: ((at % width) + 0.5 - width / 2) * across,
      y: (Math.floor(at / width) + 0.5 - height / 2) * down,
    }));
    patches.push({ points, area: places.length * across * down });
  }
  return patches.sort((a, b) => b.area - a.area).slice(0, MAX_LINES);
};

/** The angle at which the lines run, in radians. It cannot tell upright from upside down. */
export const slantOf = (patches) => {
  let [sin, cos] = [0, 0];
  for (const { points } of patches) {
    const [midX, midY] = [mean(points, ({ x }) => x), mean(points, ({ y }) => y)];
    const across = mean(points, ({ x, y }) => (x - midX) ** 2 - (y - midY) ** 2);
    const aslant = mean(points, ({ x, y }) => 2 * (x - midX) * (y - midY));
    // Each counts by its length, so that one long watermark does not outweigh the rest.
    const length = Math.hypot(across, aslant) ** 0.5 || 1;
    [sin, cos] = [sin + aslant / length, cos + across / length];
  }
  return Math.atan2(sin, cos) / 2;
};

export const rotated = ({ x, y }, angle) => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

/** The height at `x` of the path through these points, which goes straight on past its ends. */
export const heightAt = (path, x) => {
  const next = path.findIndex((point, at) => at > 0 && point.x >= x);
  const [from, to] = next === -1 ? path.slice(-2) : [path[next - 1], path[next]];
  return from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x);
};

const lineOf = ({ points: askew, area }, slant) => {
  const points = askew.map((point) => rotated(point, -slant)).sort((a, b) => a.x - b.x);
  const [left, right] = [points[0].x, points.at(-1).x];
  const thickness = area / (right - left);
  // The detector marks a line shrunk on every side by about this much.
  const shrunkBy = (1.5 * area) / (2 * (right - left + thickness));
  const height = thickness + 2 * shrunkBy;

  // Paper bends, so the line's middle is followed piece by piece.
  const count = Math.max(2, Math.round((right - left) / (5 * height)));
  const path = Array.from({ length: count }, (_, piece) => {
    const own = points.slice(
      (piece * points.length) / count,
      ((piece + 1) * points.length) / count,
    );
    return { x: mean(own, ({ x }) => x), y: mean(own, ({ y }) => y) };
  });
  if (right - left < 3 * height) path[0].y = path[1].y = mean(points, ({ y }) => y);
  const margin = shrunkBy + 0.35 * height;
  return { left: left - margin, right: right + margin, height, path, x: (left + right) / 2 };
};

const slopeOf = ({ path }) => (path.at(-1).y - path[0].y) / (path.at(-1).x - path[0].x);
export const lengthOf = ({ left, right }) => right - left;
export const shapeOf = (line) => lengthOf(line) / line.height;

// The detector may part a line, even inside a word.
const withPartsJoined = (lines, line) => {
  const last = lines.at(-1);
  if (!last || line.left > last.right) return [...lines, line];
  const { height } = lengthOf(last) > lengthOf(line) ? last : line;
  const path = [...last.path, ...line.path].sort((a, b) => a.x - b.x);
  return [
    ...lines.slice(0, -1),
    { ...last, right: Math.max(last.right, line.right), height, path },
  ];
};

/**
 * The lines, top first, in rows. A line is `{left, right, height, path}`, measured from the centre
 * of the page once that is turned upright.
 */
export const rowsOf = (patches, slant) => {
  const lines = patches
    .map((patch) => lineOf(patch, slant))
    // Watermarks run aslant, and a ruled line is longer for its height than any print.
    .filter((line) => Math.abs(slopeOf(line)) < 0.3 && shapeOf(line) > 0.8 && shapeOf(line) < 100);

  // Seen at an angle, lines fan out, so a row's slope is that of the long lines near it.
  const long = lines.filter((line) => shapeOf(line) > 5);
  const middle = median(lines.map(({ x }) => x));
  const levelled = lines.map((line) => {
    const y = heightAt(line.path, line.x);
    const weightOf = (other) =>
      lengthOf(other) ** 2 / (1 + ((heightAt(other.path, other.x) - y) / (4 * line.height)) ** 2);
    const slope = sum(long, (other) => weightOf(other) * slopeOf(other)) / sum(long, weightOf) || 0;
    return { ...line, level: y + slope * (middle - line.x) };
  });

  const rows = [];
  for (const line of levelled.sort((a, b) => a.level - b.level)) {
    const row = rows.at(-1);
    const isBeside = (other) =>
      Math.min(other.right, line.right) - Math.max(other.left, line.left) < 2 * line.height;
    const isLevel = row && line.level - row[0].level < 0.55 * Math.max(line.height, row[0].height);
    if (isLevel && row.every(isBeside)) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left).reduce(withPartsJoined, []));
};
