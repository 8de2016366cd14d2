import {
  generatePublicKey,
  signInByEmail,
} from '@samewhere/server/test/accountFixtures';
import {PROFILE_INPUT} from '@samewhere/server/test/fixtures';
import {startSuiteServer} from '@samewhere/server/test/suiteServer';
import {expect, onTestFinished, test} from 'vitest';
import {startFaultProxy} from '../../../test/faultProxy';
import {createMemoryStorage} from '../../../test/memoryStorage';
import {NetworkError} from '../api/NetworkError';
import {getAccountSecretsKey} from '../storage';
import {createSessionManager} from './sessionManager';

const TOKEN_LIFETIME_MS = 15 * 60_000;
const server = await startSuiteServer();

async function createSignedInPhone() {
  const user = await signInByEmail(server);
  await user.api.saveProfile({body: PROFILE_INPUT});
  const proxy = await startFaultProxy(server.url);
  const platform = {
    serverUrl: proxy.url,
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
  };
  const manager = createSessionManager(platform);
  await manager.signIn(user);
  const {account} = manager.store.getState();
  await account.cacheStorage.setItem('queries', 'cached lists');
  await account.durableStorage.setItem('history', 'ciphertext');
  await platform.secureStorage.setItem(
    getAccountSecretsKey(user.userId),
    'secret',
  );
  onTestFinished(() => {
    account.realtime.disconnectSocket();
    proxy.stopProxy();
  });

  return {
    user,
    proxy,
    platform,
    manager,
    account,
    listStoredKeys: async () => [
      ...(await platform.secureStorage.getAllKeys()),
      ...(await platform.keyValueStorage.getAllKeys()),
    ],
    async connectSocket() {
      account.realtime.connectSocket();
      await expect
        .poll(account.realtime.statusStore.getState)
        .toBe('connected');
    },
  };
}

test.each([
  [[], 1],
  [['unavailable'], 2],
])(
  'shares one refresh between three lists and the socket, given faults %j',
  async (faults, expectedRequestCount) => {
    const {account, manager, proxy, connectSocket} =
      await createSignedInPhone();
    const {apiClient} = account;
    proxy.queueFaults('/auth/refresh', faults);
    server.clock.advanceTime(TOKEN_LIFETIME_MS);

    await Promise.all([
      apiClient.listEvents(),
      apiClient.listTribes(),
      apiClient.listNotifications(),
      connectSocket(),
    ]);

    expect(proxy.countRequests('/auth/refresh')).toBe(expectedRequestCount);
    expect(manager.store.getState().account).toBe(account);
  },
);

test('stays signed in when a refresh response is lost, also after a restart', async () => {
  const {account, platform, proxy} = await createSignedInPhone();
  proxy.queueFaults('/auth/refresh', ['lost_response']);
  server.clock.advanceTime(TOKEN_LIFETIME_MS);

  await expect(account.apiClient.getAccount()).rejects.toBeInstanceOf(
    NetworkError,
  );
  await account.apiClient.getAccount();

  server.clock.advanceTime(TOKEN_LIFETIME_MS);
  const restartedManager = createSessionManager(platform);
  await restartedManager.restoreSession();
  await expect(
    restartedManager.store.getState().account.apiClient.getAccount(),
  ).resolves.toHaveProperty('id', account.userId);
});

test('stays signed in when every refresh attempt gets a 503', async () => {
  const {account, manager, proxy} = await createSignedInPhone();
  proxy.queueFaults('/auth/refresh', Array(4).fill('unavailable'));
  server.clock.advanceTime(TOKEN_LIFETIME_MS);

  await expect(account.apiClient.getAccount()).rejects.toMatchObject({
    code: 'service_unavailable',
  });

  expect(manager.store.getState().account).toBe(account);
  await expect(account.apiClient.getAccount()).resolves.toHaveProperty('id');
});

test('reconnects with a new token after the server closes the socket at expiry', async () => {
  const {account, proxy, connectSocket} = await createSignedInPhone();
  server.clock.advanceTime(TOKEN_LIFETIME_MS - 2500);
  await connectSocket();

  await expect.poll(() => proxy.countRequests('/auth/refresh')).toBe(1);

  await expect.poll(account.realtime.statusStore.getState).toBe('connected');
});

test('keeps only keys and history at sign-out, ignores late writes and revokes the session', async () => {
  const {account, manager, user, connectSocket, listStoredKeys} =
    await createSignedInPhone();
  await connectSocket();

  await manager.signOut();
  await account.cacheStorage.setItem('queries', 'late response');

  expect(await listStoredKeys()).toEqual([
    `keys:${user.userId}`,
    `account:${user.userId}:history`,
  ]);
  expect(account.realtime.statusStore.getState()).toBe('idle');
  await expect
    .poll(() => user.api.getAccount().catch(error => error.code))
    .toBe('unauthenticated');
});

test("keeps the next account signed in when the previous account's request is refused", async () => {
  const {account, manager} = await createSignedInPhone();
  await manager.signOut();
  const nextUser = await signInByEmail(server);
  await manager.signIn(nextUser);

  await expect
    .poll(() => account.apiClient.getAccount().catch(error => error.code))
    .toBe('unauthenticated');

  expect(manager.store.getState()).toMatchObject({
    account: {userId: nextUser.userId},
    refusal: null,
  });
});

test('signs out with the reason when another phone registers a key', async () => {
  const {manager, user, connectSocket} = await createSignedInPhone();
  await connectSocket();

  for (const {api} of [user, await signInByEmail(server, user.email)]) {
    await api.registerPublicKey({body: {publicKey: generatePublicKey()}});
  }

  await expect
    .poll(manager.store.getState)
    .toMatchObject({account: null, refusal: {code: 'signed_in_elsewhere'}});
});

test('erases the phone when a deletion is retried after its response was lost', async () => {
  const {manager, proxy, listStoredKeys} = await createSignedInPhone();
  proxy.queueFaults('/me', ['lost_response']);
  await expect(
    manager.deleteAccount({eraseMessages: false}),
  ).rejects.toBeInstanceOf(NetworkError);

  await manager.deleteAccount({eraseMessages: false});

  await expect.poll(listStoredKeys).toEqual([]);
  expect(manager.store.getState().account).toBeNull();
});
