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
    stopProcess: () => childProcess.kill('SIGINT'),
  };
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream.on('data', chunk => (command.output += chunk));
  }
  return command;
}

test('npm run dev on an empty database offers a one-click login, the inbox and scripted people', async ({
  page,
  pageErrors,
}, testInfo) => {
  test.slow();
  const {databaseUrl, dropDatabase} = await createEmptyDatabase();
  const port = await findFreePort();
  const previewUrl = `http://127.0.0.1:${port}`;
  const command = startDevCommand({
    DATABASE_URL: databaseUrl,
    DATA_DIRECTORY: testInfo.outputPath('data'),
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

    await page
      .getByRole('button', {name: 'Sign in as attendee'})
      .click({timeout: START_TIMEOUT_MS});
    await expect(page.getByRole('log')).toContainText(
      /maya@demo\.example.*\d{6}/,
    );

    await phone
      .getByRole('tab', {name: /Messages/})
      .click({timeout: START_TIMEOUT_MS});
    await phone.getByText(/Front table is ours/).click();
    await phone.getByRole('textbox').fill('On my way');
    await phone.getByRole('button', {name: /^Send/}).click();
    await expect(phone.getByText(/Yay!/).last()).toBeVisible();
  } finally {
    await page.close();
    command.stopProcess();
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
