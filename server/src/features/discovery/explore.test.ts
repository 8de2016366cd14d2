import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {
  createEventScenario,
  listExploreUserIds,
  sendConnect,
  sendSkip,
} from '../../../test/discoveryFixtures';
import {suspendUser} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {TEST_CITIES} from '../../../test/testDatabase';

const server = await startSuiteServer();
const {fixtures} = server;
const getIds = (...users) => users.map(user => user.userId);

test('shows a co-attendee and nobody who shares no event', async () => {
  const {addAttendee} = await createEventScenario(fixtures);
  const viewer = await addAttendee();
  const attendee = await addAttendee();
  await (await createEventScenario(fixtures)).addAttendee();

  expect(await listExploreUserIds(viewer)).toEqual([attendee.userId]);
});

test('ranks by shared intent, then shared events, then related intent, and says so on each card', async () => {
  const first = await createEventScenario(fixtures);
  const second = await createEventScenario(fixtures);
  const viewer = await first.addAttendee({intent: 'friends'});
  const unrelated = await first.addAttendee({intent: 'explore'});
  const related = await first.addAttendee({intent: 'group'});
  // Has each of the viewer's intents, but never at the same event.
  const crossed = await first.addAttendee({intent: 'explore'});
  const sameOnce = await first.addAttendee({intent: 'friends'});
  const sameTwice = await first.addAttendee({intent: 'explore'});
  await fixtures.joinEvent(
    [viewer, sameTwice],
    second.event.id,
    'explore',
    'New here',
  );
  await fixtures.joinEvent([crossed], second.event.id, 'friends');

  const {items} = await viewer.api.listExploreCards({query: {mode: 'social'}});

  expect(
    items.map(({userId, reason}) => [
      userId,
      reason.hasSharedIntent,
      reason.sharedEventCount,
      reason.hasRelatedIntent,
    ]),
  ).toEqual([
    [sameTwice.userId, true, 2, false],
    [sameOnce.userId, true, 1, false],
    [crossed.userId, false, 2, false],
    [related.userId, false, 1, true],
    [unrelated.userId, false, 1, false],
  ]);
  expect(items[0].sharedEvents).toMatchObject([
    {
      id: second.event.id,
      viewerIntent: 'explore',
      intent: 'explore',
      note: 'New here',
    },
    {id: first.event.id, viewerIntent: 'friends', intent: 'explore'},
  ]);
});

test('re-ranks as soon as the viewer changes intent', async () => {
  const {event, addAttendee} = await createEventScenario(fixtures);
  const viewer = await addAttendee();
  const friend = await addAttendee({intent: 'friends'});
  const explorer = await addAttendee({intent: 'explore'});
  expect(await listExploreUserIds(viewer)).toEqual(getIds(friend, explorer));

  await fixtures.joinEvent([viewer], event.id, 'explore');

  expect(await listExploreUserIds(viewer)).toEqual(getIds(explorer, friend));
});

test.each([
  ['social', 'romantic'],
  ['romantic', 'social'],
])(
  'removes a person from %s only, and stops them browsing it, when they turn it off',
  async (mode, otherMode) => {
    const {addAttendee} = await createEventScenario(fixtures);
    const viewer = await addAttendee();
    const person = await addAttendee();

    await person.api.updateProfileSettings({body: {modes: {[mode]: false}}});

    expect(await listExploreUserIds(viewer, mode)).toEqual([]);
    expect(await listExploreUserIds(viewer, otherMode)).toEqual([
      person.userId,
    ]);
    await expect(listExploreUserIds(person, mode)).rejects.toMatchObject({
      code: 'mode_disabled',
    });
    await expect(
      person.api.getExploreSummary({query: {mode}}),
    ).rejects.toMatchObject({code: 'mode_disabled'});
  },
);

test('omits blocked and suspended people from the cards and the counts', async () => {
  const {addAttendee} = await createEventScenario(fixtures);
  const [viewer, blocked, blocker, suspended] = await Promise.all(
    [1, 2, 3, 4].map(() => addAttendee()),
  );
  await sendSkip(viewer, blocker);
  await viewer.api.blockUser({params: {userId: blocked.userId}});
  await blocker.api.blockUser({params: {userId: viewer.userId}});
  await suspendUser(await fixtures.getAdmin(), suspended);

  expect(await listExploreUserIds(viewer)).toEqual([]);
  expect(
    await viewer.api.getExploreSummary({query: {mode: 'social'}}),
  ).toMatchObject({peopleCount: 0, hasSkippedPeople: false});
});

test('keeps the attendees of a running event until it ends', async () => {
  const {event, addAttendee} = await createEventScenario(fixtures);
  const viewer = await addAttendee();
  const attendee = await addAttendee();

  server.clock.setTime(new Date(Date.parse(event.endAt) - 60_000));
  expect(await listExploreUserIds(viewer)).toEqual([attendee.userId]);
  server.clock.setTime(event.endAt);
  expect(await listExploreUserIds(viewer)).toEqual([]);
});

test("covers only events in the viewer's current city", async () => {
  const {addAttendee} = await createEventScenario(fixtures);
  const viewer = await addAttendee();
  const attendee = await addAttendee();

  await viewer.api.updateProfileSettings({body: {cityId: TEST_CITIES.lima.id}});

  expect(await listExploreUserIds(viewer)).toEqual([]);
  expect(
    (await viewer.api.getExploreSummary({query: {mode: 'social'}})).events,
  ).toEqual([]);
  expect(await listExploreUserIds(attendee)).toEqual([viewer.userId]);
});

test('keeps skips and Connects per mode, and restores skipped people only', async () => {
  const {addAttendee} = await createEventScenario(fixtures);
  const noor = await addAttendee();
  const ivo = await addAttendee();
  const lena = await addAttendee({intent: 'group'});
  const tomas = await addAttendee({intent: 'explore'});
  await sendSkip(noor, ivo);
  await sendSkip(noor, ivo);
  await sendConnect(noor, lena);

  expect(await listExploreUserIds(noor)).toEqual([tomas.userId]);
  expect(await listExploreUserIds(noor, 'romantic')).toEqual(
    getIds(ivo, lena, tomas),
  );
  expect(
    await noor.api.getExploreSummary({query: {mode: 'social'}}),
  ).toMatchObject({peopleCount: 3, hasSkippedPeople: true});

  await noor.api.deleteSkip({
    params: {userId: ivo.userId},
    query: {mode: 'social'},
  });
  expect(await listExploreUserIds(noor)).toEqual(getIds(ivo, tomas));

  await sendSkip(noor, tomas);
  await sendSkip(noor, tomas, 'romantic');
  await noor.api.deleteAllSkips({query: {mode: 'social'}});
  expect(await listExploreUserIds(noor)).toEqual(getIds(ivo, tomas));
  expect(await listExploreUserIds(noor, 'romantic')).toEqual(getIds(ivo, lena));
});

test('counts each person once, and stops counting at 100', async () => {
  const first = await createEventScenario(fixtures);
  const second = await createEventScenario(fixtures);
  const [viewer, attendee] = await Promise.all(
    Array.from({length: 100}, () => first.addAttendee()),
  );
  await fixtures.joinEvent([viewer, attendee], second.event.id);
  const getSummary = () =>
    viewer.api.getExploreSummary({query: {mode: 'social'}});
  expect(await getSummary()).toMatchObject({peopleCount: 99});

  await Promise.all([first.addAttendee(), first.addAttendee()]);

  expect(await getSummary()).toMatchObject({peopleCount: 100});
});

test('accepts a skip of an unknown user', async () => {
  const viewer = await fixtures.createUser();
  await expect(
    sendSkip(viewer, {userId: randomUUID()}),
  ).resolves.toBeUndefined();
});

test('filters by event and intent, shows the matching event first and keeps the full reason', async () => {
  const first = await createEventScenario(fixtures);
  const second = await createEventScenario(fixtures);
  const viewer = await first.addAttendee();
  const both = await first.addAttendee();
  const explorer = await first.addAttendee({intent: 'explore'});
  const eventId = second.event.id;
  await fixtures.joinEvent([viewer], eventId);
  await fixtures.joinEvent([both], eventId, 'explore');

  const {items} = await viewer.api.listExploreCards({
    query: {mode: 'social', eventId},
  });

  expect(items).toMatchObject([
    {
      userId: both.userId,
      reason: {hasSharedIntent: true, sharedEventCount: 2},
      sharedEvents: [{id: eventId}, {id: first.event.id}],
    },
  ]);
  expect(
    await listExploreUserIds(viewer, 'social', {intent: 'explore'}),
  ).toEqual(getIds(both, explorer));
  expect(
    await listExploreUserIds(viewer, 'social', {eventId, intent: 'friends'}),
  ).toEqual([]);
  expect(await listExploreUserIds(explorer, 'social', {eventId})).toEqual([]);
});

test('discloses no birth date, mode, preference or activity on a card', async () => {
  const {addAttendee} = await createEventScenario(fixtures);
  const viewer = await addAttendee();
  await addAttendee();

  const {items} = await viewer.api.listExploreCards({
    query: {mode: 'romantic'},
  });

  expect(Object.keys(items[0]).sort().join()).toBe(
    'age,avatar,bio,displayName,photos,reason,sharedEvents,userId',
  );
  expect(Object.keys(items[0].reason).sort().join()).toBe(
    'hasRelatedIntent,hasSharedIntent,sharedEventCount',
  );
});
