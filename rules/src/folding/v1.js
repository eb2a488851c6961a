// Folds the ways of writing a name into one. Stored rows hold what this gives, and a migration
// calls it, so once released it never changes: a new folding is v2.js, with a migration of its own.

const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;
const ACCENTS = /[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g;
const PUNCTUATION = /[\p{P}$+<=>^`|~\u0080-\u00bf\u02b9-\u02bf\u2212]+/gu;

// The nine scripts from Devanagari to Malayalam keep each letter at the same place in their
// blocks, so what is written here in Devanagari serves them all.
const inEveryScript = (devanagari) =>
  Array.from({ length: 9 }, (_, script) =>
    devanagari.replace(/[\u0900-\u097f]/g, (letter) =>
      String.fromCharCode(letter.charCodeAt(0) + script * 0x80),
    ),
  );

const NUKTA_AND_VISARGA = new RegExp(`[${inEveryScript("\u093c\u0903").join("")}]`, "g");

// After the Indian scripts' digits come those of Urdu, Ol Chiki and Meetei Mayek.
const DIGIT_ZEROS = [...inEveryScript("०"), "\u0660", "\u06f0", "\u1c50", "\uabf0"];
const DIGITS = DIGIT_ZEROS.flatMap((zero) =>
  Array.from({ length: 10 }, (_, digit) => [
    String.fromCharCode(zero.charCodeAt(0) + digit),
    String(digit),
  ]),
);

// Each is `as typed=as kept`. Most look the same on a screen: a vowel built from its parts, or a
// chillu and the consonant that it stands for.
const SPELLINGS = [
  ...inEveryScript("ँ=ं ाे=ो ाै=ौ ैा=ौ अा=आ अो=ओ अौ=औ आे=ओ आै=औ ््=्"),
  "ेा=ो ाॅ=ॉ अॉ=ऑ आॅ=ऑ एे=ऐ एॅ=ऍ अॅ=ऍ ॲ=ऍ उु=ऊ र्इ=ई",
  "ৎ=ত্ ৰ=র ৱ=ব",
  "ੰ=ਂ ੱ= ਅੈ=ਐ ੲਿ=ਇ ੲੀ=ਈ ੲੇ=ਏ ੳੁ=ਉ ੳੂ=ਊ ੳੋ=ਓ",
  "અે=એ અૈ=ઐ અૅ=ઍ ાૅ=ૉ અૉ=ઑ આૅ=ઑ",
  "ୟ=ଯ ଏୗ=ଐ ଓୗ=ଔ",
  "ஶ=ஸ ாெ=ொ",
  "ఒౕ=ఓ ఒౌ=ఔ ెౕ=ే ొౕ=ో ిౕ=ీ",
  "ೝ=ನ್ ಒೌ=ಔ",
  "ൺ=ണ് ൻ=ന് ർ=ര് ൽ=ല് ൾ=ള് ൿ=ക് ൔ=മ് ൕ=യ് ൖ=ഴ് ൎ=ര്",
  "ാെ=ൊ െെ=ൈ ൌ=ൗ ഇൗ=ഈ ഉൗ=ഊ എെ=ഐ ഒാ=ഓ ഒൗ=ഔ",
  "ي=ی ى=ی ك=ک ه=ہ",
  "ß=ss æ=ae œ=oe ø=o ł=l đ=d ı=i ς=σ",
].flatMap((line) => line.split(" ").map((pair) => pair.split("=")));

const KEPT = new Map([...SPELLINGS, ...DIGITS]);
const TYPED = new RegExp([...KEPT.keys()].join("|"), "g");

// One change can lead to another, as in a vowel typed in three parts.
const respell = (text) => {
  const next = text.replace(TYPED, (typed) => KEPT.get(typed));
  return next === text ? text : respell(next);
};

// A half nasal before a consonant of its own class is also written as a dot: आनन्द and आनंद.
// The southern scripts do the same with a last m.
const HALF_NASAL = new RegExp(
  [...inEveryScript("[ङञणन]्(?=[क-घच-झट-ढत-ध])|म्(?=[प-भ])"), "(మ్|ಮ್|മ്)$"].join("|"),
  "g",
);
const withAnusvara = (word) =>
  word.replace(HALF_NASAL, (nasal) => String.fromCharCode((nasal.charCodeAt(0) & ~0x7f) + 2));

const foldLetters = (text) =>
  respell(
    text
      .replace(INVISIBLE, "")
      .normalize("NFKD")
      .toLowerCase()
      .replace(ACCENTS, "")
      .replace(NUKTA_AND_VISARGA, "")
      .normalize("NFC"),
  );

const wordsOf = (text) => text.split(/\s+/).filter(Boolean);

// In their full-width forms, which mean nothing to a database.
const marksOf = (text) =>
  (text.match(/[!-/:-@[-`{-~]/g) ?? []).map((mark) =>
    String.fromCharCode(mark.charCodeAt(0) + 0xfee0),
  );

/**
 * The words of a search. Punctuation parts them, so `D'Souza` also finds "D Souza", and is itself
 * looked for only when there is nothing else.
 */
export const soughtWords = (search) => {
  const words = wordsOf(foldLetters(search).replace(PUNCTUATION, " ")).map(withAnusvara);
  return words.length > 0 ? words : marksOf(search);
};

// Punctuation is closed up, and an initial or a word of two letters joins the next word, so `dsouza`
// finds "D. Souza" and `desouza` finds "De Souza".
const JOINS_NEXT = /^(.|[a-z]{2})$/;
const keptWords = (name) =>
  wordsOf(
    wordsOf(foldLetters(name).replace(PUNCTUATION, ""))
      .map((word) => (JOINS_NEXT.test(word) ? word : `${word} `))
      .join(""),
  );

// A word is also kept as written, so that it is found while only half of it has been typed.
const spellingsOf = (name) => {
  const words = keptWords(name);
  const spelledOut = name.includes("&") ? ["and"] : [];
  return [...words, ...words.map(withAnusvara), ...spelledOut, ...marksOf(name)];
};

/** The text in which sought words are looked for. Names that are missing are passed over. */
export const searchTextOf = (names) =>
  [...new Set(names.filter(Boolean).flatMap(spellingsOf))].join(" ");
