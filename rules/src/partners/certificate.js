import { plainCode } from "../text.js";
import { datesIn } from "../typed-date.js";
import { reraKeyOf } from "./identifiers.js";

// A scanning app stamps its own name on a page that has no other text.
const isOnlyAStamp = (text) => text.length < 60 && !/\d/.test(text);

// A long number is spaced out or broken over lines, but a part of it must not pass for the whole.
const holdsNumber = (text, number) => {
  const characters = [...reraKeyOf(number)].join("[ /.()[\\]-]{0,3}");
  const whole = new RegExp(`(?:^|[^A-Z0-9/]|[^A-Z0-9]/)${characters}(?![/-]?[A-Z0-9])`);
  return characters !== "" && whole.test(text);
};

/**
 * Whether what was typed appears in a certificate's text: each of `reraNumber` and `reraExpiry`
 * is `found`, `not_found` or `no_text`. `latestDate` is the likely expiry, where it was not found.
 */
export const checkCertificate = (documentText, { reraNumber, reraExpiry }) => {
  const text = plainCode(documentText ?? "");
  if (isOnlyAStamp(text)) return { reraNumber: "no_text", reraExpiry: "no_text", latestDate: null };
  const dates = datesIn(text);
  const hasExpiry = dates.includes(reraExpiry);
  return {
    reraNumber: holdsNumber(text, reraNumber) ? "found" : "not_found",
    reraExpiry: hasExpiry ? "found" : "not_found",
    latestDate: hasExpiry ? null : (dates.at(-1) ?? null),
  };
};
