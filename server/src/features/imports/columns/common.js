// What several kinds of file have in common. reader/rows.js says how a column is described.
import { MIN_USUAL } from "#rules/amount-doubts";
import { formatRupees, formatRupeesShort } from "#rules/money";
import { formatPhone } from "#rules/phone";
import { DAY_COUNT, damageToName, isDayCount } from "#rules/spreadsheet";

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
    (rupees < MIN_USUAL.property
      ? `This is under ${formatRupeesShort(MIN_USUAL.property)}. Write the whole price in rupees, such as 8550000, or as 85.5 L.`
      : null),
  show: formatRupees,
};

// Facebook's lead forms write `p:` first, and a spreadsheet may format a phone as any number.
const barePhone = (cell) =>
  cell.replace(/^p:/, "").replace(/^([\d,]{10,})(\.0+)?$/, (_, whole) => whole.replace(/,/g, ""));

/** The row's country, if it is not India and the number does not say so itself. */
const countryAbroad = (cell, { countryCode }) =>
  /^(\W*0*91\W*|in|ind|india)?$/i.test(countryCode) || /^\(?(\+|00)/.test(barePhone(cell))
    ? null
    : countryCode;

const diallingCodeIn = (country) => /[1-9]\d*/.exec(country)?.[0];

const phoneColumn = (whose) => ({
  name: "Phone",
  isNumber: true,
  headings: [
    heading(`${whose}(mobile|mob|cell)(phone)?${NUMBER}?`, "मोबा[इई]ल(नंबर|क्रमांक)?"),
    heading(`${whose}(phone|ph|telephone|tel)${NUMBER}?`, "फ़?ोन(नंबर)?"),
    heading(`${whose}contact${NUMBER}?`, `(phonemobile|mobilewhatsapp)${NUMBER}?`),
    heading(`whatsapp${NUMBER}?`, "number"),
  ],
  clean: (cell, { row }) => {
    const code = diallingCodeIn(countryAbroad(cell, row) ?? "");
    return code ? `+${code} ${barePhone(cell)}` : barePhone(cell);
  },
  doubt: (cell, _phone, { row }) => {
    const country = countryAbroad(cell, row);
    if (country && !diallingCodeIn(country)) {
      return `Its country is ${country}. Start it with + and that country's code.`;
    }
    // 9.19877E+11, formatted as a number again.
    return /^91[1-9]\d{2}[1-9]0{6}$/.test(cell)
      ? "A spreadsheet seems to have rounded this number. If it is right, start it with +91."
      : null;
  },
  show: formatPhone,
});

/**
 * The columns that say how to reach the row's subject. `people` is a pattern of the words for them,
 * so that a buyer is never given the number in "Agent mobile".
 */
export const contactColumns = (people) => {
  const whose = `(${people}|contact|primary)?s?`;
  return {
    phone: phoneColumn(whose),
    // Read as part of the phone, and not kept.
    countryCode: {
      name: "Country code",
      optional: true,
      headings: [heading("(phone|mobile)?(country|isd|dial|diall?ing|calling)code", "isd")],
      damage: () => null,
    },
    email: {
      name: "E-mail",
      optional: true,
      headings: [heading(`${whose}e?mail(id|address)?`, "ई?मेल")],
    },
  };
};
