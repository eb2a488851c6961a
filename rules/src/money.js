// Amounts travel as rupees with at most two decimals, and are stored and computed as whole paise.
import { withPlainDigits } from "./text.js";

export const LAKH = 100_000;
export const CRORE = 100 * LAKH;
export const MAX_RUPEES = 1000 * CRORE;

export const toPaise = (rupees) => Math.round(rupees * 100);
export const toRupees = (paise) => paise / 100;
export const hasAtMostTwoDecimals = (number) => Math.round(number * 100) / 100 === number;

const groupIndian = (whole) => String(whole).replace(/(\d)(?=(\d\d)*\d{3}$)/g, "$1,");

/** `₹2,36,000.00` */
export const formatRupees = (rupees) => {
  const paise = Math.abs(toPaise(rupees));
  const fraction = String(paise % 100).padStart(2, "0");
  return `${rupees < 0 ? "-" : ""}₹${groupIndian(Math.floor(paise / 100))}.${fraction}`;
};

/** `₹85.5 L` or `₹1.25 Cr`, for prices on cards. */
export const formatRupeesShort = (rupees) => {
  if (rupees < LAKH) return formatRupees(rupees).replace(/\.00$/, "");
  const inUnitsOf = (unit) => Math.round(toPaise(rupees) / unit) / 100;
  if (inUnitsOf(LAKH) < 100) return `₹${inUnitsOf(LAKH)} L`;
  return `₹${String(inUnitsOf(CRORE)).replace(/^\d+/, groupIndian)} Cr`;
};

// Commas or spaces must group thousands, the Indian or the Western way: "12,50" could mean 12.50.
const TYPED_NUMBER = /^(\d+|\d{1,3}(,\d{3})+|\d{1,2}(,\d{2})+,\d{3})(\.\d*)?$/;

/** Reads `1,250.5` or `85,00,000`. Gives NaN for anything unclear. */
export const parseTypedNumber = (text) => {
  const digits = withPlainDigits(text)
    .trim()
    .replace(/\s*,\s*|\s+/g, ",")
    .replace(/^\.(?=\d)/, "0.");
  return TYPED_NUMBER.test(digits) ? Number(digits.replace(/,/g, "")) : NaN;
};

// Largest first. The Devanagari words are Hindi's and Marathi's.
const MULTIPLES = [
  [CRORE, "cr|crs|crores?|karod|करोड\u093c?|कोटी"],
  [LAKH, "l|lks?|lakhs?|lacs?|लाख"],
  [1000, "k|thousand|हज\u093c?ार"],
];
const IN_MULTIPLES = new RegExp(
  `^${MULTIPLES.map(([, words]) => `(?:([\\d.,]+) ?(?:${words})\\.? ?)?`).join("")}$`,
  "i",
);

const parseMultiples = (text) => {
  const counts = IN_MULTIPLES.exec(text.replace(/\s+/g, " "))?.slice(1);
  if (!counts?.some(Boolean)) return NaN;
  const rupees = counts.reduce(
    (sum, count, at) => sum + (count ? parseTypedNumber(count) * MULTIPLES[at][0] : 0),
    0,
  );
  // Multiplying leaves dust in the last places.
  return Number(rupees.toPrecision(15));
};

/** `85.5 L` from `85.5` or `85.5 Cr`, or null when the text does not hold one number. */
export const inMultiple = (typed, multiple) => {
  const numbers = withPlainDigits(typed).match(/\.?\d[\d.,]*/g);
  return numbers?.length === 1 ? `${numbers[0]} ${multiple}` : null;
};

/** Reads `₹85,00,000`, `Rs. 8500000/-`, `85.5 L` and `1 Cr 5 L`. Gives NaN for anything unclear. */
export const parseTypedAmount = (text) => {
  const amount = withPlainDigits(text)
    .trim()
    .replace(/^(₹|rs\.?|inr)/i, "")
    .replace(/(\/-|₹|([\d .])rs\.?|inr| rupees)?( only)?$/i, "$2")
    .trim();
  return /\d\.?$/.test(amount) ? parseTypedNumber(amount) : parseMultiples(amount);
};
