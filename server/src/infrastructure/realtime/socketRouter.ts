import {
  ApiError,
  clientEvents,
  type Acknowledgement,
  type ClientEventName,
  type ClientEventPayload,
  type ClientEventResult,
} from '@samewhere/contract';
import {z} from 'zod';
import type {AppContext} from '../context';
import {convertToApiError, convertZodError} from '../errors';
import {assertNoWait} from '../rateLimits';
import {createTokenBuckets} from '../tokenBuckets';
import type {ServerSocket} from './realtime';

type EventHandler<Payload, Result> = (input: {
  userId: string;
  payload: Payload;
  socket: ServerSocket;
}) => Result | Promise<Result>;
type LifecycleHandler = (socket: ServerSocket) => Promise<unknown>;

/** `result` is `ok` or an error code. */
type EventObserver = (name: string, result: string, durationMs: number) => void;

export type SocketRouter = ReturnType<typeof createSocketRouter>;

const EVENT_RATE_LIMIT = {capacity: 300, refillPerSecond: 50};

/** Validates, rate-limits and acknowledges client events. Handlers authorize against the database. */
export function createSocketRouter({
  realtime: {io},
  logger,
  getCurrentTime,
}: AppContext) {
  const eventHandlers = new Map<
    string,
    (socket: ServerSocket, input: unknown) => object | Promise<object>
  >();
  const connectHandlers: LifecycleHandler[] = [];
  const disconnectHandlers: LifecycleHandler[] = [];
  const eventObservers: EventObserver[] = [];
  const eventBuckets = createTokenBuckets(EVENT_RATE_LIMIT);
  const pendingWork = new Set<Promise<unknown>>();

  function trackWork(work: Promise<unknown>) {
    const trackedWork: Promise<unknown> = work.then(
      () => pendingWork.delete(trackedWork),
      error => {
        pendingWork.delete(trackedWork);
        logger.error({err: error}, 'socket handler failed');
      },
    );
    pendingWork.add(trackedWork);
  }

  async function dispatchEvent(
    socket: ServerSocket,
    name: string,
    input: unknown,
  ): Promise<Acknowledgement> {
    try {
      assertNoWait(
        eventBuckets.takeToken(socket.data.userId, getCurrentTime()),
        `more than ${EVENT_RATE_LIMIT.refillPerSecond} socket events a second`,
      );
      const handleEvent = eventHandlers.get(name);
      if (!handleEvent) {
        throw new ApiError('not_found', 'unknown socket event name');
      }
      return {ok: true, ...(await handleEvent(socket, input))};
    } catch (error) {
      return {ok: false, ...convertToApiError(error, logger).toBody()};
    }
  }

  async function answerEvent(
    socket: ServerSocket,
    name: string,
    args: unknown[],
  ) {
    const startedAtMs = performance.now();
    const acknowledgement = await dispatchEvent(socket, name, args[0]);
    const acknowledge = args.at(-1);
    if (typeof acknowledge === 'function') {
      acknowledge(acknowledgement);
    }
    for (const observeEvent of eventObservers) {
      observeEvent(
        eventHandlers.has(name) ? name : 'unknown',
        acknowledgement.ok ? 'ok' : acknowledgement.code,
        performance.now() - startedAtMs,
      );
    }
  }

  io.on('connection', socket => {
    socket.onAny((name: string, ...args: unknown[]) =>
      trackWork(answerEvent(socket, name, args)),
    );
    socket.on('disconnect', () =>
      trackWork(
        Promise.all(
          disconnectHandlers.map(handleDisconnect => handleDisconnect(socket)),
        ),
      ),
    );
    trackWork(
      Promise.all(
        connectHandlers.map(handleConnect => handleConnect(socket)),
      ).catch(error => {
        // A socket without its subscriptions would look live and receive nothing. The client reconnects.
        socket.conn.close();
        throw error;
      }),
    );
  });

  return {
    handleEvent<Name extends ClientEventName>(
      name: Name,
      handlePayload: EventHandler<
        ClientEventPayload<Name>,
        ClientEventResult<Name> & object
      >,
    ) {
      const payloadSchema = z.compile<z.ZodType>(clientEvents[name].payload);
      eventHandlers.set(name, (socket, input) => {
        const result = payloadSchema.safeParse(input);
        if (!result.success) {
          throw convertZodError(result.error, 'payload');
        }
        return handlePayload({
          userId: socket.data.userId,
          payload: result.data as ClientEventPayload<Name>,
          socket,
        });
      });
    },
    handleConnect: (handler: LifecycleHandler) => connectHandlers.push(handler),
    handleDisconnect: (handler: LifecycleHandler) =>
      disconnectHandlers.push(handler),
    observeEvents: (observer: EventObserver) => eventObservers.push(observer),
    listEventNames: () => [...eventHandlers.keys()],
    waitUntilIdle: () => Promise.all(pendingWork),
  };
}
