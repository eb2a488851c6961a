// The geometry of the crop screen. A frame is `{left, top, right, bottom}` in fractions of the
// picture as it is shown, so it means the same on the preview and on the original. The
// functions marked "worklet" also run on the phone's UI thread, while a finger is down.

export const WHOLE_PICTURE = { left: 0, top: 0, right: 1, bottom: 1 };
export const UNCROPPED = { frame: WHOLE_PICTURE, turns: 0 };
const MIN_SIDE = 0.1;
const NUDGE = 0.025;

const clamp = (value, least, most) => {
  "worklet";
  return Math.min(Math.max(value, least), most);
};

/** Drags the named edges by `{x, y}`. They stop at the border, and short of the opposite edge. */
export const resizeFrame = (frame, edges, by) => {
  "worklet";
  const { left, top, right, bottom } = frame;
  const drag = (edge, shift, from, to) =>
    edges.includes(edge) ? clamp(frame[edge] + shift, from, to) : frame[edge];
  return {
    left: drag("left", by.x, 0, Math.max(left, right - MIN_SIDE)),
    top: drag("top", by.y, 0, Math.max(top, bottom - MIN_SIDE)),
    right: drag("right", by.x, Math.min(right, left + MIN_SIDE), 1),
    bottom: drag("bottom", by.y, Math.min(bottom, top + MIN_SIDE), 1),
  };
};

export const moveFrame = (frame, by) => {
  "worklet";
  const x = clamp(by.x, -frame.left, 1 - frame.right);
  const y = clamp(by.y, -frame.top, 1 - frame.bottom);
  return {
    left: frame.left + x,
    top: frame.top + y,
    right: Math.min(1, frame.right + x),
    bottom: Math.min(1, frame.bottom + y),
  };
};

/**
 * What a finger at `point` takes hold of: the nearer edge on each axis if within `reach`, no
 * edges (the whole frame) further inside, or null outside.
 */
export const gripAt = (frame, point, reach) => {
  "worklet";
  const edges = [];
  for (const [axis, low, high] of [
    ["x", "left", "right"],
    ["y", "top", "bottom"],
  ]) {
    const at = point[axis];
    if (at < frame[low] - reach[axis] || at > frame[high] + reach[axis]) return null;
    // A small frame keeps its middle third for moving.
    const inward = Math.min(reach[axis], (frame[high] - frame[low]) / 3);
    if (at < frame[low] + inward) edges.push(low);
    else if (at > frame[high] - inward) edges.push(high);
  }
  return edges;
};

/** One step of an edge towards the middle (`direction` 1) or away from it (-1). */
export const nudgeEdge = (frame, edge, direction) => {
  const shift = NUDGE * (edge === "left" || edge === "top" ? direction : -direction);
  return resizeFrame(frame, [edge], { x: shift, y: shift });
};

const turnFrame = ({ left, top, right, bottom }) => ({
  left: 1 - bottom,
  top: left,
  right: 1 - top,
  bottom: right,
});

/** A quarter turn clockwise. The frame stays on the same part of the picture. */
export const turnCrop = ({ frame, turns }) => ({ frame: turnFrame(frame), turns: (turns + 1) % 4 });

export const turnedSize = ({ width, height }, turns) =>
  turns % 2 === 0 ? { width, height } : { width: height, height: width };

/** The largest size of these proportions that fits in the box. */
export const fitWithin = (size, box) => {
  const scale = Math.min(box.width / size.width, box.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
};

// Android throws on a crop that overflows: round the edges, clamp them, and only then subtract.
const spanInPixels = (from, to, length) => {
  const start = clamp(Math.round(from * length), 0, length - 1);
  return [start, clamp(Math.round(to * length), start + 1, length) - start];
};

/** The pixels to cut from the picture before it is turned: whole, never empty, never outside. */
export const cropInPixels = (crop, size) => {
  if (crop.turns !== 0) return cropInPixels(turnCrop(crop), size);
  const [originX, width] = spanInPixels(crop.frame.left, crop.frame.right, size.width);
  const [originY, height] = spanInPixels(crop.frame.top, crop.frame.bottom, size.height);
  return { originX, originY, width, height };
};

/** Whole pixels, in proportion, with the long side at most `longSide`. It never enlarges. */
export const shrinkTo = ({ width, height }, longSide) => {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};
