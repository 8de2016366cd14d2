import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import pLimit from 'p-limit';
import {afterEach, expect, test, vi} from 'vitest';
import {signInByEmail} from '../accountFixtures';
import {connectChatMember} from '../chatFixtures';
import {PROFILE_INPUT} from '../fixtures';
import {startSuiteServer} from '../suiteServer';
import {createTestTribe} from '../tribeFixtures';

const server = await startSuiteServer();
const {fixtures} = server;
afterEach(() => vi.useRealTimers());

/** Runs `runTask` for each index below `count`, 100 at a time. */
const runTasks = (count, runTask) =>
  pLimit(100).map(Array.from({length: count}).keys(), runTask);

test('lets 500 people behind one address sign in, join an event and chat', async () => {
  const host = await fixtures.createUser();
  const {id: eventId, tribeId} = await fixtures.createApprovedEvent({host});
  const reader = await connectChatMember(host, tribeId);

  const connections = await runTasks(500, async () => {
    const {api, connectSocket} = await signInByEmail(server);
    await api.saveProfile({body: PROFILE_INPUT});
    await api.joinEvent({params: {eventId}, body: {intent: 'friends'}});
    return connectSocket();
  });
  await Promise.all(
    connections.map(({sendEvent}) =>
      sendEvent('tribe:message', {
        tribeId,
        clientMessageId: randomUUID(),
        text: 'Hello!',
      }),
    ),
  );

  await expect
    .poll(
      () =>
        new Set(reader.listLiveMessages().map(({senderId}) => senderId)).size,
    )
    .toBe(500);
});

test("refuses a user's 1,201st request in a minute with Retry-After, and serves another user at that address", async () => {
  const [user, otherUser] = await fixtures.createUsers(2);
  // Starts a new window and freezes it.
  vi.setSystemTime(Date.now() + 60_000);
  const headers = {authorization: `Bearer ${await user.getAccessToken()}`};
  const sendRequest = () =>
    fetch(`${server.url}/explore/skips?mode=social`, {
      method: 'DELETE',
      headers,
    });

  const responses = await runTasks(1200, sendRequest);
  const refusal = await sendRequest();

  expect(responses.filter(response => !response.ok)).toEqual([]);
  expect(refusal.status).toBe(429);
  expect(refusal.headers.get('retry-after')).toBe('60');
  expect(await refusal.json()).toMatchObject({code: 'rate_limited'});
  expect(await otherUser.api.getAccount()).toMatchObject({
    id: otherUser.userId,
  });
});

test("refuses a user's 301st simultaneous socket event, across their sockets", async () => {
  const user = await fixtures.createUser();
  const [first, second] = await Promise.all([
    user.connectSocket(),
    user.connectSocket(),
  ]);
  const payload = {tribeId: randomUUID()};
  vi.setSystemTime(Date.now());

  await runTasks(300, () => first.sendEvent('tribe:leave', payload));

  await expect(second.sendEvent('tribe:leave', payload)).rejects.toMatchObject({
    code: 'rate_limited',
    details: {retryAfterSeconds: 1},
  });
});

test("refuses a user's 101st simultaneous socket connection", async () => {
  const user = await fixtures.createUser();
  vi.setSystemTime(Date.now());

  await runTasks(100, () => user.connectSocket());

  await expect(user.connectSocket()).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('accepts the largest valid body and socket event', async () => {
  const host = await fixtures.createUser();
  const {id: tribeId, params} = await createTestTribe(host);
  const generateTexts = (count, length) =>
    Array.from({length: count}, (_, index) =>
      String.fromCodePoint(0x20000 + index).repeat(length),
    );
  const blockedWords = generateTexts(200, 40);
  const chat = await connectChatMember(host, tribeId);

  const message = await chat.sendMessage('😀'.repeat(2000), {
    pollOptions: generateTexts(6, 80),
  });
  const rules = await host.api.updatePostingRules({
    params,
    body: {blockedWords},
  });

  expect(message.text).toBe('😀'.repeat(2000));
  expect(rules.blockedWords).toEqual(blockedWords);
});

test.each([
  [
    'a body above 64 KiB',
    'application/json',
    `"${'x'.repeat(65_536)}"`,
    413,
    {code: 'payload_too_large'},
  ],
  [
    'malformed JSON',
    'application/json',
    '{"email":',
    400,
    {code: 'validation_failed', field: 'body'},
  ],
  [
    'a __proto__ key',
    'application/json',
    '{"__proto__":{}}',
    400,
    {code: 'validation_failed', field: 'body'},
  ],
  [
    '30,000 nested arrays',
    'application/json',
    `{"email":${'['.repeat(30_000)}${']'.repeat(30_000)}}`,
    400,
    {field: 'email'},
  ],
  ['XML', 'application/xml', '<email/>', 415, {code: 'unsupported_media_type'}],
])(
  'refuses %s',
  async (_name, type, content, expectedStatus, expectedError) => {
    const response = await fetch(`${server.url}/auth/email/request`, {
      method: 'POST',
      body: new Blob([content], {type}),
    });

    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toMatchObject(expectedError);
  },
);

test('closes only the connection that sends a packet above 64 KiB', async () => {
  const user = await fixtures.createUser();
  const [{socket}, otherConnection] = await Promise.all([
    user.connectSocket(),
    user.connectSocket(),
  ]);

  socket.emit('tribe:message', {text: 'x'.repeat(65_536)});
  await once(socket, 'disconnect');

  expect(await otherConnection.sendEvent('presence:list', {})).toEqual({
    userIds: [],
  });
});
