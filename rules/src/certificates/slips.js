// OCR leans to words. After a letter it reads a digit as a letter too, and it takes a slash for a
// letter or misses it. It seldom errs the other way.

const LETTERS_FOR = { 0: "DUN", 1: "IL", 2: "Z", 5: "S", 6: "G", 7: "T", 8: "BS", 9: "SY" };
const SEEN_FOR = { "/": "(?:I?/[IJ]?|J?[IJL17]?)", J: "(?:J?[VY]|[IJ])", L: "(?:I?L|I)" };
const SLIP_LENGTHS = [0, 1, 2, 3];

const patternOf = (character) => {
  const letters = LETTERS_FOR[character];
  if (letters) return `(?:[${letters}]?${character}|[${letters}])`;
  return SEEN_FOR[character] ?? character.replace(/\W/, "\\$&");
};

/** Whether OCR's usual slips would turn the `printed` number into the one `seen`. */
export const mayBeReadAs = (printed, seen) => {
  // One pattern for the whole would backtrack without end over a row of slashes.
  let ends = [0];
  for (const character of printed) {
    const pattern = new RegExp(`^${patternOf(character)}$`);
    const onward = ends.flatMap((from) =>
      SLIP_LENGTHS.map((length) => from + length).filter((to) =>
        pattern.test(seen.slice(from, to)),
      ),
    );
    ends = [...new Set(onward)].filter((to) => to <= seen.length);
  }
  return ends.includes(seen.length);
};

/** Where a text has a letter that may be the first of the digits after it. */
export const doubtfulLettersIn = (text) =>
  [...text.matchAll(/[BDGSTYZ](?=\d)/g)].map(({ index }) => index);

/**
 * What that letter is, going by the `piece` that was read from it onward, with no letters before it
 * to mislead: a digit, itself, or nothing if it and the next were one glyph.
 */
export const letterSettled = (text, at, piece) => {
  const [letter, next] = [text[at], /^\d\d?/.exec(text.slice(at + 1))[0]];
  if (!LETTERS_FOR[piece[0]]?.includes(letter)) return letter;
  if (piece.startsWith(next, 1)) return piece[0];
  return piece.startsWith(next) ? "" : letter;
};
