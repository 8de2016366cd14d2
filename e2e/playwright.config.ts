import {availableParallelism} from 'node:os';
import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {findChromium} from '@samewhere/dev/preview/chromium';
import {WAIT_TIMEOUT_MS} from '@samewhere/server/test/waitTimeout';

export default defineConfig({
  testDir: 'tests',
  outputDir: path.join(import.meta.dirname, '../output/test-results'),
  globalSetup: path.join(import.meta.dirname, 'harness/globalSetup.ts'),
  fullyParallel: true,
  // A worker keeps about one core busy.
  workers: availableParallelism() >= 4 ? 3 : 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 300_000,
  expect: {timeout: WAIT_TIMEOUT_MS},
  use: {
    actionTimeout: WAIT_TIMEOUT_MS,
    launchOptions: {executablePath: findChromium()},
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    viewport: {width: 390, height: 844},
  },
});
