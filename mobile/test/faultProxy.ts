import {once} from 'node:events';
import {createServer, request as sendRequest} from 'node:http';
import {connect, type AddressInfo} from 'node:net';
import {pipeline} from 'node:stream';

/** `unavailable` answers 503 without forwarding. `lost_response` forwards, then drops the connection. */
type Fault = 'unavailable' | 'lost_response';

/** Forwards HTTP and WebSocket traffic to `targetUrl` on loopback, and fails the requests that a test queues faults for. */
export async function startFaultProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const faultsByPath = new Map<string, Fault[]>();
  const requestedPaths: string[] = [];

  const proxy = createServer((request, response) => {
    const {method, headers, url = ''} = request;
    const {pathname} = new URL(targetUrl + url);
    requestedPaths.push(pathname);
    const fault = faultsByPath.get(pathname)?.shift();
    if (fault === 'unavailable') {
      response.writeHead(503).end();
      return;
    }
    request.pipe(
      sendRequest(targetUrl + url, {method, headers}, upstream => {
        if (fault === 'lost_response') {
          upstream.resume();
          response.destroy();
        } else {
          upstream.pipe(
            response.writeHead(upstream.statusCode ?? 502, upstream.headers),
          );
        }
      }).on('error', () => response.destroy()),
    );
  });
  proxy.on('upgrade', ({url, headers}, socket) => {
    const upstream = connect(Number(target.port), target.hostname);
    const headerLines = Object.entries(headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    pipeline(socket, upstream, socket, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    queueFaults: (path: string, faults: Fault[]) =>
      faultsByPath.set(path, [...faults]),
    countRequests: (path: string) =>
      requestedPaths.filter(requestedPath => requestedPath === path).length,
    stopProxy: () => proxy.close().closeAllConnections(),
  };
}
