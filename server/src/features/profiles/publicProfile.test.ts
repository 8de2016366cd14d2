import {expect, test} from 'vitest';
import {sendConnect} from '../../../test/discoveryFixtures';
import {listOutcomes} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';

const {fixtures} = await startSuiteServer();
const UNAVAILABLE = {code: 'user_unavailable'};
const getProfile = (viewer, {userId}) =>
  viewer.api.getProfile({params: {userId}});

async function createAttendees() {
  const [viewer, person] = await fixtures.createUsers(2, {
    modes: {social: true, romantic: true},
  });
  const event = await fixtures.createApprovedEvent();
  await fixtures.joinEvent([viewer, person], event.id, 'friends', 'First time');
  const leaveEvent = () => viewer.api.leaveEvent({params: {eventId: event.id}});
  const leaveTribe = () =>
    viewer.api.leaveTribe({params: {tribeId: event.tribeId}});
  return {viewer, person, event, leaveEvent, leaveTribe};
}

test('shows a co-attendee the shared event and no private field', async () => {
  const {viewer, person, event, leaveTribe} = await createAttendees();
  await leaveTribe();

  expect(await getProfile(viewer, person)).toEqual({
    userId: person.userId,
    displayName: person.displayName,
    age: expect.any(Number),
    avatar: null,
    bio: '',
    photos: [],
    video: null,
    cityName: 'Lisbon',
    sharedEvents: [
      expect.objectContaining({
        id: event.id,
        intent: 'friends',
        note: 'First time',
      }),
    ],
  });
});

test('stays open through a shared tribe and closes when nothing is shared', async () => {
  const {viewer, person, leaveEvent, leaveTribe} = await createAttendees();

  await leaveEvent();
  expect(await getProfile(viewer, person)).toMatchObject({sharedEvents: []});
  await leaveTribe();
  await expect(getProfile(viewer, person)).rejects.toMatchObject(UNAVAILABLE);
});

test.each([
  ['social', 'ok'],
  ['romantic', 'user_unavailable'],
])(
  'answers the recipient of a one-sided %s Connect with %s',
  async (mode, expectedOutcome) => {
    const {viewer, person, leaveEvent, leaveTribe} = await createAttendees();
    await person.api.createConnection({body: {userId: viewer.userId, mode}});
    await leaveEvent();
    await leaveTribe();

    expect(await listOutcomes([getProfile(viewer, person)])).toEqual([
      expectedOutcome,
    ]);
  },
);

test('stays open through a connection and closes after an unmatch', async () => {
  const {viewer, person, leaveEvent, leaveTribe} = await createAttendees();
  await sendConnect(viewer, person, 'romantic');
  const {id: connectionId} = await sendConnect(person, viewer, 'romantic');
  await leaveEvent();
  await leaveTribe();
  expect(await getProfile(viewer, person)).toMatchObject({sharedEvents: []});

  await person.api.endConnection({params: {connectionId}});

  await expect(getProfile(viewer, person)).rejects.toMatchObject(UNAVAILABLE);
});

test('opens for its owner and for admins, and for strangers only once it hosts an approved event', async () => {
  const [stranger, host] = await fixtures.createUsers(2);
  await fixtures.createPendingEvent({host});

  expect(
    await listOutcomes([
      getProfile(host, host),
      getProfile(await fixtures.getAdmin(), host),
    ]),
  ).toEqual(['ok', 'ok']);
  await expect(getProfile(stranger, host)).rejects.toMatchObject(UNAVAILABLE);
  await fixtures.createApprovedEvent({host});
  await expect(getProfile(stranger, host)).resolves.toHaveProperty(
    'userId',
    host.userId,
  );
});

test('answers alike for a blocked, blocking, suspended and unknown user', async () => {
  const {viewer, person, event} = await createAttendees();
  const suspendedUser = await fixtures.createUser();
  await fixtures.joinEvent([suspendedUser], event.id);
  const admin = await fixtures.getAdmin();
  await admin.api.suspendUser({params: suspendedUser, body: {reason: 'Spam'}});
  await viewer.api.blockUser({params: person});

  expect(
    await listOutcomes([
      getProfile(viewer, person),
      getProfile(person, viewer),
      getProfile(viewer, suspendedUser),
      getProfile(viewer, {userId: crypto.randomUUID()}),
    ]),
  ).toEqual(Array(4).fill('user_unavailable'));
});
