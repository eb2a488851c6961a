import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useContext, useEffect, useMemo } from "react";
import { MINUTE, SECOND } from "#rules/time";
import { FocusContext } from "../contexts/screen";
import { paced } from "../services/pollPace";
import { get, resourceQuery, withoutBlanks } from "../services/queries";
import { FRESH_FOR, queryClient } from "../services/queryCache";
import { recordPath, savedRecord } from "../services/savedRecords";

const POLL_EVERY = 30 * SECOND;
// Refreshing a list refetches each of its pages in turn. So pages after the first are larger, and
// a list that has grown long is not polled, nor read again on every return to it.
const LATER_PAGE_SIZE = 60;
const LONG_LIST_FRESH_FOR = 5 * MINUTE;
const isLong = ({ state }) => state.data?.pages.length > 3;

/**
 * React Query's options, and: `shows`, other kinds of record than its path's whose changes it must
 * follow; `persist: false`, never stored on the phone; `essential`, stored before all others.
 */
const useSharedOptions = (
  path,
  { persist = true, shows, essential, keepPrevious, ...options },
) => ({
  subscribed: useContext(FocusContext),
  meta: { persist, shows, essential },
  ...(keepPrevious && { placeholderData: keepPreviousData }),
  ...options,
  enabled: Boolean(path) && (options.enabled ?? true),
});

/** One GET, kept fresh while its screen is in front. A null path waits. */
export const useResource = (path, params, options = {}) =>
  useQuery({
    ...resourceQuery(path ?? "", params),
    refetchInterval: () => paced(POLL_EVERY),
    ...useSharedOptions(path, options),
  });

/**
 * One record, which waits while there is no id. Until its detail has loaded, offline too, it is
 * the row that some other reply brought.
 */
export const useRecord = (resource, id, options) =>
  useResource(id ? recordPath(resource, id) : null, null, {
    initialData: () => savedRecord(resource, id),
    initialDataUpdatedAt: 0,
    ...options,
  });

const pagedQuery = (path, filters) => ({
  queryKey: [path, filters, "pages"],
  queryFn: ({ pageParam: cursor, signal }) =>
    get(path, { ...filters, ...(cursor && { cursor, limit: LATER_PAGE_SIZE }) }, signal),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

/**
 * Reads a list's first page ahead of its screen, unless the phone has it. As with a stored list,
 * the screen shows that at once and reads it again.
 */
export const usePrefetchedList = (path) =>
  useEffect(() => {
    const list = pagedQuery(path, {});
    const { queryKey } = list;
    if (queryClient.getQueryState(queryKey)) return;
    const unopened = { queryKey, exact: true, type: "inactive", refetchType: "none" };
    queryClient.prefetchInfiniteQuery(list).then(() => queryClient.invalidateQueries(unopened));
  }, [path]);

/** A list of `{items, nextCursor}` pages. Adds `items`, and `firstPage` for its totals. */
export const usePagedResource = (path, params, options = {}) => {
  const filters = withoutBlanks(params);
  const list = pagedQuery(path ?? "", filters);
  const query = useInfiniteQuery({
    ...list,
    refetchInterval: (list) => !isLong(list) && paced(POLL_EVERY),
    staleTime: (list) => (isLong(list) ? LONG_LIST_FRESH_FOR : FRESH_FOR),
    ...useSharedOptions(path, { persist: !filters.search, ...options }),
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { ...query, queryKey: list.queryKey, items, firstPage: pages?.[0] };
};
