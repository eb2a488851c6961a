import { usePrefetchedRequests } from "../../hooks/api/desk";

export const RequestsPrefetcher = () => {
  usePrefetchedRequests();
  return null;
};
