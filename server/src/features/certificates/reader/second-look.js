import { agreedValue } from "#rules/certificates/agreement";
import { fitToGlyphs } from "#rules/certificates/glyphs";
import { VALUE_FROM } from "#rules/certificates/interpret";
import { textOf } from "#rules/certificates/words";
import { readRun, showRun } from "./engine.js";
import { glyphsOf } from "./ink.js";

const MANNERS = [
  { height: 44, stretch: 1.2, sharpen: true },
  { height: 30, isRaw: true },
  { height: 40, stretch: 1.5 },
  { height: 52, stretch: 0.9, sharpen: true, isRaw: true },
  { height: 34, stretch: 1.3, sharpen: true, isRaw: true },
];
const FOR_SHAPES = { height: 64, sharpen: true };
const INK_STRENGTHS = [0.8, 1, 1.15, 1.3];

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

/** Look after look at a value: first as its line was read, and then from its own strip. */
export async function* looksAt(name, { words }, inkOf) {
  const ofStrips = async (take) => {
    const parts = [];
    for (const strip of stripsOf(words)) parts.push(...(await take(inkOf(strip.page), strip)));
    return parts;
  };
  const glyphsAt = (strength) =>
    ofStrips(async (ink, strip) => glyphsOf(await showRun(ink, strip, FOR_SHAPES), strength));
  const glyphs = name === "reraNumber" && (await Promise.all(INK_STRENGTHS.map(glyphsAt)));
  const lookOf = (seen) => ({
    value: VALUE_FROM[name](glyphs ? fitToGlyphs(textOf(seen), glyphs) : textOf(seen)),
    weakest: Math.min(100, ...seen.map(({ weakest }) => weakest)),
  });
  yield lookOf(words);
  for (const manner of MANNERS)
    yield lookOf(await ofStrips((ink, strip) => readRun(ink, strip, manner)));
}

/** The value on which the looks come to agree, or else null. */
export const confirm = async (name, finding, inkOf) => {
  const looks = [];
  for await (const look of looksAt(name, finding, inkOf)) {
    looks.push(look);
    if (agreedValue(looks)) break;
  }
  return agreedValue(looks);
};
