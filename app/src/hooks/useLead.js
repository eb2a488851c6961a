import { cachedRow, useResource } from "./useResource";

/**
 * A lead's detail. Until that has loaded, offline too, it is the list's row, with no `timeline`.
 * The row stays out of the cache, where other screens expect the whole detail.
 */
export const useLead = (leadId) => {
  const query = useResource(`/leads/${encodeURIComponent(leadId)}`);
  return { ...query, data: query.data ?? cachedRow("/leads", leadId) };
};
