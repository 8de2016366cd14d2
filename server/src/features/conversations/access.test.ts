import {expect, test} from 'vitest';
import {
  connectRelayClient,
  createKeyedPair,
  startConversation,
} from '../../../test/conversationFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {DAY_MS} from '../../infrastructure/durations';

const {fixtures, clock} = await startSuiteServer();
const ROMANTIC_ONLY = {
  modes: {social: false, romantic: true},
  activeMode: 'romantic',
} as const;

const previewConversation = (user, {userId}) =>
  user.api.previewConversation({params: {userId}});
const listConversations = async user =>
  (await user.api.listConversations()).items;
const listConnections = async user => (await user.api.listConnections()).items;

async function createOpenConversation() {
  const {sender, recipient} = await createKeyedPair(fixtures);
  return {
    sender,
    recipient,
    outgoing: await startConversation(sender, recipient),
    incoming: await startConversation(recipient, sender),
    senderClient: await connectRelayClient(sender),
    recipientClient: await connectRelayClient(recipient),
  };
}

test('creates no request, conversation or notification for a preview', async () => {
  const {sender, recipient, event} = await createKeyedPair(fixtures);

  expect(await previewConversation(sender, recipient)).toMatchObject({
    id: null,
    connection: null,
    peer: {userId: recipient.userId, publicKey: expect.any(String)},
    sharedEvent: {id: event.id, intent: 'friends'},
  });
  expect(await listConnections(recipient)).toEqual([]);
  expect(await listConversations(sender)).toEqual([]);
  expect(await recipient.api.getBadges()).toMatchObject({notifications: 0});
});

test('creates one conversation and one request when a co-attendee starts it three times at once', async () => {
  const {sender, recipient} = await createKeyedPair(fixtures);

  const results = await Promise.all(
    [1, 2, 3].map(() => startConversation(sender, recipient)),
  );

  expect(new Set(results.map(({id}) => id)).size).toBe(1);
  expect(await listConnections(recipient)).toMatchObject([
    {mode: 'social', isIncomingRequest: true},
  ]);
  expect(await listConversations(recipient)).toMatchObject([
    {id: results[0].id, connection: {state: 'incoming_request'}},
  ]);
});

test('accepts a request on a reply, even to an offline requester, but not on opening it', async () => {
  const {sender, incoming, senderClient, recipientClient} =
    await createOpenConversation();
  expect(await listConnections(sender)).toMatchObject([{status: 'requested'}]);
  senderClient.receipt = null;

  expect(await recipientClient.sendCiphertext(incoming)).toBe(
    'recipient_offline',
  );

  expect(await listConnections(sender)).toMatchObject([{status: 'accepted'}]);
});

test.each([startConversation, previewConversation])(
  'refuses a stranger, the caller and an unknown id (route %#)',
  async callRoute => {
    const {sender} = await createKeyedPair(fixtures);

    await expect(
      callRoute(sender, await fixtures.createUser()),
    ).rejects.toMatchObject({code: 'forbidden'});
    await expect(callRoute(sender, sender)).rejects.toMatchObject({
      code: 'validation_failed',
    });
    await expect(
      callRoute(sender, {...sender, userId: crypto.randomUUID()}),
    ).rejects.toMatchObject({code: 'user_unavailable'});
  },
);

test('refuses a first message unless both people have Social enabled', async () => {
  const {sender, recipient} = await createKeyedPair(fixtures);
  await recipient.api.updateProfileSettings({body: ROMANTIC_ONLY});

  await expect(startConversation(sender, recipient)).rejects.toMatchObject({
    code: 'user_unavailable',
  });
  await expect(startConversation(recipient, sender)).rejects.toMatchObject({
    code: 'mode_disabled',
  });
});

test('opens a Romantic conversation only after a mutual Connect', async () => {
  const {sender, recipient} = await createKeyedPair(fixtures, ROMANTIC_ONLY);
  await sender.api.createConnection({
    body: {userId: recipient.userId, mode: 'romantic'},
  });
  await expect(startConversation(sender, recipient)).rejects.toMatchObject({
    code: 'mode_disabled',
  });
  expect(await listConversations(recipient)).toEqual([]);

  await recipient.api.createConnection({
    body: {userId: sender.userId, mode: 'romantic'},
  });

  const conversation = await startConversation(sender, recipient);
  await connectRelayClient(recipient);
  expect(conversation.connection).toMatchObject({
    mode: 'romantic',
    state: 'accepted',
  });
  expect(
    await (await connectRelayClient(sender)).sendCiphertext(conversation),
  ).toBe('ok');
});

test('returns the same preview before and after a one-sided Romantic Connect', async () => {
  const {sender, recipient} = await createKeyedPair(fixtures, {
    modes: {social: true, romantic: true},
  });
  const expectedPreview = await previewConversation(recipient, sender);

  await sender.api.createConnection({
    body: {userId: recipient.userId, mode: 'romantic'},
  });

  expect(await previewConversation(recipient, sender)).toEqual(expectedPreview);
  expect((await startConversation(sender, recipient)).connection).toMatchObject(
    {mode: 'social', state: 'outgoing_request'},
  );
});

test('refuses a new conversation 7 days after the event and keeps an existing one open', async () => {
  const {sender, recipient, event} = await createKeyedPair(fixtures);
  const otherAttendee = await fixtures.createUser();
  await fixtures.joinEvent([otherAttendee], event.id);
  clock.setTime(new Date(Date.parse(event.endAt) + 6 * DAY_MS));
  const {id} = await startConversation(sender, recipient);

  clock.advanceTime(2 * DAY_MS);

  await expect(startConversation(sender, otherAttendee)).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect(await startConversation(sender, recipient)).toMatchObject({id});
});

test('stops delivery after a decline and shows the requester no change', async () => {
  const {sender, recipient, outgoing, senderClient, recipientClient} =
    await createOpenConversation();
  await senderClient.sendCiphertext(outgoing);
  const expectedConversations = await listConversations(sender);

  await recipient.api.answerConnection({
    params: {connectionId: outgoing.connection.id},
    body: {status: 'declined'},
  });

  expect(await senderClient.sendCiphertext(outgoing)).toBe('recipient_offline');
  expect([await startConversation(sender, recipient)]).toEqual(
    expectedConversations,
  );
  expect(await listConversations(sender)).toEqual(expectedConversations);
  expect(recipientClient.listPayloads('dm:deliver')).toHaveLength(1);
  expect(await listConversations(recipient)).toEqual([]);
  expect(await recipient.api.getBadges()).toMatchObject({messages: 0});
});

const ENDING_ACTIONS = {
  'blocks them': ({recipient, sender}) =>
    recipient.api.blockUser({params: {userId: sender.userId}}),
  'is blocked': ({recipient, sender}) =>
    sender.api.blockUser({params: {userId: recipient.userId}}),
  unmatches: ({recipient, outgoing}) =>
    recipient.api.endConnection({
      params: {connectionId: outgoing.connection.id},
    }),
  'is suspended': async ({recipient}) =>
    (await fixtures.getAdmin()).api.suspendUser({
      params: {userId: recipient.userId},
      body: {reason: 'Spam'},
    }),
  'deletes the account': ({recipient}) => recipient.api.deleteAccount(),
};

test.each(Object.entries(ENDING_ACTIONS))(
  'refuses to send and clears the badge when the peer %s',
  async (_name, endConversation) => {
    const scenario = await createOpenConversation();
    const {
      sender,
      recipient,
      outgoing,
      incoming,
      senderClient,
      recipientClient,
    } = scenario;
    await recipientClient.sendCiphertext(incoming);
    expect(await sender.api.getBadges()).toMatchObject({messages: 1});

    await endConversation(scenario);

    expect(await senderClient.sendCiphertext(outgoing)).toBe('forbidden');
    expect(recipientClient.listPayloads('dm:deliver')).toEqual([]);
    await expect(startConversation(sender, recipient)).rejects.toMatchObject({
      code: 'user_unavailable',
    });
    await expect(previewConversation(sender, recipient)).rejects.toMatchObject({
      code: 'user_unavailable',
    });
    expect(await listConversations(sender)).toEqual([]);
    expect(await sender.api.getBadges()).toMatchObject({messages: 0});
    expect(await senderClient.listOnlineUserIds()).toEqual([]);
  },
);

test("refuses a third user's message and unread count for another pair's conversation", async () => {
  const {outgoing} = await createOpenConversation();
  const thirdUser = await fixtures.createUser();

  expect(
    await (await connectRelayClient(thirdUser)).sendCiphertext(outgoing),
  ).toBe('forbidden');
  await expect(
    thirdUser.api.setConversationUnreadCount({
      params: {conversationId: outgoing.id},
      body: {unreadCount: 5},
    }),
  ).rejects.toMatchObject({code: 'not_found'});
});

test('refuses the 51st new conversation of a day and pages the other 50 once each', async () => {
  const {sender, recipient, event} = await createKeyedPair(fixtures);
  const peers = await fixtures.createUsers(50);
  await fixtures.joinEvent(peers, event.id);
  await Promise.all(peers.map(peer => startConversation(sender, peer)));

  await expect(startConversation(sender, recipient)).rejects.toMatchObject({
    code: 'rate_limited',
  });
  const firstPage = await sender.api.listConversations();
  const lastPage = await sender.api.listConversations({
    query: {cursor: firstPage.nextCursor},
  });
  expect(lastPage.nextCursor).toBeNull();
  expect(
    [...firstPage.items, ...lastPage.items].map(({peer}) => peer.userId).sort(),
  ).toEqual(peers.map(peer => peer.userId).sort());
});
