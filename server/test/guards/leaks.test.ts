import {serverEvents} from '@samewhere/contract';
import {afterEach, beforeAll, describe, expect, test} from 'vitest';
import {sendConnect} from '../discoveryFixtures';
import {createDatabaseSnapshot} from './databaseSnapshot';
import {startGuardServer} from './guardServer';
import {createLeakScenario} from './leakScenario';
import {
  collectResponses,
  collectServerEvents,
  type Observation,
} from './observations';
import {isRead} from './operations';
import {createScenario} from './scenario';

const server = await startGuardServer();
const scenario = await createLeakScenario(await createScenario(server));
const {callers, admirer} = scenario;
const readOperationNames = server.operationNames.filter(isRead);
const secrets = Object.entries(scenario.secrets).flatMap(([group, values]) =>
  Object.entries(values).map(([field, value]) => ({
    group,
    name: `${group}.${field}`,
    value,
  })),
);
let snapshot = await createDatabaseSnapshot(server.database);
afterEach(() => snapshot.restoreTables());

const readAs = (viewer, operationNames = server.operationNames) =>
  collectResponses(scenario, viewer, operationNames, snapshot.restoreTables);

/** Returns `group.field in source` for each secret that was observed, apart from those of `entitledGroups`. */
function findSecrets(
  observations: Observation[],
  entitledGroups: string[] = [],
) {
  const findings = observations.flatMap(({source, text}) =>
    secrets
      .filter(
        ({group, value}) =>
          !entitledGroups.includes(group) && text.includes(value),
      )
      .map(({name}) => `${name} in ${source}`),
  );
  return [...new Set(findings)].sort();
}

describe('positive control, before anything is hidden', () => {
  test('finds every distinctive value in the responses to someone entitled to it', async () => {
    const findings = findSecrets([
      ...(await readAs(callers.attendee, readOperationNames)),
      ...(await readAs(callers.host, readOperationNames)),
      ...(await readAs(admirer, readOperationNames)),
    ]);

    expect(new Set(findings.map(finding => finding.split(' ')[0]))).toEqual(
      new Set(secrets.map(({name}) => name)),
    );
  });

  test('receives every server event of the contract, and finds the person in them', async () => {
    const events = await collectServerEvents(scenario, callers.attendee);

    expect(new Set(events.map(({source}) => source))).toEqual(
      new Set(Object.keys(serverEvents)),
    );
    expect(findSecrets(events)).toEqual(
      expect.arrayContaining([
        'blockingUser.displayName in notification:new',
        'blockingUser.displayName in tribe:message',
        'blockingUser.imageId in tribe:changes',
        'blockingUser.text in tribe:message',
        'blockingUser.userId in dm:deliver',
        'blockingUser.userId in presence:online',
        'blockingUser.userId in tribe:typing',
        'deletedUser.displayName in tribe:digest',
      ]),
    );
  });
});

describe('after the blocks, the suspension, the deletion and the removal', () => {
  const HOST_GROUPS = ['pendingEvent', 'pendingEdit', 'heldMessage'];
  // Nobody has a block with the admin.
  const ADMIN_GROUPS = [
    ...HOST_GROUPS,
    'blockedUser',
    'blockingUser',
    'suspendedUser',
  ];
  const OWN_BLOCK_LIST = ['displayName', 'photoId', 'userId'].map(
    field => `blockedUser.${field} in GET /blocks`,
  );
  // Attendees keep a suspended host's event, and a calendar app sends no token.
  const CALENDAR_FILE =
    'suspendedUser.eventTitle in GET /e/:eventId/calendar.ics';
  const OWN_ACCOUNT_ROUTE =
    / \/(me|me\/profile|me\/romantic-preferences|delete-account)$/;
  const PERSONAL_DATA =
    /@example\.com|1995-05-10|"(birthDate|activeMode|gender)":["n]|"romantic":[tf]/;

  beforeAll(async () => {
    await scenario.hideSecrets();
    snapshot = await createDatabaseSnapshot(server.database);
  });

  test.each([
    ['anonymous', [], [CALENDAR_FILE]],
    ['stranger', [], [...OWN_BLOCK_LIST, CALENDAR_FILE]],
    ['attendee', [], [...OWN_BLOCK_LIST, CALENDAR_FILE]],
    ['host', HOST_GROUPS, [...OWN_BLOCK_LIST, CALENDAR_FILE]],
    ['admin', ADMIN_GROUPS, []],
  ])(
    'no route or acknowledgement shows the %s caller a hidden value',
    async (callerName, entitledGroups, expectedFindings) => {
      const responses = await readAs(callers[callerName]);

      expect(findSecrets(responses, entitledGroups)).toEqual(expectedFindings);
      expect(
        responses.filter(
          ({source, text}) =>
            PERSONAL_DATA.test(text) && !OWN_ACCOUNT_ROUTE.test(source),
        ),
      ).toEqual([]);
    },
  );

  test.each([
    ['attendee', []],
    ['host', HOST_GROUPS],
  ])(
    'no server event shows the %s a hidden value',
    async (callerName, entitledGroups) => {
      expect(
        findSecrets(
          await collectServerEvents(scenario, callers[callerName]),
          entitledGroups,
        ),
      ).toEqual([]);
    },
  );

  test('a one-sided Romantic Connect changes no response and sends no event to its target', async () => {
    const target = callers.banned;
    const responsesBefore = await readAs(target, readOperationNames);
    const connection = await target.connectSocket();

    const {id: connectionId} = await sendConnect(admirer, target, 'romantic');
    await admirer.api.endConnection({params: {connectionId}});
    await sendConnect(admirer, target, 'romantic');
    // The acknowledgement follows any event that was sent before it.
    await connection.sendEvent('presence:list', {});

    expect(await readAs(target, readOperationNames)).toEqual(responsesBefore);
    expect(connection.receivedEvents).toEqual([]);
  });
});

test("forbids HTTP caches to store an account's responses", async () => {
  const {headers} = await fetch(`${server.url}/me`, {
    headers: {authorization: `Bearer ${await admirer.getAccessToken()}`},
  });

  expect(headers.get('cache-control')).toBe('no-store');
});
