import type {EventDetails} from '@samewhere/contract';
import {useState} from 'react';
import {useStoredDraft} from '../../forms';
import type {StackScreenProps} from '../../navigation/types';
import {useLastDefinedValue} from '../../queryViews';
import {Screen} from '../../ui';
import {EventLoadingScreen} from './components/EventLoadingScreen';
import {eventDraftSchema, getEventDraftKey} from './form/eventDraft';
import {EventForm} from './form/EventForm';
import {useEventQuery} from './queries';

function DraftLoader({event}: {event?: EventDetails}) {
  const storedDraft = useStoredDraft(
    getEventDraftKey(event?.id),
    eventDraftSchema,
  );
  const [isDiscarded, setIsDiscarded] = useState(false);
  const restoredDraft = isDiscarded ? null : storedDraft;
  return restoredDraft === undefined ? (
    <Screen />
  ) : (
    <EventForm
      key={restoredDraft?.clientEventId}
      event={event}
      restoredDraft={restoredDraft}
      onStartOver={() => setIsDiscarded(true)}
    />
  );
}

function EventLoader({eventId}: {eventId: string}) {
  const query = useEventQuery(eventId);
  const event = useLastDefinedValue(query.data);
  return event ? (
    <DraftLoader event={event} />
  ) : (
    <EventLoadingScreen query={query} />
  );
}

export function EventFormScreen({route}: StackScreenProps<'EventForm'>) {
  const eventId = route.params?.eventId;
  return eventId ? <EventLoader eventId={eventId} /> : <DraftLoader />;
}
