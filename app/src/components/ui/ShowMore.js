import { Button } from "./Button";

/** Loads the next page of a query from hooks/api, for rows that are not in a PagedList. */
export const ShowMore = ({ query }) =>
  query.hasNextPage ? (
    <Button
      small
      variant="ghost"
      title="Show more"
      loading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  ) : null;
