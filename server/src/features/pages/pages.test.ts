import {PAGE_PATHS} from '@samewhere/contract';
import {expect, test} from 'vitest';
import {
  findTablesContaining,
  getIncorrectCode,
  requestSignInCode,
} from '../../../test/accountFixtures';
import {generateEmail} from '../../../test/fixtures';
import {suspendUser} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';

const server = await startSuiteServer();

async function submitDeletionForm(fields) {
  const response = await fetch(server.url + PAGE_PATHS.deleteAccount, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return [response.status, await response.text()];
}

async function requestDeletionCode(email) {
  await submitDeletionForm({email});
  return server.inbox.getLatestSignInCode(email);
}

test.each(Object.values(PAGE_PATHS))(
  'serves %s with a description and the support contact',
  async path => {
    const response = await fetch(server.url + path);
    const page = await response.text();

    expect(response.headers.get('content-type')).toBe(
      'text/html; charset=utf-8',
    );
    expect(page).toContain('href="mailto:support@samewhere.example"');
    expect(page).toMatch(/og:description"\s+content="[^"]+"/);
  },
);

test('deletes a suspended account through the web form after a wrong code', async () => {
  const {email, userId} = await server.fixtures.createUser();
  await suspendUser(await server.fixtures.getAdmin(), {userId}, 'Spam');
  const code = await requestDeletionCode(email);

  expect(
    await submitDeletionForm({email, code: getIncorrectCode(code)}),
  ).toEqual([422, expect.stringContaining('That code doesn’t match')]);
  expect(await findTablesContaining(server, userId)).toContain('profiles');
  expect(await submitDeletionForm({email, code})).toEqual([
    200,
    expect.stringContaining('Your account is deleted'),
  ]);
  expect(await findTablesContaining(server, userId)).toEqual([]);
});

test('does not accept a sign-in code for deletion', async () => {
  const {api, email} = await server.fixtures.createUser();

  const [statusCode] = await submitDeletionForm({
    email,
    code: await requestSignInCode(server, email),
  });

  expect(statusCode).toBe(422);
  await expect(api.getAccount()).resolves.toHaveProperty('email', email);
});

test('says that an address has no account once its code is confirmed', async () => {
  const email = generateEmail();

  expect(
    await submitDeletionForm({email, code: await requestDeletionCode(email)}),
  ).toEqual([200, expect.stringContaining('Nothing to delete')]);
});

test('shows markup in a refused address as text', async () => {
  expect(await submitDeletionForm({email: '"><b>mira</b>'})).toEqual([
    400,
    expect.stringContaining('value="&quot;&gt;&lt;b&gt;mira&lt;/b&gt;"'),
  ]);
});
