import type {ServerSocket, SocketServer} from './realtime';

const CLOSE_HANDSHAKE_TIMEOUT_MS = 1000;
/** Lets the requests of several instances result in one reconnection per client. */
const RECONNECT_DELAY_MS = 1000;
const RECONNECT_SPACING_MS = 2;

/** Closing the transport, unlike disconnecting the socket, makes any Socket.IO client reconnect by itself. */
export function closeTransport(connection: ServerSocket['conn']) {
  const {socket: tcpSocket} = connection.request;
  connection.close(true);
  // A phone without signal never completes the closing handshake, for which `ws` would wait 30 s.
  setTimeout(() => tcpSocket.destroy(), CLOSE_HANDSHAKE_TIMEOUT_MS).unref();
}

/** Returns a function that closes every transport, including those that have not authenticated. */
export function createTransportCloser(io: SocketServer) {
  const connections = new Set<ServerSocket['conn']>();
  function removeConnection(this: ServerSocket['conn']) {
    connections.delete(this);
  }
  io.engine.on('connection', (connection: ServerSocket['conn']) => {
    connections.add(connection);
    connection.on('close', removeConnection);
  });
  return () => connections.forEach(closeTransport);
}

/** Returns a function that makes this instance's clients, at a limited rate, authenticate, join and sync again. */
export function createReconnectScheduler(io: SocketServer) {
  const scheduledSockets = new WeakSet<ServerSocket>();
  return function scheduleReconnects() {
    [...io.sockets.sockets.values()]
      .filter(socket => !scheduledSockets.has(socket))
      .forEach((socket, index) => {
        scheduledSockets.add(socket);
        setTimeout(
          () => closeTransport(socket.conn),
          RECONNECT_DELAY_MS + index * RECONNECT_SPACING_MS,
        ).unref();
      });
  };
}
