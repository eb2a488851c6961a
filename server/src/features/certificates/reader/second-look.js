import { agreedNumber, agreedValue } from "#rules/certificates/agreement";
import { fitToGlyphs } from "#rules/certificates/glyphs";
import { VALUE_FROM } from "#rules/certificates/interpret";
import { doubtfulLettersIn, letterSettled } from "#rules/certificates/slips";
import { textOf } from "#rules/certificates/words";
import { endOfInk, partingNear } from "./edges.js";
import { readRun, showRun } from "./engine.js";
import { glyphsOf } from "./ink.js";

const MANNERS = [
  { height: 36, deepen: true },
  { height: 30, stretch: 1.3 },
  { height: 30, stretch: 1.1, deepen: true },
  { height: 34, stretch: 1.3, sharpen: true, isRaw: true },
  { height: 36 },
  { height: 44, stretch: 1.25, deepen: true },
  { height: 30, isRaw: true },
  { height: 38, stretch: 1.15, deepen: true, isRaw: true },
];
const IN_A_NUMBER = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789/-.,() ";
const FOR_SHAPES = { height: 64, sharpen: true };
const INK_STRENGTHS = [0.8, 1, 1.15, 1.3];

/** The part of a run that holds these words whole, and none of their neighbours. */
const stripOf = (ink, words) => {
  const [first, last] = [words[0], words.at(-1)];
  const tight = { ...first.run, left: first.left, right: last.right };
  const margin = 0.3 * tight.size;
  const beside = (word, step) => word.cell.words[word.cell.words.indexOf(word) + step];
  // The engine places a word only roughly, and may leave out half of its first or last letter.
  const [left, right] = [-1, 1].map((step) => endOfInk(ink, tight, step, { gap: 0.3, most: 2 }));
  const [least, most] = [beside(first, -1)?.right, beside(last, 1)?.left];
  return {
    ...tight,
    left: Math.min(tight.left - margin, Math.max(left, least ?? left)),
    right: Math.max(tight.right + margin, Math.min(right, most ?? right)),
  };
};

/** The words of a number. A letter before digits is read again, apart from those before it. */
const readCode = async (ink, strip, manner) => {
  const words = await readRun(ink, strip, { ...manner, only: IN_A_NUMBER });
  for (const word of words) {
    const characters = [...word.text];
    for (const at of doubtfulLettersIn(word.text)) {
      const left = partingNear(ink, strip, word.starts[at]);
      const piece = { ...strip, left, right: left + 4 * strip.size };
      characters[at] = letterSettled(word.text, at, textOf(await readRun(ink, piece, manner)));
    }
    word.text = characters.join("");
  }
  return words;
};

/** Gives a function that looks at one printing of a value: in a manner, or as its line was read. */
const lookerAt = async (name, words, inkOf) => {
  const ofStrips = async (take) => {
    const parts = [];
    for (const run of new Set(words.map((word) => word.run))) {
      const own = words.filter((word) => word.run === run);
      const ink = inkOf(own[0].page);
      parts.push(...(await take(ink, stripOf(ink, own))));
    }
    return parts;
  };
  const glyphsAt = (strength) =>
    ofStrips(async (ink, strip) => glyphsOf(await showRun(ink, strip, FOR_SHAPES), strength));
  const glyphs = name === "reraNumber" && (await Promise.all(INK_STRENGTHS.map(glyphsAt)));
  const read = glyphs ? readCode : readRun;
  return async (manner) => {
    const seen = manner ? await ofStrips((ink, strip) => read(ink, strip, manner)) : words;
    return {
      value: VALUE_FROM[name](glyphs ? fitToGlyphs(textOf(seen), glyphs) : textOf(seen)),
      weakest: Math.min(100, ...seen.map(({ weakest }) => weakest)),
    };
  };
};

/** Look after look at a value, and at its `twin` if it is printed twice. */
export async function* looksAt(name, { words, twin }, inkOf) {
  const lookers = [];
  for (const own of twin ? [words, twin] : [words]) lookers.push(await lookerAt(name, own, inkOf));
  for (const manner of [null, ...MANNERS]) {
    for (const look of lookers) yield look(manner);
  }
}

/** The value on which the looks come to agree, or else null. */
export const confirm = async (name, finding, inkOf) => {
  const agreed = name === "reraNumber" ? agreedNumber : agreedValue;
  const looks = [];
  for await (const look of looksAt(name, finding, inkOf)) {
    looks.push(look);
    if (agreed(looks)) break;
  }
  return agreed(looks);
};
