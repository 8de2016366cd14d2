import {
  ApiError,
  unwrapAcknowledgement,
  type Acknowledgement,
  type ClientEventInput,
  type ClientEventName,
  type ClientEventResult,
  type ErrorBody,
  type ServerEventListeners,
  type ServerEventName,
} from '@samewhere/contract';
import {io} from 'socket.io-client';
import {createStore} from 'zustand/vanilla';
import type {Unsubscribe} from '../platform/types';
import {NetworkError} from './api/NetworkError';
import {getBackoffDelayMs} from './backoff';
import type {Credentials} from './session/credentials';

/** `unreachable` lasts from a failed connection attempt until the next successful one. */
export type ConnectionStatus =
  'idle' | 'connecting' | 'connected' | 'unreachable';
export type RealtimeClient = ReturnType<typeof createRealtimeClient>;

const TIMEOUT_MS = 10_000;

/** The account's one socket. Between `connectSocket` and `disconnectSocket` it reconnects with backoff and renews its token. */
export function createRealtimeClient(
  serverUrl: string,
  credentials: Credentials,
) {
  const statusStore = createStore<ConnectionStatus>(() => 'idle');
  let handshakeToken = '';
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    // Socket.IO does not reconnect after a refused handshake or an expired token, so one loop here covers every case.
    reconnection: false,
    timeout: TIMEOUT_MS,
    auth: sendAuth =>
      sendAuth({token: (handshakeToken = credentials.getAccessToken())}),
  });

  function scheduleReconnect(status: ConnectionStatus) {
    if (statusStore.getState() !== 'idle' && !socket.connected) {
      statusStore.setState(status);
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(
        openSocket,
        getBackoffDelayMs(failureCount++),
      );
    }
  }

  function openSocket() {
    clearTimeout(reconnectTimer);
    // A refused handshake leaves the transport open.
    socket.disconnect().connect();
  }

  async function handleConnectError({
    data: refusal,
  }: Error & {data?: ErrorBody}) {
    try {
      if (refusal?.code !== 'unauthenticated') {
        throw refusal
          ? ApiError.fromBody(refusal)
          : new NetworkError('socket connection failed');
      }
      await credentials.renewAccessToken(handshakeToken);
      scheduleReconnect('connecting');
    } catch (error) {
      credentials.reportRefusal(error);
      scheduleReconnect('unreachable');
    }
  }

  socket.on('connect', () => {
    failureCount = 0;
    clearTimeout(reconnectTimer);
    statusStore.setState('connected');
  });
  socket.on('connect_error', error => void handleConnectError(error));
  socket.on('disconnect', () => scheduleReconnect('connecting'));
  socket.on('session:end', (reason: ErrorBody) =>
    credentials.reportRefusal(ApiError.fromBody(reason)),
  );

  function waitWhileConnecting() {
    return new Promise<void>(resolve => {
      const unsubscribe = statusStore.subscribe(finishWaiting);
      const timer = setTimeout(finishWaiting, TIMEOUT_MS);
      function finishWaiting() {
        unsubscribe();
        clearTimeout(timer);
        resolve();
      }
    });
  }

  return {
    statusStore,
    /** Also ends a backoff delay early. */
    connectSocket() {
      const status = statusStore.getState();
      if (status === 'idle' || status === 'unreachable') {
        statusStore.setState('connecting');
        openSocket();
      }
    },
    disconnectSocket() {
      statusStore.setState('idle');
      clearTimeout(reconnectTimer);
      socket.disconnect();
    },
    /** Rejects with an `ApiError` when refused, and with a `NetworkError` when offline or unacknowledged. */
    async sendEvent<Name extends ClientEventName>(
      name: Name,
      payload: ClientEventInput<Name>,
    ) {
      if (statusStore.getState() === 'connecting') {
        await waitWhileConnecting();
      }
      if (!socket.connected) {
        throw new NetworkError(`socket is not connected for event ${name}`);
      }
      const acknowledgement: Acknowledgement<ClientEventResult<Name>> =
        await socket
          .timeout(TIMEOUT_MS)
          .emitWithAck<string>(name, payload)
          .catch(() =>
            Promise.reject(
              new NetworkError(`no acknowledgement for event ${name}`),
            ),
          );
      return unwrapAcknowledgement(acknowledgement);
    },
    subscribeToEvent<Name extends ServerEventName>(
      name: Name,
      listener: ServerEventListeners[Name],
    ): Unsubscribe {
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
    /** Calls `listener` at each ping of the server. */
    subscribeToHeartbeat(listener: () => void): Unsubscribe {
      socket.io.on('ping', listener);
      return () => void socket.io.off('ping', listener);
    },

    /** Calls `listener` after every connection, the first included. */
    subscribeToConnect: (listener: () => void): Unsubscribe =>
      statusStore.subscribe(status => status === 'connected' && listener()),
  };
}
