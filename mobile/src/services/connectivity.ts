import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {routes} from '@samewhere/contract';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState, type AppStateStatus} from 'react-native';
import type {Unsubscribe} from '../platform/types';
import type {RealtimeClient} from './realtimeClient';

export const BACKGROUND_DISCONNECT_DELAY_MS = 15_000;

function watchNetwork(
  serverUrl: string,
  realtime: RealtimeClient,
): Unsubscribe {
  let previousState: NetInfoState | undefined;

  // The default probe goes to a third party.
  NetInfo.configure({
    reachabilityUrl: serverUrl + routes.checkHealth.path,
    reachabilityTest: async response => response.ok,
  });
  return NetInfo.addEventListener(state => {
    const {isConnected, type} = state;
    onlineManager.setOnline(isConnected !== false);
    // After a move between Wi-Fi and cellular, the old socket looks open until its heartbeat times out.
    if (
      isConnected &&
      previousState?.isConnected &&
      previousState.type !== type
    ) {
      realtime.disconnectSocket();
    }
    if (isConnected && focusManager.isFocused()) {
      realtime.connectSocket();
    }
    previousState = state;
  });
}

/**
 * Android runs no timer in the background and iOS suspends the process, so the deadline is also checked on each
 * heartbeat and on the return to the foreground.
 */
function watchAppState(realtime: RealtimeClient): Unsubscribe {
  let disconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let disconnectAtMs = Infinity;

  function disconnectIfOverdue() {
    if (Date.now() >= disconnectAtMs) {
      realtime.disconnectSocket();
    }
  }

  function applyAppState(appState: AppStateStatus) {
    // iOS reports `inactive` under a system dialog, while the app is still on screen.
    const isInForeground = appState !== 'background';
    clearTimeout(disconnectTimer);
    if (isInForeground) {
      disconnectIfOverdue();
      disconnectAtMs = Infinity;
      realtime.connectSocket();
    } else {
      disconnectAtMs = Date.now() + BACKGROUND_DISCONNECT_DELAY_MS;
      disconnectTimer = setTimeout(
        realtime.disconnectSocket,
        BACKGROUND_DISCONNECT_DELAY_MS,
      );
    }
    focusManager.setFocused(isInForeground);
  }

  const subscription = AppState.addEventListener('change', applyAppState);
  const unsubscribeFromHeartbeat =
    realtime.subscribeToHeartbeat(disconnectIfOverdue);
  // `focusManager` is global, and the previous session may have ended in the background.
  applyAppState(AppState.currentState);

  return () => {
    clearTimeout(disconnectTimer);
    subscription.remove();
    unsubscribeFromHeartbeat();
  };
}

/** Keeps the socket and react-query in step with the network and with the app's foreground state. */
export function watchConnectivity(
  serverUrl: string,
  realtime: RealtimeClient,
): Unsubscribe {
  const subscriptions = [
    watchAppState(realtime),
    watchNetwork(serverUrl, realtime),
  ];

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    realtime.disconnectSocket();
  };
}
