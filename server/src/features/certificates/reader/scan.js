// From a picture of a page, any way up, to its rows of words.
import { readRun } from "./engine.js";
import { blobsOf, eraseRules, evenLight, inkThreshold } from "./ink.js";
import { rowsOfPrint, slantOf } from "./layout.js";
import { toGrey, toSharp, turned } from "./pixels.js";

const PLAINLY_UPRIGHT = 75;
const GIBBERISH = 35;

const lengthOf = ({ left, right }) => right - left;
const longestFirst = (rows) => rows.flat().sort((a, b) => lengthOf(b) - lengthOf(a));

const straighten = async (even, threshold, { degrees, size }) => {
  const ink = await toGrey(turned(even, -degrees));
  eraseRules(ink, threshold, size);
  return { ink, degrees, rows: rowsOfPrint(blobsOf(ink, threshold), size) };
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

const wordsOf = async (ink, run, page) => {
  // Full stops and hyphens at the ends are too small to have been counted as letters.
  const padded = { ...run, left: run.left - 0.7 * run.size, right: run.right + run.size * 1.2 };
  return (await readRun(ink, padded)).map((word) => {
    const middle = run.y + run.slope * ((word.left + word.right) / 2 - run.x);
    return { ...word, page, run, top: middle - run.above, bottom: middle + run.below };
  });
};

/**
 * Gives the `rows` of words, the cleaned `ink` that they were read from, the `degrees` by which
 * the picture is askew, and the `letterSize` in pixels. Null if it shows no print.
 */
export const scanPage = async (picture, page) => {
  const even = await evenLight(await toGrey(toSharp(picture)));
  const threshold = inkThreshold(even);
  const slant = slantOf(blobsOf(even, threshold));
  if (!slant) return null;

  let print = await straighten(even, threshold, slant);
  const [upright, upsideDown] = await tryBothWays(print);
  if (upsideDown > upright) {
    print = await straighten(even, threshold, { ...slant, degrees: slant.degrees + 180 });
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
  return { ...print, rows, letterSize: slant.size };
};
