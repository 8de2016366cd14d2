import type {EventListItem} from '@samewhere/contract';
import {useState} from 'react';
import {useAppNavigation} from '../../../navigation/types';
import {Button, ButtonRow} from '../../../ui';
import {CancelEventSheet} from '../components/CancelEventSheet';
import {EventCard} from '../components/EventCard';
import {RejectionBanner} from '../components/RejectionBanner';

export function HostedEventCard({event}: {event: EventListItem}) {
  const navigation = useAppNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const isRejected = event.status === 'rejected';
  return (
    <>
      <EventCard event={event} variant="hosting">
        {event.status !== 'cancelled' && (
          <>
            <RejectionBanner event={event} />
            <ButtonRow>
              <Button
                small
                variant="secondary"
                label="Cancel event"
                onPress={() => setIsCancelling(true)}
              />
              <Button
                small
                variant={isRejected ? 'primary' : 'tonal'}
                label={isRejected ? 'Edit and resubmit' : 'Edit'}
                onPress={() =>
                  navigation.navigate('EventForm', {eventId: event.id})
                }
              />
            </ButtonRow>
          </>
        )}
      </EventCard>
      <CancelEventSheet
        event={event}
        visible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}
