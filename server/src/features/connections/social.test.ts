import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {
  answerRequest,
  createEventScenario,
  listExploreUserIds,
  sendConnect,
} from '../../../test/discoveryFixtures';
import {suspendUser} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {DAY_MS} from '../../infrastructure/durations';

const server = await startSuiteServer();
const {fixtures} = server;

const listRequests = (user, query?) =>
  user.api.listConnections({query: {filter: 'incoming_requests', ...query}});
const listConnections = async user => (await user.api.listConnections()).items;

async function createPair() {
  const scenario = await createEventScenario(fixtures);
  const amara = await scenario.addAttendee({
    intent: 'explore',
    note: 'Coming solo',
  });
  return {...scenario, amara, maya: await scenario.addAttendee()};
}

test('delivers a request with its event and intent, and notifies the sender of its acceptance', async () => {
  const {event, amara, maya} = await createPair();
  const [amaraSocket, mayaSocket] = await Promise.all([
    amara.connectSocket(),
    maya.connectSocket(),
  ]);

  const {id} = await sendConnect(amara, maya);

  expect(await mayaSocket.waitForEvent('notification:new')).toMatchObject({
    type: 'connection',
    variant: 'request',
    refId: id,
  });
  expect(await listRequests(maya)).toMatchObject({
    totalCount: 1,
    items: [
      {
        id,
        userId: amara.userId,
        status: 'requested',
        sharedEvent: {id: event.id, intent: 'explore', note: 'Coming solo'},
      },
    ],
  });
  expect((await listRequests(amara)).items).toEqual([]);

  await answerRequest(maya, id, 'accepted');

  expect(await amaraSocket.waitForEvent('notification:new')).toMatchObject({
    variant: 'accepted',
    actor: {userId: maya.userId},
  });
  expect(await listConnections(amara)).toMatchObject([
    {id, status: 'accepted'},
  ]);
  expect((await listRequests(maya)).totalCount).toBe(0);
  expect((await maya.api.getBadges()).notifications).toBe(0);
});

test('makes one request and one notification when Connect is repeated', async () => {
  const {amara, maya} = await createPair();

  const responses = await Promise.all(
    [1, 2, 3].map(() => sendConnect(amara, maya)),
  );

  expect(responses).toEqual([responses[0], responses[0], responses[0]]);
  expect((await maya.api.listNotifications()).items).toHaveLength(1);
});

test.each(['social', 'romantic'])(
  'makes one accepted %s connection when both people connect at the same instant',
  async mode => {
    const {maya, addAttendee} = await createPair();
    const others = await Promise.all(
      [1, 2, 3, 4, 5, 6].map(() => addAttendee()),
    );

    const responses = await Promise.all(
      others.map(other =>
        Promise.all([
          sendConnect(maya, other, mode),
          sendConnect(other, maya, mode),
        ]),
      ),
    );

    for (const [first, second] of responses) {
      expect(first.id).toBe(second.id);
      expect([first.status, second.status].sort()).toEqual([
        'accepted',
        'requested',
      ]);
    }
    expect(await listConnections(maya)).toMatchObject(
      others.map(() => ({mode, status: 'accepted'})),
    );
  },
);

test('lets only the recipient answer, and only until acceptance', async () => {
  const {amara, maya, addAttendee} = await createPair();
  const stranger = await addAttendee();
  const {id} = await sendConnect(amara, maya);

  await expect(answerRequest(amara, id, 'accepted')).rejects.toMatchObject({
    code: 'forbidden',
  });
  await expect(answerRequest(stranger, id, 'accepted')).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(
    stranger.api.endConnection({params: {connectionId: id}}),
  ).rejects.toMatchObject({code: 'not_found'});
  await answerRequest(maya, id, 'accepted');
  expect(await answerRequest(maya, id, 'accepted')).toMatchObject({
    status: 'accepted',
  });
  await expect(answerRequest(maya, id, 'declined')).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('removes a withdrawn request with its notification, and returns the person to the stack', async () => {
  const {amara, maya} = await createPair();
  const {id} = await sendConnect(amara, maya);

  await amara.api.endConnection({params: {connectionId: id}});

  expect(await listConnections(maya)).toEqual([]);
  expect((await maya.api.listNotifications()).items).toEqual([]);
  expect(await listExploreUserIds(amara)).toEqual([maya.userId]);
});

test('keeps a decline when the sender withdraws, or blocks and unblocks, and asks again', async () => {
  const {amara, maya} = await createPair();
  const {id} = await sendConnect(amara, maya);
  await answerRequest(maya, id, 'declined');

  await amara.api.endConnection({params: {connectionId: id}});
  await sendConnect(amara, maya);
  await amara.api.blockUser({params: {userId: maya.userId}});
  await amara.api.unblockUser({params: {userId: maya.userId}});

  expect(await sendConnect(amara, maya)).toMatchObject({status: 'requested'});
  expect(await listConnections(maya)).toEqual([]);
  expect((await maya.api.listNotifications()).items).toEqual([]);
  expect(await listExploreUserIds(maya)).toEqual([]);
});

test('accepts a declined request when the person who declined sends Connect', async () => {
  const {amara, maya} = await createPair();
  const {id} = await sendConnect(amara, maya);
  await answerRequest(maya, id, 'declined');

  expect(await sendConnect(maya, amara)).toMatchObject({
    id,
    status: 'accepted',
  });
});

test('refuses Connect to oneself, a stranger, and anyone unavailable', async () => {
  const {amara, maya, addAttendee} = await createPair();
  const suspended = await addAttendee();
  const romanticOnly = await addAttendee({
    modes: {social: false, romantic: true},
    activeMode: 'romantic',
  });
  await suspendUser(await fixtures.getAdmin(), suspended);
  await maya.api.blockUser({params: {userId: amara.userId}});

  await expect(sendConnect(amara, amara)).rejects.toMatchObject({
    code: 'validation_failed',
  });
  await expect(
    sendConnect(amara, await fixtures.createUser()),
  ).rejects.toMatchObject({statusCode: 403});
  await expect(sendConnect(romanticOnly, amara)).rejects.toMatchObject({
    code: 'mode_disabled',
  });
  for (const person of [
    maya,
    suspended,
    romanticOnly,
    {userId: randomUUID()},
  ]) {
    await expect(sendConnect(amara, person)).rejects.toMatchObject({
      code: 'user_unavailable',
    });
  }
});

test('allows a new request for 7 days after the event, and an answer at any time', async () => {
  const {event, amara, maya, addAttendee} = await createPair();
  const third = await addAttendee();
  server.clock.setTime(event.endAt);
  server.clock.advanceTime(6.9 * DAY_MS);
  const {id} = await sendConnect(amara, maya);

  server.clock.advanceTime(0.2 * DAY_MS);

  await expect(sendConnect(amara, third)).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect(await answerRequest(maya, id, 'accepted')).toMatchObject({
    status: 'accepted',
    sharedEvent: {id: event.id},
  });
});

test('hides the request of a suspended sender', async () => {
  const {amara, maya} = await createPair();
  const {id} = await sendConnect(amara, maya);

  await suspendUser(await fixtures.getAdmin(), amara);

  expect(await listRequests(maya)).toMatchObject({items: [], totalCount: 0});
  await expect(answerRequest(maya, id, 'accepted')).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('leaves no connection when a block and a Connect arrive together', async () => {
  const {maya, addAttendee} = await createPair();
  const senders = await Promise.all([1, 2, 3, 4, 5].map(() => addAttendee()));

  for (const sender of senders) {
    const params = {userId: sender.userId};
    await Promise.allSettled([
      sendConnect(sender, maya),
      maya.api.blockUser({params}),
    ]);
    await maya.api.unblockUser({params});
  }

  expect(await listConnections(maya)).toEqual([]);
});

test('allows 50 new requests in 24 hours, also when they are simultaneous or withdrawn', async () => {
  const {amara, maya, addAttendee} = await createPair();
  const [spare, ...recipients] = await Promise.all(
    Array.from({length: 54}, () => addAttendee()),
  );

  const results = await Promise.allSettled(
    recipients.map(recipient => sendConnect(amara, recipient)),
  );

  const sent = results.filter(result => result.status === 'fulfilled');
  expect(sent).toHaveLength(50);
  const firstPage = await amara.api.listConnections();
  const secondPage = await amara.api.listConnections({
    query: {cursor: firstPage.nextCursor},
  });
  expect(
    [...firstPage.items, ...secondPage.items].map(item => item.id).sort(),
  ).toEqual(sent.map(result => result.value.id).sort());

  await amara.api.endConnection({params: {connectionId: sent[0].value.id}});
  await expect(sendConnect(amara, spare)).rejects.toMatchObject({
    code: 'rate_limited',
    details: {rule: 'daily_requests', retryAfterSeconds: expect.any(Number)},
  });

  await sendConnect(maya, amara);
  expect(await sendConnect(amara, maya)).toMatchObject({status: 'accepted'});
  expect(await sendConnect(amara, spare, 'romantic')).toMatchObject({
    status: 'requested',
  });
  server.clock.advanceTime(DAY_MS);
  expect(await sendConnect(amara, spare)).toMatchObject({status: 'requested'});
});
