import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {OfflineBanner, PagedList} from '../../../queryViews';
import {spacing} from '../../../theme';
import {CardSkeleton, EmptyState} from '../../../ui';
import type {ReviewQueue} from '../useReviewQueues';

export function EmptyQueue({title}: {title: string}) {
  return (
    <EmptyState
      icon="shield-check-outline"
      tone="success"
      title={title}
      message="Anything new appears here as it comes in."
      style={styles.empty}
    />
  );
}

/** One whole queue, paged. */
export function QueueList({
  queue,
  header,
}: {
  queue: ReviewQueue;
  header?: ReactNode;
}) {
  return (
    <PagedList
      query={queue.query}
      rows={queue.rows}
      keyExtractor={row => row.id}
      renderItem={({item}) => <View style={styles.spaced}>{item.card}</View>}
      ListHeaderComponent={
        <>
          {header}
          <OfflineBanner query={queue.query} style={styles.spaced} />
        </>
      }
      skeleton={<CardSkeleton style={styles.spaced} />}
      emptyState={<EmptyQueue title={queue.emptyTitle} />}
    />
  );
}

const styles = StyleSheet.create({
  spaced: {marginTop: spacing.cardGap},
  empty: {paddingVertical: 56},
});
