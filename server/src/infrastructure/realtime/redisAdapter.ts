import {createAdapter} from '@socket.io/redis-adapter';
import {Redis} from 'ioredis';
import {ConfigError} from '../config';
import type {AppContext} from '../context';
import {computeKeyedHash} from '../keyedHash';
import {createReconnectScheduler} from './transportClosing';

export type RedisLink = Awaited<ReturnType<typeof attachRedisAdapter>>;

const RETRY_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 5000;
const OUTAGE_END_EVENT = 'outage:end';

async function connectClients({logger}: AppContext, redisUrl: string) {
  const options = {
    lazyConnect: true,
    retryStrategy: () => RETRY_DELAY_MS,
  };
  // An outage drops events instead of growing memory.
  const publisher = new Redis(redisUrl, {
    ...options,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
  });
  // Nothing handles a rejection of the subscription commands, so they must outlast an outage.
  const subscriber = new Redis(redisUrl, {
    ...options,
    maxRetriesPerRequest: null,
  });
  const clients = [publisher, subscriber] as const;
  for (const client of clients) {
    client.on('error', error =>
      logger.warn({err: error}, 'Redis connection failed'),
    );
  }
  try {
    await Promise.all(clients.map(client => client.connect()));
  } catch {
    clients.forEach(client => client.disconnect());
    throw new ConfigError('REDIS_URL: cannot connect to Redis');
  }
  return clients;
}

const isEveryClientReady = (clients: readonly Redis[]) =>
  clients.every(({status}) => status === 'ready');

/** Replaces both connections when one has gone silent without closing, so that an outage ends only once. */
function startHeartbeat(clients: readonly Redis[]) {
  let isPingPending = false;
  return setInterval(() => {
    if (!isEveryClientReady(clients)) {
      return;
    }
    if (isPingPending) {
      clients.forEach(client => client.disconnect(true));
    } else {
      isPingPending = true;
      void Promise.allSettled(clients.map(client => client.ping())).then(
        () => (isPingPending = false),
      );
    }
  }, HEARTBEAT_INTERVAL_MS);
}

function installAdapter(
  {realtime: {io}, config}: AppContext,
  publisher: Redis,
  subscriber: Redis,
) {
  // The adapter ignores the promise of `publish`, so a rejection would end the process.
  const publishMessage = publisher.publish.bind(publisher);
  publisher.publish = (channel, message) =>
    publishMessage(channel, message).catch(() => 0);

  // Pub/sub channels span all of a Redis server's databases, so the prefix separates deployments.
  const key = `samewhere:${computeKeyedHash(config.authSecret, 'redis-channel').slice(0, 8)}`;
  io.adapter(
    createAdapter(publisher, subscriber, {
      key,
      publishOnSpecificResponseChannel: true,
    }),
  );
  // Socket.IO does not handle a rejection of `serverCount` either. During an outage only this instance is reachable.
  const {adapter} = io.sockets;
  const countServers = adapter.serverCount.bind(adapter);
  adapter.serverCount = () => countServers().catch(() => 1);
}

/** Joins the instances that share `redisUrl` through pub/sub, which stores nothing. */
export async function attachRedisAdapter(
  context: AppContext,
  redisUrl: string,
) {
  const {io} = context.realtime;
  const clients = await connectClients(context, redisUrl);
  const [publisher, subscriber] = clients;
  const isConnected = () => isEveryClientReady(clients);
  installAdapter(context, publisher, subscriber);
  // Commands complete in order, so the adapter's subscriptions are active after this.
  await subscriber.ping();

  // An outage loses events and evictions in both directions, so the sockets of every instance must start again.
  const scheduleReconnects = createReconnectScheduler(io);
  io.on(OUTAGE_END_EVENT, scheduleReconnects);
  for (const client of clients) {
    client.on('ready', () => {
      if (isConnected()) {
        context.logger.info('Redis connection restored');
        scheduleReconnects();
        io.serverSideEmit(OUTAGE_END_EVENT);
      }
    });
  }

  const heartbeatTimer = startHeartbeat(clients);
  return {
    isConnected,
    disconnectClients() {
      clearInterval(heartbeatTimer);
      clients.forEach(client => client.disconnect());
    },
  };
}
