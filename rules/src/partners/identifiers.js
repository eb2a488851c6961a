// The codes that identify a firm. Each is cleaned first, and then its `…Problem` says what is
// wrong with it and how to put it right, or gives null.
import { countOf, plainCode } from "../text.js";

export const RERA_NUMBER_RULES = {
  standard: { least: 8, most: 30, other: /[^A-Z0-9/-]/u, allows: "slashes and hyphens" },
  extended: {
    least: 8,
    most: 80,
    other: /[^A-Z0-9/ .()[\]-]/u,
    allows: "slashes, hyphens, spaces, dots and brackets",
  },
};
const ACCOUNT_DIGITS = { least: 9, most: 18 };

const PAN = /^[A-Z]{5}\d{4}[A-Z]$/;
const GSTIN = /^\d{2}[A-Z]{5}\d{4}[A-Z][A-Z0-9]{3}$/;
const IFSC = /^[A-Z]{4}0[A-Z0-9]{6}$/;

const nameOf = (character) => (character === " " ? "spaces" : `"${character}"`);

/** Passbooks and certificates print these codes in groups. */
export const withoutGaps = (typed) => plainCode(typed).replace(/[ -]/g, "");

export const reraNumberProblem = (number, rule) => {
  const { least, most, other, allows } = RERA_NUMBER_RULES[rule];
  if (number.length > most) {
    return `This has ${number.length} characters, and at most ${most} are accepted. If your certificate's number is this long, tell the developer's sales office.`;
  }
  const [stray] = other.exec(number) ?? [];
  if (stray) return `Leave out ${nameOf(stray)}. Use only letters, digits, ${allows}.`;
  return number.length < least
    ? `A RERA number has at least ${least} characters, such as A51800012345.`
    : null;
};

/** The last character of a GSTIN, from its first fourteen: Luhn's sum in base 36. */
export const gstinCheckCharacter = (start) => {
  const sum = [...start].reduce((total, character, index) => {
    const product = parseInt(character, 36) * (index % 2 === 0 ? 1 : 2);
    return total + Math.floor(product / 36) + (product % 36);
  }, 0);
  return ((36 - (sum % 36)) % 36).toString(36).toUpperCase();
};

export const taxIdProblem = (taxId) => {
  if (PAN.test(taxId)) return null;
  if (GSTIN.test(taxId)) {
    return gstinCheckCharacter(taxId.slice(0, 14)) === taxId[14]
      ? null
      : "This GSTIN has a wrong or swapped character. Compare it with your GST certificate.";
  }
  if (taxId.length === 10) {
    return "A PAN is five letters, four digits and a letter, such as ABCFE1234F.";
  }
  if (taxId.length === 15) {
    return "A GSTIN is two digits, your PAN and three more characters, such as 27ABCFE1234F1ZW.";
  }
  return `This has ${countOf(taxId.length, "character")}. A PAN has 10, and a GSTIN 15.`;
};

export const bankCodeProblem = (code) => {
  if (IFSC.test(code)) return null;
  if (/^[A-Z]{4}O.{6}$/.test(code)) return "The fifth character is a zero, not the letter O.";
  return "An IFSC is four letters, a zero and six letters or digits, such as HDFC0001234.";
};

export const bankAccountProblem = (account) => {
  const { least, most } = ACCOUNT_DIGITS;
  if (/\D/.test(account)) return "Use only digits, as printed in your passbook or on a cheque.";
  return account.length < least || account.length > most
    ? `This has ${countOf(account.length, "digit")}. An account number has ${least} to ${most}.`
    : null;
};

export const maskAccount = (account) => `••••${account.slice(-4)}`;

export const taxIdKind = (taxId) => (GSTIN.test(taxId) ? "GSTIN" : "PAN");

/** A GSTIN holds its owner's PAN, so two tax IDs with one PAN are one taxpayer. */
export const panOf = (taxId) => (GSTIN.test(taxId) ? taxId.slice(2, 12) : taxId);

/** The same for a registration however it is punctuated. */
export const reraKeyOf = (number) => number.replace(/[^A-Z0-9]/g, "");
