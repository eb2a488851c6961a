// The words of a page, tidied of what print and OCR do to them.

export const textOf = (words) => words.map(({ text }) => text).join(" ");

export const isPunctuation = (word) => !/[\p{L}\d]/u.test(word.text);

export const isFromOcr = (word) => word.confidence !== undefined;

/** OCR takes a stop for a comma, which would end a name at "Pvt." or at an initial. */
export const withStopMended = (text) => text.replace(/(?<=(?:^| )(?:Pvt|PVT|[A-Z])),(?= |$)/g, ".");

// Seals, codes and the edges of bands read as scraps.
export const isNoise = (word) =>
  isPunctuation(word) || (word.confidence < 60 && /^\W*[^\d]{1,4}$/.test(word.text));

// "No.A518…" and "Name:Asha" are each a label and a value. "K.Rao" and "12:51" are not.
const GLUED = new RegExp(
  [
    "(?<=\\bn[o0][.:]-?|^dt\\.|[a-z.]:-?|^M/s\\.|^M[rs]s?\\.|^Pvt\\.|^Ltd\\.|[a-z.)][,;]|\\d{4}[,;])(?=[a-z\\d])",
    "(?<=^\\d\\d[/.]\\d\\d[/.]\\d{4}-?)(?=-?\\d\\d[/.]\\d\\d[/.])",
    "(?<=[a-z]{3})(?=&)|(?<=[a-z]{3}&|^&)(?=[a-z]{2})",
    "(?<=^\\d{2,4}-\\w{2,3}-\\d{2,4}-?)(?=-?(?<!\\d(?=\\d))\\d{2,4}-\\w{2,3}-\\d{2,4}\\W*$)",
    "(?<=^20\\d\\d)(?=-\\d\\d?(?:st|nd|rd|th)?$)|(?<=^20\\d\\d-)(?=\\d\\d?(?:st|nd|rd|th)?$)",
    "(?<=\\d{3}\\.?)(?=(?:to|till|until|and|dated)\\b)",
    "(?<=[a-z]{3})(?=(?:llp|pvt|ltd|private|limited)\\W*$)",
    "(?<=^(?:to|from|till|until|upto|with|on))(?=\\d)|(?<=^to-?)(?=-|(?<=-)[a-z])",
  ].join("|"),
  "i",
);

const AFTER_A_STOP = /(?<=^-)(?=[A-Z][a-z])|(?<=[\da-z]\.\.?)(?=[A-Za-z][a-z]{2,}\W*$)/;
const AFTER_A_TITLE = /(?<=^(?:M\/s|Mrs?|Smt|Shri))(?=[A-Z][a-z])/;
// As in "numberA518…" and "2030unless".
const BESIDE_PROSE =
  /(?<=^(?:to|of|[a-z]{4,}))(?=[A-Z]\w|\d[\d/.-])|(?<=\d{4})(?=\(?[a-z]{4,}\W*$)/;

const unglued = (word) => {
  const parts = [GLUED, AFTER_A_STOP, AFTER_A_TITLE, BESIDE_PROSE].reduce(
    (texts, joint) => texts.flatMap((text) => text.split(joint)),
    [word.text],
  );
  const step = (word.right - word.left) / word.text.length;
  let end = 0;
  return parts.map((text) => {
    const start = end;
    end += text.length;
    const part = { ...word, text, left: word.left + step * start, right: word.left + step * end };
    // A doubt about a label is none about its value.
    return word.sureness
      ? { ...part, weakest: Math.min(...word.sureness.slice(start, end)) }
      : part;
  });
};

const plain = (word) => ({
  ...word,
  text: word.text.normalize("NFKC").replace(/[\u2010-\u2015\u2212]/g, "-"),
});

const USUAL_WORDS = `name agent valid until upto ending expiry expires validity bearing number
  registration registered certificate granted certify favour having estate estates project holder
  issued authority realty realtors property properties private limited consultants associates
  enterprises advisors homes services january february march april august september october november
  december`.split(/\s+/);
const oneSlipFrom = (word) => {
  const slips = [...word].map((_, at) => `${word.slice(0, at)}.${word.slice(at + 1)}`).slice(1);
  return new RegExp(`^(?:${slips.join("|")})(?![a-z])`, "i");
};
const SLIPS = USUAL_WORDS.map((word) => [word, oneSlipFrom(word)]);

/** A word with a doubted letter is taken for the usual word that it nearly is, in its own case. */
const asUsual = ({ text, weakest }) => {
  const [usual, slip] = (weakest < 90 && SLIPS.find(([, one]) => one.test(text))) || [];
  if (!usual) return text;
  if (/[A-Z]{2}/.test(text)) return text.replace(slip, usual.toUpperCase());
  return text.replace(slip, /^[A-Z]/.test(text) ? usual[0].toUpperCase() + usual.slice(1) : usual);
};

// In many typefaces a capital I and a small L are the same stroke, and an S or an O has one shape.
const withStrokesMended = (text) =>
  text
    .replace(
      /^l(?=[A-Z]{2}|[bcdfghklmnpqrsvwxyz][a-z])|(?<=[A-Z]\/)l(?=\/)|(?<=^[A-Z]{2,})l(?![a-z\d/])/g,
      "I",
    )
    .replace(/^(?=.{4})[A-Z]*[cosuvwz][A-Z]*$/, (word) =>
      /s$/.test(word) ? word : word.toUpperCase(),
    )
    .replace(/^(?=.*[A-Z])(?:[A-Za-z]\.){2,}(?:[A-Za-z]\b)?/, (initials) => initials.toUpperCase())
    .replace(/(?<=[a-z]{3})[COSUVWZ](?=\W*$)/, (last) => last.toLowerCase())
    // The tail of a Q may be that of the j or the p beside it.
    .replace(/0(?=ct|CT)|^Q(?=[gjpy][a-z])/, "O")
    .replace(/(?<=[a-z])I+(?![A-Z])|(?<=^I)I+(?=[a-z])/g, (strokes) => "l".repeat(strokes.length));

// What is left of a table's lines.
const isRule = ({ text }) => /^[|[\]_~]+$/.test(text);

const asMeant = (word) =>
  isFromOcr(word) ? { ...word, text: withStopMended(withStrokesMended(asUsual(word))) } : word;

// A narrow 1 may be read as a word of its own, which would turn the 18th into the 8th.
const withDaysJoined = (words, word) => {
  const last = words.at(-1);
  const isParted =
    isFromOcr(word) &&
    /^[1-3]$/.test(last?.text) &&
    /^\d(?!\d)/.test(word.text) &&
    word.left - last.right < word.bottom - word.top;
  if (!isParted) return [...words, word];
  return [...words.slice(0, -1), { ...word, text: last.text + word.text, left: last.left }];
};

export const tidied = (row) =>
  row
    .filter((word) => !isRule(word))
    .map(plain)
    .flatMap(unglued)
    .map(asMeant)
    .reduce(withDaysJoined, []);
