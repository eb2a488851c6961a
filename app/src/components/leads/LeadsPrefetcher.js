import { usePrefetchedLeads } from "../../hooks/api/leads";

export const LeadsPrefetcher = () => {
  usePrefetchedLeads();
  return null;
};
