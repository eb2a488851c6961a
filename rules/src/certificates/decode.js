// From the recogniser's chances to words. It gives, for each narrow slice of a line, the chance of
// each character and of none (""). A character may fill several slices running.

// It learnt mostly from Chinese and is slow to see a space, so the paper has a say too: the wider
// the blank between two characters, in heights of the line, the less chance a space needs.
const SPACE_NEEDS = [
  { blank: 0.25, chance: 0.015 },
  { blank: 0.16, chance: 0.06 },
  { blank: 0, chance: 0.3 },
];
// A stop, a slash or a 1 leaves a blank beside it anyway.
const IS_ROOMY = /.[.,)]|\d\d|1.|.1|[A-Z\d][/-]|[/-][A-Z\d]/;
// A capital seldom follows a small letter inside a word.
const STARTS_A_WORD = /[a-z][A-Z]/;

const isSpace = (before, { text, space }, blank) => {
  const pair = before.text + text;
  const spare = blank - (IS_ROOMY.test(pair) ? 0.15 : 0) + (STARTS_A_WORD.test(pair) ? 0.08 : 0);
  return space > (SPACE_NEEDS.find((needs) => spare >= needs.blank)?.chance ?? 0.5);
};

const likeliestOf = (chances, ...besides) =>
  Object.entries(chances).reduce(
    (best, one) => (one[1] > best[1] && !besides.includes(one[0]) ? one : best),
    ["", 0],
  );

// It leans to words, and so takes a slash for an I or misses it. It seldom errs the other way.
const SLASH_WEIGHT = 12;
const withSlashFavoured = (chances) => {
  if (!chances["/"] || !/^[Il]?$/.test(likeliestOf(chances, "/")[0])) return chances;
  const total = 1 + (SLASH_WEIGHT - 1) * chances["/"];
  const weighed = Object.entries({ ...chances, "/": SLASH_WEIGHT * chances["/"] });
  return Object.fromEntries(weighed.map(([text, chance]) => [text, chance / total]));
};

// A ring's width over its height. A zero is about 0.6 in most typefaces, and an O about 0.85. Narrow
// type narrows both, so the zeros in the same line are the better measure: an O is 1.4 of them.
const ROUNDNESS = {
  alone: { zero: 0.66, letter: 0.78 },
  inZeros: { zero: 1.15, letter: 1.27 },
};

const spellingOf = (word) => word.map(({ text }) => text).join("");

/** The rings that stand among digits, and so can only be zeros. */
const zerosIn = (word) =>
  [...spellingOf(word).matchAll(/(?<![A-Za-z])0(?=\d)|(?<=\d)0(?![A-Za-z])/g)].map(
    ({ index }) => word[index],
  );

/** Gives a function that says what a ring is by its shape: "0", "O", "either", or null if unseen. */
const ringJudgeFor = (words, roundnessOf) => (ring) => {
  const zeros = words.flatMap(zerosIn).map(roundnessOf).filter(Number.isFinite);
  const usual = zeros.sort((a, b) => a - b)[zeros.length >> 1];
  const { zero, letter } = usual ? ROUNDNESS.inZeros : ROUNDNESS.alone;
  const roundness = roundnessOf(ring) / (usual ?? 1);
  if (Number.isNaN(roundness)) return null;
  if (roundness >= letter) return "O";
  return roundness <= zero ? "0" : "either";
};

/** It tells an O from a zero poorly. The neighbours decide, or else the ring's shape. */
const withRingsSettled = (word, judge) => {
  const spelling = spellingOf(word);
  const isPlainWord =
    /^\W*[A-Z0]*[A-Z][A-Z0]+\W*$/.test(spelling) && !/00|^\W*\w{2}\W*$/.test(spelling);
  if (!isPlainWord && !/[1-9]/.test(spelling)) return word;
  // Among capitals and digits, a small o is one of them too.
  const plain = /[a-np-z]/.test(spelling) ? spelling : spelling.replaceAll("o", "0");
  return word.map((character, at) => {
    if (!/[O0]/.test(plain[at])) return character;
    const as = (text) => ({ ...character, text, sureness: Math.max(85, character.sureness) });
    const neighbours = (plain[at - 1] ?? " ") + (plain[at + 1] ?? " ");
    if (isPlainWord || /[A-NP-Z]{2}/.test(neighbours)) return as("O");
    if (/\d/.test(neighbours) && !/[A-NP-Za-z]/.test(neighbours)) return as("0");
    const shape = /[A-Z]/.test(neighbours) ? judge(character) : null;
    if (shape === "either") return { ...character, sureness: 50 };
    return shape ? as(shape) : { ...character, text: plain[at] };
  });
};

const charactersOf = (slices) => {
  const characters = [];
  let [before, space] = ["", 0];
  slices.forEach((chances, slice) => {
    const [text, chance] = likeliestOf(chances);
    space = Math.max(space, chances[" "] ?? 0);
    if (text.trim() && text !== before) {
      characters.push({ text, chance, space, slice });
      space = 0;
    }
    before = text;
  });
  return characters;
};

// These differ by size alone, or not at all, and words and codes have their own rules of case.
const twinsOf = (text) =>
  /[Il]/.test(text) ? ["I", "l"] : [...new Set([text.toUpperCase(), text.toLowerCase()])];
// A speck or an underline reads as one of these, and no value turns on which.
const SPECKS = [".", ",", ":", ";", "_"];

// A rival is another character in its slices, or one that was nearly seen before the next.
const surenessOf = ({ text, slice }, next, slices) => {
  const own = slices.slice(slice, next?.slice);
  const twins = twinsOf(text);
  const chance = Math.max(
    ...own.map((chances) => twins.reduce((sum, twin) => sum + (chances[twin] ?? 0), 0)),
  );
  const rivals = own.map(
    (chances) => likeliestOf(chances, "", " ", next?.text, ...twins, ...SPECKS)[1],
  );
  return (100 * chance) / (chance + Math.max(...rivals));
};

/**
 * The words, each with its `confidence`, the `sureness` of each character and that of the `weakest`,
 * out of 100. A word runs `from` one share of the line `to` another. `blankIn` measures the widest
 * blank between two such shares, and `roundnessAt` the ring at one.
 */
export const decodeWords = (seen, { blankIn, roundnessAt }) => {
  const slices = seen.map(withSlashFavoured);
  const shareAt = (slice) => (slice + 0.5) / slices.length;
  const words = [];
  charactersOf(slices).forEach((character, at, all) => {
    const before = all[at - 1];
    const blank = before && blankIn(shareAt(before.slice), shareAt(character.slice));
    if (!before || isSpace(before, character, blank)) words.push([]);
    words.at(-1).push({ ...character, sureness: surenessOf(character, all[at + 1], slices) });
  });
  const judge = ringJudgeFor(words, ({ slice }) => roundnessAt(shareAt(slice)));
  return words
    .map((word) => withRingsSettled(word, judge))
    .map((characters) => ({
      text: spellingOf(characters),
      confidence: characters.reduce((sum, { chance }) => sum + 100 * chance, 0) / characters.length,
      sureness: characters.map(({ sureness }) => sureness),
      weakest: Math.min(...characters.map(({ sureness }) => sureness)),
      from: shareAt(characters[0].slice - 0.9),
      to: shareAt(characters.at(-1).slice + 0.9),
    }));
};
