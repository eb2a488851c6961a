import { DAY } from "../time.js";
import { parseTypedDate } from "../typed-date.js";
import { textOf } from "./words.js";

const MAX_WORDS = 6;

const UNTIL = "(?:up ?-?to|till|un(?:ti|u)l|through|thru)";
const ENDS = new RegExp(
  `\\b(?:${[
    `${UNTIL}(?: and (?:including|inclusive of)| date| the (?:end|close) of)?`,
    "(?:valid|extended|renewed) (?:to(?: date)?|[til1]{3,4})",
    "(?<=[-/. ](?:19|20)\\d\\d )to",
    "(?:ending|ends?|conclud[a-z]+|cessation|expir[a-z]+|laps[a-z]+|ceas[a-z]+|terminat[a-z]+)(?: date| dt\\.?)?(?: with| on| at| after)?",
    "(?:expiry|end|last (?:day|date)) of (?:the )?(?:registration|validity|certificate|licen[cs]e|term)",
    "validity(?: period| date| of (?:the )?(?:registration|certificate|licen[cs]e))?",
    "(?:renewal due|due for renewal)(?: date| on| by)?",
    "(?:valid|effect|force) (?:beyond|after)",
    "to date",
  ].join("|")})(?![a-z])(?: \\(?dd.mm.y+\\)?)?`,
);
const OF_ANOTHER_THING =
  /\b(?:previous(?:ly)?|old|earlier|original(?:ly)?|was|competency|training|signature|insurance|trade licen[cs]e|lease|membership)\b[^.,;\d]{0,35}$/i;

const SPEAKS_OF_THE_TERM =
  /valid|force|effect|renew|exten|regist|certif|licen|period|term|good|current|continu|remain|operat|agent|from|year|\d/i;

// "Returns may be filed up to" ends something else.
const isAnotherDeadline = ({ first, before }) =>
  new RegExp(`^${UNTIL}|^up$`, "i").test(first.text) &&
  before.trim().split(" ").length > 3 &&
  !SPEAKS_OF_THE_TERM.test(before);

const isBeforeYears = (sheet, { words }) =>
  /^\S+ \W*(?:for (?:[a-z]+ ){0,4})?\w+ years?\b/i.test(sheet.text.slice(words.at(-1).start));

// In "Validity: 01/01/2030 (five years)", the date may be either end of the term.
const mayBeAStart = (sheet, { first }, date) =>
  /^validity/i.test(first.text) && isBeforeYears(sheet, date);

const dateIn = (text) => {
  const bare = text.replace(/^the |^[^a-z\d]+|[^a-z\d]+$/gi, "");
  return /^\d+$/.test(bare) ? null : (parseTypedDate(bare).date ?? null);
};

// A gap may read as an underline, a raised "th" as punctuation, and a slash as a 1, a 7 or nothing.
const withDigitsMended = (text) =>
  text
    .replace(/ ?_+ ?/g, " ")
    .replace(/^(\d\d?)(?:[^\w\s/.-]{1,3}|[a-z]h)(?= [a-z])/i, "$1")
    .replace(/^(\d\d)(?:[17](\d\d)\/|\/(\d\d)[17])(?=\d{4}\W*$)/, "$1/$2$3/")
    .replace(/^(\d\d)([/.-])(\d\d)(?=20\d\d\W*$)|^(\d\d)(\d\d)([/.-])(?=20\d\d\W*$)/, "$1$4/$3$5/")
    .replace(/^[\dio/.-]{8,}\W*$/, (date) => date.replaceAll("i", "1").replaceAll("o", "0"))
    .replace(/(?<=\d)[\]|lI](?![a-z])|(?<![a-z])[|lI](?=\d)/g, "1")
    .replace(/(?<=\d)[OC](?![a-zA-Z])|(?<![a-zA-Z])[OC](?=\d)/g, "0");

/** The date that a text is, apart from the punctuation around it and OCR's letters for digits. */
export const dateFrom = (text) => dateIn(text) ?? dateIn(withDigitsMended(text));

const dateAt = (sheet, word) => {
  const { words } = word.cell;
  const onward = [
    ...words.slice(words.indexOf(word)),
    ...(sheet.nextLineOf(word.cell)?.words ?? []),
  ];
  for (let count = 1; count <= Math.min(MAX_WORDS, onward.length); count += 1) {
    const value = dateFrom(textOf(onward.slice(0, count)));
    // A year cut short reads as two digits.
    const isCut =
      /^[-/.]?\d{1,2}\W*$/.test(onward[count]?.text) &&
      !/\d{4}/.test(textOf(onward.slice(0, count)));
    if (value && !isCut) return { value, words: onward.slice(0, count) };
  }
  return null;
};

const MAY_START_A_DATE = /^\W*(?:[olI]?\d|(?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec))/i;

const datesOn = (sheet) => {
  const dates = new Map();
  let taken = [];
  for (const word of sheet.words) {
    if (taken.includes(word) || !MAY_START_A_DATE.test(word.text)) continue;
    const date = dateAt(sheet, word);
    if (date) dates.set(word, date);
    taken = date?.words ?? taken;
  }
  return dates;
};

const NOT_AN_END =
  /\b(?:from|w\.?e\.?f|since|effective|commenc\w+|start\w*|begin\w*|issued?|dated|^date|(?:grant|approval|renewal|registration|order) date|signed|printed|paid|by|before|due|(?:granted|registered|renewed|approved|effect) on|date of (?:re|gr|ap|si|pr|pa|or)\w+)\W*(?:(?:on|date|the)\W+)*$/i;

/** Whatever it is called, a last date that stands alone, whole years after another, ends a term. */
const endsWholeYears = (sheet, last, dates) => {
  const years = dates
    .map(({ value }) => (Date.parse(last.value) - Date.parse(value)) / DAY / 365.25)
    .filter((span) => span > 0);
  const isATerm =
    years.every((span) => span > 0.5) &&
    years.some((span) => span < 10.1 && Math.abs(span - Math.round(span)) < 0.06);
  return isATerm && !NOT_AN_END.test(sheet.leadInTo(last.words[0])) && !isBeforeYears(sheet, last);
};

/**
 * The last day of the term. A renewal may name the old one too, so the latest is taken, and none
 * is where a later one may have been misread.
 */
export const findExpiry = (sheet) => {
  const dates = datesOn(sheet);
  const dateAfter = (word) =>
    sheet
      .placesAfter(word)
      .map(([first]) => dates.get(first))
      .find(Boolean);

  const isBetween = ({ words: [{ start }] }) => sheet.text.endsWith("between ", start);
  // In "X to Y" and "X - Y", only Y ends anything.
  const ranges = [...dates.values()].flatMap((start) => {
    const link = sheet.words[sheet.words.indexOf(start.words.at(-1)) + 1];
    return link &&
      (/^(?:[t1l][o0]|[tu1][il1]{2,3}|until|up-?to|-)\W*$/i.test(link?.text) || isBetween(start))
      ? [{ start, first: link, last: link }]
      : [];
  });
  const cues = [
    ...sheet
      .find(ENDS)
      .filter((cue) => !OF_ANOTHER_THING.test(cue.before) && !isAnotherDeadline(cue)),
    ...sheet.find(/\bto\b/).filter(({ first }) => /^to\W*$/i.test(first.cell.text)),
    ...ranges,
  ];
  const ends = cues.flatMap((cue) => {
    const date = dateAfter(cue.last);
    const isAStart = ranges.some(({ start }) => start === date);
    return date && !isAStart && !mayBeAStart(sheet, cue, date) ? [date] : [];
  });
  const isDisowned = ({ words: [{ start, cell }] }) =>
    OF_ANOTHER_THING.test(sheet.text.slice(cell.words[0].start, start));
  const all = [...dates.values()];
  const latest = [...all.filter((date) => !isDisowned(date)), ...ends]
    .sort((a, b) => a.value.localeCompare(b.value))
    .at(-1);
  if (!latest || !(ends.includes(latest) || endsWholeYears(sheet, latest, all))) return null;

  // An illegible start of a term casts no doubt on its end.
  const isGarbled = ({ last }) => {
    const [place = []] = sheet.placesAfter(last);
    return (
      !dateAfter(last) && /\d.*\d.*\d.*\d/.test(place[0]?.text) && place[2] !== latest.words[0]
    );
  };
  const startsATerm = sheet
    .find(/\b(?:from|w\.e\.f)\b/)
    .some(({ last }) => dateAfter(last)?.value >= latest.value);
  return cues.some(isGarbled) || startsATerm ? null : latest;
};
