import {defaultExclude, defineConfig} from 'vitest/config';
import {WAIT_TIMEOUT_MS} from './server/test/waitTimeout.ts';

// These files change no global state, so each worker loads the server's modules once for all of them.
const SERVER_TEST_PATTERNS = [
  'server/src/**/*.test.ts',
  'e2e/integration/*.test.ts',
];

const commonOptions = {
  testTimeout: 300_000,
  hookTimeout: 300_000,
  expect: {poll: {timeout: WAIT_TIMEOUT_MS, interval: 20}},
};

export default defineConfig({
  test: {
    globalSetup: 'server/test/globalSetup.ts',
    // Each worker can hold a full connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    projects: [
      {
        test: {
          ...commonOptions,
          name: 'server',
          include: SERVER_TEST_PATTERNS,
          isolate: false,
        },
      },
      {
        test: {
          ...commonOptions,
          name: 'isolated',
          include: ['{contract,server,mobile,dev,e2e,bench}/**/*.test.ts'],
          exclude: [...defaultExclude, ...SERVER_TEST_PATTERNS],
        },
      },
    ],
  },
});
