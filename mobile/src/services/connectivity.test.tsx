import NetInfo from '@react-native-community/netinfo';
import {focusManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {
  BACKGROUND_DISCONNECT_DELAY_MS,
  watchConnectivity,
} from './connectivity';

jest.useFakeTimers();

/** Returns the calls made to the socket after the start, and the system's listeners. */
function startWatching() {
  const calls = [];
  const subscribeToHeartbeat = jest.fn(() => jest.fn());
  AppState.currentState = 'active';
  const stopWatching = watchConnectivity('https://samewhere.test', {
    connectSocket: () => calls.push('connect'),
    disconnectSocket: () => calls.push('disconnect'),
    subscribeToHeartbeat,
  });
  expect(calls.splice(0)).toEqual(['connect']);
  return {
    calls,
    stopWatching,
    emitAppState: AppState.addEventListener.mock.lastCall[1],
    emitNetworkState: NetInfo.addEventListener.mock.lastCall[0],
    emitHeartbeat: subscribeToHeartbeat.mock.lastCall[0],
  };
}

const advanceClockWithoutTimers = durationMs =>
  jest.setSystemTime(Date.now() + durationMs);

test('keeps the socket after a short time in the background, and closes it after the delay', () => {
  const {calls, emitAppState} = startWatching();

  emitAppState('background');
  jest.advanceTimersByTime(BACKGROUND_DISCONNECT_DELAY_MS - 1);
  emitAppState('active');
  jest.advanceTimersByTime(BACKGROUND_DISCONNECT_DELAY_MS);
  expect(calls).not.toContain('disconnect');

  emitAppState('background');
  jest.advanceTimersByTime(BACKGROUND_DISCONNECT_DELAY_MS);
  expect(calls.at(-1)).toBe('disconnect');
});

test('closes the socket at the first heartbeat after the delay when timers are paused', () => {
  const {calls, emitAppState, emitHeartbeat} = startWatching();

  emitAppState('background');
  emitHeartbeat();
  expect(calls).toEqual([]);

  advanceClockWithoutTimers(BACKGROUND_DISCONNECT_DELAY_MS);
  emitHeartbeat();
  expect(calls).toEqual(['disconnect']);
});

test('replaces the socket when the process was suspended past the delay', () => {
  const {calls, emitAppState} = startWatching();

  emitAppState('background');
  advanceClockWithoutTimers(BACKGROUND_DISCONNECT_DELAY_MS);
  emitAppState('active');

  expect(calls).toEqual(['disconnect', 'connect']);
});

test('replaces the socket when the phone moves from Wi-Fi to cellular', () => {
  const {calls, emitNetworkState} = startWatching();

  emitNetworkState({isConnected: true, type: 'wifi'});
  emitNetworkState({isConnected: true, type: 'cellular'});

  expect(calls).toEqual(['connect', 'disconnect', 'connect']);
});

test('reports the foreground when the previous session ended in the background', () => {
  const {emitAppState, stopWatching} = startWatching();
  emitAppState('background');
  stopWatching();

  startWatching();

  expect(focusManager.isFocused()).toBe(true);
});
