import sql from 'sql-template-tag';
import {expect, test, vi} from 'vitest';
import {connectRelayClient} from '../conversationFixtures';
import {findAllowedCaller} from './authorizationMatrix';
import {createDatabaseSnapshot} from './databaseSnapshot';
import {APPLE_CREDENTIAL, startGuardServer} from './guardServer';
import {createOperationSender} from './operations';
import {buildSampleInput} from './sampleInputs';
import {createScenario} from './scenario';

const server = await startGuardServer();
const scenario = await createScenario(server);
const snapshot = await createDatabaseSnapshot(server.database);

function sendSample(operationName, overrides?) {
  const caller = scenario.callers[findAllowedCaller(operationName)];
  return createOperationSender(server.url, caller)(
    operationName,
    buildSampleInput(scenario, caller, operationName, overrides),
  );
}

test('logs every route at level trace without a token, code, address or message', async () => {
  await connectRelayClient(scenario.subject);
  for (const operationName of server.operationNames.toReversed()) {
    expect(await sendSample(operationName), operationName).toMatchObject({
      outcome: 'ok',
    });
    await snapshot.restoreTables();
  }
  // An unknown path, an undecodable path and malformed JSON do not reach a handler.
  const {inviteCode} = scenario.ids;
  await fetch(`${server.url}/unknown/${inviteCode}`);
  await fetch(`${server.url}/i/${inviteCode}%ff`);
  await fetch(`${server.url}/auth/refresh`, {
    method: 'POST',
    body: new Blob([scenario.callers.host.refreshToken], {
      type: 'application/json',
    }),
  });

  const log = server.logLines.join('');
  const secrets = [
    ...Object.values(APPLE_CREDENTIAL),
    ...Object.values(scenario.callers).flatMap(({email, refreshToken}) => [
      email,
      refreshToken,
    ]),
    inviteCode,
    'See you at gate',
    'Which gate?',
    'c2VhbGVkIGJveA',
  ];
  expect(log).toContain('"route":"/auth/email/verify"');
  expect(secrets.filter(secret => secret && log.includes(secret))).toEqual([]);
  // The start of every JWT, and a media signature.
  expect(log.match(/.*(eyJhbGci|view\.\d+\.)/g)).toBeNull();
  for (const {signInCode} of server.inbox.messages) {
    expect(log.replace(/"pid":\d+/g, '')).not.toMatch(
      new RegExp(`(?<![\\w.])${signInCode}\\b`),
    );
  }
});

test('logs a failed statement without the row that PostgreSQL quotes', async () => {
  await server.database.execute(
    sql`ALTER TABLE tribe_messages ADD CONSTRAINT refuse_all CHECK (false) NOT VALID`,
  );
  const standardError = vi.spyOn(process.stderr, 'write').mockReturnValue(true);

  const result = await sendSample('tribe:message', {
    payload: {text: 'Flat on Rua Augusta'},
  });
  standardError.mockRestore();

  expect(result.error).toEqual({
    code: 'internal_error',
    message: 'unexpected server error',
  });
  expect(server.logLines.join('')).toContain('refuse_all');
  expect(server.logLines.join('')).not.toContain('Rua Augusta');
});
