import { TITLE, isALabel, nameAt } from "./name-at.js";
import { nameKeyOf } from "./names.js";
import { soleBest } from "./sheet.js";
import { textOf } from "./words.js";

const PARTY =
  "(?:(?:registered |real estate |certificate |registration |licen[cs]e )*(?:agent|agency|broker|holder|firm|company|applicant|entity|individual|organi[sz]ation|enterprise|business|registrant|licensee|person))";
const PARTIES = `${PARTY}(?: ?(?:/|or) ?${PARTY})*`;
const LABEL = `\\b(?:name (?:(?:and|&) address )?of (?:the )?${PARTIES}|${PARTIES}(?:['’]?s)? name(?! of))(?: \\([^)]{1,30}\\))?`;
const BARE_LABEL = new RegExp(
  `^(?:\\d+\\W+|[^']* / )?(?:(?:full |legal )?name(?: of(?: the)?(?: real)?(?: estate)?)?|${PARTIES})(?: / .*)?\\W*$`,
  "i",
);
const GRANT =
  "\\b(?:(?:granted|issued|given|awarded|accorded|renewed|allotted|belongs)(?: hereby)? to|(?:favou?r|in the name|in respect) of|certif(?:y|ies|ied) that|held by|registers|registered (?:to|name)|to ?[:,-])";
const OF_ANOTHER_PARTY =
  /\b(?:father|husband|mother|spouse|guardian|signatory|officer|promoter|project|bank|contact|authori[sz]ed|copy|(?:son|daughter|wife) of|[sdwc]\/o)\S*\s*$/i;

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
    afterEach(bareLabels).filter(Boolean).slice(0, 1),
    described(afterEach(cued(/\b(?:registration|certificate|licen[cs]e|application) of\b/))),
    described(titled).slice(0, 1),
    described(sheet.cells.map(({ words }) => nameAt(sheet, words))).slice(0, 1),
    afterEach(cued(/\bm\/s\b/)),
  ];
  const findings = bySureness.flatMap((names, rank) =>
    names.filter(Boolean).map((name) => ({ ...name, rank })),
  );
  return soleBest(findings, nameKeyOf);
};
