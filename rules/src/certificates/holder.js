import { BLESSINGS, TITLES, nameKeyOf } from "./names.js";
import { soleBest, textOf } from "./sheet.js";

const MOST_WORDS = 14;

const PARTY =
  "(?:(?:registered |real estate |certificate |registration |licen[cs]e )*(?:agent|agency|broker|holder|firm|company|applicant|entity|individual|organi[sz]ation|enterprise|business|registrant|licensee|person))";
const PARTIES = `${PARTY}(?: ?(?:/|or) ?${PARTY})*`;
const LABEL = `\\b(?:name (?:(?:and|&) address )?of (?:the )?${PARTIES}|${PARTIES}(?:['’]?s)? name(?! of))(?: \\([^)]{1,30}\\))?`;
const BARE_LABEL = new RegExp(
  `^(?:\\d+\\W+|[^']* / )?(?:(?:full |legal )?name(?: of(?: the)?(?: real)?(?: estate)?)?|${PARTIES})(?: / .*)?\\W*$`,
  "i",
);
const GRANT =
  "\\b(?:(?:granted|issued|given|awarded|accorded|renewed|allotted|belongs)(?: hereby)? (?:to|for)|(?:favou?r|in the name|in respect) of|certif(?:y|ies|ied) that|held by|registers|registered (?:to|name)|to ?[:-])";

const TITLE = `(?:${TITLES}|${BLESSINGS})`;
const IS_TITLE = new RegExp(
  `^/?(?:${TITLES}|m[il1]s|m/|${TITLE}\\.?/(?:${TITLE}\\.?/?)*)\\W*$`,
  "i",
);
const IS_BLESSING = new RegExp(`^(?:${BLESSINGS})\\W*$`, "i");
const OF_A_FIRM =
  /\b(?:ltd|limited|llp|co|company|realt\w+|estates?|propert\w+|homes|housing|associates|enterprises?|consult\w+|developers|builders|infra\w*|agency|services|ventures|group|solutions|advisors|brokers|spaces)\b/i;

// What follows the holder's name, and no other.
const DESCRIBES_HOLDER =
  /^\W*(?:having\b|son\b(?:\/| of)|daughter\b|wife\b|[sdwc]\/[o0]\b|r\/o\b|resid(?:ing|ent)\b|to act\b|(?:is|are|has been|have been|stands) (?:hereby |duly )?(?:a )?(?:registered|granted|enrolled)|(?:with|whose) (?:its |his |her )?(?:registered |principal )?(?:office|place))/i;
const ENDS_A_NAME =
  /^\W*(?:having|daughter|wife|[sdwc]\/[o0]|r\/o|residing|resident|address|tehsil|district|pan|gstin|to|is|has|with|whose|who|which|for|at|as|bearing|under|vide|through|represented|situated|located|proprietor|prop|valid|dated?|registration|reg|regn|name|type|father\S*|this|it|(?:shop|flat|plot|office) (?:no|\d+))\b(?![-'’]\w)/i;
const IS_A_LABEL =
  /\b(?:name|number|no|date|valid\w*|address|status|type|category|expiry|authority|certificate|conditions?|agent|applicant|section|act|pan|gstin|mobile|phone|e-?mail|place of|constitution|district|issued?|term|period)\b/i;
const JOINS = /^(?:&|and|of|n|-)$/i;
const ABBREVIATED = /(?:^|[.(])(?:\p{L}|pvt|ltd|co|corp|bros|md|mohd|st|kr|dr)\.$/iu;
const OF_ANOTHER_PARTY =
  /\b(?:father|husband|mother|spouse|guardian|signatory|officer|promoter|project|bank|contact|authori[sz]ed|copy|(?:son|daughter|wife) of|[sdwc]\/o)\S*\s*$/i;

const withoutTitles = (words) => {
  const start = words.findIndex(({ text }) => !IS_TITLE.test(text) && /[\p{L}\d]/u.test(text));
  return start === -1 ? [] : words.slice(start);
};

/** The name that a text is, without the punctuation around it. */
export const nameFrom = (text) => {
  const name = text.replace(/^[^\p{L}\d]+|[^\p{L}\p{M}\d.)]+$/gu, "");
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

const runsOnTo = (words, next) => {
  const { cell } = words.at(-1);
  const { count, isClosed } = extentIn(next.words);
  const [tail, rest] = [next.words.slice(0, count), next.words.slice(count)].map(textOf);
  if (count === 0 || IS_A_LABEL.test(tail) || /\b(?:limited|ltd|llp)\W*$/i.test(textOf(words)))
    return false;
  if (/(?:&|\b(?:and|of|private|pvt\.?))$/i.test(cell.text)) return true;
  if (/\b(?:limited|ltd|llp)\W*$/i.test(tail)) return true;
  if (/\d/.test(tail)) return false;
  const isProse =
    cell.words.length > words.length + 3 && cell.right > next.right - (cell.right - cell.left) / 3;
  const sharesACell =
    cell.column > 0 && next.column === 0 && next.left > cell.left - (cell.bottom - cell.top);
  return isClosed
    ? DESCRIBES_HOLDER.test(rest) || isProse
    : isProse || sharesACell || OF_A_FIRM.test(tail);
};

const nameAt = (sheet, place) => {
  const lineAfter = (words) => sheet.nextLineOf(words.at(-1).cell);
  let line = withoutTitles(place);
  if (line.length === 0) line = withoutTitles(lineAfter(place)?.words ?? []);
  if (line.length === 0) return null;

  const next = lineAfter(line);
  // In a cell of its own, a name stands as it was typed, perhaps without capitals.
  const isBoxed = line[0].cell.column > 0 && line.length < 6 && OF_A_FIRM.test(line.at(-1).text);
  const { count, isClosed } = isBoxed ? { count: line.length } : extentIn(line);
  const onward = [...line, ...(next?.words ?? [])];
  let words = onward.slice(
    0,
    !isClosed && next && runsOnTo(line, next) ? count + extentIn(next.words).count : count,
  );
  const after = textOf(onward.slice(words.length, words.length + 8));
  words = words.slice(0, words.findLastIndex(({ text }) => !JOINS.test(text)) + 1);
  if (IS_BLESSING.test(words[0]?.text) && !OF_A_FIRM.test(textOf(words))) words = words.slice(1);

  const value = words.length <= MOST_WORDS && nameFrom(textOf(words));
  if (!value || IS_A_LABEL.test(value) || /^(?:the$|of\b|and\b)/i.test(value)) return null;
  return { value, words, isDescribed: DESCRIBES_HOLDER.test(after) };
};

/** The firm or person to whom the registration is given. `number` is its number, if found. */
export const findHolder = (sheet, number) => {
  const after = (word) => {
    const places = sheet.placesAfter(word);
    // What stands beside a label is its value, even if illegible, unless it is another label.
    const place = places.find(
      ([{ cell }]) => cell === word.cell || !IS_A_LABEL.test(cell.text) || cell.words.length > 5,
    );
    return place && nameAt(sheet, place);
  };
  const cued = (pattern) =>
    sheet.find(pattern).filter(({ before }) => !OF_ANOTHER_PARTY.test(before));
  const afterEach = (cues) => cues.map(({ last }) => after(last));
  const described = (names) => names.filter((name) => name?.isDescribed);

  const bareLabels = sheet.cells.flatMap(({ words }) => {
    const label = words.slice(
      0,
      words.findIndex(({ text }) => text.includes(":")) + 1 || undefined,
    );
    return BARE_LABEL.test(textOf(label)) ? [{ last: label.at(-1) }] : [];
  });
  const labels = cued(LABEL);
  // A firm's certificate may also name whoever applied for it.
  const isOfAPerson = ({ first, last }) => /applicant|person/i.test(first.text + last.text);
  const tos = cued(/\bto\b/);
  const followsNumber = ({ first }) =>
    sheet.words[sheet.words.indexOf(first) - 1] === number?.words.at(-1);
  const titled = cued(`\\b${TITLE}\\b`).map(({ first }) =>
    nameAt(sheet, first.cell.words.slice(first.cell.words.indexOf(first))),
  );

  const bySureness = [
    [
      ...afterEach(labels.filter((label) => !isOfAPerson(label))),
      ...afterEach(tos.filter(followsNumber)),
    ],
    afterEach(labels),
    [...afterEach(cued(GRANT)), ...described(afterEach(tos))],
    afterEach(bareLabels).slice(0, 1),
    described(titled).slice(0, 1),
    described(sheet.cells.map(({ words }) => nameAt(sheet, words))).slice(0, 1),
    afterEach(cued(/\bm\/s\b/)),
  ];
  const findings = bySureness.flatMap((names, rank) =>
    names.filter(Boolean).map((name) => ({ ...name, rank })),
  );
  return soleBest(findings, nameKeyOf);
};
