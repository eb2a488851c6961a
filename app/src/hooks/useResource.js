import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useContext, useMemo } from "react";
import { MINUTE, SECOND } from "#rules/time";
import { FocusContext } from "../contexts/screen";
import { get, resourceQuery, withoutBlanks } from "../services/queries";
import { FRESH_FOR, queryClient } from "../services/queryCache";

const POLL_EVERY = 30 * SECOND;
// Refreshing a list refetches each of its pages in turn. So pages after the first are larger, and
// a list that has grown long is not polled, nor read again on every return to it.
const LATER_PAGE_SIZE = 60;
const LONG_LIST_FRESH_FOR = 5 * MINUTE;
const isLong = ({ state }) => state.data?.pages.length > 3;

const useSharedOptions = (path, { persist = true, keepPrevious = false, ...options }) => ({
  subscribed: useContext(FocusContext),
  meta: { persist },
  ...(keepPrevious && { placeholderData: keepPreviousData }),
  ...options,
  enabled: Boolean(path) && (options.enabled ?? true),
});

/** One GET, kept fresh while its screen is in front. A null path waits. */
export const useResource = (path, params, options = {}) =>
  useQuery({
    ...resourceQuery(path, params),
    refetchInterval: POLL_EVERY,
    ...useSharedOptions(path, options),
  });

/** A list of `{items, nextCursor}` pages. Adds `items`, and `firstPage` for its totals. */
export const usePagedResource = (path, params, options = {}) => {
  const filters = withoutBlanks(params);
  const query = useInfiniteQuery({
    queryKey: [path, filters, "pages"],
    queryFn: ({ pageParam: cursor, signal }) =>
      get(path, { ...filters, ...(cursor && { cursor, limit: LATER_PAGE_SIZE }) }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: (list) => !isLong(list) && POLL_EVERY,
    staleTime: (list) => (isLong(list) ? LONG_LIST_FRESH_FOR : FRESH_FOR),
    ...useSharedOptions(path, { persist: !filters.search, ...options }),
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { ...query, items, firstPage: pages?.[0] };
};

/** A record as the newest cached list at `listPath` has it, to show while its detail loads. */
export const cachedRow = (listPath, id) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [listPath] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state: { data } }) => data?.pages ?? data ?? [])
    .flatMap((page) => page.items ?? [])
    .find((row) => row.id === id);
