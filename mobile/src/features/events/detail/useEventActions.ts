import type {EventDetails} from '@samewhere/contract';
import {formatLocalDate, formatLocalTime} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {useSystemActions} from '../../../platform';
import {useRunWithRetry} from '../../../queryViews';
import {getErrorCodeMessage} from '../../../services';
import {useSheetGroup, useToast} from '../../../ui';
import {useJoinTribeMutation} from '../../tribes/queries';
import {getEventState} from '../eventState';

type SheetName = 'intent' | 'menu' | 'leave' | 'cancel' | 'report';

type EventActions = ReturnType<typeof useEventActions>;

/** What the controls of the event screen do, and which of its sheets is open. */
export function useEventActions(
  event: EventDetails,
  refetchEvent: () => Promise<{data?: EventDetails}>,
) {
  const navigation = useAppNavigation();
  const {openUrl, shareLink} = useSystemActions();
  const runWithRetry = useRunWithRetry();
  const {showToast} = useToast();
  const joinTribeMutation = useJoinTribeMutation();
  const {openSheet, getSheetProps} = useSheetGroup<SheetName>();
  const {id: eventId, title, startLocal} = event;

  async function requestJoin() {
    // A spot may have opened since the event was loaded.
    const isFull =
      getEventState(event) === 'full' &&
      getEventState((await refetchEvent()).data ?? event) === 'full';
    if (isFull) {
      showToast(
        `${getErrorCodeMessage('event_full')}. A spot opens when someone leaves.`,
        {tone: 'danger'},
      );
    } else {
      openSheet('intent');
    }
  }

  function openTribe(tribeId: string) {
    const openChat = () => navigation.navigate('TribeChat', {tribeId});
    if (event.viewerTribeStatus === 'member') {
      openChat();
    } else if (event.viewerAttendance) {
      runWithRetry(() =>
        joinTribeMutation.mutateAsync({tribeId}, {onSuccess: openChat}),
      );
    } else {
      void requestJoin();
    }
  }

  return {
    openSheet,
    getSheetProps,
    startJoin: () => void requestJoin(),
    openTribe,
    isJoiningTribe: joinTribeMutation.isPending,
    openAttendees: () =>
      event.viewerAttendance
        ? navigation.navigate('Attendees', {eventId})
        : void requestJoin(),
    openForm: () => navigation.navigate('EventForm', {eventId}),
    openEventList: () => navigation.popTo('Tabs', {screen: 'Events'}),
    shareEvent: (url: string) =>
      shareLink({
        url,
        title,
        message: `${title}, ${formatLocalDate(startLocal, 'EEE d MMM')} at ${formatLocalTime(startLocal)}`,
      }),
    // Phones offer their calendar for an opened .ics link, but not for a shared .ics file.
    addToCalendar: (url: string) =>
      openUrl(url, "Couldn't open your calendar."),
  };
}

export interface EventViewProps {
  event: EventDetails;
  actions: EventActions;
}
