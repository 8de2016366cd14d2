import type {Attendee, Intent} from '@samewhere/contract';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {PagedList} from '../../../queryViews';
import {usePageItems} from '../../../services';
import {GroupedItem, SectionHeader} from '../../../ui';
import type {useAttendeesQuery} from '../queries';
import {AttendeeRow} from './AttendeeRow';

interface AttendeeListProps {
  query: ReturnType<typeof useAttendeesQuery>;
  viewerIntent: Intent | undefined;
  emptyState: ReactElement;
  /** Narrows the list to the viewer's intent. */
  onSelectViewerIntent?: () => void;
}

/** Attendees in two cards: those who share the viewer's intent, then everyone else. */
export function AttendeeList({
  query,
  viewerIntent,
  emptyState,
  onSelectViewerIntent,
}: AttendeeListProps) {
  const attendees = usePageItems(query.data);
  const sharesIntent = (index: number) =>
    attendees[index] && attendees[index].intent === viewerIntent;

  function renderHeader(index: number) {
    return sharesIntent(index) ? (
      <SectionHeader
        title="Here for the same reason"
        action={
          onSelectViewerIntent && {
            label: 'See all',
            onPress: onSelectViewerIntent,
          }
        }
      />
    ) : (
      <SectionHeader
        title="Also going"
        style={index > 0 && styles.secondHeader}
      />
    );
  }

  function renderRow({item, index}: {item: Attendee; index: number}) {
    const isFirst = sharesIntent(index) !== sharesIntent(index - 1);
    return (
      <>
        {isFirst && renderHeader(index)}
        <GroupedItem
          isFirst={isFirst}
          isLast={sharesIntent(index) !== sharesIntent(index + 1)}>
          <AttendeeRow attendee={item} />
        </GroupedItem>
      </>
    );
  }

  return (
    <PagedList
      testID="attendee-list"
      query={query}
      rows={attendees}
      // A person who changes intent between two pages can be listed under both.
      keyExtractor={({userId, intent}) => `${userId}:${intent}`}
      renderItem={renderRow}
      emptyState={emptyState}
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({secondHeader: {marginTop: 8}});
