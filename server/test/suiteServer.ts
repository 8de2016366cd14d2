import {afterAll, afterEach} from 'vitest';
import {startTestServer} from './testServer';

/** Starts one server for a test file: `const server = await startSuiteServer()` at its top level. */
export async function startSuiteServer(
  options?: Parameters<typeof startTestServer>[0],
) {
  const server = await startTestServer(options);
  // A poll while a test has moved the clock would purge sessions and uploads. Tests call `runDueJobs` instead.
  await server.app.jobRunner.stopPolling();
  afterEach(server.clock.resetTime);
  afterAll(server.stopServer);
  return server;
}
