// Cuts a line of print out of a picture, level and in full contrast, as the recogniser wants it.
import { STRIP_HEIGHT } from "./engine.js";
import { heightAt, lengthOf } from "./lines.js";
import { WHITE, toGrey, toSharp } from "./pixels.js";

const shadeAt = ({ data, width, height }, across, down) => {
  const x = Math.max(0, Math.min(width - 1.01, across - 0.5));
  const y = Math.max(0, Math.min(height - 1.01, down - 0.5));
  const at = Math.floor(y) * width + Math.floor(x);
  const right = x - Math.floor(x);
  const below = y - Math.floor(y);
  const upper = data[at] * (1 - right) + data[at + 1] * right;
  const lower = data[at + width] * (1 - right) + data[at + width + 1] * right;
  return upper * (1 - below) + lower * below;
};

const raiseContrast = (data) => {
  const counts = new Uint32Array(WHITE + 1);
  for (let at = 0; at < data.length; at += 1) counts[data[at]] += 1;
  const [dark, light] = [0.01, 0.99].map((share) => {
    let darker = 0;
    return counts.findIndex((count) => (darker += count) > share * data.length);
  });
  const range = Math.max(1, light - dark);
  for (let at = 0; at < data.length; at += 1) data[at] = (WHITE * (data[at] - dark)) / range;
};

/** `page` is `{grey, slant}`. The print is shown `zoom` times as large, then `stretch` as wide. */
export const stripOf = ({ grey, slant }, line, { stretch = 1, zoom = 1, sharpen = 0 } = {}) => {
  const stepDown = line.height / zoom / STRIP_HEIGHT;
  const width = Math.max(16, Math.round((lengthOf(line) * stretch) / stepDown));
  const [sin, cos] = [Math.sin(slant), Math.cos(slant)];
  const data = new Uint8ClampedArray(width * STRIP_HEIGHT);
  for (let column = 0; column < width; column += 1) {
    const x = line.left + ((column + 0.5) * lengthOf(line)) / width;
    const middle = heightAt(line.path, x);
    for (let row = 0; row < STRIP_HEIGHT; row += 1) {
      const y = middle + (row + 0.5 - STRIP_HEIGHT / 2) * stepDown;
      data[row * width + column] = shadeAt(
        grey,
        x * cos - y * sin + grey.width / 2,
        x * sin + y * cos + grey.height / 2,
      );
    }
  }
  raiseContrast(data);
  const strip = { data, width, height: STRIP_HEIGHT };
  return sharpen ? toGrey(toSharp(strip).sharpen({ sigma: 2, m1: sharpen, m2: sharpen })) : strip;
};
