import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {findFreePort} from '@samewhere/server/test/freePort';
import {createEmptyDatabase} from '@samewhere/server/test/testDatabase';
import {expect, test} from '../harness';

const START_TIMEOUT_MS = 180_000;

function startDevCommand(variables) {
  const childProcess = spawn(
    process.execPath,
    ['--import=tsx', 'dev/src/main.ts'],
    {
      cwd: path.join(import.meta.dirname, '../..'),
      // Building the preview has set NODE_ENV to production.
      env: {...process.env, NODE_ENV: undefined, ...variables},
    },
  );
  const command = {
    output: '',
    exit: once(childProcess, 'close'),
    stop: () => childProcess.kill('SIGINT'),
  };
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream.on('data', chunk => (command.output += chunk));
  }
  return command;
}

test('npm run dev shows the app beside the dev panel on an empty database', async ({
  page,
  pageErrors,
}, testInfo) => {
  test.slow();
  const {databaseUrl, dropDatabase} = await createEmptyDatabase();
  const port = await findFreePort();
  const previewUrl = `http://127.0.0.1:${port}`;
  const command = startDevCommand({
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: testInfo.outputPath('media'),
    PORT: port,
  });
  try {
    await expect
      .poll(() => command.output, {timeout: START_TIMEOUT_MS})
      .toContain(`running at ${previewUrl}`);
    pageErrors.watchPage(page);
    await page.setViewportSize({width: 1280, height: 900});
    await page.goto(previewUrl);
    const phone = page.frameLocator('iframe');
    await expect(phone.getByRole('heading').first()).toBeVisible({
      timeout: START_TIMEOUT_MS,
    });

    await page.request.post(`${previewUrl}/auth/email/request`, {
      data: {email: 'new@example.com'},
    });
    await expect(page.getByRole('log')).toContainText(
      /new@example\.com.*\d{6}/,
    );
  } finally {
    await page.close();
    command.stop();
    await command.exit;
    await dropDatabase();
  }
});

test('npm run dev names DATABASE_URL when PostgreSQL is unreachable', async () => {
  const command = startDevCommand({
    DATABASE_URL: `postgres://user@127.0.0.1:${await findFreePort()}/samewhere`,
  });

  expect(await command.exit).toEqual([1, null]);
  expect(command.output).toContain('Start it, or set DATABASE_URL');
});
