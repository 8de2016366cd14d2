import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {describe, expect, test} from 'vitest';
import {
  connectChatMember,
  createChatTribe,
} from '../../../../test/chatFixtures';
import {startSuiteServer} from '../../../../test/suiteServer';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../../infrastructure/durations';
import {FLOOD_LIMIT} from './rateRules';

const server = await startSuiteServer();
const LINK_TEXT = 'Trail map: https://example.com/ridge';

async function createChat(postingRules = {}) {
  const {
    tribeId,
    members: [owner, member],
  } = await createChatTribe(server.fixtures, ['Ines', 'Tomas']);
  const params = {tribeId};
  await owner.api.updatePostingRules({params, body: postingRules});
  return {params, owner, member};
}

const createRateRefusal = rule => ({
  code: 'rate_limited',
  details: {rule, retryAfterSeconds: expect.any(Number)},
});

describe('authorization on an open socket', () => {
  test('stops delivery to a removed member and refuses each of their events', async () => {
    const {params, owner, member} = await createChat();
    const {id: messageId} = await member.sendMessage('Before');
    await owner.api.removeTribeMember({
      params: {...params, userId: member.userId},
    });

    await owner.waitForMessage(await owner.sendMessage('Members only'));

    const payload = {
      ...params,
      messageId,
      clientMessageId: randomUUID(),
      text: 'After',
      emoji: '👍',
      isActive: true,
      optionIndex: 0,
    };
    for (const name of [
      'join',
      'message',
      'remove',
      'read',
      'react',
      'vote',
      'pin',
      'typing',
    ]) {
      await expect(
        member.socket.sendEvent(`tribe:${name}`, payload),
      ).rejects.toMatchObject({code: 'forbidden'});
    }
    await expect(member.listHistory()).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(JSON.stringify(member.socket.receivedEvents)).not.toContain(
      'Members only',
    );
  });

  test('refuses a suspended sender whose eviction was lost', async () => {
    const {member} = await createChat();
    await server.database.execute(
      sql`UPDATE users SET suspended_at = now() WHERE id = ${member.userId}`,
    );

    await expect(member.sendMessage('Hello')).rejects.toMatchObject({
      code: 'suspended',
    });
  });

  test('refuses posts and reactions until a timeout ends, but not a retry', async () => {
    const {params, owner, member} = await createChat();
    const fields = {clientMessageId: randomUUID()};
    const message = await member.sendMessage('Before', fields);
    await owner.api.timeOutTribeMember({
      params,
      body: {target: {userId: member.userId}, durationMinutes: 5},
    });

    await expect(member.sendMessage('During')).rejects.toMatchObject({
      code: 'timed_out',
      details: {retryAfterSeconds: expect.any(Number)},
    });
    await expect(
      member.socket.sendEvent('tribe:react', {
        ...params,
        messageId: message.id,
        emoji: '👍',
        isActive: true,
      }),
    ).rejects.toMatchObject({code: 'timed_out'});
    expect(await member.sendMessage('Before', fields)).toEqual(message);
    server.clock.advanceTime(5 * MINUTE_MS);
    expect(await member.sendMessage('After')).toMatchObject({
      status: 'visible',
    });
  });

  test('accepts only moderators while posting is restricted', async () => {
    const {owner, member} = await createChat({isModeratorsOnly: true});

    await expect(member.sendMessage('Hello')).rejects.toMatchObject({
      code: 'posting_restricted',
    });
    expect(await owner.sendMessage('Notice')).toMatchObject({
      status: 'visible',
    });
  });

  test('keeps history readable and refuses posts in a closed tribe', async () => {
    const {params, owner, member} = await createChat();
    const message = await member.sendMessage('Goodbye');
    await owner.api.closeTribe({params});

    await expect(owner.sendMessage('Hello')).rejects.toMatchObject({
      code: 'tribe_closed',
    });
    expect(await member.listHistory()).toEqual([message]);
  });
});

describe('rate rules', () => {
  test('accepts 5 messages at once and then one a second', async () => {
    const {member} = await createChat();

    await Promise.all(
      [1, 2, 3, 4, 5].map(number => member.sendMessage(`Burst ${number}`)),
    );
    for (let second = 1; second <= 40; second++) {
      server.clock.advanceTime(SECOND_MS);
      await member.sendMessage(`Second ${second}`);
    }

    expect(await member.listHistory()).toHaveLength(45);
  });

  test('refuses a flood with the time to wait, and does not count retries', async () => {
    const {member} = await createChat();
    const fields = {clientMessageId: randomUUID()};
    for (let attempt = 0; attempt < 2 * FLOOD_LIMIT.capacity; attempt++) {
      await member.sendMessage('First', fields);
    }

    const results = await Promise.allSettled(
      Array.from({length: 60}, (_, index) =>
        member.sendMessage(`Flood ${index}`),
      ),
    );

    const firstRefusalIndex = results.findIndex(
      ({status}) => status === 'rejected',
    );
    expect(firstRefusalIndex).toBeGreaterThanOrEqual(FLOOD_LIMIT.capacity - 1);
    const refusal = results[firstRefusalIndex].reason;
    expect(refusal).toMatchObject(createRateRefusal('flood'));
    expect(await member.sendMessage('First', fields)).toMatchObject({
      sequence: 1,
    });
    server.clock.advanceTime(refusal.details.retryAfterSeconds * SECOND_MS);
    expect(await member.sendMessage('Later')).toMatchObject({
      status: 'visible',
    });
  });

  test.each(['ha', '👩‍👩‍👧'])('accepts "%s" ten times in a row', async text => {
    const {member} = await createChat();

    await Promise.all(Array.from({length: 10}, () => member.sendMessage(text)));

    expect(await member.listHistory()).toHaveLength(10);
  });

  test('refuses the sixth identical message in a row for 30 seconds', async () => {
    const {member} = await createChat();
    await Promise.all(
      ['Tickets', 'tickets', 'TICKETS ', 'Tickets', 'Tickets'].map(text =>
        member.sendMessage(text),
      ),
    );

    await expect(member.sendMessage('Tickets')).rejects.toMatchObject(
      createRateRefusal('repeat'),
    );
    server.clock.advanceTime(30 * SECOND_MS);
    expect(await member.sendMessage('Tickets')).toMatchObject({
      status: 'visible',
    });
  });

  test('accepts one of three simultaneous messages under slow mode, which deleting and rejoining do not reset', async () => {
    const {params, owner, member} = await createChat({slowModeSeconds: 300});

    const results = await Promise.allSettled(
      ['a', 'b', 'c'].map(text => member.sendMessage(text)),
    );
    expect(results.map(({status}) => status)).toEqual([
      'fulfilled',
      'rejected',
      'rejected',
    ]);
    await member.removeMessage(results[0].value);
    await member.api.leaveTribe({params});
    await member.api.joinTribe({params, body: {}});

    await expect(member.sendMessage('d')).rejects.toMatchObject(
      createRateRefusal('slow_mode'),
    );
    await Promise.all([owner.sendMessage('e'), owner.sendMessage('f')]);
    server.clock.advanceTime(5 * MINUTE_MS);
    await member.sendMessage('g');
    expect((await owner.listHistory()).map(({text}) => text)).toEqual([
      '',
      'e',
      'f',
      'g',
    ]);
  });
});

describe('automatic moderation', () => {
  test.each([
    ['I will kill you', {}, 'threat'],
    ['Bring a DRONE', {}, 'blocked_word'],
    ['Who brings what?', {pollOptions: ['Snacks', 'A drone']}, 'blocked_word'],
    [LINK_TEXT, {}, 'link'],
    ['Damn, Scunthorpe to Fukuoka is far', {}, undefined],
  ])(
    'gives %j with %j the hold reason %s',
    async (text, fields, expectedReason) => {
      const {member} = await createChat({blockedWords: ['drone']});

      const {status, holdReason} = await member.sendMessage(text, fields);

      expect([status, holdReason]).toEqual([
        expectedReason ? 'held' : 'visible',
        expectedReason,
      ]);
    },
  );

  test('delivers a link from a moderator, and from a member after 24 hours', async () => {
    const {owner, member} = await createChat();

    expect(await owner.sendMessage(LINK_TEXT)).toMatchObject({
      status: 'visible',
    });
    server.clock.advanceTime(DAY_MS);
    expect(await member.sendMessage(LINK_TEXT)).toMatchObject({
      status: 'visible',
    });
  });

  test("delivers a new member's link and phone number in a small group", async () => {
    const {fixtures} = server;
    const users = await fixtures.createUsers(3);
    const {id: eventId} = await fixtures.createApprovedEvent();
    await fixtures.joinEvent(users, eventId, 'group');
    const {tribeId} = await users[2].api.getSmallGroup({params: {eventId}});
    const member = await connectChatMember(users[2], tribeId);

    expect(
      await member.sendMessage(`${LINK_TEXT} +351 912 345 678`),
    ).toMatchObject({status: 'visible'});
  });

  test("delivers a new member's link once one of their messages is approved", async () => {
    const {params, owner, member} = await createChat();
    const {id: messageId} = await member.sendMessage(LINK_TEXT);

    await owner.api.reviewTribeMessage({
      params: {...params, messageId},
      body: {decision: 'approve'},
    });

    expect(await member.sendMessage(LINK_TEXT)).toMatchObject({
      status: 'visible',
    });
  });
});
