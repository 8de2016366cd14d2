import {expect, test} from 'vitest';
import {
  createSessionClient,
  findTablesContaining,
  generatePublicKey,
  signInByEmail,
} from '../../../test/accountFixtures';
import {listOutcomes} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';
import {DAY_MS, MINUTE_MS} from '../../infrastructure/durations';

const server = await startSuiteServer();
const UNAUTHENTICATED = {code: 'unauthenticated'};
const refreshSession = ({refreshToken}) =>
  server.anonymousApi.refreshSession({body: {refreshToken}});
const registerKey = (phone, publicKey = generatePublicKey()) =>
  phone.api.registerPublicKey({body: {publicKey}});

test('replaces both tokens after the access token expires, and stores neither', async () => {
  const phone = await signInByEmail(server);
  server.clock.advanceTime(16 * MINUTE_MS);
  await expect(phone.api.getAccount()).rejects.toMatchObject(UNAUTHENTICATED);

  const session = await refreshSession(phone);

  expect(session.refreshToken).not.toBe(phone.refreshToken);
  expect(
    await createSessionClient(server, session).api.getAccount(),
  ).toMatchObject({id: phone.userId});
  expect(
    await findTablesContaining(server, session.refreshToken.split('.')[2]),
  ).toEqual([]);
});

test('gives concurrent refreshes the same successor', async () => {
  const phone = await signInByEmail(server);

  const sessions = await Promise.all(
    Array.from({length: 6}, () => refreshSession(phone)),
  );

  expect(new Set(sessions.map(session => session.refreshToken)).size).toBe(1);
  await expect(refreshSession(sessions[0])).resolves.toHaveProperty(
    'accessToken',
  );
});

test('revokes the session and its socket when a token is reused after 60 s', async () => {
  const phone = await signInByEmail(server);
  const socket = await phone.connectSocket();
  const successor = await refreshSession(phone);
  server.clock.advanceTime(MINUTE_MS + 1);

  await expect(refreshSession(phone)).rejects.toMatchObject(UNAUTHENTICATED);

  await expect(refreshSession(successor)).rejects.toMatchObject(
    UNAUTHENTICATED,
  );
  expect(await socket.waitForEvent('session:end')).toMatchObject(
    UNAUTHENTICATED,
  );
});

test('refuses a token that was never issued without revoking the session that it names', async () => {
  const phone = await signInByEmail(server);
  const refreshToken = phone.refreshToken
    .split('.')
    .with(2, 'altered')
    .join('.');

  await expect(refreshSession({refreshToken})).rejects.toMatchObject(
    UNAUTHENTICATED,
  );
  await server.anonymousApi.signOut({body: {refreshToken}});

  await expect(refreshSession(phone)).resolves.toHaveProperty('accessToken');
});

test('ends only the signed-out session, with its access token and socket', async () => {
  const phone = await signInByEmail(server);
  const otherPhone = await signInByEmail(server, phone.email);
  const {socket} = await phone.connectSocket();

  await server.anonymousApi.signOut({body: {refreshToken: phone.refreshToken}});

  expect(
    await listOutcomes([
      phone.api.getAccount(),
      refreshSession(phone),
      phone.connectSocket(),
    ]),
  ).toEqual(Array(3).fill('unauthenticated'));
  await expect.poll(() => socket.connected).toBe(false);
  await expect(otherPhone.api.getAccount()).resolves.toHaveProperty('id');
});

test('expires and purges a session after 90 idle days without reporting a deleted account', async () => {
  const [idlePhone, activePhone] = [
    await signInByEmail(server),
    await signInByEmail(server),
  ];
  server.clock.advanceTime(89 * DAY_MS);
  const activeSession = await refreshSession(activePhone);
  server.clock.advanceTime(DAY_MS);

  await expect(refreshSession(idlePhone)).rejects.toMatchObject(
    UNAUTHENTICATED,
  );
  await server.app.jobRunner.runDueJobs();

  await expect
    .poll(() => findTablesContaining(server, idlePhone.userId))
    .not.toContain('sessions');
  await expect(refreshSession(idlePhone)).rejects.not.toHaveProperty(
    'details.rule',
  );
  await expect(refreshSession(activeSession)).resolves.toHaveProperty(
    'accessToken',
  );
});

test('signs the other phone out only when an existing key is replaced with a different one', async () => {
  const oldPhone = await signInByEmail(server);
  const newPhone = await signInByEmail(server, oldPhone.email);
  const publicKey = generatePublicKey();
  await registerKey(oldPhone, publicKey);
  await registerKey(newPhone, publicKey);
  const socket = await oldPhone.connectSocket();

  await registerKey(newPhone);

  expect(await socket.waitForEvent('session:end')).toMatchObject({
    code: 'signed_in_elsewhere',
  });
  expect(
    await listOutcomes([oldPhone.api.getAccount(), refreshSession(oldPhone)]),
  ).toEqual(Array(2).fill('signed_in_elsewhere'));
  await expect(newPhone.api.getAccount()).resolves.toHaveProperty('id');
});

test('leaves exactly one phone signed in when two replace the key concurrently', async () => {
  const firstPhone = await signInByEmail(server);
  await registerKey(firstPhone);
  const phones = [firstPhone, await signInByEmail(server, firstPhone.email)];

  await listOutcomes(phones.map(phone => registerKey(phone)));

  expect(
    await listOutcomes(phones.map(phone => phone.api.getAccount())),
  ).toEqual(['ok', 'signed_in_elsewhere']);
});
