import type {AttendeeListQuery} from '@samewhere/contract';
import {describe, expect, test} from 'vitest';
import {countAttendances, editEvent} from '../../../test/eventFixtures';
import type {TestUser} from '../../../test/fixtures';
import {buildEventRequest, listOutcomes} from '../../../test/requests';
import {suspendUser} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
} from '../../infrastructure/durations';
import {commitJoinRequests} from './joining';

const server = await startSuiteServer();
const {fixtures, clock} = server;

async function listTribeIds(user: TestUser) {
  return (await user.api.listTribes()).items.map(({id}) => id);
}

describe('joining and leaving', () => {
  test('counts the attendee once and keeps the tribe after leaving', async () => {
    const [event, user] = await Promise.all([
      fixtures.createApprovedEvent(),
      fixtures.createUser(),
    ]);
    const request = buildEventRequest(event);

    expect(
      await user.api.joinEvent({
        ...request,
        body: {intent: 'activity_partners', note: ' Hi '},
      }),
    ).toMatchObject({
      attendeeCount: 1,
      viewerAttendance: {intent: 'activity_partners', note: 'Hi'},
      viewerTribeStatus: 'member',
    });
    await Promise.all([
      user.api.leaveEvent(request),
      user.api.leaveEvent(request),
    ]);

    expect(await user.api.getEvent(request)).toMatchObject({
      attendeeCount: 0,
      viewerAttendance: null,
    });
    expect(await listTribeIds(user)).toEqual([event.tribeId]);
  });

  test('admits exactly the capacity when twenty people join at once', async () => {
    const event = await fixtures.createApprovedEvent({capacity: 5});
    const users = await fixtures.createUsers(20);

    const outcomes = await listOutcomes(
      users.map(user => fixtures.joinEvent([user], event.id)),
    );

    expect(outcomes).toEqual([
      ...Array(15).fill('event_full'),
      ...Array(5).fill('ok'),
    ]);
    expect(await countAttendances(server, event.id)).toBe(5);
    expect((await Promise.all(users.map(listTribeIds))).flat()).toHaveLength(5);
  });

  test('keeps the capacity when batches run at once, as they do on several instances', async () => {
    const event = await fixtures.createApprovedEvent({capacity: 5});
    const batches = await Promise.all(
      [3, 3, 3].map(count => fixtures.createUsers(count)),
    );

    const results = await Promise.all(
      batches.map(users =>
        commitJoinRequests(
          server.context,
          event.id,
          users.map(({userId}) => ({userId, intent: 'friends', note: ''})),
        ),
      ),
    );

    expect(results.map(refusals => refusals.size).sort()).toEqual([0, 1, 3]);
    expect(await countAttendances(server, event.id)).toBe(5);
  });

  test('creates one attendance when one person joins five times at once', async () => {
    const [event, user] = await Promise.all([
      fixtures.createApprovedEvent(),
      fixtures.createUser(),
    ]);

    await Promise.all(
      Array.from({length: 5}, () => fixtures.joinEvent([user], event.id)),
    );

    expect(await user.api.getEvent(buildEventRequest(event))).toMatchObject({
      attendeeCount: 1,
    });
  });

  test('lets an attendee of a full event change intent, and gives a vacated spot to the next person', async () => {
    const event = await fixtures.createApprovedEvent({capacity: 2});
    const users = await fixtures.createUsers(3);
    await fixtures.joinEvent(users.slice(0, 2), event.id);

    await expect(
      fixtures.joinEvent(users.slice(2), event.id),
    ).rejects.toMatchObject({code: 'event_full', statusCode: 409});
    await fixtures.joinEvent(users.slice(0, 2), event.id, 'explore');
    await users[0]!.api.leaveEvent(buildEventRequest(event));
    await fixtures.joinEvent(users.slice(2), event.id);

    expect(
      await users[2]!.api.getEvent(buildEventRequest(event)),
    ).toMatchObject({attendeeCount: 2, intentCounts: {friends: 1, explore: 1}});
  });

  test('accepts only one of a join and a capacity cut that conflict', async () => {
    const [host, ...guests] = await fixtures.createUsers(3);
    const event = await fixtures.createApprovedEvent({host});
    await fixtures.joinEvent(guests, event.id);

    const outcomes = await listOutcomes([
      editEvent(host!, event, {capacity: 2}),
      fixtures.joinEvent([host!], event.id),
    ]);

    expect(outcomes).toEqual([
      expect.stringMatching(/event_full|capacity_below_attendance/),
      'ok',
    ]);
  });

  test('does not return someone to a tribe that they left when they change intent', async () => {
    const [event, user] = await Promise.all([
      fixtures.createApprovedEvent(),
      fixtures.createUser(),
    ]);
    await fixtures.joinEvent([user], event.id);
    await user.api.leaveTribe({params: {tribeId: event.tribeId}});

    await fixtures.joinEvent([user], event.id, 'explore');

    expect(await listTribeIds(user)).toEqual([]);
  });

  test('keeps a banned member out of the tribe when they join the event again', async () => {
    const [host, user] = await Promise.all([
      fixtures.createUser(),
      fixtures.createUser(),
    ]);
    const event = await fixtures.createApprovedEvent({host});
    await fixtures.joinEvent([user], event.id);
    await host.api.removeTribeMember({
      params: {tribeId: event.tribeId, userId: user.userId},
    });

    await user.api.leaveEvent(buildEventRequest(event));
    await fixtures.joinEvent([user], event.id);

    expect(await user.api.getEvent(buildEventRequest(event))).toMatchObject({
      attendeeCount: 1,
      viewerTribeStatus: 'banned',
    });
    expect(await listTribeIds(user)).toEqual([]);
  });

  test('counts the note in code points', async () => {
    const [event, users] = await Promise.all([
      fixtures.createApprovedEvent(),
      fixtures.createUsers(1),
    ]);

    await expect(
      fixtures.joinEvent(users, event.id, 'friends', '🎷'.repeat(141)),
    ).rejects.toMatchObject({details: {field: 'note'}});
    await fixtures.joinEvent(users, event.id, 'friends', '🎷'.repeat(140));

    expect(await countAttendances(server, event.id)).toBe(1);
  });
});

describe("who's going", async () => {
  const event = await fixtures.createApprovedEvent();
  const request = buildEventRequest(event);

  async function createAttendee(
    displayName: string,
    intent: AttendeeListQuery['intent'],
    eventId = event.id,
  ) {
    const user = await fixtures.createUser({displayName});
    await fixtures.joinEvent([user], eventId, intent);
    return user;
  }

  await createAttendee('Łukasz', 'friends');
  await createAttendee('Inês Sá', 'explore');
  await createAttendee('100% Zoe\u0308', 'activity_partners');
  const viewer = await createAttendee('Мария', 'explore');
  await createAttendee('İpek', 'explore');

  async function listNames(
    query: Partial<AttendeeListQuery>,
  ): Promise<string[]> {
    const {items, nextCursor} = await viewer.api.listAttendees({
      ...request,
      query,
    });
    const names = items.map(({displayName}) => displayName);
    return nextCursor
      ? [...names, ...(await listNames({...query, cursor: nextCursor}))]
      : names;
  }

  test.each([1, 2, 3, 100])(
    "puts the viewer's intent first, then join order, with pages of %i",
    async limit => {
      expect(await listNames({limit})).toEqual([
        'Inês Sá',
        'Мария',
        'İpek',
        'Łukasz',
        '100% Zoe\u0308',
      ]);
    },
  );

  test('filters by intent', async () => {
    expect(await listNames({intent: 'friends'})).toEqual(['Łukasz']);
    expect(await listNames({intent: 'explore', search: 'k'})).toEqual(['İpek']);
  });

  test.each([
    [' INES  sa ', ['Inês Sá']],
    ['ine\u0302s', ['Inês Sá']],
    ['lukasz', ['Łukasz']],
    ['ipek', ['İpek']],
    ['zoë', ['100% Zoe\u0308']],
    ['мар', ['Мария']],
    ['%', ['100% Zoe\u0308']],
    ['_', []],
    ['＿', []],
    ['\\', []],
    ['sa ines', ['Inês Sá']],
  ])(
    'searches for "%s" without case, accents or wildcards',
    async (search, expectedNames) => {
      expect(await listNames({search})).toEqual(expectedNames);
    },
  );

  test('is refused to someone who has not joined, even an admin', async () => {
    await expect(
      (await fixtures.getAdmin()).api.listAttendees(request),
    ).rejects.toMatchObject({code: 'forbidden'});
  });

  test('closes seven days after the event', async () => {
    clock.setTime(addMilliseconds(event.endAt, 7 * DAY_MS - MINUTE_MS));
    expect(await listNames({})).toHaveLength(5);

    clock.advanceTime(MINUTE_MS);
    await expect(listNames({})).rejects.toMatchObject({code: 'event_ended'});
  });

  test('leaves blocked and suspended people out of the list, the avatars and the intent counts', async () => {
    const otherEvent = await fixtures.createApprovedEvent();
    const blocker = await createAttendee('Mira', 'friends', otherEvent.id);
    const blocked = await createAttendee('Ivo', 'friends', otherEvent.id);
    const {userId} = await createAttendee('Spammer', 'friends', otherEvent.id);
    await blocker.api.blockUser({params: {userId: blocked.userId}});
    await suspendUser(await fixtures.getAdmin(), {userId}, 'Spam');

    for (const {api, displayName} of [blocker, blocked]) {
      expect(
        (await api.listAttendees(buildEventRequest(otherEvent))).items,
      ).toMatchObject([{displayName}]);
      expect(await api.getEvent(buildEventRequest(otherEvent))).toMatchObject({
        attendeePreviews: [{initial: displayName[0]}],
        intentCounts: {friends: 1},
      });
    }
  });
});
