import {randomUUID} from 'node:crypto';
import {REPORT_LIMITS, reportTargetTypeSchema} from '@samewhere/contract';
import sql from 'sql-template-tag';
import {expect, test} from 'vitest';
import {createVideoFile, uploadPhoto} from '../../../../test/mediaFiles';
import {
  buildUserRequest,
  fetchStatusCode,
  listOutcomes,
} from '../../../../test/requests';
import {
  createEventChat,
  findReportGroup,
  reportTarget,
  resolveTarget,
  saveProfileFields,
} from '../../../../test/safetyFixtures';
import {startSuiteServer} from '../../../../test/suiteServer';
import {DAY_MS, HOUR_MS} from '../../../infrastructure/durations';
import {eraseExpiredEvidence} from './evidenceRetention';

const {fixtures, clock, context, database} = await startSuiteServer();
const admin = await fixtures.getAdmin();
test.each(reportTargetTypeSchema.options)(
  'refuses a report of an unknown %s',
  async targetType => {
    await expect(
      reportTarget(admin, targetType, randomUUID()),
    ).rejects.toMatchObject({
      code: targetType === 'user' ? 'user_unavailable' : 'not_found',
    });
  },
);

test('answers as for an unknown target when the reporter has no access to it', async () => {
  const {
    members: [host, member],
  } = await createEventChat(fixtures, ['Host', 'Member']);
  const stranger = await fixtures.createUser();
  const message = await member.sendMessage('Hello');
  const heldMessage = await member.sendMessage(
    'Map at https://example.com/ridge',
  );
  const pendingEvent = await fixtures.createPendingEvent({host});
  const privateTribe = await host.api.createTribe({
    body: {name: 'Private', description: '', visibility: 'invite'},
  });

  expect(
    await listOutcomes([
      reportTarget(stranger, 'tribe_message', message.id),
      reportTarget(host, 'tribe_message', heldMessage.id),
      reportTarget(stranger, 'event', pendingEvent.id),
      reportTarget(stranger, 'tribe', privateTribe.id),
      reportTarget(stranger, 'user', member.userId),
    ]),
  ).toEqual([...Array(4).fill('not_found'), 'user_unavailable']);
});

test("accepts a stranger's report of a public event, its tribe and its host, but not the host's own", async () => {
  const {
    eventId,
    tribeId,
    members: [host],
  } = await createEventChat(fixtures, ['Host']);
  const reportAll = (reporter: typeof admin) =>
    listOutcomes([
      reportTarget(reporter, 'event', eventId),
      reportTarget(reporter, 'tribe', tribeId),
      reportTarget(reporter, 'user', host.userId),
    ]);
  const message = await host.sendMessage('Welcome');

  expect(await reportAll(await fixtures.createUser())).toEqual([
    'ok',
    'ok',
    'ok',
  ]);
  expect(await reportAll(host)).toEqual(Array(3).fill('validation_failed'));
  await expect(
    reportTarget(host, 'tribe_message', message.id),
  ).rejects.toMatchObject({details: {field: 'targetId'}});
});

test('accepts reports in both directions after a block has ended the only contact', async () => {
  const {
    eventId,
    tribeId,
    members: [, mira, ivo],
  } = await createEventChat(fixtures, ['Host', 'Mira', 'Ivo']);
  await ivo.api.createConnection({body: {userId: mira.userId, mode: 'social'}});
  await ivo.api.leaveEvent({params: {eventId}});
  await ivo.api.leaveTribe({params: {tribeId}});
  await ivo.api.blockUser(buildUserRequest(mira));

  expect(
    await listOutcomes([
      reportTarget(mira, 'user', ivo.userId),
      reportTarget(ivo, 'user', mira.userId),
    ]),
  ).toEqual(['ok', 'ok']);
});

test('refuses a report of a stranger alike whether or not they have blocked the reporter', async () => {
  const [mira, stranger] = [
    await fixtures.createUser(),
    await fixtures.createUser(),
  ];
  const getRefusal = () =>
    reportTarget(mira, 'user', stranger.userId).catch(error => error.toBody());
  const refusal = await getRefusal();

  await stranger.api.blockUser(buildUserRequest(mira));

  expect(refusal).toMatchObject({code: 'user_unavailable'});
  expect(await getRefusal()).toEqual(refusal);
});

test('accepts a report of someone who unmatched and then left the event and its tribe', async () => {
  const modes = {social: true, romantic: true};
  const [mira, ivo] = [
    await fixtures.createUser({modes}),
    await fixtures.createUser({modes}),
  ];
  const {id: eventId, tribeId} = await fixtures.createApprovedEvent();
  await fixtures.joinEvent([mira, ivo], eventId);
  await mira.api.createConnection({
    body: {userId: ivo.userId, mode: 'romantic'},
  });
  const match = await ivo.api.createConnection({
    body: {userId: mira.userId, mode: 'romantic'},
  });
  await ivo.api.endConnection({params: {connectionId: match.id}});
  await ivo.api.leaveEvent({params: {eventId}});
  await ivo.api.leaveTribe({params: {tribeId}});

  await reportTarget(mira, 'user', ivo.userId);

  expect(await findReportGroup(admin, ivo.userId)).toMatchObject({
    reportCount: 1,
  });
});

test('keeps one open report per reporter, adds a new description, and accepts another after the decision', async () => {
  const {
    members: [mira, ivo],
  } = await createEventChat(fixtures, ['Mira', 'Ivo']);

  for (const text of [
    'Rude at the gate',
    'Rude at the gate',
    '',
    'Then followed me',
  ]) {
    await reportTarget(mira, 'user', ivo.userId, {text});
  }
  expect(await findReportGroup(admin, ivo.userId)).toMatchObject({
    reportCount: 1,
    text: 'Rude at the gate\n\nThen followed me',
  });

  await resolveTarget(admin, ivo.userId, {action: 'dismiss'});
  await reportTarget(mira, 'user', ivo.userId, {text: 'Again today'});
  expect(await findReportGroup(admin, ivo.userId)).toMatchObject({
    reportCount: 1,
    text: 'Again today',
  });
});

test('accepts 500 code points of text and refuses 501, naming the field', async () => {
  const {
    members: [mira, ivo],
  } = await createEventChat(fixtures, ['Mira', 'Ivo']);

  await reportTarget(mira, 'user', ivo.userId, {text: '😠'.repeat(500)});

  await expect(
    reportTarget(mira, 'user', ivo.userId, {text: 'a'.repeat(501)}),
  ).rejects.toMatchObject({
    code: 'validation_failed',
    details: {field: 'text'},
  });
});

test("keeps a message's text and image for admins only after its author deletes it", async () => {
  const {
    members: [host, author, lateReporter],
  } = await createEventChat(fixtures, ['Host', 'Gil', 'Late']);
  const upload = await uploadPhoto(author);
  const message = await author.sendMessage('Look at this', {
    imageId: upload.id,
  });
  await reportTarget(host, 'tribe_message', message.id);

  await author.removeMessage(message);

  const group = await findReportGroup(admin, message.id);
  expect(group).toMatchObject({
    contentStatus: 'removed',
    content: {text: 'Look at this'},
  });
  expect(await fetchStatusCode(group?.content.images[0]?.url)).toBe(200);
  expect(await fetchStatusCode(message.image?.url)).toBe(404);
  await expect(
    reportTarget(lateReporter, 'tribe_message', message.id),
  ).rejects.toMatchObject({code: 'message_unavailable'});
});

test("keeps a deleted account's reported photo and video for admins until the retention period ends", async () => {
  const {
    members: [mira, nico],
  } = await createEventChat(fixtures, ['Mira', 'Nico']);
  const photo = await uploadPhoto(nico);
  const video = await nico.api.uploadFile(await createVideoFile());
  await saveProfileFields(nico, {
    bio: 'Selling passes',
    photoIds: [photo.id],
    videoId: video.id,
  });
  await reportTarget(mira, 'user', nico.userId, {text: 'Not his photo'});
  expect(await fetchStatusCode(photo.url)).toBe(200);

  await nico.api.deleteAccount();

  const group = await findReportGroup(admin, nico.userId);
  expect(group).toMatchObject({
    targetUser: null,
    contentStatus: 'removed',
    content: {title: 'Nico', text: 'Selling passes'},
  });
  expect(await fetchStatusCode(group?.content.images[0]?.url)).toBe(200);
  expect(await fetchStatusCode(photo.url)).toBe(404);
  expect(await fetchStatusCode(group?.content.video?.url)).toBe(200);
  expect(await fetchStatusCode(video.url)).toBe(404);

  await resolveTarget(admin, nico.userId, {action: 'remove_content'});
  const countEvidenceRows = async () => {
    await eraseExpiredEvidence(context);
    return database.execute(sql`
      SELECT FROM uploads WHERE id IN (${photo.id}, ${video.id})
      UNION ALL SELECT FROM reports WHERE target_id = ${nico.userId} AND text || content_text || content_title <> ''`);
  };
  expect(await countEvidenceRows()).toBe(3);
  clock.advanceTime(REPORT_LIMITS.evidenceRetentionDays * DAY_MS);
  expect(await countEvidenceRows()).toBe(0);
});

test('refuses simultaneous reports past the hourly limit, but not a repeat or one in the next hour', async () => {
  const {maxReportsPerHour} = REPORT_LIMITS;
  const {
    eventId,
    members: [host, reporter],
  } = await createEventChat(fixtures, ['Host', 'Reporter']);
  const targets = await fixtures.createUsers(maxReportsPerHour);
  await fixtures.joinEvent(targets, eventId);
  await reportTarget(reporter, 'user', host.userId);

  const outcomes = await listOutcomes(
    targets.map(({userId}) => reportTarget(reporter, 'user', userId)),
  );

  expect(outcomes).toEqual([
    ...Array(maxReportsPerHour - 1).fill('ok'),
    'rate_limited',
  ]);
  await reportTarget(reporter, 'user', host.userId);
  await expect(reportTarget(reporter, 'event', eventId)).rejects.toMatchObject({
    details: {retryAfterSeconds: expect.any(Number)},
  });
  clock.advanceTime(HOUR_MS);
  await reportTarget(reporter, 'event', eventId);
});
