import {expect, test} from 'vitest';
import {generatePublicKey} from '../../../test/accountFixtures';
import {PROFILE_INPUT} from '../../../test/fixtures';
import {createVideoFile, uploadPhoto} from '../../../test/mediaFiles';
import {listOutcomes} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';
import {TEST_CITIES} from '../../../test/testDatabase';

const server = await startSuiteServer();
const {fixtures} = server;
const saveProfile = (user, fields = {}) =>
  user.api.saveProfile({body: {...PROFILE_INPUT, ...fields}});
test('stores a trimmed profile and returns it with the account', async () => {
  server.clock.setTime('2030-05-09T23:45:00Z');
  const user = await fixtures.createAccount();

  const profile = await saveProfile(user, {
    displayName: ' ليلى ',
    birthDate: '2000-05-10',
    bio: '🎷'.repeat(500),
    cityId: TEST_CITIES.auckland.id,
  });

  expect(profile).toMatchObject({
    displayName: 'ليلى',
    birthDate: '2000-05-10',
    age: 29,
    city: {name: 'Auckland'},
    avatar: null,
    publicKey: null,
  });
  expect((await user.api.getAccount()).profile).toEqual(profile);
});

test('puts a name on one line', async () => {
  expect(
    await saveProfile(await fixtures.createAccount(), {
      displayName: 'Mira\r\n\tRose  Silva',
    }),
  ).toMatchObject({displayName: 'Mira Rose Silva'});
});

test.each([
  ['2008-02-29', '2026-02-28', 'underage'],
  ['2008-02-29', '2026-03-01', 'ok'],
  ['2008-06-15', '2026-06-14', 'underage'],
  ['2008-06-15', '2026-06-15', 'ok'],
  ['2030-01-01', '2026-06-15', 'underage'],
  ['0000-01-01', '2026-06-15', 'validation_failed'],
  ['2001-02-29', '2026-06-15', 'validation_failed'],
])(
  'answers birthDate=%s on %s with %s',
  async (birthDate, currentDate, expectedOutcome) => {
    server.clock.setTime(`${currentDate}T12:00:00Z`);
    const user = await fixtures.createAccount();

    expect(await listOutcomes([saveProfile(user, {birthDate})])).toEqual([
      expectedOutcome,
    ]);
    expect((await user.api.getAccount()).profile !== null).toBe(
      expectedOutcome === 'ok',
    );
  },
);

test.each([
  ['displayName', '\u200B \u2800'],
  ['displayName', 'a'.repeat(41)],
  ['bio', 'a\0b'],
  ['cityId', '1'],
  ['photoIds', Array.from({length: 7}, () => crypto.randomUUID())],
])('names the field when %s is invalid (%#)', async (field, value) => {
  await expect(
    saveProfile(await fixtures.createAccount(), {[field]: value}),
  ).rejects.toMatchObject({code: 'validation_failed', details: {field}});
});

test('keeps the first birth date when two are saved concurrently', async () => {
  const user = await fixtures.createAccount();

  const outcomes = await listOutcomes(
    ['1990-01-01', '1999-01-01'].map(birthDate =>
      saveProfile(user, {birthDate}),
    ),
  );

  expect(outcomes).toEqual(['birth_date_locked', 'ok']);
});

test('keeps the photo order, and deletes the media that an edit removes', async () => {
  const user = await fixtures.createAccount();
  const [first, second, third] = [
    await uploadPhoto(user),
    await uploadPhoto(user),
    await uploadPhoto(user),
  ];
  const video = await user.api.uploadFile(await createVideoFile());
  await saveProfile(user, {
    photoIds: [first.id, second.id, third.id],
    videoId: video.id,
  });
  expect(
    await user.api.updateProfileSettings({body: {cityId: TEST_CITIES.lima.id}}),
  ).toMatchObject({
    city: {name: 'Lima'},
    avatar: {id: first.id},
    video: {id: video.id, width: 96},
  });

  const profile = await saveProfile(user, {
    photoIds: [third.id, first.id, third.id],
  });

  expect(profile).toMatchObject({
    avatar: {id: third.id},
    photos: [{id: third.id}, {id: first.id}],
    video: null,
  });
  const responses = await Promise.all(
    [first, second, third, video].map(upload =>
      fetch(upload.url, {method: 'HEAD'}),
    ),
  );
  expect(responses.map(response => response.status)).toEqual([
    200, 404, 200, 404,
  ]);
});

test("refuses another user's photo, and a photo given as the video", async () => {
  const [user, otherUser] = await fixtures.createUsers(2);
  const photo = await uploadPhoto(user);

  await expect(
    saveProfile(otherUser, {photoIds: [photo.id]}),
  ).rejects.toMatchObject({
    code: 'upload_unavailable',
    details: {field: 'photoIds'},
  });
  await expect(saveProfile(user, {videoId: photo.id})).rejects.toMatchObject({
    code: 'upload_unavailable',
    details: {field: 'videoId'},
  });
});

test.each([
  [{social: true, romantic: true}, 'romantic', 'romantic'],
  [{social: true, romantic: false}, 'romantic', 'social'],
  [{social: false, romantic: true}, 'social', 'romantic'],
  [{social: false, romantic: false}, 'romantic', 'social'],
])(
  'with modes=%j turns activeMode=%s into %s',
  async (modes, activeMode, expectedMode) => {
    expect(
      await saveProfile(await fixtures.createAccount(), {modes, activeMode}),
    ).toMatchObject({modes, activeMode: expectedMode});
  },
);

test('applies every one of three concurrent setting changes', async () => {
  const user = await fixtures.createUser();
  const cityId = TEST_CITIES.lima.id;

  await Promise.all(
    [{modes: {social: false}}, {modes: {romantic: true}}, {cityId}].map(body =>
      user.api.updateProfileSettings({body}),
    ),
  );

  expect((await user.api.getAccount()).profile).toMatchObject({
    cityId,
    modes: {social: false, romantic: true},
    activeMode: 'romantic',
  });
});

test("refreshes a peer's conversations when the public key changes", async () => {
  const [user, peer] = await fixtures.createUsers(2);
  await fixtures.joinEvent(
    [user, peer],
    (await fixtures.createApprovedEvent()).id,
  );
  await user.api.createConnection({
    body: {userId: peer.userId, mode: 'social'},
  });
  await peer.api.createConnection({
    body: {userId: user.userId, mode: 'social'},
  });
  const socket = await peer.connectSocket();
  const publicKey = generatePublicKey();

  await user.api.registerPublicKey({body: {publicKey}});

  expect(
    await socket.waitForEvent('cache:invalidate', ({resources}) =>
      resources.includes('conversations'),
    ),
  ).toEqual({
    resources: ['conversations'],
  });
  expect((await user.api.getAccount()).profile.publicKey).toBe(publicKey);
});
