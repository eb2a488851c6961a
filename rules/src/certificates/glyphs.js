// A registration number is no word, so OCR has nothing to check it by. It reads one glyph as two
// look-alikes ("O0"), a slash as an I, or a zero as an O. The glyphs' own shapes settle these.
//
// A glyph is `{width, isSlash}`, its width in heights of a capital. Glyphs that touch count as one.

const WIDTHS = [
  [/[.]/, 0.18],
  [/[Iil()]/, 0.3],
  [/[1/tfrj-]/, 0.42],
  [/[\da-z]/, 0.67],
  [/[BEFJLPSTZ]/, 0.8],
  [/[MW]/, 1.2],
  [/./, 0.95],
];
const LOOK_ALIKES = ["0OQ", "/I1lL", "8SB", "5S", "2Z", "6G", "7T"];
const MAX_TOUCHING = 6;
const MAX_CHANGES = 6;
const POOR_FIT = 0.04;
const SLASH_SHOWN = 0.1;
// In the same unit as a misfit: the square of a difference in width.
const COST = { change: 0.03, drop: 0.03, wrongShape: 0.4, touching: 0.02, hiddenO: 0.04 };

const widthOf = (character) => WIDTHS.find(([some]) => some.test(character))[1];
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** How badly the characters fit the glyphs, when shared out among them as well as can be. */
const misfit = (characters, glyphs, scale) => {
  const widths = characters.map((character) => scale * widthOf(character));
  let best = [0];
  for (const { width, isSlash } of glyphs) {
    const next = [];
    best.forEach((cost, from) => {
      for (let to = from + 1; to <= Math.min(from + MAX_TOUCHING, widths.length); to += 1) {
        const count = to - from;
        const isWrong = count === 1 ? isSlash !== (characters[from] === "/") : isSlash;
        const off = width - sum(widths.slice(from, to)) - 0.04 * (count - 1);
        // An O is told from a zero by its width, which only a glyph that stands alone shows.
        const hidesAnO = count > 1 && characters.slice(from, to).includes("O");
        const doubts =
          COST.touching * (count - 1) +
          (isWrong ? COST.wrongShape : 0) +
          (hidesAnO ? COST.hiddenO : 0);
        const total = cost + off ** 2 / count + doubts;
        next[to] = Math.min(next[to] ?? Infinity, total);
      }
    });
    best = next;
  }
  return best[characters.length] ?? Infinity;
};

/** What OCR may have done to the character at this place, undone, and what assuming so costs. */
const mendings = (characters, at) => {
  const [before = "", own, after = ""] = [characters[at - 1], characters[at], characters[at + 1]];
  const put = (cost, ...instead) => ({
    cost,
    characters: [...characters.slice(0, at), ...instead, ...characters.slice(at + 1)],
  });
  const isLike = (other) =>
    other && other !== own && LOOK_ALIKES.some((set) => set.includes(own) && set.includes(other));
  return [
    (isLike(before) || isLike(after)) &&
      own !== "/" &&
      put(COST.drop + (/\d/.test(own) ? COST.change : 0)),
    /[I1l]/.test(own) && put(COST.change, "/"),
    own === "O" &&
      /\d/.test(before + after) &&
      put(after === "0" ? COST.change : -COST.change / 2, "0"),
    own === "Z" && /\d/.test(after) && put(-COST.change / 2, "2"),
    own === "0" && /[A-Z]/.test(before) && put(COST.change, "O"),
  ].filter(Boolean);
};

const mend = (seen, glyphs) => {
  const inked = sum(glyphs.map(({ width }) => width));
  const misfitOf = (characters) => misfit(characters, glyphs, inked / sum(characters.map(widthOf)));
  let best = { characters: seen, misfit: misfitOf(seen), spent: 0 };
  for (let changes = 0; changes < MAX_CHANGES; changes += 1) {
    const [next] = best.characters
      .flatMap((_, at, characters) => mendings(characters, at))
      .map((one) => ({ ...one, misfit: misfitOf(one.characters) }))
      .sort((a, b) => a.cost + a.misfit - b.cost - b.misfit);
    if (!(next?.cost + next?.misfit < best.misfit)) break;
    best = { ...next, spent: best.spent + Math.max(0, next.cost) };
  }
  return best;
};

/**
 * The text, with those of OCR's usual slips mended that the glyphs bear out. Thin strokes break and
 * bold ones touch, so it is given the glyphs at several strengths of ink, and uses the best.
 * Where none fits, an O before a digit is a zero, and one beside a zero cannot be settled.
 */
export const fitToGlyphs = (text, glyphLists) => {
  // Stops and quotation marks are too small to be among the glyphs.
  const seen = [...text.replace(/^[.,:;'‘’"“” ]+|[.,:;'‘’"“” ]+$| /g, "")];
  const [best] = glyphLists
    .map((glyphs) => {
      const mended = mend(seen, glyphs);
      // Glyphs that have run together fit almost any text, so a list that shows slashes says more.
      const shown = SLASH_SHOWN * glyphs.filter(({ isSlash }) => isSlash).length;
      return { ...mended, doubt: mended.misfit + 3 * mended.spent - shown };
    })
    .sort((a, b) => a.doubt - b.doubt);
  if (!(best.misfit <= POOR_FIT * seen.length))
    return /O0|0O/.test(text) ? "" : text.replace(/O(?=\d)/g, "0");
  // Of the gaps, only those between two words are a number's own.
  const wordPairs = text.match(/[a-z]{2} [a-z]{2}/gi) ?? [];
  return wordPairs.reduce(
    (spaced, pair) => spaced.replace(pair.replace(" ", ""), pair),
    best.characters.join(""),
  );
};
