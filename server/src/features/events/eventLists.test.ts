import {describe, expect, test} from 'vitest';
import {createCityUsers, listTitles} from '../../../test/eventFixtures';
import {buildEventRequest, listAllItems} from '../../../test/requests';
import {suspendUser} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {TEST_CITIES} from '../../../test/testDatabase';

const server = await startSuiteServer();
const {fixtures, clock} = server;

test('lists the ten named categories and Other, in order', async () => {
  const {items} = await server.anonymousApi.listCategories();

  expect(items.map(({name}) => name).join()).toBe(
    'Music,Fitness,Food & Cafes,Travel,Workshops,Networking,Outdoor,Art,Comedy,Nightlife,Other',
  );
});

describe('the city list', () => {
  test("holds only approved events of the viewer's city", async () => {
    const {host, guest, cityId} = await createCityUsers(server);
    const traveller = await fixtures.createUser();
    await fixtures.createApprovedEvent({host, title: 'Approved'});
    await fixtures.createApprovedEvent({title: 'Other city'});
    await fixtures.createPendingEvent({host, title: 'Pending'});
    await host.api.cancelEvent(
      buildEventRequest(
        await fixtures.createApprovedEvent({host, title: 'Cancelled'}),
      ),
    );

    expect(await listTitles(guest.api.listEvents())).toEqual(['Approved']);
    expect(
      await listTitles(traveller.api.listEvents({query: {cityId}})),
    ).toEqual(['Approved']);
  });

  test('pages by start time without repeating events that start together', async () => {
    clock.setTime('2030-05-01T00:00Z');
    const {host, guest} = await createCityUsers(server);
    for (const hour of [12, 10, 11, 11, 11]) {
      await fixtures.createApprovedEvent({
        host,
        startLocal: `2030-05-02T${hour}:00`,
        endLocal: '2030-05-02T20:00',
      });
    }

    const events = await listAllItems(cursor =>
      guest.api.listEvents({query: {cursor, limit: 2}}),
    );

    expect(events.map(({startLocal}) => startLocal.slice(11, 13))).toEqual([
      '10',
      '11',
      '11',
      '11',
      '12',
    ]);
    expect(new Set(events.map(({id}) => id)).size).toBe(5);
  });

  test('matches any of the selected categories', async () => {
    const {host, guest} = await createCityUsers(server);
    for (const categoryId of ['music', 'art', 'comedy'] as const) {
      await fixtures.createApprovedEvent({host, categoryId, title: categoryId});
    }
    const listCategoryTitles = async (categoryIds: string) =>
      (await listTitles(guest.api.listEvents({query: {categoryIds}}))).sort();

    expect(await listCategoryTitles('music,art')).toEqual(['art', 'music']);
    expect(await listCategoryTitles('')).toHaveLength(3);
    await expect(listCategoryTitles('opera')).rejects.toMatchObject({
      details: {field: 'categoryIds'},
    });
  });

  test.each([
    {city: TEST_CITIES.auckland, now: '2030-03-07T11:30Z'},
    // This week includes the change to daylight-saving time on 10 March.
    {city: TEST_CITIES.losAngeles, now: '2030-03-09T06:30Z'},
  ])(
    'ends Today and This week at midnight in $city.name, where the date differs from UTC',
    async ({city, now}) => {
      clock.setTime(now);
      const {host, guest} = await createCityUsers(server, city.id);
      const startTimes = [
        '2030-03-08T23:59',
        '2030-03-09T00:00',
        '2030-03-14T23:59',
        '2030-03-15T00:00',
      ];
      for (const startLocal of startTimes) {
        await fixtures.createApprovedEvent({
          host,
          title: startLocal,
          startLocal,
          endLocal: '2030-03-16T00:00',
        });
      }

      for (const [dateRange, count] of [
        ['today', 1],
        ['week', 3],
        ['any', 4],
      ] as const) {
        expect(
          await listTitles(guest.api.listEvents({query: {dateRange}})),
        ).toEqual(startTimes.slice(0, count));
      }
    },
  );

  test('keeps a running multi-day event under every date filter, and open to joins, until it ends', async () => {
    clock.setTime('2030-01-01T12:00Z');
    const {host, guest} = await createCityUsers(server);
    const event = await fixtures.createApprovedEvent({
      host,
      title: 'Festival',
      startLocal: '2030-01-04T18:00',
      endLocal: '2030-01-06T22:00',
    });

    clock.setTime('2030-01-05T12:00Z');
    for (const dateRange of ['today', 'week', 'any'] as const) {
      expect(
        await listTitles(guest.api.listEvents({query: {dateRange}})),
      ).toEqual(['Festival']);
    }
    await fixtures.joinEvent([guest], event.id);

    clock.setTime('2030-01-06T22:01Z');
    expect(await listTitles(guest.api.listEvents())).toEqual([]);
    await expect(fixtures.joinEvent([host], event.id)).rejects.toMatchObject({
      code: 'event_ended',
    });
    expect(await host.api.getEvent(buildEventRequest(event))).toMatchObject({
      attendeeCount: 1,
    });
  });
});

describe('visibility', () => {
  test('shows a pending, rejected or withdrawn event only to its host and to admins', async () => {
    const {host, guest} = await createCityUsers(server);
    const admin = await fixtures.getAdmin();
    const event = await fixtures.createPendingEvent({host});
    const request = buildEventRequest(event);

    async function expectPrivateEvent(status: string) {
      expect(await host.api.getEvent(request)).toMatchObject({
        status,
        tribeId: null,
        shareUrl: null,
      });
      expect(await admin.api.getEvent(request)).toMatchObject({status});
      await expect(guest.api.getEvent(request)).rejects.toMatchObject({
        code: 'not_found',
      });
      await expect(guest.api.listAttendees(request)).rejects.toMatchObject({
        code: 'not_found',
      });
      await expect(guest.api.cancelEvent(request)).rejects.toMatchObject({
        code: 'not_found',
      });
      await expect(fixtures.joinEvent([guest], event.id)).rejects.toMatchObject(
        {code: 'not_found'},
      );
    }

    await expectPrivateEvent('pending');
    await admin.api.rejectEvent({...request, body: {reason: 'No venue'}});
    await expectPrivateEvent('rejected');
    await host.api.cancelEvent(request);
    await expectPrivateEvent('cancelled');
  });

  test.each(['blocks the viewer', 'is blocked', 'is suspended'])(
    'hides the event from non-attendees, and only the host from attendees, when the host %s',
    async cause => {
      const {host, guest, cityId} = await createCityUsers(server);
      const attendee = await fixtures.createUser({cityId});
      const event = await fixtures.createApprovedEvent({host});
      await fixtures.joinEvent([host, attendee], event.id);
      if (cause === 'is suspended') {
        await suspendUser(await fixtures.getAdmin(), host, 'Spam');
      } else {
        for (const viewer of [guest, attendee]) {
          const [blocker, blocked] =
            cause === 'is blocked' ? [viewer, host] : [host, viewer];
          await blocker.api.blockUser({params: {userId: blocked.userId}});
        }
      }

      expect(await listTitles(guest.api.listEvents())).toEqual([]);
      await expect(
        guest.api.getEvent(buildEventRequest(event)),
      ).rejects.toMatchObject({code: 'not_found'});
      await expect(fixtures.joinEvent([guest], event.id)).rejects.toMatchObject(
        {code: 'not_found'},
      );
      const {items} = await attendee.api.listEvents();
      expect(items).toMatchObject([
        {host: null, hostId: null, attendeePreviews: [{}]},
      ]);
      expect(JSON.stringify(items)).not.toContain(host.userId);
    },
  );

  test('shows non-attendees four nameless avatars, and intent counts from three attendees up', async () => {
    const event = await fixtures.createApprovedEvent();
    const viewer = await fixtures.createUser();
    const users = await Promise.all(
      ['Ana', 'E\u0301va', '🇵🇹 Rui', 'Dev', 'Eli'].map(displayName =>
        fixtures.createUser({displayName}),
      ),
    );
    const request = buildEventRequest(event);

    await fixtures.joinEvent(
      users.slice(0, 2),
      event.id,
      'friends',
      'private note',
    );
    expect(await viewer.api.getEvent(request)).toMatchObject({
      attendeeCount: 2,
      intentCounts: null,
    });
    expect(await users[0]!.api.getEvent(request)).toMatchObject({
      intentCounts: {friends: 2},
    });

    await fixtures.joinEvent(users.slice(2, 3), event.id, 'explore');
    expect((await viewer.api.getEvent(request)).intentCounts).toEqual({
      friends: 2,
      activity_partners: 0,
      group: 0,
      explore: 1,
    });

    await fixtures.joinEvent(users.slice(3), event.id);
    const details = await viewer.api.getEvent(request);
    expect(details.attendeePreviews).toEqual(
      ['A', 'E\u0301', '🇵🇹', 'D'].map(initial => ({initial, avatar: null})),
    );
    expect(JSON.stringify(details)).not.toMatch(
      new RegExp(`private note|${users[0]!.userId}`),
    );
  });
});

test("sorts the viewer's events into going, hosting and past", async () => {
  clock.setTime('2030-06-01T00:00Z');
  const {host: viewer} = await createCityUsers(server);
  const buildTimes = (day: string) => ({
    startLocal: `2030-06-${day}T10:00`,
    endLocal: `2030-06-${day}T12:00`,
  });
  const attended = await fixtures.createApprovedEvent({
    title: 'Attended',
    ...buildTimes('02'),
  });
  const upcoming = await fixtures.createApprovedEvent({
    title: 'Upcoming',
    ...buildTimes('20'),
  });
  await fixtures.createApprovedEvent({
    host: viewer,
    title: 'Hosted',
    ...buildTimes('03'),
  });
  await fixtures.createPendingEvent({
    host: viewer,
    title: 'Never reviewed',
    ...buildTimes('04'),
  });
  await fixtures.createApprovedEvent({
    host: viewer,
    title: 'Hosting',
    ...buildTimes('21'),
  });
  await fixtures.joinEvent([viewer], attended.id);
  await fixtures.joinEvent([viewer], upcoming.id);

  clock.setTime('2030-06-10T00:00Z');

  expect(await listTitles(viewer.api.listOwnEvents())).toEqual(['Upcoming']);
  expect(
    await listTitles(viewer.api.listOwnEvents({query: {filter: 'hosting'}})),
  ).toEqual(['Never reviewed', 'Hosting']);
  expect(
    await listTitles(viewer.api.listOwnEvents({query: {filter: 'past'}})),
  ).toEqual(['Hosted', 'Attended']);
});
