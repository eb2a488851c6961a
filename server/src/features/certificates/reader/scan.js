// From a picture of a page, any way up, to its rows of words.
import { decodeWords } from "#rules/certificates/decode";
import { STRIP_HEIGHT, detect, recognise } from "./engine.js";
import { heightAt, lengthOf, patchesOf, rowsOf, shapeOf, slantOf } from "./lines.js";
import { toGrey, toSharp } from "./pixels.js";
import { shapesIn } from "./shapes.js";
import { stripOf } from "./strips.js";

const SAMPLE = { lines: 6, heights: 10 };
const GIBBERISH = 55;
const PLAINLY_UPRIGHT = 88;
// Time goes by a strip's width, and letters much narrower than this many pixels are dropped.
const LETTER_WIDTH = 15;
const FIRST_LOOK = { zoom: 0.9, sharpen: 0.7 };

const sizeOf = (words) => words.reduce((sum, { text }) => sum + text.length, 0);

/** How sure the engine is of these words, out of 100, letter for letter. */
export const confidenceIn = (words) =>
  words.reduce((sum, { text, confidence }) => sum + (confidence * text.length) / sizeOf(words), 0);

/** The words of a line, placed on the upright page. `manner` is as `stripOf` takes it. */
export const readLine = async (line, manner) => {
  const { page, left, path, height } = line;
  const { width: across, height: down } = page.grey;
  const [sin, cos] = [Math.sin, Math.cos].map((of) => Math.abs(of(page.slant)));
  const centre = { x: (across * cos + down * sin) / 2, y: (across * sin + down * cos) / 2 };
  const strip = await stripOf(page, line, manner);
  const words = decodeWords(await recognise(strip), shapesIn(strip, line, manner));
  return words.map(({ from, to, ...word }) => {
    const [start, end] = [from, to].map((share) => left + share * lengthOf(line));
    const middle = centre.y + heightAt(path, (start + end) / 2);
    return {
      ...{ ...word, line, page: page.number, left: centre.x + start, right: centre.x + end },
      ...{ top: middle - 0.47 * height, bottom: middle + 0.47 * height },
    };
  });
};

/** The page's lines if it is askew by `slant`, and how well and how wide its long ones read. */
const tryWayUp = async (patches, page) => {
  const rows = rowsOf(patches, page.slant).map((row) => row.map((line) => ({ ...line, page })));
  let best = { confidence: 0 };
  const longest = rows.flat().sort((a, b) => shapeOf(b) - shapeOf(a));
  for (const line of longest.slice(0, SAMPLE.lines)) {
    const start = {
      ...line,
      right: Math.min(line.right, line.left + SAMPLE.heights * line.height),
    };
    const words = await readLine(start);
    const letterWidth = (STRIP_HEIGHT * shapeOf(start)) / (sizeOf(words) + words.length);
    const confidence = sizeOf(words) > shapeOf(start) ? confidenceIn(words) : 0;
    if (confidence > best.confidence) best = { confidence, stretch: LETTER_WIDTH / letterWidth };
    if (confidence > PLAINLY_UPRIGHT) break;
  }
  return { ...best, rows, slant: page.slant };
};

/**
 * Gives the `rows` of lines, each with its `words`, and the `degrees` by which the picture is
 * askew. Null if it shows no print.
 */
export const scanPage = async (picture, number) => {
  const grey = await toGrey(toSharp(picture));
  const patches = patchesOf(await detect(grey), grey);
  if (patches.length === 0) return null;

  let way = await tryWayUp(patches, { number, grey, slant: slantOf(patches) });
  if (way.confidence <= PLAINLY_UPRIGHT) {
    const other = await tryWayUp(patches, { number, grey, slant: way.slant + Math.PI });
    if (other.confidence > way.confidence) way = other;
  }
  const rows = way.confidence < GIBBERISH ? [] : way.rows;
  const stretch = Math.max(0.75, way.stretch) / FIRST_LOOK.zoom;
  for (const line of rows.flat()) line.words = await readLine(line, { ...FIRST_LOOK, stretch });
  return { rows, degrees: (way.slant * 180) / Math.PI };
};
