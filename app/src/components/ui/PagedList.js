import { Fragment, memo, useContext, useEffect, useMemo, useState } from "react";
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
import { TableHead, TableNote, TableRow, useColumns } from "./Table";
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

const ListTableRow = memo(function ListTableRow({ actionOf, ...row }) {
  return <TableRow {...row} action={actionOf(row.item)} />;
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
 * Given `table`, `{label, columns, actionOf(item)}` as in Table.js, a wide window draws that instead.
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
  table,
  ...props
}) => {
  const { onScroll, underlap, bottomSpace } = useContext(ScrollContext);
  const refresh = useRefresh(query.refetch);
  const loadMore = useLoadMore(query);
  const columns = useColumns(table?.columns);
  const headings = columns ? undefined : headingOf;
  const rows = useMemo(() => withHeadings(items, headings), [items, headings]);
  // Less than the frame's, where a scroll bar takes room.
  const [rowsWidth, setRowsWidth] = useState();
  const Note = columns ? TableNote : Fragment;
  const state = { query, cards: cards && !columns };
  const top = header ? <View className="gap-3 pb-3">{header}</View> : null;

  const isWhole = query.data !== undefined && !query.hasNextPage;

  const list = (
    <RowList
      data={rows}
      renderItem={({ item: row }) =>
        columns ? (
          <ListTableRow {...row} columns={columns} actionOf={table.actionOf} />
        ) : (
          <ListRow {...row} renderItem={renderItem} cards={cards} />
        )
      }
      keyExtractor={({ heading, item }) => `${heading ? "heading-" : ""}${keyOf(item)}`}
      getItemType={({ heading }) => (heading ? "heading" : "item")}
      ListHeaderComponent={columns ? null : top}
      ListEmptyComponent={
        <Note>
          <Nothing {...state} empty={empty} />
        </Note>
      }
      ListFooterComponent={
        isWhole ? null : (
          <Note>
            <NextPage {...state} hasRows={items.length > 0} />
          </Note>
        )
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      onScroll={onScroll}
      onContentSizeChange={columns ? setRowsWidth : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingTop: columns ? 0 : 10,
        paddingBottom: underlap + bottomSpace,
      }}
      {...refresh}
      {...props}
    />
  );

  return (
    <View className="flex-1" style={{ marginBottom: -underlap }}>
      {columns ? (
        <>
          <View className="px-5 pt-2.5">{top}</View>
          <View
            role="table"
            aria-label={table.label}
            aria-rowcount={isWhole ? items.length + 1 : -1}
            className="flex-1"
          >
            {items.length > 0 && (
              <View className="max-w-full px-5" style={{ width: rowsWidth }}>
                <TableHead columns={columns} />
              </View>
            )}
            {list}
          </View>
        </>
      ) : (
        list
      )}
    </View>
  );
};
