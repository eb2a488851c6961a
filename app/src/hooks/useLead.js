import { cachedRow, useResource } from "./useResource";

/** A lead's detail. Until that has loaded, offline too, it is the list's row, with no `timeline`. */
export const useLead = (leadId) =>
  useResource(`/leads/${encodeURIComponent(leadId)}`, undefined, {
    initialData: () => cachedRow("/leads", leadId),
    initialDataUpdatedAt: 0,
  });
