import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import pg from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {signInByEmail} from '../test/accountFixtures';
import {PROFILE_INPUT} from '../test/fixtures';
import {findFreePort} from '../test/freePort';
import {createTestDeployment} from '../test/processFixtures';
import {startTcpProxy} from '../test/tcpProxy';
import {runStatement} from '../test/testDatabase';
import {connectTestSocket} from '../test/testSocket';

async function startUnreachableProxy(targetUrl) {
  const proxy = await startTcpProxy(() => targetUrl);
  onTestFinished(proxy.stopProxy);
  proxy.interruptConnections();
  return proxy.url;
}

test('exits with status 1 and only a message that names the variable when the configuration is unusable', async () => {
  const {variables, startInstance} = await createTestDeployment();
  const cases = [
    [
      {AUTH_SECRET: 'short', SMTP_URL: ''},
      'Invalid configuration:\n  AUTH_SECRET: .*32 characters\n  SMTP_URL: is required',
    ],
    [
      {MEDIA_DIRECTORY: `${import.meta.filename}/media`},
      'MEDIA_DIRECTORY: must be a writable directory .*',
    ],
    [
      {DATABASE_URL: await startUnreachableProxy(variables.DATABASE_URL)},
      'DATABASE_URL: cannot connect to PostgreSQL: .+',
    ],
    [
      {REDIS_URL: await startUnreachableProxy('redis://127.0.0.1')},
      'REDIS_URL: cannot connect to Redis',
    ],
  ];

  await Promise.all(
    cases.map(([overrides, expectedOutput]) =>
      expect(startInstance({...overrides, LOG_LEVEL: 'error'})).rejects.toThrow(
        new RegExp(`exitCode=1:\n${expectedOutput}\n$`),
      ),
    ),
  );
});

test('refuses to start a second instance without REDIS_URL until the first has died', async () => {
  const {startInstance} = await createTestDeployment();
  const first = await startInstance();

  await expect(
    startInstance({PORT: String(await findFreePort())}),
  ).rejects.toThrow(
    'exitCode=1:\nREDIS_URL: another instance is using this database',
  );
  expect(await first.anonymousApi.checkHealth()).toEqual({status: 'ok'});

  await first.stopProcess('SIGKILL');
  const second = await startInstance();
  expect(await second.anonymousApi.checkHealth()).toEqual({status: 'ok'});
});

test('logs JSON with request ids, serves metrics only on METRICS_PORT, and fails /health while the database is unreachable', async () => {
  const {variables, startInstance} = await createTestDeployment();
  const databaseProxy = await startTcpProxy(() => variables.DATABASE_URL);
  onTestFinished(databaseProxy.stopProxy);
  const metricsPort = await findFreePort();
  const server = await startInstance({
    METRICS_PORT: String(metricsPort),
    DATABASE_URL: databaseProxy.url,
  });
  const user = await signInByEmail(server);
  await (await user.connectSocket()).sendEvent('presence:list', {});

  const response = await fetch(`${server.url}/cities?query=Liverpool`);
  await expect
    .poll(() =>
      server
        .listLogEntries()
        .filter(({reqId}) => reqId === response.headers.get('x-request-id')),
    )
    .toMatchObject([
      {
        level: 30,
        time: expect.any(Number),
        req: {method: 'GET', route: '/cities'},
      },
      {res: {statusCode: 200}, responseTime: expect.any(Number)},
    ]);
  for (const privateText of ['Liverpool', user.email, user.accessToken]) {
    expect(server.getOutput()).not.toContain(privateText);
  }

  const metrics = await (
    await fetch(`http://127.0.0.1:${metricsPort}/metrics`)
  ).text();
  expect(metrics.split('\n')).toEqual(
    expect.arrayContaining([
      'samewhere_http_request_duration_seconds_count{method="GET",route="/cities",status="200"} 1',
      'samewhere_socket_event_duration_seconds_count{event="presence:list",result="ok"} 1',
      'samewhere_socket_connections 1',
    ]),
  );
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);

  const restoreDatabase = databaseProxy.interruptConnections();
  await expect(server.anonymousApi.checkHealth()).rejects.toMatchObject({
    statusCode: 503,
  });
  restoreDatabase();
  expect(await server.anonymousApi.checkHealth()).toEqual({status: 'ok'});
});

test('answers the work in progress and exits with status 0 on SIGTERM, despite a dead socket and a keep-alive connection', async () => {
  const {variables, startInstance} = await createTestDeployment();
  const server = await startInstance();
  const user = await signInByEmail(server);
  await user.api.saveProfile({body: PROFILE_INPUT});
  const {id: tribeId} = await user.api.createTribe({
    body: {name: 'Sunday Sketchers', description: '', visibility: 'open'},
  });
  const socket = await user.connectSocket();
  const disconnection = once(socket.socket, 'disconnect');

  const proxy = await startTcpProxy(() => server.url);
  onTestFinished(proxy.stopProxy);
  await connectTestSocket(proxy.url, user.accessToken);
  proxy.stallResponses();

  const request = http.request(`${server.url}/auth/refresh`, {
    method: 'POST',
    agent: new http.Agent({keepAlive: true}),
    headers: {'content-type': 'application/json', expect: '100-continue'},
  });
  await once(request, 'continue');

  const lockHolder = new pg.Client(variables.DATABASE_URL);
  await lockHolder.connect();
  await lockHolder.query('BEGIN; SELECT FROM tribes FOR UPDATE');
  const acknowledgement = socket.sendEvent('tribe:message', {
    tribeId,
    clientMessageId: randomUUID(),
    text: 'See you there',
  });
  await expect
    .poll(() =>
      runStatement(
        variables.DATABASE_URL,
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      ),
    )
    .toMatchObject({rowCount: 1});

  const exitCode = server.stopProcess('SIGTERM');
  await expect.poll(server.getOutput).toContain('shutting down');
  await lockHolder.end();
  expect(await acknowledgement).toMatchObject({
    message: {text: 'See you there'},
  });
  expect((await disconnection)[0]).toBe('transport close');

  await expect
    .poll(() => fetch(server.url).catch(() => 'refused'))
    .toBe('refused');
  request.end(JSON.stringify({refreshToken: user.refreshToken}));
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
  expect(server.listLogEntries().filter(({level}) => level > 30)).toEqual([]);
});
