import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {signInCodeSchema} from '@samewhere/contract';
import sharp from 'sharp';
import {afterEach, expect, test, vi} from 'vitest';
import {createChatTribe} from '../chatFixtures';
import {
  connectRelayClient,
  registerRandomKey,
  startConversation,
} from '../conversationFixtures';
import {
  createEventScenario,
  listExploreUserIds,
  sendConnect,
  sendSkip,
} from '../discoveryFixtures';
import {
  createPhotoFile,
  createVideoFile,
  downloadFile,
  listStoredFiles,
  VIDEO_LOCATION,
} from '../mediaFiles';
import {buildUserRequest} from '../requests';
import {createEventChat, saveProfileFields} from '../safetyFixtures';
import {startSuiteServer} from '../suiteServer';

const server = await startSuiteServer();
const {fixtures} = server;
afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'returns the birth date unchanged from a server in %s',
  async timezone => {
    vi.stubEnv('TZ', timezone);
    expect(new Date().getTimezoneOffset()).not.toBe(0);

    const noor = await fixtures.createUser({birthDate: '2000-05-10'});

    expect((await noor.api.getAccount()).profile.birthDate).toBe('2000-05-10');
  },
);

test.each([' 048213 ', '048213\n', '048\u00A0213'])(
  'keeps the leading zero of a code pasted as %j',
  text => {
    expect(signInCodeSchema.parse(text)).toBe('048213');
  },
);

test('neither stores nor serves the coordinates of a profile photo, cover, tribe image or video', async () => {
  const {
    members: [mira, tomas],
  } = await createChatTribe(fixtures, ['Mira', 'Tomas']);
  const photo = await mira.api.uploadFile(
    await createPhotoFile({orientation: 6, hasLocation: true}),
  );
  const video = await mira.api.uploadFile(
    await createVideoFile({durationSeconds: 5, hasLocation: true}),
  );
  await saveProfileFields(mira, {photoIds: [photo.id], videoId: video.id});
  const {id: eventId} = await fixtures.createApprovedEvent({
    host: mira,
    coverId: photo.id,
  });
  await mira.sendMessage('', {imageId: photo.id});

  const profile = await tomas.api.getProfile(buildUserRequest(mira));
  const {cover} = await tomas.api.getEvent({params: {eventId}});
  const [{image}] = await tomas.listHistory();

  for (const {url} of [profile.photos[0], cover, image]) {
    const {width, height, exif} = await sharp(
      await downloadFile(url),
    ).metadata();
    expect({width, height, exif}).toEqual({width: 300, height: 400});
  }
  const storedPaths = await listStoredFiles(
    server.context.config.mediaDirectory,
  );
  const files = await Promise.all([
    downloadFile(profile.video.url),
    ...storedPaths.map(path => readFile(path)),
  ]);
  expect(
    files.map(file => file.includes('Exif') || file.includes(VIDEO_LOCATION)),
  ).toEqual([false, false, false, false]);
});

test('stores a retried tribe message once, and the same text typed again a second time', async () => {
  const {
    tribeId,
    members: [tomas, lena],
  } = await createChatTribe(fixtures, ['Tomas', 'Lena']);
  const firstAttempt = {clientMessageId: randomUUID()};

  await tomas.sendMessage('Meet at the gate', firstAttempt);
  await tomas.sendMessage('Meet at the gate', firstAttempt);
  expect(await lena.getListItem()).toMatchObject({id: tribeId, unreadCount: 1});

  await tomas.sendMessage('Meet at the gate');
  expect(await lena.listHistory()).toHaveLength(2);
});

test("clears both badges when a private sender deletes their account and a tribe's only unread message is removed", async () => {
  const {
    members: [host, lena, ivo, noor],
  } = await createEventChat(fixtures, ['Host', 'Lena', 'Ivo', 'Noor']);
  await registerRandomKey(lena);
  const [sender, recipient] = await Promise.all([
    connectRelayClient(ivo),
    connectRelayClient(lena),
  ]);
  recipient.receipt = {ok: true, unreadCount: 2};
  await sender.sendCiphertext(await startConversation(ivo, lena));
  const message = await noor.sendMessage('Cheap tickets');
  expect(await lena.api.getBadges()).toMatchObject({tribes: 1, messages: 2});

  await ivo.api.deleteAccount();
  await host.removeMessage(message);

  expect(await lena.api.getBadges()).toEqual({
    tribes: 0,
    messages: 0,
    notifications: 0,
  });
  expect((await lena.api.listConversations()).items).toEqual([]);
});

test('shows one card for two shared events, and none for a swiped person after a mode switch', async () => {
  const {addAttendee} = await createEventScenario(fixtures);
  const [noor, ivo, lena, tomas] = await Promise.all([
    addAttendee(),
    addAttendee(),
    addAttendee(),
    addAttendee({intent: 'explore'}),
  ]);
  await fixtures.joinEvent(
    [noor, ivo],
    (await fixtures.createApprovedEvent()).id,
  );
  expect(await listExploreUserIds(noor)).toEqual([
    ivo.userId,
    lena.userId,
    tomas.userId,
  ]);

  await sendSkip(noor, ivo);
  await Promise.all([sendConnect(noor, lena), sendConnect(noor, lena)]);
  for (const activeMode of ['romantic', 'social']) {
    await noor.api.updateProfileSettings({body: {activeMode}});
  }

  expect(await listExploreUserIds(noor)).toEqual([tomas.userId]);
  expect((await noor.api.listConnections()).items).toMatchObject([
    {userId: lena.userId},
  ]);
});
