import type {EventDetails} from '@samewhere/contract';
import type {StackScreenProps} from '../../navigation/types';
import {
  getDisplayableData,
  OfflineBanner,
  useLastDefinedValue,
} from '../../queryViews';
import {IconButton, Stack, Text} from '../../ui';
import {LinkedText} from '../chat/message/LinkedText';
import {SmallGroupStatus} from '../groups/components/SmallGroupStatus';
import {EventTribes} from '../tribes/components/EventTribes';
import {EventLoadingScreen} from './components/EventLoadingScreen';
import {AttendanceCard} from './detail/AttendanceCard';
import {CoverLayout} from './detail/CoverLayout';
import {EventActionBar} from './detail/EventActionBar';
import {EventNotices} from './detail/EventNotices';
import {EventOverview} from './detail/EventOverview';
import {EventSheets, useEventMenuActions} from './detail/EventSheets';
import {IntentMixCard} from './detail/IntentMixCard';
import {useEventActions} from './detail/useEventActions';
import {isEventLive} from './eventState';
import {useEventQuery, type EventQuery} from './queries';
import {useRefetchOnFocus} from './useRefetchOnFocus';

function EventDetail({event, query}: {event: EventDetails; query: EventQuery}) {
  const actions = useEventActions(event, query.refetch);
  const menuActions = useEventMenuActions({event, actions});
  const {shareUrl} = event;
  const isApproved = event.status === 'approved';
  return (
    <CoverLayout
      event={event}
      renderTrailing={variant => (
        <>
          {shareUrl && (
            <IconButton
              icon="export-variant"
              label="Share event"
              variant={variant}
              onPress={() => actions.shareEvent(shareUrl)}
            />
          )}
          {menuActions.length > 0 && (
            <IconButton
              icon="dots-horizontal"
              label="More options"
              variant={variant}
              onPress={() => actions.openSheet('menu')}
            />
          )}
        </>
      )}
      footer={
        <>
          <EventActionBar event={event} actions={actions} />
          <EventSheets
            event={event}
            actions={actions}
            menuActions={menuActions}
          />
        </>
      }>
      <OfflineBanner query={query} />
      <EventOverview event={event} />
      <EventNotices event={event} />
      {isApproved && (
        <IntentMixCard event={event} onOpenAttendees={actions.openAttendees} />
      )}
      {isApproved && event.viewerAttendance && (
        <SmallGroupStatus eventId={event.id} />
      )}
      {isEventLive(event) && <AttendanceCard event={event} actions={actions} />}
      {event.description ? (
        <Stack gap={4}>
          <Text role="heading" variant="headline">
            About
          </Text>
          <LinkedText
            selectable
            color="textSecondary"
            text={event.description}
          />
        </Stack>
      ) : null}
      {isApproved && <EventTribes eventId={event.id} />}
    </CoverLayout>
  );
}

/** Through a cache reset the event stays, without its people, so that an open sheet keeps its text. */
function useDisplayedEvent({data, error}: EventQuery) {
  const lastEvent = useLastDefinedValue(data);
  return getDisplayableData({
    data:
      data ?? (lastEvent && {...lastEvent, host: null, attendeePreviews: []}),
    error,
  });
}

export function EventDetailScreen({route}: StackScreenProps<'EventDetail'>) {
  const query = useEventQuery(route.params.eventId);
  useRefetchOnFocus(query);
  const event = useDisplayedEvent(query);
  return event ? (
    <EventDetail key={event.id} event={event} query={query} />
  ) : (
    <EventLoadingScreen query={query} />
  );
}
