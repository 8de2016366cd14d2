import Fastify from 'fastify';
import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';
import type {FeatureHost} from './featureHost';
import type {RedisLink} from './realtime/redisAdapter';

type MetricsSource = FeatureHost & {redisLink: RedisLink | null};

function createRegistry({
  context: {database, realtime},
  fastify,
  socketRouter,
  redisLink,
}: MetricsSource) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({register: registry});

  const requestDuration = new Histogram({
    name: 'samewhere_http_request_duration_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  fastify.addHook('onResponse', async (request, reply) => {
    requestDuration
      .labels(
        request.method,
        request.routeOptions.url ?? 'unmatched',
        String(reply.statusCode),
      )
      .observe(reply.elapsedTime / 1000);
  });

  const eventDuration = new Histogram({
    name: 'samewhere_socket_event_duration_seconds',
    help: 'Time to acknowledge a socket event',
    labelNames: ['event', 'result'],
    registers,
  });
  socketRouter.observeEvents((name, result, durationMs) =>
    eventDuration.labels(name, result).observe(durationMs / 1000),
  );

  function registerGauge(name: string, help: string, readValue: () => number) {
    registry.registerMetric(
      new Gauge({
        name,
        help,
        registers: [],
        collect() {
          this.set(readValue());
        },
      }),
    );
  }
  registerGauge(
    'samewhere_socket_connections',
    'Open sockets',
    () => realtime.io.engine.clientsCount,
  );
  registerGauge(
    'samewhere_database_connections',
    'Open pool connections',
    () => database.getPoolStatistics().totalCount,
  );
  registerGauge(
    'samewhere_database_waiting_requests',
    'Callers waiting for a pool connection',
    () => database.getPoolStatistics().waitingCount,
  );
  if (redisLink) {
    registerGauge(
      'samewhere_redis_connected',
      '1 while both Redis connections are ready',
      () => Number(redisLink.isConnected()),
    );
  }

  return registry;
}

/** Serves Prometheus metrics on a port of their own, so that the public proxy never reaches them. Call it before `app.startServer`. */
export async function startMetricsServer(
  app: MetricsSource,
  host: string,
  port: number,
) {
  const registry = createRegistry(app);
  const metricsServer = Fastify();
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  await metricsServer.listen({host, port});
  return () => metricsServer.close();
}
