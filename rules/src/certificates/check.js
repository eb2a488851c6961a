import { reraKeyOf } from "../partners/identifiers.js";
import { plainCode } from "../text.js";
import { datesIn } from "../typed-date.js";
import { holdsName, sameName } from "./names.js";
import { forEachValue } from "./reading.js";

// A scanning app stamps its own name on a page that has no other text.
const isOnlyAStamp = (text) => text.length < 60 && !/\d/.test(text);

// A long number is spaced out or broken over lines, but a part of it must not pass for the whole.
const holdsNumber = (text, number) => {
  const characters = [...reraKeyOf(number)].join("[ /.()[\\]-]{0,3}");
  const whole = new RegExp(`(?:^|[^A-Z0-9/]|[^A-Z0-9]/)${characters}(?![/-]?[A-Z0-9])`);
  return characters !== "" && whole.test(text);
};

/**
 * Compares what was typed with a reading. Each of `reraNumber`, `reraExpiry` and, given a
 * `firmName`, `holderName` is `found`, `not_found`, or `no_text` where it could not be read.
 * A value that the reading could not single out is looked for in a PDF's own text, unless the
 * page was unreadable or `hidesText`. `latestDate` is the likely expiry, where the typed one was not found.
 */
export const checkReading = (reading, typed, pdfText) => {
  const { state, kind, looksLike, problem } = reading;
  const isTextInSight = kind !== "unreadable" && !reading.hidesText;
  const text = plainCode((isTextInSight && pdfText) || "");
  const dates = datesIn(text);
  const names = [typed.firmName, typed.contactName].filter(Boolean);

  const compare = (read, isSame, isInText) => {
    if (looksLike) return "not_found";
    if (!read && isOnlyAStamp(text)) return "no_text";
    return (read ? isSame(read) : isInText()) ? "found" : "not_found";
  };
  const reraNumber = compare(
    reading.reraNumber,
    (read) => reraKeyOf(read) === reraKeyOf(typed.reraNumber),
    () => holdsNumber(text, typed.reraNumber),
  );
  const reraExpiry = compare(
    reading.reraExpiry,
    (read) => read === typed.reraExpiry,
    () => dates.includes(typed.reraExpiry),
  );
  const holderName = compare(
    reading.holderName,
    (read) => names.some((name) => sameName(read, name)),
    () => names.some((name) => holdsName(text, name)),
  );
  const isAnotherDate = reraExpiry === "not_found" && !looksLike;
  return {
    ...{ state, kind, looksLike, problem, reraNumber, reraExpiry },
    ...(typed.firmName && { holderName }),
    latestDate: isAnotherDate ? (reading.reraExpiry ?? dates.at(-1) ?? null) : null,
    read: forEachValue((name) => reading[name]),
  };
};
