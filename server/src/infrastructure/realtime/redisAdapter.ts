import {createAdapter} from '@socket.io/redis-adapter';
import {Redis} from 'ioredis';
import {ConfigError} from '../config';
import type {AppContext} from '../context';
import {computeKeyedHash} from '../keyedHash';

/** Joins the instances that share `redisUrl` through pub/sub, which stores nothing. Returns a function that disconnects. */
export async function attachRedisAdapter(
  {realtime, config, logger}: AppContext,
  redisUrl: string,
) {
  // Without an offline queue, an outage drops events instead of growing memory; clients resync.
  const publisher = new Redis(redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
  });
  const subscriber = new Redis(redisUrl, {
    lazyConnect: true,
    maxRetriesPerRequest: null,
  });
  const clients = [publisher, subscriber];
  const disconnectClients = () =>
    clients.forEach(client => client.disconnect());

  for (const client of clients) {
    client.on('error', error =>
      logger.warn({err: error}, 'Redis connection failed'),
    );
  }
  try {
    await Promise.all(clients.map(client => client.connect()));
  } catch {
    disconnectClients();
    throw new ConfigError('REDIS_URL: cannot connect to Redis');
  }

  // The adapter ignores the promise of `publish`, so a rejection would end the process.
  const publishMessage = publisher.publish.bind(publisher);
  publisher.publish = (channel, message) =>
    publishMessage(channel, message).catch(() => 0);

  // Pub/sub channels span all of a Redis server's databases, so the prefix separates deployments.
  const key = `samewhere:${computeKeyedHash(config.authSecret, 'redis-channel').slice(0, 8)}`;
  realtime.io.adapter(
    createAdapter(publisher, subscriber, {
      key,
      publishOnSpecificResponseChannel: true,
    }),
  );
  // Socket.IO does not handle a rejection of `serverCount` either. During an outage only this instance is reachable.
  const {adapter} = realtime.io.sockets;
  const countServers = adapter.serverCount.bind(adapter);
  adapter.serverCount = () => countServers().catch(() => 1);

  // Commands complete in order, so the adapter's subscriptions are active after this.
  await subscriber.ping();

  return disconnectClients;
}
