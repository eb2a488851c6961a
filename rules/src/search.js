// The one rule of every search, on the server and in the app. Each word must be found, in any
// order, inside a name or a code. Digits may instead be part of a phone number, as it is dialled.
import { searchTextOf, soughtWords } from "./folding/v1.js";

export { searchTextOf, soughtWords };

// Fewer characters would find some code or other at the start of every name.
const PART_OF_CODE = /^[a-z\d]{3,}$/;

/** What typed digits may be in E.164: as they are, or after a 0 or 00 that is only dialled. */
const phonePartsOf = (digits) => [
  ...new Set([
    digits,
    digits.replace(/^0+(?=\d{3})/, "+"),
    digits.replace(/^(0*91)?0(?=\d)/, "+91"),
  ]),
];

/**
 * Spells a search out in the caller's terms, be they booleans, SQL or an index's query. `all` and
 * `any` join a list of conditions. `has(field, part)` says that the record's `names` (as their
 * `searchTextOf`), `phones` (in E.164) or `codes` (in lower case) hold the part. No part holds a
 * space, a quote or a wildcard.
 */
export const searchCondition = (search, { all, any, has }) => {
  const words = soughtWords(search);
  if (words.length === 0) return any([]);

  const inCode = (part) => (PART_OF_CODE.test(part) ? [has("codes", part)] : []);
  const hasWord = (word) => any([has("names", word), ...inCode(word)]);
  const hasNumber = (groups) =>
    any([
      all(groups.map(hasWord)),
      ...phonePartsOf(groups.join("")).map((part) => has("phones", part)),
    ]);

  // Groups of digits that follow each other are one number.
  const terms = [...new Set(words.join(" ").match(/\d+( \d+)*(?!\S)|\S+/g))];
  const hasEveryTerm = all(
    terms.map((term) => (/^[\d ]+$/.test(term) ? hasNumber(term.split(" ")) : hasWord(term))),
  );
  return any([hasEveryTerm, ...(words.length > 1 ? inCode(words.join("")) : [])]);
};

/** The parts that a search looks for in one field. */
export const partsSought = (search, wanted) => {
  const gather = (lists) => [...new Set(lists.flat())];
  const has = (field, part) => (field === wanted ? [part] : []);
  return searchCondition(search, { all: gather, any: gather, has });
};

/** Whether a search finds a record. A blank search finds every one. */
export const matchesSearch = (search, { names = [], phones = [], codes = [] }) => {
  if (!search?.trim()) return true;
  const texts = {
    names: searchTextOf(names),
    phones: phones.join(" "),
    codes: codes.join(" ").toLowerCase(),
  };
  return searchCondition(search, {
    all: (conditions) => conditions.every(Boolean),
    any: (conditions) => conditions.some(Boolean),
    has: (field, part) => texts[field].includes(part),
  });
};
