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
const GLUED =
  /(?<=^no[.:]-?|[a-z.]:-?|^M\/s\.|^M[rs]s?\.)(?=[a-z\d])|(?<=^\d\d[/.]\d\d[/.]\d{4}-?)(?=-?\d\d[/.]\d\d[/.])/i;

const unglued = (word) => {
  const parts = word.text.split(GLUED);
  const step = (word.right - word.left) / word.text.length;
  let right = word.left;
  return parts.map((text) => ({
    ...word,
    text,
    left: right,
    right: (right += step * text.length),
  }));
};

const plain = (word) => ({
  ...word,
  text: word.text.normalize("NFKC").replace(/[\u2010-\u2015\u2212]/g, "-"),
});

const CUE_WORDS = (
  "name agent valid until upto ending expiry expires validity bearing number registration " +
  "registered certificate granted certify favour having estate project holder issued"
).split(" ");
const oneSlipFrom = (word) =>
  new RegExp(
    `^(?:${[...word].map((_, at) => `${word.slice(0, at)}.{0,2}${word.slice(at + 1)}`).join("|")})$`,
  );
const SLIPS = CUE_WORDS.map((word) => [word, oneSlipFrom(word)]);

/** A word as patterns see it: one that OCR doubted is taken for the cue that it nearly is. */
export const asCue = ({ text, confidence = 100 }) =>
  confidence >= 85
    ? text
    : text.replace(/^[a-z]{4,}/i, (word) => {
        const lower = word.toLowerCase();
        return CUE_WORDS.includes(lower)
          ? word
          : (SLIPS.find(([, slip]) => slip.test(lower))?.[0] ?? word);
      });

// What is left of a table's lines.
const isRule = ({ text }) => /^[|[\]_~]+$/.test(text);

// After "up" or "issued", or between a number and a name, "10" is the word "to".
const asMeant = (word, at, row) => {
  const [before, after] = [row[at - 1]?.text, row[at + 1]?.text];
  const isTo =
    /^[1tl(][0o][:-]*$/.test(word.text) &&
    !/^(?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)/i.test(after) &&
    (/^(?:up|issued|granted|valid)$/i.test(before) ||
      (/[A-Z].*\d{3}/.test(before) && !/^\d/.test(after)));
  if (!isFromOcr(word)) return word;
  return { ...word, text: isTo ? "to" : withStopMended(word.text.replace(/^[1l]s$/, "is")) };
};

export const tidied = (row) =>
  row
    .filter((word) => !isRule(word))
    .map(plain)
    .flatMap(unglued)
    .map(asMeant);
