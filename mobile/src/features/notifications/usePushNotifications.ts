import {NavigationContainerRefContext} from '@react-navigation/native';
import type {AppNotification} from '@samewhere/contract';
import {useContext, useEffect, useEffectEvent, useState} from 'react';
import {usePlatform} from '../../platform';
import {useAccountSession, useServerEvent} from '../../services';
import {isAlreadyOnScreen} from './notificationTarget';

/** Feeds `notification:new` to the PushService, and returns the notification that the banner should show. */
export function usePushNotifications() {
  const platform = usePlatform();
  const {realtime} = useAccountSession();
  const navigation = useContext(NavigationContainerRefContext);
  const [notification, setNotification] = useState<AppNotification | null>(
    null,
  );
  const dismissNotification = () => setNotification(null);

  const receiveNotification = useEffectEvent((received: AppNotification) => {
    if (!isAlreadyOnScreen(received, navigation?.getCurrentRoute())) {
      setNotification(received);
    }
  });

  useEffect(() => {
    const pushService = platform.createPushService(listener =>
      realtime.subscribeToEvent('notification:new', listener),
    );
    void pushService.register();
    return pushService.onNotification(received =>
      receiveNotification(received),
    );
  }, [platform, realtime]);

  useEffect(
    () =>
      navigation?.addListener('state', () => {
        const route = navigation.getCurrentRoute();
        setNotification(current =>
          current && isAlreadyOnScreen(current, route) ? null : current,
        );
      }),
    [navigation],
  );

  // The banner may name the person who has just become hidden.
  useServerEvent('visibility:change', () =>
    setNotification(current => (current?.actor ? null : current)),
  );

  return {notification, dismissNotification};
}
