// What the owner's form makes of a certificate's reading. It fills and advises, and never refuses.
import { checkReading } from "../certificates/check.js";
import { plainCode } from "../text.js";
import { formatDate } from "../time.js";
import { asTypedDate, parseTypedDate } from "../typed-date.js";
import { daysToExpiry } from "./expiry.js";
import { RERA_NUMBER_RULES } from "./identifiers.js";

/** The form's fields that a certificate can fill, and what a reading calls each. */
export const READ_AS = {
  reraNumber: "reraNumber",
  reraExpiry: "reraExpiry",
  firmName: "holderName",
};

const OTHER_PAPERS = {
  project: "a project's certificate",
  gst: "a GST certificate",
  competency: "a certificate of competency",
  application: "an application to register",
};

const UNREADABLE = {
  blurred: ["This is too blurred to read", "Take it again in good light, holding the phone still."],
  too_small: [
    "The print is too small to read",
    "Take it again, with the page filling the picture.",
  ],
  no_text: ["No writing was found in this file", "Attach a clear photo or PDF of the certificate."],
};

/** `{title, remedy}` if a reading, or a check, is of another paper or a poor picture. Else null. */
export const paperProblem = ({ kind, looksLike, problem }) => {
  if (kind === "other_document") {
    return {
      title: looksLike
        ? `This looks like ${OTHER_PAPERS[looksLike]}`
        : "This does not look like an agent's RERA certificate",
      remedy: "Attach the certificate of your own registration as a real estate agent.",
    };
  }
  const [title, remedy] = UNREADABLE[problem] ?? [];
  return title ? { title, remedy } : null;
};

const expiryAdvice = (expiry, now) => {
  const days = daysToExpiry(expiry, now);
  if (days > 0) return null;
  return {
    title: `This certificate ${days === 0 ? "expires today" : `expired on ${formatDate(expiry)}`}`,
    remedy: "If you have renewed it, attach the new one.",
  };
};

const lengthAdvice = ({ length }, { most }) =>
  length > most && {
    title: "Its number is longer than this app accepts",
    remedy: `It has ${length} characters, and the limit is ${most}. Do not shorten it: ask the developer's sales office to allow long RERA numbers.`,
  };

/** What to say while the paper is still on the table, as a list of `{title, remedy}`. */
export const adviceOn = (reading, { rule, now }) => {
  const { reraNumber, reraExpiry } = reading;
  const problem = paperProblem(reading);
  if (problem) return [problem];
  return [
    reraExpiry && expiryAdvice(reraExpiry, now),
    reraNumber && lengthAdvice(reraNumber, RERA_NUMBER_RULES[rule]),
  ].filter(Boolean);
};

/** What an agent's certificate gives for a field, as it would be typed, or "". */
export const readInto = (field, reading) => {
  const value = reading?.kind === "agent_certificate" && reading[READ_AS[field]];
  if (!value) return "";
  return field === "reraExpiry" ? asTypedDate(value) : value;
};

/**
 * The new text of each field that a reading may set: those that are empty, and those that still
 * hold what an earlier certificate `filled` in. What was typed is never among them.
 */
export const fillFrom = (reading, values, filled = {}) =>
  Object.fromEntries(
    Object.keys(READ_AS)
      .filter((field) => values[field].trim() === "" || values[field] === filled[field])
      .map((field) => [field, readInto(field, reading)]),
  );

/** Whether the text in a field says what the certificate does. */
export const agreesWith = (reading, field, values) => {
  const reraNumber = plainCode(values.reraNumber);
  const typed = { ...values, reraNumber, reraExpiry: parseTypedDate(values.reraExpiry).date };
  return checkReading(reading, typed)[READ_AS[field]] === "found";
};
