import { RERA_NUMBER_RULES, reraKeyOf } from "../partners/identifiers.js";
import { dateFrom } from "./expiry.js";
import { linesBetween, soleBest } from "./sheet.js";
import { mayBeReadAs } from "./slips.js";
import { isFromOcr, textOf } from "./words.js";

const NO = "(?:n[o0e]s?|number|num|id|code)(?![a-z])\\.?(?: is\\b| being\\b)?";
const REGISTRATION = "(?:registration|regn|regd|reg|enrol+ment)\\.?";

// Surest first. A page that gives a registration number may number the certificate besides.
const CUES = [
  `\\b(?:${REGISTRATION}|[a-z]*rera) ?(?:agent |certificate |cert\\.? |serial )?${NO}`,
  `\\b(?:bearing|agent|broker|licen[cs]e)(?:'?s)? (?:the |unique )?${NO}`,
  `\\b(?:(?:certificate|cert\\.?|registered (?:as|at|under|with|vide)|under|vide|allotted|assigned) (?:the )?${NO}|${NO} of (?:the )?registration)`,
  `\\b(?:${NO}|${REGISTRATION}(?![a-z])(?! ${NO}))`,
];
const OF_ANOTHER_THING =
  /\b(?:application|acknowledge?ment|project|gst(?:in)?|pan|tan|cin|llpin|company|firm|society|udyam|aadhaa?r|previous|old|earlier|former|receipt|challan|payment|transaction|file|memo|order|letter|notification|ref(?:erence)?|serial|sl|sr|dispatch|outward|competency|phone|mobile|tel|contact|fax|account|shop|plot|flat|door|house|office|survey|pin|verification|security|document|dsc)(?:'?s)?\W{0,3}(?:rera )?$/i;
const TAX_ID = /^(?:\d\d)?[A-Z]{5}\d{4}[A-Z](?:[A-Z\d]{3})?$/;

const bare = (text) => text.replace(/^[^a-z\d]+|[^a-z\d)\]]+$|['‘’]/gi, "");
const isCode = (text) => /^[a-z\d/.()[\]'‘’}-]+$/i.test(text);

// OCR reads a J as a bracket, and an L whose foot is faint as an I and a stop.
const withLettersMended = (text) =>
  text
    .replace(/}|(?<=^[^([]*[A-Z])[)\]](?=\/)/g, "J")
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
      next.words[0].text.endsWith(",") ||
      /^(?:to|is|dated)\b/i.test(next.words[1].text);
    if (!isBroken && (isAnotherRow || !runsOn)) break;
    [cell, onward] = [next, [...next.words]];
  }
  // A speck in what OCR read is no reason to give up, since the number is looked at again.
  const text = isFromOcr(first) ? textOf(words).replace(/[^\w /-]/g, "") : textOf(words);
  const value =
    !/[/-]$/.test(words.at(-1).text) &&
    !dateFrom(textOf(words)) &&
    (numberFrom(textOf(words)) ?? numberFrom(text));
  return value ? { value, words } : null;
};

const areTwins = (one, other) =>
  one.words &&
  other.words &&
  one.words[0] !== other.words[0] &&
  isFromOcr(one.words[0]) &&
  (mayBeReadAs(one.value, other.value) || mayBeReadAs(other.value, one.value));

/**
 * The agent's registration number, by the words that introduce it. Where OCR read it in two places,
 * alike but for its usual slips, the other's words are its `twin`.
 */
export const findNumber = (sheet) => {
  const disowned = new Set();
  const findings = CUES.flatMap((cue, rank) =>
    sheet.find(cue).flatMap(({ last, before }) => {
      if (OF_ANOTHER_THING.test(before)) disowned.add(last);
      if (disowned.has(last)) return [];
      const places = sheet.placesAfter(last);
      const found = places.map((place) => numberAt(sheet, place)).find(Boolean);
      // A sure label over something illegible: a lesser number must not stand in for it.
      const isGarbled =
        !found && rank < 2 && /\d.*\d.*\d/.test(textOf(places[0]?.slice(0, 3) ?? []));
      if (isGarbled) return [{ rank: 1.5, value: "" }];
      const isPlainDigits = rank === CUES.length - 1 && !/[A-Z]/.test(found?.value);
      return found && !isPlainDigits ? [{ ...found, rank }] : [];
    }),
  );
  const [surest] = findings.toSorted((a, b) => a.rank - b.rank);
  const twins = findings.filter((other) => areTwins(surest, other));
  const best = soleBest(
    findings.filter((one) => !twins.includes(one)),
    reraKeyOf,
  );
  return best?.value ? { ...best, twin: twins[0]?.words } : null;
};
