import {readdir} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {
  createSessionClient,
  findTablesContaining,
  generatePublicKey,
  requestSignInCode,
  signInByEmail,
} from '../../../test/accountFixtures';
import {PROFILE_INPUT} from '../../../test/fixtures';
import {uploadPhoto} from '../../../test/mediaFiles';
import {fetchStatusCode, listOutcomes} from '../../../test/requests';
import {suspendUser} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';

const server = await startSuiteServer();
const {fixtures, anonymousApi} = server;
const admin = await fixtures.getAdmin();
async function signUp(email?) {
  const user = await signInByEmail(server, email);
  await user.api.saveProfile({body: PROFILE_INPUT});
  return user;
}

async function createTribeMembers() {
  const [host, member] = await fixtures.createUsers(2);
  const {id: eventId, tribeId} = await fixtures.createApprovedEvent({host});
  await fixtures.joinEvent([host, member], eventId);
  return {host, member, params: {eventId, tribeId}};
}

async function postMessage(user, {tribeId}, text) {
  const socket = await user.connectSocket();
  await socket.sendEvent('tribe:message', {
    tribeId,
    text,
    clientMessageId: crypto.randomUUID(),
  });
  return socket;
}

test('leaves no row, file or socket of the account', async () => {
  const {host: user, member, params} = await createTribeMembers();
  const [photo, unusedPhoto] = [
    await uploadPhoto(user),
    await uploadPhoto(user),
  ];
  const publicKey = generatePublicKey();
  await user.api.saveProfile({
    body: {...PROFILE_INPUT, displayName: 'Zephyrine', photoIds: [photo.id]},
  });
  await user.api.registerPublicKey({body: {publicKey}});
  await user.api.createConnection({
    body: {userId: member.userId, mode: 'social'},
  });
  await member.api.createConnection({
    body: {userId: user.userId, mode: 'social'},
  });
  await user.api.blockUser({params: await fixtures.createUser()});
  const pendingEvent = await fixtures.createPendingEvent({host: user});
  const socket = await postMessage(user, params, 'See you there');
  const peerSocket = await member.connectSocket();

  await user.api.deleteAccount();
  expect(await fetchStatusCode(photo.url)).toBe(404);
  await server.app.jobRunner.runDueJobs();

  for (const value of [
    user.userId,
    user.email,
    'Zephyrine',
    publicKey,
    photo.id,
    unusedPhoto.id,
    pendingEvent.id,
  ]) {
    await expect
      .poll(() => findTablesContaining(server, value), {message: value})
      .toEqual([]);
  }
  expect(
    (
      await readdir(server.context.config.mediaDirectory, {recursive: true})
    ).filter(path => path.endsWith('.jpg')),
  ).toEqual([]);
  expect(await socket.waitForEvent('session:end')).toMatchObject({
    rule: 'account_deleted',
  });
  await peerSocket.waitForEvent('cache:invalidate', ({resources}) =>
    resources.includes('conversations'),
  );
});

test('cancels hosted events, corrects counters and passes on owned tribes', async () => {
  const {host, member, params} = await createTribeMembers();

  await host.api.deleteAccount();

  expect(await member.api.getEvent({params})).toMatchObject({
    status: 'cancelled',
    attendeeCount: 1,
  });
  expect(await member.api.getTribe({params})).toMatchObject({
    role: 'owner',
    memberCount: 1,
  });
});

test.each([
  ['false', {senderId: null, status: 'visible', text: 'Gate 4'}],
  ['true', {senderId: null, status: 'removed', text: ''}],
])(
  'with eraseMessages=%s syncs the message as %j',
  async (eraseMessages, expectedMessage) => {
    const {host, member, params} = await createTribeMembers();
    await postMessage(member, params, 'Gate 4');
    const {revision} = await host.api.listTribeChanges({
      params,
      query: {afterRevision: 0},
    });

    await member.api.deleteAccount({query: {eraseMessages}});

    expect(
      (
        await host.api.listTribeChanges({
          params,
          query: {afterRevision: revision},
        })
      ).items,
    ).toMatchObject([expectedMessage]);
  },
);

test('tells a phone that refreshes later that the account was deleted, and allows a new sign-up', async () => {
  const {api, email, userId, refreshToken} = await signUp();
  await api.deleteAccount();

  await expect(
    anonymousApi.refreshSession({body: {refreshToken}}),
  ).rejects.toMatchObject({
    statusCode: 401,
    details: {rule: 'account_deleted'},
  });
  const newAccount = await (
    await signInByEmail(server, email)
  ).api.getAccount();
  expect([newAccount.id === userId, newAccount.profile]).toEqual([false, null]);
});

test('keeps counters correct when the account joins events while it is deleted twice', async () => {
  const events = await Promise.all(
    Array.from({length: 4}, () => fixtures.createApprovedEvent()),
  );
  const user = await fixtures.createUser();

  const outcomes = await listOutcomes([
    user.api.deleteAccount(),
    ...events.map(event => fixtures.joinEvent([user], event.id)),
    user.api.deleteAccount(),
  ]);

  expect(outcomes).not.toContain('internal_error');
  expect(await findTablesContaining(server, user.userId)).toEqual([]);
  for (const {id: eventId} of events) {
    expect(await admin.api.getEvent({params: {eventId}})).toMatchObject({
      attendeeCount: 0,
    });
  }
});

test('lets a suspended user refresh and delete, and keeps the suspension until an admin lifts it', async () => {
  const user = await signUp();
  await suspendUser(admin, user, 'Harassment');
  const session = await anonymousApi.refreshSession({
    body: {refreshToken: user.refreshToken},
  });

  await createSessionClient(server, session).api.deleteAccount();

  await expect(signInByEmail(server, user.email)).rejects.toMatchObject({
    code: 'suspended',
    details: {reason: 'Harassment'},
  });
  await expect(signInByEmail(server, user.email)).rejects.toMatchObject({
    code: 'suspended',
  });
  expect(await findTablesContaining(server, user.email)).toEqual([]);
  const [suspension] = (await admin.api.listSuspensions()).items;
  await admin.api.liftSuspension({params: {userId: suspension.userId}});
  await expect(signUp(user.email)).resolves.toHaveProperty('userId');
});

test("does not show a suspended user's messages again when they delete their account", async () => {
  const {host, member, params} = await createTribeMembers();
  await postMessage(member, params, 'Cheap passes');
  await suspendUser(admin, member, 'Harassment');

  await member.api.deleteAccount();

  expect((await host.api.listTribeMessages({params})).items).toMatchObject([
    {status: 'removed', text: ''},
  ]);
});

test('keeps the suspension when a sign-in races the deletion', async () => {
  const user = await fixtures.createUser();
  await suspendUser(admin, user, 'Harassment');
  const code = await requestSignInCode(server, user.email);

  expect(
    await listOutcomes([
      user.api.deleteAccount(),
      anonymousApi.verifyEmailCode({body: {email: user.email, code}}),
    ]),
  ).toEqual(['ok', 'suspended']);
});

test('keeps a tribe ban after signing up again', async () => {
  const [owner, user] = await fixtures.createUsers(2);
  const {id: tribeId} = await owner.api.createTribe({
    body: {name: 'Night runners', description: '', visibility: 'open'},
  });
  await user.api.joinTribe({params: {tribeId}});
  await owner.api.removeTribeMember({params: {tribeId, userId: user.userId}});

  await user.api.deleteAccount();

  await expect(
    (await signUp(user.email)).api.joinTribe({params: {tribeId}}),
  ).rejects.toMatchObject({code: 'banned'});
});

test("keeps someone else's block through two deletions, until they unblock", async () => {
  const {host, member} = await createTribeMembers();
  await host.api.blockUser({params: member});

  await member.api.deleteAccount();
  await (await signUp(member.email)).api.deleteAccount();
  const returningUser = await signUp(member.email);

  await expect(
    returningUser.api.getProfile({params: host}),
  ).rejects.toMatchObject({code: 'user_unavailable'});
  await host.api.unblockUser({params: returningUser});
  await expect(
    returningUser.api.getProfile({params: host}),
  ).resolves.toHaveProperty('userId');
});
