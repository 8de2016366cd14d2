import type {EventDetails} from '@samewhere/contract';
import {useAppNavigation} from '../../../navigation/types';
import {useAccountQuery, useAccountSession} from '../../../services';
import {Banner} from '../../../ui';
import {RejectionBanner} from '../components/RejectionBanner';
import {canListAttendees, getEventState} from '../eventState';

function PendingNotice() {
  const navigation = useAppNavigation();
  return useAccountQuery().data?.role === 'admin' ? (
    <Banner
      icon="shield-check-outline"
      title="Not listed until approved."
      action={{
        label: 'Review',
        onPress: () =>
          navigation.navigate('AdminReview', undefined, {pop: true}),
      }}
    />
  ) : (
    <Banner
      icon="shield-check-outline"
      title="Only you can see this for now."
      message="We'll tell you as soon as it's reviewed."
    />
  );
}

function StateNotice({event}: {event: EventDetails}) {
  const {userId} = useAccountSession();
  switch (getEventState(event)) {
    case 'pending':
      return new Date(event.endAt) > new Date() ? (
        <PendingNotice />
      ) : (
        <Banner
          tone="warning"
          title="The date passed before we could review this."
          message="Pick a new one to send it again."
        />
      );
    case 'cancelled':
      return (
        <Banner tone="danger" icon="cancel" title="This event was cancelled." />
      );
    case 'ended':
      return (
        <Banner
          tone="neutral"
          icon="history"
          title="This event has ended."
          message={
            canListAttendees(event) &&
            'You can reach the people who went for a week afterwards.'
          }
        />
      );
    case 'open':
      return event.hostId === userId && !event.viewerAttendance ? (
        <Banner
          tone="success"
          title="Your event is live."
          message="Join it to see who's going."
        />
      ) : null;
    default:
      return null;
  }
}

/** Explains any state that changes what the viewer can do. */
export function EventNotices({event}: {event: EventDetails}) {
  return (
    <>
      <RejectionBanner event={event} />
      {event.edit?.status === 'pending' ? (
        <Banner
          icon="clock-outline"
          title="Changes are waiting for review."
          message="People see this version until they're approved."
        />
      ) : (
        <StateNotice event={event} />
      )}
      {event.viewerTribeStatus === 'banned' && (
        <Banner
          tone="neutral"
          icon="account-cancel-outline"
          message="A moderator removed you from the tribe."
        />
      )}
      {event.viewerTribeStatus === 'closed' && (
        <Banner
          tone="neutral"
          icon="lock-outline"
          message="This event's tribe is closed."
        />
      )}
    </>
  );
}
