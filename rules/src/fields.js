// The fields that forms and routes are made of. Each accepts its own output, so a form can
// send what it parsed and the server can parse it again with the same schema.
import * as z from "zod";
import {
  MAX_RUPEES,
  formatRupeesShort,
  hasAtMostTwoDecimals,
  parseTypedAmount,
  parseTypedNumber,
} from "./money.js";
import { isIndianMobile, normalisePhone } from "./phone.js";
import { withoutInvisibleMarks } from "./text.js";
import { toInstant } from "./time.js";
import { parseTypedDate } from "./typed-date.js";

export const TEXT_LIMITS = { name: 120, reason: 500, note: 2000, search: 100 };
const PAGE_SIZE = { usual: 20, most: 200 };

// Control characters but tab and line breaks, and half of a surrogate pair.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
const isBlank = (value) =>
  typeof value === "string" && withoutInvisibleMarks(value).trim().length === 0;
const inKnownYears = (text) => text >= "1970" && text < "2200";

/** Required text. `what` completes "Enter …", as in "the buyer's name". */
export const text = (what, max = TEXT_LIMITS.name) =>
  z
    .string({ error: `Enter ${what}.` })
    .trim()
    .max(max, { error: `Use at most ${max} characters.`, abort: true })
    .refine((value) => !isBlank(value), { error: `Enter ${what}.`, abort: true })
    .refine((value) => !UNSTORABLE.test(value), {
      error: "This holds a hidden control character. Type it again.",
      abort: true,
    });

/** Left out stays undefined, so an edit can leave a field alone; blank or null clears it. */
export const optional = (field) =>
  z.preprocess((value) => (isBlank(value) ? null : value), field.nullable()).optional();

export const reason = text("a reason", TEXT_LIMITS.reason);

/** A reference to a record. `what` completes "Choose …". */
export const reference = (what) =>
  z.string({ error: `Choose ${what}.` }).regex(/^[\w-]{1,64}$/, `Choose ${what}.`);

export const choice = (values, what) =>
  z.enum(values, { error: `Choose ${what}: ${values.join(", ")}.` });

const phoneWhere = (accepts, message) =>
  z
    .string({ error: message })
    .max(60, message)
    .transform((typed) => normalisePhone(typed))
    .refine((phone) => phone !== null && accepts(phone), message);

export const mobile = phoneWhere(
  isIndianMobile,
  "Enter a 10-digit Indian mobile number, such as 98765 43210.",
);
export const anyPhone = phoneWhere(
  () => true,
  "Enter a 10-digit number, such as 98765 43210. Start a number abroad with + and its country code.",
);

// The browsers' own rule. They also take a domain in any script.
const isEmail = (address) =>
  z.regexes.html5Email.test(address.replace(/@.*/, (domain) => domain.replace(/[^\s -~]/g, "x")));

export const email = text("an e-mail address", 254)
  .transform((typed) => withoutInvisibleMarks(typed).trim().toLowerCase())
  .refine(isEmail, "Enter an e-mail address, such as name@example.com.");

const typedNumber = (parse, message) =>
  z.preprocess(
    (value) => (typeof value === "string" && value.length <= 40 ? parse(value) : value),
    z.number({ error: message }),
  );

const rupeesWhere = (what, isEnough, message) =>
  typedNumber(parseTypedAmount, `Enter ${what} in rupees, such as 85,00,000 or 85 L.`)
    .refine(isEnough, message)
    .refine((rupees) => rupees <= MAX_RUPEES, `Enter at most ${formatRupeesShort(MAX_RUPEES)}.`)
    .refine(hasAtMostTwoDecimals, "Use at most two decimals.");

/** Rupees above zero, as a number or as typed. */
export const amount = (what) =>
  rupeesWhere(what, (rupees) => rupees > 0, "Enter an amount above zero.");

export const amountOrNothing = (what) =>
  rupeesWhere(what, (rupees) => rupees >= 0, "An amount cannot be below zero.");

/** A number in a range, as a number or as typed. */
export const numberBetween = (what, min, max) => {
  const message = `Enter ${what} from ${min} to ${max}.`;
  const signed = (typed) =>
    typed.trim().startsWith("-")
      ? -parseTypedNumber(typed.replace("-", ""))
      : parseTypedNumber(typed);
  return typedNumber(signed, message).refine((value) => value >= min && value <= max, message);
};

export const wholeNumberBetween = (what, min, max) =>
  numberBetween(what, min, max).refine(Number.isInteger, "Enter a whole number.");

// ISO 8601 also lets the seconds, and the offset's colon or minutes, be left out.
const inFull = (text) =>
  text
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00")
    .replace(/([+-]\d\d)(\d\d)?$/, (_, hours, minutes = "00") => `${hours}:${minutes}`);

export const instant = z
  .preprocess(
    (value) => (typeof value === "string" ? inFull(value) : value),
    z.iso.datetime({
      offset: true,
      error: "Give a time with its offset, such as 2030-01-09T11:00:00+05:30.",
    }),
  )
  .refine(inKnownYears, "Check the year.")
  .transform(toInstant);

export const date = z.iso
  .date({ error: "Give a date as YYYY-MM-DD." })
  .refine(inKnownYears, "Check the year.");

/** A date as people write it, day first, or as YYYY-MM-DD. `what` completes "Enter …". */
export const typedDate = (what) =>
  text(what, 60)
    .transform((typed, context) => {
      const { date: parsed, error } = parseTypedDate(typed);
      if (error) context.addIssue(error);
      return parsed;
    })
    .pipe(date);

export const search = optional(text("something to search for", TEXT_LIMITS.search));

/** The query of a list route, with the filters that it takes. */
export const listQuery = (filters = {}) =>
  z.object({
    limit: wholeNumberBetween("a page size", 1, PAGE_SIZE.most).default(PAGE_SIZE.usual),
    cursor: optional(text("the cursor of the last page", 2000)),
    ...filters,
  });

export const reasonSchema = z.object({ reason });
