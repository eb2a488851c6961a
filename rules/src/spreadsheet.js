// What spreadsheets do to a cell without being asked. The value that was typed cannot be had back.
export const MONTH =
  "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(t|uary|ruary|ch|il|e|y|ust|(t?e|o)?m?ber)?";
const TIME = String.raw`\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m|z)?`;
const DATES = [
  String.raw`\d\d?[-/. ]${MONTH}([-/. ]\d\d(\d\d)?)?`,
  String.raw`${MONTH}[-/. ](\d\d?(, | |-)20\d\d|\d\d?|20\d\d)`,
  String.raw`\d\d?/\d\d?/\d\d|[0-3]\d[-.][01]\d[-.]\d\d|\d\d?[-/.]\d\d?[-/.](19|20)\d\d`,
  String.raw`(19|20)\d\d[-/]\d\d?[-/]\d\d?`,
];

const TYPE_AGAIN = "Format the column as Text, type it again, and save.";

const FORMULA = "This is a spreadsheet's formula, and not its value. Paste it as a value.";
const LOST_LETTER = "A letter was lost in saving. Save the sheet as CSV UTF-8.";

const DAMAGE_TO_ANYTHING = [
  // Someone may write "price ??", but lost words come first or in a row.
  [/\ufffd|^\?\?|\?\? \?\?/, LOST_LETTER],
  [
    /[ÃÂ][\u0080-\u00bf]|â[€‚]|à[¤-·]/,
    "Its letters were garbled when the file was opened. Type it again, and save the sheet as CSV UTF-8.",
  ],
  [/^#{2,}$/, "The spreadsheet's column was too narrow to show this. Widen it, and save again."],
  [
    /^(#(n\/a|[a-z/\d_]+[!?])|err:\d+|nan|null|undefined)$/i,
    "This is a spreadsheet's error, in place of a value. Mend the cell, and save again.",
  ],
  [/^=[\w(]/, FORMULA],
];

const DAMAGE = [
  ...DAMAGE_TO_ANYTHING,
  [/\?\?/, LOST_LETTER],
  [
    new RegExp(`^(${DATES.join("|")})([ t]${TIME})?$`, "i"),
    `A spreadsheet has turned this into a date. ${TYPE_AGAIN}`,
  ],
  [new RegExp(`^${TIME}$`, "i"), `A spreadsheet has turned this into a time. ${TYPE_AGAIN}`],
  [
    /^\d+([.,]\d+)?e\+\d+$|^\d[.,]\d+e-?\d+$/i,
    `A spreadsheet has shortened this to a power of ten, which drops digits. ${TYPE_AGAIN}`,
  ],
  [/^=/, FORMULA],
  [/^(TRUE|FALSE)$/, `A spreadsheet has turned this into true or false. ${TYPE_AGAIN}`],
];

/** A cell without the `="001"` or `'001` by which people keep a spreadsheet from changing it. */
export const unguardCell = (cell) => cell.replace(/^="(.*)"$|^'(?=[\d+=@-])/, "$1");

/** `1250` from `1.250E+03`, which kept every digit before the point. `1.25E+03` stays as it is. */
export const withoutPowerOfTen = (cell) => {
  const [, decimals, power] = /^\d\.(\d+)e\+(\d\d)$/i.exec(cell) ?? [];
  return decimals?.length >= Number(power) ? String(Number(cell)) : cell;
};

const firstIn = (damage) => (cell) => damage.find(([pattern]) => pattern.test(cell))?.[1] ?? null;

/** What a spreadsheet did to a cell that may hold anything, such as a note, or null. */
export const damageToProse = firstIn(DAMAGE_TO_ANYTHING);

/** The same for a cell that holds no date or time, or null. */
export const damageTo = firstIn(DAMAGE);

/** The same for a name, such as a label, which a spreadsheet also damages by taking it for a number. */
export const damageToName = (cell) => {
  const isFormatted = /^\d+\.0+$|^\d{1,3}(,\d{3})+(\.0+)?$|^[\d.]+%$|^[₹$] ?\d|\.\d{6}/.test(cell);
  return isFormatted
    ? `A spreadsheet has turned this into a number. ${TYPE_AGAIN}`
    : damageTo(cell);
};

// A spreadsheet counts days from 1900, and these are the years 2020 to 2039.
export const isDayCount = (cell) => /^\d{5}$/.test(cell) && cell >= "43831" && cell <= "51135";
export const DAY_COUNT = `This is how a spreadsheet counts a date. ${TYPE_AGAIN}`;
