import { withoutInvisibleMarks } from "../text.js";

export const TITLES =
  "m/s|messrs|mr|mrs|ms|miss|dr|adv|smt|shrimati|sushri|kumari|km|thiru|tmt|selvi";
/** Titles that also begin the names of firms, as in Shri Ganesh Realty. */
export const HONORIFICS = "shri|shree|sri|sh";

const LEADING_TITLES = new RegExp(`^(?:(?:${TITLES.replace("/", " ")}|${HONORIFICS}|the) )+`);
const LEGAL_FORMS = {
  company: / (?:opc )?(?:(?:private|pvt|p) ?)?(?:limited|ltd)(?: opc)?$/,
  partnership: / (?:l ?l ?p|limited liability partnership)$/,
};
const SHORT_FORMS = { co: "company", corp: "corporation", bros: "brothers" };

const wordsOf = (text) =>
  (
    withoutInvisibleMarks(text)
      .normalize("NFKC")
      .toLowerCase()
      .replaceAll("&", " and ")
      .match(/[\p{L}\p{M}\d]+/gu) ?? []
  )
    .map((word) => (Object.hasOwn(SHORT_FORMS, word) ? SHORT_FORMS[word] : word))
    .join(" ");

const partsOf = (name) => {
  const words = wordsOf(name).replace(LEADING_TITLES, "");
  const [form, ending = ""] = Object.entries(LEGAL_FORMS).find(([, one]) => one.test(words)) ?? [];
  return { core: words.replace(ending, ""), form };
};

/** The same for a name through case, punctuation, titles and its legal form. */
export const nameKeyOf = (name) => partsOf(name).core.replaceAll(" ", "");

/** "Pvt. Ltd." may be left off, but a company is not the LLP of the same name. */
export const sameName = (one, other) => {
  const forms = new Set([one, other].map((name) => partsOf(name).form).filter(Boolean));
  return nameKeyOf(one) !== "" && nameKeyOf(one) === nameKeyOf(other) && forms.size < 2;
};

/** Whether a name stands, in whole words, somewhere in a text. */
export const holdsName = (text, name) =>
  nameKeyOf(name) !== "" && ` ${wordsOf(text)} `.includes(` ${partsOf(name).core} `);
