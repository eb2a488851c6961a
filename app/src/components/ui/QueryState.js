import { ErrorState } from "./EmptyState";
import { SkeletonList } from "./Skeleton";

/** Calls `children` with a query's data once there is some. Until then: a skeleton, or the error. */
export const QueryState = ({ query, skeleton = <SkeletonList cards count={3} />, children }) => {
  const { data, error, refetch, isFetching } = query;
  // What was seen before still shows offline, but not once the server has said no.
  if (data !== undefined && ![403, 404].includes(error?.status)) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} retrying={isFetching} /> : skeleton;
};
