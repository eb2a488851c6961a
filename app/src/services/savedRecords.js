// What the phone knows of a kind of record, from whichever replies brought it.
//
// A `resource` is `{path, isWhole}`: its list's path, and whether a copy has all of a row's fields.
// With `matches(row, filters)` and `order(filters)`, its list can also be made on the phone.
import { recordsIn } from "../utils/records";
import { queryClient } from "./queryCache";

const cachedQueries = () =>
  queryClient
    .getQueryCache()
    .getAll()
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);

export const recordPath = ({ path }, id) => `${path}/${encodeURIComponent(id)}`;

/** All that is known of one record, if that is at least a row. */
export const savedRecord = (resource, id) => {
  const copies = cachedQueries().map(({ state }) => recordsIn(state.data).get(id));
  const record = Object.assign({}, ...copies);
  return resource.isWhole(record) ? record : undefined;
};

/** Stores a save's reply as what `path` gives, until that is read. No list may have it yet. */
export const keepReply = (path, reply) =>
  queryClient.setQueryData([path, {}], (known) => ({
    ...recordsIn(reply).get(reply.id),
    ...known,
  }));

const savedLists = ({ path }) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [path] })
    .filter(({ state }) => state.data)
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
  for (const { state } of cachedQueries()) {
    for (const row of recordsIn(state.data).values()) {
      if (resource.isWhole(row)) latest.set(row.id, { row, readAt: state.dataUpdatedAt });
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
