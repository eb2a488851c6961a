// What several kinds of file have in common. reader/rows.js says how a column is described.
import { LEAST_USUAL } from "#rules/amount-doubts";
import { formatRupees, formatRupeesShort } from "#rules/money";
import { formatPhone } from "#rules/phone";
import { DAY_COUNT, damageToName, isDayCount } from "#rules/spreadsheet";

const WHOSE = "(customer|client|buyer|lead|owner|broker|agent|cp|contact|primary)?s?";
const NUMBER = "(no|nos|num|number)";

/** A heading whose letters are one of these patterns. */
export const heading = (...patterns) => new RegExp(`^(${patterns.join("|")})$`);

/** Gives each column its field's rule from `schema`. */
export const checkedBy = (schema, columns) =>
  Object.fromEntries(
    Object.entries(columns).map(([field, column]) => [
      field,
      { schema: schema.shape[field], ...column },
    ]),
  );

export const NAME = {
  damage: damageToName,
  doubt: (cell) => (isDayCount(cell) ? DAY_COUNT : null),
};

export const doubtAboutComma = (cell) =>
  /\d,\d\d?$/.test(cell)
    ? "The last comma could mark thousands or decimals. Write decimals after a dot."
    : null;

export const PRICE = {
  isNumber: true,
  // Price sheets often count in lakhs or crores, and 85.5 must not become ₹85.50.
  doubt: (cell, rupees) =>
    doubtAboutComma(cell) ??
    (rupees < LEAST_USUAL.property
      ? `This is under ${formatRupeesShort(LEAST_USUAL.property)}. Write the whole price in rupees, such as 8550000, or as 85.5 L.`
      : null),
  show: formatRupees,
};

export const PHONE = {
  name: "Phone",
  isNumber: true,
  headings: [
    heading(`${WHOSE}(mobile|mob|cell)(phone)?${NUMBER}?`, "मोबा[इई]ल(नंबर|क्रमांक)?"),
    heading(`${WHOSE}(phone|ph|telephone|tel)${NUMBER}?`, "फ़?ोन(नंबर)?"),
    heading(`${WHOSE}contact${NUMBER}?`, `(phonemobile|mobilewhatsapp)${NUMBER}?`),
    heading(`whatsapp${NUMBER}?`, "number"),
  ],
  // Facebook's lead forms write `p:` first, and a spreadsheet may format a phone as any number.
  clean: (cell) =>
    cell.replace(/^p:/, "").replace(/^([\d,]{10,})(\.0+)?$/, (_, whole) => whole.replace(/,/g, "")),
  // 9.19877E+11, formatted as a number again.
  doubt: (cell) =>
    /^91[1-9]\d{2}[1-9]0{6}$/.test(cell)
      ? "A spreadsheet seems to have rounded this number. If it is right, start it with +91."
      : null,
  show: formatPhone,
};

export const EMAIL = {
  name: "E-mail",
  optional: true,
  headings: [heading(`${WHOSE}e?mail(id|address)?`, "ई?मेल")],
};
