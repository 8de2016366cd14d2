import {randomUUID} from 'node:crypto';
import {
  createSessionClient,
  findTablesContaining,
  signInByEmail,
} from '@samewhere/server/test/accountFixtures';
import {generateEmail} from '@samewhere/server/test/fixtures';
import {listOutcomes} from '@samewhere/server/test/requests';
import {suspendUser} from '@samewhere/server/test/safetyFixtures';
import {startSuiteServer} from '@samewhere/server/test/suiteServer';
import {afterAll, expect, test} from 'vitest';
import {startAppleIssuer} from './issuer';

const issuer = await startAppleIssuer();
afterAll(issuer.stopIssuer);
const server = await startSuiteServer({appleClient: issuer.client});
const UNAUTHENTICATED = {code: 'unauthenticated'};

async function createCredential(claims = {}, nonce = randomUUID()) {
  return {
    nonce,
    ...(await issuer.issueCredential({sub: randomUUID(), nonce, ...claims})),
  };
}

const submitCredential = body => server.anonymousApi.signInWithApple({body});
const signIn = async claims =>
  createSessionClient(
    server,
    await submitCredential(await createCredential(claims)),
  );

test('identifies the user by sub, with or without an e-mail address', async () => {
  const sub = randomUUID();

  const [first, second] = await Promise.all([signIn({sub}), signIn({sub})]);

  expect(await first.api.getAccount()).toEqual({
    id: second.userId,
    role: 'user',
    email: null,
    profile: null,
  });
  expect(
    await signIn({sub, email: generateEmail(), email_verified: true}),
  ).toMatchObject({userId: first.userId});
});

test.each([
  [true, true],
  ['true', true],
  ['false', false],
  [undefined, false],
])(
  "with email_verified=%j joins the address's account: %s",
  async (emailVerified, isJoinExpected) => {
    const {email, userId} = await server.fixtures.createUser();

    const session = await signIn({
      email: email.toUpperCase(),
      email_verified: emailVerified,
    });

    expect(session.userId === userId).toBe(isJoinExpected);
  },
);

test.each([
  {iss: 'https://issuer.example'},
  {aud: 'another.app'},
  {exp: 1},
  {exp: undefined},
  {sub: undefined},
  {nonce: 'another'},
  {nonce: undefined},
])('refuses a token with %o', async claims => {
  await expect(signIn(claims)).rejects.toMatchObject(UNAUTHENTICATED);
});

test("refuses a malformed token, another token's signature and another user's code", async () => {
  const [credential, other] = [
    await createCredential(),
    await createCredential(),
  ];
  const alteredToken = credential.identityToken.replace(
    /[^.]+$/,
    other.identityToken.split('.')[2],
  );

  for (const change of [
    {identityToken: 'malformed'},
    {identityToken: alteredToken},
    {authorizationCode: other.authorizationCode},
  ]) {
    await expect(
      submitCredential({...credential, ...change}),
    ).rejects.toMatchObject({
      ...UNAUTHENTICATED,
      details: {field: Object.keys(change)[0]},
    });
  }
  await expect(submitCredential(other), 'a used code').rejects.toMatchObject(
    UNAUTHENTICATED,
  );
});

test('accepts a nonce once', async () => {
  const nonce = randomUUID();
  const credentials = [
    await createCredential({}, nonce),
    await createCredential({}, nonce),
  ];

  expect(await listOutcomes(credentials.map(submitCredential))).toEqual([
    'ok',
    'unauthenticated',
  ]);
});

test("stores Apple's token encrypted and revokes it on deletion", async () => {
  issuer.activeRefreshTokens.clear();
  const {api} = await signIn({});
  const [appleToken] = issuer.activeRefreshTokens;
  expect(await findTablesContaining(server, appleToken)).toEqual([]);

  await api.deleteAccount();
  await server.app.jobRunner.runDueJobs();

  await expect.poll(() => issuer.activeRefreshTokens.size).toBe(0);
});

test('keeps a suspension for both identities of a deleted account', async () => {
  const {api, email, userId} = await server.fixtures.createUser();
  const sub = randomUUID();
  await signIn({sub, email, email_verified: true});
  await suspendUser(await server.fixtures.getAdmin(), {userId}, 'Spam');

  await api.deleteAccount();

  expect(
    await listOutcomes([signIn({sub}), signInByEmail(server, email)]),
  ).toEqual(['suspended', 'suspended']);
});

test('keeps a block for the Apple identity when the e-mail identity signs up and is deleted again', async () => {
  const [blocker, {api, email, userId}] = await server.fixtures.createUsers(2);
  const sub = randomUUID();
  await signIn({sub, email, email_verified: true});
  await blocker.api.blockUser({params: {userId}});

  await api.deleteAccount();
  await (await signInByEmail(server, email)).api.deleteAccount();

  expect(
    await findTablesContaining(server, (await signIn({sub})).userId),
  ).toContain('blocks');
});

// Stops the issuer, so it runs last.
test('answers 503 while Apple is down, and deletes an account with its revocation left for retry', async () => {
  await server.app.jobRunner.runDueJobs();
  const {api, userId} = await signIn({});
  const credential = await createCredential();
  await issuer.stopIssuer();

  await expect(submitCredential(credential)).rejects.toMatchObject({
    statusCode: 503,
  });
  await api.deleteAccount();
  await server.app.jobRunner.runDueJobs();

  expect(await findTablesContaining(server, userId)).toEqual([]);
  expect(await findTablesContaining(server, 'revoke_apple_token')).toEqual([
    'jobs',
  ]);
});
