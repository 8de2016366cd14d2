import {MODES} from '@samewhere/contract';
import {expect, test} from 'vitest';
import {
  answerRequest,
  createEventScenario,
  listExploreUserIds,
  sendConnect,
} from '../../../test/discoveryFixtures';
import {startSuiteServer} from '../../../test/suiteServer';

const server = await startSuiteServer();

function readObservableState({api}, {userId}) {
  return Promise.all([
    ...MODES.flatMap(mode => [
      api.listExploreCards({query: {mode}}),
      api.getExploreSummary({query: {mode}}),
    ]),
    ...['all', 'incoming_requests', 'unseen_matches'].map(filter =>
      api.listConnections({query: {filter}}),
    ),
    api.getProfile({params: {userId}}),
    api.getAccount(),
    api.getBadges(),
    api.listNotifications(),
  ]);
}

/** Returns everything that `observer` can read before and after `runAction`, and the socket events in between. */
async function observeAction(observer, actor, runAction) {
  const socket = await observer.connectSocket();
  const before = await readObservableState(observer, actor);
  await runAction();
  const after = await readObservableState(observer, actor);
  // Events arrive in order, so any that the action caused precede this marker.
  server.context.realtime.invalidateResources([observer.userId], ['system']);
  await socket.waitForEvent('cache:invalidate', ({resources}) =>
    resources.includes('system'),
  );
  return {before, after, events: socket.receivedEvents.slice(0, -1)};
}

async function createAttendees() {
  const {addAttendee} = await createEventScenario(server.fixtures);
  return Promise.all([1, 2, 3, 4, 5].map(() => addAttendee()));
}

test('changes nothing that the target can observe on a one-sided Romantic Connect or its withdrawal', async () => {
  const [maya, ...others] = await createAttendees();
  const lastUserId = (await listExploreUserIds(maya, 'romantic')).at(-1);
  const rafa = others.find(user => user.userId === lastUserId);
  let connectionId;

  for (const runAction of [
    async () => (connectionId = (await sendConnect(rafa, maya, 'romantic')).id),
    () => rafa.api.endConnection({params: {connectionId}}),
  ]) {
    const {before, after, events} = await observeAction(maya, rafa, runAction);

    expect(after).toEqual(before);
    expect(events).toEqual([]);
  }
});

test.each([
  ['PATCH', (user, id) => answerRequest(user, id, 'declined')],
  [
    'DELETE',
    (user, id) => user.api.endConnection({params: {connectionId: id}}),
  ],
])(
  'changes nothing that the sender can observe on a decline by %s',
  async (_method, declineRequest) => {
    const [amara, maya] = await createAttendees();
    const request = await sendConnect(amara, maya);
    const params = {connectionId: request.id};

    const {before, after, events} = await observeAction(amara, maya, () =>
      declineRequest(maya, request.id),
    );

    expect(after).toEqual(before);
    expect(events).toEqual([]);
    expect((await maya.api.listConnections()).items).toEqual([]);
    expect(await sendConnect(amara, maya)).toEqual(request);
    expect(await amara.api.getConnection({params})).toEqual(request);
    await expect(
      answerRequest(amara, request.id, 'declined'),
    ).rejects.toMatchObject({code: 'forbidden'});
    await amara.api.endConnection({params});
    expect(await listExploreUserIds(amara)).toContain(maya.userId);
  },
);
