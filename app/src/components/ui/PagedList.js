import { memo, useContext, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { GUTTER } from "../../constants/theme";
import { ScrollContext } from "../../contexts/screen";
import { useRefresh } from "../../hooks/useRefresh";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { EmptyState, ErrorState } from "./EmptyState";
import { KEYBOARD_DISMISS_MODE } from "./keyboard";
import { RowList } from "./RowList";
import { SkeletonList } from "./Skeleton";
import { Text } from "./Text";

const withHeadings = (items, headingOf) =>
  items.flatMap((item, index) => {
    const heading = headingOf?.(item);
    const startsSection = heading && (index === 0 || heading !== headingOf(items[index - 1]));
    return startsSection
      ? [
          { heading, item },
          { item, index },
        ]
      : [{ item, index }];
  });

const ListRow = memo(function ListRow({ heading, item, index, renderItem, cards }) {
  return heading ? (
    <Text variant="label" tone="muted" role="heading" aria-level={2} className="pb-2 pt-3">
      {heading}
    </Text>
  ) : (
    <View className={cards ? "pb-3" : ""}>{renderItem(item, index)}</View>
  );
});

const NOTHING_SAVED = {
  icon: "wifi-off",
  tone: "neutral",
  title: "No connection",
  message: "Nothing that is saved on this device belongs here. Connect to see the rest.",
};

const retry = (query) => ({
  title: "Try again",
  loading: query.isFetching,
  onPress: query.refetch,
});

const Nothing = ({ query, empty, cards }) => {
  if (query.data !== undefined) return <EmptyState {...empty} />;
  if (!query.error) return <SkeletonList cards={cards} />;
  if (query.isFromPhone && query.error.isOffline) {
    return <EmptyState {...NOTHING_SAVED} action={retry(query)} />;
  }
  return <ErrorState error={query.error} onRetry={query.refetch} retrying={query.isFetching} />;
};

/** Rows from the phone alone would pass for the whole list. */
const Rest = ({ query, cards }) =>
  query.error ? (
    <Banner
      tone="neutral"
      className="mt-3"
      title="Only what is saved on this device"
      message={query.error.message}
      action={retry(query)}
    />
  ) : (
    <SkeletonList cards={cards} count={1} />
  );

const NextPage = ({ query, cards, hasRows }) => {
  if (query.data === undefined) return hasRows && <Rest query={query} cards={cards} />;
  if (query.isFetchingNextPage) return <SkeletonList cards={cards} count={1} />;
  if (!query.hasNextPage) return null;
  const title = query.isFetchNextPageError ? "More didn't load. Try again" : "Show more";
  return <Button small variant="ghost" title={title} onPress={query.fetchNextPage} />;
};

/** Asking for the next page would cancel a refresh that is under way, so it waits its turn. */
const useLoadMore = ({ data, hasNextPage, isFetching, isError, fetchNextPage }) => {
  const [wantedAfter, setWantedAfter] = useState(null);
  const lastCursor = data?.pages?.at(-1).nextCursor;
  const due = hasNextPage && wantedAfter === lastCursor && !isFetching && !isError;
  useEffect(() => {
    if (due) fetchNextPage();
  }, [due, lastCursor, fetchNextPage]);
  return () => setWantedAfter(lastCursor);
};

/**
 * A paged query, with all its states. It fills a Screen with `scroll={false}`.
 * While `renderItem` stays the same function, a row is drawn again only when its item changes.
 */
export const PagedList = ({
  query,
  items = query.items,
  renderItem,
  keyOf = (item) => item.id,
  headingOf,
  empty,
  header,
  cards = false,
  ...props
}) => {
  const { onScroll, underlap, bottomSpace } = useContext(ScrollContext);
  const refresh = useRefresh(query.refetch);
  const loadMore = useLoadMore(query);
  const rows = useMemo(() => withHeadings(items, headingOf), [items, headingOf]);

  return (
    <View className="flex-1" style={{ marginBottom: -underlap }}>
      <RowList
        data={rows}
        renderItem={({ item: row }) => <ListRow {...row} renderItem={renderItem} cards={cards} />}
        keyExtractor={({ heading, item }) => `${heading ? "heading-" : ""}${keyOf(item)}`}
        getItemType={({ heading }) => (heading ? "heading" : "item")}
        ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
        ListEmptyComponent={<Nothing query={query} empty={empty} cards={cards} />}
        ListFooterComponent={<NextPage query={query} cards={cards} hasRows={items.length > 0} />}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        onScroll={onScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingTop: 10,
          paddingBottom: underlap + bottomSpace,
        }}
        {...refresh}
        {...props}
      />
    </View>
  );
};
