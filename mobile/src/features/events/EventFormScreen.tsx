import type {EventDetails} from '@samewhere/contract';
import type {StackScreenProps} from '../../navigation/types';
import {Screen} from '../../ui';
import {EventLoadingScreen} from './components/EventLoadingScreen';
import {useRestoredDraft} from './form/eventDraft';
import {EventForm} from './form/EventForm';
import {useEventQuery} from './queries';

function DraftLoader({event}: {event?: EventDetails}) {
  const {restoredDraft, discardRestoredDraft} = useRestoredDraft(event?.id);
  return restoredDraft === undefined ? (
    <Screen />
  ) : (
    <EventForm
      key={restoredDraft?.clientEventId}
      event={event}
      restoredDraft={restoredDraft}
      onStartOver={discardRestoredDraft}
    />
  );
}

function EventLoader({eventId}: {eventId: string}) {
  const query = useEventQuery(eventId);
  return query.data ? (
    <DraftLoader event={query.data} />
  ) : (
    <EventLoadingScreen query={query} />
  );
}

export function EventFormScreen({route}: StackScreenProps<'EventForm'>) {
  const eventId = route.params?.eventId;
  return eventId ? <EventLoader eventId={eventId} /> : <DraftLoader />;
}
