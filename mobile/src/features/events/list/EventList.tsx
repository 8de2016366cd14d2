import type {EventListItem, Page} from '@samewhere/contract';
import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import {startOfMinute} from 'date-fns/startOfMinute';
import {useCallback, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatEventDayDivider} from '../../../formatting';
import {PagedList} from '../../../queryViews';
import {useCurrentTime, usePageItems} from '../../../services';
import {spacing} from '../../../theme';
import {CardSkeleton, LabeledDivider} from '../../../ui';
import {EventCard} from '../components/EventCard';

interface EventListProps {
  query: UseInfiniteQueryResult<InfiniteData<Page<EventListItem>>>;
  emptyState: ReactElement;
  renderCard?: (event: EventListItem) => ReactElement;
}

function renderDefaultCard(event: EventListItem) {
  return <EventCard event={event} variant="card" />;
}

/** Event cards under day dividers. */
export function EventList({
  query,
  emptyState,
  renderCard = renderDefaultCard,
}: EventListProps) {
  const events = usePageItems(query.data);
  const now = startOfMinute(useCurrentTime(60_000)).getTime();

  // A new function would render every mounted card again.
  const renderRow = useCallback(
    ({item: event, index}: {item: EventListItem; index: number}) => {
      const previousEvent = events[index - 1];
      const dayLabel = formatEventDayDivider(event, now);
      const isFirstOfDay =
        !previousEvent ||
        formatEventDayDivider(previousEvent, now) !== dayLabel;
      return (
        <View style={styles.row}>
          {isFirstOfDay && (
            <LabeledDivider label={dayLabel} style={styles.divider} />
          )}
          {renderCard(event)}
        </View>
      );
    },
    [events, now, renderCard],
  );

  return (
    <PagedList
      query={query}
      rows={events}
      keyExtractor={event => event.id}
      renderItem={renderRow}
      skeleton={<CardSkeleton />}
      emptyState={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 6},
  row: {paddingBottom: spacing.cardGap},
  divider: {paddingTop: 2, paddingBottom: spacing.cardGap},
});
