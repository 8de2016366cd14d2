import {afterAll, expect, onTestFinished, test, vi} from 'vitest';
import {startTcpProxy} from '../../../test/tcpProxy';
import {
  createEmptyDatabase,
  runStatement,
  terminateServerConnections,
} from '../../../test/testDatabase';
import {acquireInstanceLock} from './instanceLock';

const {databaseUrl, dropDatabase} = await createEmptyDatabase();
afterAll(dropDatabase);

const CONFLICT_MESSAGE = 'another instance is using this database';
const WITHOUT_REDIS = {databaseUrl, redisUrl: null};
// The lock only reads whether the variable is set.
const WITH_REDIS = {databaseUrl, redisUrl: 'redis://127.0.0.1'};

async function acquireTestLock(config, onConflict = vi.fn()) {
  onTestFinished(await acquireInstanceLock(config, onConflict));
}

async function listLockHolderPids() {
  const {rows} = await runStatement(
    databaseUrl,
    "SELECT pid FROM pg_locks JOIN pg_database ON oid = database WHERE locktype = 'advisory' AND datname = current_database()",
  );
  return rows.map(row => row.pid);
}

test('admits several instances only when all of them use Redis', async () => {
  const releaseLock = await acquireInstanceLock(WITHOUT_REDIS, vi.fn());
  await expect(acquireTestLock(WITH_REDIS)).rejects.toThrow(CONFLICT_MESSAGE);
  await releaseLock();

  await acquireTestLock(WITH_REDIS);
  await acquireTestLock(WITH_REDIS);
  await expect(acquireTestLock(WITHOUT_REDIS)).rejects.toThrow(
    CONFLICT_MESSAGE,
  );
});

test('takes the lock again after its connection is terminated', async () => {
  await acquireTestLock(WITHOUT_REDIS);
  const [firstPid] = await listLockHolderPids();

  await terminateServerConnections(databaseUrl);

  await expect
    .poll(async () =>
      (await listLockHolderPids()).filter(pid => pid !== firstPid),
    )
    .toHaveLength(1);
  await expect(acquireTestLock(WITHOUT_REDIS)).rejects.toThrow(
    CONFLICT_MESSAGE,
  );
});

test('reports a conflict when another instance took the lock during an outage', async () => {
  const proxy = await startTcpProxy(() => databaseUrl);
  onTestFinished(proxy.stopProxy);
  const onConflict = vi.fn();
  await acquireTestLock({...WITHOUT_REDIS, databaseUrl: proxy.url}, onConflict);

  const restoreConnections = proxy.interruptConnections();
  await expect.poll(listLockHolderPids).toEqual([]);
  await acquireTestLock(WITHOUT_REDIS);
  restoreConnections();

  await expect
    .poll(() => onConflict.mock.lastCall?.[0].message)
    .toContain(CONFLICT_MESSAGE);
});
