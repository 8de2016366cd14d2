import type {EventSummary} from '@samewhere/contract';
import {useState} from 'react';
import {formatEventStart} from '../../../formatting';
import {QueryView} from '../../../queryViews';
import {usePageItems} from '../../../services';
import {
  BottomSheet,
  Button,
  EventThumbnail,
  GroupedCard,
  IconTile,
  PickerField,
  RadioRow,
  RowSkeleton,
} from '../../../ui';
import {useOwnEventsQuery} from '../../events/queries';

interface EventChoiceProps {
  selectedEvent: EventSummary | null;
  onSelect(event: EventSummary | null): void;
}

function EventOptions({selectedEvent, onSelect}: EventChoiceProps) {
  const goingQuery = useOwnEventsQuery('going');
  const hostingQuery = useOwnEventsQuery('hosting');
  const approvedEvents = [
    ...usePageItems(goingQuery.data),
    ...usePageItems(hostingQuery.data),
  ].filter(event => event.status === 'approved');
  const candidates = selectedEvent
    ? [...approvedEvents, selectedEvent]
    : approvedEvents;
  const events = [
    ...new Map(candidates.map(event => [event.id, event])).values(),
  ];
  const incompleteQuery = [goingQuery, hostingQuery].find(
    query => query.hasNextPage,
  );
  return (
    <>
      <GroupedCard role="radiogroup" aria-label="Linked event">
        <RadioRow
          leading={<IconTile icon="calendar-remove-outline" size={40} />}
          title="No event"
          selected={selectedEvent === null}
          onPress={() => onSelect(null)}
        />
        {events.map(event => (
          <RadioRow
            key={event.id}
            leading={<EventThumbnail event={event} size={40} />}
            title={event.title}
            subtitle={formatEventStart(event)}
            selected={event.id === selectedEvent?.id}
            onPress={() => onSelect(event)}
          />
        ))}
      </GroupedCard>
      <QueryView
        query={goingQuery.data ? hostingQuery : goingQuery}
        skeleton={<RowSkeleton count={2} />}>
        {() =>
          incompleteQuery && (
            <Button
              variant="text"
              label="Show more events"
              busy={incompleteQuery.isFetching}
              onPress={() => void incompleteQuery.fetchNextPage()}
            />
          )
        }
      </QueryView>
    </>
  );
}

export function LinkedEventField({
  selectedEvent,
  onSelect,
  error,
}: EventChoiceProps & {error?: string}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectEvent(event: EventSummary | null) {
    onSelect(event);
    setIsSheetVisible(false);
  }

  return (
    <>
      <PickerField
        label="Linked event"
        optional
        icon="calendar-blank-outline"
        placeholder="No event"
        value={selectedEvent?.title}
        error={error}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title="Link an event"
        subtitle="Events you're going to or hosting appear here. An open tribe is shown on its event's page."
        onClose={() => setIsSheetVisible(false)}>
        <EventOptions selectedEvent={selectedEvent} onSelect={selectEvent} />
      </BottomSheet>
    </>
  );
}
