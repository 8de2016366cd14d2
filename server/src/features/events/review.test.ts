import sql from 'sql-template-tag';
import {describe, expect, test} from 'vitest';
import {
  createCityUsers,
  editEvent,
  findQueueEntry,
  listEventNotifications,
} from '../../../test/eventFixtures';
import {buildEventRequest, listOutcomes} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';
import {DAY_MS, MINUTE_MS} from '../../infrastructure/durations';

const server = await startSuiteServer();
const {fixtures, clock} = server;
const admin = await fixtures.getAdmin();

function listLoggedActions({userId}: {userId: string}) {
  return server.database.queryRows(
    sql`SELECT action, actor_id, detail FROM moderation_actions WHERE target_user_id = ${userId}`,
  );
}

describe('a new event', () => {
  test('gets a tribe owned by the host, a notification and a log entry when approved', async () => {
    const {host, guest} = await createCityUsers(server);

    const event = await fixtures.createApprovedEvent({
      host,
      title: 'x'.repeat(80),
    });

    expect((await guest.api.listEvents()).items).toMatchObject([
      {tribeId: event.tribeId, attendeeCount: 0},
    ]);
    expect((await host.api.listTribes()).items).toMatchObject([
      {id: event.tribeId, name: event.title, kind: 'event', role: 'owner'},
    ]);
    expect(await listEventNotifications(host, event)).toEqual([
      'event_approved',
    ]);
    expect(await listLoggedActions(host)).toEqual([
      {action: 'approve_event', actorId: admin.userId, detail: event.title},
    ]);
    expect(await findQueueEntry(admin, event)).toBeUndefined();
  });

  test('can be approved by its host only when the host is an admin', async () => {
    const host = await fixtures.createUser();
    const request = buildEventRequest(
      await fixtures.createPendingEvent({host}),
    );

    expect(
      await listOutcomes([
        host.api.approveEvent(request),
        host.api.rejectEvent({...request, body: {reason: 'No'}}),
        host.api.listPendingEvents(),
      ]),
    ).toEqual(Array(3).fill('forbidden'));
    expect(await fixtures.createApprovedEvent({host: admin})).toMatchObject({
      status: 'approved',
    });
  });

  test('shows the host the reason for a rejection, and returns to the queue when resubmitted', async () => {
    const host = await fixtures.createUser();
    const event = await fixtures.createPendingEvent({host});

    await admin.api.rejectEvent({
      ...buildEventRequest(event),
      body: {reason: 'Name the venue'},
    });
    expect(await host.api.getEvent(buildEventRequest(event))).toMatchObject({
      status: 'rejected',
      rejectReason: 'Name the venue',
    });
    expect(await listEventNotifications(host, event)).toEqual([
      'event_rejected',
    ]);
    expect(await findQueueEntry(admin, event)).toBeUndefined();

    await editEvent(host, event, {venue: 'The Cellar'});
    expect(await findQueueEntry(admin, event)).toMatchObject({
      status: 'pending',
      rejectReason: null,
      venue: 'The Cellar',
    });
  });

  test('has one outcome when several admins decide at once', async () => {
    const [host, otherAdmin] = await Promise.all([
      fixtures.createUser(),
      fixtures.createUser({role: 'admin'}),
    ]);
    const event = await fixtures.createPendingEvent({host});
    const request = buildEventRequest(event);

    const outcomes = await listOutcomes(
      [admin, otherAdmin].flatMap(({api}) => [
        api.approveEvent(request),
        api.rejectEvent({...request, body: {reason: 'No'}}),
      ]),
    );

    const {status} = await host.api.getEvent(request);
    expect(outcomes).toEqual([...Array(3).fill('already_reviewed'), 'ok']);
    expect(await listEventNotifications(host, event)).toEqual([
      `event_${status}`,
    ]);
    expect(await listLoggedActions(host)).toHaveLength(1);
    expect((await host.api.listTribes()).items).toHaveLength(
      status === 'approved' ? 1 : 0,
    );
  });

  test('leaves the queue and cannot be approved once it has ended or its host is suspended', async () => {
    const [suspendedEvent, endedEvent] = await Promise.all([
      fixtures.createPendingEvent(),
      fixtures.createPendingEvent(),
    ]);

    await admin.api.suspendUser({
      params: {userId: suspendedEvent.hostId!},
      body: {reason: 'Spam'},
    });
    expect(await findQueueEntry(admin, suspendedEvent)).toBeUndefined();
    await expect(
      admin.api.approveEvent(buildEventRequest(suspendedEvent)),
    ).rejects.toMatchObject({code: 'user_unavailable'});

    clock.setTime(endedEvent.endAt);
    expect(await findQueueEntry(admin, endedEvent)).toBeUndefined();
    await expect(
      admin.api.approveEvent(buildEventRequest(endedEvent)),
    ).rejects.toMatchObject({code: 'event_ended'});
  });

  test('stays reviewable, without its host, when the host blocks the admin', async () => {
    const host = await fixtures.createUser();
    const event = await fixtures.createPendingEvent({host});

    await host.api.blockUser({params: {userId: admin.userId}});

    expect(await findQueueEntry(admin, event)).toMatchObject({host: null});
    expect(
      await admin.api.approveEvent(buildEventRequest(event)),
    ).toMatchObject({status: 'approved'});
  });
});

test.each(['createPendingEvent', 'createApprovedEvent'] as const)(
  'refuses a decision on content that changed after the admin read it (%s)',
  async fixtureName => {
    const host = await fixtures.createUser();
    const event = await fixtures[fixtureName]({host});
    const approveRevision = (revision?: number) =>
      admin.api.approveEvent({...buildEventRequest(event), body: {revision}});
    await editEvent(host, event, {title: 'Harmless'});
    const readEntry = await findQueueEntry(admin, event);

    await editEvent(host, event, {title: 'Swapped'});

    await expect(approveRevision(readEntry!.revision)).rejects.toMatchObject({
      code: 'changed_since_viewed',
    });
    expect(
      await approveRevision((await findQueueEntry(admin, event))!.revision),
    ).toMatchObject({title: 'Swapped'});
  },
);

test('lists the queue oldest first with its total, and an edit keeps its position', async () => {
  clock.advanceTime(100 * DAY_MS);
  const host = await fixtures.createUser();
  await fixtures.createApprovedEvent({host});
  const first = await fixtures.createPendingEvent({host});
  clock.advanceTime(MINUTE_MS);
  const second = await fixtures.createPendingEvent({host});
  await editEvent(host, first, {title: 'Edited'});

  const page = await admin.api.listPendingEvents({query: {limit: 1}});

  expect(page).toMatchObject({
    totalCount: 2,
    items: [{id: first.id, hostApprovedEventCount: 1}],
  });
  expect(
    await admin.api.listPendingEvents({query: {cursor: page.nextCursor!}}),
  ).toMatchObject({items: [{id: second.id}], nextCursor: null});
});
