import {randomBytes} from 'node:crypto';
import {expect, test} from 'vitest';
import {
  connectRelayClient,
  createKeyedPair,
  startConversation,
} from '../../../test/conversationFixtures';
import {REDIS_URL, startInstancePair} from '../../../test/instancePair';

const COMMAND_PATTERN = /\*\d+\r\n\$\d+\r\n(\w+)/g;

test.runIf(REDIS_URL)(
  'relays across instances through pub/sub only, and within one while Redis is down',
  async () => {
    const [first, second] = await startInstancePair();
    const commandNames = new Set();
    for (const {redisProxy} of [first, second]) {
      redisProxy.observeClientData(chunk => {
        for (const [, name] of chunk
          .toString('latin1')
          .matchAll(COMMAND_PATTERN)) {
          commandNames.add(name.toLowerCase());
        }
      });
    }
    const {sender, recipient} = await createKeyedPair(first.fixtures);
    const conversation = await startConversation(sender, recipient);
    const senderClient = await connectRelayClient(sender);
    expect(await senderClient.sendCiphertext(conversation)).toBe(
      'recipient_offline',
    );

    const recipientClient = await connectRelayClient(recipient, second.url);
    await senderClient.waitForEvent('presence:online');
    const ciphertext = randomBytes(9000).toString('base64');
    expect(await senderClient.sendCiphertext(conversation, {ciphertext})).toBe(
      'ok',
    );
    expect(recipientClient.listPayloads('dm:deliver')).toMatchObject([
      {ciphertext},
    ]);
    expect(
      await recipientClient.sendCiphertext(
        await startConversation(recipient, sender),
      ),
    ).toBe('ok');
    expect(await senderClient.listOnlineUserIds()).toEqual([recipient.userId]);
    commandNames.delete('ping');
    expect([...commandNames].sort()).toEqual(['publish', 'pubsub']);

    first.redisProxy.interruptConnections();
    expect(await senderClient.sendCiphertext(conversation)).toBe(
      'recipient_offline',
    );
    await connectRelayClient(recipient, first.url);
    expect(await senderClient.sendCiphertext(conversation)).toBe('ok');
  },
);
