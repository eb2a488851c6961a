// Cells of a CSV file that a spreadsheet shows as they are meant.
import { toRupees } from "./money.js";
import { formatPhone } from "./phone.js";
import { MONTH } from "./spreadsheet.js";
import { INDIA_OFFSET_MINUTES, shiftDate } from "./time.js";

const STARTS_A_FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const WORDS_IN_VALUES = new RegExp(`${MONTH}|[ap]m|rs|[et]`, "gi");
const STARTS_A_VALUE = new RegExp(`^([^a-z]|rs|${MONTH})`, "i");
const ONLY_FIGURES = /^[\p{Nd}\s.,:/%()₹$+-]+$/u;
// A longer number is shown as a power of ten.
const SHOWN_AS_TYPED = /^[1-9]\d{0,10}$/;

/** Such as `001`, `1-2`, `3E4` or `Mar 5`. */
const passesForValue = (text) =>
  STARTS_A_VALUE.test(text) && /\p{Nd}/u.test(text)
    ? !SHOWN_AS_TYPED.test(text) && ONLY_FIGURES.test(text.replace(WORDS_IN_VALUES, ""))
    : /^(true|false)$/i.test(text);

/** An apostrophe goes before whatever a spreadsheet would run, or turn into something else. */
export const textCell = (text) => {
  const guarded = STARTS_A_FORMULA.test(text) || passesForValue(text) ? `'${text}` : text;
  return /[",;\t\r\n]/.test(guarded) ? `"${guarded.replaceAll('"', '""')}"` : guarded;
};

/** `(+91) 9876543210`, since a leading plus would start a sum. */
export const phoneCell = (phone) => {
  if (phone.startsWith("+91")) return `(+91) ${phone.slice(3)}`;
  return formatPhone(phone).replace(/^\+\d+/, "($&)");
};

/** For what nobody typed: a number, a status, or a date as YYYY-MM-DD. */
export const valueCell = (value) => value;

export const paiseCell = (paise) => toRupees(Number(paise)).toFixed(2);

const MINUTES_IN_DAY = 24 * 60;
const twoDigits = (number) => String(number).padStart(2, "0");

/** `2030-01-09 11:00`, in India. Worked out from the text, since a Date for each row is slow. */
export const timeCell = (instant) => {
  const minutes = instant.slice(11, 13) * 60 + Number(instant.slice(14, 16)) + INDIA_OFFSET_MINUTES;
  const date = instant.slice(0, 10);
  const clock = `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
  return `${minutes < MINUTES_IN_DAY ? date : shiftDate(date, 1)} ${clock}`;
};
