import {expect, test} from 'vitest';
import {
  createCityUsers,
  editEvent,
  findQueueEntry,
  listEventNotifications,
} from '../../../test/eventFixtures';
import {uploadPhoto} from '../../../test/mediaFiles';
import {buildEventRequest, fetchStatusCode} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';

const server = await startSuiteServer();
const {fixtures} = server;
const admin = await fixtures.getAdmin();

async function createEditedEvent() {
  const {host, guest} = await createCityUsers(server);
  const [oldCover, newCover] = await Promise.all([
    uploadPhoto(host),
    uploadPhoto(host),
  ]);
  const event = await fixtures.createApprovedEvent({
    host,
    title: 'Old title',
    coverId: oldCover.id,
  });
  await fixtures.joinEvent([guest], event.id);
  await editEvent(host, event, {
    title: 'Unreviewed title',
    description: 'Unreviewed text',
    categoryId: 'art',
    coverId: newCover.id,
  });
  return {
    host,
    guest,
    event,
    oldCover,
    newCover,
    request: buildEventRequest(event),
  };
}

test('stays invisible until approved, then renames the tribe and deletes the old cover', async () => {
  const {host, guest, event, oldCover, newCover, request} =
    await createEditedEvent();
  const publicResponses = await Promise.all([
    guest.api.getEvent(request),
    guest.api.listEvents(),
    guest.api.listOwnEvents(),
    ...[event.shareUrl!, event.calendarUrl!].map(async url =>
      (await fetch(url)).text(),
    ),
  ]);
  expect(JSON.stringify(publicResponses)).not.toMatch(
    new RegExp(`Unreviewed|${newCover.id}`),
  );
  expect(await findQueueEntry(admin, event)).toMatchObject({
    title: 'Old title',
    edit: {title: 'Unreviewed title', status: 'pending'},
  });

  await admin.api.approveEvent(request);

  expect(await host.api.getEvent(request)).toMatchObject({
    title: 'Unreviewed title',
    categoryId: 'art',
    cover: {id: newCover.id},
    edit: null,
  });
  expect((await guest.api.listTribes()).items).toMatchObject([
    {id: event.tribeId, name: 'Unreviewed title'},
  ]);
  expect(await listEventNotifications(host, event)).toContain(
    'event_approved:edit',
  );
  expect(
    await Promise.all([oldCover.url, newCover.url].map(fetchStatusCode)),
  ).toEqual([404, 200]);
});

test('leaves the event live when rejected, and shows the reason only to the host', async () => {
  const {host, guest, event, request} = await createEditedEvent();

  await admin.api.rejectEvent({...request, body: {reason: 'Misleading'}});

  expect(await guest.api.getEvent(request)).toMatchObject({
    status: 'approved',
    title: 'Old title',
    rejectReason: null,
    edit: null,
  });
  expect(await host.api.getEvent(request)).toMatchObject({
    edit: {status: 'rejected', rejectReason: 'Misleading'},
  });
  expect(await listEventNotifications(host, event)).toContain(
    'event_rejected:edit',
  );
  await expect(admin.api.approveEvent(request)).rejects.toMatchObject({
    code: 'already_reviewed',
  });
});

test.each(['restores the approved text', 'cancels'])(
  'is withdrawn with its cover when the host %s',
  async action => {
    const {host, event, oldCover, newCover, request} =
      await createEditedEvent();

    const result = await (action === 'cancels'
      ? host.api.cancelEvent(request)
      : editEvent(host, event));

    expect(result.edit).toBeNull();
    expect(await findQueueEntry(admin, event)).toBeUndefined();
    expect(
      await Promise.all([oldCover.url, newCover.url].map(fetchStatusCode)),
    ).toEqual([200, 404]);
  },
);
