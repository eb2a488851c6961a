import { OF_A_FIRM, TITLE, isALabel, nameAt } from "./name-at.js";
import { nameKeyOf } from "./names.js";
import { heightOf, soleBest } from "./sheet.js";
import { isFromOcr, textOf } from "./words.js";

const PARTY =
  "(?:(?:registered |real estate |certificate |registration |licen[cs]e )*(?:agent|agency|broker|holder|firm|company|applicant|entity|individual|organi[sz]ation|enterprise|business|registrant|proprietorship|partnership|licensee|person))";
const PARTIES = `${PARTY}(?: ?(?:/|or) ?${PARTY})*`;
const LABEL = `\\b(?:name (?:(?:and|&|/) \\w+ )?of (?:the )?${PARTIES}|${PARTIES}(?:['’]?s)? name(?! of))(?: \\([^)]{1,30}\\))?`;
const BARE_LABEL = new RegExp(
  `^(?:\\d+\\W+|[^']* / )?(?:(?:full |legal )?name(?: (?:and|&) address)?(?: of(?: the)?(?: real)?(?: estate)?)?|${PARTIES})(?: / .*)?\\W*$`,
  "i",
);
const GRANT =
  "\\b(?:(?:granted|issued|given|awarded|accorded|renewed|allotted|belongs)(?: hereby)? to|(?:conferred|bestowed) (?:up)?on|(?:favou?r|in the name|in respect) of|(?:certif(?:y|ies|ied)|known|confirm(?:s|ed)?|declare[sd]) that|(?:known|styled) as|held by|registers|authori[sz]es|recogni[sz]es|registered (?:to|name)|to ?[:,-])";
const OF_ANOTHER_PARTY = new RegExp(
  `\\b(?:father|husband|mother|spouse|guardian|signatory|officer|promoter|project|bank|contact|authori[sz]ed|copy|(?:signed|represented) by|proprietor|partner|director|(?:son|daughter|wife) of|[sdwc]/o)\\S*\\s*(?:(?:late|${TITLE})\\W+)*$`,
  "i",
);

const STARTS_AN_ADDRESS =
  /^\W*(?:(?:of|at) )?(?:(?:shop|flat|plot|office|unit|house|door|h\.? ?no|sco)\b|#|\d+\S*,)/i;
const IS_A_PLACE_OR_LAW =
  /\b(?:road|street|marg|nagar|floor|bhaw?v?an|building|towers?|complex|sector|colony|firm|form|rules?|order|india$)\b|^(?:the )?real estate$/i;
// What follows them is the rest of a name, even if OCR has lost a letter or a stop.
const INITIALS = /^\.?(?:\p{Lu}{1,3}\.){2,}$/u;

/** Every run of two or more capitalised words that may be a name, in the order of the page. */
const namesOn = (sheet) => {
  const names = [];
  for (const [at, word] of sheet.words.entries()) {
    const { words } = word.cell;
    // In prose, a name may have begun on the line before.
    const last = sheet.words[at - 1];
    const before = last && (last.cell === word.cell || last.cell.words.length > 8) ? last.text : "";
    const isStart = /^(?:|\p{Ll}\P{Lu}*|.*[:-]|.{4,}\.|\D*,|WHEREAS|Whereas|THAT|TO)$/u.test(
      before,
    );
    // OCR may take the I that begins a name for a small L, which leaves only the rest capitalised.
    const isMidway = isFromOcr(word) && last === words[0] && /^l/.test(before);
    if (!isStart || isMidway || INITIALS.test(before) || names.at(-1)?.words.includes(word))
      continue;
    const name = nameAt(sheet, words.slice(words.indexOf(word)));
    if (name) names.push(name);
  }
  return names.filter(({ value, words }) => {
    const leadIn = sheet.leadInTo(words[0]);
    const isAnothers =
      OF_ANOTHER_PARTY.test(leadIn) || /\b(?:at|in|address|place)\W*$/i.test(leadIn);
    return words.length > 1 && !isAnothers && !IS_A_PLACE_OR_LAW.test(value);
  });
};

/** The firm or person to whom the registration is given. `number` is its number, if found. */
export const findHolder = (sheet, number) => {
  const after = (word) => {
    const places = sheet.placesAfter(word);
    // What stands beside a label is its value, even if illegible, unless it is another label.
    const place = places.find(
      ([{ cell }]) => cell === word.cell || !isALabel(cell.text) || cell.words.length > 5,
    );
    return place && nameAt(sheet, place);
  };
  const cued = (pattern) =>
    sheet.find(pattern).filter(({ before }) => !OF_ANOTHER_PARTY.test(before));
  const afterEach = (cues) => cues.map(({ last }) => after(last));
  const described = (names) => names.filter((name) => name?.isDescribed);

  const bareLabels = sheet.cells.flatMap(({ words, columns }) => {
    const label = words.slice(
      0,
      words.findIndex(({ text }) => text.includes(":")) + 1 || undefined,
    );
    // Alone on its line, "Real Estate Agent" is a heading.
    const isLabel = columns > 1 || /:|name/i.test(textOf(label));
    return isLabel && BARE_LABEL.test(textOf(label)) ? [{ last: label.at(-1) }] : [];
  });
  const isInOneCell = ({ first: { cell }, last }) =>
    cell === last.cell || cell.row !== last.cell.row;
  const labels = cued(LABEL).filter(isInOneCell);
  // A firm's certificate may also name whoever applied for it.
  const isOfAPerson = ({ first, last }) => /applicant|person/i.test(first.text + last.text);
  const tos = cued(/\bto\b/);
  const followsNumber = ({ first }) =>
    sheet.words[sheet.words.indexOf(first) - 1] === number?.words.at(-1);
  const titled = cued(`\\b${TITLE}\\b`).map(({ first }) =>
    nameAt(sheet, first.cell.words.slice(first.cell.words.indexOf(first))),
  );

  const unlabelled = namesOn(sheet);
  const following = ({ words }) => {
    const last = sheet.words.indexOf(words.at(-1));
    return textOf(sheet.words.slice(last + 1, last + 4));
  };

  const heights = sheet.words.map(heightOf).sort((a, b) => a - b);
  const isDisplayed = ({ words: [first, ...rest] }) =>
    first.cell.words.length === rest.length + 1 &&
    heightOf(first) > 1.25 * heights[heights.length >> 1];

  const bySureness = [
    [
      ...afterEach(labels.filter((label) => !isOfAPerson(label))),
      ...afterEach(tos.filter(followsNumber)),
    ],
    afterEach(labels),
    [...afterEach(cued(GRANT)), ...described(afterEach(tos))],
    afterEach(bareLabels).filter(Boolean).slice(0, 1),
    described(afterEach(cued(/\b(?:registration|certificate|licen[cs]e|application) of\b/))),
    described(titled).slice(0, 1),
    described(unlabelled).slice(0, 1),
    afterEach(cued(/\bm\/s\b/)),
    unlabelled.filter((name) => STARTS_AN_ADDRESS.test(following(name))).slice(0, 1),
    unlabelled.filter(({ value }) => OF_A_FIRM.test(value)),
    unlabelled.filter(isDisplayed),
  ];
  const findings = bySureness.flatMap((names, rank) =>
    names.filter(Boolean).map((name) => ({ ...name, rank })),
  );
  return soleBest(findings, nameKeyOf);
};
