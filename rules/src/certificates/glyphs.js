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
const LOOK_ALIKES = ["0OQ", "/I1lL", "8SB", "5S", "2Z", "6G", "7T", "4A"];
const MOST_TOUCHING = 6;
const MOST_CHANGES = 6;
const POOR_FIT = 0.04;
// In the same unit as a misfit: the square of a difference in width.
const COST = { change: 0.03, drop: 0.03, wrongShape: 0.4, touching: 0.02 };

const widthOf = (character) => WIDTHS.find(([some]) => some.test(character))[1];
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** How badly the characters fit the glyphs, when shared out among them as well as can be. */
const misfit = (characters, glyphs, scale) => {
  const widths = characters.map((character) => scale * widthOf(character));
  let best = [0];
  for (const { width, isSlash } of glyphs) {
    const next = [];
    best.forEach((cost, from) => {
      for (let to = from + 1; to <= Math.min(from + MOST_TOUCHING, widths.length); to += 1) {
        const count = to - from;
        const isWrong = count === 1 ? isSlash !== (characters[from] === "/") : isSlash;
        const off = width - sum(widths.slice(from, to)) - 0.04 * (count - 1);
        const total =
          cost + off ** 2 / count + COST.touching * (count - 1) + (isWrong ? COST.wrongShape : 0);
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
    own === "O" && /\d/.test(before + after) && put(-COST.change / 2, "0"),
    own === "0" && /[A-Z]/.test(before) && put(COST.change, "O"),
  ].filter(Boolean);
};

/** The text, with those of OCR's usual slips mended that the glyphs bear out. */
export const fitToGlyphs = (text, glyphs) => {
  const gaps = [...text.matchAll(/\S+ /g)].map(([word]) => word);
  let characters = [...text.replaceAll(" ", "")];
  const scale = sum(glyphs.map(({ width }) => width)) / sum(characters.map(widthOf));
  for (let changes = 0; changes < MOST_CHANGES; changes += 1) {
    const [best] = characters
      .flatMap((_, at) => mendings(characters, at))
      .map((one) => ({ ...one, cost: one.cost + misfit(one.characters, glyphs, scale) }))
      .sort((a, b) => a.cost - b.cost);
    if (!(best?.cost < misfit(characters, glyphs, scale))) break;
    characters = best.characters;
  }
  // Where the print is broken up, its patches are not glyphs, and prove nothing.
  if (misfit(characters, glyphs, scale) > POOR_FIT * characters.length) return text;
  return gaps.reduce((spaced, word) => spaced.replace(word.trimEnd(), word), characters.join(""));
};
