import {once} from 'node:events';
import net from 'node:net';

type DataObserver = (chunk: Buffer, client: net.Socket) => void;

const DEFAULT_PORT_BY_PROTOCOL: Record<string, number> = {
  'redis:': 6379,
  'postgres:': 5432,
  'postgresql:': 5432,
};

/** Forwards each loopback connection to the URL that `getTargetUrl` returns for it, and injects network faults. */
export async function startTcpProxy(getTargetUrl: () => string) {
  const upstreamsByClient = new Map<net.Socket, net.Socket>();
  const dataObservers = new Set<DataObserver>();
  let isInterrupted = false;

  function forwardConnection(client: net.Socket) {
    const {hostname, port, protocol} = new URL(getTargetUrl());
    const upstream = net.connect({
      host: hostname,
      port: Number(port || DEFAULT_PORT_BY_PROTOCOL[protocol]),
      noDelay: true,
    });
    upstreamsByClient.set(client, upstream);
    upstream.on('error', () => client.destroy());
    client.on('close', () => {
      upstreamsByClient.delete(client);
      upstream.destroy();
    });
    client.pipe(upstream).pipe(client);
    client.on('data', chunk =>
      dataObservers.forEach(observeData => observeData(chunk, client)),
    );
  }

  const server = net.createServer({noDelay: true}, client => {
    client.on('error', () => {});
    if (isInterrupted) {
      client.resetAndDestroy();
    } else {
      forwardConnection(client);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(getTargetUrl());
  url.host = `127.0.0.1:${(server.address() as net.AddressInfo).port}`;

  const cutConnections = () =>
    upstreamsByClient.forEach((_upstream, client) => client.destroy());

  return {
    url: url.href.replace(/\/$/, ''),
    /** Cuts every connection, and resets new ones until the returned function is called. */
    interruptConnections() {
      isInterrupted = true;
      cutConnections();
      return () => void (isInterrupted = false);
    },
    /** Stops reading from the target on the open connections until the returned function is called. */
    stallResponses() {
      const connections = [...upstreamsByClient];
      connections.forEach(([client, upstream]) => upstream.unpipe(client));
      return () =>
        connections.forEach(([client, upstream]) => upstream.pipe(client));
    },
    /** Reports what clients send until the returned function is called. */
    observeClientData(observer: DataObserver) {
      dataObservers.add(observer);
      return () => void dataObservers.delete(observer);
    },
    stopProxy() {
      server.close();
      cutConnections();
    },
  };
}
