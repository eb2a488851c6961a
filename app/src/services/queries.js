import { api } from "./api";

export const withoutBlanks = (params) =>
  Object.fromEntries(
    Object.entries(params ?? {}).filter(([, value]) => value != null && value !== ""),
  );

export const get = async (path, params, signal) => (await api.get(path, { params, signal })).data;

/** For `queryClient.prefetchQuery`, `fetchQuery` and `setQueryData`. */
export const resourceQuery = (path, params) => ({
  queryKey: [path, withoutBlanks(params)],
  queryFn: ({ queryKey, signal }) => get(path, queryKey[1], signal),
});
