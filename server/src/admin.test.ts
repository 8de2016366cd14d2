import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from 'vitest';
import {signInByEmail} from '../test/accountFixtures';
import {createTestDeployment} from '../test/processFixtures';

const GEONAMES_LINE =
  '2735943\tPorto\tPorto\tOporto\t41.14961\t-8.61099\tP\tPPLA\tPT\t\t17\t\t\t\t249633\t\t93\tEurope/Lisbon\t2019-09-05\n';

test('grants the role before the first sign-in, and revokes it from a live session', async () => {
  const {startInstance, runAdminCommand} = await createTestDeployment();

  const [server, output] = await Promise.all([
    startInstance(),
    runAdminCommand('grant', ' Ines@Example.com'),
  ]);
  expect(output).toBe(
    'ines@example.com had no account. It is an admin from its first sign-in.',
  );
  const {api} = await signInByEmail(server, 'ines@example.com');
  expect(await api.listReports()).toMatchObject({items: []});

  expect(await runAdminCommand('revoke', 'ines@example.com')).toBe(
    'ines@example.com is no longer an admin.',
  );
  await expect(api.listReports()).rejects.toMatchObject({code: 'forbidden'});
});

test('adds imported cities to a running server and keeps the existing ones', async () => {
  const {variables, startInstance, runAdminCommand} =
    await createTestDeployment();
  const {anonymousApi} = await startInstance();
  const dumpPath = path.join(variables.MEDIA_DIRECTORY, 'cities.txt');
  await writeFile(dumpPath, GEONAMES_LINE);

  expect(await runAdminCommand('import-cities', dumpPath)).toMatch(
    /^Imported 1 /,
  );

  for (const name of ['Porto', 'Lisbon']) {
    expect(
      await anonymousApi.searchCities({query: {query: name}}),
    ).toMatchObject({items: [{name, country: 'Portugal'}]});
  }
});

test.each([
  [['promote', 'ines@example.com'], 'Usage:'],
  [['grant', 'ines'], 'email must be one e-mail address, received "ines"'],
  [
    ['revoke', 'nobody@example.com'],
    'no account with email=nobody@example.com',
  ],
])(
  'exits with status 1 and the cause for %j',
  async (args, expectedMessage) => {
    const {runAdminCommand} = await createTestDeployment();

    await expect(runAdminCommand(...args)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  },
);
