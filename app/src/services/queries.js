import { api } from "./api";
import { shareRead } from "./recordSharing";

export const withoutBlanks = (params) =>
  Object.fromEntries(
    Object.entries(params ?? {}).filter(([, value]) => value != null && value !== ""),
  );

/** A GET, whose records every screen then shows. */
export const get = (path, params, signal) =>
  shareRead(async () => (await api.get(path, { params, signal })).data);

/** For `queryClient.prefetchQuery`, `fetchQuery` and `setQueryData`. */
export const resourceQuery = (path, params) => ({
  queryKey: [path, withoutBlanks(params)],
  queryFn: ({ queryKey, signal }) => get(path, queryKey[1], signal),
});
