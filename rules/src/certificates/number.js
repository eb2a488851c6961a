import { RERA_NUMBER_RULES, reraKeyOf } from "../partners/identifiers.js";
import { dateFrom } from "./expiry.js";
import { linesBetween, soleBest } from "./sheet.js";
import { isFromOcr, textOf } from "./words.js";

const NO = "(?:n[o0e]s?|number|num|id|code|#)(?![a-z])\\.?";
// As in "the registration number allotted to you is".
const IS = "(?:(?: [a-z]+){0,6}? (?:is|being|shall be)\\b)?";
const REGISTRATION = "(?:registration|regn|regd|reg|enrol+ment)\\.?";

// Surest first. A page that gives a registration number may number the certificate besides.
const CUES = [
  `\\b(?:${REGISTRATION}|[a-z]*rera) ?(?:agent |certificate |cert\\.? |serial |unique )?(?:${NO}|ref(?:erence)?\\b)`,
  `\\b(?:bearing|agent|broker|licen[cs]e)(?:'?s)? (?:the |unique )?${NO}`,
  `\\b(?:(?:certificate|cert\\.?|registered (?:as|at|under|with|vide)|under|vide|allotted|assigned) (?:the )?${NO}|${NO} of (?:the )?registration)`,
  `\\b(?:${NO}|${REGISTRATION}(?![a-z])(?! ${NO}))`,
].map((cue) => cue + IS);
const WEAKEST = CUES.length - 1;
const ANOTHER_THING =
  /\b(?:application|acknowledge?ment|project|gst(?:in)?|pan|tan|cin|llpin|company|firm|society|udyam|aadhaa?r|previous|old|earlier|former|receipt|challan|payment|transaction|file|memo|order|letter|notification|ref(?:erence)?|serial|sl|sr|dispatch|outward|competency|phone|mobile|tel|contact|fax|account|shop|plot|flat|door|house|office|survey|pin|verification|security|document|dsc|ifsc|rule|form)(?:'?s)?/i;
const OF_ANOTHER_THING = new RegExp(`${ANOTHER_THING.source}\\W{0,3}(?:rera )?$`, "i");
const NEAR_ANOTHER_THING = new RegExp(`${ANOTHER_THING.source}\\b\\W*(?:\\S+\\s+)?\\S*\\s*$`, "i");
const BEGINS_A_CODE = /[A-Z\d][/-][A-Z\d/ -]*$|^[A-Z]+ $/;
const TAX_ID = /^(?:\d\d)?[A-Z]{5}\d{4}[A-Z](?:[A-Z\d]{3})?$/;

const bare = (text) => text.replace(/^[^a-z\d]+|[^a-z\d)\]]+$|['‘’]/gi, "");
const isCode = (text) => /^[a-z\d/.()[\]'‘’}-]+$/i.test(text);

// OCR reads a J as a bracket or a stop and an I, and an L whose foot is faint as an I and a stop.
const withLettersMended = (text) =>
  text
    .replace(/}|(?<=^[^([]*[A-Z])[)\]](?=\/)/g, "J")
    .replace(/(?<=[A-Z])\.I(?=[/-])/g, "J")
    .replace(/I\.(?=[/-])/g, "L")
    .replace(/\.(?=[/-])/g, "");

/** The registration number that a text is, without the gaps that print and OCR leave in it. */
export const numberFrom = (text) => {
  const closed = bare(withLettersMended(text))
    .replace(/(?<![a-z]{2}) | (?![a-z]{2})/gi, "")
    .toUpperCase();
  const number = closed.includes("(") ? closed : closed.replace(/\)+$/, "");
  const { least, most, other } = RERA_NUMBER_RULES.extended;
  const fits = number.length >= least && number.length <= 2 * most && !other.test(number);
  return fits && /\d.*\d/.test(number) && !TAX_ID.test(number) && !dateFrom(number) ? number : null;
};

const continues = (sofar, [{ text }, after]) => {
  const last = sofar.at(-1).text;
  const piece = text.replace(/[,;:.]+$/, "");
  if (/[,;:.]$/.test(last) || !isCode(piece) || /^\(|^\d{1,2}[.)]$/.test(text)) return false;
  if (/^(?:to|dated?|dt|is|and|valid|issued)\b/i.test(text) || dateFrom(piece)) return false;
  if (text === "-")
    return /^[A-Z\d][A-Z\d/-]+\W?$/.test(after?.text ?? "") && !dateFrom(after.text);
  if (/[/-]$/.test(last) || /^[/-]/.test(piece)) return true;
  if (/[a-z]/.test(piece)) return false;
  // A district's name inside a number may be two words.
  const hasOnlyBegun = !/\d/.test(textOf(sofar)) && /\//.test(textOf(sofar));
  return /\d/.test(piece) || /\w\/\w\w/.test(piece) || hasOnlyBegun;
};

// OCR reads a hairline slash as a gap or as a small L.
const mayHaveLostASlash = (words) =>
  /^[^a-km-z]*l[^a-km-z]*$/.test(textOf(words)) ||
  words.some(
    (word, at) =>
      word.cell === words[at - 1]?.cell && /\d \w|\w \d/.test(`${words[at - 1].text} ${word.text}`),
  );

const numberAt = (sheet, [first, ...rest]) => {
  if (!/\d|\/|^\W*[A-Z-]+$|[A-Z].*-$/.test(first.text)) return null;
  const words = [first];
  for (let onward = rest, { cell } = first; ;) {
    while (onward.length > 0 && continues(words, onward)) words.push(onward.shift());
    const next = onward.length === 0 && sheet.nextLineOf(cell);
    if (!next || !continues(words, next.words)) break;
    const isBroken = /[/-]$/.test(words.at(-1).text) || /^[/-]/.test(next.text);
    const isAnotherRow = next.column > 0 || linesBetween(cell, next) > 1.9;
    const runsOn =
      next.words.length === 1 ||
      /^[A-Z\d]+\/[A-Z\d/ ]+$/.test(next.text) ||
      next.words[0].text.endsWith(",") ||
      /^(?:to|is|dated)\b/i.test(next.words[1].text);
    if (!isBroken && (isAnotherRow || !runsOn)) break;
    [cell, onward] = [next, [...next.words]];
  }
  const text = textOf(words);
  const isWhole = !/[/-]$/.test(text) && !(isFromOcr(first) && mayHaveLostASlash(words));
  const value = isWhole && !dateFrom(text) && numberFrom(text);
  return value ? { value, words } : null;
};

/** Codes that nothing calls the number of another thing, whatever else stands before them. */
const codesOn = (sheet) => {
  const codes = [];
  for (const word of sheet.words) {
    const isStart = /^\W*[A-Z\d]+(?:[/-]|[A-Z]\d)|^\W*[A-Z]\d/.test(word.text);
    if (!isStart || codes.at(-1)?.words.includes(word)) continue;
    const code = numberAt(sheet, word.cell.words.slice(word.cell.words.indexOf(word)));
    if (code) codes.push(code);
  }
  return codes.filter(({ value, words }) => {
    const leadIn = sheet.leadInTo(words[0]);
    const isAnothers = NEAR_ANOTHER_THING.test(leadIn) || BEGINS_A_CODE.test(leadIn);
    return /[A-Z]/.test(value) && /(?:\d\D*){4}/.test(value) && !isAnothers;
  });
};

/** The agent's registration number, by the words that introduce it, or as the page's only code. */
export const findNumber = (sheet) => {
  const disowned = new Set();
  const findings = CUES.flatMap((cue, rank) =>
    sheet.find(cue).flatMap(({ last, before }) => {
      if (OF_ANOTHER_THING.test(before)) disowned.add(last);
      if (disowned.has(last)) return [];
      const places = sheet.placesAfter(last);
      const found = places.map((place) => numberAt(sheet, place)).find(Boolean);
      // A sure label over something illegible: a lesser number must not stand in for it.
      const start = textOf(places[0]?.slice(0, 3) ?? []);
      const isBegun =
        /^[A-Z]{2,}$/.test(start) && places[0][0].cell === last.cell && /[a-z]/.test(last.text);
      const isGarbled = !found && rank < 2 && (isBegun || /(?:[\d/].*){3}/.test(start));
      if (isGarbled) return [{ rank: 1.5, value: "" }];
      const isPlainDigits = rank === WEAKEST && !/[A-Z]/.test(found?.value);
      return found && !isPlainDigits ? [{ ...found, rank }] : [];
    }),
  );
  const codes = codesOn(sheet).map((code) => ({ ...code, rank: WEAKEST }));
  const best = soleBest([...findings, ...codes], reraKeyOf);
  return best?.value ? best : null;
};
