import type {FastifyInstance} from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 50;
const REQUEST_DRAIN_TIMEOUT_MS = 10_000;

/** Stops listening and waits for the requests in progress. Those that outlast the timeout are aborted. */
export async function closeHttpServer(fastify: FastifyInstance) {
  const {server} = fastify;
  // Node closes idle connections only once, so one that was busy then would stay open for its keep-alive period.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const abortTimer = setTimeout(
    () => server.closeAllConnections(),
    REQUEST_DRAIN_TIMEOUT_MS,
  );
  try {
    await fastify.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(abortTimer);
  }
}
