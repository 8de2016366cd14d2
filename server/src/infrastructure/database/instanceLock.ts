import {setTimeout as waitForDelay} from 'node:timers/promises';
import pg from 'pg';
import {ConfigError, type Config} from '../config';

const RECONNECT_DELAY_MS = 1000;

/**
 * Keeps instances that could not reach each other's sockets from running together: the lock is
 * exclusive without `REDIS_URL` and shared with it. It is taken again after a lost connection;
 * `onConflict` runs when another instance was faster. Returns a function that releases it.
 */
export async function acquireInstanceLock(
  {databaseUrl, redisUrl}: Config,
  onConflict: (error: ConfigError) => void,
) {
  const lockFunction = redisUrl
    ? 'pg_try_advisory_lock_shared'
    : 'pg_try_advisory_lock';
  let isReleased = false;

  async function connectAndLock() {
    const newClient = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'samewhere',
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      // By default PostgreSQL would keep the lock of a host that lost power for over two hours.
      options:
        '-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3',
      connectionTimeoutMillis: 10_000,
    });
    newClient.on('error', () => {});
    await newClient.connect();
    const {rowCount} = await newClient.query(
      `SELECT WHERE ${lockFunction}(hashtext('samewhere:instance'))`,
    );
    if (rowCount === 0) {
      await newClient.end();
      throw new ConfigError(
        'REDIS_URL: another instance is using this database; set REDIS_URL on every instance to run several',
      );
    }
    newClient.once('end', () => void restoreLock());
    return newClient;
  }

  async function restoreLock(): Promise<void> {
    await waitForDelay(RECONNECT_DELAY_MS, undefined, {ref: false});
    try {
      client = isReleased ? client : await connectAndLock();
    } catch (error) {
      return error instanceof ConfigError ? onConflict(error) : restoreLock();
    }
  }

  let client = await connectAndLock().catch((error: NodeJS.ErrnoException) => {
    throw error instanceof ConfigError
      ? error
      : new ConfigError(
          `DATABASE_URL: cannot connect to PostgreSQL: ${error.message || error.code}`,
        );
  });

  return async () => {
    isReleased = true;
    await client.end();
  };
}
