import type {SharedEvent} from '@samewhere/contract';
import {formatEventDay} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {INTENT_DESCRIPTORS} from '../../../theme';
import {
  EventThumbnail,
  GroupedCard,
  IconLabel,
  ListRow,
  SectionHeader,
} from '../../../ui';

interface SharedEventListProps {
  title: string;
  events: readonly SharedEvent[];
}

/** Shared events, each with the other person's reason for going. Renders nothing without events. */
export function SharedEventList({title, events}: SharedEventListProps) {
  const navigation = useAppNavigation();
  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <GroupedCard>
        {events.map(event => (
          <ListRow
            key={event.id}
            leading={<EventThumbnail event={event} size={40} />}
            title={event.title}
            subtitle={
              <IconLabel
                icon={INTENT_DESCRIPTORS[event.intent].icon}
                color={event.intent}>
                {INTENT_DESCRIPTORS[event.intent].label}
              </IconLabel>
            }
            value={formatEventDay(event)}
            hasChevron
            onPress={() =>
              navigation.navigate('EventDetail', {eventId: event.id})
            }
          />
        ))}
      </GroupedCard>
    </>
  );
}
