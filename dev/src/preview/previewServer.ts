import type {IncomingMessage} from 'node:http';
import path from 'node:path';
import getPort from 'get-port';
import {createLogger, createServer, preview, type ProxyOptions} from 'vite';

export const PREVIEW_ROOT = path.resolve(import.meta.dirname, '../..');
export const PREVIEW_BUILD_DIRECTORY = path.join(PREVIEW_ROOT, 'dist');
export const LOOPBACK_HOST = '127.0.0.1';

/**
 * The API, socket, media and public pages have no common prefix, so this
 * matches every path but the preview page and Vite's own files.
 */
const SERVER_PATH_PATTERN = /^\/(?!$|\?|@|__|src\/|node_modules\/|preview\/)/;

interface PreviewOptions {
  /** From `allocatePreviewUrl`. */
  previewUrl: string;
  serverUrl: string;
  /** Target URLs by path prefix; they take precedence over `serverUrl`. */
  extraProxies?: Record<string, string>;
  /** A request for which this returns false does not reach `serverUrl`. */
  acceptRequest?: (request: IncomingMessage) => boolean;
}

/** The server needs this URL as its `PUBLIC_URL` before the preview can start. */
export async function allocatePreviewUrl(preferredPort?: number) {
  const port = await getPort({host: LOOPBACK_HOST, port: preferredPort});
  return `http://${LOOPBACK_HOST}:${port}`;
}

function createListenOptions({
  previewUrl,
  serverUrl,
  extraProxies,
  acceptRequest = () => true,
}: PreviewOptions) {
  const bypass = (request: IncomingMessage) =>
    acceptRequest(request) ? undefined : false;
  const proxy: Record<string, string | ProxyOptions> = {
    ...extraProxies,
    '/socket.io/': {target: serverUrl, ws: true, bypass},
    [SERVER_PATH_PATTERN.source]: {target: serverUrl, bypass},
  };
  const {hostname, port} = new URL(previewUrl);
  return {host: hostname, port: Number(port), strictPort: true, proxy};
}

/** Closing or reloading a tab resets its socket, which Vite would log with a stack trace. */
function createPreviewLogger() {
  const logger = createLogger('warn');
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!/ws proxy .*(ECONNRESET|EPIPE)/s.test(message)) {
      logError(message, options);
    }
  };
  return logger;
}

/** Serves the app from source, with hot reload. */
export async function startSourcePreview(options: PreviewOptions) {
  const server = await createServer({
    root: PREVIEW_ROOT,
    logLevel: 'warn',
    customLogger: createPreviewLogger(),
    server: createListenOptions(options),
  });
  return server.listen();
}

/** Serves the output of `buildPreview`. */
export function startBuiltPreview(options: PreviewOptions) {
  return preview({
    root: PREVIEW_ROOT,
    configFile: false,
    logLevel: 'silent',
    preview: createListenOptions(options),
  });
}
