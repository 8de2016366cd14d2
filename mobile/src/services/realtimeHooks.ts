import {useIsFocused} from '@react-navigation/native';
import type {
  ServerEventListeners,
  ServerEventName,
  ServerEventPayload,
} from '@samewhere/contract';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {useAccountSession} from './session/SessionProvider';

/** Calls the latest `listener` for each `name` event while the component is mounted. */
export function useServerEvent<Name extends ServerEventName>(
  name: Name,
  listener: (payload: ServerEventPayload<Name>) => void,
) {
  const {realtime} = useAccountSession();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const forwardPayload = (payload: ServerEventPayload<Name>) =>
      handleEvent(payload);
    return realtime.subscribeToEvent(
      name,
      forwardPayload as ServerEventListeners[Name],
    );
  }, [realtime, name]);
}

/** True when the phone has no network or the server does not answer. */
export function useIsOffline() {
  const isUnreachable = useStore(
    useAccountSession().realtime.statusStore,
    status => status === 'unreachable',
  );
  const hasNetwork = useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
  return isUnreachable || !hasNetwork;
}

/** True while the calling screen is the top one and the app is in the foreground. */
export function useIsOnScreen() {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isInForeground;
}
