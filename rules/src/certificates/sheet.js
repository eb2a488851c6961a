// A document's words, arranged so that a value can be followed from its label: along a line, into
// the next cell of a table, or down to the line below.
//
// It is made from `rows`, top first, of words `{text, page, left, right, top, bottom}`. A word's
// top and bottom are those of its line.
import { isNoise, isPunctuation, textOf, tidied } from "./words.js";

const MAX_MATCHES = 200;
const MAX_LABEL_WORDS = 7;
// As in "Expiry date of the registration is the …" and "granted to the firm …".
const FILLER =
  /^(?:of (?:the |this )?(?:real estate )?(?:agent|registration|certificate)\W* )?(?:is |shall be )?(?:the (?:firm |company |agent |(?=\d)))?/i;

const MAY_BE_A_CAPTION = /^[^:]*\b(?:name|no|number|date|valid)\b[^:]*$/i;

const hasWords = (words) => words.length > 0;

export const heightOf = ({ top, bottom }) => bottom - top;

// Justified prose has wide gaps too, but all of them are.
const cellsOf = (row) => {
  const gaps = row.slice(1).map((word, index) => word.left - row[index].right);
  const usual = gaps.length < 4 ? 0 : [...gaps].sort((a, b) => a - b)[Math.floor(gaps.length / 6)];
  const letterWidth =
    row.reduce((sum, { left, right }) => sum + right - left, 0) /
    row.map(({ text }) => text).join("").length;
  const cells = [];
  row.forEach((word, index) => {
    const isApart =
      index === 0 || gaps[index - 1] > Math.max(1.2 * heightOf(word), 2.2 * letterWidth, 2 * usual);
    if (isApart) cells.push([]);
    cells.at(-1).push(word);
  });
  return cells;
};

const describeCell = (words) => ({
  words,
  text: textOf(words),
  ...{ page: words[0].page, top: words[0].top, bottom: words[0].bottom },
  ...{ left: words[0].left, right: words.at(-1).right },
});

const overlap = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** How far `lower` lies below `upper`, in lines of print. Consecutive lines are 1 to 2 apart. */
export const linesBetween = (upper, lower) =>
  (lower.bottom - upper.bottom) / Math.max(heightOf(upper), heightOf(lower));

export const createSheet = (rows) => {
  const grid = rows
    .map((row) => cellsOf(tidied(row)).filter((words) => !words.every(isNoise)))
    .filter(hasWords)
    .map((row, index) =>
      row.map((words, column) => ({
        ...describeCell(words),
        row: index,
        column,
        columns: row.length,
      })),
    );
  const cells = grid.flat();
  let text = "";
  for (const cell of cells) {
    cell.words = cell.words.map((word) => {
      const start = text.length;
      text += `${word.text} `;
      return { ...word, start, cell };
    });
  }
  const words = cells.flatMap((cell) => cell.words);

  // A label can stand midway between the two lines of its value.
  const rightOf = (cell) =>
    grid[cell.row][cell.column + 1] ??
    grid[cell.row - 1]?.find((other) => other.left > cell.right && linesBetween(other, cell) < 1);

  const below = (cell) =>
    grid
      .slice(cell.row + 1, cell.row + 4)
      .flat()
      .find((other) => other.page === cell.page && overlap(cell, other) > 0);

  /** The line on which a cell's text would run on. */
  const nextLineOf = (cell) => {
    const next = below(cell);
    return next && linesBetween(cell, next) < 2.3 ? next : undefined;
  };

  const fromItsValue = (list) => {
    const first = list.findIndex((word) => !isPunctuation(word));
    return first === -1 ? [] : list.slice(first);
  };

  const wordAt = (offset) => words.findLast(({ start }) => start <= offset);

  const above = (cell) => grid[cell.row - 1]?.findLast((other) => overlap(cell, other) > 0);

  // A caption stands close under its value, and well clear of whatever follows.
  const captionedBy = (cell) => {
    const [over, under] = [above(cell), below(cell)];
    const isClose =
      over && linesBetween(over, cell) < Math.min(2, under ? 0.7 * linesBetween(cell, under) : 2);
    return isClose && cell.words.length < 5 && MAY_BE_A_CAPTION.test(cell.text) && over;
  };

  const cellsAfter = (cell) => {
    const right = rightOf(cell);
    const onward = right ? undefined : grid[cell.row + 1]?.[0];
    return [...new Set([right, captionedBy(cell), below(cell), onward])]
      .filter(Boolean)
      .map((next) => next.words);
  };

  /** Each place where a value may start after this word, likeliest first, to its cell's end. */
  const placesAfter = (word) => {
    const { cell } = word;
    const rest = cell.words.slice(cell.words.indexOf(word) + 1);
    // A label may go on, or be repeated in another language, before its colon or its cell's end.
    const label = rest.slice(0, MAX_LABEL_WORDS + 1);
    const colon = label.findIndex(({ text }) => text.endsWith(":"));
    const isRepeated =
      (colon === -1 ? /^[/(]/ : /^[/(&]|^and$/i).test(rest[0]?.text) &&
      !/\d{3}/.test(textOf(rest.slice(0, colon + 1 || undefined)));
    const fillers = FILLER.exec(`${textOf(label)} `)[0].split(" ").length - 1;
    const own = fromItsValue(rest.slice(isRepeated ? colon + 1 || rest.length : fillers));
    return hasWords(own) ? [own] : cellsAfter(cell).map(fromItsValue);
  };

  /** What introduces a word: the text before it, or else the cell beside or above that heads it. */
  const leadInTo = (word) => {
    const { cell } = word;
    const own = text.slice(cell.words[0].start, word.start);
    const beside = grid[cell.row][cell.column - 1];
    const label = beside && !/\d{3}/.test(beside.text) ? beside : above(cell);
    const isWhole = /[a-z]{3}/i.test(own.replace(/\bnumber\b/i, ""));
    return (isWhole || !label ? own : `${label.text} ${own}`).slice(-60);
  };

  /** Wherever a pattern matches: its `first` and `last` words, and the text just `before` it. */
  const find = (pattern) =>
    [...text.matchAll(new RegExp(pattern, "gi"))].slice(0, MAX_MATCHES).map((match) => {
      const first = wordAt(match.index);
      const last = wordAt(match.index + match[0].trimEnd().length - 1);
      const from = Math.max(match.index - 60, first.cell.words[0].start);
      return { first, last, before: text.slice(from, match.index) };
    });

  return { text, grid, cells, words, find, placesAfter, leadInTo, nextLineOf };
};

/** The one finding of the best rank, or null if those of that rank disagree. */
export const soleBest = (findings, keyOf) => {
  const best = Math.min(...findings.map(({ rank }) => rank));
  const leading = findings.filter(({ rank }) => rank === best);
  return new Set(leading.map(({ value }) => keyOf(value))).size === 1 ? leading[0] : null;
};
