// From a picture of a page, any way up, to its rows of words.
import { endOfInk } from "./edges.js";
import { readRun } from "./engine.js";
import { blobsOf, eraseRules, evenLight, inkThreshold, withStrokesRaised } from "./ink.js";
import { rowsOfPrint, slantOf } from "./layout.js";
import { toGrey, toSharp, turned } from "./pixels.js";

const PLAINLY_UPRIGHT = 75;
const GIBBERISH = 35;
const DOUBTED = 85;
const SHARPENED = { height: 42, stretch: 1.15, sharpen: true };

const lengthOf = ({ left, right }) => right - left;
const longestFirst = (rows) => rows.flat().sort((a, b) => lengthOf(b) - lengthOf(a));

// Stops, hyphens and faint letters are not counted in a run.
const padded = (ink, run) => {
  const [left, right] = [-1, 1].map((step) => endOfInk(ink, run, step, { gap: 1.2, most: 4 }));
  return { ...run, left, right };
};

const straighten = async (even, raised, threshold, { degrees, size }) => {
  const [ink, strokes] = await Promise.all(
    [even, raised].map((one) => toGrey(turned(one, -degrees))),
  );
  eraseRules(strokes, ink, threshold, size);
  const areLinked = (run, next) => padded(ink, run).right > padded(ink, next).left;
  return { ink, degrees, rows: rowsOfPrint(blobsOf(strokes, threshold), size, areLinked) };
};

/** How sure the engine is of these words, out of 100, letter for letter. */
export const confidenceIn = (words) => {
  const letters = words.reduce((sum, { text }) => sum + text.length, 0);
  return words.reduce((sum, { text, confidence }) => sum + (confidence * text.length) / letters, 0);
};

/** How well some long lines read each way up: `[upright, upsideDown]`. */
const tryBothWays = async ({ ink, rows }) => {
  const scores = [0, 0];
  for (const run of longestFirst(rows).slice(0, 5)) {
    const start = { ...run, right: Math.min(run.right, run.left + 30 * run.size) };
    for (const side of [0, 1]) {
      const words = await readRun(ink, start, { isUpsideDown: side === 1 });
      scores[side] = Math.max(scores[side], confidenceIn(words));
      if (scores[side] > PLAINLY_UPRIGHT) return scores;
    }
  }
  return scores;
};

// A narrow 1 at the end of a number is often read as a word of its own.
const withLastOneJoined = (words, size) =>
  words.reduce((joined, word) => {
    const last = joined.at(-1);
    const isLoose =
      /\d/.test(last?.text) &&
      /^[1|lI\]]\W?$/.test(word.text) &&
      word.left - last.right < 0.4 * size;
    if (!isLoose) return [...joined, word];
    return [
      ...joined.slice(0, -1),
      { ...last, text: `${last.text}1${word.text.slice(1)}`, right: word.right, weakest: 0 },
    ];
  }, []);

const wordsOf = async (ink, run, page, manner) => {
  // Lines are measured alike, whether or not any of their letters has a tail.
  const reach = run.above + run.below;
  const spare = reach < 1.55 * run.size ? 0.3 * reach : 0;
  return withLastOneJoined(await readRun(ink, padded(ink, run), manner), run.size).map((word) => {
    const middle = run.y + run.slope * ((word.left + word.right) / 2 - run.x);
    return {
      ...word,
      page,
      run,
      top: middle - run.above - spare / 3,
      bottom: middle + run.below + (2 * spare) / 3,
    };
  });
};

/**
 * Gives the `rows` of words, the cleaned `ink` that they were read from, and the `degrees` by
 * which the picture is askew. Null if it shows no print.
 */
export const scanPage = async (picture, page) => {
  const even = await evenLight(await toGrey(toSharp(picture)));
  const raised = await withStrokesRaised(even);
  const threshold = inkThreshold(raised);
  const slant = slantOf(blobsOf(raised, threshold));
  if (!slant) return null;

  let print = await straighten(even, raised, threshold, slant);
  const [upright, upsideDown] = await tryBothWays(print);
  if (upsideDown > upright) {
    print = await straighten(even, raised, threshold, { ...slant, degrees: slant.degrees + 180 });
  }
  const isHopeless = Math.max(upright, upsideDown) < GIBBERISH;
  const rows = [];
  for (const runs of isHopeless ? [] : print.rows) {
    const row = [];
    for (const run of runs) {
      row.push(...(await wordsOf(print.ink, run, page)));
    }
    rows.push(row);
  }
  return { ...print, rows };
};

/** A scan's rows, with each run that holds a doubted word read again, sharpened. */
export const rereadDoubtful = async ({ ink, rows }) => {
  const again = [];
  for (const row of rows) {
    const words = [];
    for (const run of new Set(row.map((word) => word.run))) {
      const own = row.filter((word) => word.run === run);
      const isDoubted = own.some(({ text, confidence }) => text.length > 3 && confidence < DOUBTED);
      words.push(...(isDoubted ? await wordsOf(ink, run, own[0].page, SHARPENED) : own));
    }
    again.push(words);
  }
  return again;
};
