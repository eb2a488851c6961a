import { changedFields, sameValue } from "./changes.js";

const without = (list, unwanted) =>
  list.filter((one) => !unwanted.some((it) => sameValue(it, one)));

/** Lists are sets: what this person added and removed is done to the list as it is now. */
const mergeLists = (seen, mine, current) => [
  ...without(current, without(seen, mine)),
  ...without(without(mine, seen), current),
];

/**
 * Carries `changes`, made to a record as `seen`, over to the `current` one. Gives the `changes`
 * and `was` to send, and the `conflicts`: fields that both people set, to different values.
 */
export const rebase = ({ seen, changes, current }) => {
  const wanted = Object.entries(changedFields(seen, changes)).map(([field, mine]) => [
    field,
    Array.isArray(mine) ? mergeLists(seen[field] ?? [], mine, current[field] ?? []) : mine,
  ]);
  const remaining = changedFields(current, Object.fromEntries(wanted));
  const fields = Object.keys(remaining);
  return {
    changes: remaining,
    was: Object.fromEntries(fields.map((field) => [field, current[field] ?? null])),
    conflicts: fields
      .filter((field) => !Array.isArray(changes[field]) && !sameValue(seen[field], current[field]))
      .map((field) => ({ field, mine: changes[field], theirs: current[field] })),
  };
};
