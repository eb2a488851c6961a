// Direction marks, zero-width characters and soft hyphens, which ride along with pasted text.
const INVISIBLE_MARKS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** For codes and numbers only: names in Indian scripts need their zero-width joiners. */
export const withoutInvisibleMarks = (text) => text.replace(INVISIBLE_MARKS, "");

/** The form in which text is stored for searching, and in which a search is compared with it. */
export const foldForSearch = (text) =>
  withoutInvisibleMarks(text).normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();

export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
