import {expect, test} from 'vitest';
import {startSuiteServer} from '../../../test/suiteServer';
import {connectTestSocket} from '../../../test/testSocket';

const server = await startSuiteServer();

test('reports ok with a request id when the database answers', async () => {
  const response = await fetch(`${server.url}/health`);

  expect(await response.json()).toEqual({status: 'ok'});
  expect(server.logLines.join('')).toContain(
    response.headers.get('x-request-id'),
  );
});

test('serves an OpenAPI document generated from the contract', async () => {
  const document = await (await fetch(`${server.url}/openapi.json`)).json();

  expect(document.paths['/health'].get.summary).toBe(
    'Report whether the server is ready',
  );
});

test.each([
  ['/missing', 404, 'not_found'],
  ['/%zz', 400, 'validation_failed'],
])(
  'answers GET %s with %i %s',
  async (path, expectedStatusCode, expectedCode) => {
    const response = await fetch(server.url + path);

    expect([response.status, (await response.json()).code]).toEqual([
      expectedStatusCode,
      expectedCode,
    ]);
  },
);

test('refuses a socket whose token is invalid', async () => {
  await expect(connectTestSocket(server.url, 'invalid')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('acknowledges an unknown socket event with not_found', async () => {
  const account = await server.fixtures.createAccount();
  const socket = await account.connectSocket();

  await expect(socket.sendEvent('unknown:event', {})).rejects.toMatchObject({
    code: 'not_found',
  });
});
