import sql from 'sql-template-tag';
import {afterEach, describe, expect, test} from 'vitest';
import {connectRelayClient} from '../conversationFixtures';
import {buildUserRequest} from '../requests';
import {suspendUser} from '../safetyFixtures';
import {
  ACTIVE_USERS,
  allowOnly,
  ATTENDEES,
  AUTHORIZATION_MATRIX,
  MEMBERS,
} from './authorizationMatrix';
import {createDatabaseSnapshot} from './databaseSnapshot';
import {startGuardServer} from './guardServer';
import {
  CONTRACT_OPERATIONS,
  createOperationSender,
  isRead,
  isSocketEvent,
} from './operations';
import {buildSampleInput} from './sampleInputs';
import {createScenario} from './scenario';

const server = await startGuardServer();
const scenario = await createScenario(server);
const {callers, ids, subject} = scenario;
const snapshot = await createDatabaseSnapshot(server.database);
afterEach(snapshot.restoreTables);

const buildReport = (targetType, targetId) => ({
  body: {targetType, targetId},
});

/** Sends the operation as every caller, each from the same state. A refusal must not write. */
async function collectOutcomes(operationName, overrides?) {
  const recipient =
    operationName === 'dm:send' && (await connectRelayClient(subject));
  const outcomes = {};
  for (const [callerName, caller] of Object.entries(callers)) {
    const {outcome} = await createOperationSender(server.url, caller)(
      operationName,
      buildSampleInput(scenario, caller, operationName, overrides),
    );
    outcomes[callerName] = outcome;
    if (isRead(operationName)) {
      continue;
    }
    // A correct code is used up even when its account is suspended.
    if (outcome === 'ok' || operationName === 'POST /auth/email/verify') {
      await snapshot.restoreTables();
    } else {
      expect(await snapshot.listChangedTables(), callerName).toEqual([]);
    }
  }
  if (recipient) {
    recipient.socket.disconnect();
  }
  return outcomes;
}

test('has exactly one matrix row for each registered route and socket event', () => {
  expect(Object.keys(AUTHORIZATION_MATRIX).sort()).toEqual(
    server.operationNames.toSorted(),
  );
});

test('has a handler for each route and socket event of the contract', () => {
  expect(
    [...CONTRACT_OPERATIONS.keys()].filter(
      name => !server.operationNames.includes(name),
    ),
  ).toEqual([]);
});

test.each(Object.entries(AUTHORIZATION_MATRIX))(
  '%s gives each caller the outcome in its row',
  async (operationName, row) => {
    expect(await collectOutcomes(operationName)).toEqual(row);
  },
);

describe('with another target', () => {
  const refuseEveryone = refusal =>
    allowOnly([], refusal, {anonymous: refusal, suspended: refusal});
  const buildParams = (name, value) => ({params: {[name]: value}});
  const buildJoin = tribeId => ({
    params: {tribeId},
    body: {inviteCode: undefined},
  });
  const buildMessage = messageId => ({
    params: {messageId},
    payload: {messageId},
  });
  const TARGETS = {
    'a pending event': buildParams('eventId', ids.pendingEventId),
    'a small group': buildParams('tribeId', ids.groupTribeId),
    'the owner': buildParams('userId', callers.host.userId),
    'a moderator': buildParams('userId', callers.moderator.userId),
    'a suspended user': buildParams('userId', callers.suspended.userId),
    'a held message': buildMessage(ids.heldMessageId),
    "the owner's message": buildMessage(ids.hostMessageId),
    'an invite-only tribe without the code': buildJoin(ids.tribeId),
    'an open tribe without a code': buildJoin(ids.openTribeId),
    "an event's tribe without a code": buildJoin(ids.eventTribeId),
    'a small group without a code': buildJoin(ids.groupTribeId),
    'a reported pending event': buildReport('event', ids.pendingEventId),
    'a reported user': buildReport('user', ids.userId),
    'Romantic mode': {body: {mode: 'romantic'}},
    'a conversation that a block ended': {
      payload: {conversationId: ids.endedConversationId},
    },
    'an unsigned URL': {query: {token: ''}},
    "another upload's signature": buildParams(
      'uploadId',
      callers.member.photoId,
    ),
  };
  const refuseMembers = refusal =>
    Object.fromEntries(MEMBERS.map(name => [name, refusal]));

  // prettier-ignore
  test.each([
    ['GET /events/:eventId', 'a pending event', allowOnly(['host', 'admin'], 'not_found')],
    ['PUT /events/:eventId', 'a pending event', allowOnly(['host'], 'not_found', {admin: 'forbidden'})],
    ['PUT /events/:eventId/attendance', 'a pending event', allowOnly([], 'not_found')],
    ['GET /e/:eventId', 'a pending event', refuseEveryone('status_404')],
    ['GET /e/:eventId/cover.jpg', 'a pending event', refuseEveryone('status_404')],
    ['GET /e/:eventId/calendar.ics', 'a pending event', refuseEveryone('status_404')],
    ['GET /profiles/:userId', 'the owner', ACTIVE_USERS],
    ['GET /profiles/:userId', 'a suspended user', allowOnly(['admin'], 'user_unavailable')],
    ['POST /connections', 'Romantic mode', allowOnly(ATTENDEES, 'forbidden', {blocked: 'user_unavailable'})],
    ['dm:send', 'a conversation that a block ended', allowOnly([])],
    ['GET /tribes/:tribeId', 'a small group', allowOnly([...ATTENDEES, 'admin'], 'not_found')],
    ['GET /tribes/:tribeId/messages', 'a small group', allowOnly(ATTENDEES)],
    ['PUT /tribes/:tribeId/membership', 'an invite-only tribe without the code', allowOnly(MEMBERS, 'forbidden', {banned: 'banned'})],
    ['PUT /tribes/:tribeId/membership', 'an open tribe without a code', {...ACTIVE_USERS, banned: 'banned'}],
    ['PUT /tribes/:tribeId/membership', "an event's tribe without a code", allowOnly([...ATTENDEES, 'host'], 'forbidden', {banned: 'banned'})],
    ['PUT /tribes/:tribeId/membership', 'a small group without a code', allowOnly(ATTENDEES)],
    ['GET /tribes/:tribeId/messages/:messageId', 'a held message', allowOnly([], 'forbidden', refuseMembers('not_found'))],
    ['tribe:remove', "the owner's message", allowOnly(['host', 'admin'])],
    ['DELETE /tribes/:tribeId/members/:userId', 'a moderator', allowOnly(['host', 'admin'])],
    ['DELETE /tribes/:tribeId/members/:userId', 'the owner', allowOnly(['admin'])],
    ['POST /reports', 'a reported pending event', allowOnly(['admin'], 'not_found', {host: 'validation_failed'})],
    ['POST /reports', 'a reported user', {...ACTIVE_USERS, stranger: 'user_unavailable'}],
    ['GET /media/:uploadId/:fileName', 'an unsigned URL', refuseEveryone('forbidden')],
    ['GET /media/:uploadId/:fileName', "another upload's signature", refuseEveryone('forbidden')],
  ])('%s gives each caller the expected outcome for %s', async (operationName, targetName, row) => {
    expect(await collectOutcomes(operationName, TARGETS[targetName])).toEqual(row);
  });
});

test.each(['stranger', 'attendee', 'member'])(
  'gives the %s the same outcomes whether a person blocked them or is suspended',
  async callerName => {
    const caller = callers[callerName];
    const sendOperation = createOperationSender(server.url, caller);
    async function collectOutcomesAfter(hideSubject) {
      const outcomes = {};
      for (const name of server.operationNames) {
        const input = buildSampleInput(
          scenario,
          caller,
          name,
          name === 'POST /reports' ? buildReport('user', ids.userId) : {},
        );
        if (JSON.stringify(input).includes(ids.userId)) {
          await hideSubject();
          outcomes[name] = (await sendOperation(name, input)).error;
          await snapshot.restoreTables();
        }
      }
      return outcomes;
    }

    expect(
      await collectOutcomesAfter(() =>
        subject.api.blockUser(buildUserRequest(caller)),
      ),
    ).toEqual(
      await collectOutcomesAfter(() => suspendUser(callers.admin, subject)),
    );
  },
);

test('gives an account without a profile no more than a stranger', async () => {
  const account = await server.fixtures.createAccount();
  const sendOperation = createOperationSender(server.url, account);

  for (const [operationName, row] of Object.entries(AUTHORIZATION_MATRIX)) {
    if (row.stranger !== 'ok') {
      const {outcome} = await sendOperation(
        operationName,
        buildSampleInput(scenario, callers.anonymous, operationName),
      );
      expect([row.stranger, 'profile_required'], operationName).toContain(
        outcome,
      );
    }
  }
});

// The statements bypass the eviction, as a Redis outage would for a socket on another instance.
test.each([
  [
    'a suspension',
    sql`UPDATE users SET suspended_at = now() WHERE id = ${callers.moderator.userId}`,
  ],
  [
    'a removal',
    sql`DELETE FROM tribe_members WHERE user_id = ${callers.moderator.userId}`,
  ],
])(
  'refuses the events of a socket that outlives %s',
  async (_cause, statement) => {
    const sendOperation = createOperationSender(server.url, callers.moderator);
    const sendSample = name =>
      sendOperation(name, buildSampleInput(scenario, callers.moderator, name));
    expect(await sendSample('tribe:join')).toMatchObject({outcome: 'ok'});
    await server.database.execute(statement);

    const acceptedNames = [];
    for (const name of server.operationNames.filter(isSocketEvent)) {
      if ((await sendSample(name)).outcome === 'ok') {
        acceptedNames.push(name);
      }
    }

    expect(acceptedNames).toEqual(['tribe:leave', 'presence:list']);
  },
);
