// A PDF's text need not be what its page shows. A scanning app hides its own guess behind the
// picture, and a forger sets text in white or pastes over it.
import { OPS } from "pdfjs-dist/legacy/build/pdf.min.mjs";

// The ways of setting text that neither fill nor stroke it.
const INVISIBLE = [3, 7];
const PIXELS_OF_A_SCAN = 500_000;
const FAINTEST_CONTRAST = 16;

const isSetInvisibly = ({ fnArray, argsArray }) =>
  fnArray.some((op, at) => op === OPS.setTextRenderingMode && INVISIBLE.includes(argsArray[at][0]));

const isUnderAScan = ({ fnArray, argsArray }) =>
  fnArray.includes(OPS.showText) &&
  fnArray.findLastIndex(
    (op, at) =>
      op === OPS.paintImageXObject && argsArray[at][1] * argsArray[at][2] > PIXELS_OF_A_SCAN,
  ) > fnArray.lastIndexOf(OPS.showText);

const leavesNoMark = ({ x, y, width, size }, picture) => {
  const [left, right] = [x, x + width].map((at) =>
    Math.max(0, Math.min(picture.width, Math.round(at))),
  );
  let [darkest, lightest] = [Infinity, 0];
  for (
    let row = Math.max(0, Math.ceil(y - 0.6 * size));
    row < Math.min(y, picture.height);
    row += 1
  ) {
    const shades = picture.data.subarray(row * picture.width + left, row * picture.width + right);
    [darkest, lightest] = [Math.min(darkest, ...shades), Math.max(lightest, ...shades)];
  }
  return lightest - darkest < FAINTEST_CONTRAST;
};

// The same words twice over are only bold.
const liesOver = (one, other) =>
  one.text !== other.text &&
  Math.abs(one.y - other.y) < 0.4 * Math.min(one.size, other.size) &&
  Math.min(one.x + one.width, other.x + other.width) - Math.max(one.x, other.x) >
    0.5 * Math.min(one.width, other.width);

/** Takes a page's operator list, its level phrases, and a way to draw it in grey. */
export const hidesText = async (operators, phrases, draw) => {
  if (isSetInvisibly(operators) || isUnderAScan(operators)) return true;
  const worded = phrases.filter(({ text }) => /[a-z\d]{2}/i.test(text));
  if (worded.length === 0) return false;
  const picture = await draw();
  return worded.some(
    (one) => leavesNoMark(one, picture) || worded.some((other) => liesOver(one, other)),
  );
};
