import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import type {AppNotification} from '@samewhere/contract';
import {useContext} from 'react';
import {getNotificationTarget, isSameScreen} from './notificationTarget';
import {useMarkNotificationsReadMutation} from './queries';

/** Returns a function that shows a notification's subject and marks it as read. Offline, it stays unread. */
export function useOpenNotification() {
  const navigation = useContext(NavigationContainerRefContext);
  const markRead = useMarkNotificationsReadMutation();

  return (notification: AppNotification) => {
    const target = getNotificationTarget(notification);
    if (!isSameScreen(navigation?.getCurrentRoute(), target)) {
      navigation?.dispatch(StackActions.push(target.name, target.params));
    }
    if (!notification.read) {
      markRead.mutate([notification.id]);
    }
  };
}
