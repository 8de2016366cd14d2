import type {AppNotification} from '@samewhere/contract';
import type {ScreenTarget} from '../../navigation/types';

interface ScreenRoute {
  name: string;
  params?: object;
}

function getConversationTarget({actor}: AppNotification): ScreenTarget {
  return actor
    ? {name: 'Conversation', params: {userId: actor.userId}}
    : {name: 'Requests'};
}

function getConnectionTarget(notification: AppNotification): ScreenTarget {
  switch (notification.variant) {
    case 'match':
      return {name: 'Match', params: {connectionId: notification.refId}};
    case 'accepted':
      return getConversationTarget(notification);
    default:
      return {name: 'Requests'};
  }
}

function getTribeTarget({variant, refId}: AppNotification): ScreenTarget {
  const params = {tribeId: refId};
  switch (variant) {
    case 'banned':
    case 'ban_lifted':
    case 'promoted':
    case 'demoted':
    case 'ownership_received':
      return {name: 'TribeDetail', params};
    default:
      return {name: 'TribeChat', params};
  }
}

/** The screen that shows a notification's subject. */
export function getNotificationTarget(
  notification: AppNotification,
): ScreenTarget {
  const {type, refId} = notification;
  switch (type) {
    case 'message':
      return getConversationTarget(notification);
    case 'connection':
      return getConnectionTarget(notification);
    case 'event_approved':
    case 'event_rejected':
    case 'event_changed':
    case 'event_cancelled':
      return {name: 'EventDetail', params: {eventId: refId}};
    case 'group_ready':
      return {name: 'SmallGroup', params: {eventId: refId}};
    case 'tribe_message':
    case 'tribe_moderation':
      return getTribeTarget(notification);
    case 'profile_cleared':
      return {name: 'EditProfile'};
  }
}

export function isSameScreen(
  route: ScreenRoute | undefined,
  target: ScreenRoute,
) {
  const routeParams = new Map(Object.entries(route?.params ?? {}));
  return (
    route?.name === target.name &&
    Object.entries(target.params ?? {}).every(
      ([key, value]) => routeParams.get(key) === value,
    )
  );
}

/** The screens, besides its target, that update live with what a notification says. */
function listLiveScreens(notification: AppNotification): ScreenRoute[] {
  const {type, variant, refId} = notification;
  if (type === 'message' || (type === 'connection' && variant !== 'match')) {
    return [{name: 'Messages'}, getConversationTarget(notification)];
  }
  return variant === 'banned'
    ? [{name: 'TribeChat', params: {tribeId: refId}}]
    : [];
}

export function isAlreadyOnScreen(
  notification: AppNotification,
  route: ScreenRoute | undefined,
) {
  return [
    {name: 'Notifications'},
    getNotificationTarget(notification),
    ...listLiveScreens(notification),
  ].some(screen => isSameScreen(route, screen));
}
