import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,mobile,dev,e2e,bench}/**/*.test.ts'],
    globalSetup: 'server/test/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 15_000, interval: 20}},
    // Each worker can hold a full connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
  },
});
