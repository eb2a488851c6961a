import * as z from "zod";
import { mobile } from "./fields.js";
import { withPlainDigits } from "./text.js";
import { DAY, HOUR, MINUTE, SECOND, millisecondsBetween } from "./time.js";

export const CODE_DIGITS = 6;
export const CODE_LIFETIME = 5 * MINUTE;
export const CODE_WRONG_TRIES = 5;
export const CODE_RESEND_GAP = 30 * SECOND;
const CODES_PER_NUMBER_HOURLY = 5;
// Indian carriers put many phones behind one address.
const CODES_PER_ADDRESS_HOURLY = 300;
export const TOKEN_LIFETIME = 30 * DAY;

const codeMessage = `Enter the ${CODE_DIGITS}-digit code.`;

export const codeRequestSchema = z.object({ phone: mobile });
export const codeCheckSchema = z.object({
  phone: mobile,
  code: z
    .string({ error: codeMessage })
    .transform((typed) => withPlainDigits(typed).replace(/[\s-]/g, ""))
    .pipe(z.string().regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), codeMessage)),
});

/** Milliseconds until fewer than `limit` of these instants (oldest first) lie within `window`. */
const waitForRoom = (sentAt, { limit, window }, now) => {
  const ages = sentAt
    .map((instant) => millisecondsBetween(instant, now))
    .filter((age) => age >= 0 && age < window);
  return ages.length < limit ? 0 : window - ages[ages.length - limit];
};

export const waitForNumber = (sentAt, now) =>
  Math.max(
    waitForRoom(sentAt, { limit: 1, window: CODE_RESEND_GAP }, now),
    waitForRoom(sentAt, { limit: CODES_PER_NUMBER_HOURLY, window: HOUR }, now),
  );

export const waitForAddress = (sentAt, now) =>
  waitForRoom(sentAt, { limit: CODES_PER_ADDRESS_HOURLY, window: HOUR }, now);
