// Where a name that starts at some word ends.
import { HONORIFICS, TITLES } from "./names.js";
import { textOf, withStopMended } from "./words.js";

const MAX_WORDS = 14;

export const TITLE = `(?:${TITLES}|${HONORIFICS})`;
const IS_TITLE = new RegExp(
  `^/?(?:${TITLES}|whereas|dear|m[il1]s|m/\\w?|${TITLE}\\.?/(?:${TITLE}\\.?/?)*)\\W*$`,
  "i",
);
const IS_HONORIFIC = new RegExp(`^(?:${HONORIFICS})\\W*$`, "i");
export const OF_A_FIRM =
  /\b(?:ltd|limited|llp|co|company|realt\w+|estates?|propert\w+|homes|housing|associates|enterprises?|consult\w+|developers|builders|infra\w*|agency|services|ventures|group|solutions|advisors|brokers|spaces)\b/i;

// What follows the holder's name, and no other.
const DESCRIBES_HOLDER =
  /^\(pan\b|^\W*(?:having\b|son\b(?:\/| of)|daughter\b|wife\b|[sdwc]\/[o0]\b|r\/o\b|resid(?:ing|ent)\b|to (?:act|carry on|practi[sc]e|operate)\b|carrying on\b|(?:through|represented by) its\b|hereinafter\b|as an? (?:registered )?(?:real estate )?agent|(?:is|are|has been|have been|stands) (?:hereby |duly )?(?:a )?(?:registered|granted|enrolled|entered|authori[sz]ed|licen[cs]ed|permitted|entitled|applied)|has (?:applied|paid|satisfied|complied|fulfilled)|(?:with|whose) (?:its |his |her )?(?:registered |principal )?(?:office|place))/i;
const ENDS_A_NAME =
  /^\W*(?:having|daughter|wife|[sdwc]\/[o0]|r\/o|residing|resident|address|tehsil|district|pan|gstin|to|is|has|with|whose|who|which|for|at|as|bearing|under|vide|through|represented|situated|located|proprietor|prop|valid|dated?|registration|reg|regn|name|type|father\S*|this|it|(?:shop|flat|plot|office) (?:no|\d+))\b(?![-'’]\w)/i;
const HAS_A_LABELS_WORD =
  /\b(?:name|number|no|date|valid\w*|address|status|type|category|expiry|authority|certificate|conditions?|agent|dealer|register|registration|licen[cs]e|regulatory|department|applicant|section|act|pan|gstin|mobile|phone|e-?mail|place of|constitution|district|issued?|term|period|years?|projects? in|state of|government|\w*\d{4}\w*)\b/i;
// It heads a column or a letter, as in "To, The Managing Partner", or is a kind of holder.
const IS_A_ROLE =
  /^(?:the )?(?:(?:managing|authori[sz]ed|designated|contact|sole) )?(?:partner|director|proprietor|owner|manager|signatory|representative|person|secretary|individual|firm|partnership|proprietorship|company|sir|madam|sir\/madam)s?\W*$/i;
export const isALabel = (text) => HAS_A_LABELS_WORD.test(text) || IS_A_ROLE.test(text);
const JOINS = /^(?:&|and|of|n|-)$/i;
const ABBREVIATED = /(?:^|[.(])(?:\p{L}|pvt|ltd|co|corp|bros|md|mohd|st|kr|dr)\.$/iu;

const withoutTitles = (words) => {
  const start = words.findIndex(({ text }) => !IS_TITLE.test(text) && /[\p{L}\d]/u.test(text));
  return start === -1 ? [] : words.slice(start);
};

/** The name that a text is, without the punctuation around it. */
const nameFrom = (text) => {
  const name = withStopMended(text).replace(/^[^\p{L}\d]+|[^\p{L}\p{M}\d.)]+$/gu, "");
  const bare = ABBREVIATED.test(name.split(" ").at(-1)) ? name : name.replace(/\.+$/, "");
  return /^[\p{L}\p{M}\d &.'’()+@-]+$/u.test(bare) && /\p{L}{3}/u.test(bare) ? bare : null;
};

/** How many of the words could be a name's, and whether something in them closes it. */
const extentIn = (words) => {
  const isAside = /^\((?!(?:p|i|india|opc|pvt)\.?\))|^\[/i;
  for (const [index, { text }] of words.entries()) {
    const rest = textOf(words.slice(index, index + 6));
    const isWord = /^["“'‘(]?\p{Ll}?[\p{Lu}\p{Lo}]|^\d+\p{L}*$/u.test(text) || JOINS.test(text);
    const isOver =
      ENDS_A_NAME.test(rest) ||
      (index > 1 && text === "of") ||
      DESCRIBES_HOLDER.test(rest) ||
      isAside.test(text);
    if (!isWord || isOver || text.endsWith(":")) return { count: index, isClosed: true };
    if (/[,;"”]$/.test(text) || (text.endsWith(".") && !ABBREVIATED.test(text))) {
      return { count: index + 1, isClosed: true };
    }
  }
  return { count: words.length, isClosed: false };
};

const LEGAL_ENDING = /\b(?:limited|ltd|llp)\W*$/i;

/** Whether a name that reaches the end of its line goes on in the cell below. */
const runsOnTo = (words, next) => {
  const [{ cell: first }, { cell }] = [words[0], words.at(-1)];
  const { count, isClosed } = extentIn(next.words);
  const [tail, rest] = [next.words.slice(0, count), next.words.slice(count)].map(textOf);
  if (count === 0 || isALabel(tail) || LEGAL_ENDING.test(cell.text)) return false;
  if (/(?:&|\b(?:and|of|private|pvt\.?))$/i.test(cell.text) || LEGAL_ENDING.test(tail)) return true;
  if (/\d/.test(tail)) return false;
  const isProse =
    cell.words.length > words.length + 3 && cell.right > next.right - (cell.right - cell.left) / 3;
  if (isClosed) return isProse || DESCRIBES_HOLDER.test(rest);

  // In a table, the row's other cells have no second line.
  const isAligned = next.left > first.left - (first.bottom - first.top);
  const isAlone = first.column > 0 ? next.column === 0 : first.columns > Math.max(2, next.columns);
  return isProse || (isAligned && isAlone) || OF_A_FIRM.test(tail);
};

/** The name that starts with these words of a cell, and whether what follows describes a holder. */
export const nameAt = (sheet, place) => {
  const lineAfter = (words) => sheet.nextLineOf(words.at(-1).cell);
  let line = withoutTitles(place);
  if (line.length === 0) line = withoutTitles(lineAfter(place)?.words ?? []);
  if (line.length === 0) return null;

  // In a cell of its own, a name stands as it was typed, perhaps without capitals.
  const isBoxed = line[0].cell.column > 0 && line.length < 6 && OF_A_FIRM.test(line.at(-1).text);
  let { count, isClosed } = isBoxed ? { count: line.length } : extentIn(line);
  let words = line.slice(0, count);
  while (
    !isClosed &&
    words.length <= MAX_WORDS &&
    lineAfter(line) &&
    runsOnTo(words, lineAfter(line))
  ) {
    line = lineAfter(line).words;
    ({ count, isClosed } = extentIn(line));
    words.push(...line.slice(0, count));
  }
  const after = [...line.slice(count), ...(lineAfter(line)?.words ?? [])];
  words = words.slice(0, words.findLastIndex(({ text }) => !JOINS.test(text)) + 1);
  const isAFirm = OF_A_FIRM.test(textOf(words)) || /^\W*\w+ its\b/i.test(textOf(after));
  if (IS_HONORIFIC.test(words[0]?.text) && !isAFirm) words = words.slice(1);

  const value = words.length <= MAX_WORDS && nameFrom(textOf(words));
  // "Licence holder:" is the next label.
  if (count < 3 && /^\p{Ll}+:$/u.test(after[0]?.text)) return null;
  const isCutShort = /\b(?:pvt|private)\W*$/i.test(value);
  if (
    !value ||
    isCutShort ||
    isALabel(value) ||
    /^(?:the$|of\b|and\b|\d+ [\d-])|^\d+(?:st|nd|rd|th)? (?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)\w*$/i.test(
      value,
    )
  )
    return null;
  return { value, words, isDescribed: DESCRIBES_HOLDER.test(textOf(after)) };
};
