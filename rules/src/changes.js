// A save carries what its sender changed, and `was`: what they saw, in the form of the reply.
import * as z from "zod";
import { choice, text } from "./fields.js";
import { DAY } from "./time.js";

/** How long the server can say what became of a save. It outlasts a long weekend offline. */
export const SAVE_REMEMBERED_FOR = 7 * DAY;
export const LONGEST_SAVE_KEY = 255;

const DEEPEST_WAS = 6;

const isNested = (value) => typeof value === "object" && value !== null;
const isBlank = (value) => value === null || value === undefined || value === "";

const canonical = (value) => {
  if (isBlank(value)) return "null";
  if (!isNested(value)) return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(canonical).sort()}]`;
  const entries = Object.entries(value).filter(([, inner]) => !isBlank(inner));
  return `{${entries.map(([key, inner]) => JSON.stringify(key) + canonical(inner)).sort()}}`;
};

/** Deep. Null, undefined and "" are all blank, and the order of a list does not matter. */
export const sameValue = (a, b) => canonical(a) === canonical(b);

/** The entries of `after` that differ from `before`. */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => !sameValue(before[field], value)),
  );

/** The fields of `was` that have since changed, other than to what `changes` asks for anyway. */
export const staleFields = (was, current, changes = {}) =>
  Object.keys(changedFields(current, was)).filter(
    (field) => changes[field] === undefined || !sameValue(changes[field], current[field]),
  );

const isWithin = (depth, value) =>
  !isNested(value) || (depth > 0 && Object.values(value).every((one) => isWithin(depth - 1, one)));

export const wasSchema = z
  .record(z.string(), z.unknown(), "Give `was` as an object of the fields that you saw.")
  .refine((was) => isWithin(DEEPEST_WAS, was), `Nest \`was\` at most ${DEEPEST_WAS} deep.`)
  .describe("Fields as the sender saw them. If one has since changed: 409 `stale`, with `current`")
  .nullish();

export const saveCheckSchema = z.object({
  method: choice(["POST", "PATCH"], "a method"),
  path: text("the path that the save was sent to", 2000),
  key: text("the save's Idempotency-Key", LONGEST_SAVE_KEY),
});
