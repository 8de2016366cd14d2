import {
  ApiError,
  unwrapAcknowledgement,
  type ClientEventInput,
  type ClientEventName,
  type ClientEventResult,
  type ErrorBody,
  type ServerEventName,
  type ServerEventPayload,
} from '@samewhere/contract';
import {io} from 'socket.io-client';
import {WAIT_TIMEOUT_MS} from './waitTimeout';

export type TestSocket = Awaited<ReturnType<typeof connectTestSocket>>;

/** Opens a real socket that records every event. Rejects with an `ApiError` when the handshake is refused. */
export async function connectTestSocket(serverUrl: string, token: string) {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: {token},
    forceNew: true,
    reconnection: false,
  });
  const receivedEvents: {name: string; payload: unknown}[] = [];
  socket.onAny((name: string, payload: unknown) =>
    receivedEvents.push({name, payload}),
  );

  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', (error: Error & {data?: ErrorBody}) =>
      reject(error.data ? ApiError.fromBody(error.data) : error),
    );
  });

  const listPayloads = <Name extends ServerEventName>(name: Name) =>
    receivedEvents
      .filter(event => event.name === name)
      .map(event => event.payload as ServerEventPayload<Name>);

  return {
    socket,
    receivedEvents,
    listPayloads,
    /** Resolves to the acknowledgement's result; a refusal rejects with an `ApiError`. */
    async sendEvent<Name extends ClientEventName>(
      name: Name,
      payload: ClientEventInput<Name>,
    ) {
      return unwrapAcknowledgement<ClientEventResult<Name>>(
        await socket
          .timeout(WAIT_TIMEOUT_MS)
          .emitWithAck<string>(name, payload),
      );
    },
    /** Resolves to the first matching payload, which may have arrived already. */
    waitForEvent<Name extends ServerEventName>(
      name: Name,
      isMatch: (payload: ServerEventPayload<Name>) => boolean = () => true,
    ) {
      return new Promise<ServerEventPayload<Name>>((resolve, reject) => {
        const timer = setTimeout(
          () =>
            reject(
              new Error(
                `no matching ${name} event within ${WAIT_TIMEOUT_MS} ms`,
              ),
            ),
          WAIT_TIMEOUT_MS,
        );
        function checkEvents() {
          const payload = listPayloads(name).find(isMatch);
          if (payload) {
            clearTimeout(timer);
            resolve(payload);
          }
        }
        socket.onAny(checkEvents);
        checkEvents();
      });
    },
  };
}
