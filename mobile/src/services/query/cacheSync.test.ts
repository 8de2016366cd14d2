import {startSuiteServer} from '@samewhere/server/test/suiteServer';
import {findFreePort} from '@samewhere/server/test/freePort';
import {InfiniteQueryObserver} from '@tanstack/react-query';
import {expect, onTestFinished, test} from 'vitest';
import {createRealtimeClient} from '../realtimeClient';
import {syncQueryCache} from './cacheSync';
import {createPagedQueryOptions} from './pagedQuery';
import {createQueryClient} from './queryClient';

const server = await startSuiteServer();
const user = await server.fixtures.createUser();
await server.fixtures.createApprovedEvent();
await server.fixtures.createApprovedEvent();

/** Returns a cache that holds two stale pages of events, and the connection status at each request since. */
async function createStaleCache(socketUrl = server.url) {
  const accessToken = await user.getAccessToken();
  const realtime = createRealtimeClient(socketUrl, {
    getAccessToken: () => accessToken,
    reportRefusal() {},
  });
  const queryClient = createQueryClient(realtime);
  const requestStatuses = [];
  const options = createPagedQueryOptions(['events', 'list'], cursor => {
    requestStatuses.push(realtime.statusStore.getState());
    return user.api.listEvents({
      query: {cityId: user.cityId, cursor, limit: 1},
    });
  });
  await queryClient.fetchInfiniteQuery({...options, pages: 2});
  await queryClient.invalidateQueries();
  expect(requestStatuses.splice(0)).toHaveLength(2);
  onTestFinished(syncQueryCache(queryClient, realtime));
  onTestFinished(realtime.disconnectSocket);
  return {
    realtime,
    requestStatuses,
    mountList: () =>
      new InfiniteQueryObserver(queryClient, options).subscribe(() => {}),
    waitForRefetch: () =>
      expect
        .poll(() => queryClient.getQueryState(options.queryKey).isInvalidated)
        .toBe(false),
    invalidateList: () => queryClient.invalidateQueries(),
  };
}

test.each([
  ['connected', server.url],
  ['unreachable', `http://127.0.0.1:${await findFreePort()}`],
])(
  'a list that mounts during a connection attempt refetches once, when the status is %s',
  async (status, socketUrl) => {
    const cache = await createStaleCache(socketUrl);

    cache.realtime.connectSocket();
    cache.mountList();
    await cache.waitForRefetch();

    expect(cache.requestStatuses).toEqual([status, status]);
  },
);

test('a list that is mounted again refetches only its first page', async () => {
  const cache = await createStaleCache();
  const unmountList = cache.mountList();
  await cache.waitForRefetch();
  expect(cache.requestStatuses.splice(0)).toHaveLength(2);

  unmountList();
  await cache.invalidateList();
  cache.mountList();
  await cache.waitForRefetch();

  expect(cache.requestStatuses).toHaveLength(1);
});

test('an invalidation for many users carries their rounded count', async () => {
  const socket = await user.connectSocket();
  onTestFinished(() => void socket.socket.disconnect());
  const otherIds = Array.from({length: 4320}, (_, index) => String(index));

  server.context.realtime.invalidateResources(
    [user.userId, ...otherIds],
    ['events'],
  );

  expect(await socket.waitForEvent('cache:invalidate')).toEqual({
    resources: ['events'],
    audienceSize: 4300,
  });
});
