import { staleFields } from "#rules/changes";
import { conflict, invalid } from "./refusals.js";

/** `current` is the record as its GET gives it to this caller, and `changed` names its fields. */
export const stale = (message, current, changed) =>
  conflict("stale", message, { current, changed });

/** Refuses an act whose sender saw something other than `current`. */
export const refuseStale = (was, current, changes) => {
  // Ignoring a misspelt field would leave the sender unguarded without a word.
  const unknown = Object.keys(was).find((field) => !Object.hasOwn(current, field));
  if (unknown !== undefined) {
    throw invalid({ was: `This record has no field "${unknown.slice(0, 60)}" to compare.` });
  }
  const changed = staleFields(was, current, changes);
  if (changed.length === 0) return;
  throw stale("Someone has just changed this. Check it, then try again.", current, changed);
};
