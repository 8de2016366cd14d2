import type {EventDetails} from '@samewhere/contract';
import {useState} from 'react';
import {formatLocalDate, formatLocalTime} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {usePlatform} from '../../../platform';
import {
  getErrorCodeMessage,
  getErrorMessage,
  isRetryableError,
} from '../../../services';
import {useToast} from '../../../ui';
import {useJoinTribeMutation} from '../../tribes/queries';
import {getEventState} from '../eventState';

type SheetName = 'intent' | 'menu' | 'leave' | 'cancel' | 'report';

export type EventActions = ReturnType<typeof useEventActions>;

/** What the controls of the event screen do, and which of its sheets is open. */
export function useEventActions(
  event: EventDetails,
  refetchEvent: () => Promise<{data?: EventDetails}>,
) {
  const navigation = useAppNavigation();
  const {share, links} = usePlatform();
  const {showToast} = useToast();
  const joinTribeMutation = useJoinTribeMutation();
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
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
      setOpenSheetName('intent');
    }
  }

  function openTribe(tribeId: string) {
    const openChat = () => navigation.navigate('TribeChat', {tribeId});
    if (event.viewerTribeStatus === 'member') {
      openChat();
    } else if (event.viewerAttendance) {
      joinTribeMutation.mutate(
        {tribeId},
        {
          onSuccess: openChat,
          onError: error =>
            showToast(getErrorMessage(error), {
              tone: 'danger',
              action: isRetryableError(error)
                ? {label: 'Retry', onPress: () => openTribe(tribeId)}
                : undefined,
            }),
        },
      );
    } else {
      void requestJoin();
    }
  }

  return {
    openSheet: setOpenSheetName,
    getSheetProps: (name: SheetName) => ({
      visible: openSheetName === name,
      onClose: () => setOpenSheetName(null),
    }),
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
      void share
        .shareLink({
          url,
          title,
          message: `${title}, ${formatLocalDate(startLocal, 'EEE d MMM')} at ${formatLocalTime(startLocal)}`,
        })
        .catch(() => showToast("Couldn't share this event.", {tone: 'danger'})),
    // Phones offer their calendar for an opened .ics link, but not for a shared .ics file.
    addToCalendar: (url: string) =>
      void links
        .openUrl(url)
        .catch(() =>
          showToast("Couldn't open your calendar.", {tone: 'danger'}),
        ),
  };
}

export interface EventViewProps {
  event: EventDetails;
  actions: EventActions;
}
