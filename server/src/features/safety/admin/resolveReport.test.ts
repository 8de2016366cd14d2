import {expect, test} from 'vitest';
import {
  findTablesContaining,
  signInByEmail,
} from '../../../../test/accountFixtures';
import {createVideoFile, uploadPhoto} from '../../../../test/mediaFiles';
import {
  buildUserRequest,
  fetchStatusCode,
  listOutcomes,
} from '../../../../test/requests';
import {
  createEventChat,
  findReportGroup,
  getReportRequest,
  listActionsAbout,
  readPeopleListsAsText,
  reportMessage,
  reportTarget,
  resolveTarget,
  saveProfileFields,
} from '../../../../test/safetyFixtures';
import {startSuiteServer} from '../../../../test/suiteServer';
import {hashIdentity} from '../../auth/identities';
import {deleteExpiredPlaceholders} from '../../auth/retainedSanctions';

const server = await startSuiteServer();
const {fixtures} = server;
const admin = await fixtures.getAdmin();
const otherAdmin = await fixtures.createUser({role: 'admin'});
const getLatestNotification = async ({api}: typeof admin) =>
  (await api.listNotifications()).items[0];

test('removes a reported message and tells its author', async () => {
  const {
    members: [host, gil],
  } = await createEventChat(fixtures, ['Host', 'Gil']);
  const message = await gil.sendMessage('Not for this group');
  await reportMessage([host], message.id);

  await resolveTarget(admin, message.id, {action: 'remove_content'});

  expect(await host.listHistory()).toMatchObject([
    {status: 'removed', text: ''},
  ]);
  expect(await getLatestNotification(gil)).toMatchObject({
    variant: 'message_removed',
    actor: null,
  });
  expect(await findReportGroup(admin, message.id)).toBeUndefined();
});

test.each([
  ['dismiss', 'dismiss_reports'],
  ['remove_content', 'remove_message'],
] as const)(
  'logs %s and restores nothing when the author has already deleted the message',
  async (action, loggedAction) => {
    const {
      members: [host, gil],
    } = await createEventChat(fixtures, ['Host', 'Gil']);
    const message = await gil.sendMessage('Not for this group');
    await reportMessage([host], message.id);
    await gil.removeMessage(message);

    await resolveTarget(admin, message.id, {action});

    expect(await host.listHistory()).toMatchObject([{status: 'removed'}]);
    expect(await listActionsAbout(admin, gil)).toEqual([loggedAction]);
  },
);

test('cancels a reported event and tells its host and attendees', async () => {
  const {eventId, members} = await createEventChat(fixtures, ['Host', 'Ines']);
  await reportTarget(members[1], 'event', eventId);

  await resolveTarget(admin, eventId, {action: 'remove_content'});

  expect((await members[1].api.listEvents()).items).toEqual([]);
  for (const member of members) {
    expect(await getLatestNotification(member)).toMatchObject({
      type: 'event_cancelled',
      refId: eventId,
    });
  }
  expect(await listActionsAbout(admin, members[0])).toEqual([
    'approve_event',
    'cancel_event',
  ]);
});

test("closes a reported tribe, and keeps a dismissal out of the tribe's own log", async () => {
  const {
    tribeId,
    members: [host, ines],
  } = await createEventChat(fixtures, ['Host', 'Ines']);
  await reportTarget(ines, 'tribe', tribeId);
  await resolveTarget(admin, tribeId, {action: 'dismiss'});
  await reportTarget(ines, 'tribe', tribeId);

  await resolveTarget(admin, tribeId, {action: 'remove_content'});

  await expect(host.sendMessage('Still here?')).rejects.toMatchObject({
    code: 'tribe_closed',
  });
  expect(await getLatestNotification(ines)).toMatchObject({
    variant: 'tribe_closed',
  });
  expect(
    (await host.api.listTribeActions({params: {tribeId}})).items,
  ).toMatchObject([{action: 'close_tribe'}]);
});

test("clears a reported profile's bio, notes, photos and video, and keeps the account", async () => {
  const scenario = await createEventChat(fixtures, ['Host', 'Nico']);
  const [host, nico] = scenario.members;
  const photo = await uploadPhoto(nico);
  const video = await nico.api.uploadFile(await createVideoFile());
  await saveProfileFields(nico, {
    bio: 'Passes for sale',
    photoIds: [photo.id],
    videoId: video.id,
  });
  await fixtures.joinEvent(
    [nico],
    scenario.eventId,
    'friends',
    'Passes here too',
  );
  await reportTarget(host, 'user', nico.userId);

  await resolveTarget(admin, nico.userId, {action: 'remove_content'});

  expect(await host.api.getProfile(buildUserRequest(nico))).toMatchObject({
    displayName: 'Nico',
    bio: '',
    photos: [],
    video: null,
  });
  expect(await readPeopleListsAsText(host, scenario)).not.toContain('Passes');
  expect(await fetchStatusCode(photo.url)).toBe(404);
  expect(await fetchStatusCode(video.url)).toBe(404);
  expect(await getLatestNotification(nico)).toMatchObject({
    type: 'profile_cleared',
  });
});

test('suspends the author with a default reason and removes the reported message for good', async () => {
  const {
    members: [host, gil],
  } = await createEventChat(fixtures, ['Host', 'Gil']);
  const message = await gil.sendMessage('Not for this group');
  await reportMessage([host], message.id);

  await resolveTarget(admin, message.id, {action: 'suspend_user'});

  await expect(gil.api.getAccount()).rejects.toMatchObject({
    code: 'suspended',
    details: {reason: 'Harassing other people.'},
  });
  await admin.api.liftSuspension(buildUserRequest(gil));
  expect(await host.listHistory()).toMatchObject([{status: 'removed'}]);
});

test.each([
  [false, 'approved'],
  [true, 'cancelled'],
])(
  "suspends an event's host with removeContent=%s, leaving the event %s",
  async (removeContent, status) => {
    const {
      eventId,
      members: [host, ines],
    } = await createEventChat(fixtures, ['Host', 'Ines']);
    await reportTarget(ines, 'event', eventId);

    await resolveTarget(admin, eventId, {
      action: 'suspend_user',
      reason: 'Invented event.',
      removeContent,
    });

    await expect(host.api.getAccount()).rejects.toMatchObject({
      details: {reason: 'Invented event.'},
    });
    expect(await ines.api.getEvent({params: {eventId}})).toMatchObject({
      status,
    });
  },
);

async function createReportedDeletedAccount() {
  const {
    members: [host, gil],
  } = await createEventChat(fixtures, ['Host', 'Gil']);
  await reportTarget(host, 'user', gil.userId);
  await gil.api.deleteAccount();
  return gil;
}

test.each(['before', 'after'])(
  'suspends a reported user who deleted their account, %s they sign up again',
  async order => {
    const gil = await createReportedDeletedAccount();
    await deleteExpiredPlaceholders(server.context);
    if (order === 'after') {
      await signInByEmail(server, gil.email);
    }
    expect(await findReportGroup(admin, gil.userId)).toMatchObject({
      targetUser: null,
      canSuspend: true,
    });

    await resolveTarget(admin, gil.userId, {action: 'suspend_user'});

    await deleteExpiredPlaceholders(server.context);
    await expect(signInByEmail(server, gil.email)).rejects.toMatchObject({
      code: 'suspended',
    });
  },
);

test("erases a deleted account's identity hash once its reports are dismissed", async () => {
  const gil = await createReportedDeletedAccount();
  const identityHash = hashIdentity(server.context, {
    provider: 'email',
    subject: gil.email,
  });
  expect(await findTablesContaining(server, identityHash)).toEqual([
    'retained_identities',
  ]);

  await resolveTarget(admin, gil.userId, {action: 'dismiss'});
  await server.app.jobRunner.runDueJobs();

  expect(await findTablesContaining(server, identityHash)).toEqual([]);
});

test.each(['user', 'tribe_message', 'event', 'tribe'] as const)(
  'applies one of several simultaneous decisions about a %s',
  async targetType => {
    const {
      eventId,
      tribeId,
      members: [host, ines],
    } = await createEventChat(fixtures, ['Host', 'Ines']);
    const message = await host.sendMessage('Welcome');
    const targetId = {
      user: host.userId,
      tribe_message: message.id,
      event: eventId,
      tribe: tribeId,
    }[targetType];
    await reportTarget(ines, targetType, targetId);
    const request = await getReportRequest(admin, targetId);

    const outcomes = await listOutcomes(
      [admin, otherAdmin].flatMap(({api}) =>
        (['dismiss', 'remove_content'] as const).map(action =>
          api.resolveReport({...request, body: {action}}),
        ),
      ),
    );

    expect(outcomes).toEqual([...Array(3).fill('already_reviewed'), 'ok']);
    expect(await listActionsAbout(admin, host)).toEqual([
      'approve_event',
      expect.any(String),
    ]);
    await expect(admin.api.getReport(request)).rejects.toMatchObject({
      code: 'already_reviewed',
    });
  },
);

test("applies either a host's Keep or an admin's simultaneous suspension", async () => {
  const {
    tribeId,
    members: [host, gil, ines],
  } = await createEventChat(fixtures, ['Host', 'Gil', 'Ines']);
  const {id: messageId} = await gil.sendMessage('Not for this group');
  await reportMessage([ines], messageId);
  const request = await getReportRequest(admin, messageId);

  const outcomes = await listOutcomes([
    admin.api.resolveReport({...request, body: {action: 'suspend_user'}}),
    host.api.reviewTribeMessage({
      params: {tribeId, messageId},
      body: {decision: 'keep'},
    }),
  ]);

  expect(outcomes).toEqual(['already_reviewed', 'ok']);
  expect([
    ['dismiss_reports'],
    ['remove_message', 'suspend_user'],
  ]).toContainEqual(await listActionsAbout(admin, gil));
});
