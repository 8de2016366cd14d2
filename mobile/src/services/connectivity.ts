import NetInfo from '@react-native-community/netinfo';
import {routes} from '@samewhere/contract';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import type {Unsubscribe} from '../platform/types';
import type {RealtimeClient} from './realtimeClient';

const BACKGROUND_DISCONNECT_DELAY_MS = 15_000;

/** Keeps the socket and react-query in step with the network and with the app's foreground state. */
export function watchConnectivity(
  serverUrl: string,
  realtime: RealtimeClient,
): Unsubscribe {
  let backgroundTimer: ReturnType<typeof setTimeout> | undefined;

  // The default probe goes to a third party.
  NetInfo.configure({
    reachabilityUrl: serverUrl + routes.checkHealth.path,
    reachabilityTest: async response => response.ok,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({isConnected}) => {
    onlineManager.setOnline(isConnected !== false);
    if (isConnected && focusManager.isFocused()) {
      realtime.connect();
    }
  });

  const appStateSubscription = AppState.addEventListener('change', appState => {
    clearTimeout(backgroundTimer);
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') {
      realtime.connect();
    } else {
      backgroundTimer = setTimeout(
        realtime.disconnect,
        BACKGROUND_DISCONNECT_DELAY_MS,
      );
    }
  });
  realtime.connect();

  return () => {
    clearTimeout(backgroundTimer);
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    realtime.disconnect();
  };
}
