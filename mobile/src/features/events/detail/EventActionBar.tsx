import {useAccountSession} from '../../../services';
import {BottomBar, Button, ButtonRow, type ButtonProps} from '../../../ui';
import {canEditEvent, canListAttendees, isEventLive} from '../eventState';
import type {EventViewProps} from './useEventActions';

function getTribeButton({event, actions}: EventViewProps): ButtonProps | null {
  const {tribeId, viewerTribeStatus, viewerAttendance} = event;
  const canJoinTribe =
    viewerTribeStatus === 'not_member' &&
    (isEventLive(event) || viewerAttendance !== null);
  if (!tribeId || !(viewerTribeStatus === 'member' || canJoinTribe)) {
    return null;
  }
  return {
    label: canJoinTribe && viewerAttendance ? 'Rejoin tribe' : 'Open tribe',
    busy: actions.isJoiningTribe,
    onPress: () => actions.openTribe(tribeId),
  };
}

function getMainButton(
  {event, actions}: EventViewProps,
  userId: string,
): ButtonProps {
  if (canListAttendees(event)) {
    return {
      label: isEventLive(event) ? "See who's going" : 'See who went',
      onPress: actions.openAttendees,
    };
  }
  if (isEventLive(event)) {
    return {label: 'Join event', onPress: actions.startJoin};
  }
  if (canEditEvent(event, userId)) {
    return {
      label: event.status === 'rejected' ? 'Edit and resubmit' : 'Edit event',
      onPress: actions.openForm,
    };
  }
  return {label: 'Browse events', onPress: actions.openEventList};
}

export function EventActionBar(props: EventViewProps) {
  const {userId} = useAccountSession();
  const tribeButton = getTribeButton(props);
  return (
    <BottomBar>
      <ButtonRow>
        {tribeButton && (
          <Button
            variant="secondary"
            icon="account-group-outline"
            {...tribeButton}
          />
        )}
        <Button {...getMainButton(props, userId)} />
      </ButtonRow>
    </BottomBar>
  );
}
