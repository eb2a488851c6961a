// Direction marks, zero-width characters and soft hyphens, which ride along with pasted text.
const INVISIBLE_MARKS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** For codes and numbers only: names in Indian scripts need their zero-width joiners. */
export const withoutInvisibleMarks = (text) => text.replace(INVISIBLE_MARKS, "");

// From Devanagari to Malayalam, each script keeps its digits at the same place in its block.
const INDIAN_SCRIPT_DIGIT = /(?=\p{Nd})[\u0966-\u0d6f]/gu;

/** Keyboards for Indian languages type digits of their own. */
export const withLatinDigits = (text) =>
  text.replace(INDIAN_SCRIPT_DIGIT, (digit) => (digit.charCodeAt(0) - 6) % 16);

/** Typed digits as ASCII, from whichever keyboard, with no invisible marks. */
export const withPlainDigits = (text) =>
  withLatinDigits(withoutInvisibleMarks(text).normalize("NFKC"));

/** Text without its case, hidden marks and extra spaces, for sorting or reading it. */
export const plainText = (text) =>
  withoutInvisibleMarks(text).normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();

export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** A code or a date as it was meant: upper case, with plain digits, hyphens and single spaces. */
export const plainCode = (typed) =>
  withPlainDigits(typed)
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s+/g, " ")
    .trim()
    .toUpperCase();
