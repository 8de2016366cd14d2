import {afterAll, afterEach} from 'vitest';
import {startTestServer} from './testServer';

/** Starts one server for a test file: `const server = await startSuiteServer()` at its top level. */
export async function startSuiteServer(
  options?: Parameters<typeof startTestServer>[0],
) {
  const server = await startTestServer(options);
  afterEach(server.clock.resetTime);
  afterAll(server.close);
  return server;
}
