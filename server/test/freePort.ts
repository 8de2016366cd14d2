import {createSocket} from 'node:dgram';
import {once, type EventEmitter} from 'node:events';
import {createServer} from 'node:net';

const HOST = '127.0.0.1';
// Below every system's ephemeral range, so that neither port 0 nor an outgoing connection takes one of these.
const MIN_PORT = 21_000;
const MAX_PORT = 29_999;

function checkListening(listener: EventEmitter) {
  return once(listener, 'listening').then(
    () => true,
    () => false,
  );
}

async function isTcpPortFree(port: number) {
  const server = createServer().listen(port, HOST);
  const isListening = await checkListening(server);
  await once(server.close(), 'close');
  return isListening;
}

/**
 * Returns a loopback port that no other caller, in any process, receives until this process exits.
 * A UDP socket with the same number holds the reservation and leaves the TCP port free.
 */
export async function findFreePort() {
  for (let port = MIN_PORT; port <= MAX_PORT; port++) {
    const reservation = createSocket('udp4').bind(port, HOST).unref();
    if ((await checkListening(reservation)) && (await isTcpPortFree(port))) {
      return port;
    }
    reservation.close();
  }
  throw new Error(`no free port between ${MIN_PORT} and ${MAX_PORT}`);
}
