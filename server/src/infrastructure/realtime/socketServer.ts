import type {Server as HttpServer} from 'node:http';
import {Server} from 'socket.io';
import type {AppContext} from '../context';
import {convertToApiError} from '../errors';
import {assertNoWait} from '../rateLimits';
import {createTokenBuckets} from '../tokenBuckets';
import type {TokenAuthenticator} from '../viewer';
import {
  getCityRoom,
  getSessionRoom,
  getUserRoom,
  type ServerSocket,
  type SocketServer,
} from './realtime';

const MAX_PACKET_BYTES = 64 * 1024;
export const MAX_BACKLOG_PACKET_COUNT = 500;
/** Per user. Each connection runs several queries and sends `presence:online` to every peer. */
const CONNECTION_RATE_LIMIT = {capacity: 100, refillPerSecond: 2};
const EXPIRY_CHECK_INTERVAL_MS = 1000;

export function createSocketServer(httpServer: HttpServer): SocketServer {
  return new Server(httpServer, {
    transports: ['websocket'],
    maxHttpBufferSize: MAX_PACKET_BYTES,
    serveClient: false,
  });
}

/** Engine.IO queues packets without limit for a client that has stopped reading. */
function closeOnBacklog({conn: connection, request}: ServerSocket) {
  let backlogPacketCount = 0;
  connection.on('flush', () => (backlogPacketCount = 0));
  connection.on('packetCreate', () => {
    if (++backlogPacketCount > MAX_BACKLOG_PACKET_COUNT) {
      request.socket.destroy();
    }
  });
}

/** Returns a function that limits a socket's lifetime. One periodic check takes less memory than a timer per socket. */
function createExpiryScheduler(io: SocketServer) {
  const expiryTimesMs = new WeakMap<ServerSocket, number>();
  const timer = setInterval(() => {
    const nowMs = performance.now();
    for (const socket of io.sockets.sockets.values()) {
      if ((expiryTimesMs.get(socket) ?? Infinity) <= nowMs) {
        socket.disconnect(true);
      }
    }
  }, EXPIRY_CHECK_INTERVAL_MS).unref();
  io.httpServer.on('close', () => clearInterval(timer));

  return function scheduleExpiry(socket: ServerSocket, lifetimeMs: number) {
    expiryTimesMs.set(socket, performance.now() + lifetimeMs);
  };
}

/** Admits sockets with a valid access token and disconnects them within a second of its expiry. */
export function authenticateSockets(
  {realtime: {io}, logger, getCurrentTime}: AppContext,
  authenticateToken: TokenAuthenticator,
) {
  const connectionBuckets = createTokenBuckets(CONNECTION_RATE_LIMIT);
  const scheduleExpiry = createExpiryScheduler(io);

  async function authorizeConnection(token: unknown) {
    const viewer = await authenticateToken(
      typeof token === 'string' ? token : '',
    );
    assertNoWait(
      connectionBuckets.takeToken(viewer.userId, getCurrentTime()),
      `more than ${CONNECTION_RATE_LIMIT.refillPerSecond} connections a second`,
    );
    return viewer;
  }

  io.use((socket, next) => {
    const {token} = socket.handshake.auth;
    // The adapter can send handshakes to other instances.
    socket.handshake.auth = {};
    authorizeConnection(token).then(
      ({userId, sessionId, tokenExpiresAt, cityId}) => {
        socket.data = {
          userId,
          sessionId,
          tokenExpiresAt,
          initialCityId: cityId,
        };
        next();
      },
      error => {
        const body = convertToApiError(error, logger).toBody();
        next(Object.assign(new Error(body.code), {data: body}));
      },
    );
  });

  io.on('connection', socket => {
    const {userId, sessionId, tokenExpiresAt, initialCityId} = socket.data;
    void socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
    if (initialCityId) {
      void socket.join(getCityRoom(initialCityId));
    }
    scheduleExpiry(
      socket,
      tokenExpiresAt.getTime() - getCurrentTime().getTime(),
    );
    closeOnBacklog(socket);
  });
}
