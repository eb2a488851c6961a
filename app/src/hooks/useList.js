import { notifyManager, replaceEqualDeep } from "@tanstack/react-query";
import { useContext, useState, useSyncExternalStore } from "react";
import { FocusContext } from "../contexts/screen";
import { withoutBlanks } from "../services/queries";
import { queryClient } from "../services/queryCache";
import { isWithinPages, savedRows } from "../services/savedRecords";
import { useOnline } from "./useOnline";
import { usePagedResource } from "./useResource";

const cache = queryClient.getQueryCache();

let cacheChanges = 0;
cache.subscribe(({ type }) => {
  if (["added", "updated", "removed"].includes(type)) cacheChanges += 1;
});
const watchCache = (listener) => cache.subscribe(notifyManager.batchCalls(listener));

/** Whether a query lacks the server's word since the last change that this phone knows of. */
export const useIsBehind = (queryKey) => {
  const online = useOnline();
  const isBehind = useSyncExternalStore(watchCache, () => {
    const state = queryClient.getQueryState(queryKey);
    return state?.data === undefined || state.isInvalidated;
  });
  return isBehind || !online;
};

/** A resource's list as made on the phone, or null unless it is `wanted`. */
export const useSavedRows = (resource, filters, wanted) => {
  const focused = useContext(FocusContext);
  const changes = useSyncExternalStore(watchCache, () => wanted && focused && cacheChanges);
  const asked = JSON.stringify([wanted, changes, filters]);
  const [made, setMade] = useState({ asked: null, rows: null });
  if (made.asked === asked) return made.rows;
  const rows = wanted ? replaceEqualDeep(made.rows, savedRows(resource, filters)) : null;
  setMade({ asked, rows });
  return rows;
};

/**
 * A resource's paged list. If the resource says what its list `matches`, then while the server's
 * answer is missing or out of date, its items are the saved rows that match, and it `isFromPhone`.
 */
export const useList = (resource, params, options) => {
  const filters = withoutBlanks(params);
  const query = usePagedResource(resource.path, filters, options);
  const online = useOnline();
  const isBehind = useIsBehind(query.queryKey);
  const saved = useSavedRows(resource, filters, isBehind && Boolean(resource.matches));
  // Rows beyond its pages would vanish again when the server answers.
  const lastRow = online && query.hasNextPage && query.items.at(-1);
  if (!saved) return query;
  const items = lastRow
    ? saved.filter((row) => isWithinPages(resource, row, { filters, lastRow }))
    : saved;
  return { ...query, items, isFromPhone: true };
};
