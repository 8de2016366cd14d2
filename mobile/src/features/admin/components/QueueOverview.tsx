import {useQueryClient} from '@tanstack/react-query';
import {Fragment} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {OfflineBanner, QueryView} from '../../../queryViews';
import {spacing} from '../../../theme';
import {CardSkeleton, SectionHeader, Stack} from '../../../ui';
import {useAdminQueueCountsQuery} from '../queries';
import type {QueueName, ReviewQueue} from '../useReviewQueues';
import {EmptyQueue} from './QueueList';

const PREVIEW_CARD_COUNT = 3;

interface QueueOverviewProps {
  queues: ReviewQueue[];
  onSelectQueue: (name: QueueName) => void;
}

/** The oldest items of every queue that has any. */
export function QueueOverview({queues, onSelectQueue}: QueueOverviewProps) {
  const {bottom} = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const {
    data,
    dataUpdatedAt,
    error,
    refetch: refetchCounts,
  } = useAdminQueueCountsQuery();
  const countsQuery = {
    data,
    dataUpdatedAt,
    error,
    refetch() {
      void queryClient.invalidateQueries({queryKey: ['admin']});
      return refetchCounts({cancelRefetch: false});
    },
  };
  const waitingQueues = queues.filter(queue => queue.totalCount > 0);

  function renderSection({name, title, totalCount, query, rows}: ReviewQueue) {
    // An event's card is tall; a single one keeps the next queue in view.
    const cardCount =
      name === 'events' && waitingQueues.length > 1 ? 1 : PREVIEW_CARD_COUNT;
    const label = `See all ${totalCount}`;
    const seeAllAction = {
      label,
      'aria-label': `${title}: ${label}`,
      onPress: () => onSelectQueue(name),
    };
    return (
      <View key={name}>
        <SectionHeader
          title={title}
          action={totalCount > cardCount ? seeAllAction : undefined}
        />
        <QueryView query={query} skeleton={<CardSkeleton count={1} />}>
          {() => (
            <Stack gap={12}>
              {rows.slice(0, cardCount).map(({id, card}) => (
                <Fragment key={id}>{card}</Fragment>
              ))}
            </Stack>
          )}
        </QueryView>
      </View>
    );
  }

  return (
    <ScrollView
      // Also governs taps in a card's sheet, which is a descendant in the React tree.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom: bottom + spacing.screenGutter},
      ]}>
      <OfflineBanner query={countsQuery} style={styles.spaced} />
      <QueryView
        query={countsQuery}
        skeleton={<CardSkeleton style={styles.spaced} />}>
        {() =>
          waitingQueues.length > 0 ? (
            waitingQueues.map(renderSection)
          ) : (
            <EmptyQueue title="Nothing to review" />
          )
        }
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 4,
    paddingTop: 4,
    paddingHorizontal: spacing.screenGutter,
  },
  spaced: {marginTop: 8},
});
