import type {DestinationStream} from 'pino';
import {createTokenAuthenticator} from './features/auth/authentication';
import {startSocketRevalidation} from './features/chat/socketRevalidation';
import type {Config} from './infrastructure/config';
import type {AppContext} from './infrastructure/context';
import {createDatabase} from './infrastructure/database/database';
import type {FeatureHost} from './infrastructure/featureHost';
import {closeHttpServer} from './infrastructure/http/closeHttpServer';
import {createHttpServer} from './infrastructure/http/httpServer';
import {createRouter} from './infrastructure/http/router';
import {createJobRunner} from './infrastructure/jobs';
import {createLogger} from './infrastructure/logger';
import {createMediaUrls} from './infrastructure/mediaUrls';
import {createRealtime} from './infrastructure/realtime/realtime';
import {
  attachRedisAdapter,
  type RedisLink,
} from './infrastructure/realtime/redisAdapter';
import {createSocketRouter} from './infrastructure/realtime/socketRouter';
import {
  authenticateSockets,
  createSocketServer,
} from './infrastructure/realtime/socketServer';
import {createTransportCloser} from './infrastructure/realtime/transportClosing';
import {registerFeatures} from './registerFeatures';

export interface AppDependencies extends Pick<
  AppContext,
  'mailer' | 'appleClient'
> {
  config: Config;
  getCurrentTime?: () => Date;
  logDestination?: DestinationStream;
}

export interface App extends FeatureHost {
  /** Null without `REDIS_URL`. */
  redisLink: RedisLink | null;
  /** Starts serving and running jobs. Returns the address. */
  startServer(): Promise<string>;
  /** Finishes work in progress and releases every connection. */
  stopServer(): Promise<void>;
}

/** Assembles the server on a migrated database. */
export async function buildApp({
  config,
  mailer,
  appleClient,
  getCurrentTime = () => new Date(),
  logDestination,
}: AppDependencies): Promise<App> {
  const logger = createLogger(config.logLevel, logDestination);
  const fastify = await createHttpServer(config, logger);
  const io = createSocketServer(fastify.server);
  const closeTransports = createTransportCloser(io);
  const context: AppContext = {
    config,
    mailer,
    appleClient,
    logger,
    getCurrentTime,
    database: createDatabase(config.databaseUrl, logger),
    realtime: createRealtime(io),
    mediaUrls: createMediaUrls(config, getCurrentTime),
  };
  const redisLink = config.redisUrl
    ? await attachRedisAdapter(context, config.redisUrl)
    : null;

  const authenticateToken = createTokenAuthenticator(context);
  authenticateSockets(context, authenticateToken);
  const socketRouter = createSocketRouter(context);
  const jobRunner = createJobRunner(context);
  const host = {
    context,
    fastify,
    socketRouter,
    jobRunner,
    router: createRouter(fastify, authenticateToken),
  };
  await registerFeatures(host);
  const stopRevalidation =
    redisLink && startSocketRevalidation(context, redisLink);

  return {
    ...host,
    redisLink,
    async startServer() {
      const address = await fastify.listen({
        host: config.host,
        port: config.port,
        // The default of 511 resets connections when thousands of phones reconnect at once.
        backlog: 8192,
      });
      jobRunner.startPolling();
      return address;
    },
    async stopServer() {
      fastify.server.removeAllListeners('upgrade');
      const jobsStopped = jobRunner.stopPolling();
      // The first wait delivers the pending acknowledgements; the second covers the disconnect handlers.
      await socketRouter.waitUntilIdle();
      closeTransports();
      await socketRouter.waitUntilIdle();
      await Promise.all([
        closeHttpServer(fastify),
        jobsStopped,
        stopRevalidation?.(),
      ]);
      redisLink?.disconnectClients();
      await context.database.closePool();
    },
  };
}
