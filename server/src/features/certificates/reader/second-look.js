import { agreedValue } from "#rules/certificates/agreement";
import { VALUE_FROM } from "#rules/certificates/interpret";
import { textOf } from "#rules/certificates/sheet";
import { readRun } from "./engine.js";

export const MANNERS = [
  { height: 44, stretch: 1.2, sharpen: true },
  { height: 30, isRaw: true },
  { height: 40, stretch: 1.5 },
  { height: 52, stretch: 0.9, sharpen: true, isRaw: true },
];

const weakestOf = (words) => Math.min(100, ...words.map(({ weakest }) => weakest));

/** The parts of the runs of print that hold these words and no others. */
const stripsOf = (words) =>
  [...new Set(words.map(({ run }) => run))].map((run) => {
    const own = words.filter((word) => word.run === run);
    const margin = 0.3 * run.size;
    return {
      ...run,
      page: own[0].page,
      left: own[0].left - margin,
      right: own.at(-1).right + margin,
    };
  });

export const lookAgain = async (name, words, inkOf, manner) => {
  const seen = [];
  for (const strip of stripsOf(words))
    seen.push(...(await readRun(inkOf(strip.page), strip, manner)));
  return { value: VALUE_FROM[name](textOf(seen)), weakest: weakestOf(seen) };
};

/** Reads a value again from its own strip until the looks agree, and gives it, or else null. */
export const confirm = async (name, { value, words }, inkOf) => {
  const looks = [{ value, weakest: weakestOf(words) }];
  for (const manner of MANNERS) {
    looks.push(await lookAgain(name, words, inkOf, manner));
    if (agreedValue(looks)) break;
  }
  return agreedValue(looks);
};
