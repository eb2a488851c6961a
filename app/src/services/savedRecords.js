// What the phone knows of a kind of record, from whichever replies brought it.
//
// A `resource` is `{path, isWhole}`: its list's path, and whether a copy has all of a row's fields.
// With `matches(row, filters)` and `order(filters)`, its list can also be made on the phone.
import { recordsIn, repliesIn } from "../utils/records";
import { queryClient } from "./queryCache";

/** The records of each cached reply, with when it was read, oldest first. */
const cachedReplies = () =>
  queryClient
    .getQueryCache()
    .getAll()
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ state: { data, dataUpdatedAt: readAt } }) =>
      repliesIn(data).map((reply) => ({ records: recordsIn(reply), readAt })),
    );

export const recordPath = ({ path }, id) => `${path}/${encodeURIComponent(id)}`;

/** All that is known of one record, if that is at least a row. */
export const savedRecord = (resource, id) => {
  const copies = cachedReplies().map(({ records }) => records.get(id));
  const record = Object.assign({}, ...copies);
  return resource.isWhole(record) ? record : undefined;
};

/** Stores a save's reply as what `path` gives, until that is read. No list may have it yet. */
export const keepReply = (path, reply) =>
  queryClient.setQueryData([path, {}], (known) => ({
    ...recordsIn(reply).get(reply.id),
    ...known,
  }));

// Searches are left out: they tell little, and each would be run again over every row.
const savedLists = ({ path }) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [path] })
    .filter(({ queryKey: [, filters], state }) => state.data && !filters.search)
    .map(({ queryKey: [, filters], state: { data, dataUpdatedAt } }) => {
      const { items, nextCursor } = data.pages?.at(-1) ?? data;
      return { filters, readAt: dataUpdatedAt, lastRow: nextCursor && items.at(-1) };
    });

/** Whether a row sorts within the pages that were read. `lastRow` is null once all were. */
export const isWithinPages = (resource, row, { filters, lastRow }) =>
  !lastRow || resource.order(filters)(row, lastRow) <= 0;

/**
 * Each saved row, with whether it `hasChanged` since: a list that was read later would have held
 * it as it was, and did not.
 */
export const savedCopies = (resource) => {
  const latest = new Map();
  for (const { records, readAt } of cachedReplies()) {
    for (const row of records.values()) {
      if (resource.isWhole(row)) latest.set(row.id, { row, readAt });
    }
  }
  const lists = savedLists(resource);
  return [...latest.values()].map(({ row, readAt }) => ({
    row,
    hasChanged: lists.some(
      (list) =>
        list.readAt > readAt &&
        resource.matches(row, list.filters) &&
        isWithinPages(resource, row, list),
    ),
  }));
};

/** The list that these filters ask for, as far as the phone knows it. */
export const savedRows = (resource, filters) =>
  savedCopies(resource)
    .filter(({ row, hasChanged }) => !hasChanged && resource.matches(row, filters))
    .map(({ row }) => row)
    .sort(resource.order(filters));
