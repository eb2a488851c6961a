// Cells of a CSV file that a spreadsheet shows as they are meant. Each takes null for an empty one.
import { toRupees } from "./money.js";
import { formatPhone } from "./phone.js";
import { MONTH } from "./spreadsheet.js";
import { INDIA_OFFSET_MINUTES, MINUTE, shiftInstant } from "./time.js";

const STARTS_A_FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const WORDS_IN_VALUES = new RegExp(`${MONTH}|[ap]m|rs|[et]`, "gi");
const ONLY_FIGURES = /^[\p{Nd}\s.,:/%()₹$+-]+$/u;
// A longer number is shown as a power of ten.
const SHOWN_AS_TYPED = /^[1-9]\d{0,10}$/;

/** Such as `001`, `1-2`, `3E4` or `Mar 5`. */
const passesForValue = (text) =>
  /\p{Nd}/u.test(text)
    ? !SHOWN_AS_TYPED.test(text) && ONLY_FIGURES.test(text.replace(WORDS_IN_VALUES, ""))
    : /^(true|false)$/i.test(text);

/** An apostrophe goes before whatever a spreadsheet would run, or turn into something else. */
export const textCell = (text) => {
  if (!text) return "";
  const guarded = STARTS_A_FORMULA.test(text) || passesForValue(text) ? `'${text}` : text;
  return /[",;\t\r\n]/.test(guarded) ? `"${guarded.replaceAll('"', '""')}"` : guarded;
};

/** `(+91) 9876543210`, since a leading plus would start a sum. */
export const phoneCell = (phone) => {
  if (!phone) return "";
  if (phone.startsWith("+91")) return `(+91) ${phone.slice(3)}`;
  return formatPhone(phone).replace(/^\+\d+/, "($&)");
};

/** For a number, or a date as YYYY-MM-DD. */
export const valueCell = (value) => String(value ?? "");

export const paiseCell = (paise) => (paise === null ? "" : toRupees(paise).toFixed(2));

/** `2030-01-09 11:00`, in India. */
export const timeCell = (instant) => {
  if (!instant) return "";
  const inIndia = shiftInstant(instant, INDIA_OFFSET_MINUTES * MINUTE);
  return `${inIndia.slice(0, 10)} ${inIndia.slice(11, 16)}`;
};
