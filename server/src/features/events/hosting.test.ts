import {randomUUID} from 'node:crypto';
import {EVENT_LIMITS} from '@samewhere/contract';
import {describe, expect, test} from 'vitest';
import {
  buildEventInput,
  createCityUsers,
  editEvent,
  listEventNotifications,
  listTitles,
} from '../../../test/eventFixtures';
import {uploadPhoto} from '../../../test/mediaFiles';
import {
  buildEventRequest,
  fetchStatusCode,
  listOutcomes,
} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';
import {TEST_CITIES} from '../../../test/testDatabase';

const server = await startSuiteServer();
const {fixtures, clock} = server;

async function createAttendedEvent() {
  const {host, guest} = await createCityUsers(server);
  const event = await fixtures.createApprovedEvent({host});
  await host.api.markNotificationsRead();
  await fixtures.joinEvent([host, guest], event.id);
  return {host, guest, event, request: buildEventRequest(event)};
}

describe('submitting', () => {
  test.each([
    ['lisbon', '2030-01-10T19:30', '2030-01-10T19:30:00.000Z'],
    ['lisbon', '2030-07-10T19:30', '2030-07-10T18:30:00.000Z'],
    ['lisbon', '2030-03-31T02:00', '2030-03-31T01:00:00.000Z'],
    // This time occurs twice.
    ['lisbon', '2030-10-27T01:30', '2030-10-27T01:30:00.000Z'],
    ['auckland', '2030-01-10T00:15', '2030-01-09T11:15:00.000Z'],
    ['losAngeles', '2030-01-10T23:45', '2030-01-11T07:45:00.000Z'],
  ] as const)(
    'converts %s time %s to %s',
    async (cityName, startLocal, startAt) => {
      clock.setTime('2030-01-01T00:00Z');

      const event = await fixtures.createPendingEvent({
        cityId: TEST_CITIES[cityName].id,
        startLocal,
        endLocal: '2030-11-01T00:00',
      });

      expect(event).toMatchObject({
        startLocal,
        startAt,
        status: 'pending',
        attendeeCount: 0,
      });
    },
  );

  test.each([
    ['title', 'validation_failed', {title: ' \u200B '}],
    ['title', 'validation_failed', {title: 'x'.repeat(81)}],
    ['description', 'validation_failed', {description: 'a\0b'}],
    ['cityId', 'validation_failed', {cityId: '1'}],
    ['capacity', 'validation_failed', {capacity: 1}],
    ['capacity', 'validation_failed', {capacity: 5001}],
    ['startLocal', 'validation_failed', {startLocal: '2030-02-30T10:00'}],
    ['endLocal', 'validation_failed', {endLocal: '2030-03-01T10:00'}],
    ['endLocal', 'validation_failed', {endLocal: '2031-03-03T10:00'}],
    [
      'endLocal',
      'end_in_past',
      {startLocal: '2029-12-01T10:00', endLocal: '2029-12-31T23:59'},
    ],
    ['startLocal', 'nonexistent_local_time', {startLocal: '2030-03-31T01:30'}],
    ['endLocal', 'nonexistent_local_time', {endLocal: '2030-03-31T01:00'}],
    ['coverId', 'upload_unavailable', {coverId: randomUUID()}],
  ])(
    'refuses an invalid %s with %s (case %#)',
    async (field, code, changes) => {
      clock.setTime('2030-01-01T00:00Z');

      await expect(
        fixtures.createPendingEvent({
          startLocal: '2030-03-01T10:00',
          endLocal: '2030-04-01T10:00',
          ...changes,
        }),
      ).rejects.toMatchObject({code, details: {field}});
    },
  );

  test("refuses another user's upload as the cover", async () => {
    const {host, guest, event} = await createAttendedEvent();
    const {id: coverId} = await uploadPhoto(guest);

    const outcomes = await listOutcomes([
      fixtures.createPendingEvent({host, coverId}),
      editEvent(host, event, {coverId}),
    ]);

    expect(outcomes).toEqual(['upload_unavailable', 'upload_unavailable']);
  });

  test('treats a repeated clientEventId as a retry, and never overwrites a reviewed event with it', async () => {
    const [host, admin] = await Promise.all([
      fixtures.createUser(),
      fixtures.getAdmin(),
    ]);
    const body = {
      ...buildEventInput(await fixtures.createPendingEvent(), {title: 'First'}),
      clientEventId: randomUUID(),
    };
    const submitTitle = (title: string) =>
      host.api.createEvent({body: {...body, title}});
    const listHostedTitles = async () =>
      (
        await listTitles(host.api.listOwnEvents({query: {filter: 'hosting'}}))
      ).sort();

    await Promise.all([
      submitTitle('First'),
      submitTitle('First'),
      submitTitle('First'),
    ]);
    expect(await listHostedTitles()).toEqual(['First']);

    await admin.api.approveEvent(
      buildEventRequest(await submitTitle('Corrected')),
    );
    expect(await submitTitle('Corrected')).toMatchObject({status: 'approved'});

    await submitTitle('Second');
    expect(await listHostedTitles()).toEqual(['Corrected', 'Second']);
  });

  test('limits the pending events of one host, also when they arrive at once', async () => {
    const host = await fixtures.createUser();
    const {maxPendingEventsPerHost} = EVENT_LIMITS;

    const outcomes = await listOutcomes(
      Array.from({length: maxPendingEventsPerHost + 1}, () =>
        fixtures.createPendingEvent({host}),
      ),
    );

    expect(outcomes).toEqual([
      'limit_reached',
      ...Array(maxPendingEventsPerHost).fill('ok'),
    ]);
  });
});

describe('editing an approved event', () => {
  test.each(['venue', 'capacity', 'startLocal'] as const)(
    'applies a new %s at once and notifies attendees',
    async field => {
      const {host, guest, event, request} = await createAttendedEvent();
      const socket = await guest.connectSocket();
      const changes = {
        [field]: {
          venue: 'The Cellar',
          capacity: 10,
          startLocal: event.startLocal.replace('T19', 'T18'),
        }[field],
      };

      expect(await editEvent(host, event, changes)).toMatchObject({
        status: 'approved',
        edit: null,
      });

      expect(await guest.api.getEvent(request)).toMatchObject(changes);
      expect(await listEventNotifications(guest, event)).toEqual([
        'event_changed',
      ]);
      expect(await listEventNotifications(host, event)).toEqual([
        'event_approved',
      ]);
      await socket.waitForEvent('cache:invalidate', ({resources}) =>
        resources.includes('events'),
      );
    },
  );

  test('notifies nobody when nothing changed', async () => {
    const {host, guest, event} = await createAttendedEvent();

    await editEvent(host, event);

    expect(await listEventNotifications(guest, event)).toEqual([]);
  });

  test('refuses another user, another city, a capacity below the attendance, and an ended event', async () => {
    const {host, guest, event, request} = await createAttendedEvent();
    await fixtures.joinEvent(await fixtures.createUsers(1), event.id);

    await expect(editEvent(guest, event)).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expect(guest.api.cancelEvent(request)).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expect(
      editEvent(host, event, {cityId: TEST_CITIES.lima.id}),
    ).rejects.toMatchObject({details: {field: 'cityId'}});
    await expect(editEvent(host, event, {capacity: 2})).rejects.toMatchObject({
      code: 'capacity_below_attendance',
    });

    clock.setTime(event.endAt);
    await expect(
      editEvent(host, event, {endLocal: event.endLocal.replace('T22', 'T23')}),
    ).rejects.toMatchObject({code: 'event_ended'});
    await expect(host.api.cancelEvent(request)).rejects.toMatchObject({
      code: 'event_ended',
    });
  });
});

describe('cancelling', () => {
  test('notifies attendees once, keeps their tribe, and ends joins and edits', async () => {
    const {host, guest, event, request} = await createAttendedEvent();
    const stranger = await fixtures.createUser();

    await host.api.cancelEvent(request);
    await guest.api.markNotificationsRead();
    await host.api.cancelEvent(request);

    expect(await listEventNotifications(guest, event)).toEqual([
      'event_cancelled',
    ]);
    expect(await listEventNotifications(host, event)).toEqual([
      'event_approved',
    ]);
    expect((await guest.api.listOwnEvents()).items).toMatchObject([
      {status: 'cancelled', viewerTribeStatus: 'member'},
    ]);
    expect(
      await listOutcomes([
        fixtures.joinEvent([stranger], event.id),
        editEvent(host, event),
        guest.api.listAttendees(request),
      ]),
    ).toEqual(Array(3).fill('event_cancelled'));
  });

  test('follows from deleting the account, which also frees its spots and deletes its unpublished events', async () => {
    const {host, guest, event, request} = await createAttendedEvent();
    const cover = await uploadPhoto(host);
    const pendingEvent = await fixtures.createPendingEvent({
      host,
      coverId: cover.id,
    });
    const otherEvent = await fixtures.createApprovedEvent();
    await fixtures.joinEvent([host], otherEvent.id);

    await host.api.deleteAccount();

    expect(await guest.api.getEvent(request)).toMatchObject({
      status: 'cancelled',
      host: null,
      attendeeCount: 1,
    });
    expect(await listEventNotifications(guest, event)).toEqual([
      'event_cancelled',
    ]);
    expect(
      await guest.api.getEvent(buildEventRequest(otherEvent)),
    ).toMatchObject({attendeeCount: 0});
    await expect(
      (await fixtures.getAdmin()).api.getEvent(buildEventRequest(pendingEvent)),
    ).rejects.toMatchObject({code: 'not_found'});
    expect(await fetchStatusCode(cover.url)).toBe(404);
  });
});
