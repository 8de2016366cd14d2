import {randomBytes, randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {
  connectRelayClient,
  createKeyedPair,
  dumpServerRecords,
  registerRandomKey,
  startConversation,
} from '../../../test/conversationFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {DAY_MS} from '../../infrastructure/durations';

const server = await startSuiteServer({environment: {LOG_LEVEL: 'debug'}});

async function createSender() {
  const {sender, recipient} = await createKeyedPair(server.fixtures);
  const conversation = await startConversation(sender, recipient);
  const client = await connectRelayClient(sender);
  return {
    sender,
    recipient,
    conversation,
    sendMessage: (overrides = {}) =>
      client.sendCiphertext(conversation, overrides),
  };
}

async function listMessageNotifications(user) {
  return (await user.api.listNotifications()).items.filter(
    ({type}) => type === 'message',
  );
}

const getConversation = async user =>
  (await user.api.listConversations()).items[0];

test("relays the ciphertext under the socket's user id and keeps it in no table or log", async () => {
  const {sender, recipient, conversation, sendMessage} = await createSender();
  const envelope = {
    messageId: randomUUID(),
    ciphertext: randomBytes(9000).toString('base64'),
  };
  expect(await sendMessage(envelope)).toBe('recipient_offline');
  const recipientClient = await connectRelayClient(recipient);

  expect(await sendMessage({...envelope, senderId: randomUUID()})).toBe('ok');

  expect(recipientClient.listPayloads('dm:deliver')).toEqual([
    {...envelope, conversationId: conversation.id, senderId: sender.userId},
  ]);
  const records = await dumpServerRecords(server);
  expect(records).toContain(conversation.id);
  expect(records).not.toContain(envelope.ciphertext.slice(0, 24));
  expect(records).not.toContain(envelope.messageId);
});

test('notifies an offline recipient once, whatever the number of retries', async () => {
  const {sender, recipient, conversation, sendMessage} = await createSender();

  await Promise.all([sendMessage(), sendMessage(), sendMessage()]);
  expect(await listMessageNotifications(recipient)).toMatchObject([
    {refId: conversation.id, actor: {userId: sender.userId}, read: false},
  ]);
  expect(await getConversation(recipient)).toMatchObject({
    hasPendingMessage: true,
    unreadCount: 0,
  });

  await recipient.api.markNotificationsRead();
  await sendMessage();
  await connectRelayClient(recipient);
  await sendMessage();
  expect(await listMessageNotifications(recipient)).toMatchObject([
    {read: true},
  ]);
  expect(await getConversation(recipient)).toMatchObject({
    hasPendingMessage: false,
    unreadCount: 1,
  });
});

test('stops reporting a pending message after 7 days', async () => {
  const {recipient, sendMessage} = await createSender();
  await sendMessage();

  server.clock.advanceTime(7 * DAY_MS);

  expect(await getConversation(recipient)).toMatchObject({
    hasPendingMessage: false,
  });
});

test('keeps the reported unread count across a repeated delivery and clears it with the notification', async () => {
  const {recipient, conversation, sendMessage} = await createSender();
  const recipientClient = await connectRelayClient(recipient);
  recipientClient.receipt = {ok: true, unreadCount: 2};
  const messageId = randomUUID();

  await sendMessage({messageId});
  await sendMessage({messageId});
  expect(await recipient.api.getBadges()).toMatchObject({messages: 2});
  expect(await listMessageNotifications(recipient)).toMatchObject([
    {read: false},
  ]);

  await recipient.api.setConversationUnreadCount({
    params: {conversationId: conversation.id},
    body: {unreadCount: 0},
  });
  expect(await recipient.api.getBadges()).toMatchObject({messages: 0});
  expect(await listMessageNotifications(recipient)).toMatchObject([
    {read: true},
  ]);
});

test('answers key_changed and relays nothing for a replaced key', async () => {
  const {recipient, sendMessage} = await createSender();
  const recipientPublicKey = await registerRandomKey(recipient);
  const recipientClient = await connectRelayClient(recipient);

  expect(await sendMessage()).toBe('key_changed');
  expect(await sendMessage({recipientPublicKey})).toBe('ok');
  expect(recipientClient.listPayloads('dm:deliver')).toHaveLength(1);
});

test.each([
  ['undecryptable', {ok: false, code: 'undecryptable'}],
  ['recipient_offline', {ok: true, unreadCount: -1}],
  ['recipient_offline', {ok: true, unreadCount: 2 ** 31}],
  ['recipient_offline', 'text'],
  ['recipient_offline', undefined],
])(
  'answers %s and counts nothing for the receipt %j',
  async (expectedCode, receipt) => {
    const {recipient, sendMessage} = await createSender();
    (await connectRelayClient(recipient)).receipt = receipt;

    expect(await sendMessage()).toBe(expectedCode);
    expect(await recipient.api.getBadges()).toMatchObject({messages: 0});
  },
);

test("succeeds when one of the recipient's two sockets never answers", async () => {
  const {recipient, sendMessage} = await createSender();
  (await connectRelayClient(recipient)).receipt = undefined;
  await connectRelayClient(recipient);

  expect(await sendMessage()).toBe('ok');
});

test('answers validation_failed for a malformed or oversized envelope', async () => {
  const {sendMessage} = await createSender();

  for (const overrides of [
    {ciphertext: ''},
    {ciphertext: 'not base64!'},
    {ciphertext: 'A'.repeat(20_004)},
    {ciphertext: 7},
    {messageId: 'first'},
    {conversationId: '\0'},
    {recipientPublicKey: null},
  ]) {
    expect(await sendMessage(overrides)).toBe('validation_failed');
  }
});
