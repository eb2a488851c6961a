import { useList } from "../useList";

/** The list that a picker offers: any resource that this folder exports. */
export const useChoices = (resource, filters) =>
  useList(resource, filters, { keepPrevious: !resource.matches });
