import type {Page} from '@samewhere/contract';
import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LIST_DRAW_DISTANCE, spacing} from '../theme';
import {RowSkeleton, Spinner} from '../ui';
import {getDisplayableData, QueryView} from './QueryView';

interface PagedListProps<Row> extends Omit<FlashListProps<Row>, 'data'> {
  query: UseInfiniteQueryResult<InfiniteData<Page<unknown>>>;
  /** The query's items, or rows derived from them. */
  rows: readonly Row[];
  emptyState: ReactElement | null;
  skeleton?: ReactElement;
}

const KEEP_SCROLL_OFFSET = {disabled: true};

/** A list with screen gutters, paging, pull to refresh, and loading, empty and error states. */
export function PagedList<Row>({
  query,
  rows,
  emptyState,
  skeleton = <RowSkeleton />,
  contentContainerStyle,
  ListFooterComponent,
  ...listProps
}: PagedListProps<Row>) {
  const {bottom} = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList() {
    setIsRefreshing(true);
    void query.refetch().then(() => setIsRefreshing(false));
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      // A refresh in flight finishes first; cancelling it would leave the loaded pages stale.
      const pendingRefresh = query.isFetching
        ? query.refetch({cancelRefetch: false})
        : Promise.resolve();
      void pendingRefresh.then(() =>
        query.fetchNextPage({cancelRefetch: false}),
      );
    }
  }

  return (
    <FlashList
      data={getDisplayableData(query) ? rows : []}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      drawDistance={LIST_DRAW_DISTANCE}
      onRefresh={refreshList}
      refreshing={isRefreshing}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={StyleSheet.flatten([
        {
          // Gives an empty state the free height in which to centre itself.
          flexGrow: 1,
          paddingHorizontal: spacing.screenGutter,
          paddingBottom: bottom + spacing.screenGutter,
        },
        contentContainerStyle,
      ])}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <Spinner /> : ListFooterComponent
      }
      {...listProps}
    />
  );
}
