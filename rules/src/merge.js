import { changedFields, sameValue } from "./changes.js";

const without = (list, unwanted) =>
  list.filter((one) => !unwanted.some((it) => sameValue(it, one)));

/** Lists are sets: what this person added and removed is done to the list as it is now. */
const mergeLists = (seen, mine, current) => [
  ...without(current, without(seen, mine)),
  ...without(without(mine, seen), current),
];

/** In lists of `{date, ...}`, the dates that both people changed, in different ways. */
const contestedDates = (...lists) =>
  [...new Set(lists.flat().map((item) => item?.date))].filter((date) => {
    const [seen, mine, theirs] = lists.map((list) => list.find((item) => item?.date === date));
    return date && !sameValue(seen, mine) && !sameValue(seen, theirs) && !sameValue(mine, theirs);
  });

/** One field's `value` for the record as it is now, and the `conflict` if both people set it. */
const mergeField = (seen, mine, theirs) => {
  if (!Array.isArray(mine)) {
    const isContested = !sameValue(seen, theirs) && !sameValue(mine, theirs);
    return { value: mine, conflict: isContested && { mine, theirs } };
  }
  const lists = [seen ?? [], mine, theirs ?? []];
  const dates = contestedDates(...lists);
  const isContested = (item) => dates.includes(item?.date);
  const agreed = mergeLists(...lists).filter((item) => !isContested(item));
  const [, withMine, withTheirs] = lists.map((list) => [...agreed, ...list.filter(isContested)]);
  return {
    value: withMine,
    conflict: dates.length > 0 && { mine: withMine, theirs: withTheirs, dates },
  };
};

/**
 * Carries `changes`, made to a record as `seen`, over to the `current` one. Gives the `changes`
 * and `was` to send, and the `conflicts`: fields that both people set, to different values. A list
 * conflicts only over `dates`, and each side of that holds all that the two agree on.
 */
export const rebase = ({ seen, changes, current }) => {
  const merged = Object.entries(changedFields(seen, changes)).map(([field, mine]) => ({
    field,
    ...mergeField(seen[field], mine, current[field]),
  }));
  const wanted = Object.fromEntries(merged.map(({ field, value }) => [field, value]));
  const remaining = changedFields(current, wanted);
  return {
    changes: remaining,
    was: Object.fromEntries(Object.keys(remaining).map((field) => [field, current[field] ?? null])),
    conflicts: merged.flatMap(({ field, conflict }) => (conflict ? { field, ...conflict } : [])),
  };
};
