import sql from 'sql-template-tag';
import {expect, onTestFinished, test} from 'vitest';
import {
  findTablesContaining,
  getIncorrectCode,
  requestSignInCode,
  signInByEmail,
} from '../../../test/accountFixtures';
import {generateEmail} from '../../../test/fixtures';
import {startMailInbox} from '../../../test/mailInbox';
import {listOutcomes} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';
import {startTestServer} from '../../../test/testServer';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../infrastructure/durations';
import {TERMS_VERSION} from '../pages/termsVersion';

const server = await startSuiteServer();
const requestCode = email =>
  server.anonymousApi.requestEmailCode({body: {email}});
const verifyCode = (email, code) =>
  server.anonymousApi.verifyEmailCode({body: {email, code}});
const runConcurrently = (count, sendRequest) =>
  listOutcomes(Array.from({length: count}, () => sendRequest()));

test('creates an account without a profile and records the accepted terms', async () => {
  const {api, email, userId} = await signInByEmail(server);

  expect(await api.getAccount()).toEqual({
    id: userId,
    role: 'user',
    email,
    profile: null,
  });
  expect(
    await server.database.queryRow(
      sql`SELECT terms_version, terms_accepted_at FROM users WHERE id = ${userId}`,
    ),
  ).toEqual({
    termsVersion: TERMS_VERSION,
    termsAcceptedAt: expect.any(String),
  });
});

test('mails the code in the subject and both parts, and stores neither code nor address', async () => {
  const email = generateEmail();
  const code = await requestSignInCode(server, email);

  expect(server.inbox.messages.at(-1)).toMatchObject({
    recipients: [email],
    subject: `${code} is your Samewhere sign-in code`,
    html: expect.stringMatching(
      new RegExp(`${code}.*mailto:support@samewhere.example`, 's'),
    ),
  });
  expect(await findTablesContaining(server, email)).toEqual([]);
  expect(await findTablesContaining(server, code)).not.toContain(
    'sign_in_codes',
  );
  expect(server.logLines.join('')).not.toContain(email);
});

test('finds the same account and shares the attempt counter for every spelling of an address', async () => {
  const mira = await server.fixtures.createUser({email: 'mira@example.com'});
  expect(await requestCode('Mira@Example.COM ')).toEqual(
    await requestCode(generateEmail()),
  );
  const code = server.inbox.getLatestSignInCode(mira.email);

  await expect(
    verifyCode('MIRA@example.com', getIncorrectCode(code)),
  ).rejects.toMatchObject({
    code: 'code_incorrect',
    details: {remainingAttemptCount: 4},
  });
  await expect(
    verifyCode('mira@EXAMPLE.com ', getIncorrectCode(code)),
  ).rejects.toMatchObject({details: {remainingAttemptCount: 3}});
  expect(await verifyCode(' mira@example.com', code)).toMatchObject({
    userId: mira.userId,
  });
});

test.each([' $1$2 ', '$1$2\n', '$1\u00A0$2'])(
  'accepts a code pasted as %j',
  async pattern => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);

    await expect(
      verifyCode(email, code.replace(/(...)(...)/, pattern)),
    ).resolves.toHaveProperty('accessToken');
  },
);

test.each([
  '',
  'mira',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('refuses the address %j', async email => {
  await expect(requestCode(email)).rejects.toMatchObject({
    code: 'validation_failed',
    details: {field: 'email'},
  });
});

test('accepts a code once when it is submitted concurrently', async () => {
  const email = generateEmail();
  const code = await requestSignInCode(server, email);

  expect(await runConcurrently(3, () => verifyCode(email, code))).toEqual([
    'code_expired',
    'code_expired',
    'ok',
  ]);
});

test.each([
  [9, 'ok'],
  [10, 'code_expired'],
])(
  'answers a code after %i minutes with %s',
  async (minuteCount, expectedOutcome) => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);
    server.clock.advanceTime(minuteCount * MINUTE_MS);

    expect(await listOutcomes([verifyCode(email, code)])).toEqual([
      expectedOutcome,
    ]);
  },
);

test('keeps an older code invalid after the newer one is used', async () => {
  const email = generateEmail();
  const olderCode = await requestSignInCode(server, email);
  await signInByEmail(server, email);

  await expect(verifyCode(email, olderCode)).rejects.toMatchObject({
    code: 'code_expired',
  });
});

test('compares only 5 of 12 concurrent guesses, then refuses the correct code', async () => {
  const email = generateEmail();
  const code = await requestSignInCode(server, email);

  const outcomes = await runConcurrently(12, () =>
    verifyCode(email, getIncorrectCode(code)),
  );

  expect(outcomes.filter(outcome => outcome === 'code_incorrect')).toHaveLength(
    5,
  );
  await expect(verifyCode(email, code)).rejects.toMatchObject({
    code: 'code_expired',
  });
});

test('sends 5 of 7 concurrently requested codes, and more after an hour', async () => {
  const email = generateEmail();

  expect(await runConcurrently(7, () => requestCode(email))).toEqual([
    ...Array(5).fill('ok'),
    'rate_limited',
    'rate_limited',
  ]);
  server.clock.advanceTime(HOUR_MS);
  expect(await requestCode(email)).toEqual({resendAfterSeconds: 30});
});

test('locks an address after 20 failures until the oldest are a day old', async () => {
  const email = generateEmail();
  for (let codeCount = 0; codeCount < 4; codeCount++) {
    const code = await requestSignInCode(server, email);
    await runConcurrently(5, () => verifyCode(email, getIncorrectCode(code)));
    server.clock.advanceTime(HOUR_MS);
  }

  const {details} = await requestCode(email).catch(error => error);

  expect([details.rule, Math.round(details.retryAfterSeconds / 3600)]).toEqual([
    'daily_code_failures',
    20,
  ]);
  server.clock.advanceTime(details.retryAfterSeconds * 1000);
  await expect(signInByEmail(server, email)).resolves.toHaveProperty('userId');
});

test('answers a suspended account with 403 and the reason', async () => {
  const {email, userId} = await server.fixtures.createUser();
  const admin = await server.fixtures.getAdmin();
  await admin.api.suspendUser({params: {userId}, body: {reason: 'Spam'}});

  await expect(signInByEmail(server, email)).rejects.toMatchObject({
    statusCode: 403,
    code: 'suspended',
    details: {reason: 'Spam'},
  });
});

test('signs in 500 people behind one IP address, and refuses its 2,501st code of the hour', async () => {
  server.clock.advanceTime(2 * DAY_MS);
  await server.app.jobRunner.runDueJobs();
  await expect
    .poll(() => server.database.execute(sql`SELECT FROM sign_in_codes`))
    .toBe(0);

  for (let batchIndex = 0; batchIndex < 10; batchIndex++) {
    expect(
      new Set(await runConcurrently(50, () => signInByEmail(server))),
    ).toEqual(new Set(['ok']));
  }

  await server.database.execute(sql`
    INSERT INTO sign_in_codes (email_hash, ip_address_hash, code_hash, created_at)
    SELECT email_hash, ip_address_hash, code_hash, created_at FROM sign_in_codes, generate_series(1, 4)`);
  onTestFinished(() => server.database.execute(sql`DELETE FROM sign_in_codes`));
  await expect(requestCode(generateEmail())).rejects.toMatchObject({
    code: 'rate_limited',
    details: {rule: 'hourly_ip_address_codes'},
  });
});

test('answers 503 while SMTP is down, using no allowance and keeping the previous code live', async () => {
  const ownServer = await startTestServer();
  onTestFinished(ownServer.stopServer);
  const api = ownServer.anonymousApi;
  const email = generateEmail();
  const code = await requestSignInCode(ownServer, email);
  await ownServer.inbox.stopInbox();

  for (let attemptCount = 0; attemptCount < 6; attemptCount++) {
    await expect(api.requestEmailCode({body: {email}})).rejects.toMatchObject({
      statusCode: 503,
    });
  }

  await expect(
    api.verifyEmailCode({body: {email, code}}),
  ).resolves.toHaveProperty('userId');
  const inbox = await startMailInbox({
    port: Number(new URL(ownServer.inbox.smtpUrl).port),
  });
  onTestFinished(inbox.stopInbox);
  expect(
    await runConcurrently(4, () => api.requestEmailCode({body: {email}})),
  ).toEqual(Array(4).fill('ok'));
});
