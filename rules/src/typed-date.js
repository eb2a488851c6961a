import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { plainCode } from "./text.js";
import { formatDate } from "./time.js";

const EXAMPLE = "such as 31/12/2029";
const MONTHS =
  "JANUARY FEBRUARY MARCH APRIL MAY JUNE JULY AUGUST SEPTEMBER OCTOBER NOVEMBER DECEMBER".split(
    " ",
  );

const GAP = "(?: ?[-/.,] ?| )";
const DAY = "(\\d{1,2})(?:ST|ND|RD|TH)?";
const YEAR = "(\\d{4}|\\d{2})";
const NAME = `((?:${MONTHS.map((month) => month.slice(0, 3)).join("|")})[A-Z]{0,6})`;

// Each pattern, with the order of the day, month and year in it.
const WRITINGS = [
  [`(\\d{4})${GAP}(\\d{1,2})${GAP}(\\d{1,2})`, "ymd"],
  [`(\\d{1,2})${GAP}(\\d{1,2})${GAP}${YEAR}`, "dmy"],
  [`${DAY}(?: DAY)?(?: OF)?${GAP}?${NAME}\\.?${GAP}?'?${YEAR}`, "dmy"],
  [`${NAME}\\.?${GAP}?${DAY}${GAP}${YEAR}`, "mdy"],
];
// A keypad may have no slash. In a document, eight digits are more often something else.
const DIGITS_ONLY = ["(\\d{2})(\\d{2})(\\d{4})", "dmy"];

const monthNumber = (month) =>
  /\d/.test(month) ? Number(month) : MONTHS.findIndex((name) => name.startsWith(month)) + 1;
const twoDigits = (number) => String(number).padStart(2, "0");

const readMatch = (match, order) => {
  const [day, month, year] = [..."dmy"].map((part) => match[order.indexOf(part) + 1]);
  const date = `${year.padStart(4, "20")}-${twoDigits(monthNumber(month))}-${twoDigits(day)}`;
  if (isValid(parseISO(date))) return { date };
  return order === "dmy" && Number(month) > 12 && Number(day) <= 12
    ? { error: `Put the day before the month, ${EXAMPLE}.` }
    : { error: "There is no such date. Check the day and the month." };
};

/** Reads `31/12/2029`, `31-12-29`, `31 Dec 2029` or `2029-12-31` as `{date}`, or gives `{error}`. */
export const parseTypedDate = (typed) => {
  const text = plainCode(typed);
  for (const [pattern, order] of [...WRITINGS, DIGITS_ONLY]) {
    const match = new RegExp(`^${pattern}\\.?$`).exec(text);
    if (match) return readMatch(match, order);
  }
  return { error: `Type the day, month and year, ${EXAMPLE}.` };
};

/** What a date field holds when it opens on this date. */
export const asTypedDate = (date) => formatDate(date, "dd/MM/yyyy");

/** Every date written in a document's text, earliest first. */
export const datesIn = (document) => {
  const text = plainCode(document);
  const dates = WRITINGS.flatMap(([pattern, order]) =>
    [...text.matchAll(new RegExp(`(?:^|[^\\d/])${pattern}(?![\\d/])`, "g"))].map(
      (match) => readMatch(match, order).date,
    ),
  );
  return [...new Set(dates.filter(Boolean))].sort();
};
